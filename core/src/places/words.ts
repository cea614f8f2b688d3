import { fold } from '../fold';
import { CATEGORY_WORDS } from './categories';
import type { Place } from './place';

const WORD = /[\p{L}\p{M}\p{N}]{1,30}/gu;

/** Chinese and Japanese have no spaces, so each of these counts as a word. */
export const IDEOGRAPH = /[\u3400-\u9fff]/;
const IDEOGRAPHS = new RegExp(IDEOGRAPH, 'g');

const split = (folded: string): string[] => folded.replace(IDEOGRAPHS, ' $& ').match(WORD) ?? [];

/** Folded, and with nothing but letters and digits. */
export const wordsIn = (text: string): string[] => split(fold(text).replaceAll("'", ''));

/** A name's words, and the others that people type for them: "osteria" for L’Osteria, "hm" for H&M. */
export function spellingsOf(name: string): string[] {
  const folded = fold(name);
  const spellings = new Set([
    folded.replaceAll("'", ''),
    folded.replace(/'s\b/g, 's'),
    folded.replace(/['&.-]/g, ''),
  ]);
  return [...new Set(split([...spellings].join(' ')))];
}

export const wordsFinding = ({ name, category }: Place): string[] => [
  ...spellingsOf(name),
  ...split(CATEGORY_WORDS[category]),
];

/** Whether each typed word starts one of the others, in any order. */
export const startAll = (typed: readonly string[], words: readonly string[]): boolean =>
  typed.every((start) => words.some((word) => word.startsWith(start)));
