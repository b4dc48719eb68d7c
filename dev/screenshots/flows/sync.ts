import type { Page } from 'playwright-core';

import { MEMORY_SYNC_ADDRESS } from '@/dev/fakes/memory-sync-server';
import type { ServerErrorCode } from '@/lib/sync/protocol';

import type { Flow } from '../flow';

const UNUSED_CODE = '000G-40R4-0M30-E209-185G-R38E-1YKA-94MP';
const PENDING_REQUESTS_SCRIPT = 'void (window.fetch = () => new Promise(() => {}))';

/** Makes each request of the page fail with `errorCode`, or as if offline when that is null. */
function stubRequests(page: Page, errorCode: ServerErrorCode | null): Promise<void> {
  return page.evaluate((code) => {
    window.fetch = () =>
      code === null
        ? Promise.reject(new TypeError('Network request failed.'))
        : Promise.resolve(Response.json({ code, message: '' }, { status: 400 }));
  }, errorCode);
}

export const syncFlow: Flow = {
  name: 'sync',
  pageOptions: { scenario: 'demo' },
  async run({ t, pressControl, fillField, captureScreen, captureViewport }) {
    await pressControl(t('settings.title'));
    await pressControl(t('sync.learnMore'));
    await captureScreen('01-off');

    await pressControl(t('sync.join.title'));
    await fillField(t('sync.code.label'), UNUSED_CODE.replace('G', 'H'));
    await pressControl(t('sync.join.submit'));
    await captureScreen('02-join-typo');
    await pressControl(t('common.back'));
    await pressControl(t('discard.confirm'));

    await pressControl(t('sync.enable'));
    await pressControl(t('sync.syncNow'));
    await captureScreen('03-up-to-date');
    await pressControl(t('sync.invite.title'));
    await captureViewport('04-invitation');
    await pressControl(t('common.close'));
    await pressControl(t('sync.deleteCopy.label'));
    await captureViewport('05-delete-copy');
    await pressControl(t('common.cancel'));

    await pressControl(t('common.back'));
    await captureScreen('06-settings');
    await pressControl(t('settings.deleteAll'));
    await pressControl(t('settings.deleteAllConfirm'));
    await captureViewport('07-delete-all');
  },
};

export const syncFailuresFlow: Flow = {
  name: 'sync-failures',
  pageOptions: { scenario: 'own-server' },
  async run({ page, t, pressControl, fillField, captureScreen, captureViewport }) {
    await pressControl(t('onboarding.skip'));
    await stubRequests(page, null);
    await pressControl(t('backup.restoreFromPhone'));
    await captureViewport('01-restore');
    await pressControl(t('sync.join.title'));
    await fillField(t('sync.code.label'), UNUSED_CODE);
    await fillField(t('sync.address.label'), MEMORY_SYNC_ADDRESS);
    await pressControl(t('sync.join.submit'));
    await captureScreen('02-join-offline');
    await page.evaluate(PENDING_REQUESTS_SCRIPT);
    await pressControl(t('sync.join.submit'));
    await captureScreen('03-join-pending');
    await stubRequests(page, null);
    await pressControl(t('common.back'));
    await pressControl(t('discard.confirm'));

    await pressControl(t('petList.addFirstPet'));
    await fillField(t('petEditor.name'), 'Miso');
    await pressControl(t('common.save'));
    await pressControl(t('settings.title'));
    await pressControl(t('sync.title'), 'switch');
    await fillField(t('sync.address.label'), MEMORY_SYNC_ADDRESS);
    await captureViewport('04-address');
    await pressControl(t('sync.enable'));
    await captureScreen('05-offline');
    await pressControl(t('sync.invite.title'));
    await captureViewport('06-invitation');
    await pressControl(t('common.close'));

    await stubRequests(page, 'server_error');
    await pressControl(t('sync.syncNow'));
    await captureScreen('07-refused');
    await stubRequests(page, 'group_deleted');
    await pressControl(t('sync.syncNow'));
    await captureScreen('08-deleted');

    await pressControl(t('common.back'));
    await pressControl(t('common.back'));
    await pressControl('Miso');
    await captureScreen('09-doses');
  },
};
