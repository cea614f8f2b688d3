import { keyOf, numbered } from './lines';

const keysIn = (text: string): string[] => numbered(text.split('\n')).map(keyOf);

/** Two edits of one text, line by line. A line that both changed is kept in both wordings. */
export function mergeEdits(base: string, earlier: string, later: string): string {
  const [original, theirs] = [new Set(keysIn(base)), new Set(keysIn(earlier))];
  const merged = keysIn(later).filter((key) => theirs.has(key) || !original.has(key));
  let place = 0;
  for (const key of theirs) {
    if (merged.includes(key)) place = merged.indexOf(key) + 1;
    else if (!original.has(key)) merged.splice(place++, 0, key);
  }
  return merged.map((key) => key.slice(key.indexOf('/') + 1)).join('\n');
}
