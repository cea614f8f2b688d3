import { utcDateAt } from '../time/days';
import { groupOf } from '../groups/rows';
import type { Due, Reminder } from '../reminders/alarms';
import { homeOf } from '../sync/space';
import { HOUR, MINUTE } from '../time/durations';
import { MORNING, toInstant } from '../time/localTime';
import { gatheringOf } from './answers';
import { type Guest, guestsOf, tellGuests } from './guests';
import { Event } from './rows';
import { type Occurrence, Series } from './Series';
import { type EventTime, isAllDay, whenIn } from './time';

/** How long after its start an event is still worth a reminder that was held up. */
const LATE_MS = HOUR / 4;

/** The instant that reminders count back from. */
export const anchorOf = (time: EventTime): number =>
  isAllDay(time) ? toInstant(`${time.start}T${MORNING}`, time.zone) : whenIn(time.zone, time).startsAt;

/** Everyone who has not said no, but not those waiting for a seat. */
export const isReminded = ({ answer, isWaiting }: Guest): boolean => answer !== 'no' && !isWaiting;

export function isTimeToRemind({ time, reminders = [] }: Occurrence, now: number): boolean {
  const left = anchorOf(time) - now;
  return left > -LATE_MS && reminders.some((minutes) => left <= minutes * MINUTE);
}

export const eventReminder: Reminder = {
  type: 'event',

  next(reader, { space, id }, after) {
    const event = reader.get(Event, space, id);
    if (!event) return undefined;
    const series = new Series(reader, event);
    const leads = new Set(
      [event.data, ...series.changes.map(({ data }) => data.details)].flatMap((each) => each.reminders ?? []),
    );
    const laterStarts = series.changes.flatMap(({ data }) =>
      data.details.reminders ? (series.at(data.occurrence) ?? []) : [],
    );
    return [...leads]
      .flatMap((minutes) =>
        [...series.ahead(utcDateAt(after + minutes * MINUTE)), ...laterStarts]
          .filter(({ cancelled, reminders }) => !cancelled && reminders?.includes(minutes))
          .map(({ key, time }): Due => {
            const anchor = anchorOf(time);
            return { at: anchor - minutes * MINUTE, lapsesAt: anchor + LATE_MS, part: key };
          }),
      )
      .filter(({ at }) => at > after)
      .sort((a, b) => a.at - b.at || a.lapsesAt - b.lapsesAt)[0];
  },

  ring(tx, { space, id }, { part = '' }) {
    const groupId = homeOf(space);
    const [group, gathering] = [
      groupOf(tx, groupId),
      gatheringOf(tx, { groupId, eventId: id, occurrence: part }),
    ];
    if (!gathering || group?.data.deleted) return;
    if (!group) return tx.tell('eventReminder', Event, space, id, undefined, part);
    tellGuests(tx, 'eventReminder', gathering, guestsOf(tx, gathering).filter(isReminded));
  },
};
