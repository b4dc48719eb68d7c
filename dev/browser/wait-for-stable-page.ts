import type { Page } from 'playwright-core';

const POLL_INTERVAL_MS = 120;
const MAX_POLL_COUNT = 100;

/** Runs in the page. Waiting for a frame lets pending `onLayout` callbacks run first. */
function getMarkupAfterFrame(): Promise<string> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve(document.body.innerHTML)));
}

/** Resolves once two consecutive polls read the same markup. */
export async function waitForStablePage(page: Page): Promise<void> {
  let previousMarkup = '';
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const markup = await page.evaluate(getMarkupAfterFrame);
    if (markup === previousMarkup) return;
    previousMarkup = markup;
    await page.waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The page's markup still changes after ${MAX_POLL_COUNT} polls.`);
}
