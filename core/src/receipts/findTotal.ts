import { type Currency, minor } from '../money/currency';
import { amountProblem } from '../money/readAmount';
import type { Receipt } from './endpoints';
import { entriesOf } from './entries';
import { evidenceIn } from './evidence';
import type { Line } from './layout';

const POINTS_TO_BE_SURE = 3;
const LEAD_TO_BE_SURE = 2;
const MAX_LIKELY = 4;

/** The likeliest amounts, and the total if one of them is clearly ahead. */
export function findTotal(lines: Line[], currency: Currency): Pick<Receipt, 'total' | 'likely'> {
  const scores = new Map<number, number>();
  const scoreOf = (amount: number): number => scores.get(amount) ?? 0;
  for (const [amount, points] of evidenceIn(entriesOf(lines, currency)))
    scores.set(amount, scoreOf(amount) + points);

  const likely = [...scores.keys()]
    .map(minor)
    .filter((amount) => !amountProblem(amount, currency))
    .sort((a, b) => scoreOf(b) - scoreOf(a) || b - a)
    .slice(0, MAX_LIKELY);
  const [best = 0, second = 0] = likely.map(scoreOf);
  const isSure = best >= Math.max(POINTS_TO_BE_SURE, second + LEAD_TO_BE_SURE);
  return { total: isSure ? (likely[0] ?? null) : null, likely };
}
