import { randomUUID } from 'node:crypto';
import type { OfExpense } from '@friends/core/expenses/access';
import { addExpense, deleteExpense, editExpense, restoreExpense } from '@friends/core/expenses/commands';
import { convertExpenses } from '@friends/core/expenses/converting';
import { fewestPayments } from '@friends/core/expenses/fewestPayments';
import { ledgerOf } from '@friends/core/expenses/ledger';
import { editPayment, paymentIdsFor, recordPayment } from '@friends/core/expenses/payments';
import { type BillDetails, Expense } from '@friends/core/expenses/rows';
import { everyoneIn } from '@friends/core/groups/rows';
import { mainSpace } from '@friends/core/sync/space';
import { billOf } from '../harness/bills';
import { DINNER_DATE as date } from '../harness/circle';
import type { Move, Turn } from './Move';

function someBill({ device, groupId, random }: Turn): BillDetails {
  const people = everyoneIn(device.view, groupId).map(({ data }) => data.personId);
  return billOf('Pizza', 1 + random.below(5000), random.pick(people) ?? device.personId, people);
}

function someExpense({ device, groupId, random }: Turn): OfExpense {
  return {
    groupId,
    expenseId: random.pick(device.view.list(Expense, mainSpace(groupId)))?.id ?? randomUUID(),
  };
}

function edit(turn: Turn): void {
  const { cost, paidBy } = someBill(turn);
  const exact = { cost, split: { by: 'amounts' as const, parts: { [turn.device.personId]: cost.amount } } };
  const changes = turn.random.pick<Partial<BillDetails>>([{ cost }, { paidBy }, exact]) ?? {};
  turn.device.session.run(editExpense, { ...someExpense(turn), changes });
}

function convert(turn: Turn): void {
  const expenseIds = [someExpense(turn).expenseId, someExpense(turn).expenseId];
  const conversion = turn.random.pick([{ to: 'GBP', base: 'EUR', rate: '0.87' }, null]) ?? null;
  turn.device.session.run(convertExpenses, {
    groupId: turn.groupId,
    expenseIds,
    currency: 'EUR',
    conversion,
  });
}

function paySuggestion({ device, groupId, random }: Turn): void {
  const suggested = random.pick(fewestPayments(ledgerOf(device.view, groupId).debts));
  if (!suggested) return;
  const { from, to, ...cost } = suggested;
  const expenseId = paymentIdsFor(device.view, groupId, suggested)(cost);
  device.session.run(recordPayment, {
    groupId,
    expenseId,
    from,
    to,
    details: { cost, date },
    isSuggested: true,
  });
}

export const expenseMoves: Move[] = [
  [
    4,
    (turn) =>
      turn.device.session.run(addExpense, {
        groupId: turn.groupId,
        expenseId: randomUUID(),
        details: someBill(turn),
      }),
  ],
  [2, edit],
  [1, convert],
  [2, paySuggestion],
  [1, (turn) => turn.device.session.run(editPayment, { ...someExpense(turn), changes: { date } })],
  [1, (turn) => turn.device.session.run(deleteExpense, someExpense(turn))],
  [1, (turn) => turn.device.session.run(restoreExpense, someExpense(turn))],
];
