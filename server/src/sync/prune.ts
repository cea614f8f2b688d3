import { DAY } from '@friends/core/time/durations';
import type { Engine } from './Engine';

/** A device that was away for longer starts its changed spaces afresh. */
const COMMITS_KEPT_MS = 90 * DAY;
/** A command whose answer was lost could run again if its device then stayed away for longer. */
const OUTCOMES_KEPT_MS = 365 * DAY;

export async function pruneSync({ pool, clock }: Engine): Promise<void> {
  await pool.query('delete from commits where at < $1', [new Date(clock.now() - COMMITS_KEPT_MS)]);
  await pool.query('delete from outcomes where at < $1', [new Date(clock.now() - OUTCOMES_KEPT_MS)]);
}
