import { fold } from '../fold';
import type { Line } from './Line';

interface Named<Id> {
  id: Id;
  name: string;
}

const ASKING = /^(?:ask|remind|tell) /i;
const BETWEEN_NAMES = /^(?:,? and |, | & )/i;
const AFTER_ASKING = /^ to /i;
// Not a bare "to": in "Mila to football" she is not the one who drives.
const AFTER_SUBJECT = /^(?::|,? (?:please|can you|could you)| (?:needs? to|has to|have to|should|must)) /i;

/** Whoever is named from here on, in full or by a first name that nobody shares. */
function nameAt<Id>(
  text: string,
  from: number,
  known: readonly Named<Id>[],
): { id: Id; to: number } | undefined {
  const [best, ...others] = known
    .flatMap(({ id, name }) => [name, name.replace(/ .*/, '')].map((form) => ({ id, form })))
    .map(({ id, form }) => ({ id, form, to: from + form.length }))
    .filter(({ form, to }) => fold(text.slice(from, to)) === fold(form))
    .filter(({ to }) => !/^(?:[\p{L}\d]|['’-]\p{L})/u.test(text.slice(to)))
    .sort((a, b) => b.to - a.to);
  return others.some(({ id, to }) => to === best?.to && id !== best.id) ? undefined : best;
}

/** Takes each name that has this sign before it, as in "@Bo" or "#Flat". */
export function takeTagged<Id>(line: Line, type: string, sign: '@' | '#', known: readonly Named<Id>[]): Id[] {
  const ids: Id[] = [];
  let lastEnd = -1;
  for (const { index, 0: lead } of line.unread.matchAll(new RegExp(`(?:^| and | & | )${sign}`, 'gi'))) {
    const name = nameAt(line.unread, index + lead.length, known);
    const from = index === lastEnd ? index : index + lead.length - 1;
    if (!name || !line.take(type, from, name.to)) continue;
    ids.push(name.id);
    lastEnd = name.to;
  }
  return ids;
}

/** Takes an opening such as "Bo:", "Bo and Cleo need to" or "Ask Bo to". */
function takeAddressed<Id>(line: Line, people: readonly Named<Id>[]): Id[] {
  const text = line.unread;
  const start = ASKING.exec(text)?.[0].length ?? 0;
  const ids: Id[] = [];
  const personAt = (at: number): ReturnType<typeof nameAt<Id>> =>
    nameAt(text, at + Number(text[at] === '@'), people);
  for (let name = personAt(start); name;) {
    ids.push(name.id);
    const after = text.slice(name.to);
    const close = (start > 0 ? AFTER_ASKING : AFTER_SUBJECT).exec(after);
    if (close) return line.take('people', 0, name.to + close[0].length - 1) ? ids : [];
    const between = BETWEEN_NAMES.exec(after);
    name = between ? personAt(name.to + between[0].length) : undefined;
  }
  return [];
}

/** Those whom the line is meant for. A name that it only mentions, as in "Present for Cleo", stays. */
export const takePeople = <Id>(line: Line, people: readonly Named<Id>[]): Id[] => [
  ...new Set([...takeAddressed(line, people), ...takeTagged(line, 'people', '@', people)]),
];
