import { z } from 'zod';
import type { PersonId } from '../ids';
import { defineKind, type RowOf } from '../sync/row';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';

export const WayType = z.enum(['iban', 'pix', 'upi', 'paypal', 'venmo', 'revolut', 'own']);
export type WayType = z.infer<typeof WayType>;

/** One way to pay someone. Looser than `TypedWay`, so that a stricter check never locks what is stored. */
const Way = z.object({
  type: WayType,
  /** The IBAN, key, address, username or code. */
  account: z.string(),
  /** The holder's, or what an own code is called. */
  name: z.string().optional(),
  bic: z.string().optional(),
  city: z.string().optional(),
});
export type Way = z.infer<typeof Way>;

const Ways = z.object({ ways: z.array(Way) });

/** In the person's own main space, under their id. It holds at most one way of each type. */
export const PayTo = defineKind({ name: 'payTo', schema: Ways, sealed: true });

/** Its copy in the main space of each group that they share it with. */
export const SharedPayTo = defineKind({ name: 'sharedPayTo', schema: Ways, sealed: true });

export const ownWays = (reader: Reader, me: PersonId): Way[] =>
  reader.get(PayTo, mainSpace(me), me)?.data.ways ?? [];

export function copyOf(
  reader: Reader,
  groupId: string,
  personId: string,
): RowOf<typeof SharedPayTo> | undefined {
  return reader.get(SharedPayTo, mainSpace(groupId), personId);
}
