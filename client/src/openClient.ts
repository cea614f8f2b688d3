import { PersonId } from '@friends/core/ids';
import { signInStateEndpoint, signOutEndpoint, verifyCodeEndpoint } from '@friends/core/signIn/endpoints';
import { signal } from '@preact/signals-core';
import { createCall, type Credentials } from './call';
import type { OpenSession } from './openSession';
import type { ClientPorts } from './ports';
import { SIGNED_IN_KEY, StoreKeys, under } from './storeKeys';
import type { Call, Client } from './types';

/** Handed in, so that someone who is not signed in loads neither the sync engine nor the features. */
export type SessionOpener = (
  ports: ClientPorts,
  credentials: Credentials,
  call: Call,
) => Promise<OpenSession>;

/** Keeps track of who is signed in on this device. Resolves without waiting for the network. */
export async function openClient(ports: ClientPorts, openSession: SessionOpener): Promise<Client> {
  const { store, vault, network } = ports;
  const session = signal<OpenSession | null>(null);
  const signedOutCall = createCall(network, null);
  let call = signedOutCall;
  let isClosed = false;

  async function open(credentials: Credentials): Promise<void> {
    const signedInCall = createCall(network, credentials, () => {
      if (call === signedInCall) void end().then(followCookie, () => {});
    });
    call = signedInCall;
    const opened = await openSession(ports, credentials, signedInCall);
    if (isClosed || call !== signedInCall) return opened.close();
    session.peek()?.close();
    session.value = opened;
  }

  async function begin(credentials: Credentials): Promise<void> {
    await vault?.write(credentials.token);
    await store.transact((tx) => tx.put([[SIGNED_IN_KEY, credentials.personId]]));
    await open(credentials);
  }

  /** Unsent commands stay, for when the same person signs in again. */
  async function end(): Promise<void> {
    const ended = session.peek();
    if (!ended) return;
    ended.close();
    call = signedOutCall;
    session.value = null;
    const keys = new StoreKeys(ended.personId);
    await store.transact(async (tx) => {
      // Another tab may have signed someone else in already.
      if ((await tx.get(SIGNED_IN_KEY)) === ended.personId) await tx.delete(SIGNED_IN_KEY);
      await tx.deleteRange(under(keys.replica));
    });
    await vault?.write(null);
  }

  /** A browser may hold a cookie that this tab knows nothing of. Asking also renews it. */
  async function followCookie(): Promise<void> {
    if (vault) return;
    const state = await signedOutCall(signInStateEndpoint, {});
    const personId = state.ok && state.value.personId;
    if (personId && call === signedOutCall) await begin({ personId, token: null });
  }

  const personId = PersonId.safeParse(await store.transact((tx) => tx.get(SIGNED_IN_KEY))).data;
  if (personId) await open({ personId, token: (await vault?.read()) ?? null });
  void followCookie();

  return {
    session,
    call: (endpoint, input) => call(endpoint, input),
    newId: () => ports.newId(),
    async signIn(attempt) {
      const keepIn = vault ? 'vault' : 'cookie';
      const verified = await signedOutCall(verifyCodeEndpoint, {
        ...attempt,
        deviceName: ports.deviceName,
        keepIn,
      });
      if (!verified.ok) return verified;
      await begin(verified.value);
      return { ok: true, value: null };
    },
    async signOut() {
      const current = session.peek();
      if (!current) return { ok: true, value: null };
      await current.uploads.abandonAll();
      const revoked = await call(signOutEndpoint, {});
      if (!revoked.ok && revoked.error !== 'signed_out') return revoked;
      await end();
      const { outbox, local } = new StoreKeys(current.personId);
      await store.transact(async (tx) => {
        for (const part of [outbox, local]) await tx.deleteRange(under(part));
      });
      await current.uploads.wipe();
      return { ok: true, value: null };
    },
    async close() {
      isClosed = true;
      session.peek()?.close();
      // Transactions run in order, so this one ends after every write before it.
      await store.transact(async () => {});
    },
  };
}
