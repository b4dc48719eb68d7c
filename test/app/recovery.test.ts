import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import {
  readStoredCheckIns,
  renderApp,
  renderDashboard,
  renderUnseededApp,
  restartApp,
} from '@/test/support/render-app';
import { advanceTimers, performAction, pressButton } from '@/test/support/user-actions';

describe('recovery screen', () => {
  const LATEST_CARD_LABEL = 'Biscuit, Dog, 56 of 70 · Good, Steady';

  /** Stores 100 daily check-ins, applies `damageStorage` and launches the app. */
  async function renderDamagedApp(damageStorage) {
    const { services } = await renderApp({ pets: [{ totals: Array(100).fill(56) }] });
    screen.unmount();
    const storage = createMemoryStorage(services.storage.rows);
    damageStorage(storage);
    return renderUnseededApp({ storage });
  }

  function replaceRow({ rows }, keyPattern, text) {
    rows.set(
      [...rows.keys()].find((key) => keyPattern.test(key)),
      text,
    );
  }

  const failReads = (storage) => (storage.shouldFailReads = true);
  const truncateJanuary = (storage) => replaceRow(storage, /checkIns.*2027-01$/, '{"truncated');
  const raiseVersion = (storage) => replaceRow(storage, /pets/, '{"version":99,"value":{}}');

  test.each([
    ['the read throws', failReads, 'Your data couldn’t be opened'],
    ['one row is invalid JSON', truncateJanuary, 'Some of your data couldn’t be read'],
    ['a row has a newer version', raiseVersion, 'Please update Sunpatch'],
  ])('replaces the Pet List and writes nothing when %s', async (_cause, damageStorage, title) => {
    const { services } = await renderDamagedApp(damageStorage);

    await performAction(() => services.lifecycle.emit('background'));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByText('Add your first pet', { hidden: true })).not.toBeOnTheScreen();
    expect(services.storage.writeLog).toEqual([]);
  });

  test('reports a Retry that fails', async () => {
    await renderDamagedApp(failReads);

    await pressButton('Retry');

    expect(screen.getByText('It still couldn’t be opened.')).toBeOnTheScreen();
  });

  test('opens the history, without the earlier failure message, when a Retry succeeds', async () => {
    const { services } = await renderDamagedApp(failReads);
    await pressButton('Retry');
    services.storage.shouldFailReads = false;

    await pressButton('Retry');

    expect(screen.getByLabelText(LATEST_CARD_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText('It still couldn’t be opened.')).not.toBeOnTheScreen();
  });

  test('exports the raw rows, the damaged one included', async () => {
    const { services } = await renderDamagedApp(truncateJanuary);

    await pressButton('Export a copy of the data');

    expect(services.fileSharer.sharedFiles).toMatchObject([
      {
        fileName: 'Sunpatch-raw-data-2027-03-19.json',
        content: expect.stringContaining('truncated'),
      },
    ]);
  });

  test('reports an export that fails', async () => {
    await renderDamagedApp(failReads);

    await pressButton('Export a copy of the data');

    expect(screen.getByText('The copy couldn’t be exported.')).toBeOnTheScreen();
  });

  test('continues with the readable rows', async () => {
    const app = await renderDamagedApp(truncateJanuary);
    await pressButton('Go on with what can be read');
    await pressButton('Go on');

    await restartApp(app);
    expect(screen.getByLabelText(LATEST_CARD_LABEL)).toBeOnTheScreen();
  });

  test('offers the damaged row for export in Settings', async () => {
    const app = await renderDamagedApp(truncateJanuary);
    await pressButton('Go on with what can be read');
    await pressButton('Go on');
    await restartApp(app);

    await pressButton('Settings');
    await pressButton('Export damaged entries');

    expect(app.services.fileSharer.sharedFiles[0].content).toContain('truncated');
  });
});

describe('write failure banner', () => {
  const BANNER_TITLE = 'Your latest changes aren’t saved yet';

  async function renderFailedSave() {
    const app = await renderDashboard({ totals: [56, null] });
    app.services.storage.shouldFailWrites = true;
    await pressButton('Quick check-in');
    await pressButton('Save');
    return app;
  }

  test('stays above every screen while writes fail', async () => {
    await renderFailedSave();

    await pressButton('Retry');
    await pressButton('Back');

    expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Checked in today')).toBeOnTheScreen();
  });

  test('is announced to a screen reader', async () => {
    await renderFailedSave();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(BANNER_TITLE);
  });

  test.each([
    ['Retry', () => pressButton('Retry')],
    ['the automatic retry', () => advanceTimers(1000)],
  ])('disappears once %s has stored the check-in', async (_trigger, retryWrite) => {
    const app = await renderFailedSave();
    app.services.storage.shouldFailWrites = false;

    await retryWrite();

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
    expect(await readStoredCheckIns(app)).toHaveLength(2);
  });
});

test('the error boundary offers a Retry that reopens the app with its data', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp({ pets: [{ photoUri: 'photos/1.jpg', totals: [56] }] });
  const resolvePhotoUri = jest.spyOn(services.photos, 'resolvePhotoUri').mockImplementation(() => {
    throw new Error('Render failed.');
  });
  await pressButton('Biscuit');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  resolvePhotoUri.mockRestore();

  await pressButton('Retry');

  expect(screen.getByLabelText('Biscuit, Dog, 56 of 70 · Good')).toBeOnTheScreen();
});
