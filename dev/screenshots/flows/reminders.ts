import type { Flow } from '../flow';

/** Runs in the page. Makes the stored therapies look as if they were entered in New York. */
function replaceStoredTimeZone(): void {
  for (const [key, value] of Object.entries(localStorage)) {
    localStorage.setItem(key, value.replaceAll('Europe/Berlin', 'America/New_York'));
  }
}

export const remindersFlow: Flow = {
  name: 'reminders',
  async run({ page, t, pressControl, pressRow, fillField, captureScreen, captureViewport }) {
    await pressControl(t('onboarding.skip'));
    await pressControl(t('petList.addFirstPet'));
    await fillField(t('petEditor.name'), 'Miso');
    await pressControl(t('common.save'));
    await pressControl('Miso');
    await pressControl(t('therapies.tab'), 'tab');
    await captureViewport('01-no-therapies');

    await pressControl(t('therapies.add'));
    await fillField(t('therapyEditor.name'), 'Prednisolone');
    await fillField(t('therapyEditor.amount'), '5');
    await pressControl('mg', 'radio');
    await pressControl(t('therapyEditor.frequencyOptions.twice_daily'), 'radio');
    await pressControl(t('common.save'));
    await captureViewport('02-backfill');
    await pressControl(t('backfill.dismiss'));

    await pressControl(t('dashboard.tab'), 'tab');
    await page.clock.fastForward('10:00:00');
    await captureViewport('03-notification');
    await pressControl('Dismiss notification');
    await captureScreen('04-missed-dose');

    await page.goto(`${page.url()}?notifications=denied`);
    await pressControl('Miso');
    await pressControl(t('therapies.tab'), 'tab');
    await captureViewport('05-permission-denied');

    await page.evaluate(replaceStoredTimeZone);
    await page.goto(new URL(page.url()).origin);
    await pressControl('Miso');
    await pressControl(t('therapies.tab'), 'tab');
    await captureViewport('06-time-zone-banner');
    await pressControl(t('timeZone.review'));
    await captureViewport('07-time-zone-sheet');
    await pressControl(t('timeZone.move'));
    await pressRow('Prednisolone');
    await captureScreen('08-time-zone-moved');
  },
};
