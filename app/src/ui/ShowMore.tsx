import { type ReactNode, useDeferredValue, useState } from 'react';
import { Button } from './Button';

const STEP = 20;
/** The others are mostly out of sight, and follow once these are painted. */
const DRAWN_FIRST = 6;

interface ShowMoreProps<Item> {
  items: readonly Item[];
  children: (shown: readonly Item[]) => ReactNode;
}

/** Draws the start of a list that may be long, so that its screen opens at once. */
export function ShowMore<Item>({ items, children }: ShowMoreProps<Item>): ReactNode {
  const [limit, setLimit] = useState(STEP);
  const isOpening = useDeferredValue(false, items.length > DRAWN_FIRST);
  return (
    <>
      {children(items.slice(0, isOpening ? DRAWN_FIRST : limit))}
      {!isOpening && items.length > limit && (
        <Button variant="plain" label="Show more" onPress={() => setLimit(limit + STEP)} />
      )}
    </>
  );
}
