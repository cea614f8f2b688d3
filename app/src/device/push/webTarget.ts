import type { WebTarget } from '@friends/core/notifications/endpoints';

/** What the service worker tells a tab. */
export type WorkerNote = { type: 'open'; path: string } | { type: 'queued' };

export function targetOf(subscription: PushSubscription): WebTarget {
  const { p256dh = '', auth = '' } = subscription.toJSON().keys ?? {};
  return { service: 'web', endpoint: subscription.endpoint, keys: { p256dh, auth } };
}
