import {
  type Expense,
  type ExpenseChange,
  type Parts,
  peopleIn,
  type Version,
} from '@friends/core/expenses/rows';
import type { NameOf } from '@friends/core/expenses/words';
import { minor } from '@friends/core/money/currency';
import { wordMoney } from '@friends/core/money/words';
import type { Dates } from '../../../wording/dates';
import { wordRepeat } from '../../repeats/wording';
import { CATEGORIES } from '../categories';
import { wordRate } from '../wording';

/** A line for each field that an edit changed, such as "Amount: €10.00 → €12.00". */
export function wordChange(
  { before = {}, after = {} }: ExpenseChange,
  expense: Expense,
  nameOf: NameOf,
  dates: Dates,
): string[] {
  function fieldsOf(version: Version): Record<string, string | false | null | undefined> {
    const { description, cost, date, category, paidBy, split, repeat, note, receipt } = version;
    const inMoney = (amount: number): string =>
      wordMoney({ ...(cost ?? expense.cost), amount: minor(amount) });
    const units = {
      equally: () => '',
      shares: (count: number) => `×${count}`,
      percentages: (hundredths: number) => `${hundredths / 100}%`,
      amounts: inMoney,
    };
    const each = (parts: Parts, word: (part: number) => string): string =>
      peopleIn(parts)
        .map((personId) => `${nameOf(personId)} ${word(parts[personId] ?? 0)}`.trim())
        .sort()
        .join(', ');
    return {
      Description: description,
      Amount: cost && wordMoney(cost),
      Rate: cost?.conversion && wordRate(cost.currency, cost.conversion),
      Date: date && dates.dateAs('dateWithYear', date),
      Category: category && CATEGORIES[category].label,
      'Paid by': paidBy && (typeof paidBy === 'string' ? nameOf(paidBy) : each(paidBy, inMoney)),
      Split: split && each(split.parts, units[split.by]),
      Repeat: repeat && wordRepeat(repeat.rule, dates),
      Note: note,
      Receipt: receipt && (version === after && before.receipt ? 'another' : 'a photo'),
    };
  }

  const earlier = fieldsOf(before);
  return Object.entries(fieldsOf(after)).flatMap(([label, value]) => {
    const [from, to] = [earlier[label] || 'none', value || 'none'];
    return from === to ? [] : `${label}: ${from} → ${to}`;
  });
}
