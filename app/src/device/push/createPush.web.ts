import { webPushKeyEndpoint } from '@friends/core/notifications/endpoints';
import type { PushPermission, PushServices } from './services';
import { targetOf, type WorkerNote } from './webTarget';

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  granted: 'granted',
  default: 'unasked',
  denied: 'blocked',
};

/** The service worker shows the alerts and runs their buttons. */
export function createPush(): PushServices | undefined {
  if (!('serviceWorker' in navigator)) return undefined;
  if ('PushManager' in window && 'Notification' in window) return browserPush;
  // Only Apple's browsers have `standalone`.
  return 'standalone' in navigator && !navigator.standalone ? beforeInstall : undefined;
}

const browserPush: PushServices = {
  permission: async () => PERMISSIONS[Notification.permission],
  ask: async () => PERMISSIONS[await Notification.requestPermission()],

  async subscribe(call) {
    const answer = await call(webPushKeyEndpoint, {});
    if (!answer.ok) throw new Error(answer.error);
    const { pushManager } = await navigator.serviceWorker.ready;
    const options = { userVisibleOnly: true, applicationServerKey: answer.value.key };
    const subscription = await pushManager.subscribe(options).catch(async (error: unknown) => {
      const hadOtherKey = error instanceof DOMException && error.name === 'InvalidStateError';
      if (!hadOtherKey) throw error;
      await unsubscribe();
      return pushManager.subscribe(options);
    });
    return targetOf(subscription);
  },

  unsubscribe,

  listen(listener) {
    const hear = ({ data }: MessageEvent<WorkerNote>): void => {
      if (data.type === 'open') listener.onOpen(data.path);
      if (data.type === 'queued') listener.onQueued();
    };
    navigator.serviceWorker.addEventListener('message', hear);
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },

  clear: (tag) => closeNotifications(tag).catch(() => undefined),
};

const beforeInstall: PushServices = {
  ...browserPush,
  permission: async () => 'needsInstall',
  ask: async () => 'needsInstall',
};

async function unsubscribe(): Promise<void> {
  const { pushManager } = await navigator.serviceWorker.ready;
  await (await pushManager.getSubscription())?.unsubscribe();
}

async function closeNotifications(tag: string | undefined): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  for (const notification of (await registration?.getNotifications({ tag })) ?? []) notification.close();
}
