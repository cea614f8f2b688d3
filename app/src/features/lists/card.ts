import { List } from '@friends/core/lists/rows';
import { currentLists, listTitle } from '@friends/core/lists/views';
import type { CardType } from '../cards/CardType';
import { TOOLS } from '../groups/emblems';
import { LIST_GONE, ListCard } from './ListCard';

export const listCard: CardType = {
  kind: List,
  tool: 'lists',
  icon: TOOLS.lists.icon,
  words: { name: 'List', create: 'New list', fromMessage: 'Add to a list', gone: LIST_GONE },
  Card: ListCard,
  choices: (reader, group, { now }) =>
    currentLists(reader, group.id, now).map((list) => ({
      label: listTitle(reader, list),
      card: { kind: List.name, id: list.id },
    })),
  openForm: (go, origin) => (origin.messageId ? go.to('MessageToList', origin) : go.to('NewList', origin)),
};
