import type { z } from 'zod';
import { NOBODY, recordActivity, withdrawActivity } from '../activity/rows';
import { mayActFor } from '../groups/access';
import { presentAmong } from '../groups/rows';
import { PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { NewPhoto } from '../sync/files';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { approversOf, inAnyTasks, mayUndo, OfRound, OfTask } from './access';
import { saveOccurrence, saveTask, todoFor, withOpenRound } from './changeTask';
import { awardsFor, pay } from './points';
import { Completion, type Deed, HandIn, type Occurrence, People } from './rows';
import { nextOccurrence } from './schedule';
import { goesInTurns, type Todo, turnOrder } from './todo';

const Closing = OfRound.extend({ completionId: Uuid });
export const OfCompletion = OfTask.extend({ completionId: Uuid });
export type OfCompletion = z.infer<typeof OfCompletion>;

/** Writes the occurrence into the history, and moves the task on to the next or finishes it. */
function close(
  tx: Transaction,
  todo: Todo,
  { completionId, zone }: z.infer<typeof Closing>,
  how: Pick<Deed, 'doerId' | 'helperIds' | 'awards' | 'proof' | 'isSkipped'>,
): Deed {
  const { task, groupId, series, round, title } = todo;
  const { due, occurrence, latest: previous } = series;
  const { at, commandId } = tx;
  const deed = { ...how, taskId: task.id, round, title, at, commandId, previous };
  tx.create(Completion, task.space, { id: completionId, sort: at, data: deed });

  const next = nextOccurrence(series, { now: at, zone }, how.isSkipped);
  const [turnId = series.turnId, nextTurnId] = goesInTurns(series) ? turnOrder(tx, groupId, series) : [];
  saveTask(tx, todo, {
    ...(next ?? { isDone: true }),
    turnId: next && !how.isSkipped ? nextTurnId : undefined,
    latest: { completionId, doerId: how.doerId, at, before: { due, occurrence, turnId } },
  });
  return deed;
}

/** As the actor, or for the child or placeholder in `personId`. */
export const completeTask = defineCommand({
  name: 'completeTask',
  input: Closing.extend({
    personId: PersonId.optional(),
    helperIds: People.default([]),
    proof: NewPhoto.nullable().default(null),
  }),
  ...inAnyTasks,
  run(input, tx) {
    const { groupId, completionId: id, round, proof, personId: doerId = tx.actor } = input;
    if (!mayActFor(tx, groupId, tx.actor, doerId)) return 'not_allowed';
    // The same person again, as from an alert and then in the app, is no news to them.
    const latest = todoFor(tx, input)?.series.latest;
    if (latest?.before.occurrence.round === round && latest.doerId === doerId) return;

    return withOpenRound(tx, input, (todo): Refusal | void => {
      const { task, series, doerIds: assigneeIds } = todo;
      const { needsProof } = series;
      if (needsProof && !proof) return 'proof_needed';
      const helperIds = presentAmong(tx, groupId, input.helperIds).filter((each) => each !== doerId);
      const awards = awardsFor(todo, doerId, helperIds);
      const deed = close(tx, todo, input, { doerId, helperIds, awards, proof, isSkipped: false });
      if (todo.isPersonal) return;

      const approvers = series.needsApproval ? approversOf(tx, task, [doerId, ...assigneeIds]) : [];
      const needsApproval = series.needsApproval && !approvers.includes(doerId);
      const data = { ...deed, assigneeIds, needsProof, needsApproval };
      if (needsProof || needsApproval) tx.create(HandIn, task.space, { id, parent: task.id, data });
      else pay(tx, task.space, awards);
      if (needsApproval) tx.tell('taskToApprove', HandIn, task.space, id, approvers);

      const to = needsApproval || series.due?.repeat ? NOBODY : [series.createdBy];
      const part = doerId === tx.actor ? undefined : doerId;
      recordActivity(tx, groupId, { type: 'taskDone', subjectId: task.id, part }, to);
    });
  },
});

/** It pays nobody, and whoever had the turn keeps it. */
export const skipTask = defineCommand({
  name: 'skipTask',
  input: Closing,
  ...inAnyTasks,
  run: (input, tx) =>
    withOpenRound(tx, input, (todo): Refusal | void => {
      if (!todo.series.due?.repeat) return 'invalid';
      close(tx, todo, input, { doerId: tx.actor, helperIds: [], awards: [], proof: null, isSkipped: true });
    }),
});

/** Erases a completion with what it paid. If it was the task's latest, its occurrence is open again. */
export function takeBack(tx: Transaction, input: OfCompletion, returned?: Occurrence['returned']): void {
  const { groupId, completionId } = input;
  const space = mainSpace(groupId);
  const [completion, handIn] = [tx.get(Completion, space, completionId), tx.get(HandIn, space, completionId)];
  const deed = (handIn ?? completion)?.data;
  if (handIn) tx.remove(HandIn, handIn);
  else if (deed) pay(tx, space, deed.awards, -1);
  if (completion) tx.remove(Completion, completion);
  if (deed) withdrawActivity(tx, groupId, deed.commandId, 'taskDone');

  const todo = todoFor(tx, input);
  const latest = todo?.series.latest;
  if (!todo || latest?.completionId !== completionId)
    return todo && saveOccurrence(tx, todo, returned ? { returned } : {});
  const { due, occurrence, turnId } = todo.series.isDone ? todo.series : latest.before;
  const reopened = { due, turnId, occurrence: returned ? { ...occurrence, returned } : occurrence };
  saveTask(tx, todo, { ...reopened, isDone: false, latest: deed?.previous ?? null });
}

/** Also for a skip. It names the completion and not the round, so that it never undoes someone else's instead. */
export const undoCompletion = defineCommand({
  name: 'undoCompletion',
  input: OfCompletion,
  ...inAnyTasks,
  run(input, tx) {
    const { groupId, taskId, completionId } = input;
    const space = mainSpace(groupId);
    const deed = (tx.get(HandIn, space, completionId) ?? tx.get(Completion, space, completionId))?.data;
    if (deed && deed.taskId !== taskId) return 'not_found';
    // A device may not have loaded that page of the history.
    const latest = todoFor(tx, input)?.series.latest;
    const doerId = latest?.completionId === completionId ? latest.doerId : deed?.doerId;
    if (!doerId) return;
    if (!mayUndo(tx, groupId, tx.actor, doerId)) return 'not_allowed';
    takeBack(tx, input);
  },
});
