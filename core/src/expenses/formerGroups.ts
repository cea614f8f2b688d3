import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { groupOf, type GroupRow, memberOf } from '../groups/rows';
import { PersonId, Uuid } from '../ids';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { inGroupExpenses } from './access';
import { involves } from './debts';
import { ledgerOf, personAmong } from './ledger';
import { addPayment, NewPayment, nothingIn } from './payments';
import { Expense, expenseOf } from './rows';
import { everyoneOn } from './shares';

/** All that someone who has left still sees of a group: the entries that they are on, and the names on those. */
export const FormerGroup = z.object({
  groupId: Uuid,
  name: z.string(),
  entries: z.array(z.object({ id: Uuid, data: Expense.schema })),
  people: z.record(z.string(), z.object({ id: PersonId, name: z.string() })),
});
export type FormerGroup = z.infer<typeof FormerGroup>;

export const formerGroupsEndpoint = defineEndpoint('/api/expenses/former-groups', z.object({})).answers<
  FormerGroup[]
>();

/** Answers with the former groups as they are afterwards. */
export const settleFormerEndpoint = defineEndpoint('/api/expenses/settle-former', NewPayment).answers<
  FormerGroup[]
>();

function groupLeft(reader: Reader, groupId: string, me: PersonId): GroupRow | undefined {
  const [group, member] = [groupOf(reader, groupId), memberOf(reader, groupId, me)];
  const isOpen = group && !group.data.deleted && group.data.tools.includes('expenses');
  return isOpen && member && member.data.status !== 'active' ? group : undefined;
}

/** Undefined unless they have left it, and still owe or are owed. */
export function formerGroupOf(reader: Reader, groupId: string, me: PersonId): FormerGroup | undefined {
  const group = groupLeft(reader, groupId, me);
  const ledger = group && ledgerOf(reader, groupId);
  if (!group || !ledger?.debts.some((debt) => involves(debt, me))) return undefined;
  const isMe = (id: PersonId): boolean => personAmong(ledger.people, id).id === me;
  const entries = ledger.entries.flatMap(({ id, data }) => {
    const own = ownPartOf(data, me, isMe);
    return own ? { id, data: own } : [];
  });
  const named = entries.flatMap(({ data }) => [
    ...everyoneOn(data),
    ...(data.passedOn ?? []).flatMap(({ from, to }) => [from, to]),
  ]);
  const people: FormerGroup['people'] = {};
  for (const namedAs of new Set(named)) {
    const { id, name } = personAmong(ledger.people, namedAs);
    people[namedAs] = people[id] = { id, name };
  }
  return { groupId, name: group.data.name, entries, people };
}

/** Of a payment between others, that is only how it moved their own debts. */
function ownPartOf(expense: Expense, me: PersonId, isMe: (id: PersonId) => boolean): Expense | undefined {
  const { description, date, category, cost, paidBy, split, isPayment, addedAt } = expense;
  const passedOn = expense.passedOn?.filter(({ from, to }) => isMe(from) || isMe(to));
  const outline = { description, date, category, isPayment, passedOn, addedAt, addedBy: me };
  if (everyoneOn(expense).some(isMe)) return { ...outline, cost, paidBy, split };
  return passedOn?.length ? { ...outline, ...nothingIn(cost.currency) } : undefined;
}

/** A former member records only a payment of their own, and of no more than is owed. */
export const settleFormerGroup = defineCommand({
  name: 'settleFormerGroup',
  input: NewPayment,
  serverOnly: true,
  ...inGroupExpenses,
  allow: ({ groupId, from, to }, tx) =>
    groupLeft(tx, groupId, tx.actor) && [from, to].includes(tx.actor) ? undefined : 'not_found',
  run(payment, tx) {
    const { groupId, expenseId, from, to, details } = payment;
    // Sent again after its answer was lost.
    if (expenseOf(tx, groupId, expenseId)?.data.addedBy === tx.actor) return;
    const owed = ledgerOf(tx, groupId).debts.find(
      (debt) => debt.from === from && debt.to === to && debt.currency === details.cost.currency,
    );
    return owed && details.cost.amount <= owed.amount ? addPayment(tx, payment) : 'more_than_owed';
  },
});
