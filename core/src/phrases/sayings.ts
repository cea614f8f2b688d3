import type { Parser } from 'chrono-node/en';
import { nextDates } from '../repeats/engine';
import { addDays, utcDateAt, weekdayOf } from '../time/days';
import { AT_AN_END } from './Line';
import { DAY_NAME, weekdayNamed } from './weekdays';

const [FRIDAY, SUNDAY] = [5, 7];

/** Such as "22nd", with its number as a group. */
export const NTH_DAY = '([12]?[1-9]|[123]0|31)(?:st|nd|rd|th)';

export const comingNth = (on: number, today: string): string | undefined =>
  nextDates({ unit: 'month', every: 1, on }, today, today)[0];

const coming = (weekday: number, today: string): string =>
  addDays(today, (weekday - weekdayOf(today) + 7) % 7);

const DAYS: [form: string, dateOf: (today: string, ...groups: string[]) => string | undefined][] = [
  ['later today', (today) => today],
  ['(?:the )?day after tomorrow', (today) => addDays(today, 2)],
  ['in a fortnight', (today) => addDays(today, 14)],
  [`a week (?:on|from) (${DAY_NAME})`, (today, name) => addDays(coming(weekdayNamed(name), today), 7)],
  ['end of (?:the |this )?week', (today) => coming(weekdayOf(today) > FRIDAY ? SUNDAY : FRIDAY, today)],
  ['end of next week', (today) => coming(FRIDAY, coming(SUNDAY, today))],
  [
    `(${DAY_NAME}) (?:the )?${NTH_DAY}${AT_AN_END}`,
    (today, name, nth) => {
      const date = comingNth(Number(nth), today);
      return date && weekdayOf(date) === weekdayNamed(name) ? date : undefined;
    },
  ],
];

/** Everyday ways to name a day or time that chrono doesn't know. */
export const SAYINGS: Parser[] = [
  { pattern: () => /\b(?:at )?lunchtime\b/i, extract: () => ({ hour: 12, minute: 0 }) },
  ...DAYS.map(([form, dateOf]): Parser => {
    const pattern = new RegExp(String.raw`\b${form}\b`, 'i');
    return {
      pattern: () => pattern,
      extract({ reference: { instant } }, [, ...groups]) {
        const today = utcDateAt(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate()));
        const [year, month, day] =
          dateOf(today, ...groups)
            ?.split('-')
            .map(Number) ?? [];
        return day ? { year, month, day } : null;
      },
    };
  }),
];
