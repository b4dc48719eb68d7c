import type { Page } from 'playwright-core';

import { waitForStablePage } from '../browser/wait-for-stable-page';

const MAX_HEIGHT = 6000;

/** Runs in the page. Returns how much of the frontmost scrolling content is out of view. */
function resetScrollAndMeasureOverflow(): number {
  const scrollViews = [...document.querySelectorAll('div:not([aria-hidden=true] *)')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  for (const element of scrollViews) element.scrollTop = 0;
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

export async function captureViewport(page: Page, path: string): Promise<void> {
  await page.screenshot({ path, animations: 'disabled' });
}

export async function captureScreen(page: Page, path: string): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('captureScreen needs a page with a fixed viewport.');

  // Content can grow with the viewport, so it is measured again after each resize.
  let { height } = viewport;
  while (height < MAX_HEIGHT) {
    const overflow = await page.evaluate(resetScrollAndMeasureOverflow);
    if (overflow === 0) break;
    height = Math.min(height + overflow, MAX_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
    await waitForStablePage(page);
  }
  await captureViewport(page, path);
  await page.setViewportSize(viewport);
  await waitForStablePage(page);
}
