import { fold } from '../fold';

/** The words that were typed, folded. */
export type Query = readonly string[];

const PUNCTUATION_AROUND = /^["'¿¡]+|["',.;!?。、]+$/g;

export function parseQuery(typed: string): Query {
  const words = fold(typed).split(/\s+/).filter(Boolean);
  return [...new Set(words.map((word) => word.replace(PUNCTUATION_AROUND, '') || word))];
}

/** Every word, anywhere: within a compound too, and in scripts that have no spaces. No words match nothing. */
export const matches = (query: Query, folded: string): boolean =>
  query.length > 0 && query.every((word) => folded.includes(word));

/** Those of an item's other texts that show why it was found. */
export const matchingParts = (query: Query, parts: readonly string[]): string[] =>
  parts.filter((part) => {
    const folded = fold(part);
    return query.some((word) => folded.includes(word));
  });
