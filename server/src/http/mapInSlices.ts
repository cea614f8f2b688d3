import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

const SLICE = 50;
const oneAtATime = pLimit(1);

/** Maps a long list without holding up other requests: all such lists together get one slice a turn. */
export async function mapInSlices<Item, Value>(
  items: readonly Item[],
  map: (item: Item) => Value,
): Promise<Value[]> {
  const values: Value[] = [];
  for (const item of items) if (values.push(map(item)) % SLICE === 0) await oneAtATime(() => nextTurn());
  return values;
}
