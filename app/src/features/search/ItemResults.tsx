import type { Item } from '@friends/core/search/findable';
import type { ItemList } from '@friends/core/search/items';
import { matchingParts, type Query } from '@friends/core/search/match';
import { joined } from '@friends/core/words';
import { type ReactNode, useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { Avatar } from '../../ui/Avatar';
import { CardList } from '../../ui/CardList';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DateTile, Tile } from '../../ui/Tile';
import { GroupTile } from '../groups/GroupTile';
import { OWN_HOME } from '../groups/useHomes';
import { Marked, ResultRow } from './ResultRow';

/** Few, so that the messages under them stay in sight. */
const AT_FIRST = 3;

export function ItemResults({ heading, items, query }: ItemList & { query: Query }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const toggle = {
    label: isOpen ? 'Show fewer' : `Show all ${items.length}`,
    onPress: () => setIsOpen(!isOpen),
  };
  return (
    <Section title={heading} action={items.length > AT_FIRST ? toggle : undefined}>
      <CardList items={isOpen ? items : items.slice(0, AT_FIRST)}>
        {(item) => <ItemRow key={item.key} item={item} query={query} />}
      </CardList>
    </Section>
  );
}

function ItemRow({ item, query }: { item: Item; query: Query }): ReactNode {
  const { title, otherTexts = [], note, path, at } = item;
  const go = useGo();
  const dates = useDates();
  const detail = joined([at && dates.span(at), note]);
  const reason = matchingParts(query, otherTexts).join(' · ');
  return (
    <ResultRow leading={<ItemPicture item={item} />} onPress={() => go.toPath(path)}>
      <Marked variant="row" query={query} text={title} />
      {detail ? (
        <Text variant="detail" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
      {reason ? <Marked variant="detail" query={query} text={reason} /> : null}
    </ResultRow>
  );
}

function ItemPicture({ item: { person, at, group } }: { item: Item }): ReactNode {
  const dates = useDates();
  if (person) return <Avatar person={person} />;
  if (at) return <DateTile {...dates.tile(at)} />;
  return group ? <GroupTile group={group} /> : <Tile emblem={OWN_HOME} />;
}
