import type { ParsedResult } from 'chrono-node/en';
import { MINUTE } from '../time/durations';
import { dateOf, toInstant, toLocalTime } from '../time/localTime';
import { dateMentions } from './dateMentions';
import type { Line } from './Line';
import type { Setting } from './timing';

// chrono answers in the machine's zone, whose clocks may change within the range.
const onClock = (moment: ParsedResult['start']): number =>
  moment.date().getTime() - moment.date().getTimezoneOffset() * MINUTE;

/** Where a range such as "3-5pm" or "12-15 March" ends, once `takeTiming` has read its `start`. */
export function endOfRange({ phrases }: Line, start: string, { isMonthFirst }: Setting): string | null {
  const [length = 0] = phrases
    .flatMap(({ type, text }) => (type === 'when' ? dateMentions(text, dateOf(start), isMonthFirst) : []))
    .flatMap(({ result }) => (result.end ? onClock(result.end) - onClock(result.start) : []));
  const end = toLocalTime(toInstant(start, 'UTC') + length, 'UTC').slice(0, start.length);
  return end > start ? end : null;
}
