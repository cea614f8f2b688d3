import type { PublishedRate, RateQuestion } from '@friends/core/expenses/rates';

export interface ExchangeRates {
  /** That day's, or the last before it. Null if there is none; throws if the service is away. */
  rateOn(question: RateQuestion): Promise<PublishedRate | null>;
}
