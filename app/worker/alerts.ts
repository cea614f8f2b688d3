import { type Alert, BUTTON_SETS, PUSH_TARGET_PATH } from '@friends/core/notifications/alert';
import { systemClock } from '@friends/core/time/clock';
import pLimit from 'p-limit';
import { createIndexedDbStore } from '../src/device/indexedDbStore';
import { createNetwork } from '../src/device/network';
import { pressButton } from '../src/device/push/pressButton';
import { addTo, bodyOf, isShownIn, type ShownAlert } from '../src/device/push/shownAlert';
import { targetOf, type WorkerNote } from '../src/device/push/webTarget';

declare const self: ServiceWorkerGlobalScope;

// Not in every browser, and so not in the language's types.
declare global {
  interface NotificationOptions {
    actions?: { action: string; title: string; type: 'text' | 'button'; placeholder?: string }[];
    renotify?: boolean;
    timestamp?: number;
  }
  interface NotificationEvent {
    reply?: string | null;
  }
}

const ports = {
  store: createIndexedDbStore('friends'),
  network: createNetwork(location.origin, (url) => new WebSocket(url)),
  clock: systemClock,
};

// Showing reads what is shown first, so two alerts at once would lose a line.
const inTurn = pLimit(1);

/** Also for a push that came twice, since Safari ends a subscription whose pushes show nothing. */
async function show(alert: Alert): Promise<void> {
  const [sameTag] = await self.registration.getNotifications({ tag: alert.tag });
  const before: ShownAlert | undefined = sameTag?.data;
  const shown = addTo(before, alert);
  const { title, tag, at, buttons } = shown.alert;
  await self.registration.showNotification(title, {
    tag,
    body: bodyOf(shown),
    data: shown,
    icon: '/icons/192.png',
    timestamp: at,
    renotify: !isShownIn(before, alert),
    actions: (buttons && BUTTON_SETS[buttons.set])?.map(({ name, label, placeholder }) => ({
      action: name,
      title: label,
      type: placeholder ? 'text' : 'button',
      placeholder,
    })),
  });
}

/** The one used last comes first. */
const openTabs = (): Promise<readonly WindowClient[]> =>
  self.clients.matchAll({ type: 'window', includeUncontrolled: true });

async function open(path: string): Promise<void> {
  const [tab] = await openTabs();
  tab?.postMessage({ type: 'open', path } satisfies WorkerNote);
  await (tab ? tab.focus() : self.clients.openWindow(path));
}

async function respond({ notification, action: button, reply }: NotificationEvent): Promise<void> {
  const { alert }: ShownAlert = notification.data;
  const action = alert.buttons?.actions[button];
  notification.close();
  // Where a notification can't hold a text field, Reply is a plain button.
  if (!action || (action.textField && !reply)) return open(alert.path);
  const failure = await pressButton(ports, { alert, button, text: reply ?? undefined });
  for (const tab of await openTabs()) tab.postMessage({ type: 'queued' } satisfies WorkerNote);
  if (failure) await inTurn(show, failure);
}

async function renew({ oldSubscription, newSubscription }: PushSubscriptionChangeEvent): Promise<void> {
  const subscription =
    newSubscription ??
    (oldSubscription && (await self.registration.pushManager.subscribe(oldSubscription.options)));
  if (subscription) await ports.network.post(PUSH_TARGET_PATH, { target: targetOf(subscription) }, null);
}

self.addEventListener('push', (event) => event.waitUntil(inTurn(show, event.data?.json())));
self.addEventListener('notificationclick', (event) => event.waitUntil(respond(event)));
self.addEventListener('pushsubscriptionchange', (event) => event.waitUntil(renew(event)));
