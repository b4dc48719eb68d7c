import type { Flow } from '../flow';
import { addFirstPet } from '../flow-steps';

/** 40 characters. */
const LONG_PET_NAME = 'Sir Biscuit of Buttercup Hills the Third';
const LONG_DRUG_NAME = 'Methylprednisolon';

export const longNamesFlow: Flow = {
  name: 'long-names',
  async run(context) {
    const { page, t, pressControl, pressRow, fillField, captureScreen } = context;
    await addFirstPet(context, LONG_PET_NAME);
    await captureScreen('01-pet-list');

    await pressControl(LONG_PET_NAME);
    await pressControl(t('therapies.tab'), 'tab');
    await pressControl(t('therapies.add'));
    await fillField(t('therapyEditor.name'), LONG_DRUG_NAME);
    await fillField(t('therapyEditor.amount'), '12,5');
    await pressControl('mg', 'radio');
    await pressControl(t('therapyEditor.frequencyOptions.twice_daily'), 'radio');
    await pressControl(t('common.save'));
    await captureScreen('02-therapies');
    await pressRow(LONG_DRUG_NAME);
    await captureScreen('03-therapy');
    await pressControl(t('common.back'));

    await pressControl(t('dashboard.tab'), 'tab');
    await page.clock.fastForward('10:00:00');
    await pressControl('Dismiss notification');
    await captureScreen('04-due-dose');
    await pressRow(LONG_DRUG_NAME);
    await captureScreen('05-dose-sheet');
  },
};
