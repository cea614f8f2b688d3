import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { Uuid } from '../ids';
import { Address, Channel, Code } from '../signIn/endpoints';

export interface SignedInDevice {
  id: string;
  name: string;
  signedInAt: number;
  lastSeenAt: number;
  isThisOne: boolean;
}

export interface Account {
  email: string | null;
  /** With spaces, for reading. */
  phone: string | null;
  /** False on a server without an SMS gateway. */
  sendsToPhones: boolean;
  /** This one first, then the most recently seen. */
  devices: SignedInDevice[];
}

export const accountEndpoint = defineEndpoint('/api/account', z.object({})).answers<Account>();

/** What being signed in is not enough for, since a device can be borrowed. */
export const AccountChange = z.enum(['setEmail', 'setPhone', 'removeEmail', 'removePhone', 'deleteAccount']);
export type AccountChange = z.infer<typeof AccountChange>;

export const SETTING = { email: 'setEmail', phone: 'setPhone' } as const;
export const REMOVING = { email: 'removeEmail', phone: 'removePhone' } as const;

/** `via` is which of the account's own addresses gets the code. */
const Confirmation = z.object({ change: AccountChange, via: Channel });

export const requestConfirmationEndpoint = defineEndpoint(
  '/api/account/request-confirmation',
  Confirmation,
).answers<null>();

/** The permit allows that one change, from this device, for a short while. */
export const confirmEndpoint = defineEndpoint(
  '/api/account/confirm',
  Confirmation.extend({ code: Code }),
).answers<{ permit: string }>();

const Permitted = z.object({ permit: z.string().max(500) });

export const requestAddressCodeEndpoint = defineEndpoint(
  '/api/account/request-address-code',
  Permitted.extend(Address.shape),
).answers<null>();

export const setAddressEndpoint = defineEndpoint(
  '/api/account/set-address',
  Permitted.extend({ ...Address.shape, code: Code }),
).answers<null>();

export const removeAddressEndpoint = defineEndpoint(
  '/api/account/remove-address',
  Permitted.extend({ channel: Channel }),
).answers<null>();

export const deleteAccountEndpoint = defineEndpoint('/api/account/delete', Permitted).answers<null>();

/** Without `deviceId`, every device but the caller. */
export const signOutOthersEndpoint = defineEndpoint(
  '/api/account/sign-out-others',
  z.object({ deviceId: Uuid.optional() }),
).answers<null>();

/** A GET that gives a zip of all that is the caller's. */
export const DOWNLOAD_PATH = '/api/account/download';
export const DOWNLOAD_NAME = 'My Friend Group Social data.zip';
export const DOWNLOADS_PER_HOUR = 3;

/** Asked first, because a browser tells a page nothing of a download that is refused. */
export const mayDownloadEndpoint = defineEndpoint('/api/account/may-download', z.object({})).answers<null>();
