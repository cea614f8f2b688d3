import { type Currency, digitsOf, scaleOf } from '../money/currency';
import { readAnyAmount } from '../money/readAmount';
import type { Line } from './layout';
import { type Role, roleOf } from './roles';

/** The amount that a line ends in. */
export interface Entry {
  /** Zero for a total whose amount can’t be read. */
  amount: number;
  role: Role;
  isNegative: boolean;
  confidence: number;
}

const WHOLE = String.raw`\d{1,3}(?:[.,']\d{2,3})*[.,']\d{3}|\d+`;
const SPACED = String.raw`\d{1,3}(?: \d{3})+`;
// Not a part of a date, a telephone number, a rate or a weight.
const START = String.raw`(?<!\d|\d[.,/])`;
const END = String.raw`(?!\d|[.,/:]\d| ?%| ?(?:kg|lb|oz|ml|cl)\b)`;

const withDecimals = (digits: number): RegExp =>
  new RegExp(
    String.raw`${START}(?:(?:${SPACED}(?=,)|${WHOLE})(?: ?[.,] ?\d{${digits}}|[.,:]-)|(?<![a-z.])[.,]\d{${digits}})${END}`,
    'g',
  );
const WITHOUT_DECIMALS = new RegExp(
  String.raw`${START}(?<!\d[:-])(?:${SPACED}|${WHOLE})${END}(?=\D{0,6}$)`,
  'g',
);

const O_FOR_ZERO = /(?<![a-z]{3}|n)o(?=[.,] ?\d[\do]\b)|(?<=[\do][.,]\d|\d[.,]o?)o(?![a-np-z])/g;
const TIP_RATE = /(?<![\d.,])(1[05-9]|2\d|30)([.,]0+)? ?%/;

export function entriesOf(lines: Line[], currency: Currency): Entry[] {
  const texts = lines.map(({ folded }) => folded.replaceAll(O_FOR_ZERO, '0'));
  const pattern = patternFor(texts, currency);
  const printed = texts.map((text) => [...text.matchAll(pattern)]);

  return lines.flatMap(({ folded, confidence }, index): Entry[] => {
    const [last, earlier] = printed[index]?.toReversed() ?? [];
    if (!last && ['total', 'final'].includes(roleOf(folded.replace(/\d.*/, ''))))
      return [{ amount: 0, role: 'total', isNegative: false, confidence }];
    const amount = last && readAnyAmount(last[0].replaceAll(' ', ''), currency).minor;
    if (!last || amount === undefined || isSuggestedTip(texts, index)) return [];
    const before = last.input.slice(earlier ? earlier.index + earlier[0].length : 0, last.index);
    const after = last.input.slice(last.index + last[0].length);
    // A large total often stands under its label.
    const isBare = !earlier && !/\p{L}{4}/u.test(before + after) && printed[index - 1]?.length === 0;
    const labels = [before, ...(isBare ? texts.slice(index - 1, index) : [])];
    const role = labels.map(roleOf).find((each) => each !== 'item') ?? 'item';
    const isNegative = /[-(]\D{0,3}$/.test(before) || after.startsWith('-');
    return role === 'aside' ? [] : [{ amount, role, isNegative, confidence }];
  });
}

/** Yen are printed whole, and crowns may be. Where there are decimals, a whole number is a count or a code. */
function patternFor(texts: string[], currency: Currency): RegExp {
  const pattern = withDecimals(Math.max(2, digitsOf(currency)));
  const count = texts.filter((text) => text.search(pattern) >= 0).length;
  return (digitsOf(currency) === 0 && count <= 1) || (scaleOf(currency) > 1 && count === 0)
    ? WITHOUT_DECIMALS
    : pattern;
}

/** One of several rates to choose from, each with what it would come to. */
function isSuggestedTip(texts: string[], index: number): boolean {
  const hasRate = (text = ''): boolean =>
    TIP_RATE.test(text) && (/tip|grat/.test(text) || !['tax', 'final', 'discount'].includes(roleOf(text)));
  return hasRate(texts[index]) && (hasRate(texts[index - 1]) || hasRate(texts[index + 1]));
}
