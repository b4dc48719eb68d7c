import { listTruncatedTexts } from '@/dev/browser/layout-audit';
import { launchPreviewBrowser } from '@/dev/browser/preview-browser';
import { longNamesFlow } from '@/dev/screenshots/flows/long-names';
import { runFlow } from '@/dev/screenshots/run-flow';
import { LARGE_TEXT_VARIANT } from '@/dev/screenshots/variants';

let browser;

async function measureDueDose(page) {
  const getButtonBounds = (name) => page.getByRole('button', { name }).last().boundingBox();
  return {
    amountFontSize: await page
      .getByRole('button')
      .getByText(/^12,5\smg/)
      .last()
      .evaluate((element) => getComputedStyle(element).fontSize),
    givenButton: await getButtonBounds(/^Gegeben:/),
    lateButton: await getButtonBounds(/^Verspätet:/),
    truncatedTexts: await listTruncatedTexts(page),
  };
}

beforeAll(async () => {
  browser = await launchPreviewBrowser();
});

afterAll(() => browser?.close());

describe('in German at 200% text and 320 points, with a pet name of 40 characters', () => {
  let problems;
  let dueDose;

  beforeAll(async () => {
    problems = await runFlow(browser, {
      flow: longNamesFlow,
      variant: LARGE_TEXT_VARIANT,
      async onCapture({ page, name }) {
        if (name === '04-due-dose') dueDose = await measureDueDose(page);
      },
    });
  });

  test('no word breaks and nothing overflows', () => {
    expect(problems).toEqual([]);
  });

  test('the amount of a dose is twice its regular size', () => {
    expect(dueDose.amountFontSize).toBe('28px');
  });

  test('the buttons of a due dose stack', () => {
    const { givenButton, lateButton } = dueDose;

    expect(lateButton.y).toBeGreaterThan(givenButton.y + givenButton.height);
  });

  test('the Dashboard shortens only the pet name in its header', () => {
    expect(dueDose.truncatedTexts).toEqual(['Sir Biscuit of Buttercup Hills the Third']);
  });
});
