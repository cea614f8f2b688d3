import type { Component, ParsedResult } from 'chrono-node/en';
import { nextDates } from '../repeats/engine';
import type { Repeat } from '../repeats/repeat';
import { addDays } from '../time/days';
import { dateOf, PlainDate, toLocalTime } from '../time/localTime';
import { dateMentions, type Mention, namesDay } from './dateMentions';
import { AT_AN_END, type Line } from './Line';
import { takeRhythm } from './rhythms';
import { comingNth, NTH_DAY } from './sayings';
import { likelyHour, timeOfDayPart } from './timeOfDay';

/** When and where a line was typed. */
export interface Setting {
  now: number;
  zone: string;
  /** 1/2 is the second of January. */
  isMonthFirst?: boolean;
}

interface Timing {
  /** A plain date, or a local time in the setting's zone. With a repeat, its first. */
  start: string;
  repeat?: Repeat;
  countsFromDone: boolean;
}

const DAY_OF_MONTH = new RegExp(`\\b(?:by|on|due|from) the ${NTH_DAY}${AT_AN_END}`, 'i');

const twoDigits = (number: number | null): string => String(number).padStart(2, '0');

function dateIn({ start }: ParsedResult): string {
  return (['year', 'month', 'day'] satisfies Component[]).map((part) => twoDigits(start.get(part))).join('-');
}

function timeIn({ start, text }: ParsedResult, wholeLine: string): string | undefined {
  if (!start.isCertain('hour') || /midnight/i.test(text)) return timeOfDayPart(text);
  const hour = start.get('hour') ?? 0;
  const isPlain = /\d ?[ap]\.?m|\b0\d[:.]/i.test(text);
  return `${twoDigits(isPlain ? hour : likelyHour(hour, wholeLine))}:${twoDigits(start.get('minute'))}`;
}

/** For what is counted from now or names another zone, such as "in 2 hours" and "5pm EST". */
function instantIn(result: ParsedResult, now: number): number | undefined {
  const at = result.date().getTime();
  if (result.tags().has('result/relativeDateAndTime')) return now + at - result.refDate.getTime();
  return result.start.isCertain('timezoneOffset') && result.start.isCertain('hour') ? at : undefined;
}

/** The last day and the last time that the line names, and for a repeat its end. */
function takeDayAndTime(
  line: Line,
  { now, zone, isMonthFirst }: Setting,
  today: string,
  repeats: boolean,
): { date?: string; time?: string; until?: string; isWeekday?: boolean } {
  const wholeLine = [line.unread, ...line.phrases.map(({ text }) => text)].join(' ');
  const mentions = dateMentions(line.unread, today, isMonthFirst).filter(
    ({ result }) => PlainDate.safeParse(dateIn(result)).success,
  );
  const isEnd = ({ lead }: Mention): boolean => /till|until/.test(lead);
  // "Photos from Saturday" looks back.
  const starts = mentions.filter((each) => !isEnd(each) && (repeats || !each.lead.includes('from')));
  const take = (type: string, among: Mention[], withDay: boolean): ParsedResult | undefined =>
    among.findLast(({ from, to, result }) => namesDay(result) === withDay && line.take(type, from, to))
      ?.result;

  const end = repeats ? take('repeat', mentions.filter(isEnd), true) : undefined;
  const until = end && dateIn(end);
  const day = take('when', starts, true);
  const clock = day?.start.isCertain('hour') ? day : (take('when', starts, false) ?? day);
  const instant = clock && instantIn(clock, now);
  if (instant !== undefined) {
    const [date, time] = toLocalTime(instant, zone).split('T');
    return { date: day && date, time, until };
  }
  const on = day ? undefined : Number(line.takeMatch('when', DAY_OF_MONTH)?.[1]);
  return {
    date: on ? comingNth(on, today) : day && dateIn(day),
    time: clock && timeIn(clock, wholeLine),
    until,
    isWeekday: day && !day.start.isCertain('day') && day.start.isCertain('weekday'),
  };
}

/** Takes the date, time and repeat out of a line. Undefined if it names none. */
export function takeTiming(line: Line, setting: Setting): Timing | undefined {
  const localNow = toLocalTime(setting.now, setting.zone);
  const today = dateOf(localNow);
  const rhythm = takeRhythm(line);
  const {
    date,
    time = rhythm?.time,
    until,
    isWeekday,
  } = takeDayAndTime(line, setting, today, Boolean(rhythm));
  if (!rhythm && !date && !time) return undefined;

  const clock = time ? `T${time}` : '';
  const hasPassed = Boolean(time) && (date ?? today) + clock <= localNow;
  const daysOn = date ? Number(isWeekday ?? false) * 7 : 1;
  const from = addDays(date ?? today, hasPassed ? daysOn : 0);
  const repeat = rhythm?.from(from);
  // "Every other Tuesday" starts on the coming one, whichever week that is in.
  const [first = from] = repeat ? nextDates({ ...repeat, every: 1 }, from, from) : [];
  return {
    start: first + clock,
    repeat: repeat && until ? { ...repeat, until: until < first ? first : until } : repeat,
    countsFromDone: rhythm?.countsFromDone ?? false,
  };
}
