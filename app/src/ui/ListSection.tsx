import type { ReactNode } from 'react';
import { CardList, type CardListProps } from './CardList';
import { Section } from './Section';

interface ListSectionProps<Item> extends CardListProps<Item> {
  title: string;
  note?: string;
}

/** A card of rows under a heading, or nothing without any. */
export function ListSection<Item>({ items, children: rowOf, ...section }: ListSectionProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <Section {...section}>
      <CardList items={items}>{rowOf}</CardList>
    </Section>
  );
}
