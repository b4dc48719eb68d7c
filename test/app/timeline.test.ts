import { screen } from '@testing-library/react-native';

import { createFakeClock } from '@/dev/fakes/clock';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { saveSymptom, saveWeight } from '@/lib/store/thunks/health';
import { editTherapy } from '@/lib/store/thunks/therapies';
import { saveSideEffect } from '@/lib/store/thunks/therapy-effects';
import { createScores } from '@/test/support/check-in-factory';
import { renderDashboard } from '@/test/support/render-app';
import { renderTodayDoses } from '@/test/support/render-therapy';
import { TEST_TIME, TEST_TIME_ZONE } from '@/test/support/test-services';
import { createTherapyEdit, seedTherapy } from '@/test/support/therapy-factory';
import { fillField, pressButton } from '@/test/support/user-actions';

function seedTaperedTherapy(store, petId) {
  const period = { startDate: '2027-03-01', endDate: '2027-03-12' };
  const therapyId = seedTherapy(store, petId, period);
  const step = { ...period, mode: 'step', changeDate: '2027-03-08', doseAmount: 2.5 };
  store.dispatch(editTherapy(therapyId, createTherapyEdit(step)));
  store.dispatch(
    saveSideEffect({ therapyId, date: '2027-03-03', description: 'Panting', severity: 'mild' }),
  );
}

/** Opens a month that has one event of each kind. */
async function renderTimeline() {
  const clock = createFakeClock('2027-03-01T07:00:00+01:00', TEST_TIME_ZONE);

  function seedStore(store, [petId]) {
    seedTaperedTherapy(store, petId);
    clock.setTime(TEST_TIME);
    store.dispatch(saveWeight({ petId, date: '2027-03-14', weightKg: 12.4 }));
    store.dispatch(saveSymptom({ petId, date: '2027-03-15', sign: 'coughing', note: 'At night' }));
    store.dispatch(
      saveCheckIn({
        petId,
        date: '2027-03-16',
        scores: createScores(35),
        notes: 'Quiet day',
        measureNotes: { mobility: 'Stiff' },
      }),
    );
  }

  await renderDashboard({}, { services: { clock }, seedStore });
  await pressButton('Biscuit’s history');
}

test.each([
  [/Quiet day/, 'Anything else? (optional)', 'Quiet day'],
  [/Stiff/, 'Add a note (optional)', 'Stiff'],
  [/Mar 15 · Symptom/, 'What did you notice?', 'At night'],
  [/Mar 14 · Weight/, 'Weight (kg)', '12.4'],
  [/Mar 3 · Side effect/, 'What did you notice?', 'Panting'],
])('the row %p opens its record for editing', async (rowName, label, value) => {
  await renderTimeline();

  await pressButton(rowName);

  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
});

test.each([
  [/Mar 16 · Alert/, /^Biscuit scored 35 out of 70/],
  [/Mar 1 · Therapy started/, 'Dose log'],
  [/Mar 8 · Therapy changed/, 'Dose log'],
  [/Mar 12 · Therapy ended/, 'Dose log'],
])('the row %p opens its detail screen', async (rowName, expectedText) => {
  await renderTimeline();

  await pressButton(rowName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows an edited symptom on return', async () => {
  await renderTimeline();
  await pressButton(/Mar 15 · Symptom/);

  await fillField('What did you notice?', 'All day');
  await pressButton('Save');

  expect(screen.getByText('All day')).toBeOnTheScreen();
});

test('explains a month without events', async () => {
  await renderTimeline();

  await pressButton('Previous month');

  expect(screen.getByText(/from this month appear here\.$/)).toBeOnTheScreen();
});

test('omits an end date that is still ahead', async () => {
  await renderTodayDoses({ endDate: '2027-03-25' });

  await pressButton('Biscuit’s history');

  expect(screen.getByText('Mar 19 · Therapy started')).toBeOnTheScreen();
  expect(screen.queryByText(/Therapy ended/)).not.toBeOnTheScreen();
});
