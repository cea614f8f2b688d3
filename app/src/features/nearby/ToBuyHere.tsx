import { STORE_LABELS, type StoreType } from '@friends/core/lists/storeTypes';
import { toBuyByStore } from '@friends/core/lists/views';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { ListSection } from '../../ui/ListSection';
import { ItemRow } from '../lists/ItemRow';

export function ToBuyHere({ storeType }: { storeType: StoreType }): ReactNode {
  const { now } = useDates();
  const items = useLive(
    ({ view, personId, toolsOff }) => toBuyByStore(view, personId, toolsOff.value, now).get(storeType) ?? [],
    [now, storeType],
  );
  return (
    <ListSection title="To buy here" note={STORE_LABELS[storeType]} items={items}>
      {(item) => <ItemRow key={item.id} item={item} namesList />}
    </ListSection>
  );
}
