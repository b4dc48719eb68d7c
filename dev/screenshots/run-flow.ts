import uniq from 'lodash/uniq';
import type { Page } from 'playwright-core';

import { getI18nInstance } from '@/lib/i18n/translations';

import type { Flow } from './flow';
import type { Variant } from './variants';
import { listLayoutDefects } from '../browser/layout-audit';
import { createPageActions } from '../browser/page-actions';
import type { PreviewBrowser } from '../browser/preview-browser';
import { waitForStablePage } from '../browser/wait-for-stable-page';

export type Capture = { page: Page; name: string; extent: 'viewport' | 'screen' };

type FlowRun = {
  flow: Flow;
  variant: Variant;
  /** Called for each state that the flow captures, once the page is stable. */
  onCapture: (capture: Capture) => Promise<void>;
};

/** Runs `flow` in a new page. Returns its layout defects, console errors and failed step. */
export async function runFlow(
  browser: PreviewBrowser,
  { flow, variant, onCapture }: FlowRun,
): Promise<string[]> {
  const { page, consoleErrors } = await browser.openPage({
    reducedMotion: 'reduce',
    ...variant.pageOptions,
    ...flow.pageOptions,
  });
  const problems: string[] = [];

  async function captureState(name: string, extent: Capture['extent']): Promise<void> {
    await waitForStablePage(page);
    for (const defect of await listLayoutDefects(page)) problems.push(`${name}: ${defect}`);
    await onCapture({ page, name, extent });
  }

  try {
    await flow.run({
      ...createPageActions(page),
      page,
      t: getI18nInstance(variant.language).t,
      captureViewport: (name) => captureState(name, 'viewport'),
      captureScreen: (name) => captureState(name, 'screen'),
    });
  } catch (error) {
    problems.push(String(error));
    await onCapture({ page, name: 'failure', extent: 'viewport' });
  } finally {
    await page.close();
  }
  const unexpectedErrors = consoleErrors.filter((text) => !flow.expectedConsoleError?.test(text));
  return uniq([...problems, ...unexpectedErrors]);
}
