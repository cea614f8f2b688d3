import { type Guest, headCount } from '@friends/core/events/guests';
import type { Answer } from '@friends/core/events/rows';
import { type EventTime, isAllDay, type When } from '@friends/core/events/time';
import { DAY, MINUTE } from '@friends/core/time/durations';
import { dateOf, MORNING, toInstant } from '@friends/core/time/localTime';
import { cityOf, ordinal, wordMinutes } from '@friends/core/time/words';
import { joined } from '@friends/core/words';
import type { Dates } from '../../wording/dates';

export const ANSWER_WORDS: Record<Answer, string> = { going: 'Going', maybe: 'Maybe', no: 'No' };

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
  return joined([wordGoing(guests), waiting && `${waiting} waiting`, maybe && `${maybe} maybe`]);
}

export const wordWaiting = (guest: Guest, guests: readonly Guest[]): string =>
  `${ordinal(guests.filter(({ isWaiting }) => isWaiting).indexOf(guest) + 1)} on the waiting list`;

/** Whether the clocks in this zone show something else at the start than those where it takes place. */
export const isOnOtherClocks = (time: EventTime, zone: string): boolean =>
  !isAllDay(time) && toInstant(time.start, zone) !== toInstant(time.start, time.zone);

/** "19:00–22:00 London time", with the weekday where that is not the viewer's. */
export function wordLocalTime({ start, end, zone }: EventTime, { firstDay }: When, dates: Dates): string {
  const word = (local: string, knownDay: string): string =>
    (dateOf(local) === knownDay ? '' : `${dates.dateAs('shortWeekday', dateOf(local))} `) +
    dates.clock(local.slice(-5));
  return `${word(start, firstDay)}${end ? `–${word(end, dateOf(start))}` : ''} ${cityOf(zone)} time`;
}

/** "1 hour before", or for whole days "1 day before, at 09:00". */
export function wordReminder(minutes: number, time: EventTime, dates: Dates): string {
  if (!isAllDay(time)) return minutes ? `${wordMinutes(minutes)} before` : 'At the time';
  if ((minutes * MINUTE) % DAY) return `${wordMinutes(minutes)} before ${dates.clock(MORNING)}`;
  return `${minutes ? `${wordMinutes(minutes)} before` : 'On the day'}, at ${dates.clock(MORNING)}`;
}
