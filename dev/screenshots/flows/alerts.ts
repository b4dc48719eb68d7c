import type { Flow } from '../flow';

export const alertsFlow: Flow = {
  name: 'alerts',
  pageOptions: { scenario: 'demo' },
  async run({ t, pressControl, captureScreen, captureViewport }) {
    await pressControl('Miso');
    await captureScreen('01-dashboard');
    await pressControl(t('alerts.open'));
    await captureViewport('02-active');
    await pressControl(t('vet.channels.phone.action'));
    await captureViewport('03-add-vet');
    await pressControl(t('common.close'));
    await pressControl(t('alerts.acknowledge'));
    await captureViewport('04-acknowledged');
    await pressControl(t('alerts.resolve'));
    await pressControl(t('alerts.resolved'), 'tab');
    await captureViewport('05-resolved');
  },
};
