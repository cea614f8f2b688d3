import type { Feature } from '../sync/model';
import { answerEvent, cancelEvent, createEvent, deleteEvent, editEvent, restoreEvent } from './commands';
import { Event, Rsvp } from './rows';

export const events: Feature = {
  kinds: [Event, Rsvp],
  commands: [createEvent, editEvent, cancelEvent, restoreEvent, deleteEvent, answerEvent],
};
