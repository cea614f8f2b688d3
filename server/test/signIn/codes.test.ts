import { DAY, MINUTE } from '@friends/core/time/durations';
import { createTestClock } from '@friends/dev/harness/testClock';
import { startTestServer } from '@friends/dev/harness/testServer';
import { Kysely, PostgresDialect } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { pruneSignIn } from '../../src/signIn/prune';
import { refusal } from '../http/post';
import { email, phone, signInApi } from './signInApi';

const clock = createTestClock();
const server = await startTestServer({ clock, env: { LOG_LEVEL: 'trace' } });
afterAll(() => server.dispose());
const api = signInApi(server);

const WRONG = refusal(400, 'wrong_code');
const otherThan = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');
const count = async (table) => (await server.pool.query(`select count(*) from ${table}`)).rows[0].count;

test.each([email('ana@example.org'), phone('+31612345678')])(
  'signing in by $channel again finds the same person',
  async (to) => {
    const first = await api.signIn(to);
    const second = await api.signIn(to);
    const other = await api.signIn(email('other@example.org'));

    expect(await api.whoIs(first.proof)).toBe(first.personId);
    expect(second.personId).toBe(first.personId);
    expect(second.token).not.toBe(first.token);
    expect(other.personId).not.toBe(first.personId);
  },
);

test('known and unknown people get the same answers, and asking makes no account', async () => {
  await api.signIn(email('known@example.org'));
  const accounts = await count('accounts');

  for (const to of [email('known@example.org'), email('unknown@example.org')]) {
    expect(await api.verify(to, '000000')).toMatchObject(WRONG);
    expect(await api.request(to)).toMatchObject({ status: 200, body: null });
    expect(await api.verify(to, otherThan(server.inbox.codes[0].code))).toMatchObject(WRONG);
  }
  expect(await count('accounts')).toBe(accounts);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [email('early@example.org'), email('late@example.org')];
  const [earlyCode, lateCode] = [await api.getCode(early), await api.getCode(late)];

  clock.advance(10 * MINUTE - 1);
  expect((await api.verify(early, earlyCode)).status).toBe(200);
  clock.advance(1);
  expect(await api.verify(late, lateCode)).toMatchObject(WRONG);
});

test('a code works once, also when it is sent several times at once', async () => {
  const to = email('once@example.org');
  const code = await api.getCode(to);
  const answers = await Promise.all([1, 2, 3, 4].map(() => api.verify(to, code)));

  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(await api.verify(to, code)).toMatchObject(WRONG);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong guesses the right code gets a %i', async (guesses, status) => {
  const to = email('guess@example.org');
  const code = await api.getCode(to);
  for (let guess = 1; guess <= guesses; guess++) await api.verify(to, otherThan(code, guess));

  expect((await api.verify(to, code)).status).toBe(status);
});

test('of sixty guesses at once, five are compared', async () => {
  await server.pool.query('delete from sign_in_codes');
  const to = email('burst@example.org');
  const code = await api.getCode(to);
  await Promise.all(Array.from({ length: 60 }, (_, guess) => api.verify(to, otherThan(code, guess + 1))));

  expect((await server.pool.query('select tries from sign_in_codes')).rows).toEqual([{ tries: 5 }]);
  expect(await api.verify(to, code)).toMatchObject(WRONG);
  expect((await api.verify(to, await api.getCode(to))).status).toBe(200);
});

test('only the newest code works, and only for its own address', async () => {
  const [ana, ben] = [email('ana@example.org'), email('ben@example.org')];
  const [old, newest, bens] = [await api.getCode(ana), await api.getCode(ana), await api.getCode(ben)];

  expect(await api.verify(ana, old)).toMatchObject(WRONG);
  expect(await api.verify(ana, bens)).toMatchObject(WRONG);
  expect((await api.verify(ana, ` ${newest.slice(0, 3)} ${newest.slice(3)}\n`)).status).toBe(200);
});

test('a waiting code and its address are not stored readably, and nothing of a sign-in is logged', async () => {
  const to = email('private@example.org');
  const code = await api.getCode(to);
  const { rows } = await server.pool.query(
    'select address_hash || code_hash as bytes from sign_in_codes union select key_hash from rate_limits',
  );
  const stored = rows.map(({ bytes }) => bytes.toString('latin1')).join();
  const { token } = (await api.verify(to, code)).body;

  expect(rows).not.toHaveLength(0);
  for (const secret of [to.address, code]) expect(stored).not.toContain(secret);
  expect(JSON.stringify(server.logs)).not.toMatch(new RegExp(`${to.address}|\\b${code}\\b|${token}`));
});

test('pruning deletes only what has run out', async () => {
  const db = new Kysely({ dialect: new PostgresDialect({ pool: server.pool }) });
  await api.getCode(email('stale@example.org'));
  clock.advance(DAY);
  const to = email('fresh@example.org');
  const code = await api.getCode(to);

  await pruneSignIn(db, clock.now());

  expect([await count('sign_in_codes'), await count('rate_limits')]).toEqual([1, 3]);
  expect((await api.verify(to, code)).status).toBe(200);
});
