import { counter } from '../collections';
import { linesOf } from '../quantities/lines';
import type { Reader } from '../sync/source';
import { type LineRef, type NoteRow, SortedLine, type SortedLineData } from './rows';

const HEADING = /^.{1,60}:$|^#+ |^(?:shopping list|to[ -]?do(?: list)?|to buy)$/i;

export interface NoteLine extends LineRef {
  writtenAt: number;
  isHeading: boolean;
  /** The one that it stands under, without its signs. An empty row ends it. */
  heading: string;
  sorted: SortedLineData | undefined;
}

export const keyOf = ({ nth, text }: LineRef): string => `${nth}/${text}`;

export function numbered(texts: readonly string[]): LineRef[] {
  const count = counter();
  return texts.map((text) => ({ text, nth: count(text) }));
}

export const withoutHeadingSigns = (text: string): string => text.replaceAll(/^#+ | ?:$/g, '');

/** Without bullets and empty rows. */
export function linesIn(reader: Reader, { space, id, data }: NoteRow): NoteLine[] {
  const sortings = reader.list(SortedLine, space, id).filter((row) => !row.data.isUndone);
  const sorted = new Map(sortings.map((row) => [keyOf(row.data), row.data]));
  const rows = numbered(data.text.split('\n').map((row) => linesOf(row)[0] ?? ''));
  const last = rows.findLast(({ text }) => text);
  const lines: NoteLine[] = [];
  let heading = '';
  for (const [index, row] of rows.entries()) {
    const isHeading = row !== last && HEADING.test(row.text);
    if (isHeading || (!row.text && !lines.at(-1)?.isHeading)) heading = withoutHeadingSigns(row.text);
    const writtenAt = data.writtenAt[index] ?? data.createdAt;
    if (row.text) lines.push({ ...row, writtenAt, isHeading, heading, sorted: sorted.get(keyOf(row)) });
  }
  return lines;
}

export const isLeft = ({ isHeading, sorted }: NoteLine): boolean => !isHeading && !sorted;

/** All that is left, with the headings over it. */
export const linesAsOne = (lines: readonly NoteLine[]): NoteLine[] =>
  lines.filter(({ sorted, isHeading }, index) => !sorted && !(isHeading && lines[index + 1]?.sorted));
