import { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import type { Transaction } from '../sync/transaction';
import { inGroupCalendar, OfOccurrence } from './access';
import { answerEvent, gatheringOf } from './answers';
import { type Gathering, guestsOf, standingAnswersTo, standingOn } from './guests';
import { Answer, rsvpId, StandingRsvp } from './rows';
import { type Seating, seatingsIn, tellSeatMoves } from './seating';
import { Series } from './Series';

/**
 * Answers this occurrence and every later one that has no answer of its own. With null, this one keeps its
 * answer and the later ones are open again.
 */
export const answerFollowing = defineCommand({
  name: 'answerFollowing',
  input: OfOccurrence.extend({ answer: Answer.nullable(), personId: PersonId.optional() }),
  ...inGroupCalendar,
  run(input, tx): Refusal | void {
    const { answer, personId = tx.actor } = input;
    const gathering = gatheringOf(tx, input);
    if (!gathering) return 'not_found';
    const own = guestsOf(tx, gathering).find(({ person }) => person.id === personId);
    const refusal = answerEvent.run({ ...input, answer: answer ?? own?.answer ?? null }, tx);
    if (refusal) return refusal;
    const before = laterSeatings(tx, gathering, personId, tx.now);
    putStanding(tx, gathering, personId, answer);
    tellSeatMoves(tx, before);
  },
});

/** Those of the later dates that follow this person's standing answer. */
export function laterSeatings(
  reader: Reader,
  { event, occurrence: { key } }: Gathering,
  personId: PersonId,
  now: number,
): Seating[] {
  return seatingsIn(reader, new Series(reader, event), { scope: 'following', occurrence: key }, now).filter(
    ({ occurrence, guests }) =>
      occurrence.key > key &&
      guests.some(({ person, rsvp, standing }) => person.id === personId && rsvp === standing),
  );
}

/** The standing answer, if it is the same for all dates from this one on. */
export function answerFrom(reader: Reader, gathering: Gathering, personId: PersonId): Answer | null {
  const [first = null, ...others] = new Set(stretchesFrom(reader, gathering, personId).values());
  return others.length === 0 ? first : null;
}

/** The standing answer at this date, and at each later one from which another was given. */
function stretchesFrom(
  reader: Reader,
  { event, occurrence: { key } }: Gathering,
  personId: PersonId,
): Map<string, Answer | null> {
  const rows = standingAnswersTo(reader, event).get(personId) ?? [];
  const starts = [key, ...rows.map(({ data }) => data.occurrence).filter((start) => start > key)];
  return new Map(starts.map((start) => [start, standingOn(rows, start)?.data.answer ?? null]));
}

/** Dates that already have this answer keep their turn, and the others join the end of the queue. */
export function putStanding(
  tx: Transaction,
  gathering: Gathering,
  personId: PersonId,
  answer: Answer | null,
): void {
  const { space, id } = gathering.event;
  for (const [occurrence, given] of stretchesFrom(tx, gathering, personId)) {
    if (given === answer) continue;
    const data = { occurrence, personId, answer, turn: tx.head(space) + 1 };
    tx.put(StandingRsvp, space, { id: rsvpId(id, occurrence, personId), parent: id, data });
  }
}
