import { Group } from '@friends/core/groups/rows';
import { makeGroup } from '@friends/dev/harness/circle';
import type { Page } from '@playwright/test';
import { cp, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from './fixtures';
import { INSTALLED, test as base, title } from './steps';

const test = base.extend({
  // A copy, so that a test can release a new build.
  webRoot: async ({ webRoot }, provide, testInfo) => {
    await cp(webRoot, testInfo.outputPath('web'), { recursive: true });
    await provide(testInfo.outputPath('web'));
  },
});

const isInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const clearHttpCache = async (page: Page) =>
  (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

/** As a real release does, it gives every script a new address and removes the old ones. */
async function release(webRoot: string) {
  await rename(join(webRoot, '_expo/static'), join(webRoot, '_expo/second'));
  const files = await readdir(webRoot, { recursive: true });
  for (const path of files.filter((file) => /\.(js|html)$/.test(file)).map((file) => join(webRoot, file))) {
    const text = await readFile(path, 'utf8');
    await writeFile(
      path,
      text.replaceAll('_expo/static', '_expo/second').replaceAll('"build-', '"build-second-'),
    );
  }
}

test.use(INSTALLED);

test('the browser offers to install the app', async ({ playwright, launchOptions, server }, testInfo) => {
  // Ordinary test browsers are private windows, which install nothing.
  const context = await playwright.chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    launchOptions,
  );
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const objections = async () => (await devTools.send('Page.getInstallabilityErrors')).installabilityErrors;

  await page.goto(`${server.origin}/icons/192.png`);
  expect(await objections()).not.toEqual([]);
  await page.goto(server.origin);
  expect(await objections()).toEqual([]);
  await context.close();
});

test('opens at any address with no network', async ({ page, context, server, signIn }) => {
  const groupId = await makeGroup(await server.signIn('Ana'));
  await page.goto('/');
  await signIn(page, 'Ana');
  await expect(title(page)).toHaveText('Home');
  await isInstalled(page);

  await server.stop();
  await context.setOffline(true);
  await clearHttpCache(page);
  const missing: string[] = [];
  page.on('requestfailed', (request) => missing.push(request.url()));

  await page.goto(`/groups/${groupId}/calendar`);
  await expect(page.getByRole('heading', { name: 'Flat' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('No events yet')).toBeVisible();
  expect(missing.filter((url) => !url.includes('/api/'))).toEqual([]);
});

test('leaves /api and /dev to the server', async ({ page }) => {
  await page.goto('/');
  await isInstalled(page);
  const fromWorker = [];
  for (const path of ['/api/sign-in/state', '/dev', '/dev/codes', '/devices'])
    if ((await page.goto(path))!.fromServiceWorker()) fromWorker.push(path);
  expect(fromWorker).toEqual(['/devices']);
});

test('a new release leaves open tabs working, and shows at the next reload', async ({
  page,
  context,
  server,
  signIn,
  webRoot,
}) => {
  await server.signIn('Ana');
  await page.goto('/');
  await isInstalled(page);

  await release(webRoot);
  await page.evaluate(() => {
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.hasNewWorker = true));
  });
  await (await context.newPage()).goto('/');
  await page.waitForFunction(() => window.hasNewWorker);
  await isInstalled(page);

  // Home's script is loaded only now, when the server no longer has it.
  await clearHttpCache(page);
  await signIn(page, 'Ana');
  await expect(title(page)).toHaveText('Home');

  await page.reload();
  await expect(page.locator('script[src*="_expo/second"]').first()).toBeAttached();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('signs in and syncs over plain HTTP, as from another device', async ({ page, server, signIn }) => {
  const ana = await server.signIn('Ana');
  await page.goto(`http://plain.test:${new URL(server.origin).port}`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await signIn(page, 'Ana');
  await expect(title(page)).toHaveText('Home');

  await page.getByRole('button', { name: 'Create your first group' }).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Flat');
  await page.getByRole('button', { name: 'Create group' }).click();
  await expect.poll(() => ana.view.all(Group).map(({ data }) => data.name)).toEqual(['Flat']);
  expect(await page.pageErrors()).toEqual([]);
});

test('is dark before any script runs, on a dark device', async ({ newPage }) => {
  const page = await newPage({ colorScheme: 'dark', javaScriptEnabled: false });
  await page.goto('/');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(20, 19, 17)');
});
