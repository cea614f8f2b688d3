import { peopleIn } from '@friends/core/expenses/rows';
import { everyoneIn } from '@friends/core/groups/rows';
import { personIn } from '@friends/core/groups/views';
import type { Person } from '@friends/core/people/person';
import { useLive } from '../../../session/useLive';
import type { Draft } from './draft';

export interface Candidate extends Person {
  /** "You" or their name. */
  label: string;
}

/** Who can be on a bill: me, the rest of the group, and anyone whom the draft names who has left since. */
export function useCandidates(groupId: string, { paidBy, shares }: Draft): Candidate[] {
  return useLive(
    ({ view, personId: me }) => {
      const present = everyoneIn(view, groupId).map(({ data }) => data.personId);
      const named = [...peopleIn(shares), ...(typeof paidBy === 'string' ? [paidBy] : peopleIn(paidBy))];
      return [...new Set([me, ...present, ...named])].map((id) => {
        const person = personIn(view, groupId, id);
        return { ...person, id, label: id === me ? 'You' : person.name };
      });
    },
    [groupId, paidBy, shares],
  );
}
