import { gzipSync } from 'node:zlib';
import { invite, makeGroup } from '@friends/dev/harness/circle';
import { expect, shown, test } from './steps';

test('an invite link opens with at most 450 kB of gzipped script', async ({ server, newPage }) => {
  const ana = await server.signIn('Ana');
  const token = await invite(ana, await makeGroup(ana));
  const page = await newPage();
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });

  await page.goto(`/join/${token}`);
  await expect(shown(page, 'Flat')).toBeVisible();
  const bytes = (await Promise.all(scripts)).reduce((sum, script) => sum + gzipSync(script).length, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(450_000);
});
