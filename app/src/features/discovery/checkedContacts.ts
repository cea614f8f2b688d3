import { dialledPart } from '@friends/core/discovery/dialledPart';
import type { Finding, Unchecked } from '@friends/core/discovery/numbers';
import type { Found } from '@friends/core/discovery/personalLinks';
import { fold } from '@friends/core/fold';
import type { PersonId } from '@friends/core/ids';
import type { Contact } from '../../device/contacts/services';

export interface CheckedContact {
  key: string;
  name: string;
  /** For sorting and searching. */
  folded: string;
  /** The one that found them, or else all that they have. */
  numbers: [string, ...string[]];
  found?: Found;
  unchecked?: Unchecked;
}

export function numbersOf(contacts: Contact[]): string[] {
  return [...new Set(contacts.flatMap(({ numbers }) => numbers.map(dialledPart)))].filter(
    (number) => number !== undefined,
  );
}

/** One entry for each person who was found, and for each contact that led to nobody. */
export function withFindings(
  contacts: Contact[],
  findings: Map<string, Finding>,
  me: PersonId,
): CheckedContact[] {
  return contacts.flatMap((contact): CheckedContact[] => {
    const numbers = numbersOf([contact]);
    const [first, ...others] = numbers;
    if (!first) return [];
    const name = contact.name.trim() || first;
    const named = { name, folded: fold(name) };
    const people = numbers.flatMap((number): CheckedContact[] => {
      const found = findings.get(number);
      return found && typeof found === 'object'
        ? [{ ...named, key: found.id, numbers: [number], found }]
        : [];
    });
    if (people.length > 0) return people.filter(({ key }) => key !== me);
    const unchecked = whyUnchecked(numbers.map((number) => findings.get(number)));
    return [{ ...named, key: `${name} ${first}`, numbers: [first, ...others], unchecked }];
  });
}

function whyUnchecked(findings: (Finding | undefined)[]): Unchecked | undefined {
  if (findings.every((finding) => finding === 'unreadable')) return 'unreadable';
  return findings.find((finding) => finding === 'crowded' || finding === 'overBudget');
}

/** By name, and the later of two entries for the same contact. */
export function inOrder(contacts: CheckedContact[]): CheckedContact[] {
  const distinct = new Map(contacts.map((contact) => [contact.key, contact]));
  return [...distinct.values()].sort((a, b) => Number(a.folded > b.folded) - Number(a.folded < b.folded));
}
