import { fold } from '../fold';
import { PlainDate } from '../time/localTime';
import type { Line } from './layout';

const LANGUAGES = ['en', 'de', 'nl', 'fr', 'es', 'it', 'pt', 'sv', 'da', 'nb'];

const MONTHS = LANGUAGES.flatMap((language) => {
  const names = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => ({
    name: fold(names.format(Date.UTC(2000, index))),
    index,
  }));
});

// The space between a date and a time is often lost, as in 5/26/201612:53.
const START = String.raw`(?:(?<![\d/]|\d\.)|(?<=:\d\d))`;
const END = String.raw`(?=\d{1,2}:\d\d|(?![\d:/]|\.\d))`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)${END}`;
const NAME = String.raw`(?<month>[a-z]{3,9})`;

const SPELLINGS = [
  String.raw`${START}(?<year>20\d\d)[-/.年] ?(?<month>\d\d?)[-/.月] ?(?<day>\d\d?)${END}`,
  String.raw`${START}(?<day>\d\d?)(?<mark>[-/.])(?<month>\d\d?)\k<mark>${YEAR}`,
  String.raw`${START}(?<day>\d\d?)(?: de |[-/. ]*)${NAME}(?: de |[-/.,' ]*)${YEAR}`,
  String.raw`\b${NAME}[. ]*(?<day>\d\d?)(?:st|nd|rd|th)?[,.' ]*${YEAR}`,
].map((spelling) => new RegExp(spelling, 'g'));

/** The first date that is not after `latest`, as the last day for returns or a coupon would be. */
export function findDate(lines: Line[], latest: string, isMonthFirst: boolean): string | null {
  const dates = lines
    .flatMap(({ folded }) => SPELLINGS.flatMap((spelling) => [...folded.matchAll(spelling)]))
    .flatMap(({ groups: { year = '', month = '', day = '', mark } = {} }) => {
      const [asRead, swapped] = [dateFrom(year, month, day), dateFrom(year, day, month)];
      if (!mark) return [asRead];
      const [usual, other] = isMonthFirst ? [swapped, asRead] : [asRead, swapped];
      return [usual ?? other];
    });
  return dates.find((date) => date && date <= latest) ?? null;
}

function dateFrom(year: string, month: string, day: string): string | undefined {
  const named = MONTHS.find(({ name }) => name.startsWith(month));
  const parts = [named ? String(named.index + 1) : month, day].map((part) => part.padStart(2, '0'));
  return PlainDate.safeParse([year.padStart(4, '20'), ...parts].join('-')).data;
}
