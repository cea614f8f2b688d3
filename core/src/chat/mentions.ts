import type { Mention } from './rows';

/** `@everyone` is a mention of each member under this name. */
export const EVERYONE = 'everyone';

const isInWord = (character = ''): boolean => /[\p{L}\p{N}]/u.test(character);

/** Where a text says `@name`. "@Bo" is not in "@Bob" or "me@Bo.nl", and the longest name wins. */
export function mentionSpans(
  text: string,
  mentions: readonly Mention[],
): { name: string; start: number; end: number }[] {
  const names = mentions.map(({ name }) => name).sort((a, b) => b.length - a.length);
  return [...text.matchAll(/@/g)].flatMap(({ index: start }) => {
    if (isInWord(text[start - 1])) return [];
    const from = start + 1;
    const name = names.find((each) => text.startsWith(each, from) && !isInWord(text[from + each.length]));
    return name ? { name, start, end: from + name.length } : [];
  });
}

/** A mention gets past a mute, so it counts only if everyone can read it. */
export function mentionsIn(text: string, mentions: readonly Mention[]): Mention[] {
  const written = new Set(mentionSpans(text, mentions).map(({ name }) => name));
  return mentions.filter(({ name }) => written.has(name));
}
