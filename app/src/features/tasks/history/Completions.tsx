import type { PersonId } from '@friends/core/ids';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { TOOLS } from '../../groups/emblems';
import type { TaskScope } from '../useTodos';
import { ByDay } from './ByDay';
import { CompletionLine } from './CompletionLine';
import { useHistory } from './useHistory';

/** With `personId`, only those that they had a part in, and what each earned them. */
export function Completions({ groupId, personId }: TaskScope & { personId?: PersonId }): ReactNode {
  return (
    <ByDay
      {...useHistory(groupId, personId)}
      empty={
        <EmptyState
          emblems={[TOOLS.tasks]}
          title="Nothing completed yet"
          body="Tasks are listed here once they are ticked off."
        />
      }
    >
      {(completion) => (
        <CompletionLine
          key={completion.id}
          completion={completion}
          earnerId={personId}
          showsGroup={!groupId}
        />
      )}
    </ByDay>
  );
}
