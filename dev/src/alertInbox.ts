import type { Server } from '@friends/server/createServer';
import type { Notifier } from '@friends/server/notifications/Notifier';

export type AlertInbox = Notifier & { deliverThrough(sockets: Server['sockets']): void };

export const createAlertInbox = (): AlertInbox => ({ deliverThrough() {} });
