import type { z } from 'zod';
import { groupHome, InGroup, members } from '../groups/access';
import { currentId, memberOf, speakersFor } from '../groups/rows';
import { type PersonId, Uuid } from '../ids';
import type { Reader } from '../sync/source';
import { type Division, everyoneOn } from './shares';

export const OfExpense = InGroup.extend({ expenseId: Uuid });
export type OfExpense = z.infer<typeof OfExpense>;

export const inGroupExpenses = { tool: 'expenses', homes: groupHome, allow: members };

/** Those who have left count too: a bill that was entered offline may name one of them. */
export const namesOnlyMembers = (reader: Reader, groupId: string, bill: Division): boolean =>
  everyoneOn(bill)
    .map((personId) => memberOf(reader, groupId, personId))
    .every(Boolean);

/** Whom to alert about these bills. */
export function concernedBy(reader: Reader, groupId: string, ...bills: Division[]): PersonId[] {
  const people = bills.flatMap(everyoneOn).map((personId) => currentId(reader, groupId, personId));
  return speakersFor(reader, groupId, people);
}
