import { derivedId } from '../derivedId';
import { fold } from '../fold';
import { itemKey, MAX_ITEM_LENGTH } from '../quantities/item';
import { readItem } from '../quantities/readItem';
import { wordItem } from '../quantities/words';
import type { Reader } from '../sync/source';
import type { SpaceId } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { guessStore } from './guessStore';
import { isOpen, itemsOn, KnownItem, type ListItemRow, type ListRow, wasJustTicked } from './rows';
import type { StoreType } from './storeTypes';

const MAX_KNOWN = 500;
const MAX_SUGGESTIONS = 8;

const knownId = (name: string): string => derivedId(itemKey(name));

export const storeFor = (reader: Reader, space: SpaceId, name: string): StoreType =>
  reader.get(KnownItem, space, knownId(name))?.data.storeType ?? guessStore(name);

export const wasBoughtBefore = (reader: Reader, space: SpaceId, name: string): boolean =>
  Boolean(reader.get(KnownItem, space, knownId(name))?.data.timesBought);

/** `bought` is 1 for a tick, and -1 for taking one back. */
export function remember(
  tx: Transaction,
  space: SpaceId,
  name: string,
  { bought = 0, ...chosen }: { bought?: number; storeType?: StoreType },
): void {
  const id = knownId(name);
  const known = tx.get(KnownItem, space, id)?.data;
  const timesBought = Math.max(0, (known?.timesBought ?? 0) + bought);
  tx.put(KnownItem, space, { id, data: { ...known, ...chosen, name, timesBought, usedAt: tx.at } });
}

export function forgetLongUnused(tx: Transaction, space: SpaceId): void {
  const latestFirst = tx.list(KnownItem, space).sort((a, b) => b.data.usedAt - a.data.usedAt);
  for (const known of latestFirst.slice(MAX_KNOWN)) tx.remove(KnownItem, known);
}

/**
 * Lines that finish what is being typed with something that was bought before and is not wanted already. The
 * most bought comes first.
 */
export function suggestionsFor(reader: Reader, list: ListRow, typed: string, now: number): string[] {
  const isOneThing = typed.length <= MAX_ITEM_LENGTH && !/[,;] |\n/.test(typed);
  if (!list.data.isShopping || !isOneThing) return [];
  const { name: start, quantities } = readItem(typed.trim());
  const sought = ` ${fold(start)}`;
  // Unasked, it doesn't offer what has only just gone into the trolley.
  const isInHand = ({ data }: ListItemRow): boolean =>
    isOpen(data, now) || (!start && wasJustTicked(data, now));
  const wanted = new Set(
    itemsOn(reader, list)
      .filter(isInHand)
      .map(({ data }) => data.name.toLowerCase()),
  );
  return reader
    .list(KnownItem, list.space)
    .map(({ data }) => data)
    .filter(({ name, timesBought }) => timesBought > 0 && !wanted.has(name.toLowerCase()))
    .filter(({ name }) => ` ${fold(name)}`.includes(sought))
    .sort((a, b) => b.timesBought - a.timesBought || a.usedAt - b.usedAt)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ name }) => wordItem({ name, quantities }));
}
