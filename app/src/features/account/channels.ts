import type { Account } from '@friends/core/account/endpoints';
import { Channel } from '@friends/core/signIn/endpoints';

export const CHANNEL_NAMES = { email: 'e-mail address', phone: 'phone number' };

export const channelIn = (params: { channel: string }): Channel =>
  Channel.catch('email').parse(params.channel);

export const canSendTo = (account: Account, channel: Channel): boolean =>
  channel === 'email' || account.sendsToPhones;

/** Where a code can reach the account's owner. */
export function waysToConfirm(account: Account): Channel[] {
  return Channel.options.filter((channel) => account[channel] && canSendTo(account, channel));
}
