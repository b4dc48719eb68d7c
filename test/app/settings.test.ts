import { screen } from '@testing-library/react-native';

import de from '@/data/locales/de.json';
import {
  readStoredCheckIns,
  readStoredState,
  renderApp,
  restartApp,
} from '@/test/support/render-app';
import { TEST_LOCALE } from '@/test/support/test-services';
import { fillField, performAction, pressButton, pressControl } from '@/test/support/user-actions';

describe('language', () => {
  async function selectGerman() {
    await pressButton('Settings');
    await pressButton('Language');
    await pressControl('radio', 'Deutsch');
  }

  test.each([
    [['de'], 'Freitag, 19. März'],
    [['es'], 'Viernes, 19 de marzo'],
    [['it'], 'Venerdì 19 marzo'],
    [['nl', 'fr'], 'Vendredi 19 mars'],
    [['ja'], 'Friday, March 19'],
  ])('follows the phone’s languages %j', async (languageCodes, expectedDate) => {
    await renderApp({ services: { getDeviceLocale: () => ({ ...TEST_LOCALE, languageCodes }) } });

    expect(screen.getByText(expectedDate)).toBeOnTheScreen();
  });

  test('follows a change of the phone’s language on foreground', async () => {
    let deviceLocale = TEST_LOCALE;
    const { services } = await renderApp({ services: { getDeviceLocale: () => deviceLocale } });

    deviceLocale = { ...TEST_LOCALE, languageCodes: ['de'] };
    await performAction(() => services.lifecycle.emit('foreground'));

    expect(screen.getByText('Freitag, 19. März')).toBeOnTheScreen();
  });

  test('applies a selected language at once, without leaving Settings', async () => {
    await renderApp();

    await selectGerman();

    expect(screen.getByLabelText(`${de.settings.language}, Deutsch`)).toBeOnTheScreen();
  });

  test('keeps a selected language after a restart', async () => {
    const app = await renderApp();
    await selectGerman();

    await restartApp(app);

    expect(screen.getByText('Freitag, 19. März')).toBeOnTheScreen();
  });

  test('returns to the phone’s language', async () => {
    const app = await renderApp();
    await selectGerman();

    await pressButton(de.settings.language);
    await pressControl('radio', de.settings.phoneDefault);

    expect(screen.getByLabelText('Language, English')).toBeOnTheScreen();
    expect((await readStoredState(app)).settings.language).toBeUndefined();
  });
});

describe('Delete all data', () => {
  async function renderConfirmation() {
    const app = await renderApp({ pets: [{ totals: [30, 32, 33] }, { name: 'Miso' }] });
    await pressButton('Settings');
    await pressButton('Delete all data');
    return app;
  }

  test('deletes nothing on Cancel', async () => {
    const app = await renderConfirmation();

    await pressButton('Cancel');

    expect(await readStoredCheckIns(app)).toHaveLength(3);
  });

  test('empties the Pet List and the storage', async () => {
    const app = await renderConfirmation();

    await pressButton('Delete everything');

    const { pets, checkIns, alerts } = await readStoredState(app);
    expect([pets, checkIns, alerts]).toEqual([{}, {}, {}]);
    expect(screen.getByText('Add your first pet')).toBeOnTheScreen();
  });

  test('keeps a pet that is added afterwards', async () => {
    const app = await renderConfirmation();
    await pressButton('Delete everything');
    await pressButton('Add your first pet');
    await fillField('Name', 'Clover');
    await pressButton('Save');

    await restartApp(app);

    expect(screen.getByText('Clover')).toBeOnTheScreen();
  });
});
