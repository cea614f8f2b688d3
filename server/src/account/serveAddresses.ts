import {
  type AccountChange,
  confirmEndpoint,
  removeAddressEndpoint,
  REMOVING,
  requestAddressCodeEndpoint,
  requestConfirmationEndpoint,
  setAddressEndpoint,
  SETTING,
} from '@friends/core/account/endpoints';
import type { Channel } from '@friends/core/signIn/endpoints';
import { errorCode } from '../errorCode';
import { ApiFailure } from '../http/ApiFailure';
import { serve } from '../http/serve';
import type { Services } from '../Services';
import { readRecipient, type Recipient } from '../signIn/recipient';
import type { Confirmations, Owner } from './confirmations';

const UNIQUE_VIOLATION = '23505';

/** A removal is confirmed through the address that stays, which proves that the person can still sign in. */
function ownAddress(owner: Owner, change: AccountChange, via: Channel): Recipient {
  const address = owner[via];
  if (!address || change === REMOVING[via]) throw new ApiFailure('invalid');
  return { channel: via, address };
}

export function serveAddresses({ http, db }: Services, confirmations: Confirmations): void {
  async function store(owner: Owner, channel: Channel, address: string | null): Promise<null> {
    // Only over the addresses that the permit was for, in case two changes arrive together.
    const { numUpdatedRows } = await db
      .updateTable('accounts')
      .set({ [channel]: address })
      .where('person', '=', owner.personId)
      .where('email', 'is not distinct from', owner.email)
      .where('phone', 'is not distinct from', owner.phone)
      .executeTakeFirstOrThrow()
      .catch((error: unknown) => {
        throw errorCode(error) === UNIQUE_VIOLATION ? new ApiFailure('address_taken') : error;
      });
    if (numUpdatedRows === 0n) throw new ApiFailure('confirm_again');
    return null;
  }

  serve(http, requestConfirmationEndpoint, async ({ change, via }, request) => {
    const owner = await confirmations.ownerOf(request);
    await confirmations.send(owner, ownAddress(owner, change, via), change);
    return null;
  });

  serve(http, confirmEndpoint, async ({ change, via, code }, request) => {
    const owner = await confirmations.ownerOf(request);
    await confirmations.redeem(owner, ownAddress(owner, change, via), change, code);
    return { permit: await confirmations.permit(owner, change) };
  });

  // Whether another account has the address shows only once its code has been given.
  serve(http, requestAddressCodeEndpoint, async (input, request) => {
    const owner = await confirmations.permittedOwner(request, SETTING[input.channel], input.permit);
    const to = readRecipient(input);
    if (to.address === owner[to.channel]) throw new ApiFailure('same_address');
    await confirmations.send(owner, to, 'newAddress');
    return null;
  });

  serve(http, setAddressEndpoint, async (input, request) => {
    const owner = await confirmations.permittedOwner(request, SETTING[input.channel], input.permit);
    const to = readRecipient(input);
    await confirmations.redeem(owner, to, 'newAddress', input.code);
    return store(owner, to.channel, to.address);
  });

  serve(http, removeAddressEndpoint, async ({ channel, permit }, request) =>
    store(await confirmations.permittedOwner(request, REMOVING[channel], permit), channel, null),
  );
}
