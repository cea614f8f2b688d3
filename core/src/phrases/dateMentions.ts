import { casual, Chrono, GB, type ParsedResult } from 'chrono-node/en';
import { AT_AN_END } from './Line';
import { SAYINGS } from './sayings';

/** A stretch of a line that names a day, a time or both, with the word that leads up to it. */
export interface Mention {
  from: number;
  to: number;
  lead: string;
  result: ParsedResult;
}

const withSayings = ({ parsers, refiners }: Chrono): Chrono =>
  new Chrono({ parsers: [...SAYINGS, ...parsers], refiners });
const [MONTH_FIRST, DAY_FIRST] = [withSayings(casual), withSayings(GB)];

const LEAD = /\b(?:(?:due|starting) )?(?:at|before|by|due|for|from|on|starting|till|until) (?:the )?$/i;
const ENDS = new RegExp(`^${AT_AN_END}`, 'i');

const NEVER = /\b(?:ago|last|now|past|seconds?|weekday|yesterday)\b|\d ?[ap]$/i;
const LOOKS_AHEAD = /^(?:in|within|next) | from (?:now|today)/i;
const AFTER_NO_DATE = /\b(?:a|about|after|black|easter|good|my|of|our|since|some|the|your) $/i;
const CLOCK = /^(?:at|@)|\d ?[ap]\.?m|\d:\d|o\W?clock|noon|midday|lunchtime|midnight/i;
const FRACTION = /^(?:[1-7]\/[2-48]|24\/7)$/;
const UNLIKELY_ZONE = / (?!(?:UTC|GMT|BST|CES?T|[ECMP][SD]?T)\b)\S+$/i;
/** Each is a word too, or a number of things. */
const NEEDS_AN_END = /\b(?:sat|sun|wed|at [\d.]+)$/i;
/** These can start a name, as in "Sunday roast" or "midnight snack". */
const NEEDS_A_LEAD_OR_AN_END = /^(?!to|tm)(?:[a-z]+(?: (?:morning|evening|night))?|[\d/:]+)$/i;
/** In "quiz night" and "parents' evening" it ends a name. In "Friday night" and "at night" it is a time. */
const DAY_PART_OF_A_NAME =
  /(?<!^|\b(?:\w*day|mon|tues?|wed|thur?s?|fri|sat|sun|tomorrow|tmrw?|this|next|the|at|\d\S*(?: \w+)?),? )\b(?:morning|afternoon|evening|night)\b/gi;

const isRelative = (result: ParsedResult): boolean => result.tags().has('result/relativeDate');

export const namesDay = ({ start, text }: ParsedResult): boolean =>
  start.isCertain('day') ||
  start.isCertain('weekday') ||
  /^this (?!month|year)/i.test(text) ||
  LOOKS_AHEAD.test(text);

/** chrono finds a date wherever one could be. Most words that look like one in a to-do line are not. */
function isMeant({ from, to, lead, result }: Mention, line: string): boolean {
  const [before, text, after] = [line.slice(0, from), line.slice(result.index, to), line.slice(to)];
  if (NEVER.test(text) || /^(?:['’]s|-\w|[%°/])/i.test(after)) return false;
  if (isRelative(result) && !LOOKS_AHEAD.test(text)) return false;
  if (!namesDay(result) && !(result.start.isCertain('hour') && CLOCK.test(text))) return false;
  if (NEEDS_AN_END.test(text) && (!ENDS.test(after) || lead.endsWith('the '))) return false;
  // In "tickets for 15 March concert" it says which concert.
  if (lead) return !lead.startsWith('for ') || ENDS.test(after) || /^to/i.test(text);
  if (AFTER_NO_DATE.test(before) || FRACTION.test(text)) return false;
  return ENDS.test(after) || !NEEDS_A_LEAD_OR_AN_END.test(text);
}

function parse(line: string, parser: Chrono, reference: Date): ParsedResult[] {
  const results = parser.parse(line, reference, { forwardDate: true });
  // To chrono, the word after a time can be a zone: "5pm get milk" would be on Georgian time.
  const misread = results.find(
    (each) => each.start.isCertain('timezoneOffset') && !isRelative(each) && UNLIKELY_ZONE.test(each.text),
  );
  if (!misread) return results;
  const gap = misread.index + misread.text.lastIndexOf(' ');
  return parse(`${line.slice(0, gap)};${line.slice(gap + 1)}`, parser, reference);
}

export function dateMentions(line: string, today: string, isMonthFirst = false): Mention[] {
  // chrono knows only the machine's zone, so it counts from the start of this date there.
  const midnight = new Date(`${today}T00:00`);
  const masked = line
    .replaceAll(/[()]/g, ';')
    .replaceAll(DAY_PART_OF_A_NAME, (part) => 'x'.repeat(part.length));
  return parse(masked, isMonthFirst ? MONTH_FIRST : DAY_FIRST, midnight)
    .map((result) => {
      const lead = LEAD.exec(line.slice(0, result.index))?.[0].toLowerCase() ?? '';
      const to = result.index + result.text.replace(/[\s,]+$/, '').length;
      return { from: result.index - lead.length, to, lead, result };
    })
    .filter((mention) => isMeant(mention, line));
}
