import type { History } from '@friends/client/types';
import { groupBy } from '@friends/core/collections';
import type { Row } from '@friends/core/sync/row';
import { type ReactNode, useState } from 'react';
import { useDates } from '../../../session/useDates';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Loading } from '../../../ui/EmptyState';
import { ErrorText } from '../../../ui/Field';
import { Section } from '../../../ui/Section';

const STEP = 20;

/** What is loaded of one or more paged threads. */
export interface Loaded<Item> {
  /** Newest first. */
  rows: Item[];
  /** Each thread's. */
  states: History[];
  loadOlder: () => void;
}

interface ByDayProps<Item> extends Loaded<Item> {
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** A card for each day, and the way to older ones. Give each row its key. */
export function ByDay<Item extends Row<{ at: number }>>({
  rows,
  states,
  loadOlder,
  empty,
  children: rowOf,
}: ByDayProps<Item>): ReactNode {
  const dates = useDates();
  const [limit, setLimit] = useState(STEP);
  const isComplete = states.every((state) => state === 'complete');

  function showMore(): void {
    if (rows.length < limit + STEP) loadOlder();
    setLimit(limit + STEP);
  }

  if (states.includes('opening')) return <Loading />;
  if (isComplete && rows.length === 0) return empty;
  return (
    <>
      {[...groupBy(rows.slice(0, limit), ({ data }) => dates.day(data.at))].map(([day, within]) => (
        <Section key={day} title={day}>
          <Card>{within.map(rowOf)}</Card>
        </Section>
      ))}
      <ErrorText
        error={states.includes('failed') ? 'Older ones didn’t load. Check your connection.' : undefined}
      />
      {(!isComplete || rows.length > limit) && (
        <Button variant="plain" label="Show older" isBusy={states.includes('loading')} onPress={showMore} />
      )}
    </>
  );
}
