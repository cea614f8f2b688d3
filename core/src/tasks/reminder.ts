import { anchorOf } from '../events/reminder';
import type { EventTime } from '../events/time';
import { speakersFor } from '../groups/rows';
import type { Reminder } from '../reminders/alarms';
import { addDays, utcDateAt } from '../time/days';
import { HOUR, MINUTE } from '../time/durations';
import { dateOf } from '../time/localTime';
import { Task, type TaskData } from './rows';
import { dueFrom } from './schedule';
import { todoOf } from './todo';

/** How long a reminder that was held up is still worth giving. */
const LATE_MS = 12 * HOUR;

/** For the open occurrence, or else the series' dates around `after`: a missed one must not silence the rest. */
function reminderTimes({ due, occurrence, reminders }: TaskData, after: number): number[] {
  const open = occurrence.changes?.due ?? due;
  if (!open) return [];
  const dayAfter = addDays(dateOf(due && due.start > open.start ? due.start : open.start), 1);
  return reminders.flatMap((minutes) => {
    const ringsAt = (time: EventTime): number => anchorOf(time) - minutes * MINUTE;
    const own = ringsAt(open);
    if (own > after || !due) return own;
    const days = [-1, 0, 1, 2].map((by) => addDays(utcDateAt(after + minutes * MINUTE), by));
    return days.flatMap((day) => dueFrom(due, day > dayAfter ? day : dayAfter) ?? []).map(ringsAt);
  });
}

/** Nothing rings during a snooze, and its end rings. */
export const taskReminder: Reminder = {
  type: 'task',

  next(reader, { space, id }, after) {
    const task = reader.get(Task, space, id)?.data;
    if (!task || task.isDone || task.isDeleted) return undefined;
    const snoozedUntil = task.occurrence.snoozedUntil ?? 0;
    const times = snoozedUntil > after ? [snoozedUntil] : reminderTimes(task, after);
    const at = Math.min(...times.filter((time) => time > after));
    return at === Infinity ? undefined : { at, lapsesAt: at + LATE_MS };
  },

  ring(tx, { space, id }) {
    const task = tx.get(Task, space, id);
    if (!task) return;
    const { groupId, doerIds, round } = todoOf(tx, task, tx);
    const to = doerIds.length > 0 ? speakersFor(tx, groupId, doerIds) : undefined;
    tx.tell('taskReminder', Task, space, id, to, String(round));
  },
};
