import type { ApiError } from '@friends/core/api/endpoint';
import {
  discoveryStateEndpoint,
  MAX_BOOK_NUMBERS,
  removeContactsEndpoint,
  shareContactsEndpoint,
} from '@friends/core/discovery/numbers';
import { useEffect, useEffectEvent, useState } from 'react';
import type { AddressBook } from '../../device/contacts/services';
import { useClient, useDevice, useSession } from '../../session/contexts';
import { showToast } from '../../ui/toast';
import { wordError } from '../../wording/errors';
import { type CheckedContact, inOrder, numbersOf, withFindings } from './checkedContacts';
import { useDiscoveryState } from './useDiscoveryState';

const SHARED_HERE = 'contactsSharedHere';

const FAILURES: Partial<Record<ApiError, string>> = {
  too_large: `At most ${MAX_BOOK_NUMBERS} numbers can be shared.`,
  too_many_requests: 'Contacts were checked many times just now. Try again in an hour.',
};

export interface Contacts {
  /** How many numbers the server keeps, from any device. */
  bookSize: number;
  checked: { contacts: CheckedContact[]; isWhole: boolean } | undefined;
  status: 'opening' | 'idle' | 'checking' | 'denied';
  failure: string | undefined;
  share: () => void;
  remove: () => void;
}

/** Names and findings are held only while the screen is open. */
export function useContacts(): Contacts {
  const { call } = useClient();
  const { local, personId } = useSession();
  const { contacts: device, locale, onWake } = useDevice();
  const state = useDiscoveryState();
  const [checked, setChecked] = useState<Contacts['checked']>();
  const [status, setStatus] = useState<Contacts['status']>(
    device && local.get(SHARED_HERE) ? 'opening' : 'idle',
  );
  const [failure, setFailure] = useState<string>();

  async function send({ contacts, isWhole }: AddressBook): Promise<void> {
    const numbers = numbersOf(contacts);
    const result = await call(shareContactsEndpoint, { numbers, isWhole, region: locale.region });
    if (!result.ok) return setFailure(FAILURES[result.error] ?? wordError(result.error));
    const findings = new Map(numbers.map((number, index) => [number, result.value[index] ?? null]));
    const fresh = withFindings(contacts, findings, personId);
    setChecked((before) => ({
      isWhole,
      contacts: inOrder(isWhole ? fresh : [...(before?.contacts ?? []), ...fresh]),
    }));
    void local.set(SHARED_HERE, 'yes');
    state.askAgain();
  }

  async function share(): Promise<void> {
    setFailure(undefined);
    setStatus('checking');
    const reading = checked?.isWhole === false ? device?.readMore() : device?.read();
    const book = await reading?.catch(() => setFailure('Your contacts didn’t open. Try again.'));
    if (typeof book === 'object') await send(book);
    setStatus(book === 'denied' ? 'denied' : 'idle');
  }

  async function remove(): Promise<void> {
    const result = await call(removeContactsEndpoint, {});
    showToast(result.ok ? 'Contacts removed from the server' : wordError(result.error));
    if (!result.ok) return;
    setChecked(undefined);
    void local.set(SHARED_HERE, undefined);
    state.askAgain();
  }

  // The server is asked first, so that contacts that were removed on another device stay removed.
  const refreshIfShared = useEffectEvent(async (isAllowed: boolean) => {
    const now = isAllowed ? await call(discoveryStateEndpoint, {}) : undefined;
    if (now?.ok && now.value.bookSize > 0) return share();
    if (now?.ok === false) setFailure(wordError(now.error));
    setStatus('idle');
  });
  const shareIfAllowed = useEffectEvent(async (isAllowed: boolean) => {
    if (isAllowed) await share();
  });
  useEffect(() => {
    if (status === 'opening') void device?.isAllowed().then((isAllowed) => refreshIfShared(isAllowed));
    if (status !== 'denied') return undefined;
    return onWake(() => void device?.isAllowed().then((isAllowed) => shareIfAllowed(isAllowed)));
  }, [device, onWake, status]);

  return {
    bookSize: state.value?.bookSize ?? 0,
    checked,
    status,
    failure,
    share: () => void share(),
    remove: () => void remove(),
  };
}
