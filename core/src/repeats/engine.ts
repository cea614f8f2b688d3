import { RRuleTemporal } from 'rrule-temporal';
import { Temporal } from 'temporal-polyfill';
import { getOrCreate } from '../collections';
import { addDays, type Days, utcDateAt } from '../time/days';
import type { Repeat } from './repeat';
import { ruleOf } from './rule';
import { tidyRule } from './tidyRule';

/** How far a rule is searched before it throws: for a daily one, 273 years. */
const MAX_PERIODS = 100_000;

/** An RRULE from a local start in a zone, by the letter of RFC 5545. Throws if the rule can't be read. */
export function recurrence(rule: string, start: string, zone: string): RRuleTemporal {
  const local = Temporal.PlainDateTime.from(start);
  const dtstart = local.toZonedDateTime(zone);
  const tidy = tidyRule(rule, zone);
  // A start that the clocks skip moves on an hour, but the dates after it keep the time as it was written.
  const isSkipped = !dtstart.toPlainDateTime().equals(local) && !/HOUR|MINUTE|SECONDLY/.test(tidy);
  const rruleString = isSkipped ? `${tidy};BYHOUR=${local.hour};BYMINUTE=${local.minute}` : tidy;
  return new RRuleTemporal({ rruleString, dtstart, includeDtstart: isSkipped, maxIterations: MAX_PERIODS });
}

// Reading a rule costs more than asking it for dates, and a repeat never changes in place.
const rules = new WeakMap<Repeat, Map<string, RRuleTemporal>>();

function onPlainDates(repeat: Repeat, first: string): RRuleTemporal {
  const byFirst = getOrCreate(rules, repeat, () => new Map());
  // In UTC, where every day exists: by the RFC, a time that the clocks skip would lose its date too.
  return getOrCreate(byFirst, first, () => recurrence(ruleOf(repeat), first, 'UTC'));
}

const dateAt = ({ epochMilliseconds }: { epochMilliseconds: number }): string => utcDateAt(epochMilliseconds);

/** The dates within `days` of a repeat that counts from `first`. */
export function datesOf(repeat: Repeat, first: string, { from, to }: Days): string[] {
  if (to < first || from > (repeat.until ?? to)) return [];
  return onPlainDates(repeat, first).between(new Date(from), new Date(to), true).map(dateAt);
}

/** Its first dates from `from` on, that day included. Fewer if it ends. */
export function nextDates(repeat: Repeat, first: string, from: string, count = 1): string[] {
  const dates: string[] = [];
  if (from > (repeat.until ?? from)) return dates;
  const rule = onPlainDates(repeat, first);
  for (let day = from; dates.length < count;) {
    const next = rule.next(new Date(day), true);
    if (!next) break;
    dates.push(dateAt(next));
    day = addDays(dateAt(next), 1);
  }
  return dates;
}

/** Its last date before `day`, if it has one. */
export function lastDateBefore(repeat: Repeat, first: string, day: string): string[] {
  const last = day > first && onPlainDates(repeat, first).previous(new Date(day));
  return last ? [dateAt(last)] : [];
}
