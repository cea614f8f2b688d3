import { KEPT_DAYS } from '@friends/core/reminders/sweep';
import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { ListSection } from './ListSection';
import { Row, type RowProps } from './Row';

interface Deleted extends RowProps {
  key: string;
  onRestore: () => void;
}

interface DeletedSectionProps {
  items: readonly Deleted[];
  note?: string;
}

export function DeletedSection({
  items,
  note = `Kept for ${KEPT_DAYS} days`,
}: DeletedSectionProps): ReactNode {
  return (
    <ListSection title="Deleted" note={note} items={items}>
      {({ key, onRestore, ...row }) => (
        <Row key={key} {...row} controls={<Chip label="Restore" about={row.title} onPress={onRestore} />} />
      )}
    </ListSection>
  );
}
