import type { Currency } from '../money/currency';
import { plainAmount } from '../money/words';
import type { Receipt } from './endpoints';

/** The fields of a bill’s form that a receipt can fill. */
export interface BillFields {
  description: string;
  amount: string;
  currency: Currency;
  date: string;
}

export interface Scanned extends Receipt {
  expectedCurrency: Currency;
}

/**
 * What a receipt puts in the fields that are still open: the empty ones, and those that hold only what the
 * form began with (`defaults`) or what an `earlier` receipt put there.
 */
export function prefill(
  { merchant, total, currency, expectedCurrency, date }: Scanned,
  fields: BillFields,
  defaults: Partial<BillFields>,
  earlier: Partial<BillFields>,
): Partial<BillFields> {
  const isOpen = (name: keyof BillFields): boolean =>
    ['', defaults[name], earlier[name]].includes(fields[name]);
  const filled: Partial<BillFields> = {};
  if (isOpen('description')) filled.description = merchant ?? '';
  if (isOpen('date')) filled.date = date ?? defaults.date ?? fields.date;
  // An amount and its currency go together.
  if (isOpen('amount')) {
    if (isOpen('currency')) filled.currency = currency ?? defaults.currency ?? fields.currency;
    const fits = total && (!currency || currency === (filled.currency ?? fields.currency));
    filled.amount = fits ? plainAmount(total, currency ?? expectedCurrency) : '';
  }
  return filled;
}
