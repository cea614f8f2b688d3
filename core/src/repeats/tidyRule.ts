import { toInstant } from '../time/localTime';

/** The library would drop a number outside these without a word, and so give dates that nobody asked for. */
const RANGES: Record<string, [min: number, max: number] | undefined> = {
  COUNT: [1, Infinity],
  INTERVAL: [1, Infinity],
  BYSECOND: [0, 59],
  BYMINUTE: [0, 59],
  BYHOUR: [0, 23],
  BYMONTH: [1, 12],
  BYMONTHDAY: [-31, 31],
  BYWEEKNO: [-53, 53],
  BYYEARDAY: [-366, 366],
  BYSETPOS: [-366, 366],
};
const OTHER_PARTS = ['FREQ', 'UNTIL', 'BYDAY', 'WKST', 'RSCALE', 'SKIP'];
const MAX_LENGTH = 4000;

/** An RRULE as people paste it, in the form of RFC 5545. Throws, naming the part, if one makes no sense. */
export function tidyRule(pasted: string, zone: string): string {
  if (pasted.length > MAX_LENGTH) throw new RangeError(`A rule has at most ${MAX_LENGTH} characters`);
  const text = pasted
    .toUpperCase()
    .replaceAll(/\s/g, '')
    .replace(/^RRULE:/, '');
  const parts = new Map<string, string>();
  for (const part of text.split(';').filter((each) => each && !each.startsWith('X-'))) {
    const [, name = '', value = ''] = /^(\w+)=([^=]+)$/.exec(part) ?? [];
    if (parts.has(name)) throw new RangeError(`${name} is given twice`);
    if (!isSensible(name, value)) throw new RangeError(`${part} can't be part of a rule`);
    parts.set(name, name === 'UNTIL' ? inUtc(value, zone) : value);
  }
  return [...parts].map((part) => part.join('=')).join(';');
}

function isSensible(name: string, value: string): boolean {
  const range = RANGES[name];
  if (!range) return OTHER_PARTS.includes(name);
  const [min, max] = range;
  const numbers = value.split(',').map((each) => (/^[+-]?\d+$/.test(each) ? Number(each) : NaN));
  if (max === Infinity && numbers.length > 1) return false;
  return numbers.every((number) => number >= min && number <= max && (number !== 0 || min === 0));
}

/** A date counts up to its end, and a time without a Z is on the zone's clocks. */
function inUtc(until: string, zone: string): string {
  const [, date, time = 'T235959', utc] =
    /^(\d{8})(T\d{4}|T\d{6})?(Z)?$/.exec(until.replaceAll(/[-:]/g, '')) ?? [];
  if (!date) throw new RangeError(`UNTIL=${until} is not a date`);
  return new Date(toInstant(date + time, utc ? 'UTC' : zone)).toISOString().replaceAll(/[-:]|\.000/g, '');
}
