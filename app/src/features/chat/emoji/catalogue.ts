import data from 'emojibase-data/en/data.json';

/** Phones of the last few years draw these. A newer emoji would reach some friends as an empty box. */
const NEWEST_VERSION = 15;
/** Skin tones and hair, which only change other emoji. */
const COMPONENTS = 2;
const MAX_FOUND = 120;

export interface Listed {
  emoji: string;
  label: string;
}

const usable = data
  .filter(({ group, version }) => group !== undefined && group !== COMPONENTS && version <= NEWEST_VERSION)
  .sort((a, b) => (a.order ?? 0) - (b.order ?? 0));

/** `tone` is 1 to 5, from light to dark, or 0 for yellow. */
function inTone(listed: typeof usable, tone: number): Listed[] {
  return listed.map(
    (each) => each.skins?.find((skin) => skin.tone === tone && skin.version <= NEWEST_VERSION) ?? each,
  );
}

export function emojiIn(group: number, tone: number): Listed[] {
  return inTone(
    usable.filter((each) => each.group === group),
    tone,
  );
}

/** Those whose name or tags have a word that starts with each word typed, names first. */
export function findEmoji(query: string, tone: number): Listed[] {
  const words = query.toLowerCase().match(/[^\s:]+/g) ?? [];
  const hasWords = (text: string): boolean =>
    words.every((word) => ` ${text.toLowerCase()}`.includes(` ${word}`));
  const found = usable
    .filter(({ emoji, label, tags = [] }) => hasWords([emoji, label, ...tags].join(' ')))
    .sort((a, b) => Number(hasWords(b.label)) - Number(hasWords(a.label)));
  return inTone(found.slice(0, MAX_FOUND), tone);
}
