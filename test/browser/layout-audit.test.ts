import { launchChromium } from '@/dev/browser/chromium';
import { listLayoutDefects } from '@/dev/browser/layout-audit';

let browser;
let page;

async function auditMarkup(markup) {
  await page.setContent(`<body style="margin: 0"><div id="root">${markup}</div></body>`);
  return listLayoutDefects(page);
}

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 320, height: 640 } });
});

afterAll(() => browser?.close());

test('reports a control without a name', async () => {
  expect(await auditMarkup('<div role="button" style="height: 44px"></div>')).toEqual([
    expect.stringMatching(/^Unnamed control/),
  ]);
});

test('reports a target under 44 points', async () => {
  expect(await auditMarkup('<div role="button" style="height: 43px">Save</div>')).toEqual([
    'Target of 320×43: Save',
  ]);
});

test('reports text that is wider than the screen', async () => {
  expect(await auditMarkup('<div dir="auto" style="width: 330px">Biscuit</div>')).toEqual([
    'Horizontal overflow: Biscuit',
  ]);
});

test('reports a word that breaks across lines', async () => {
  const markup = '<div dir="auto" style="width: 30px; overflow-wrap: break-word">Gabapentin</div>';

  expect(await auditMarkup(markup)).toEqual(['Word broken across lines: Gabapentin']);
});

test('ignores a screen that is hidden from screen readers', async () => {
  expect(await auditMarkup('<div aria-hidden="true"><div role="button"></div></div>')).toEqual([]);
});
