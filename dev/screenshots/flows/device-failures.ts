import path from 'node:path';

import { MEASURES } from '@/data/check-in';

import type { Flow } from '../flow';

const PHOTO_PATH = path.join(__dirname, '../../../assets/icon.png');

/** Runs in the page. The preview reads a photo while it renders, so this crashes the Pet List. */
function failPhotoReads(): void {
  Storage.prototype.getItem = (key) => {
    if (key.startsWith('photos/')) throw new Error('Simulated crash.');
    return localStorage[key] ?? null;
  };
}

export const deviceFailuresFlow: Flow = {
  name: 'device-failures',
  pageOptions: { scenario: 'device-failures' },
  expectedConsoleError: /Simulated crash/,
  async run({ page, t, pressControl, fillField, captureScreen, captureViewport }) {
    await pressControl(t('onboarding.skip'));
    await pressControl(t('petList.addFirstPet'));
    await pressControl(t('photo.add'));
    await pressControl(t('photo.camera'));
    await captureScreen('01-camera-denied');

    await pressControl(t('photo.add'));
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressControl(t('photo.library')),
    ]);
    await chooser.setFiles(PHOTO_PATH);
    await page.getByText(t('photo.change')).waitFor();
    await fillField(t('petEditor.name'), 'Biscuit');
    await fillField(t('vet.phone'), '+1 202 555 0142');
    await captureScreen('02-photo');
    await pressControl(t('common.save'));

    await pressControl('Biscuit');
    await pressControl(t('vet.phone'));
    await captureViewport('03-call-failed');
    await pressControl(t('common.close'));

    await pressControl(t('quickCheckIn.title'));
    for (const measure of MEASURES) await pressControl(t(`measures.${measure}.name`), 'slider');
    await pressControl(t('common.save'));
    await pressControl(t('insights.tab'), 'tab');
    await captureScreen('04-insights-one-check-in');
    await pressControl(t('reports.tab'), 'tab');
    await pressControl(t('reports.makePdf'));
    await captureScreen('05-pdf-busy');

    await page.addInitScript(failPhotoReads);
    await page.reload();
    await page.getByText(t('crash.title')).waitFor();
    await captureScreen('06-crash');
  },
};
