import type { Settings } from '../settings';
import { StartupProblem } from '../StartupProblem';
import type { CodeSender } from './CodeSender';
import { createSmtpSender } from './smtpSender';
import { createTwilioSender } from './twilioSender';

/** The real services that the settings name, as one sender. */
export function createCodeSender({ mail, sms }: Settings): CodeSender {
  if (!mail) {
    throw new StartupProblem(
      'Sign-in codes can’t be sent: set SMTP_HOST and SMTP_FROM (see docs/server.md).',
    );
  }
  const senders = { email: createSmtpSender(mail), phone: sms && createTwilioSender(sms) };
  return {
    sendsToPhones: sms !== undefined,
    canReach: (to) => senders[to.channel]?.canReach(to) ?? false,
    async send(to, code, purpose) {
      await senders[to.channel]?.send(to, code, purpose);
    },
  };
}
