import { defineConfig } from '@playwright/test';
import { join } from 'node:path';
import which from 'which';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH || BROWSERS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH.');

// Each run has a build and results of its own, so that two can share a checkout. Workers inherit the id.
const runId = (process.env.E2E_RUN_ID ??= String(process.pid));

export const webRoot = join(import.meta.dirname, `../app/.cache/web-${runId}`);

// Chromium takes only one such list, so this replaces Playwright's own.
const FEATURES_OFF = [
  // The address bar's pages, which cost every window a second of CPU.
  [
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxFullPopup',
    'InitialWebUI',
    'WebUIReloadButton',
    'PreloadTopChromeWebUI',
  ],
  // These reach beyond the machine.
  [
    'MediaRouter',
    'OptimizationHints',
    'NetworkTimeServiceQuerying',
    'PreconnectToSearch',
    'AimEnabled',
    'LensOverlay',
  ],
  // These upset a browser that is being driven.
  ['HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable', 'PaintHolding', 'DestroyProfileOnBrowserClose'],
  ['AvoidUnnecessaryBeforeUnloadCheckSync', 'AvoidCorsURLLoaderRestartOnRedirect'],
].flat();

export default defineConfig({
  globalSetup: './buildWebApp.ts',
  outputDir: `./test-results/${runId}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 40_000,
    // Each would fetch and store the whole build. Tests that need one ask for it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        `--disable-features=${FEATURES_OFF.join()}`,
        '--disable-quic',
        '--disable-sync',
        // Nothing leaves the machine. `plain.test` is loopback as a browser treats another device's address.
        '--host-resolver-rules=MAP plain.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
});
