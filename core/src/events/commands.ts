import type { z } from 'zod';
import { recordActivity } from '../activity/rows';
import { groupHome, InGroup, members } from '../groups/access';
import { Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import { mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { dateOf, PlainDate } from '../time/localTime';
import { mayChangeEvent } from './access';
import { occurrencesOf } from './occurrences';
import { Answer, Event, EventDetails, type EventRow, Rsvp, rsvpId } from './rows';

const OfEvent = InGroup.extend({ eventId: Uuid });
const inCalendar = { tool: 'calendar', homes: groupHome, allow: members };

export const createEvent = defineCommand({
  name: 'createEvent',
  input: OfEvent.extend({ details: EventDetails }),
  ...inCalendar,
  run({ groupId, eventId, details }, tx) {
    // The group's own album goes by the group's id, and would be deleted with such an event.
    if (eventId === groupId) return 'already_exists';
    const occurrence = dateOf(details.time.start);
    tx.create(Event, mainSpace(groupId), {
      id: eventId,
      data: { ...details, firstOccurrence: occurrence, organiserId: tx.actor, cancelled: false },
    });
    recordActivity(tx, groupId, { type: 'eventCreated', subjectId: eventId });
    return answerEvent.run({ groupId, eventId, occurrence, answer: 'going' }, tx);
  },
});

export const editEvent = defineCommand({
  name: 'editEvent',
  input: OfEvent.extend({ changes: EventDetails.partial() }),
  ...inCalendar,
  run: ({ changes, ...input }, tx) =>
    changeEvent(tx, input, (event) => {
      tx.update(Event, event, changes);
      const { time = event.data.time, placeName = event.data.placeName } = changes;
      const isMoved = time.start !== event.data.time.start || time.zone !== event.data.time.zone;
      if (isMoved || placeName !== event.data.placeName)
        recordActivity(tx, input.groupId, { type: 'eventChanged', subjectId: event.id });
    }),
});

export const cancelEvent = defineCommand({
  name: 'cancelEvent',
  input: OfEvent,
  ...inCalendar,
  run: (input, tx) => setCancelled(tx, input, true),
});

export const restoreEvent = defineCommand({
  name: 'restoreEvent',
  input: OfEvent,
  ...inCalendar,
  run: (input, tx) => setCancelled(tx, input, false),
});

/** For good, with its answers and its album. */
export const deleteEvent = defineCommand({
  name: 'deleteEvent',
  input: OfEvent,
  ...inCalendar,
  run: (input, tx) => changeEvent(tx, input, (event) => tx.remove(Event, event)),
});

export const answerEvent = defineCommand({
  name: 'answerEvent',
  input: OfEvent.extend({ occurrence: PlainDate, answer: Answer }),
  ...inCalendar,
  run({ groupId, eventId, occurrence, answer }, tx) {
    const event = tx.get(Event, mainSpace(groupId), eventId);
    if (!event || !occurrencesOf(event).some(({ key }) => key === occurrence)) return 'not_found';
    if (event.data.cancelled) return 'event_cancelled';
    tx.put(Rsvp, event.space, {
      id: rsvpId(eventId, occurrence, tx.actor),
      parent: eventId,
      data: { occurrence, personId: tx.actor, answer },
    });
  },
});

function setCancelled(tx: Transaction, input: z.infer<typeof OfEvent>, cancelled: boolean): Refusal | void {
  return changeEvent(tx, input, (event) => {
    if (event.data.cancelled === cancelled) return;
    tx.update(Event, event, { cancelled });
    recordActivity(tx, input.groupId, {
      type: cancelled ? 'eventCancelled' : 'eventRestored',
      subjectId: event.id,
    });
  });
}

function changeEvent(
  tx: Transaction,
  { groupId, eventId }: z.infer<typeof OfEvent>,
  change: (event: EventRow) => void,
): Refusal | void {
  const event = tx.get(Event, mainSpace(groupId), eventId);
  if (!event) return 'not_found';
  if (!mayChangeEvent(tx, event, tx.actor)) return 'not_allowed';
  change(event);
}
