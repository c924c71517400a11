import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { type Fault, FAULT_COOKIE_NAME, FAULT_MESSAGE_PREFIX } from '../dev/faults';

/** A Saturday morning in America/New_York. Time advances from here, and `page.clock` can move it. */
const START_TIME = new Date('2027-01-09T10:00:00-05:00');
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const SCREENSHOT_INTERVAL_MS = 250;

export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface Fixtures {
  /** Writes `screenshots/<project>/<name>.png` once fonts have loaded and animations have ended. */
  captureScreenshot(name: string): Promise<void>;
  /** Fails if axe finds a serious or critical violation on the current screen. */
  checkAccessibility(): Promise<void>;
  /** Replaces the active faults, immediately and for later page loads. An empty list clears them. */
  setFaults(faults: Fault[]): Promise<void>;
}

function isExternalUrl(url: URL): boolean {
  return url.hostname !== '' && !LOOPBACK_HOSTNAMES.includes(url.hostname);
}

/** Returns a list that receives every uncaught error, and every console error that is not a simulated fault. */
function collectErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !message.text().includes(FAULT_MESSAGE_PREFIX)) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Returns a list that receives the URL of every blocked request. */
async function blockExternalRequests(context: BrowserContext): Promise<string[]> {
  const blockedUrls: string[] = [];
  await context.route(isExternalUrl, (route) => {
    blockedUrls.push(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(isExternalUrl, (webSocket) => {
    blockedUrls.push(webSocket.url());
    return webSocket.close();
  });
  return blockedUrls;
}

/** Reanimated's animations are absent from `document.getAnimations()`, so this compares consecutive frames. */
async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);

  let previousFrame: Buffer | undefined;
  async function isFrameUnchanged(): Promise<boolean> {
    const frame = await page.screenshot({ scale: 'css' });
    const isUnchanged = previousFrame?.equals(frame) ?? false;
    previousFrame = frame;
    return isUnchanged;
  }

  await expect
    .poll(isFrameUnchanged, { message: 'animations have ended', intervals: [SCREENSHOT_INTERVAL_MS] })
    .toBe(true);
}

export const test = baseTest.extend<DeviceOptions & Fixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  context: async ({ context }, provideFixture) => {
    const errors = collectErrors(context);
    const blockedUrls = await blockExternalRequests(context);
    await context.clock.install({ time: START_TIME });

    await provideFixture(context);

    expect.soft(blockedUrls, 'requests to external hosts').toEqual([]);
    expect.soft(errors, 'console errors and uncaught errors').toEqual([]);
  },

  page: async ({ context, page, safeAreaInsets }, provideFixture) => {
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provideFixture(page);
  },

  captureScreenshot: async ({ page }, provideFixture, { project }) => {
    await provideFixture(async (name) => {
      await waitUntilStable(page);
      await page.screenshot({ path: path.join('screenshots', project.name, `${name}.png`) });
    });
  },

  checkAccessibility: async ({ page }, provideFixture) => {
    await provideFixture(async () => {
      // Text that is fading in would fail the contrast rule.
      await waitUntilStable(page);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
      expect(findings, 'serious and critical axe violations').toEqual([]);
    });
  },

  setFaults: async ({ baseURL, context }, provideFixture) => {
    await provideFixture((faults) =>
      context.addCookies([{ name: FAULT_COOKIE_NAME, value: faults.join('+'), url: baseURL }]),
    );
  },
});

export { expect };
