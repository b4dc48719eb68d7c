import { screen } from '@testing-library/react-native';

import { selectPets } from '@/lib/store/selectors/pets';
import { selectAllTherapyHistories } from '@/lib/store/selectors/therapies';
import { readStoredState } from '@/test/support/render-app';
import {
  fillRequiredFields,
  openTherapyDetail,
  pickValue,
  renderTherapiesTab,
  renderTodayDoses,
  setClockTime,
} from '@/test/support/render-therapy';
import {
  fillField,
  openPetEditor,
  performAction,
  pressButton,
  pressControl,
} from '@/test/support/user-actions';

describe('7. Dose reminder and adherence', () => {
  test('fires after 2 minutes, and Given on it makes today’s adherence 100%', async () => {
    const app = await renderTherapiesTab(null, { permission: 'undetermined' });
    const { notifier } = app.services;
    await pressButton('Add therapy');
    await fillRequiredFields();
    await pickValue(app, 'Reminder time', '10:02');
    await pressButton('Save');
    expect(notifier.listDisplayed()).toEqual([]);

    await setClockTime(app, '2027-03-19T10:02:00+01:00');
    expect(notifier.listDisplayed()).toMatchObject([
      { title: 'Gabapentin for Biscuit', body: '100 mg, due at 10:02.' },
    ]);
    await performAction(() => notifier.respond(notifier.listDisplayed()[0], 'given'));
    await openTherapyDetail();
    await pressControl('tab', 'Today');

    expect(screen.getByLabelText('Adherence: 100%')).toBeOnTheScreen();
  });
});

describe('8. Missed dose', () => {
  test('shows a dose of 4 hours ago as missed, with adherence below 100%', async () => {
    await renderTodayDoses({
      startDate: '2027-03-18',
      reminderTimes: ['06:00'],
      logs: { '2027-03-18T06:00+01:00': 'given' },
    });

    await openTherapyDetail();

    expect(screen.getByRole('button', { name: 'Today, 06:00' })).toHaveTextContent(/Missed$/);
    expect(screen.getByLabelText('Adherence: 50%')).toBeOnTheScreen();
  });
});

describe('11. Deleting a pet', () => {
  test('removes the pet, its check-ins and its therapies, and cancels its reminders', async () => {
    const app = await renderTodayDoses(
      { logs: { '2027-03-19T08:00+01:00': 'given' } },
      { pet: { totals: [50, 52] } },
    );
    expect(app.services.notifier.listPending()).toHaveLength(60);

    await openPetEditor();
    await pressButton('Delete pet');
    await pressButton('Delete');

    const state = await readStoredState(app);
    expect(selectPets(state)).toEqual([]);
    expect(selectAllTherapyHistories(state)).toEqual([]);
    expect(state.checkIns).toEqual({});
    expect(state.doseLogs).toEqual({});
    expect(app.services.notifier.listPending()).toEqual([]);
  });
});

describe('Tap counts', () => {
  test('adds a once-daily medication with 5 taps from the Dashboard, one of them on Amount', async () => {
    await renderTodayDoses(null);

    await pressControl('tab', 'Therapies');
    await pressButton('Add therapy');
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
    await fillField('Name', 'Gabapentin');
    await fillField('Amount', '100');
    await pressControl('radio', 'mg');
    await pressButton('Save');

    expect(screen.getByText('100 mg · once daily')).toBeOnTheScreen();
  });
});
