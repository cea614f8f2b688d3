import { groupBy, sumOf } from '../collections';
import { currentId, isPresent, Member, type MemberRow, speakersFor } from '../groups/rows';
import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import {
  Answer,
  Event,
  type EventRow,
  Rsvp,
  rsvpId,
  type RsvpRow,
  StandingRsvp,
  type StandingRsvpRow,
} from './rows';
import type { Occurrence } from './Series';

export interface Guest {
  person: Person;
  /** Null until they answer. */
  answer: Answer | null;
  plusOnes: number;
  /** They said that they are going, and there is no seat for them yet. */
  isWaiting: boolean;
  /** Those with a lower one get a seat first. */
  turn: number;
  /** The answer that counts: that to this date, or else the standing one. */
  rsvp?: RsvpRow | StandingRsvpRow;
  standing?: StandingRsvpRow;
}

export interface Gathering {
  event: EventRow;
  occurrence: Occurrence;
}

export const isGoing = ({ answer, isWaiting }: Guest): boolean => answer === 'going' && !isWaiting;

/** Those who are going, with their plus-ones. */
export const headCount = (guests: readonly Guest[]): number =>
  sumOf(guests.filter(isGoing), ({ plusOnes }) => 1 + plusOnes);

/** None while anyone waits, since nobody passes them. Infinity without a limit. */
export const seatsLeft = ({ seats }: Occurrence, guests: readonly Guest[]): number =>
  guests.some(({ isWaiting }) => isWaiting) ? 0 : (seats ?? Infinity) - headCount(guests);

/**
 * An answer that was someone's before they last joined queues from then, or it would take back a seat that has
 * passed on. One given for a child or placeholder became theirs when they claimed it.
 */
function turnOf(rsvp: RsvpRow | StandingRsvpRow, joinedSeq: number, claimed: readonly MemberRow[]): number {
  const theirsSince = (claimed.find(({ id }) => id === rsvp.data.personId) ?? rsvp).seq;
  const isFromBefore = !rsvp.pending && theirsSince <= joinedSeq;
  return isFromBefore ? joinedSeq + 1 : (rsvp.data.turn ?? rsvp.born);
}

/** A person's own answer, and then those given for a child or placeholder that they have claimed. */
export function answersOf(
  reader: Reader,
  { event, occurrence }: Gathering,
  personId: PersonId,
  members = reader.list(Member, event.space),
): RsvpRow[] {
  const formerIds = members.flatMap(({ data }) => (data.sameAs === personId ? data.personId : []));
  return [personId, ...formerIds].flatMap(
    (id) => reader.get(Rsvp, event.space, rsvpId(event.id, occurrence.key, id)) ?? [],
  );
}

/** Each person's, by their first date. One's own goes over that given for the child or placeholder one was. */
export function standingAnswersTo(reader: Reader, { space, id }: EventRow): Map<PersonId, StandingRsvpRow[]> {
  const rows = reader
    .list(StandingRsvp, space, id)
    .sort((a, b) => a.data.occurrence.localeCompare(b.data.occurrence) || a.seq - b.seq);
  const byPerson = groupBy(rows, ({ data }) => currentId(reader, homeOf(space), data.personId));
  for (const [personId, theirs] of byPerson) {
    const firstOwn = theirs.findIndex(({ data }) => data.personId === personId);
    if (firstOwn >= 0)
      byPerson.set(
        personId,
        theirs.filter(({ data }, index) => index < firstOwn || data.personId === personId),
      );
  }
  return byPerson;
}

export const standingOn = (rows: readonly StandingRsvpRow[], key: string): StandingRsvpRow | undefined =>
  rows.findLast(({ data }) => data.occurrence <= key);

/**
 * Everyone in the group, in the order going, waiting, maybe, no, unanswered. Seats are not stored: they go
 * in the order of saying "going", so one that comes free, however it does, is the next person's at once.
 */
export function guestsOf(reader: Reader, { event, occurrence }: Gathering): Guest[] {
  const members = reader.list(Member, event.space);
  const claimed = members.filter(({ data }) => data.sameAs);
  const standingAnswers = standingAnswersTo(reader, event);
  const rank = ({ answer }: Guest): number =>
    answer ? Answer.options.indexOf(answer) : Answer.options.length;
  const guests = members
    .filter(isPresent)
    .map(({ data: member }): Guest => {
      const { personId } = member;
      const standing = standingOn(standingAnswers.get(personId) ?? [], occurrence.key);
      const [rsvp = standing] = answersOf(reader, { event, occurrence }, personId, claimed);
      const plusOnes = occurrence.allowsPlusOnes ? (rsvp?.data.plusOnes ?? 0) : 0;
      const person = personIn(reader, homeOf(event.space), personId);
      const turn = rsvp ? turnOf(rsvp, member.joinedSeq, claimed) : 0;
      return { person, answer: rsvp?.data.answer ?? null, plusOnes, isWaiting: false, turn, rsvp, standing };
    })
    .sort((a, b) => rank(a) - rank(b) || a.turn - b.turn);

  let wanted = 0;
  for (const guest of guests.filter(({ answer }) => answer === 'going'))
    guest.isWaiting = (wanted += 1 + guest.plusOnes) > (occurrence.seats ?? Infinity);
  return guests;
}

export const idsOf = (guests: readonly Guest[]): PersonId[] => guests.map(({ person }) => person.id);

export function tellGuests(
  tx: Transaction,
  type: string,
  { event, occurrence }: Gathering,
  guests: readonly Guest[],
): void {
  const to = speakersFor(tx, homeOf(event.space), idsOf(guests));
  if (to.length > 0) tx.tell(type, Event, event.space, event.id, to, occurrence.key);
}
