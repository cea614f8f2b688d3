import type { Feature } from '../sync/model';
import { answerEvent, nudgeGuests } from './answers';
import { cancelEvent, createEvent, deleteEvent, editEvent, restoreEvent } from './commands';
import { sendQuickReply, startEventChat } from './eventChat';
import { Event, EventChange, Rsvp, StandingRsvp } from './rows';
import { answerFollowing } from './standingAnswers';

export const events: Feature = {
  kinds: [Event, EventChange, Rsvp, StandingRsvp],
  commands: [
    createEvent,
    editEvent,
    cancelEvent,
    restoreEvent,
    deleteEvent,
    answerEvent,
    answerFollowing,
    nudgeGuests,
    startEventChat,
    sendQuickReply,
  ],
};
