import { groupBy } from '../collections';
import { bookedAs } from '../expenses/cost';
import { type Entry, type People, peopleOf, personalStakes } from '../expenses/ledger';
import { Expense, type ExpenseRow } from '../expenses/rows';
import { fold } from '../fold';
import type { PersonId } from '../ids';
import type { Money } from '../money/currency';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { oneLine } from '../text';
import { netsByPerson } from './entry';
import type { Column, Line } from './rows';
import { wasUndone } from './undo';

export interface Comparison {
  /** Not in the group. Some replace an entry that an earlier export gave. */
  fresh: Line[];
  /** Each has the day, the people and the amounts of an entry with another description, its `twin`. */
  alike: (Line & { twin: string })[];
  present: Line[];
  /** Entries that an earlier export gave and that this one lacks. An older file lacks them too, so they stay. */
  dropped: Entry[];
}

interface Facts {
  id: string;
  /** Its day and description. */
  occasion: string;
  /** Its day, and all that it does to the balances. */
  effect: string;
  /** Its description, and all that it does to the balances. */
  undated: string;
}

function factsOf(id: string, date: string, what: string, money: Money, nets: [PersonId, number][]): Facts {
  const stakes = nets.flatMap(([personId, net]) => (net ? personId + net : [])).sort();
  const [words, sums] = [fold(what), [money.amount, money.currency, ...stakes].join()];
  return { id, occasion: date + words, effect: date + sums, undated: `${sums}\n${words}` };
}

function factsOfEntry({ id, data }: ExpenseRow, people: People): Facts {
  const stakes = personalStakes(data, people);
  const nets = stakes.map(({ person, paid, share }): [PersonId, number] => [person.id, paid - share]);
  return factsOf(id, data.date, oneLine(data.description), bookedAs(data.cost), nets);
}

/** Which lines the group has already. Each entry stands for one line, so two identical lines need two. */
export function compare(
  reader: Reader,
  groupId: string,
  lines: readonly Line[],
  columns: readonly Column[],
): Comparison {
  const people = peopleOf(reader, groupId);
  const openEntries = new Set(
    reader
      .list(Expense, mainSpace(groupId))
      .filter((entry) => !entry.data.isDeleted || (entry.data.importId && !wasUndone(reader, entry)))
      .map((entry) => ({ ...factsOfEntry(entry, people), data: entry.data })),
  );
  const openLines = new Set(
    lines.map((line) => ({
      ...factsOf(line.id, line.date, line.what, line, netsByPerson(line, columns)),
      line,
    })),
  );

  function pairOff(
    keyOf: (facts: Facts) => string,
    isEligible: (entry: Expense) => boolean = () => true,
  ): { line: Line; id: string; data: Expense }[] {
    const waiting = groupBy(
      [...openEntries].filter(({ data }) => isEligible(data)),
      keyOf,
    );
    return [...openLines].flatMap((open) => {
      const entry = waiting.get(keyOf(open))?.pop();
      if (!entry) return [];
      openLines.delete(open);
      openEntries.delete(entry);
      return { line: open.line, id: entry.id, data: entry.data };
    });
  }

  const present = [...pairOff(({ id }) => id), ...pairOff(({ occasion, effect }) => occasion + effect)];
  const alike = pairOff(({ effect }) => effect);
  // Only an import with rows in common is an earlier export of the same books.
  const overlapping = new Set(present.map(({ data }) => data.importId).filter(Boolean));
  const changed = pairOff(
    ({ occasion }) => occasion,
    ({ importId, isDeleted, isPayment }) => overlapping.has(importId) && !isDeleted && !isPayment,
  );
  // A file that starts later says nothing of last month's rent, which looks just like this month's.
  const [firstDay = ''] = lines.map(({ date }) => date).sort();
  const isMissed = ({ importId, isDeleted, date, cost }: Expense): boolean =>
    overlapping.has(importId) && !isDeleted && date >= firstDay && cost.amount > 0;
  const moved = pairOff(({ undated }) => undated, isMissed);
  return {
    dropped: [...openEntries].filter(({ data }) => isMissed(data)),
    fresh: [
      ...[...changed, ...moved].map(({ line, id }) => ({ ...line, replaces: id })),
      ...[...openLines].map(({ line }) => line),
    ],
    alike: alike.map(({ line, data }) => ({ ...line, twin: data.description })),
    present: present.map(({ line }) => line),
  };
}
