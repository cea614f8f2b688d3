import { z } from 'zod';
import { capOf, type Currency, digitsOf, minor, type MinorUnits, scaleOf } from './currency';
import { currencyOfMark } from './marks';
import { wordAmount } from './words';

export const MAX_AMOUNT_LENGTH = 40;

/** An error is words to show beside the field. */
type ReadAmount = { minor: MinorUnits; error?: undefined } | { minor?: undefined; error: string };

// A mark may stand before the number or after it, or in place of the point, as in 12€50.
const PARTS =
  /^([^\d.,]*?\p{L}\.|[^\d.,]*) ?([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,:][-–—]{0,2})?(\D*)((?<=\p{Sc})\d\d)?$/u;
// In threes, or as in India's 1,23,456.
const WHOLE = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;

const UNREADABLE = { error: 'Type a number, such as 23.70.' };

/** With the digits and separators of a Western keypad. */
export const westernised = (text: string): string =>
  text
    .normalize('NFKC')
    .replaceAll(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll(/[٬’]/g, "'")
    .replaceAll(/\p{Cf}/gu, '')
    .replaceAll(/\s+/g, ' ')
    .trim();

/** Any amount from zero up, however it is written: `23,70`, `€ 2.345,60`, `1'200.-`. */
export function readAnyAmount(text: string, currency: Currency): ReadAmount {
  if (text.length > MAX_AMOUNT_LENGTH) return { error: `Use at most ${MAX_AMOUNT_LENGTH} characters.` };
  if (!text.trim()) return { error: 'Type an amount.' };
  const [, before = '', number, after = '', cents] = PARTS.exec(westernised(text)) ?? [];
  if (!number) return UNREADABLE;
  for (const mark of [before, after].filter((each) => each.trim())) {
    if (/[-−–(]/.test(mark)) return { error: 'An amount can’t be negative.' };
    const marked = currencyOfMark(mark, currency);
    if (!marked) return UNREADABLE;
    if (marked !== currency) return { error: `This looks like ${marked}, but the currency is ${currency}.` };
  }
  return readNumber(cents ? `${number},${cents}` : number, currency);
}

function readNumber(number: string, currency: Currency): ReadAmount {
  const digits = digitsOf(currency);
  const [, whole = number, point = '', fraction = ''] = /^(.*)([.,])(\d+)$/.exec(number) ?? [];
  const inUnits = (units: string, decimals: string): ReadAmount => ({
    minor: minor(Number(units.replaceAll(/\D/g, '') + decimals.padEnd(digits, '0').slice(0, digits))),
  });
  const hasPoint = point !== '' && WHOLE.test(whole) && !whole.includes(point);
  if (WHOLE.test(number)) {
    // Three digits after a separator are thousands, unless people really count thousandths of this currency.
    if (!hasPoint || digits < 3 || scaleOf(currency) >= 100) return inUnits(number, '');
    if (point === ',')
      return { error: `This could be ${whole}.${fraction} or ${whole}${fraction}. Type one of those.` };
  }
  if (!hasPoint) return UNREADABLE;
  if (/[1-9]/.test(fraction.slice(digits)))
    return { error: `${currency} has ${digits === 0 ? 'no' : `only ${digits}`} decimals.` };
  return inUnits(whole, fraction);
}

/** Why this can't be the amount of a bill or a budget, if it can't. */
export function amountProblem(
  amount: MinorUnits,
  currency: Currency,
  cap = capOf(currency),
): string | undefined {
  if (amount <= 0) return 'The amount must be more than zero.';
  return amount > cap ? `The limit is ${wordAmount(cap, currency)}.` : undefined;
}

/** The amount of a bill or a budget: above zero, and within the currency's cap. */
export function readAmount(text: string, currency: Currency, cap?: MinorUnits): ReadAmount {
  const read = readAnyAmount(text, currency);
  const error = read.minor === undefined ? read.error : amountProblem(read.minor, currency, cap);
  return error ? { error } : read;
}

/** `readAmount` for a form's schema. */
export const typedAmount = (currency: Currency, cap?: MinorUnits): z.ZodType<MinorUnits, string> =>
  z.string().transform((text, context) => {
    const { minor: amount, error } = readAmount(text, currency, cap);
    if (amount === undefined) context.addIssue(error);
    return amount ?? z.NEVER;
  });
