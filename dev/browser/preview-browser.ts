import type { Browser, Page, ViewportSize } from 'playwright-core';

import { launchChromium } from './chromium';
import { startPreviewServer } from './preview-server';

export type PageOptions = {
  scenario?: 'demo' | 'own-server';
  viewport?: ViewportSize;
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

/** Without a GPU, Chromium itself logs this warning for any WebGL canvas. */
const SOFTWARE_RENDERER_WARNING = 'GPU stall due to ReadPixels';

function collectConsoleErrors(page: Page): string[] {
  const consoleErrors: string[] = [];
  page.on('console', (message) => {
    if (message.text().includes(SOFTWARE_RENDERER_WARNING)) return;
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
  await page.goto(scenario ? `${url}?scenario=${scenario}` : url);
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
