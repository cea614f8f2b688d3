import { datePollNudge } from '../datePolls/alerts';
import { speakersFor } from '../groups/rows';
import { personIn } from '../groups/views';
import type { NewsType, Wording } from '../notifications/wording';
import { eventPath } from '../paths';
import { homeOf } from '../sync/space';
import { MINUTE } from '../time/durations';
import { wordMinutes } from '../time/words';
import { listed } from '../words';
import { answerEvent, gatheringOf } from './answers';
import { type Guest, guestsOf, isGoing } from './guests';
import { isReminded, isTimeToRemind } from './reminder';
import { Answer } from './rows';
import type { Occurrence } from './Series';
import { isAllDay, whenIn } from './time';
import { isOver } from './views';
import { wordTimeAndPlace } from './words';

interface Situation {
  occurrence: Occurrence;
  now: number;
  actor: string;
  /** Those whom it concerns, such as "you and Mia". */
  names: string;
}

/** For the guests whom it still concerns, or their guardians, while the occurrence is still to happen. */
function toGuests(
  concerns: (guest: Guest) => boolean,
  say: (situation: Situation) => Pick<Wording, 'kind' | 'body'> | undefined,
): NewsType {
  return {
    word(reader, { space, id: eventId, part = '', actor }, me, now) {
      const groupId = homeOf(space);
      const ref = { groupId, eventId, occurrence: part };
      const gathering = gatheringOf(reader, ref);
      if (!gathering) return undefined;
      const { occurrence } = gathering;
      const mine = guestsOf(reader, gathering).filter(
        (guest) => concerns(guest) && speakersFor(reader, groupId, [guest.person.id]).includes(me),
      );
      if (groupId !== me && mine.length === 0) return undefined;
      if (occurrence.cancelled || isOver(whenIn(occurrence.time.zone, occurrence.time), now))
        return undefined;

      const names = listed(mine.map(({ person }) => (person.id === me ? 'you' : person.name)));
      const said = say({ occurrence, now, names, actor: personIn(reader, groupId, actor).name });
      const isUnanswered = mine.some(({ person, answer }) => person.id === me && !answer);
      const actions = Answer.options.map((answer) => [
        answer,
        { command: answerEvent.name, input: { ...ref, answer } },
      ]);
      return (
        said && {
          kind: said.kind,
          tool: 'calendar',
          topic: occurrence.title,
          body: `${said.body} ${wordTimeAndPlace(reader, occurrence, me)}`,
          path: eventPath(groupId, eventId, part),
          buttons: isUnanswered ? { set: 'answer', actions: Object.fromEntries(actions) } : undefined,
        }
      );
    },
  };
}

const eventReminder = toGuests(isReminded, ({ occurrence, now }) => {
  const { time } = occurrence;
  if (!isTimeToRemind(occurrence, now)) return undefined;
  const minutes = Math.round((whenIn(time.zone, time).startsAt - now) / MINUTE);
  const start = minutes > 0 ? `Starts in ${wordMinutes(minutes)}:` : 'Starting now:';
  return { kind: 'reminders', body: isAllDay(time) ? 'Reminder:' : start };
});

const seated = toGuests(isGoing, ({ names }) => ({
  kind: 'events',
  body: `A place came free for ${names}.`,
}));

const unseated = toGuests(
  ({ isWaiting }) => isWaiting,
  ({ actor, names }) => ({
    kind: 'events',
    body: `${actor} changed how many can come, which puts ${names} on the waiting list.`,
  }),
);

const nudge = toGuests(
  ({ answer }) => !answer,
  ({ actor, names }) => ({ kind: 'events', body: `${actor} asks: can ${names} come?` }),
);

export const eventNews = { eventReminder, seated, unseated, nudge, datePollNudge };
