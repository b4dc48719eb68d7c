import type { Browser, Page, ViewportSize } from 'playwright-core';

import { launchChromium } from './chromium';
import { startPreviewServer } from './preview-server';

export type PageOptions = {
  scenario?: 'demo' | 'own-server' | 'device-failures';
  viewport?: ViewportSize;
  safeAreaInsets?: { top: number; bottom: number };
  /** The phone's text size setting, where 2 is 200%. */
  fontScale?: number;
  deviceScaleFactor?: number;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  locale?: string;
  timeZone?: string;
  /** The ISO instant at which the page's clock starts. */
  time?: string;
};

export type PreviewPage = {
  page: Page;
  /** Each console error, console warning and uncaught exception so far. */
  consoleErrors: string[];
};

export type PreviewBrowser = {
  /** Opens the app as a fresh install. `page.reload()` restarts it with its data. */
  openPage(options?: PageOptions): Promise<PreviewPage>;
  close(): Promise<void>;
};

const ACTION_TIMEOUT_MS = 90_000;

/** Chromium logs the first without a GPU, and Reanimated the second with `reducedMotion`. */
const ENVIRONMENT_WARNING = /GPU stall due to ReadPixels|Reduced motion setting is enabled/;

function collectConsoleErrors(page: Page): string[] {
  const consoleErrors: string[] = [];
  page.on('console', (message) => {
    if (ENVIRONMENT_WARNING.test(message.text())) return;
    if (['error', 'warning'].includes(message.type())) consoleErrors.push(message.text());
  });
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  return consoleErrors;
}

async function openPage(
  browser: Browser,
  url: string,
  {
    scenario,
    safeAreaInsets,
    fontScale,
    viewport = { width: 390, height: 844 },
    locale = 'en-US',
    timeZone = 'Europe/Berlin',
    time = '2027-03-19T10:00:00+01:00',
    ...contextOptions
  }: PageOptions = {},
): Promise<PreviewPage> {
  const page = await browser.newPage({ ...contextOptions, viewport, locale, timezoneId: timeZone });
  const consoleErrors = collectConsoleErrors(page);
  // The clock keeps running, because `Animated` measures its progress with `Date.now()`.
  await page.clock.setSystemTime(time);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (safeAreaInsets) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  }

  const pageUrl = new URL(url);
  if (scenario) pageUrl.searchParams.set('scenario', scenario);
  if (fontScale) pageUrl.searchParams.set('fontScale', String(fontScale));
  await page.goto(pageUrl.href);
  return { page, consoleErrors };
}

/** Starts the preview server and Chromium. */
export async function launchPreviewBrowser(): Promise<PreviewBrowser> {
  const server = await startPreviewServer();
  try {
    const browser = await launchChromium();
    return {
      openPage: (options) => openPage(browser, server.url, options),
      async close() {
        await browser.close();
        await server.close();
      },
    };
  } catch (error) {
    await server.close();
    throw error;
  }
}
