import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { saveSymptom } from '@/lib/store/thunks/health';
import { updatePet } from '@/lib/store/thunks/pets';
import { readStoredPets, renderApp, renderDashboard } from '@/test/support/render-app';
import { readStoredWeights, renderProfile } from '@/test/support/render-profile';
import { pressExportButton, renderReportsTab } from '@/test/support/render-reports';
import { fillRequiredFields, pickValue, renderTherapiesTab } from '@/test/support/render-therapy';
import { createTestServices } from '@/test/support/test-services';
import { seedTherapy } from '@/test/support/therapy-factory';
import { fillField, performAction, pressButton, pressControl } from '@/test/support/user-actions';

/** Its totals leave alerts open, and suffice for a projection. */
const DECLINING_PET = { totals: [44, 42, 40, 38, 36, 34, 32, 30] };
const DECEASED_TODAY = { ...DECLINING_PET, deceasedDate: '2027-03-19' };
const DECEASED_IN_JANUARY = { ...DECLINING_PET, endDate: '2027-01-10', deceasedDate: '2027-01-10' };

async function readStoredPet(app) {
  return (await readStoredPets(app))[0];
}

/** Changes the pet under the open screen, as a record from another phone would. */
function receiveDeceasedDate({ petIds }, deceasedDate) {
  const { store } = screen.UNSAFE_getByType(Provider).props;
  return performAction(() => store.dispatch(updatePet(petIds[0], { deceasedDate })));
}

describe('marking a pet as died', () => {
  test('stores the chosen date and opens the memorial', async () => {
    const app = await renderProfile();
    await pressButton('If your pet has died');

    await pickValue(app, 'The day you said goodbye', '2027-03-17');
    await pressButton('Remember Biscuit');

    expect(screen.getByText('Remembering Biscuit')).toBeOnTheScreen();
    expect(await readStoredPet(app)).toMatchObject({ deceasedDate: '2027-03-17' });
  });

  test('changes nothing on "Not now"', async () => {
    await renderProfile();
    await pressButton('If your pet has died');

    await pressButton('Not now');

    expect(screen.getByText('If your pet has died')).toBeOnTheScreen();
  });

  test('keeps the dose reminders of another pet', async () => {
    const { clock, notifier } = createTestServices();
    notifier.setPermission('granted');
    const { petIds } = await renderApp({
      services: { clock, notifier },
      pets: [{ name: 'Biscuit' }, { name: 'Miso' }],
      seedStore: (store, ids) => ids.forEach((petId) => seedTherapy(store, petId)),
    });
    await pressButton('Biscuit');
    await pressButton(/Open profile$/);

    await pressButton('If your pet has died');
    await pressButton('Remember Biscuit');

    const doses = notifier.listPending().filter(({ subject }) => subject.kind === 'dose');
    expect(new Set(doses.map(({ subject }) => subject.petId))).toEqual(new Set([petIds[1]]));
  });

  test('returns to the profile after the date is corrected', async () => {
    const app = await renderProfile(DECEASED_TODAY);
    await pressButton('The day you said goodbye');

    await pickValue(app, 'The day you said goodbye', '2027-03-18');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    expect(screen.getByText('Mar 18, 2027')).toBeOnTheScreen();
  });

  test('can be undone, which brings the open alerts back', async () => {
    await renderProfile(DECEASED_TODAY);

    await pressButton('I marked this by mistake');
    await pressButton('Move back');
    await pressButton('Back');

    expect(screen.getByText('Three hard days in a row')).toBeOnTheScreen();
  });
});

describe('a pet that has died', () => {
  test('is listed under Remembered, without a score or an alert', async () => {
    await renderApp({ pets: [DECEASED_TODAY] });

    expect(screen.getByRole('heading', { name: 'Remembered' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/of 70|alert|check.in/i)).not.toBeOnTheScreen();
  });

  test('has no check-in, alert or symptom button on the Dashboard', async () => {
    await renderDashboard(DECEASED_TODAY);

    expect(screen.queryAllByRole('button', { name: /check-in|alert|symptom|vet/i })).toHaveLength(
      0,
    );
  });

  test('has no projection', async () => {
    const app = await renderDashboard(DECLINING_PET);
    await pressControl('tab', 'Insights');
    expect(screen.getByText(/^In 7 days/)).toBeOnTheScreen();

    await receiveDeceasedDate(app, '2027-03-19');

    expect(screen.queryByText(/In 7 days|estimate/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Insights', /Start check-in/],
    ['Therapies', /^Add|reminder/i],
    ['Reports', /Start check-in|One check-in is enough/],
  ])('has no prompt on an empty %s tab', async (tab, promptPattern) => {
    await renderDashboard({ deceasedDate: '2027-03-19' });

    await pressControl('tab', tab);

    expect(screen.queryByText(promptPattern)).not.toBeOnTheScreen();
  });

  test('has no care prompt on the profile', async () => {
    await renderProfile(DECEASED_TODAY);

    expect(screen.queryByText(/Weigh every|Add weight|Note any|Add vet/)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Add: Symptoms')).not.toBeOnTheScreen();
  });

  test('offers no day for a new check-in in the calendar', async () => {
    await renderDashboard(DECEASED_TODAY);

    await pressButton('History');

    expect(screen.queryAllByLabelText(/Add a check-in/)).toHaveLength(0);
  });

  test('offers no other day in a stored check-in', async () => {
    await renderDashboard(DECEASED_TODAY);
    await pressButton('History');

    await pressButton('Friday, March 19');

    expect(screen.queryByLabelText(/^Day:/)).not.toBeOnTheScreen();
  });

  test.each(['Alert', 'Symptom'])('has no advice to call a vet in an old %s', async (kind) => {
    await renderDashboard(
      { deceasedDate: '2027-03-19' },
      {
        seedStore: (store, [petId]) =>
          store.dispatch(saveSymptom({ petId, date: '2027-03-18', sign: 'labored_breathing' })),
      },
    );
    await pressButton('History');

    await pressButton(new RegExp(`Mar 18 · ${kind}`));

    expect(screen.getByText('Labored breathing')).toBeOnTheScreen();
    expect(screen.queryByText(/emergency|Call vet|vet now/)).not.toBeOnTheScreen();
  });

  test('opens its history on its last month', async () => {
    await renderDashboard(DECEASED_IN_JANUARY);

    await pressButton('History');

    expect(screen.getByLabelText(/^Sunday, January 10: 30 of 70/)).toBeOnTheScreen();
  });

  test('still exports its check-ins', async () => {
    const { services } = await renderReportsTab(DECEASED_IN_JANUARY);

    await pressExportButton('Export CSV');

    expect(services.fileSharer.sharedFiles[0].content).toContain('2027-01-10,Biscuit');
  });
});

describe('while a form is open', () => {
  test.each([
    ['marked as died', undefined, '2027-03-18'],
    ['restored', '2027-03-18', undefined],
  ])(
    'a pet that is %s stays so when the Pet Editor saves',
    async (_description, initialDate, receivedDate) => {
      const app = await renderProfile({ deceasedDate: initialDate });
      await pressButton('Edit pet');
      await fillField('Breed', 'Beagle');

      await receiveDeceasedDate(app, receivedDate);
      await pressButton('Save');

      const { breed, deceasedDate } = await readStoredPet(app);
      expect([breed, deceasedDate]).toEqual(['Beagle', receivedDate]);
    },
  );

  test('the Pet Editor’s weight is not dated after the death', async () => {
    const app = await renderProfile();
    await pressButton('Edit pet');
    await fillField('Weight (kg)', '12');

    await receiveDeceasedDate(app, '2027-03-18');
    await pressButton('Save');

    expect(await readStoredWeights(app)).toEqual([['2027-03-18', 12]]);
  });

  test('an urgent sign that is saved after the death shows no alert', async () => {
    const app = await renderDashboard();
    await pressButton('Log a symptom');
    await pressControl('checkbox', 'Labored breathing');

    await receiveDeceasedDate(app, '2027-03-19');
    await pressButton('Save');

    expect(screen.getByText('Remembering Biscuit')).toBeOnTheScreen();
    expect(screen.queryByText('Call vet')).not.toBeOnTheScreen();
  });

  test('a therapy that is saved after the death gets no reminder', async () => {
    const app = await renderTherapiesTab(null);
    await pressButton(/^Add/);
    await fillRequiredFields();

    await receiveDeceasedDate(app, '2027-03-18');
    await pressButton('Save');

    expect(screen.getByText('Gabapentin')).toBeOnTheScreen();
    expect(app.services.notifier.listPending()).toEqual([]);
  });
});
