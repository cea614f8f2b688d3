import { type Currency, scaleOf } from '@friends/core/money/currency';
import { addDays, weekdayOf } from '@friends/core/time/days';
import type { ExchangeRates } from '@friends/server/expenses/ExchangeRates';

const PER_EURO: Record<Currency, number> = { USD: 1.16, GBP: 0.87, CHF: 0.93, JPY: 180, IDR: 19_400 };
const FRIDAY = 5;

const perEuro = (currency: Currency): number => PER_EURO[currency] ?? scaleOf(currency);

/** Made-up rates of about the right size. A weekend has Friday's, as at the banks. */
export const sampleRates: ExchangeRates = {
  rateOn: async ({ base, quote, date }) => ({
    rate: String(Number((perEuro(quote) / perEuro(base)).toPrecision(5))),
    source: { name: 'Sample', date: addDays(date, Math.min(0, FRIDAY - weekdayOf(date))) },
  }),
};
