import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/chromium';
import type { DeviceOptions } from './e2e/fixtures';

const port = Number(process.env.E2E_PORT ?? 8081);
const baseURL = `http://localhost:${port}`;
const isCi = Boolean(process.env.CI);

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };
const TABLET = { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } };

export default defineConfig<DeviceOptions>({
  fullyParallel: true,
  forbidOnly: isCi,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'light', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'dark', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    { name: 'small', testDir: 'e2e/screenshots', use: { ...SMALL_PHONE, deviceScaleFactor: 2 } },
    { name: 'tablet', testDir: 'e2e/screenshots', use: TABLET },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    // Waiting for the bundle keeps Metro's first build out of the first test's timeout.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !isCi,
    timeout: 300_000,
    // Headless mode skips the download of React Native DevTools and the Bonjour advertisement.
    env: { EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
