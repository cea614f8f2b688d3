import { hasSomethingVisible, optionalText } from '../text';
import { type Item, MAX_ITEM_LENGTH } from './item';
import { readItem } from './readItem';
import { breaksIn } from './remarks';

const MAX_LINES = 200;

const BULLET = /^(?:(?:[-–—*•·◦▪‣●○▢□☐☑✓✔✅]\ufe0f?|\[[ x]?\]|\d{1,3}[.)](?= |[a-z]{2})|[+>] ) ?){1,3}/i;
const HEADING = /:$|^#+ |^(?:ingredients|shopping list)$|^for the \D+$/i;

/** Any "and" but that of "salt and vinegar crisps" and the like. */
const AND =
  /,? (?:and|[&+]) (?!\d\/|(?<=salt \S+ )(?:vinegar|pepper)\b|(?<=\bmac\w* \S+ )cheese|(?<=cheese \S+ )onion |(?<=sweet \S+ )sour|(?:a |(?<=half \S+ ))half|jerry|shoulders)/i;

export const splitAtAnd = (text: string): string[] => text.split(AND);

export const isHeading = (line: string): boolean => HEADING.test(line);

/** A typed or pasted text's lines, without bullets, numbering and empty rows. */
export const tidyLines = (text: string): string[] =>
  text
    .split(/[\n\r\u2028\u2029]/)
    // A spreadsheet's last column of counts arrives behind a tab.
    .map((line) => line.trim().replace(/\t(?=\d+$)/, ' × '))
    .map((line) =>
      line
        .replaceAll(/[\s\u200b]+/g, ' ')
        .trim()
        .replace(BULLET, '')
        .trim(),
    )
    .filter(hasSomethingVisible);

/** The same without headings. */
export const linesOf = (text: string): string[] =>
  tidyLines(text).filter((line, index, lines) => index === lines.length - 1 || !isHeading(line));

/** One item, or a pasted list. */
export const ItemsText = optionalText(20_000).superRefine((text, context) => {
  const lines = linesOf(text);
  if (lines.length === 0) context.addIssue('Write at least one item.');
  if (lines.length > MAX_LINES) context.addIssue(`Add at most ${MAX_LINES} lines at a time.`);
  if (lines.some((line) => line.length > MAX_ITEM_LENGTH))
    context.addIssue(`Use at most ${MAX_ITEM_LENGTH} characters a line.`);
});

/** "Milk, 6 eggs and tea" is three things, and "2 onions, sliced" is one. */
export function phrasesIn(line: string): string[] {
  const ends = breaksIn(line);
  const phrases = [-1, ...ends].flatMap((at, index) => {
    const phrase = line
      .slice(at + 1, ends[index])
      .replace(/^ and /, '')
      .trim();
    return at === ends.at(-1) && !/[,(]/.test(phrase) ? splitAtAnd(phrase) : phrase;
  });
  return phrases.some(hasSomethingVisible) ? phrases.filter(hasSomethingVisible) : [line];
}

/** An item for each line of an `ItemsText` or, if it has only one, for each thing between its commas. */
export function readItems(text: string): Item[] {
  const lines = linesOf(text);
  return (lines.length === 1 ? lines.flatMap(phrasesIn) : lines).map(readItem);
}
