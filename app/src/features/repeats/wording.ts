import type { Repeat } from '@friends/core/repeats/repeat';
import { describeRepeat } from '@friends/core/repeats/words';
import type { Dates } from '../../wording/dates';

export function wordRepeat(repeat: Repeat | undefined, dates: Dates): string {
  return repeat ? describeRepeat(repeat, (date) => dates.dateAs('dateWithYear', date)) : 'Doesn’t repeat';
}
