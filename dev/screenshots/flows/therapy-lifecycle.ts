import type { Flow } from '../flow';

export const therapyLifecycleFlow: Flow = {
  name: 'therapy-lifecycle',
  pageOptions: { scenario: 'demo' },
  async run({ t, pressControl, pressRow, captureScreen }) {
    await pressControl('Miso');
    await pressControl(t('therapies.tab'), 'tab');
    await pressRow('Prednisolone');
    await captureScreen('01-planned-taper');

    await pressControl(t('therapyActions.end'));
    await pressControl(t('therapyActions.end'));
    await captureScreen('02-ended');
    await pressControl(t('therapyEditor.titles.restart'));
    await captureScreen('03-restart');
  },
};
