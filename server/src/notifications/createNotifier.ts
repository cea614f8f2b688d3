import type { ExpoTarget, WebTarget } from '@friends/core/notifications/endpoints';
import type { Settings } from '../settings';
import { createExpoNotifier } from './expoNotifier';
import type { Delivery, Notifier } from './Notifier';
import { deriveVapidKeys } from './vapidKeys';
import { createWebNotifier } from './webNotifier';

const isForExpo = (delivery: Delivery): delivery is Delivery<ExpoTarget> =>
  delivery.target.service === 'expo';
const isForWeb = (delivery: Delivery): delivery is Delivery<WebTarget> => delivery.target.service === 'web';

export function createNotifier({ secret, push }: Settings): Notifier {
  const expo = createExpoNotifier({ accessToken: push.expoAccessToken });
  const web = createWebNotifier({ keys: deriveVapidKeys(secret), contact: push.contact });
  return {
    send: (deliveries) =>
      deliveries.every(isForExpo) ? expo.send(deliveries) : web.send(deliveries.filter(isForWeb)),
    receipts: expo.receipts,
  };
}
