import type { Flow } from '../flow';

/** A Letter page and its margin, in CSS pixels. */
const PAGE_SIZE = { width: 816, height: 1056 };
const PAGE_STYLE = 'body { margin: 48px; } body > :not(.summary) { display: none; }';

/** Captures the images that are copied to docs/images. */
export const readmeFlow: Flow = {
  name: 'readme',
  pageOptions: { scenario: 'demo', deviceScaleFactor: 1.5 },
  async run({ page, t, pressControl, captureViewport }) {
    await page.getByText('Clover').waitFor();
    await captureViewport('pet-list');
    await pressControl('Biscuit');
    await captureViewport('dashboard');
    await pressControl(t('dashboard.editLabel'));
    await pressControl(t('measures.mobility.name'), 'tab');
    await captureViewport('check-in');
    await pressControl(t('common.close'));
    await pressControl(t('insights.tab'), 'tab');
    await captureViewport('insights');

    await pressControl(t('reports.tab'), 'tab');
    const [reportPage] = await Promise.all([
      page.waitForEvent('popup'),
      pressControl(t('reports.makePdf')),
    ]);
    await reportPage.waitForLoadState();
    await page.setContent(await reportPage.content());
    await page.addStyleTag({ content: PAGE_STYLE });
    await page.setViewportSize(PAGE_SIZE);
    await captureViewport('report');
  },
};
