import type { Flow } from '../flow';
import { addFirstPet } from '../flow-steps';

/** Runs in the page, where AsyncStorage is `localStorage`. */
function truncatePetRows(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.includes('pets')) localStorage.setItem(key, '{"trunc');
  }
}

const FAIL_WRITES_SCRIPT = `void (Storage.prototype.setItem = () => { throw new Error('Storage is full.'); })`;

export const recoveryFlow: Flow = {
  name: 'recovery',
  async run(context) {
    const { page, t, pressControl, fillField, captureScreen, captureViewport } = context;
    await addFirstPet(context, 'Biscuit');
    await captureViewport('01-one-pet');

    await page.evaluate(FAIL_WRITES_SCRIPT);
    await pressControl(t('petList.addPet'));
    await fillField(t('petEditor.name'), 'Miso');
    await pressControl(t('common.save'));
    await captureViewport('02-write-failure');

    await page.reload();
    await page.evaluate(truncatePetRows);
    await page.reload();
    await page.getByText(t('recovery.continue')).waitFor();
    await captureScreen('03-damaged');
    await pressControl(t('recovery.continue'));
    await captureViewport('04-continue');
  },
};
