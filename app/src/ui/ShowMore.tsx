import { type ReactNode, useState } from 'react';
import { Button } from './Button';

const STEP = 20;

interface ShowMoreProps<Item> {
  items: readonly Item[];
  children: (shown: readonly Item[]) => ReactNode;
}

/** Draws the start of a list that may be long, so that its screen opens at once. */
export function ShowMore<Item>({ items, children }: ShowMoreProps<Item>): ReactNode {
  const [limit, setLimit] = useState(STEP);
  return (
    <>
      {children(items.slice(0, limit))}
      {items.length > limit && (
        <Button variant="plain" label="Show more" onPress={() => setLimit(limit + STEP)} />
      )}
    </>
  );
}
