import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { type AgentOptions, request } from 'node:https';
import type { WebTarget } from '@friends/core/notifications/endpoints';
import { HOUR } from '@friends/core/time/durations';
import { LRUCache } from 'lru-cache';
import { type RequestFilteringAgentOptions, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { generateRequestDetails, getVapidHeaders } from 'web-push';
import { errorCode } from '../errorCode';
import { type Delivery, KEEP_SECONDS, type Notifier, PUSH_TIMEOUT_MS, type Ticket } from './Notifier';
import type { VapidKeys } from './vapidKeys';

interface WebPushOptions {
  keys: VapidKeys;
  contact: string;
  timeoutMs?: number;
  connection?: AgentOptions & RequestFilteringAgentOptions;
}

export function createWebNotifier({
  keys,
  contact,
  timeoutMs = PUSH_TIMEOUT_MS,
  connection,
}: WebPushOptions): Notifier<WebTarget> {
  // A device names its own endpoint, so this agent refuses every address that is not public.
  const agent = new RequestFilteringHttpsAgent({ keepAlive: true, maxSockets: 50, ...connection });
  // A signature lasts twelve hours.
  const signatures = new LRUCache<string, string>({
    max: 100,
    ttl: 6 * HOUR,
    memoMethod: (origin) =>
      getVapidHeaders(origin, contact, keys.publicKey, keys.privateKey, 'aes128gcm').Authorization,
  });

  // Not the library's `sendNotification`, which reads an answer of any size for any length of time.
  async function post({ target, alert }: Delivery<WebTarget>): Promise<Ticket> {
    const { endpoint, method, headers, body } = generateRequestDetails(target, JSON.stringify(alert), {
      TTL: KEEP_SECONDS,
      urgency: 'high',
      headers: { Authorization: signatures.memo(new URL(target.endpoint).origin) },
    });
    const posting = request(endpoint, { method, headers, agent, signal: AbortSignal.timeout(timeoutMs) });
    // It can still fail once its status is in, and an error that nobody hears ends the process.
    posting.on('error', () => {}).end(body);
    const [response] = (await once(posting, 'response')) as [IncomingMessage];
    return ticketOf(response.resume().statusCode ?? 0);
  }

  return {
    send(deliveries) {
      const latest = new Map<string, Promise<Ticket>>();
      return Promise.all(
        deliveries.map((delivery) => {
          // Behind one that failed, a device's other alerts fail at once and are tried again with it.
          const ticket = Promise.resolve(latest.get(delivery.deviceId))
            .then((before) =>
              before?.status === 'failed' || before?.status === 'gone' ? before : post(delivery),
            )
            .catch((error: unknown): Ticket => ({ status: 'failed', reason: errorCode(error) }));
          latest.set(delivery.deviceId, ticket);
          return ticket;
        }),
      );
    },
  };
}

function ticketOf(status: number): Ticket {
  if (status >= 200 && status < 300) return { status: 'sent' };
  if (status === 404 || status === 410) return { status: 'gone' };
  return { status: status === 429 || status >= 500 ? 'failed' : 'refused', reason: String(status) };
}
