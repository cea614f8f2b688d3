import type { CardRef } from '@friends/core/chat/rows';
import { answerEvent } from '@friends/core/events/answers';
import { type Answer, Event } from '@friends/core/events/rows';
import { type Plan, upcomingPlans } from '@friends/core/events/views';
import { type Guest, guestsOf, isGoing } from '@friends/core/events/guests';
import type { Person } from '@friends/core/people/person';
import type { Routes } from '../../navigation/routes';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import type { Option } from '../../ui/Choice';
import { useGroupsWith } from '../groups/useGroups';

export const ANSWERS: readonly Option<Answer>[] = [
  { value: 'going', label: 'Going' },
  { value: 'maybe', label: 'Maybe' },
  { value: 'no', label: 'No' },
];

/** Names a plan, both in an address and in a command. */
export const refOf = ({ groupId, event, occurrence }: Plan): Routes['Event'] => ({
  groupId,
  eventId: event.id,
  occurrence: occurrence.key,
});

export const cardOf = ({ eventId, occurrence }: Routes['Event']): CardRef => ({
  kind: Event.name,
  id: eventId,
  part: occurrence,
});

/** In one group, or in all of mine. */
export function useUpcomingPlans(groupId?: string): Plan[] {
  const { now, zone } = useDates();
  const groups = useGroupsWith('calendar', groupId);
  return useLive(
    ({ view }) =>
      upcomingPlans(
        view,
        groups.map(({ id }) => id),
        now,
        zone,
      ),
    [groups, now, zone],
  );
}

interface Rsvp {
  guests: Guest[];
  /** Those who have a place. */
  going: Person[];
  me: Guest | undefined;
  myAnswer: Answer | null;
  answer: (answer: Answer) => void;
}

export function useRsvp(plan: Plan): Rsvp {
  const { personId } = useSession();
  const run = useRun();
  const guests = useLive(({ view }) => guestsOf(view, plan), [plan]);
  const me = guests.find(({ person }) => person.id === personId);
  return {
    guests,
    me,
    going: guests.filter(isGoing).map(({ person }) => person),
    myAnswer: plan.group ? (me?.answer ?? null) : 'going',
    answer: (answer) => run(answerEvent, { ...refOf(plan), answer }),
  };
}
