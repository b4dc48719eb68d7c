import { screen } from '@testing-library/react-native';

import {
  listReminderTimes,
  pickValue,
  readStoredDoseLogs,
  renderTherapyApp,
  renderTherapyDetail,
  renderTodayDoses,
  setClockTime,
} from '@/test/support/render-therapy';
import { advanceTimers, fillField, pressButton, pressControl } from '@/test/support/user-actions';

const GIVEN_TODAY = { logs: { '2027-03-19T08:00+01:00': 'given' } };

describe('Today’s doses', () => {
  test.each([
    ['Given', 'given'],
    ['Late', 'late'],
    ['Skipped', 'skipped'],
  ])('logs %s with one tap', async (label, status) => {
    const app = await renderTodayDoses();

    await pressButton(`${label}: Gabapentin, 08:00`);

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
    expect(await readStoredDoseLogs(app)).toMatchObject([
      { status, scheduledAt: '2027-03-19T07:00:00.000Z' },
    ]);
  });

  test('makes a dose due again on Undo', async () => {
    const app = await renderTodayDoses(GIVEN_TODAY);

    await pressButton('Undo');

    expect(screen.getByText('Due now')).toBeOnTheScreen();
    expect(await readStoredDoseLogs(app)).toEqual([]);
  });

  test('shows when the last dose was given', async () => {
    await renderTodayDoses({ frequencyType: 'twice_daily' });

    await pressButton('Given: Gabapentin, 08:00');

    expect(screen.getByText('100 mg · last given 10:00')).toBeOnTheScreen();
  });

  test('follows the clock from upcoming to due to missed', async () => {
    const app = await renderTodayDoses({ reminderTimes: ['12:00'] });
    expect(screen.getByText('In 2 h')).toBeOnTheScreen();

    await setClockTime(app, '2027-03-19T14:59+01:00');
    expect(screen.getByText('Due now')).toBeOnTheScreen();

    await setClockTime(app, '2027-03-19T15:00+01:00');
    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('offers a missed dose for correction only, once the next dose is due', async () => {
    await renderTodayDoses({ frequencyType: 'twice_daily' }, { time: '2027-03-19T20:00+01:00' });
    expect(screen.queryByLabelText('Given: Gabapentin, 08:00')).not.toBeOnTheScreen();

    await pressButton('Edit: Gabapentin, 08:00');

    expect(screen.getByLabelText('Time given, 08:00')).toBeOnTheScreen();
  });

  test('keeps last night’s dose after midnight until its 3 hours have passed', async () => {
    const app = await renderTodayDoses({ reminderTimes: ['23:00'] });

    await setClockTime(app, '2027-03-20T01:59+01:00');
    expect(screen.getByLabelText('Given: Gabapentin, Yesterday, 23:00')).toBeOnTheScreen();

    await setClockTime(app, '2027-03-20T02:00+01:00');
    expect(screen.queryByText('Yesterday, 23:00')).not.toBeOnTheScreen();
  });

  test('warns on the row of a dose that follows a very late one', async () => {
    await renderTodayDoses({ frequencyType: 'twice_daily' }, { time: '2027-03-19T19:30+01:00' });

    await pressButton('Late: Gabapentin, 08:00');

    expect(
      screen.getByText(/^The last dose was given only a short while ago \(19:30\)/),
    ).toBeOnTheScreen();
  });

  test('logs yesterday’s missed every-2-days dose as given now', async () => {
    const app = await renderTodayDoses({ frequencyType: 'every_n_days', frequencyN: 2 });
    await setClockTime(app, '2027-03-20T09:00+01:00');

    await pressButton('Late: Gabapentin, Yesterday, 08:00');

    expect(screen.getByText('100 mg · given 09:00')).toBeOnTheScreen();
  });

  test('marks the first dose of a new amount', async () => {
    await renderTherapyDetail({ ...GIVEN_TODAY, frequencyType: 'twice_daily' });

    await pressButton('Edit therapy');
    await fillField('Amount', '50');
    await pressButton('Save');
    await pressButton('Back');
    await pressControl('tab', 'Check-in');

    expect(screen.getByText('New amount: 50 mg')).toBeOnTheScreen();
  });

  test('guards against a double tap after a dose is logged', async () => {
    await renderTodayDoses();
    await advanceTimers(350);

    await pressButton('Given: Gabapentin, 08:00');

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
  });

  test('names the next dose on a day without one', async () => {
    await renderTodayDoses({ startDate: '2027-03-20' });

    expect(
      screen.getByText('Nothing to give today. Next: Gabapentin (Tomorrow, 08:00).'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['06:00', 'Dose not logged'],
    ['08:00', 'Due now'],
    ['14:00', 'Next at 14:00'],
  ])('shows a dose at %s on the pet’s card as "%s"', async (time, expectedHint) => {
    await renderTherapyApp({ reminderTimes: [time] });

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });
});

describe('dose sheet', () => {
  test('records a missed dose as given at an earlier time', async () => {
    const app = await renderTodayDoses({}, { time: '2027-03-19T17:00+01:00' });
    await pressButton(/^Gabapentin$/);

    await pickValue(app, 'Time given', '08:05');
    await pressButton('Given');
    expect(screen.getByText('100 mg · given 08:05')).toBeOnTheScreen();
  });

  test('makes a corrected dose missed again on Undo', async () => {
    await renderTodayDoses({}, { time: '2027-03-19T17:00+01:00' });
    await pressButton(/^Gabapentin$/);
    await pressButton('Given');

    await pressButton('Undo');
    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  test('logs an upcoming dose early, which cancels only its reminder', async () => {
    const app = await renderTodayDoses({ reminderTimes: ['14:00'] });
    await pressButton(/^Gabapentin$/);

    await pressButton('Given');

    expect(listReminderTimes(app)[0]).toBe('2027-03-20T13:00:00.000Z');
  });

  test('follows the clock while it is open', async () => {
    const app = await renderTodayDoses({ reminderTimes: ['14:00'] });
    await pressButton(/^Gabapentin$/);
    expect(screen.getByText('Not due for another 4 h')).toBeOnTheScreen();

    await setClockTime(app, '2027-03-19T14:00+01:00');

    expect(screen.getByText('Due now')).toBeOnTheScreen();
  });

  test('rejects a time in the future', async () => {
    const app = await renderTodayDoses();
    await pressButton(/^Gabapentin$/);

    await pickValue(app, 'Time given', '10:01');
    await pressButton('Given');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That time is still ahead/);
    expect(await readStoredDoseLogs(app)).toEqual([]);
  });

  test('logs a skipped dose although the amount is 0', async () => {
    const app = await renderTodayDoses();
    await pressButton(/^Gabapentin$/);

    await fillField('Amount (mg)', '0');
    await pressButton('Skipped');

    expect(await readStoredDoseLogs(app)).toMatchObject([{ status: 'skipped', doseAmount: 100 }]);
  });

  test('corrects the status, amount and note of a log', async () => {
    const app = await renderTodayDoses(GIVEN_TODAY);
    await pressButton(/^Gabapentin$/);

    await pressControl('radio', 'Late');
    await fillField('Amount (mg)', '50');
    await fillField('Note (optional)', 'Spat half out');
    await pressButton('Save');

    expect(await readStoredDoseLogs(app)).toMatchObject([
      { status: 'late', doseAmount: 50, note: 'Spat half out' },
    ]);
  });
});

describe('backfill', () => {
  test('logs the doses from before the therapy was entered with one tap', async () => {
    const app = await renderTodayDoses({ startDate: '2027-03-17' });
    expect(screen.getByText('Were the 2 earlier doses given?')).toBeOnTheScreen();

    await pressButton('Yes, log them');

    expect(await readStoredDoseLogs(app)).toMatchObject(
      [17, 18].map((day) => ({ givenAt: `2027-03-${day}T07:00:00.000Z` })),
    );
  });

  test('does not ask about a dose that Today’s doses lists', async () => {
    await renderTodayDoses();

    expect(screen.queryByText(/earlier dose/)).not.toBeOnTheScreen();
  });

  test('logs nothing when it is dismissed', async () => {
    const app = await renderTodayDoses({ startDate: '2027-03-17' });

    await pressButton('Dismiss');

    expect(screen.queryByText(/earlier doses/)).not.toBeOnTheScreen();
    expect(await readStoredDoseLogs(app)).toEqual([]);
  });
});
