import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/data/settings';
import { launchChromium } from '@/dev/browser/chromium';
import { getLocalization } from '@/lib/i18n/localization';
import { getPageFormat } from '@/lib/reports/pdf/page-format';
import { createReportHtml } from '@/lib/reports/pdf/report-html';
import { REPORT_SAMPLES } from '@/test/support/report-samples';
import { TEST_LOCALE } from '@/test/support/test-services';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots/pdf');
const FONT_URLS = { regular: readFontUrl('400Regular'), semibold: readFontUrl('600SemiBold') };

/** Every language on A4, the narrower paper, and two on Letter, the shorter one. */
const VARIANTS = [
  ...LANGUAGES.map((language) => ({ language, paper: 'a4', regionCode: 'DE' })),
  ...['en', 'de'].map((language) => ({ language, paper: 'letter', regionCode: 'US' })),
];

let browser;
let page;

function readFontUrl(weight) {
  const fontPath = `node_modules/@expo-google-fonts/poppins/${weight}/Poppins_${weight}.ttf`;
  return `data:font/ttf;base64,${readFileSync(path.join(__dirname, '../..', fontPath), 'base64')}`;
}

function countPages(pdf) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

/** Runs in the page. */
function listOverflowingTexts(elements) {
  return elements
    .filter((element) => element.scrollWidth > element.clientWidth)
    .map((element) => element.textContent);
}

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

afterAll(() => browser?.close());

describe.each(Object.keys(REPORT_SAMPLES))('%s', (sampleName) => {
  let report;

  beforeAll(async () => {
    report = await REPORT_SAMPLES[sampleName]();
  });

  describe.each(VARIANTS)('in $language on $paper', ({ language, paper, regionCode }) => {
    beforeAll(async () => {
      const localization = getLocalization(language, { ...TEST_LOCALE, regionCode });
      const pageFormat = getPageFormat(regionCode);
      await page.setContent(
        createReportHtml(report, localization, { pageFormat, fontUrls: FONT_URLS }),
      );
      await page.evaluate('document.fonts.ready');
    });

    test('prints the details after page 1', async () => {
      const pdf = await page.pdf({
        path: path.join(OUTPUT_DIRECTORY, `${language}-${paper}-${sampleName}.pdf`),
        preferCSSPageSize: true,
      });

      expect(countPages(pdf)).toBeGreaterThan(1);
    });

    test('fits the summary on page 1 with room for the chart', async () => {
      // The chart shrinks to nothing before any other content leaves the page.
      const chart = await page.locator('.summary .chart').boundingBox();

      expect(chart.height).toBeGreaterThanOrEqual(90);
    });

    test('keeps every heading, tile and cell within its width', async () => {
      const elements = page.locator('header, h1, h2, h3, .tile, th, td, footer');

      expect(await elements.evaluateAll(listOverflowingTexts)).toEqual([]);
    });
  });
});
