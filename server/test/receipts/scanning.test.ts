import { scanReceiptEndpoint } from '@friends/core/receipts/endpoints';
import { systemClock } from '@friends/core/time/clock';
import { drawScenery } from '@friends/dev/demo/scenery';
import { valueOf } from '@friends/dev/harness/Device';
import { drawReceipt, TABLE_COLOUR } from '@friends/dev/harness/drawReceipt';
import { untilReady, upload } from '@friends/dev/harness/files';
import { startTestServer } from '@friends/dev/harness/testServer';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { TIME_LIMIT_MS } from '../../src/receipts/Scanner';
import { PATIENCE_MS, SCANS_PER_HOUR } from '../../src/receipts/startReceipts';
import { HEIC } from '../files/samples';

const LINES = ['HOFLADEN AM SEE', '08.01.2020', 'Brot|3,49', 'Saft|8,98', 'Summe|12,47 €'];
const NOTHING = { total: null, likely: [], currency: null, date: null, merchant: null };

/** Timers of these lengths go off at once. */
const hurried = new Set();
let server, ana, bo;

beforeAll(async () => {
  const after = (ms, run) => systemClock.after(hurried.has(ms) ? 0 : ms, run);
  server = await startTestServer({ clock: { ...systemClock, after } });
  [ana, bo] = await Promise.all([server.signIn('Ana'), server.signIn('Bo')]);
});
afterEach(() => hurried.clear());
afterAll(() => server.dispose());

const ask = (device, fileId) => device.client.call(scanReceiptEndpoint, { fileId, expectedCurrency: 'EUR' });

async function scan(device, fileId) {
  const answer = await ask(device, fileId);
  return answer.value === 'reading' ? scan(device, fileId) : answer;
}

const scanBytes = async (bytes) => scan(ana, await upload(ana, await bytes));

test.each([
  ['sideways', 90],
  ['upside down and askew', 187],
])('a receipt photographed %s is read', async (_, degrees) => {
  const photo = drawReceipt(LINES).rotate(degrees, { background: TABLE_COLOUR }).jpeg().toBuffer();
  expect(valueOf(await scanBytes(photo))).toMatchObject({
    total: 1247,
    currency: 'EUR',
    date: '2020-01-08',
    merchant: 'Hofladen Am See',
  });
});

test('the end of a long, narrow receipt is read from the store, and only for its uploader', async () => {
  const lines = [...LINES.slice(0, -1), ...Array(220).fill(''), 'Summe|12,47'];
  const fileId = await upload(ana, await drawReceipt(lines).png().toBuffer());
  await untilReady(ana, fileId);
  expect(valueOf(await scan(ana, fileId)).total).toBe(1247);
  expect(await scan(bo, fileId)).toEqual({ ok: false, error: 'not_found' });
});

test('a photo of something else gives nothing, in HEIC too', async () => {
  for (const photo of [drawScenery(1, 400, 300).jpeg().toBuffer(), HEIC])
    expect(valueOf(await scanBytes(photo))).toEqual(NOTHING);
});

test('what is no whole photo is refused', async () => {
  const jpeg = await drawReceipt(LINES).jpeg().toBuffer();
  for (const bytes of [Buffer.from('<svg width="9" height="9"/>'), jpeg.subarray(0, jpeg.length / 2)])
    expect(await scanBytes(bytes)).toEqual({ ok: false, error: 'file_unreadable' });
});

test('a scan that runs out of time is refused, and the next is answered however often one must ask', async () => {
  const photo = await drawReceipt(['Total|9.00']).jpeg().toBuffer();
  hurried.add(TIME_LIMIT_MS);
  expect(await scanBytes(photo)).toEqual({ ok: false, error: 'too_large' });

  hurried.clear();
  const fileId = await upload(ana, photo);
  await server.pool.query('update rate_limits set uses = $1', [SCANS_PER_HOUR - 1]);
  hurried.add(PATIENCE_MS);
  expect(valueOf(await ask(ana, fileId))).toBe('reading');
  hurried.clear();
  expect(valueOf(await scan(ana, fileId)).total).toBe(900);
  expect(await scanBytes(photo)).toEqual({ ok: false, error: 'too_many_requests' });
});

test('the server can stop in the middle of a scan, which is done again when asked for', async () => {
  await server.pool.query('delete from rate_limits');
  const fileId = await upload(bo, await drawReceipt(['Total|9.00']).jpeg().toBuffer());
  hurried.add(PATIENCE_MS);
  expect(valueOf(await ask(bo, fileId))).toBe('reading');
  hurried.clear();
  await server.stop();
  await server.start();
  expect(valueOf(await scan(bo, fileId)).total).toBe(900);
});

test('nothing is read while expenses are switched off for the server', async () => {
  await server.pool.query(`update config set tools_off = '{expenses}'`);
  expect(await scan(bo, await upload(bo, HEIC))).toEqual({ ok: false, error: 'tool_off' });
});
