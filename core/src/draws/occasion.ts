import { type Plan, planNear } from '../events/views';
import type { Reader } from '../sync/source';
import { homeOf } from '../sync/space';
import { DAY } from '../time/durations';
import type { DrawRow } from './rows';

/** By then the day has ended in every zone. */
const AFTER_THE_DAY_MS = 2 * DAY;
const WITHOUT_A_DAY_MS = 120 * DAY;

/** Undefined unless the draw is linked to an event that is still there. */
export function linkedPlan(reader: Reader, { space, data }: DrawRow, zone: string): Plan | undefined {
  const { eventId, date = '' } = data.occasion ?? {};
  return eventId ? planNear(reader, { groupId: homeOf(space), eventId, occurrence: date }, zone) : undefined;
}

/** The date on which the gifts change hands, where they do. */
export function giftDayOf(reader: Reader, draw: DrawRow): string | undefined {
  return linkedPlan(reader, draw, 'UTC')?.occurrence.time.start.slice(0, 10) ?? draw.data.occasion?.date;
}

/** From then on nobody gets a new name. */
export function isDrawOver(reader: Reader, draw: DrawRow, now: number): boolean {
  const { drawnAt } = draw.data;
  if (!drawnAt) return false;
  const day = giftDayOf(reader, draw);
  return now >= (day ? Math.max(drawnAt, Date.parse(day)) + AFTER_THE_DAY_MS : drawnAt + WITHOUT_A_DAY_MS);
}
