import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/Avatar';
import { Card } from '../../../ui/Card';
import { Row, type RowProps } from '../../../ui/Row';
import { ShowMore } from '../../../ui/ShowMore';
import type { Candidate } from './useCandidates';

interface CandidateListProps {
  people: readonly Candidate[];
  /** The rest of each one's row. */
  children: (person: Candidate) => Partial<RowProps>;
}

export function CandidateList({ people, children: restOf }: CandidateListProps): ReactNode {
  return (
    <ShowMore items={people}>
      {(shown) => (
        <Card>
          {shown.map((person) => (
            <Row
              key={person.id}
              title={person.label}
              maxLines={2}
              leading={<Avatar person={person} />}
              {...restOf(person)}
            />
          ))}
        </Card>
      )}
    </ShowMore>
  );
}
