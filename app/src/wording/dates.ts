import { getOrCreate } from '@friends/core/collections';
import { DAY, HOUR } from '@friends/core/time/durations';
import { dateOf, toLocalTime } from '@friends/core/time/localTime';

/** Instants as words, for one viewer at one moment. */
export interface Dates {
  now: number;
  zone: string;
  /** The same for all instants of one day. */
  dayKey: (at: number) => string;
  isSameDay: (a: number, b: number) => boolean;
  /** "19:00" */
  time: (at: number) => string;
  /** "Tomorrow", "Saturday" in the coming week, otherwise "Sat 23 Jan". */
  day: (at: number) => string;
  /** "Tomorrow, 19:00–22:00" */
  span: (from: number, to?: number | null) => string;
  /** The shortest form, for a list: "19:00", "Yesterday" or "3 Jan". */
  stamp: (at: number) => string;
  /** A heading for what lies ahead: "Today", "Next 7 days" or "Later". */
  stretch: (at: number) => string;
  tile: (at: number) => { caption: string; day: string };
}

const FORMATS = {
  time: { timeStyle: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'short' },
  shortDate: { day: 'numeric', month: 'short' },
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function datesFor(languageTag: string, zone: string, now: number): Dates {
  function format(name: keyof typeof FORMATS, at: number): string {
    return getOrCreate(
      formatters,
      `${languageTag}|${zone}|${name}`,
      () => new Intl.DateTimeFormat(languageTag, { ...FORMATS[name], timeZone: zone }),
    ).format(at);
  }
  const plainDate = (at: number): string => dateOf(toLocalTime(at, zone));
  const today = plainDate(now);
  const daysAhead = (at: number): number => (Date.parse(plainDate(at)) - Date.parse(today)) / DAY;
  const isThisYear = (at: number): boolean => plainDate(at).startsWith(today.slice(0, 4));
  const isInComingWeek = (days: number): boolean => days >= 0 && days < 7;
  const dayKey: Dates['dayKey'] = (at) => format('dateWithYear', at);
  const isSameDay: Dates['isSameDay'] = (a, b) => dayKey(a) === dayKey(b);
  const time: Dates['time'] = (at) => format('time', at);

  function day(at: number): string {
    const days = daysAhead(at);
    if (days === -1) return 'Yesterday';
    if (days === 0) return 'Today';
    if (days === 1) return 'Tomorrow';
    if (isInComingWeek(days)) return format('weekday', at);
    return format(isThisYear(at) ? 'date' : 'dateWithYear', at);
  }

  function span(from: number, to: number | null = null): string {
    const start = `${day(from)}, ${time(from)}`;
    if (to === null) return start;
    // An evening that runs past midnight still reads as one day.
    return isSameDay(from, to) || to - from < 12 * HOUR ? `${start}–${time(to)}` : `${start} – ${span(to)}`;
  }

  function stamp(at: number): string {
    const days = daysAhead(at);
    if (days === 0) return time(at);
    return days === -1 ? day(at) : format(isThisYear(at) ? 'shortDate' : 'dateWithYear', at);
  }

  function stretch(at: number): string {
    const days = daysAhead(at);
    if (days <= 0) return 'Today';
    return days <= 7 ? 'Next 7 days' : 'Later';
  }

  const tile: Dates['tile'] = (at) => ({
    caption: format(isInComingWeek(daysAhead(at)) ? 'shortWeekday' : 'month', at),
    day: String(Number(plainDate(at).slice(-2))),
  });

  return { now, zone, dayKey, isSameDay, time, day, span, stamp, stretch, tile };
}
