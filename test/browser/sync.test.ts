import { createPageActions } from '@/dev/browser/page-actions';
import { launchPreviewBrowser } from '@/dev/browser/preview-browser';
import { startSyncServer } from '@/test/support/sync-server';

let browser;
let server;

beforeAll(async () => {
  server = await startSyncServer();
  browser = await launchPreviewBrowser();
});

afterAll(async () => {
  await browser?.close();
  await server?.stop();
});

async function openPreview() {
  const { page, consoleErrors } = await browser.openPage({ scenario: 'own-server' });
  const actions = createPageActions(page);
  await actions.pressControl('Skip');
  return { ...actions, page, consoleErrors };
}

/** Returns the pairing code. It starts and ends on the Pet List. */
async function enableSync({ page, pressControl, fillField }) {
  await pressControl('Settings');
  await pressControl('Cloud sync', 'switch');
  await fillField('Server address', server.url);
  await pressControl('Turn on sync');
  await page.getByRole('heading', { name: 'Up to date' }).waitFor();
  await pressControl('Add another phone');
  const code = await page.getByRole('group', { name: /^Pairing code/ }).textContent();
  await pressControl('Close');
  await pressControl('Back');
  await pressControl('Back');
  return code;
}

async function addPetWithGivenDose({ pressControl, fillField }) {
  await pressControl('Add your first pet');
  await fillField('Name', 'Miso');
  await pressControl('Save');
  await pressControl('Miso');
  await pressControl('Add therapy');
  await fillField('Name', 'Gabapentin');
  await fillField('Amount', '100');
  await pressControl('mg', 'radio');
  await pressControl('Save');
  await pressControl('Given');
}

async function joinGroup({ page, pressControl, fillField }, code) {
  await pressControl('Restore from another phone');
  await pressControl('Join with a code');
  await fillField('Pairing code', code);
  await fillField('Server address', server.url);
  await pressControl('Join');
  await page.getByRole('heading', { name: 'Up to date' }).waitFor();
  await pressControl('Back');
}

test('a dose given in one preview appears in a paired one', async () => {
  const [first, second] = [await openPreview(), await openPreview()];
  await joinGroup(second, await enableSync(first));

  await addPetWithGivenDose(first);
  await first.pressControl('Back');
  await first.pressControl('Settings');
  await first.page.getByText('Up to date').waitFor();
  await second.page.clock.fastForward('00:30');
  await second.pressControl('Miso');

  expect(await second.page.getByText(/^\d of 1$/).textContent()).toBe('1 of 1');
  expect([...first.consoleErrors, ...second.consoleErrors]).toEqual([]);
});
