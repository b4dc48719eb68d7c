import type { Flow } from '../flow';

export const therapyLifecycleFlow: Flow = {
  name: 'therapy-lifecycle',
  pageOptions: { scenario: 'demo' },
  async run({ page, t, pressControl, pressRow, captureScreen }) {
    await pressControl('Miso');
    await pressControl(t('therapies.tab'), 'tab');
    await pressRow('Prednisolone');
    await captureScreen('01-planned-taper');
    await pressControl(t('ratings.stars', { rating: 4 }), 'radio');
    await page
      .getByRole('img', { name: t('ratings.stars', { rating: 4 }) })
      .first()
      .click();
    await captureScreen('02-rating');
    await pressControl(t('common.save'));

    await pressControl(t('therapyActions.end'));
    await pressControl(t('therapyActions.end'));
    await captureScreen('03-ended');
    await pressControl(t('therapyEditor.titles.restart'));
    await captureScreen('04-restart');
  },
};
