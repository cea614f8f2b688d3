import { oneLine } from '../text';
import { MONTHS } from '../time/words';

const FORMULA = /^['" ]*([=+\-@＝＋－＠]|(true|false)$)/i;
const WORDS_IN_VALUES = new RegExp(
  [...MONTHS, ...MONTHS.map((month) => month.slice(0, 3)), '[ap]m|e'].join('|'),
  'gi',
);

const isNumberOrDate = (text: string): boolean =>
  /\d/.test(text) && !/\p{L}/u.test(text.replaceAll(WORDS_IN_VALUES, ''));

/** Where semicolons part the cells, a spreadsheet would also run a formula that follows one. */
const changeRisky = (text: string, change: (part: string) => string): string =>
  text
    .split(';')
    .map((part) => (FORMULA.test(part) || (part === text && isNumberOrDate(text)) ? change(part) : part))
    .join(';');

/** With an apostrophe before what a spreadsheet would run as a formula, or turn into a number or a date. */
export const guarded = (text: string): string => changeRisky(oneLine(text), (part) => `'${part}`);

export const unguarded = (cell: string): string =>
  cell.includes("'") ? changeRisky(cell, (part) => part.replace(/^'/, '')) : cell;
