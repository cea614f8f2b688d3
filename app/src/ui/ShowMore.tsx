import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { useFirstFew } from './useFirstFew';

const STEP = 20;
const DRAWN_FIRST = 6;

interface ShowMoreProps<Item> {
  items: readonly Item[];
  children: (shown: readonly Item[]) => ReactNode;
}

/** Draws the start of a list that may be long, so that its screen opens at once. */
export function ShowMore<Item>({ items, children }: ShowMoreProps<Item>): ReactNode {
  const [limit, setLimit] = useState(STEP);
  const ready = useFirstFew(items, DRAWN_FIRST);
  return (
    <>
      {children(ready.slice(0, limit))}
      {ready.length > limit && (
        <Button variant="plain" label="Show more" onPress={() => setLimit(limit + STEP)} />
      )}
    </>
  );
}
