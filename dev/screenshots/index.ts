import type { Language } from '@/data/settings';
import { getI18nInstance } from '@/lib/i18n/translations';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { captureScreen, captureViewport } from './capture';
import type { Flow } from './flow';
import { FLOWS } from './flows';
import { createPageActions } from '../browser/page-actions';
import {
  launchPreviewBrowser,
  type PageOptions,
  type PreviewBrowser,
} from '../browser/preview-browser';

type Variant = { name: string; language: Language; pageOptions: PageOptions };

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ACTION_TIMEOUT_MS = 15_000;
const NARROW_VIEWPORT = { width: 320, height: 640 };
const VARIANTS: Variant[] = [
  { name: 'light', language: 'en', pageOptions: { colorScheme: 'light' } },
  { name: 'dark', language: 'en', pageOptions: { colorScheme: 'dark' } },
  { name: 'de', language: 'de', pageOptions: { locale: 'de-DE', viewport: NARROW_VIEWPORT } },
  { name: 'fr', language: 'fr', pageOptions: { locale: 'fr-FR', viewport: NARROW_VIEWPORT } },
];

async function runFlow(browser: PreviewBrowser, flow: Flow, variant: Variant): Promise<void> {
  const { page, consoleErrors } = await browser.openPage({
    ...variant.pageOptions,
    ...flow.pageOptions,
  });
  const getPath = (name: string): string =>
    path.join(OUTPUT_DIRECTORY, variant.name, `${flow.name}-${name}.png`);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  try {
    await flow.run({
      ...createPageActions(page),
      page,
      t: getI18nInstance(variant.language).t,
      captureViewport: (name) => captureViewport(page, getPath(name)),
      captureScreen: (name) => captureScreen(page, getPath(name)),
    });
  } catch (error) {
    consoleErrors.push(String(error));
    await captureViewport(page, getPath('failure'));
  }
  await page.close();
  console.log([`${variant.name}/${flow.name}`, ...new Set(consoleErrors)].join('\n  '));
  if (consoleErrors.length > 0) process.exitCode = 1;
}

function filterByName<Item extends { name: string }>(items: Item[], names?: string[]): Item[] {
  return names ? items.filter((item) => names.includes(item.name)) : items;
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      flow: { type: 'string', multiple: true },
      variant: { type: 'string', multiple: true },
    },
  });
  const browser = await launchPreviewBrowser();
  await Promise.all(
    filterByName(VARIANTS, values.variant).map(async (variant) => {
      for (const flow of filterByName(FLOWS, values.flow)) await runFlow(browser, flow, variant);
    }),
  );
  await browser.close();
}

void captureScreenshots();
