import type { Alert } from '@friends/core/notifications/alert';
import type { PushTarget } from '@friends/core/notifications/endpoints';
import { DAY, SECOND } from '@friends/core/time/durations';

/** How long a push service keeps an alert for a device that is off. */
export const KEEP_SECONDS = DAY / SECOND;
export const PUSH_TIMEOUT_MS = 10 * SECOND;

export interface Delivery<Target extends PushTarget = PushTarget> {
  deviceId: string;
  target: Target;
  alert: Alert;
}

export interface Ticket {
  /** `failed` may work later and `refused` won't. `gone`: the target no longer exists. */
  status: 'sent' | 'failed' | 'refused' | 'gone';
  /** For the log, so a code and never the service's own words. */
  reason?: string;
  /** Set if the service tells only later whether the device is still there. */
  receiptId?: string;
}

export interface Notifier<Target extends PushTarget = PushTarget> {
  /** One ticket for each. They are all for one push service, and a device's must leave in this order. */
  send(deliveries: readonly Delivery<Target>[]): Promise<Ticket[]>;
  /** By receipt id, without those that are not known yet. */
  receipts?(ids: string[]): Promise<Map<string, Ticket>>;
}
