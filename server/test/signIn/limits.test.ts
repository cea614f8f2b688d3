import { HOUR } from '@friends/core/time/durations';
import { createCodeInbox } from '@friends/dev/codeInbox';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '@friends/dev/harness/testServer';
import { refusal } from '../http/post';
import { email, phone, signInApi, startSignIn } from './signInApi';

const TOO_MANY = refusal(429, 'too_many_requests');
const ana = email('ana@example.org');
const from = (address) => ({ 'x-forwarded-for': address });

test('an address gets a limited number of codes an hour, however it is typed', async () => {
  const { api, clock } = await startSignIn({ env: { CODES_PER_ADDRESS_PER_HOUR: '2' } });
  await api.getCode(email('ANA@example.org'));
  const code = await api.getCode(email(' ana@EXAMPLE.org'));

  expect(await api.request(ana)).toMatchObject(TOO_MANY);
  expect((await api.verify(ana, code)).status).toBe(200);
  expect((await api.request(email('ben@example.org'))).status).toBe(200);
  clock.advance(HOUR);
  expect((await api.request(ana)).status).toBe(200);
});

test('an address gets four hours’ worth of codes a day', async () => {
  const { api, clock } = await startSignIn({ env: { CODES_PER_ADDRESS_PER_HOUR: '1' } });
  const hoursWithCode = [];
  for (let hour = 0; hour <= 24; hour++) {
    if ((await api.request(ana)).status === 200) hoursWithCode.push(hour);
    clock.advance(HOUR);
  }

  expect(hoursWithCode).toEqual([0, 1, 2, 3, 24]);
});

test('a caller’s claim to be someone else is ignored by default', async () => {
  const { api } = await startSignIn({ env: { CODES_PER_CALLER_PER_HOUR: '1' } });

  expect((await api.request(ana, from('192.0.2.1'))).status).toBe(200);
  expect(await api.request(phone('+31612345678'), from('192.0.2.2'))).toMatchObject(TOO_MANY);
});

test('behind a trusted proxy, callers count by IPv4 address or IPv6 /64', async () => {
  const { api } = await startSignIn({
    env: { CODES_PER_CALLER_PER_HOUR: '1', TRUSTED_PROXIES: '127.0.0.1' },
  });

  for (const [caller, status] of [
    ['192.0.2.1', 200],
    ['192.0.2.2', 200],
    ['::ffff:192.0.2.1', 429],
    ['192.0.2.99, 192.0.2.1', 429],
    ['2001:db8:0:1::1', 200],
    ['2001:db8:0:1:ffff::2', 429],
    ['2001:db8:0:2::1', 200],
  ]) {
    expect([caller, (await api.request(ana, from(caller))).status]).toEqual([caller, status]);
  }
});

test('two servers on one database share the count, also for requests sent at once', async () => {
  const env = { CODES_PER_ADDRESS_PER_HOUR: '3', SERVER_SECRET: 's'.repeat(32) };
  const { api, server, clock } = await startSignIn({ env });
  const second = await startTestServer({
    env: { ...env, DATABASE_URL: server.databaseUrl },
    clock,
    codeSender: server.inbox,
  });
  onTestFinished(() => second.dispose());
  const apis = [api, signInApi(second)];

  const answers = await Promise.all(Array.from({ length: 20 }, (_, index) => apis[index % 2].request(ana)));

  expect(server.inbox.codes).toHaveLength(3);
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(17);
});

test('failed sends neither cancel the earlier code nor use up the address’s limit', async () => {
  let isDown = false;
  const inbox = createCodeInbox(() => {
    if (isDown) throw new Error('No mail for ana@example.org');
  });
  const { server } = await startSignIn({ codeSender: inbox, env: { CODES_PER_ADDRESS_PER_HOUR: '2' } });
  const api = signInApi({ origin: server.origin, inbox });
  const code = await api.getCode(ana);

  isDown = true;
  for (let tries = 0; tries < 3; tries++)
    expect(await api.request(ana)).toMatchObject(refusal(502, 'code_not_sent'));
  isDown = false;

  expect((await api.verify(ana, code)).status).toBe(200);
  expect((await api.request(ana)).status).toBe(200);
  expect(await api.request(ana)).toMatchObject(TOO_MANY);
});
