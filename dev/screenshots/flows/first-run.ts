import { MEASURES } from '@/data/check-in';

import type { Flow } from '../flow';

export const firstRunFlow: Flow = {
  name: 'first-run',
  async run({ page, t, pressControl, fillField, captureScreen, captureViewport }) {
    await page.getByText(t('onboarding.skip')).waitFor();
    await captureScreen('01-onboarding');
    await pressControl(t('onboarding.skip'));
    await captureScreen('02-empty-list');

    await pressControl(t('petList.addFirstPet'));
    await fillField(t('petEditor.weight', { unit: 'kg' }), '1850');
    await fillField(t('vet.email'), 'clinic');
    await pressControl(t('common.save'));
    await captureScreen('03-editor-errors');
    await pressControl(t('photo.add'));
    await captureViewport('04-photo-sources');
    await pressControl(t('common.close'));
    await pressControl(t('petEditor.birthDate'));
    await captureViewport('05-date-picker');
    await pressControl(t('common.done'));
    await pressControl(t('common.close'));
    await captureViewport('06-discard');
    await pressControl(t('discard.cancel'));
    await fillField(t('petEditor.name'), 'Biscuit');
    await fillField(t('petEditor.weight', { unit: 'kg' }), '12,4');
    await fillField(t('vet.email'), '');
    await pressControl(t('common.save'));

    await pressControl('Biscuit');
    await captureScreen('07-empty-dashboard');
    await pressControl(t('quickCheckIn.title'));
    await captureScreen('08-quick-unanswered');
    await pressControl(t('common.close'));
    await pressControl(t('dashboard.start'));
    await captureScreen('09-unanswered-step');
    for (const measure of MEASURES) {
      await pressControl(t('checkIn.increase'));
      await pressControl(t('checkIn.increase'));
      if (measure !== 'comfort') await pressControl(t('common.next'));
    }
    await captureScreen('10-last-step');
    await pressControl(t('common.save'));
    await captureScreen('11-first-check-in');
    await pressControl(t('alerts.open'));
    await captureScreen('12-no-alerts');
  },
};
