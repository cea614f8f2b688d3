import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@friends/core/time/durations';
import { z } from 'zod';
import { ApiFailure } from '../http/ApiFailure';
import { createMailTransport } from '../mailTransport';
import type { MailSettings } from '../settings';
import { codeHeadline, codeMessage, type CodePurpose } from './codeMessage';
import type { CodeSender } from './CodeSender';

const TryLater = z.object({ responseCode: z.int().min(400).max(499) });
// A server that won't relay for us also says 550, with a status other than 5.1.1 to 5.1.3 or with none.
const NoSuchMailbox = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -]5\.1\.[1-3] /),
});

export function createSmtpSender(mail: MailSettings): CodeSender {
  const transport = createMailTransport(mail);

  async function sendOnce(address: string, code: string, purpose: CodePurpose): Promise<void> {
    try {
      await transport.sendMail({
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
