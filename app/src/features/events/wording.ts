import { type Guest, headCount } from '@friends/core/events/guests';
import type { When } from '@friends/core/events/time';
import type { Dates } from '../../wording/dates';

/** "Tomorrow, 19:00–22:00", "Saturday, all day" or "Fri 5 Mar – Sun 7 Mar". */
export function wordWhen({ isAllDay, startsAt, endsAt, firstDay, lastDay }: When, dates: Dates): string {
  if (!isAllDay) return dates.span(startsAt, endsAt);
  return `${dates.date(firstDay)}${firstDay === lastDay ? ', all day' : ` – ${dates.date(lastDay)}`}`;
}

export function wordGoing(guests: readonly Guest[]): string {
  return `${headCount(guests) || 'Nobody'} going`;
}

/** "4 going · 1 waiting · 2 maybe" */
export function wordTurnout(guests: readonly Guest[]): string {
  const waiting = guests.filter(({ isWaiting }) => isWaiting).length;
  const maybe = guests.filter(({ answer }) => answer === 'maybe').length;
  return [wordGoing(guests), waiting && `${waiting} waiting`, maybe && `${maybe} maybe`]
    .filter(Boolean)
    .join(' · ');
}
