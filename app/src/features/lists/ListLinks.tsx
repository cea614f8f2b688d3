import { isEventList, type ListRow } from '@friends/core/lists/rows';
import { listTitle } from '@friends/core/lists/views';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { CardList } from '../../ui/CardList';
import { Chevron, Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { emblemOf } from './emblems';
import { refOf } from './useList';
import { wordProgress } from './wording';

export function ListLinks({ lists }: { lists: readonly ListRow[] }): ReactNode {
  return <CardList items={lists}>{(list) => <ListLink key={list.id} list={list} />}</CardList>;
}

function ListLink({ list }: { list: ListRow }): ReactNode {
  const go = useGo();
  const { now } = useDates();
  const title = useLive(({ view }) => listTitle(view, list), [list]);
  const progress = useLive(({ view }) => wordProgress(view, list, now), [list, now]);
  return (
    <Row
      title={title}
      detail={isEventList(list) ? `${list.data.name} · ${progress}` : progress}
      maxLines={2}
      leading={<Tile emblem={emblemOf(list)} />}
      trailing={<Chevron />}
      onPress={() => go.to('List', refOf(list))}
    />
  );
}
