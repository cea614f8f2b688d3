import { BLANK_TASK } from '../../src/tasks/rows';
import { ana, bo, newIds, step } from './cast';

const [taskId, choreId, ownId, itemId, spareItemId, first, second, third] = newIds();
const task = { taskId, round: 0 };
const daily = { start: '2027-01-12', end: null, zone: 'Europe/Amsterdam', repeat: { unit: 'day', every: 1 } };

export const TASKS_TOUR = [
  step('addTask', 'member', {
    taskId,
    details: { ...BLANK_TASK, title: 'Tidy', points: 5, needsApproval: true },
  }),
  step('editTask', 'member', { taskId, changes: { title: 'Tidy up' } }),
  step('editTask', 'nobody', { taskId, changes: { points: 6 } }),
  step('editTaskOnce', 'nobody', { ...task, changes: { points: 7 } }),
  step('snoozeTask', 'member', { ...task, until: Date.UTC(2027, 0, 10) }),
  step('claimTask', 'member', task),
  step('takeOverTask', 'member', task, bo),
  step('releaseTask', 'member', task, bo),
  ...[itemId, spareItemId].map((id) =>
    step('addChecklistItem', 'member', { taskId, itemId: id, text: 'Desk', personId: null }),
  ),
  step('editChecklistItem', 'member', { taskId, itemId, changes: { personId: bo } }),
  step('tickChecklistItem', 'member', { ...task, itemId, isTicked: true }),
  step('makeSubtask', 'member', { taskId, itemId }),
  step('removeChecklistItem', 'member', { taskId, itemId: spareItemId }),
  step('addColumn', 'member', { columnId: 'waiting', name: 'Waiting' }),
  step('editColumn', 'member', { columnId: 'waiting', place: 0 }),
  step('moveToColumn', 'member', { ...task, columnId: 'waiting' }),
  step('removeColumn', 'member', { columnId: 'waiting' }),
  step('completeTask', 'member', { ...task, completionId: first }, bo),
  step('sendTaskBack', 'nobody', { taskId, completionId: first, note: 'The floor too' }),
  step('completeTask', 'member', { ...task, completionId: second }, bo),
  step('approveTask', 'nobody', { taskId, completionId: second }),
  step('deleteTask', 'member', { taskId }),
  step('restoreTask', 'member', { taskId }),
  step('addTask', 'member', { taskId: choreId, details: { ...BLANK_TASK, title: 'Bins', due: daily } }),
  step('skipTask', 'member', { taskId: choreId, round: 0, completionId: third }),
  step('undoCompletion', 'nobody', { taskId: choreId, completionId: third }),
  step('addTask', 'nobody', { groupId: ana, taskId: ownId, details: { ...BLANK_TASK, title: 'Read' } }),
  step('shareTask', 'nobody', { taskId: ownId }),
];
