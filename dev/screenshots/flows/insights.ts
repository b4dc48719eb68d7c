import type { Flow } from '../flow';

export const insightsFlow: Flow = {
  name: 'insights',
  pageOptions: { scenario: 'demo' },
  async run({ page, t, pressControl, fillField, captureScreen, captureViewport }) {
    async function openInsights(petName: string): Promise<void> {
      await pressControl(petName);
      await pressControl(t('insights.tab'), 'tab');
    }

    await openInsights('Biscuit');
    await captureScreen('01-improving');
    await pressControl(t('durations.days', { count: 7 }), 'tab');
    await captureViewport('02-7-days');
    await pressControl(t('durations.days', { count: 90 }), 'tab');
    await page.getByTestId('chart-plot').last().click();
    await captureViewport('03-90-days');
    await pressControl(t('measures.comfort.name'));
    await captureScreen('04-measure');
    await pressControl(t('common.back'));
    await page.getByRole('button', { name: /^Gabapentin/ }).click();
    await captureScreen('05-therapy');
    await pressControl(t('common.back'));
    await pressControl(t('common.back'));

    await openInsights('Miso');
    await captureScreen('06-declining');
    await pressControl(t('common.back'));
    await openInsights('Clover');
    await captureScreen('07-steady');
    await pressControl(t('common.back'));

    await pressControl(t('petList.addPet'));
    await fillField(t('petEditor.name'), 'Pepper');
    await pressControl(t('common.save'));
    await openInsights('Pepper');
    await captureScreen('08-no-check-ins');
  },
};
