import type { Feature } from '../sync/model';
import { answerEvent, nudgeGuests } from './answers';
import { cancelEvent, createEvent, deleteEvent, editEvent, restoreEvent } from './commands';
import { sendQuickReply, startEventChat } from './eventChat';
import { Event, EventChange, Rsvp } from './rows';

export const events: Feature = {
  kinds: [Event, EventChange, Rsvp],
  commands: [
    createEvent,
    editEvent,
    cancelEvent,
    restoreEvent,
    deleteEvent,
    answerEvent,
    nudgeGuests,
    startEventChat,
    sendQuickReply,
  ],
};
