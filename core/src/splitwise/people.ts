import { parse, v4 } from 'uuid';
import { type Ledger, personAmong } from '../expenses/ledger';
import { everyoneOn } from '../expenses/shares';
import { currentId, everyoneIn, memberOf } from '../groups/rows';
import { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { oneLine } from '../text';
import type { NamedColumn } from './commands';
import { distinct, idFrom, plainName } from './keys';
import { importsOf } from './rows';

/** Those in the group, and then those who are only on its entries. No two have the same name. */
export function peopleOnBooks(reader: Reader, groupId: string, { entries, people }: Ledger): Person[] {
  const ids = [
    ...everyoneIn(reader, groupId).map(({ data }) => data.personId),
    ...new Set(entries.flatMap(({ data }) => everyoneOn(data))),
  ];
  const found = [...new Set(ids.map((id) => personAmong(people, id).id))].map((id) =>
    personAmong(people, id),
  );
  const names = distinct(found.map(({ name }) => oneLine(name)));
  return found.map((person, index) => ({ ...person, name: names[index] ?? person.name }));
}

const keyOf = (name: string): string => idFrom(plainName(name));

export const asPerson = (name: string, personId: PersonId): NamedColumn => ({
  key: keyOf(name),
  name,
  personId,
  isNew: false,
});

/** Its id follows from the name, so that two people who import at once add one placeholder. */
export function asPlaceholder(reader: Reader, groupId: string, name: string): NamedColumn {
  for (let attempt = 0; ; attempt++) {
    // A person's id is of version 4.
    const personId = PersonId.parse(v4({ random: parse(idFrom(groupId, plainName(name), attempt)) }));
    if (!memberOf(reader, groupId, personId)) return { ...asPerson(name, personId), isNew: true };
  }
}

/** "Jane", "Jane D." and "Jane Doe" may be one person. "Jane Smith" is another. */
function mayBeSame(a: string, b: string): boolean {
  const [[first, last = ''] = [], [otherFirst, otherLast = ''] = []] = [a, b].map((name) =>
    plainName(name)
      .replace(/ \(\d+\)$/, '')
      .split(/[ .]+/),
  );
  return first === otherFirst && (last.startsWith(otherLast) || otherLast.startsWith(last));
}

/** Who each name is: as in an earlier import, or by that name, or by a first name that fits only them. */
export function matchNames(
  reader: Reader,
  groupId: string,
  names: readonly string[],
  people: readonly Person[],
): NamedColumn[] {
  const earlier = importsOf(reader, groupId).flatMap(({ data }) => data.columns);
  const certain = names.map((name) => {
    const key = keyOf(name);
    const before = earlier.find((column) => column.key === key);
    return (
      (before && people.find(({ id }) => id === currentId(reader, groupId, before.personId))) ??
      people.find((person) => plainName(person.name) === plainName(name))
    );
  });
  const openNames = names.filter((_, index) => !certain[index]);
  const openPeople = people.filter((person) => !certain.includes(person));

  function likely(name: string): Person | undefined {
    const [person, another] = openPeople.filter((each) => mayBeSame(each.name, name));
    const hasRival = person && openNames.some((other) => other !== name && mayBeSame(person.name, other));
    return another || hasRival ? undefined : person;
  }

  return names.map((name, index) => {
    const person = certain[index] ?? likely(name);
    return person ? asPerson(name, person.id) : asPlaceholder(reader, groupId, name);
  });
}
