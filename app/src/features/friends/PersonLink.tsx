import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Row, type RowProps } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { ShowMore } from '../../ui/ShowMore';
import { useOpenPerson } from './useOpenPerson';

export interface OfPerson {
  person: Person;
}

/** A row that opens someone's page. */
export function PersonLink({ person, ...row }: OfPerson & Partial<RowProps>): ReactNode {
  const open = useOpenPerson();
  return (
    <Row
      title={person.name}
      maxLines={2}
      leading={<Avatar person={person} />}
      onPress={() => open(person.id)}
      {...row}
    />
  );
}

interface PeopleSectionProps {
  title: string;
  note?: string;
  people: readonly Person[];
  children: (person: Person) => ReactNode;
}

/** Nothing without anyone. Give each row its key. */
export function PeopleSection({ people, children: rowOf, ...section }: PeopleSectionProps): ReactNode {
  if (people.length === 0) return null;
  return (
    <Section {...section}>
      <ShowMore items={people}>{(shown) => <Card>{shown.map(rowOf)}</Card>}</ShowMore>
    </Section>
  );
}
