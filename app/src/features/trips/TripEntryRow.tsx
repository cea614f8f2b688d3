import type { TripEntry } from '@friends/core/agenda/tripSource';
import type { ReactNode } from 'react';
import { Chevron, Row } from '../../ui/Row';
import { type EntryRowProps, useEntryRow } from '../agenda/useEntryRow';

export function TripEntryRow(props: EntryRowProps<TripEntry>): ReactNode {
  return <Row {...useEntryRow(props, ['Trip'])} trailing={<Chevron />} />;
}
