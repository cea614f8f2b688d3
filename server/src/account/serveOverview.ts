import { accountEndpoint, signOutOthersEndpoint } from '@friends/core/account/endpoints';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import { serve } from '../http/serve';
import type { Services } from '../Services';
import type { Confirmations } from './confirmations';

/** An account's addresses and devices, and signing those out. */
export function serveOverview(
  { http, db, devices, codeSender }: Services,
  confirmations: Confirmations,
): void {
  serve(http, accountEndpoint, async (_input, request) => {
    const { personId, deviceId, email, phone } = await confirmations.ownerOf(request);
    const rows = await db
      .selectFrom('devices')
      .selectAll()
      .where('person', '=', personId)
      .orderBy((row) => row('id', '=', deviceId), 'desc')
      .orderBy('last_seen_at', 'desc')
      .execute();
    const signedIn = rows.map(({ id, name, created_at, last_seen_at }) => ({
      id,
      name,
      signedInAt: created_at.getTime(),
      lastSeenAt: last_seen_at.getTime(),
      isThisOne: id === deviceId,
    }));
    return {
      email,
      phone: phone && formatIncompletePhoneNumber(phone),
      sendsToPhones: codeSender.sendsToPhones,
      devices: signedIn,
    };
  });

  serve(http, signOutOthersEndpoint, async ({ deviceId }, request) => {
    const caller = await devices.authenticate(request);
    const others = db
      .deleteFrom('devices')
      .where('person', '=', caller.personId)
      .where('id', '<>', caller.deviceId)
      .returning('id');
    const revoked = await (deviceId ? others.where('id', '=', deviceId) : others).execute();
    for (const { id } of revoked) devices.cutOff(id);
    return null;
  });
}
