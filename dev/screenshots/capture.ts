import type { Page } from 'playwright-core';

const SETTLE_DURATION_MS = 450;
const MAX_HEIGHT = 3200;

/** Runs in the page. Returns how much of the tallest scrolling content is out of view. */
function resetScrollAndMeasureOverflow(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  for (const element of scrollViews) element.scrollTop = 0;
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

export async function captureViewport(page: Page, path: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path });
}

export async function captureScreen(page: Page, path: string): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('captureScreen needs a page with a fixed viewport.');
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const overflow = await page.evaluate(resetScrollAndMeasureOverflow);
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + overflow, MAX_HEIGHT),
  });
  await captureViewport(page, path);
  await page.setViewportSize(viewport);
}
