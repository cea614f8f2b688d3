import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Row, type RowProps } from '../../ui/Row';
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
