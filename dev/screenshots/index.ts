import times from 'lodash/times';
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { captureScreen, captureViewport } from './capture';
import type { Flow } from './flow';
import { FLOWS } from './flows';
import { readmeFlow } from './flows/readme';
import { type Capture, runFlow } from './run-flow';
import { type Variant, VARIANTS } from './variants';
import { launchPreviewBrowser, type PreviewBrowser } from '../browser/preview-browser';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** A sheet is always captured at its full height. */
async function saveCapture({ page, name, extent }: Capture, directory: string): Promise<void> {
  const imagePath = path.join(directory, `${name}.png`);
  const hasSheet = (await page.getByRole('dialog').count()) > 0;
  if (extent === 'screen' || hasSheet) await captureScreen(page, imagePath);
  else await captureViewport(page, imagePath);
}

/** Replaces the contents of `screenshots/<variant>/<flow>/`. */
async function captureFlow(browser: PreviewBrowser, flow: Flow, variant: Variant): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, variant.name, flow.name);
  rmSync(directory, { recursive: true, force: true });
  const problems = await runFlow(browser, {
    flow,
    variant,
    onCapture: (capture) => saveCapture(capture, directory),
  });
  console.log([`${variant.name}/${flow.name}`, ...problems].join('\n  '));
  if (problems.length > 0) process.exitCode = 1;
}

function selectByName<Item extends { name: string }>(items: Item[], names?: string[]): Item[] {
  if (!names) return items;
  return names.map((name) => {
    const match = items.find((item) => item.name === name);
    if (match) return match;
    throw new Error(`"${name}" is not one of ${items.map((item) => item.name).join(', ')}.`);
  });
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      flow: { type: 'string', multiple: true },
      variant: { type: 'string', multiple: true },
    },
  });
  const flows = selectByName([...FLOWS, readmeFlow], values.flow);
  const variants = selectByName(VARIANTS, values.variant);
  if (!values.flow) {
    for (const { name } of variants) {
      rmSync(path.join(OUTPUT_DIRECTORY, name), { recursive: true, force: true });
    }
  }

  // The workers share this iterator, so each run is taken once.
  const runs = variants.flatMap((variant) => flows.map((flow) => ({ flow, variant }))).values();
  const browser = await launchPreviewBrowser();
  await Promise.all(
    times(availableParallelism(), async () => {
      for (const { flow, variant } of runs) await captureFlow(browser, flow, variant);
    }),
  );
  await browser.close();
}

void captureScreenshots();
