import type { BirthdayEntry } from '@friends/core/agenda/birthdaySource';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Row } from '../../ui/Row';
import { type EntryRowProps, useEntryRow } from './useEntryRow';

export function BirthdayRow(props: EntryRowProps<BirthdayEntry>): ReactNode {
  const { person, age } = props.entry;
  const row = useEntryRow(props, [age !== undefined && `Turns ${age}`]);
  return <Row {...row} trailing={<Avatar person={person} size={28} />} />;
}
