import { z } from 'zod';
import { recordActivity } from '../activity/rows';
import { derivedId } from '../derivedId';
import { InGroup, mayActFor } from '../groups/access';
import { speakersFor } from '../groups/rows';
import { PersonId, Uuid } from '../ids';
import type { Refusal } from '../refusal';
import { defineCommand } from '../sync/command';
import type { Reader } from '../sync/source';
import { homeOf, mainSpace } from '../sync/space';
import type { Transaction } from '../sync/transaction';
import { inMenu, NamedDish, type OfDish } from './access';
import { ensureDish } from './dishes';
import { MAX_DISH_REQUESTS } from './limits';
import { DishRequest, type DishRequestRow } from './rows';
import { sweepLater } from './sweep';
import { type Asking, askingOf, askingsIn, openAskings } from './views';

const OfRequest = InGroup.extend({ requestId: Uuid });

const askersOf = (reader: Reader, { request, person }: Asking): PersonId[] => [
  ...new Set([request.data.askedBy, ...speakersFor(reader, homeOf(request.space), [person.id])]),
];

/** Everyone's open ones, and the answers to those of me and my children until the meal is eaten. Latest first. */
export const askingsFor = (reader: Reader, groupId: string, me: PersonId, today: string): Asking[] =>
  askingsIn(reader, groupId)
    .filter(
      (asking) =>
        asking.isOpen ||
        ((asking.meal?.data.date ?? today) >= today && askersOf(reader, asking).includes(me)),
    )
    .sort((a, b) => b.request.seq - a.request.seq);

function answer(tx: Transaction, asking: Asking, changes: Partial<DishRequestRow['data']>): void {
  const { request } = asking;
  tx.update(DishRequest, request, changes);
  tx.tell('dishRequestAnswered', DishRequest, request.space, request.id, askersOf(tx, asking));
}

export function grantRequests(tx: Transaction, { groupId, dishId }: OfDish, mealId: string): void {
  for (const asking of askingsIn(tx, groupId, dishId))
    if (!asking.meal) answer(tx, asking, { mealId, declined: null });
}

export const requestDish = defineCommand({
  name: 'requestDish',
  input: NamedDish.extend({ personId: PersonId.optional() }),
  ...inMenu,
  run(input, tx): Refusal | void {
    const { groupId, dishId, personId = tx.actor } = input;
    if (!mayActFor(tx, groupId, tx.actor, personId)) return 'not_allowed';
    const refusal = ensureDish(tx, input);
    if (refusal || openAskings(tx, groupId, dishId).some(({ person }) => person.id === personId))
      return refusal;
    if (openAskings(tx, groupId).length >= MAX_DISH_REQUESTS) return 'too_many_dish_requests';
    const id = derivedId(dishId, personId);
    tx.put(DishRequest, mainSpace(groupId), { id, parent: dishId, data: { personId, askedBy: tx.actor } });
    recordActivity(tx, groupId, { type: 'dishRequested', subjectId: id });
  },
});

/** Or takes that back. Planning the dish wins over it, whichever comes first. */
export const declineDishRequest = defineCommand({
  name: 'declineDishRequest',
  input: OfRequest.extend({ isDeclined: z.boolean() }),
  ...inMenu,
  run({ groupId, requestId, isDeclined }, tx): Refusal | void {
    const asking = askingOf(tx, groupId, requestId);
    if (!asking) return 'not_found';
    if (!isDeclined) tx.update(DishRequest, asking.request, { declined: null });
    else if (asking.isOpen) answer(tx, asking, { mealId: null, declined: { by: tx.actor, at: tx.now } });
    sweepLater(tx, groupId);
  },
});

export const withdrawDishRequest = defineCommand({
  name: 'withdrawDishRequest',
  input: OfRequest,
  ...inMenu,
  run({ groupId, requestId }, tx): Refusal | void {
    const asking = askingOf(tx, groupId, requestId);
    if (!asking) return;
    if (!mayActFor(tx, groupId, tx.actor, asking.person.id)) return 'not_allowed';
    tx.remove(DishRequest, asking.request);
  },
});
