import type { Server } from '@friends/server/createServer';
import type { Delivery, Notifier } from '@friends/server/notifications/Notifier';

const KEPT = 1000;

export interface AlertInbox extends Notifier {
  /** The latest, oldest first. */
  readonly sent: Delivery[];
  deliverThrough(sockets: Server['sockets']): void;
}

/** Stands in for the push services: it keeps each alert, and hands it to the device over its socket. */
export function createAlertInbox(): AlertInbox {
  const sent: Delivery[] = [];
  let sockets: Server['sockets'] | undefined;
  return {
    sent,
    deliverThrough: (given) => void (sockets = given),
    async send(deliveries) {
      for (const { deviceId, target, alert } of deliveries) {
        const message = { type: 'x-alert', alert } as const;
        sent.push({ deviceId, target, alert });
        sockets?.tell([alert.personId], message, deviceId);
      }
      sent.splice(0, sent.length - KEPT);
      return deliveries.map(() => ({ status: 'sent' }));
    },
  };
}
