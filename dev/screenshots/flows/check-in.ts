import type { Flow } from '../flow';

export const checkInFlow: Flow = {
  name: 'check-in',
  pageOptions: { scenario: 'demo' },
  async run({ page, t, pressControl, captureScreen, captureViewport }) {
    await page.getByText('Clover').waitFor();
    await captureScreen('01-pet-list');
    await pressControl('Biscuit');
    await captureScreen('02-dashboard');
    await page.getByTestId('chart-plot').click();
    await captureViewport('03-chart-touch');

    await pressControl(t('dashboard.editLabel'));
    await pressControl(t('measures.mobility.name'), 'tab');
    await captureScreen('04-edit-step');
    await page.getByRole('button', { name: t('dates.today') }).click();
    await captureViewport('05-date-choice');
    await pressControl(t('common.close'));
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await pressControl(t('common.close'));

    await pressControl(t('history.open'));
    await captureScreen('06-history');
    await pressControl(t('common.back'));
    await pressControl(t('common.back'));

    await pressControl('Clover');
    await captureViewport('07-before-check-in');
    await pressControl(t('quickCheckIn.title'));
    await captureScreen('08-quick');
    await pressControl(t('measures.happiness.name'), 'slider');
    await captureScreen('09-quick-changed');
  },
};
