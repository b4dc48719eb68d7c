import type { Flow } from '../flow';
import { addFirstPet, pickDate } from '../flow-steps';

/** Runs in the page. Makes the stored therapies look as if they were entered in New York. */
function replaceStoredTimeZone(): void {
  for (const key of Object.keys(localStorage)) {
    localStorage.setItem(key, localStorage[key].replaceAll('Europe/Berlin', 'America/New_York'));
  }
}

export const remindersFlow: Flow = {
  name: 'reminders',
  async run(context) {
    const { page, t, pressControl, pressRow, fillField, captureScreen, captureViewport } = context;
    await addFirstPet(context, 'Biscuit');
    await pressControl('Biscuit');
    await pressControl(t('therapies.tab'), 'tab');
    await captureViewport('01-no-therapies');

    await pressControl(t('therapies.add'));
    await fillField(t('therapyEditor.name'), 'Prednisolone');
    await fillField(t('therapyEditor.amount'), '5');
    await pressControl('mg', 'radio');
    await pressControl(t('therapyEditor.frequencyOptions.twice_daily'), 'radio');
    await pickDate(context, t('therapyEditor.startDate'), '2027-03-18');
    await pressControl(t('common.save'));
    await captureViewport('02-backfill');
    await pressControl(t('backfill.dismiss'));

    await pressControl(t('dashboard.tab'), 'tab');
    await page.clock.fastForward('10:00:00');
    await captureViewport('03-notification');
    await pressControl('Dismiss notification');
    await captureScreen('04-missed-dose');

    const startUrl = page.url();
    const deniedUrl = new URL(startUrl);
    deniedUrl.searchParams.set('notifications', 'denied');
    await page.goto(deniedUrl.href);
    await pressControl('Biscuit');
    await pressControl(t('therapies.tab'), 'tab');
    await captureViewport('05-permission-denied');

    await page.evaluate(replaceStoredTimeZone);
    await page.goto(startUrl);
    await pressControl('Biscuit');
    await pressControl(t('therapies.tab'), 'tab');
    await captureViewport('06-time-zone-banner');
    await pressControl(t('timeZone.review'));
    await captureViewport('07-time-zone-sheet');
    await pressControl(t('timeZone.move'));
    await pressRow('Prednisolone');
    await captureScreen('08-time-zone-moved');
  },
};
