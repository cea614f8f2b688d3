import { groupBy, sumOf } from '../collections';
import { Member } from '../groups/rows';
import { personIn } from '../groups/views';
import type { PersonId } from '../ids';
import { minor, type MinorUnits } from '../money/currency';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { debtsFrom, isBetween, netted, type Pair } from './debts';
import { type Debt, Expense, type ExpenseRow } from './rows';
import { type Division, stakesOf } from './shares';

export type Entry = Pick<ExpenseRow, 'id' | 'data' | 'pending'>;

/** By the id that rows name them by. A claimed child or placeholder is whoever claimed it. */
export type People = Record<string, Person>;

export interface Ledger {
  /** Newest first, without the deleted ones. */
  entries: Entry[];
  debts: Debt[];
  people: People;
}

export const personAmong = (people: People, id: PersonId): Person => people[id] ?? { id, name: 'Someone' };

export function peopleOf(reader: Reader, groupId: string): People {
  const members = reader.list(Member, mainSpace(groupId));
  return Object.fromEntries(members.map(({ id, data }) => [id, personIn(reader, groupId, data.personId)]));
}

/** By date and then by when they were added, newest first. */
export function entriesOf(
  reader: Reader,
  groupId: string,
  isWanted: (expense: Expense) => unknown = ({ isDeleted }) => !isDeleted,
): ExpenseRow[] {
  const wanted = reader.list(Expense, mainSpace(groupId)).filter(({ data }) => isWanted(data));
  // Sorting the dates alone takes a fraction of the time of sorting the rows.
  const byDate = groupBy(wanted, ({ data }) => data.date);
  const entries: ExpenseRow[] = [];
  for (const date of [...byDate.keys()].sort()) for (const row of byDate.get(date) ?? []) entries.push(row);
  return entries.reverse();
}

const asToday = (people: People, debts: readonly Debt[]): Debt[] =>
  debts.map((debt) => ({
    ...debt,
    from: personAmong(people, debt.from).id,
    to: personAmong(people, debt.to).id,
  }));

export function ledgerFrom(entries: Entry[], people: People): Ledger {
  const all: Debt[] = [];
  for (const { data } of entries) for (const debt of debtsFrom(data)) all.push(debt);
  return { entries, people, debts: netted(asToday(people, netted(all))) };
}

export const ledgerOf = (reader: Reader, groupId: string): Ledger =>
  ledgerFrom(entriesOf(reader, groupId), peopleOf(reader, groupId));

/** The entries behind two people's balance, each with what it added to that. */
export function entriesBetween({ entries, people }: Ledger, pair: Pair): (Entry & { debt: Debt })[] {
  return entries.flatMap((entry) => {
    const theirs = asToday(people, debtsFrom(entry.data)).filter((debt) => isBetween(debt, pair));
    return theirs.length === 0 ? [] : netted(theirs).map((debt) => ({ ...entry, debt }));
  });
}

interface PersonalStake {
  person: Person;
  paid: MinorUnits;
  share: MinorUnits;
}

/** One for each person, with that of a child or placeholder that they claimed added to their own. */
export function personalStakes(bill: Division, people: People): PersonalStake[] {
  const byPerson = groupBy(stakesOf(bill), ({ personId }) => personAmong(people, personId).id);
  return [...byPerson].map(([personId, stakes]) => ({
    person: personAmong(people, personId),
    paid: minor(sumOf(stakes, ({ paid }) => paid)),
    share: minor(sumOf(stakes, ({ share }) => share)),
  }));
}

export const stakeOf = (personId: PersonId, bill: Division, people: People): PersonalStake | undefined =>
  personalStakes(bill, people).find(({ person }) => person.id === personId);
