import { activeMembers, type GroupRow } from '../groups/rows';
import { personIn } from '../groups/views';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { HOUR } from '../time/durations';
import { type Occurrence, occurrencesOf } from './occurrences';
import { Answer, Event, type EventRow, Rsvp, rsvpId } from './rows';

/** How long an event without an end counts as still going on. */
const OPEN_ENDED_MS = 3 * HOUR;

export interface Plan {
  group: GroupRow;
  event: EventRow;
  occurrence: Occurrence;
}

export interface Guest {
  person: Person;
  /** Null until they answer. */
  answer: Answer | null;
}

/** Every occurrence in these groups, cancelled ones too, earliest first. */
export function plansIn(reader: Reader, groups: readonly GroupRow[]): Plan[] {
  return groups
    .flatMap((group) =>
      reader
        .list(Event, mainSpace(group.id))
        .flatMap((event) => occurrencesOf(event).map((occurrence) => ({ group, event, occurrence }))),
    )
    .sort((a, b) => a.occurrence.startsAt - b.occurrence.startsAt);
}

export function isOver({ startsAt, endsAt }: Occurrence, now: number): boolean {
  return (endsAt ?? startsAt + OPEN_ENDED_MS) <= now;
}

/** Every member, in the order going, maybe, no, unanswered. */
export function guestsOf(reader: Reader, { group, event, occurrence }: Plan): Guest[] {
  const rank = ({ answer }: Guest): number =>
    answer ? Answer.options.indexOf(answer) : Answer.options.length;
  return activeMembers(reader, group.id)
    .map(({ data: { personId } }) => ({
      person: personIn(reader, group.id, personId),
      answer: reader.get(Rsvp, event.space, rsvpId(event.id, occurrence.key, personId))?.data.answer ?? null,
    }))
    .sort((a, b) => rank(a) - rank(b));
}

/** Not over and not cancelled, earliest first. */
export function upcomingPlans(reader: Reader, groups: readonly GroupRow[], now: number): Plan[] {
  return plansIn(reader, groups).filter(
    (plan) => !plan.event.data.cancelled && !isOver(plan.occurrence, now),
  );
}

export function eventOf(reader: Reader, groupId: string, eventId: string): EventRow | undefined {
  return reader.get(Event, mainSpace(groupId), eventId);
}

export function planOf(reader: Reader, group: GroupRow, eventId: string, key: string): Plan | undefined {
  const event = eventOf(reader, group.id, eventId);
  const occurrence = event && occurrencesOf(event).find((each) => each.key === key);
  return event && occurrence && { group, event, occurrence };
}
