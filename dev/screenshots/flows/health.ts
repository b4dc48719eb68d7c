import type { Flow } from '../flow';

export const healthFlow: Flow = {
  name: 'health',
  pageOptions: { scenario: 'demo' },
  async run({ page, t, pressControl, captureScreen, captureViewport }) {
    await pressControl('Biscuit');
    await pressControl(t('symptoms.log'));
    await captureScreen('01-symptoms');
    await pressControl(t('signs.labored_breathing'), 'checkbox');
    await captureViewport('02-urgent-sign');
    await pressControl(t('common.save'));
    await page.getByText(t('symptoms.saved')).waitFor();
    await captureViewport('03-urgent-alert');

    await pressControl(t('dashboard.editLabel'));
    await pressControl(t('measures.happiness.name'), 'tab');
    await captureScreen('04-happiness-step');
    await pressControl(t('common.close'));

    await pressControl('Biscuit');
    await captureScreen('05-profile');
    await pressControl(`${t('common.edit')}: ${t('favoriteThings.caption')}`);
    await captureViewport('06-favorite-things');
    await pressControl(t('common.close'));
    await pressControl(`${t('common.edit')}: ${t('conditions.caption')}`);
    await captureViewport('07-conditions');
    await pressControl(t('common.close'));
    await pressControl(t('weights.history'));
    await captureScreen('08-weights');
    await pressControl(t('weights.add'));
    await captureViewport('09-add-weight');
    await pressControl(t('common.close'));
    await pressControl(t('common.back'));

    await pressControl(t('petEditor.editTitle'));
    await pressControl(t('petEditor.delete'));
    await captureViewport('10-delete');
    await pressControl(t('memorial.deleteAlternative', { name: 'Biscuit' }));
    await captureScreen('11-memorial');
    await pressControl(t('memorial.confirm', { name: 'Biscuit' }));
    await captureScreen('12-memorial-dashboard');
    await pressControl('Biscuit');
    await captureScreen('13-memorial-profile');
    await pressControl(t('common.back'));
    await pressControl(t('common.back'));
    await captureScreen('14-memorial-section');
  },
};
