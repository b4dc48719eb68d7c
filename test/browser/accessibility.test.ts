import axe from 'axe-core';

import { launchPreviewBrowser } from '@/dev/browser/preview-browser';
import { waitForStablePage } from '@/dev/browser/wait-for-stable-page';
import { FLOWS } from '@/dev/screenshots/flows';
import { runFlow } from '@/dev/screenshots/run-flow';
import { LIGHT_VARIANT } from '@/dev/screenshots/variants';

const ALL_RULES = {
  // This rule is about scrolling with a desktop browser's keyboard.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};
/** The color scheme affects no other rule. */
const COLOR_RULES = { runOnly: ['color-contrast'] };

let browser;

async function listSeriousViolations(page, ruleOptions) {
  if (await page.evaluate('!window.axe')) await page.addScriptTag({ content: axe.source });
  const violations = await page.evaluate(
    (options) => window.axe.run('#root', options).then((results) => results.violations),
    { ...ruleOptions, resultTypes: ['violations'], preload: false },
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForStablePage(page);
}

beforeAll(async () => {
  browser = await launchPreviewBrowser();
});

afterAll(() => browser?.close());

test.concurrent.each(FLOWS)(
  'each state of the $name flow is accessible in light and dark',
  async (flow) => {
    const violations = [];
    let colorScheme = 'light';

    // Each state is scanned in the current scheme and then in the other, in which the flow continues.
    async function scanState({ page, name }) {
      const stateViolations = await listSeriousViolations(page, ALL_RULES);
      colorScheme = colorScheme === 'light' ? 'dark' : 'light';
      await setColorScheme(page, colorScheme);
      stateViolations.push(...(await listSeriousViolations(page, COLOR_RULES)));
      violations.push(...stateViolations.map((violation) => `${name}: ${violation}`));
    }

    const problems = await runFlow(browser, { flow, variant: LIGHT_VARIANT, onCapture: scanState });

    expect([...problems, ...violations]).toEqual([]);
  },
);
