import { Currency } from '@friends/core/money/currency';
import { readAmount } from '@friends/core/money/readAmount';
import { inputLines } from './input';
import type { Reader } from './Reader';

export const readAmounts: Reader = {
  kind: 'amount',
  parameters: ['CURRENCY'],
  async *read([code = '']) {
    const currency = Currency.safeParse(code.toUpperCase()).data;
    for await (const line of inputLines())
      yield currency ? readAmount(line, currency) : { error: `${code} is not an ISO 4217 currency.` };
  },
};
