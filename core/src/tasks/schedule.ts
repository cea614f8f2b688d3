import { shifted } from '../agenda/periods';
import { type EventTime, isAllDay, movedBy } from '../events/time';
import { repeatMoved } from '../repeats/choices';
import { nextDates } from '../repeats/engine';
import { addDays, daysBetween } from '../time/days';
import { dateOf, PlainDate, toLocalTime } from '../time/localTime';
import type { Progress, TaskData } from './rows';

/** When someone looks or acts, and where. Without a zone, that of the task counts. */
export interface Moment {
  now: number;
  zone?: string;
}

/** A date is the viewer's. A time keeps to its own zone. */
const dayAt = ({ now, zone }: Moment, due: EventTime): string =>
  dateOf(toLocalTime(now, (isAllDay(due) && zone) || due.zone));

const later = (a: string, b: string): string => (a > b ? a : b);

const movedTo = (due: EventTime, date: string | undefined): EventTime | undefined =>
  date && PlainDate.safeParse(date).success ? movedBy(due, daysBetween(due.start, date)) : undefined;

/** The series' first time on or after a day. Undefined if it has ended by then. */
export function dueFrom(due: EventTime, day: string): EventTime | undefined {
  const first = dateOf(due.start);
  return due.repeat && movedTo(due, nextDates(due.repeat, first, later(first, day))[0]);
}

/** The same, but never its open one. */
const dueAfter = (due: EventTime, day: string): EventTime | undefined =>
  dueFrom(due, later(day, addDays(dateOf(due.start), 1)));

function countedFrom(due: EventTime, day: string): EventTime | undefined {
  const { repeat } = due;
  if (!repeat) return undefined;
  const { unit, every, until } = repeat;
  const date = unit === 'year' ? shifted(day, 'month', 12 * every) : shifted(day, unit, every);
  if (until && date > until) return undefined;
  return movedTo({ ...due, repeat: repeatMoved(repeat, dateOf(due.start), date) }, date);
}

/** It follows the date, so that two devices that let different days lapse never mean two days by one round. */
const roundAfter = ({ occurrence }: Progress, next: EventTime): number =>
  Math.max(occurrence.round + 1, daysBetween('1970-01-01', next.start));

/** The task without the optional occurrences that were missed. Undefined if none is left. */
export function caughtUp(task: TaskData, moment: Moment): TaskData | undefined {
  const { due, occurrence } = task;
  if (!due?.repeat || !task.isOptional || task.isDone) return task;
  const today = dayAt(moment, due);
  if (today <= dateOf((occurrence.changes?.due ?? due).start)) return task;
  const next = dueAfter(due, today);
  const { snoozedUntil, returned } = occurrence;
  return (
    next && { ...task, due: next, occurrence: { round: roundAfter(task, next), snoozedUntil, returned } }
  );
}

/** What follows once the open occurrence is done or skipped. Dates that went by meanwhile are passed over. */
export function nextOccurrence(
  task: TaskData,
  moment: Moment,
  isSkipped: boolean,
): Omit<Progress, 'turnId'> | undefined {
  const { due, occurrence } = task;
  if (!due?.repeat) return undefined;
  const today = dayAt(moment, due);
  const isEarly = (): boolean =>
    !isAllDay(due) && toLocalTime(moment.now, due.zone) < today + due.start.slice(10);
  // Ticking last night's pills in the morning must not take tonight's away, but a chore pays once a day.
  const leavesToday =
    dateOf((occurrence.changes?.due ?? due).start) < today && (isSkipped || (task.points === 0 && isEarly()));
  // Counted from today, a skip ahead of time could land on the very date that it skips.
  const next =
    task.countsFromDone && !isSkipped
      ? countedFrom(due, today)
      : dueAfter(due, leavesToday ? today : addDays(today, 1));
  return next && { due: next, occurrence: { round: roundAfter(task, next) } };
}
