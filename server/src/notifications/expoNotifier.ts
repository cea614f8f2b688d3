import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from '@friends/core/collections';
import type { ExpoTarget } from '@friends/core/notifications/endpoints';
import { SECOND } from '@friends/core/time/durations';
import { Expo, type ExpoPushMessage, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { Agent } from 'undici';
import { z } from 'zod';
import { type Delivery, KEEP_SECONDS, type Notifier, PUSH_TIMEOUT_MS, type Ticket } from './Notifier';

const MOST_PER_SECOND = 600;
const PASSING_ERRORS = new Set(['MessageRateExceeded', 'ExpoError', 'ProviderError']);

const RequestError = z.object({ code: z.string().optional(), statusCode: z.int().optional() }).catch({});

const MixedProjects = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

interface ExpoOptions {
  accessToken?: string;
  timeoutMs?: number;
}

export function createExpoNotifier({
  accessToken,
  timeoutMs = PUSH_TIMEOUT_MS,
}: ExpoOptions): Required<Notifier<ExpoTarget>> {
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });

  async function sendChunk(messages: ExpoPushMessage[]): Promise<Ticket[]> {
    try {
      return (await expo.sendPushNotificationsAsync(messages)).map(ticketOf);
    } catch (error) {
      // One token from another build of the app makes Expo refuse them all, and say whose each is.
      const projects = Object.values(MixedProjects.safeParse(error).data?.details ?? {});
      const parts = groupBy(messages, ({ to }) =>
        projects.findIndex((tokens) => tokens.includes(String(to))),
      );
      const resent = new Map<ExpoPushMessage | undefined, Ticket>();
      for (const part of parts.size > 1 ? parts.values() : [])
        for (const [index, ticket] of (await sendChunk(part)).entries()) resent.set(part[index], ticket);
      return messages.map((message) => resent.get(message) ?? failureOf(error));
    }
  }

  return {
    async send(deliveries) {
      const tickets: Ticket[] = [];
      for (const chunk of expo.chunkPushNotifications(deliveries.map(messageOf))) {
        const [sent] = await Promise.all([
          sendChunk(chunk),
          sleep((chunk.length * SECOND) / MOST_PER_SECOND),
        ]);
        tickets.push(...sent);
      }
      return tickets;
    },

    async receipts(ids) {
      const tickets = new Map<string, Ticket>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(ids))
        for (const [id, receipt] of Object.entries(await expo.getPushNotificationReceiptsAsync(chunk)))
          tickets.set(id, ticketOf(receipt));
      return tickets;
    },
  };
}

function messageOf({ target, alert }: Delivery<ExpoTarget>): ExpoPushMessage {
  const message: ExpoPushMessage = { to: target.token, priority: 'high', ttl: KEEP_SECONDS, data: { alert } };
  // With a title, Android would show it by itself, without the app's buttons.
  if (target.platform === 'android') return message;
  const { id, title, body, buttons } = alert;
  return { ...message, title, body, sound: 'default', categoryId: buttons?.set, collapseId: id };
}

function ticketOf(answer: ExpoPushTicket | ExpoPushReceipt): Ticket {
  if (answer.status === 'ok') return { status: 'sent', receiptId: 'id' in answer ? answer.id : undefined };
  const reason = answer.details?.error ?? 'ExpoError';
  if (reason === 'DeviceNotRegistered') return { status: 'gone' };
  return { status: PASSING_ERRORS.has(reason) ? 'failed' : 'refused', reason };
}

function failureOf(error: unknown): Ticket {
  const { code, statusCode = 0 } = RequestError.parse(error);
  const isRefused = statusCode >= 400 && statusCode < 500 && statusCode !== 429;
  return { status: isRefused ? 'refused' : 'failed', reason: code ?? String(statusCode || 'no answer') };
}
