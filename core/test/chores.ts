import { addChild, addChildToGroup, addGuardian } from '../src/children/commands';
import { model } from '../src/features';
import { acceptFriend, askFriend } from '../src/friends/commands';
import { mainSpace } from '../src/sync/space';
import { addTask } from '../src/tasks/commands';
import { completeTask } from '../src/tasks/completing';
import { lifetimePoints } from '../src/tasks/points';
import { BLANK_TASK, taskOf } from '../src/tasks/rows';
import { todoOf } from '../src/tasks/todo';
import { NOW, setTable } from './table';

export const ZONE = 'Europe/Amsterdam';
export const DAILY = { unit: 'day', every: 1 };
export const TUESDAYS = { unit: 'week', every: 1, weekdays: [2] };

export const dueOn = (start, repeat, zone = ZONE) => ({ start, end: null, zone, repeat });
export const noonOn = (day) => Date.parse(`2027-${day}T11:00Z`);

/** One task of Ana's in a group with Bo, Cleo and Mila, whose guardians are Bo and Cleo. */
export function setChore(detailsFor) {
  const table = setTable();
  const { reader, newId, groupId, ana, bo, cleo } = table;
  const [mila, taskId, space] = [newId(), newId(), mainSpace(groupId)];
  table.run(bo, askFriend, { personId: cleo });
  table.run(cleo, acceptFriend, { personId: bo });
  table.run(bo, addChild, { childId: mila, name: 'Mila', birthday: null });
  table.run(bo, addGuardian, { childId: mila, personId: cleo });
  table.run(bo, addChildToGroup, { childId: mila });

  const run = (actor, command, input = {}, now = NOW) =>
    table.run(actor, command, { taskId, zone: ZONE, ...input }, now);
  const todo = (now = NOW, id = taskId) => todoOf(reader, taskOf(reader, groupId, id), { now, zone: ZONE });
  const given = typeof detailsFor === 'function' ? detailsFor({ ana, bo, cleo, mila }) : detailsFor;
  return {
    ...table,
    mila,
    taskId,
    space,
    run,
    todo,
    added: run(ana, addTask, { details: { ...BLANK_TASK, title: 'Bins', ...given } }),
    /** Ana's, Bo's, Cleo's and Mila's. */
    points: () => [ana, bo, cleo, mila].map((id) => lifetimePoints(reader, groupId, id)),
    photoBy: (personId) => ({ id: `${personId}_${newId()}`, type: 'photo', name: '', bytes: 1 }),
    /** The transaction, with its `completionId`. */
    complete(actor, input = {}, now = NOW, command = completeTask) {
      const completionId = newId();
      const tx = run(actor, command, { round: todo(now).round, completionId, ...input }, now);
      return Object.assign(tx, { completionId });
    },
    /** As the server does once it has looked at the file. */
    settle: (id, { id: fileId }, facts) =>
      ['completion', 'handIn']
        .map((kind) => table.run(fileId.split('_')[0], model.settleFile, { space, kind, id, fileId, facts }))
        .at(-1),
  };
}
