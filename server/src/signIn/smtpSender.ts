import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@friends/core/time/durations';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { ApiFailure } from '../http/ApiFailure';
import type { MailSettings } from '../settings';
import { codeHeadline, codeMessage, type CodePurpose } from './codeMessage';
import type { CodeSender } from './CodeSender';

/** Someone is waiting, and nodemailer's own limits are minutes. */
const TIMEOUT = 8 * SECOND;

const TryLater = z.object({ responseCode: z.int().min(400).max(499) });
// A server that won't relay for us also says 550, with a status other than 5.1.1 to 5.1.3 or with none.
const NoSuchMailbox = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.[1-3] /),
});

export function createSmtpSender({ host, port, tls, user, password, from }: MailSettings): CodeSender {
  const transport = createTransport({
    host,
    port,
    secure: tls === 'implicit',
    requireTLS: tls === 'starttls',
    ignoreTLS: tls === 'none',
    auth: user ? { user, pass: password } : undefined,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });

  async function sendOnce(address: string, code: string, purpose: CodePurpose): Promise<void> {
    try {
      await transport.sendMail({
        from,
        to: { name: '', address },
        subject: codeHeadline(code, purpose),
        text: codeMessage(code, purpose),
      });
    } catch (error) {
      throw NoSuchMailbox.safeParse(error).success ? new ApiFailure('bad_email') : error;
    }
  }

  return {
    sendsToPhones: false,
    canReach: ({ channel }) => channel === 'email',
    async send({ address }, code, purpose) {
      try {
        await sendOnce(address, code, purpose);
      } catch (error) {
        if (!TryLater.safeParse(error).success) throw error;
        await sleep(SECOND);
        await sendOnce(address, code, purpose);
      }
    },
  };
}
