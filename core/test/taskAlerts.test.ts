import { expect, test } from 'vitest';
import { model } from '../src/features';
import { alertFor } from '../src/notifications/rules';
import { NO_ONE } from '../src/reminders/alarms';
import { ringAlarm } from '../src/reminders/ringAlarm';
import { addChecklistItem } from '../src/tasks/checklist';
import { deleteTask, editTask } from '../src/tasks/commands';
import { undoCompletion } from '../src/tasks/completing';
import { snoozeTask } from '../src/tasks/occurrenceCommands';
import { Completion, taskOf } from '../src/tasks/rows';
import { dueOn, setChore, TUESDAYS } from './chores';
import { NOW } from './table';

const alarmOf = ({ jobs }, type = 'task') => jobs.find(({ payload }) => payload.type === type)?.payload;
const timeOfAlarm = (tx) => new Date(alarmOf(tx).at).toISOString().slice(0, 16);
const ring = ({ run }, tx, type) => run(NO_ONE, ringAlarm, alarmOf(tx, type), alarmOf(tx, type).at);
const alertOf = ({ reader }, { news, now }, person) =>
  alertFor(reader, news.at(-1), person, { now, toolsOff: [] });

const setBins = (details) =>
  setChore(({ mila }) => ({
    due: dueOn('2027-01-12', TUESDAYS),
    assigneeIds: [mila],
    points: 5,
    ...details,
  }));

test('a guardian hears of a child’s new task and its reminder, and Done pressed twice completes one occurrence', () => {
  const bins = setBins();
  const { ana, bo, cleo, run, newId, todo, points } = bins;
  expect(alertOf(bins, bins.added, bo).body).toBe('Ana gave this task to Mila. Due Tue 12 Jan');
  const rung = ring(bins, bins.added);
  expect([bins.added, rung].map(timeOfAlarm)).toEqual(['2027-01-12T08:00', '2027-01-19T08:00']);
  expect(alertOf(bins, rung, ana)).toBeUndefined();
  const alert = alertOf(bins, rung, bo);
  expect(alert).toMatchObject({ title: 'Bins · Flat', body: 'Due Tue 12 Jan · for Mila' });

  const { command, input, idField } = alert.buttons.actions.done;
  for (const actor of [bo, bo, cleo])
    expect(
      run(actor, model.commands.get(command), { ...input, [idField]: newId() }, rung.now).refusal,
    ).toBeUndefined();
  expect([todo().due.start, points()]).toEqual(['2027-01-19', [0, 0, 0, 5]]);
  expect(alertOf(bins, rung, cleo)).toBeUndefined();
});

test('a task that needs a photo has no Done on its alert', () => {
  const bins = setBins({ needsProof: true });
  expect(alertOf(bins, ring(bins, bins.added), bins.bo)).toMatchObject({ buttons: undefined });
});

test.each([
  ['done', ({ complete, bo }) => complete(bo)],
  ['deleted', ({ run, bo }) => run(bo, deleteTask)],
  ['moved', ({ run, bo }) => run(bo, editTask, { changes: { due: dueOn('2027-01-13') } })],
])('a task that is %s before its reminder gives none', (_, change) => {
  const bins = setBins();
  change(bins);
  expect(ring(bins, bins.added).news).toEqual([]);
});

test('a snooze silences the reminder, and rings at its end', () => {
  const bins = setBins();
  const snoozed = bins.run(bins.bo, snoozeTask, { round: 0, until: Date.parse('2027-01-12T17:00Z') });
  expect([timeOfAlarm(snoozed), ring(bins, snoozed).news.length]).toEqual(['2027-01-12T17:00', 1]);
});

test('a finished task is cleared away after 30 days, and its words and points stay', () => {
  const chore = setChore({ notes: 'The key is with Dev', points: 5 });
  const { reader, groupId, taskId, space, bo, run, newId, complete, points } = chore;
  run(bo, addChecklistItem, { itemId: newId(), text: 'Glass', personId: null });
  const undone = complete(bo);
  run(bo, undoCompletion, { completionId: undone.completionId });
  ring(chore, undone, 'taskClearing');
  const done = complete(bo);
  expect(alarmOf(done, 'taskClearing').at).toBe(NOW + 30 * 86_400_000);
  ring(chore, done, 'taskClearing');
  expect([taskOf(reader, groupId, taskId), points()]).toEqual([undefined, [0, 5, 0, 0]]);
  expect(reader.list(Completion, space)).toMatchObject([
    { data: { title: 'Bins', notes: 'The key is with Dev\n• Glass' } },
  ]);
});

test('a task is not cleared away while it waits for approval', () => {
  const chore = setChore({ needsApproval: true });
  ring(chore, chore.complete(chore.bo), 'taskClearing');
  expect(chore.todo().state).toBe('done');
});
