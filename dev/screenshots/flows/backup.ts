import { readFileSync } from 'node:fs';

import type { Flow, FlowContext } from '../flow';

async function pickFile(
  { page, pressControl }: FlowContext,
  label: string,
  buffer: Buffer,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(label)]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

export const backupFlow: Flow = {
  name: 'backup',
  pageOptions: { scenario: 'demo' },
  async run(context) {
    const { page, t, pressControl, captureViewport } = context;
    await pressControl(t('settings.title'));
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressControl(t('backup.save')),
    ]);
    const content = readFileSync(await download.path());
    await captureViewport('01-saved');

    await pressControl(t('settings.deleteAll'));
    await pressControl(t('settings.deleteAllConfirm'));
    await page.getByText(t('backup.created')).waitFor({ state: 'hidden' });
    await captureViewport('02-empty');
    await pressControl(t('backup.restoreFromPhone'));
    await captureViewport('03-instructions');

    await pickFile(context, t('backup.chooseFile'), content.subarray(0, 1000));
    await page.getByText(t('backup.nothingChanged')).waitFor();
    await captureViewport('04-truncated');

    await pickFile(context, t('backup.chooseAnotherFile'), content);
    await page.getByText(t('backup.mergeExplanation')).waitFor();
    await captureViewport('05-contents');
    await pressControl(t('backup.confirmRestore'));
    await page.getByText(t('backup.restored')).waitFor();
    await captureViewport('06-restored');
  },
};
