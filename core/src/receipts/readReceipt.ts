import type { Currency } from '../money/currency';
import { utcDateAt } from '../time/days';
import { DAY } from '../time/durations';
import type { Receipt } from './endpoints';
import { findCurrency } from './findCurrency';
import { findDate } from './findDate';
import { findMerchant } from './findMerchant';
import { findTotal } from './findTotal';
import { layOut } from './layout';
import type { Phrase } from './Phrase';

/** Below this, a phrase is a crease, a logo or the tablecloth. */
const MIN_CONFIDENCE = 0.5;

const NO_RECEIPT: Receipt = { total: null, likely: [], currency: null, date: null, merchant: null };

export function readReceipt(phrases: Phrase[], expectedCurrency: Currency, now: number): Receipt {
  const lines = layOut(phrases.filter(({ text, confidence }) => text.trim() && confidence >= MIN_CONFIDENCE));
  const currency = findCurrency(lines, expectedCurrency);
  const amounts = findTotal(lines, currency ?? expectedCurrency);
  if (amounts.likely.length === 0) return NO_RECEIPT;
  // Somewhere it is tomorrow already.
  const date = findDate(lines, utcDateAt(now + DAY), (currency ?? expectedCurrency) === 'USD');
  return { ...amounts, currency, date, merchant: findMerchant(lines) };
}
