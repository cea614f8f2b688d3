import type { ReactNode } from 'react';
import { Card } from './Card';
import { Section } from './Section';
import { ShowMore } from './ShowMore';

interface ListSectionProps<Item> {
  title: string;
  note?: string;
  items: readonly Item[];
  children: (item: Item) => ReactNode;
}

/** A card of rows under a heading, or nothing without any. Give each row its key. */
export function ListSection<Item>({ items, children: rowOf, ...section }: ListSectionProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section {...section}>
      <ShowMore items={items}>{(shown) => <Card>{shown.map(rowOf)}</Card>}</ShowMore>
    </Section>
  );
}
