import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { listen } from '../http/listen';

export const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test mail' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

/** A loopback mail server. It answers the first recipients with `refusals`, as `[code, text]`. */
export async function startMailServer({ refusals = [], ...options } = {}) {
  const seen = { logins: 0, recipients: [], mails: [] };
  const smtp = new SMTPServer({
    cert,
    key,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, done) {
      seen.logins++;
      done(password === 'mail password' ? null : new Error('Bad login'), { user: username });
    },
    onRcptTo({ address }, _session, done) {
      const [responseCode, message] = refusals[seen.recipients.length] ?? [];
      seen.recipients.push(address);
      done(responseCode && Object.assign(new Error(`${String(message)} <${address}>`), { responseCode }));
    },
    onData(stream, { secure }, done) {
      let source = '';
      stream.on('data', (chunk) => (source += chunk));
      stream.on('end', () => {
        seen.mails.push({ source, secure });
        done();
      });
    },
    ...options,
  });
  smtp.on('error', () => {});
  const env = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(await listen(smtp.server)),
    SMTP_USER: 'friends',
    SMTP_PASSWORD: 'mail password',
    SMTP_FROM: 'Friends <codes@example.org>',
  };
  return { seen, env };
}
