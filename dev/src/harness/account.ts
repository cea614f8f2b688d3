import {
  type AccountChange,
  accountEndpoint,
  confirmEndpoint,
  requestAddressCodeEndpoint,
  requestConfirmationEndpoint,
  setAddressEndpoint,
} from '@friends/core/account/endpoints';
import { readRecipient } from '@friends/server/signIn/recipient';
import type { CodeInbox } from '../codeInbox';
import { type Device, valueOf } from './Device';

export const newestCode = (inbox: CodeInbox, address: string | null): string =>
  inbox.codes.find(({ to }) => to === address)?.code ?? '';

/** Confirms a change through the account's e-mail address, and returns the permit for it. */
export async function permitFor(device: Device, inbox: CodeInbox, change: AccountChange): Promise<string> {
  const { call } = device.client;
  const { email } = valueOf(await call(accountEndpoint, {}));
  valueOf(await call(requestConfirmationEndpoint, { change, via: 'email' }));
  const code = newestCode(inbox, email);
  return valueOf(await call(confirmEndpoint, { change, via: 'email', code })).permit;
}

/** Gives the device's account a number with its country code, in place of any that it has. */
export async function addPhone(device: Device, inbox: CodeInbox, address: string): Promise<void> {
  const { call } = device.client;
  const given = { channel: 'phone', address, permit: await permitFor(device, inbox, 'setPhone') } as const;
  valueOf(await call(requestAddressCodeEndpoint, given));
  const code = newestCode(inbox, readRecipient(given).address);
  valueOf(await call(setAddressEndpoint, { ...given, code }));
}
