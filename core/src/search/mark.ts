import { fold } from '../fold';
import type { Query } from './match';

interface Stretch {
  /** Its place among the others. */
  index: number;
  text: string;
  isMatch: boolean;
}

/** What a reader sees as one character, so that a mark splits no accent or emoji. Hermes has no segmenter. */
const CHARACTER =
  /\p{RI}{2}|[^](?:[\p{M}\p{EMod}\u1160-\u11ff\uff9e\uff9f\u{e0020}-\u{e007f}]|\u200d\p{ExtPict})*/gu;

const LEAD = 24;
const LENGTH = 160;

/** The text on one line in stretches, cut so that its first match is near the start. */
export function markMatches(query: Query, text: string): Stretch[] {
  const characters = text.replace(/\s+/g, ' ').match(CHARACTER) ?? [];
  const marked = markedAmong(query, characters);
  const first = characters.findIndex((_, index) => marked.has(index));
  const earliest = first > 2 * LEAD ? first - LEAD : 0;
  const start = earliest && earliest + characters.slice(earliest, first).indexOf(' ') + 1;

  const stretches: Stretch[] = [];
  function add(character: string, isMatch: boolean): void {
    const last = stretches.at(-1);
    if (last?.isMatch === isMatch) last.text += character;
    else stretches.push({ index: stretches.length, text: character, isMatch });
  }
  if (start > 0) add('…', false);
  for (const [offset, character] of characters.slice(start, start + LENGTH).entries())
    add(character, marked.has(start + offset));
  if (characters.length > start + LENGTH) add('…', false);
  return stretches;
}

function markedAmong(query: Query, characters: readonly string[]): Set<number> {
  const pieces = characters.map(fold);
  const folded = pieces.join('');
  const owners = pieces.flatMap((piece, index) => Array.from({ length: piece.length }, () => index));
  const marked = new Set<number>();
  for (const word of query)
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length))
      for (const owner of owners.slice(at, at + word.length)) marked.add(owner);
  return marked;
}
