import type { Flow } from '../flow';

export const settingsFlow: Flow = {
  name: 'settings',
  pageOptions: { scenario: 'demo' },
  async run({ t, pressControl, captureScreen, captureViewport }) {
    await pressControl(t('settings.title'));
    await captureScreen('01-settings');
    await pressControl(t('settings.language'));
    await captureViewport('02-language');
    await pressControl(t('common.close'));
    await pressControl(t('settings.currency'));
    await captureViewport('03-currency');
    await pressControl(t('common.close'));
    await pressControl(t('settings.weightUnit'));
    await captureViewport('04-weight-unit');
    await pressControl(t('common.close'));
    await pressControl(t('settings.deleteAll'));
    await captureViewport('05-delete-all');
  },
};
