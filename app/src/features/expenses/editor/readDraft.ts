import { guessCategory } from '@friends/core/expenses/categories';
import { bookedAs, type Conversion, type Cost, pairOf } from '@friends/core/expenses/cost';
import { readRate } from '@friends/core/expenses/rates';
import { BillDetails, type Parts } from '@friends/core/expenses/rows';
import type { Division } from '@friends/core/expenses/shares';
import type { Currency } from '@friends/core/money/currency';
import { amountProblem, readAmount } from '@friends/core/money/readAmount';
import { wordMoney } from '@friends/core/money/words';
import { z } from 'zod';
import type { Draft, DraftConversion } from './draft';
import { IN_PERCENT, inMoney, readParts } from './typedParts';

/** Words for what is wrong, by field. */
type Problems = Partial<Record<'amount' | 'conversion' | 'paidBy' | 'split', string>>;

export const NO_RATE = 'Type the rate as a number, such as 1.16.';

export function readConversion(currency: Currency, typed: DraftConversion): Conversion | undefined {
  const rate = readRate(typed.rate ?? '', pairOf(currency, typed));
  return rate ? { ...typed, rate } : undefined;
}

export function readCost({ amount: typed, currency, conversion }: Draft): Problems & { cost?: Cost } {
  const { minor: amount, error } = readAmount(typed, currency);
  if (amount === undefined) return { amount: error };
  if (!conversion) return { cost: { amount, currency } };
  const cost = { amount, currency, conversion: readConversion(currency, conversion) };
  if (!cost.conversion) return { conversion: NO_RATE };
  const booked = bookedAs(cost);
  const problem = amountProblem(booked.amount, booked.currency);
  return problem ? { conversion: `That makes ${wordMoney(booked)}. ${problem}` } : { cost };
}

function readSplit(draft: Draft): { parts: Parts; problem?: string } {
  if (draft.splitBy === 'percentages') return readParts(draft.percentages, IN_PERCENT);
  if (draft.splitBy === 'amounts') return readParts(draft.amounts, inMoney(draft));
  const taking = Object.entries(draft.shares).filter(([, count]) => count > 0);
  const parts = Object.fromEntries(taking.map(([id, count]) => [id, draft.splitBy === 'shares' ? count : 1]));
  return { parts, problem: taking.length === 0 ? 'Pick at least one person.' : undefined };
}

/** The money side of a draft. There is a division only if there are no problems. */
export function readDivision(draft: Draft): { division?: Division; problems: Problems } {
  const { cost, ...ofCost } = readCost(draft);
  const split = readSplit(draft);
  const { parts: paidBy, problem } =
    typeof draft.paidBy === 'string' ? { parts: draft.paidBy } : readParts(draft.paidBy, inMoney(draft));
  const problems = { ...ofCost, paidBy: problem, split: split.problem };
  if (!cost || (problem ?? split.problem)) return { problems };
  return { division: { cost, paidBy, split: { by: draft.splitBy, parts: split.parts } }, problems };
}

/** Those at which `TypedBill` can report an error. */
export const CHECKED_FIELDS = [
  'description',
  'amount',
  'conversion',
  'date',
  'paidBy',
  'split',
  'repeat',
  'note',
];

export const TypedBill = z.custom<Draft>().transform((draft, context): BillDetails => {
  const { division, problems } = readDivision(draft);
  const bill = BillDetails.safeParse({
    description: draft.description,
    date: draft.date,
    category: draft.category ?? guessCategory(draft.description),
    note: draft.note.trim() || null,
    repeat: draft.repeat,
    receipt: draft.receipt,
    ...division,
  });
  for (const [field, message] of Object.entries(problems))
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  for (const { path, message } of bill.error?.issues ?? [])
    if (division ?? !['cost', 'paidBy', 'split'].includes(String(path[0])))
      context.addIssue({ code: 'custom', path: path.slice(0, 1), message });
  return bill.data ?? z.NEVER;
});
