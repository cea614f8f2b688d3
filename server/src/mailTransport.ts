import { SECOND } from '@friends/core/time/durations';
import { createTransport, type Transporter } from 'nodemailer';
import type { MailSettings } from './settings';

/** Someone is waiting, and nodemailer's own limits are minutes. */
const TIMEOUT = 8 * SECOND;

export function createMailTransport({ host, port, tls, user, password, from }: MailSettings): Transporter {
  return createTransport(
    {
      host,
      port,
      secure: tls === 'implicit',
      requireTLS: tls === 'starttls',
      ignoreTLS: tls === 'none',
      auth: user ? { user, pass: password } : undefined,
      connectionTimeout: TIMEOUT,
      greetingTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
    },
    { from },
  );
}
