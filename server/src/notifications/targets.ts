import { createHash } from 'node:crypto';
import type { PushTarget } from '@friends/core/notifications/endpoints';
import type { Kysely } from 'kysely';
import type { Tables } from '../database/tables';
import type { Caller } from '../signIn/devices';

/** Names a target in few bytes, and without being enough to send to it. */
export function addressOf(target: PushTarget): string {
  return createHash('sha256')
    .update(target.service === 'expo' ? target.token : target.endpoint)
    .digest('base64url');
}

/** A phone or browser keeps its address when someone else signs in, so whoever had it loses it. */
export async function setTarget(
  db: Kysely<Tables>,
  { deviceId, personId }: Caller,
  target: PushTarget | null,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    // Two tabs may register at once.
    await tx.selectFrom('devices').select('id').where('id', '=', deviceId).forUpdate().execute();
    await tx.deleteFrom('push_targets').where('device', '=', deviceId).execute();
    if (!target) return;
    const row = { device: deviceId, person: personId, address: addressOf(target), target };
    await tx
      .insertInto('push_targets')
      .values(row)
      .onConflict((conflict) => conflict.column('address').doUpdateSet(row))
      .execute();
  });
}

export interface GoneTarget {
  deviceId: string;
  address: string;
}

/** Leaves a device that has registered another address since, and an address that a new install has taken. */
export async function dropTargets(db: Kysely<Tables>, gone: readonly GoneTarget[]): Promise<void> {
  for (const [deviceId, address] of new Map(gone.map((each) => [each.deviceId, each.address])))
    await db
      .deleteFrom('push_targets')
      .where('device', '=', deviceId)
      .where('address', '=', address)
      .execute();
}
