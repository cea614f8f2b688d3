import { WEEKDAYS } from '../time/words';

export const DAY_NAME = `(?:${WEEKDAYS.join('|')}|mon|tues?|weds?|thur?s?|fri|sat|sun)`;
export const WEEKDAY = String.raw`(?:${DAY_NAME}|weekday|workday|weekend)s?\b`;

const AND = '(?:,? and |, ?| ?[&/] ?| )';
const THROUGH = '(?: ?[-–] ?| to | through )';
const EXCEPT = ',? (?:except|but) (?:on |at )?';

export const MORE_WEEKDAYS = `(?:(?:${THROUGH}|${EXCEPT}|${AND})${WEEKDAY})*`;
export const ALL_BUT_SOME = `${EXCEPT}${WEEKDAY}${MORE_WEEKDAYS}`;
export const THREE_OR_MORE = `${DAY_NAME}(?:${AND}${DAY_NAME}){2,6}`;

const WEEK = [1, 2, 3, 4, 5, 6, 7];
const ONE_OR_A_RANGE = new RegExp(String.raw`\b(${WEEKDAY})(?:${THROUGH}(${WEEKDAY}))?`, 'gi');
/** As in "Mon-Wed-Fri", which is no range. */
const HYPHENATED_LIST = /\w+(?:-\w+){2,}/;

/** Monday is 1. */
export const weekdayNamed = (name: string): number =>
  WEEKDAYS.findIndex((each) => each.slice(0, 3).toLowerCase() === name.slice(0, 3).toLowerCase()) + 1;

function named(text: string): number[] {
  const spaced = text.replace(HYPHENATED_LIST, (list) => list.replaceAll('-', ' '));
  return [...spaced.matchAll(ONE_OR_A_RANGE)].flatMap(([, first = '', last = first]) => {
    if (/^(?:week|work)day/.test(first)) return WEEK.slice(0, 5);
    // What is done "every weekend" is done once, and what is done "at weekends" on both days.
    if (first.startsWith('weekend')) return first.endsWith('s') ? [6, 7] : [6];
    const [from, to] = [weekdayNamed(first), weekdayNamed(last)];
    return WEEK.filter((day) => (from <= to ? from <= day && day <= to : from <= day || day <= to));
  });
}

/** Of lower-case words such as "mon and thu", "mon-fri" or "every day except sunday". */
export function weekdaysIn(text: string): number[] {
  const [wanted = [], unwanted = []] = text.split(new RegExp(EXCEPT)).map(named);
  const isAllBut = wanted.length === 0 && unwanted.length > 0;
  return WEEK.filter((day) => (isAllBut || wanted.includes(day)) && !unwanted.includes(day));
}
