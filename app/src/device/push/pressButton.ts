import { createCall } from '@friends/client/call';
import type { Entry } from '@friends/client/Outbox';
import type { ClientPorts } from '@friends/client/ports';
import { SIGNED_IN_KEY, StoreKeys, UNTOLD_SIGN_OUT_KEY } from '@friends/client/storeKeys';
import { ACT_PATH, type Alert } from '@friends/core/notifications/alert';
import type { actEndpoint } from '@friends/core/notifications/endpoints';
import type { Envelope } from '@friends/core/sync/wire';
import { v5 as uuidOf } from 'uuid';
import { WAITING_TAG } from './shownAlert';

export type ButtonPorts = Pick<ClientPorts, 'store' | 'network' | 'vault' | 'clock'>;

export interface Press {
  alert: Alert;
  button: string;
  text?: string;
}

// By its path alone, which keeps the schema library out of the service worker.
const endpoint = { path: ACT_PATH } as typeof actEndpoint;

/**
 * Runs a button's command, with or without the app. It goes into the outbox first, as another tab's would,
 * so the app sends it if this can't, and keeps it under Not sent if it is refused.
 * Returns an alert to show if it was not carried out.
 */
export async function pressButton(ports: ButtonPorts, press: Press): Promise<Alert | undefined> {
  const { alert, text } = press;
  const { personId } = alert;
  const envelope = envelopeOf(press, ports.clock.now());
  if (!envelope) return undefined;
  // After signing out offline, the token lingers until the server has been told.
  if (await ports.store.transact((tx) => tx.get(UNTOLD_SIGN_OUT_KEY)).catch(() => undefined))
    return undefined;

  const isKept = await keep(ports, alert, envelope).catch(() => false);
  const token = (await ports.vault?.read().catch(() => null)) ?? null;
  const sent = await createCall(ports.network, { personId, token })(endpoint, envelope);
  if (sent.ok && !sent.value.refusal) {
    await ports.store
      .transact((tx) => tx.delete(new StoreKeys(personId).command(envelope.id)))
      .catch(() => undefined);
    return undefined;
  }

  const isWaiting = isKept && !sent.ok;
  return {
    id: envelope.id,
    tag: isWaiting ? WAITING_TAG : envelope.id,
    at: envelope.at,
    personId,
    kind: alert.kind,
    title: isWaiting ? 'Not sent yet. Open the app to send it.' : 'Not sent',
    body: text ?? alert.body,
    path: isKept && sent.ok ? '/not-sent' : alert.path,
  };
}

/** The same press always has the same id, and the server runs an id once. Another text is another press. */
function envelopeOf({ alert, button, text }: Press, at: number): Envelope | undefined {
  const action = alert.buttons?.actions[button];
  if (!action || (action.textField && !text?.trim())) return undefined;
  const id = uuidOf(JSON.stringify([alert.id, alert.personId, button, text]), uuidOf.URL);
  const input = { ...action.input };
  if (action.textField) input[action.textField] = text;
  if (action.idField) input[action.idField] = id;
  return { id, name: action.command, input, at };
}

function keep({ store }: ButtonPorts, { personId }: Alert, envelope: Envelope): Promise<boolean> {
  const key = new StoreKeys(personId).command(envelope.id);
  const entry: Entry = { ...envelope, order: envelope.at };
  return store.transact(async (tx) => {
    if ((await tx.get(SIGNED_IN_KEY)) !== personId) return false;
    if (!(await tx.get(key))) await tx.put([[key, JSON.stringify(entry)]]);
    return true;
  });
}
