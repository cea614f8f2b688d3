import { DAY, HOUR } from '@friends/core/time/durations';
import type { Limit } from '../http/rateLimits';
import type { Searcher } from './Parts';

export const MONTH = 30 * DAY;

type Allowance = Record<'person' | 'network', Pick<Limit, 'max' | 'period'>>;

/** A network has limits of its own, because new accounts are free to make. */
const ALLOWANCES = {
  newNumbers: { person: { max: 6000, period: MONTH }, network: { max: 15_000, period: 7 * DAY } },
  newInRange: { person: { max: 25, period: MONTH }, network: { max: 75, period: MONTH } },
  lookUps: { person: { max: 30, period: HOUR }, network: { max: 300, period: HOUR } },
  books: { person: { max: 30, period: HOUR }, network: { max: 150, period: HOUR } },
} satisfies Record<string, Allowance>;

export const REQUESTS = { max: 200, period: DAY };

/** A thousand numbers in a row. */
export const rangeOf = (number: string): string => number.slice(0, -3);

export function limitsOn(
  what: keyof typeof ALLOWANCES,
  { personId, network }: Searcher,
  { uses = 1, range = '' } = {},
): Limit[] {
  return [
    { ...ALLOWANCES[what].person, key: `${what}${range} by ${personId}`, uses },
    { ...ALLOWANCES[what].network, key: `${what}${range} from ${network}`, uses },
  ];
}
