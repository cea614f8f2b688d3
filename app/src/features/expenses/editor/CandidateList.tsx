import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { CardList } from '../../../ui/CardList';
import { Row, type RowProps } from '../../../ui/Row';
import type { Candidate } from './useCandidates';

interface CandidateListProps {
  people: readonly Candidate[];
  /** The rest of each one's row. */
  children: (person: Candidate) => Partial<RowProps>;
}

export function CandidateList({ people, children: restOf }: CandidateListProps): ReactNode {
  return (
    <CardList items={people}>
      {(person) => (
        <Row
          key={person.id}
          title={person.label}
          maxLines={2}
          leading={<Avatar person={person} />}
          {...restOf(person)}
        />
      )}
    </CardList>
  );
}
