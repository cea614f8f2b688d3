import { Rate } from '@friends/core/expenses/rates';
import { SECOND } from '@friends/core/time/durations';
import { PlainDate } from '@friends/core/time/localTime';
import { z } from 'zod';
import type { ExchangeRates } from './ExchangeRates';

const TIMEOUT = 5 * SECOND;
/** A day without rates, and a currency that it doesn't know. */
const NO_RATE = [404, 422];

const Rates = z.array(z.object({ date: PlainDate, base: z.string(), quote: z.string(), rate: z.number() }));

export function frankfurterRates(baseUrl: string): ExchangeRates {
  return {
    async rateOn({ date, base, quote }) {
      const query = new URLSearchParams({ date, base, quotes: quote });
      const response = await fetch(new URL(`/v2/rates?${query.toString()}`, baseUrl), {
        signal: AbortSignal.timeout(TIMEOUT),
      });
      const answer = await response.text();
      if (NO_RATE.includes(response.status)) return null;
      if (!response.ok) throw new Error(`Frankfurter answered ${response.status}`);

      const found = Rates.parse(JSON.parse(answer)).find(
        (each) => each.base === base && each.quote === quote,
      );
      const rate = Rate.safeParse(
        found?.rate.toLocaleString('en', { useGrouping: false, maximumFractionDigits: 12 }),
      ).data;
      return found && rate ? { rate, source: { name: 'Frankfurter', date: found.date } } : null;
    },
  };
}
