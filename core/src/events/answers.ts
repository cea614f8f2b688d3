import { z } from 'zod';
import { mayActFor, mayChangePlan } from '../groups/access';
import { PersonId } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { HOUR } from '../time/durations';
import { inGroupCalendar, OfOccurrence } from './access';
import { answersOf, type Gathering, guestsOf, tellGuests } from './guests';
import { Answer, Event, eventOf, MAX_PLUS_ONES, Rsvp, rsvpId } from './rows';
import { tellSeatMoves, unseated } from './seating';
import { Series } from './Series';

export const NUDGE_PAUSE_MS = 12 * HOUR;

export const isNudgedLately = (nudgedAt: number | undefined, now: number): boolean =>
  now < (nudgedAt ?? -Infinity) + NUDGE_PAUSE_MS;

export function gatheringOf(reader: Reader, input: z.infer<typeof OfOccurrence>): Gathering | undefined {
  const event = eventOf(reader, input.groupId, input.eventId);
  const occurrence = event && new Series(reader, event).at(input.occurrence);
  return occurrence && { event, occurrence };
}

/** For the actor unless `personId` is given. A null answer takes it back; plus-ones stay unless given. */
export const answerEvent = defineCommand({
  name: 'answerEvent',
  input: OfOccurrence.extend({
    answer: Answer.nullable(),
    personId: PersonId.optional(),
    plusOnes: z.int().min(0).max(MAX_PLUS_ONES).optional(),
  }),
  ...inGroupCalendar,
  run(input, tx): Refusal | void {
    const { groupId, eventId, answer, personId = tx.actor } = input;
    const gathering = gatheringOf(tx, input);
    if (!gathering) return 'not_found';
    const { event, occurrence } = gathering;
    if (!mayActFor(tx, groupId, tx.actor, personId)) return 'not_allowed';
    if (occurrence.cancelled) return 'event_cancelled';
    if (input.plusOnes && !occurrence.allowsPlusOnes) return 'no_plus_ones';

    const before = guestsOf(tx, gathering);
    const own = before.find(({ person }) => person.id === personId);
    const plusOnes = answer === 'no' ? 0 : (input.plusOnes ?? own?.plusOnes ?? 0);
    if (answer === 'going' && 1 + plusOnes > (occurrence.seats ?? Infinity)) return 'event_full';
    const turn = own?.answer === answer ? own.turn : tx.head(event.space) + 1;
    const id = rsvpId(eventId, occurrence.key, personId);
    if (answer)
      tx.put(Rsvp, event.space, {
        id,
        parent: eventId,
        data: { occurrence: occurrence.key, personId, answer, plusOnes, turn },
      });
    else for (const rsvp of answersOf(tx, gathering, personId)) tx.remove(Rsvp, rsvp);

    if (!occurrence.seats) return;
    if (unseated(before, guestsOf(tx, gathering)).length > 0) {
      // A plus-one never takes someone's seat. Nor does a standing answer that counts again: it queues anew.
      if (answer) return 'event_full';
      const data = { occurrence: occurrence.key, personId, answer: 'going', plusOnes, turn } as const;
      tx.put(Rsvp, event.space, { id, parent: eventId, data });
    }
    tellSeatMoves(tx, [{ ...gathering, guests: before }]);
  },
});

/** Asks those who have not answered. */
export const nudgeGuests = defineCommand({
  name: 'nudgeGuests',
  input: OfOccurrence,
  ...inGroupCalendar,
  run(input, tx) {
    const gathering = gatheringOf(tx, input);
    if (!gathering) return 'not_found';
    const { event, occurrence } = gathering;
    if (!mayChangePlan(tx, event, tx.actor)) return 'not_allowed';
    if (occurrence.cancelled) return 'event_cancelled';
    if (isNudgedLately(event.data.nudgedAt, tx.now)) return 'nudged_lately';
    tx.update(Event, event, { nudgedAt: tx.now });
    tellGuests(
      tx,
      'nudge',
      gathering,
      guestsOf(tx, gathering).filter(({ answer }) => !answer),
    );
  },
});
