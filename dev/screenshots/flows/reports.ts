import type { Flow } from '../flow';
import { pickDate } from '../flow-steps';

export const reportsFlow: Flow = {
  name: 'reports',
  pageOptions: { scenario: 'demo' },
  async run(context) {
    const { page, t, pressControl, captureScreen, captureViewport } = context;
    await pressControl('Biscuit');
    await pressControl(t('reports.tab'), 'tab');
    await captureScreen('01-30-days');
    await pressControl(t('reports.allTime'), 'radio');
    await captureScreen('02-all-time');
    await pressControl(t('reports.custom'), 'radio');
    await pickDate(context, t('reports.startDate'), '2027-03-19');
    await captureScreen('03-single-day');

    // A blocked pop-up is how the preview's PDF printer fails.
    await page.evaluate('window.open = () => null');
    await pressControl(t('reports.makePdf'));
    await captureViewport('04-failure');
    await pickDate(context, t('reports.endDate'), '2026-01-31');
    await pressControl(t('reports.exportCsv'));
    await captureScreen('05-empty-range');

    await page.reload();
    await pressControl('Miso');
    await pressControl(t('alerts.open'));
    await captureViewport('06-alert');
    await pressControl(t('vet.channels.report.action'));
    await captureViewport('07-no-vet');
  },
};
