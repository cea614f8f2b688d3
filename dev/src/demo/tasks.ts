import { randomUUID } from 'node:crypto';
import { everyoneIn } from '@friends/core/groups/rows';
import type { OfRound } from '@friends/core/tasks/access';
import { addColumn, moveToColumn } from '@friends/core/tasks/board';
import { addChecklistItem, tickChecklistItem } from '@friends/core/tasks/checklist';
import { addTask } from '@friends/core/tasks/commands';
import { completeTask } from '@friends/core/tasks/completing';
import { readTask } from '@friends/core/tasks/quickAdd';
import type { TaskDetails } from '@friends/core/tasks/rows';
import { Temporal } from 'temporal-polyfill';
import { dayFromNow } from '../harness/dayFromNow';
import type { Device } from '../harness/Device';
import type { Circle } from './groups';
import { photo } from './photos';

function add(device: Device, groupId: string, line: string, more: Partial<TaskDetails> = {}): OfRound {
  const setting = { me: device.personId, home: groupId, now: Date.now(), zone: Temporal.Now.timeZoneId() };
  const task = { groupId, taskId: randomUUID(), round: 0 };
  device.run(addTask, { ...task, details: { ...readTask(device.view, line, setting).details, ...more } });
  return task;
}

const once = (task: OfRound): OfRound & { completionId: string } => ({ ...task, completionId: randomUUID() });

/** Ana has three for today, and her child's room to approve. */
export async function seedTasks({ ana, bo, cleo, flat, lisbon }: Circle): Promise<void> {
  await Promise.all([ana, bo, cleo].map(({ session }) => session.refresh()));
  const mila = everyoneIn(ana.view, flat).find(({ data }) => data.type === 'child')?.data.personId;

  add(ana, ana.personId, `Return library books ${dayFromNow(-2)}`);
  add(ana, ana.personId, 'Present for Cleo in 2 days', { notes: 'A chalk bag, with Bo' });
  add(ana, ana.personId, 'Renew passport');
  add(ana, flat, 'Take the bins out every week @me @Bo @Cleo in turns +5');
  add(ana, flat, 'Water the plants every 3 days after it’s done +2');
  add(ana, flat, 'Feed the goldfish every day @Mila +1', { isOptional: true });
  add(ana, flat, `Descale the kettle every 2 months from ${dayFromNow(12)} +3`);
  ana.run(addColumn, { groupId: flat, columnId: randomUUID(), name: 'Waiting' });
  ana.run(moveToColumn, { ...add(ana, flat, 'Fix the dripping tap @Dev +8'), columnId: 'doing' });
  for (const line of ['Lay the table @Mila +4', 'Sort the socks @Mila +8'])
    ana.run(completeTask, { ...once(add(ana, flat, line)), personId: mila });

  const room = add(bo, flat, 'Tidy your room every week @Mila +10', {
    needsProof: true,
    needsApproval: true,
  });
  bo.run(completeTask, { ...once(room), personId: mila, proof: await photo(bo, 7, 640, 480) });
  bo.run(completeTask, { ...once(add(bo, flat, 'Clean the oven +10')), helperIds: [ana.personId] });

  const train = add(cleo, lisbon, 'Book the train in 2 days @Ana @Eli');
  const steps = [
    { text: 'Compare fares', personId: cleo.personId },
    { text: 'Reserve seats together', personId: ana.personId },
    { text: 'Send everyone their ticket', personId: null },
  ].map((step) => ({ ...train, ...step, itemId: randomUUID() }));
  for (const step of steps) cleo.run(addChecklistItem, step);
  for (const step of steps.slice(0, 1)) cleo.run(tickChecklistItem, { ...step, isTicked: true });
  await Promise.all([ana, bo, cleo].map((device) => device.sent()));
}
