import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { DAY } from '@friends/core/time/durations';
import { expect, test } from 'vitest';
import { listen } from '../http/listen';
import { refusal } from '../http/post';
import { phone, startWithAdapters } from './signInApi';

const ana = phone('06 12345678', 'NL');
const ACCOUNT = `AC${'0'.repeat(32)}`;
const NOT_SENT = refusal(502, 'code_not_sent');
const answerWith = (status, body) => (response) => response.writeHead(status).end(JSON.stringify(body));

async function startWithTwilio({ env, answer = answerWith(201, { sid: 'SM1', status: 'queued' }) } = {}) {
  const posts = [];
  const twilio = createServer((request, response) => {
    void text(request).then((body) => {
      const { method, url, headers } = request;
      posts.push({ method, url, headers, form: Object.fromEntries(new URLSearchParams(body)) });
      return answer(response);
    });
  });
  const started = await startWithAdapters({
    SMTP_HOST: '127.0.0.1',
    SMTP_FROM: 'codes@example.org',
    TWILIO_URL: `http://127.0.0.1:${await listen(twilio)}`,
    TWILIO_ACCOUNT_SID: ACCOUNT,
    TWILIO_AUTH_TOKEN: 'twilio-token',
    TWILIO_FROM: '+12015550100',
    TWILIO_COUNTRIES: 'nl, US',
    ...env,
  });
  return { ...started, posts };
}

test('a code goes out as one form POST of one segment, and signs in', async () => {
  const { api, posts } = await startWithTwilio();

  expect((await api.state()).body.phoneSignIn).toBe(true);
  expect((await api.request(ana)).status).toBe(200);
  expect(posts).toMatchObject([
    {
      method: 'POST',
      url: `/2010-04-01/Accounts/${ACCOUNT}/Messages.json`,
      headers: {
        authorization: `Basic ${btoa(`${ACCOUNT}:twilio-token`)}`,
        'content-type': expect.stringContaining('application/x-www-form-urlencoded'),
      },
      form: {
        To: '+31612345678',
        From: '+12015550100',
        ValidityPeriod: '600',
        Body: expect.stringMatching(/^[\w ,.]{1,160}$/),
      },
    },
  ]);
  expect((await api.verify(ana, posts[0].form.Body.slice(0, 6))).status).toBe(200);
});

test('a messaging service is named in its own field', async () => {
  const service = `MG${'0'.repeat(32)}`;
  const { api, posts } = await startWithTwilio({ env: { TWILIO_FROM: service } });
  await api.request(ana);

  expect(posts[0].form.MessagingServiceSid).toBe(service);
  expect(posts[0].form).not.toHaveProperty('From');
});

test('only listed countries are texted, up to the day’s cap', async () => {
  const { api, posts, clock } = await startWithTwilio({ env: { TWILIO_TEXTS_PER_DAY: '1' } });
  const [british, jamaican, american] = ['+447400123456', '+18762101234', '+12015550123'].map((number) =>
    phone(number),
  );

  expect(await api.request(british)).toMatchObject(refusal(400, 'phone_not_supported'));
  expect(await api.request(jamaican)).toMatchObject(refusal(400, 'phone_not_supported'));
  expect((await api.request(american)).status).toBe(200);
  expect(await api.request(ana)).toMatchObject(refusal(429, 'too_many_requests'));
  expect(posts).toHaveLength(1);
  clock.advance(DAY);
  expect((await api.request(ana)).status).toBe(200);
});

test.each([
  [21211, 400, refusal(400, 'bad_phone')],
  [21408, 400, refusal(400, 'phone_not_supported')],
  [21608, 400, NOT_SENT],
  [21610, 400, NOT_SENT],
  [20003, 401, NOT_SENT],
  [20429, 429, NOT_SENT],
])('error %i under %i becomes %j, with no retry', async (code, status, expected) => {
  const answer = answerWith(status, { code, status, message: 'No text for +31612345678', more_info: '' });
  const { api, posts, server } = await startWithTwilio({ answer });

  expect(await api.request(ana)).toMatchObject(expected);
  expect(posts).toHaveLength(1);
  const logs = JSON.stringify(server.logs);
  expect(logs.includes(`TWILIO_${code}`)).toBe(expected === NOT_SENT);
  expect(logs).not.toMatch(/31612345678|twilio-token/);
});

test.each([
  ['answers with a gateway’s page', (response) => response.writeHead(502).end('<h1>Bad gateway</h1>')],
  ['hangs up', (response) => response.destroy()],
  ['stalls', (response) => response.writeHead(500).write('{')],
])('a service that %s means that no code was sent', async (_, answer) => {
  const { api } = await startWithTwilio({ answer });

  expect(await api.request(ana)).toMatchObject(NOT_SENT);
});
