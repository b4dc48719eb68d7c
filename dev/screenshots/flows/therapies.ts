import type { Flow } from '../flow';

export const therapiesFlow: Flow = {
  name: 'therapies',
  pageOptions: { scenario: 'demo' },
  async run({ t, pressControl, pressRow, fillField, captureScreen, captureViewport }) {
    await pressControl('Biscuit');
    await pressRow('Fish oil');
    await captureViewport('01-due-dose');
    await pressControl(t('common.close'));
    await pressRow('Gabapentin');
    await captureViewport('02-logged-dose');
    await pressControl(t('common.close'));

    await pressControl(t('therapies.tab'), 'tab');
    await captureScreen('03-list');
    await pressRow('Gabapentin');
    await captureScreen('04-detail');
    await pressControl(t('sideEffects.add'));
    await pressControl(t('sideEffects.severities.severe'), 'radio');
    await pressControl(t('common.save'));
    await captureViewport('05-side-effect');
    await pressControl(t('common.close'));
    await pressControl(t('discard.confirm'));
    await pressControl(t('common.seeAll'));
    await captureViewport('06-dose-log');
    await pressControl(t('common.back'));

    await pressControl(t('therapyEditor.titles.edit'));
    await fillField(t('therapyEditor.amount'), '150');
    await pressControl(t('therapyEditor.frequencyOptions.twice_daily'), 'radio');
    await captureScreen('07-edit');
    await pressControl(t('common.save'));
    await pressControl(t('regimens.addStep'));
    await captureScreen('08-taper');
    await fillField(t('therapyEditor.amount'), '75');
    await pressControl(t('common.save'));
    await pressControl(t('therapyActions.end'));
    await captureViewport('09-end');
    await pressControl(t('common.cancel'));
    await pressControl(t('common.back'));

    await pressControl(t('therapies.add'));
    await captureScreen('10-new');
    await pressControl(t('common.save'));
    await captureViewport('11-new-errors');
    await pressControl(t('common.close'));
    await pressControl(t('doses.log'));
    await captureViewport('12-as-needed-logged');
  },
};
