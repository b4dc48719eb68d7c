import { screen } from '@testing-library/react-native';

import {
  fillRequiredFields,
  listReminderTimes,
  pickValue,
  readStoredDoseLogs,
  renderTherapyDetail,
  renderTodayDoses,
  setClockTime,
} from '@/test/support/render-therapy';
import { fillField, pressButton, pressControl } from '@/test/support/user-actions';

const GIVEN_TODAY = { logs: { '2027-03-19T08:00+01:00': 'given' } };

function listPreviewDoses() {
  return screen.queryAllByLabelText(/\d: \d+ mg$/).map((row) => row.props['aria-label']);
}

function listNextReminderAmounts({ services }) {
  return services.notifier
    .listPending()
    .slice(0, 3)
    .map(({ subject }) => subject.doseAmount);
}

describe('new therapy', () => {
  async function renderNewTherapy() {
    const app = await renderTodayDoses(null);
    await pressButton('Add therapy');
    return app;
  }

  test('shows an error for each missing field', async () => {
    await renderNewTherapy();

    await pressButton('Save');

    expect(screen.getAllByRole('alert').map((error) => error.props.children)).toEqual([
      'Enter the name of the therapy.',
      'Enter the amount of one dose.',
      'Choose a unit, or type your own.',
    ]);
  });

  test.each([
    {
      frequency: 'Once daily',
      sentence: '100 mg once daily, at 08:00',
      doseTimes: ['Tomorrow, 08:00', 'Mar 21, 08:00', 'Mar 22, 08:00'],
    },
    {
      frequency: 'Twice daily',
      sentence: '100 mg twice daily, at 08:00 and 20:00',
      doseTimes: ['Today, 20:00', 'Tomorrow, 08:00', 'Tomorrow, 20:00'],
    },
    {
      frequency: 'Every few hours',
      interval: ['Hours between doses', '8'],
      sentence: '100 mg every 8 hours',
      doseTimes: ['Today, 16:00', 'Tomorrow, 00:00', 'Tomorrow, 08:00'],
    },
    {
      frequency: 'Every few days',
      interval: ['Every how many days?', '2'],
      sentence: '100 mg every 2 days, at 08:00',
      doseTimes: ['Mar 21, 08:00', 'Mar 23, 08:00', 'Mar 25, 08:00'],
    },
    { frequency: 'As needed', sentence: '100 mg as needed', doseTimes: [] },
  ])(
    'previews "$frequency" before saving',
    async ({ frequency, interval, sentence, doseTimes }) => {
      await renderNewTherapy();
      await fillRequiredFields();

      await pressControl('radio', frequency);
      if (interval) await fillField(...interval);

      expect(screen.getByText(sentence)).toBeOnTheScreen();
      expect(listPreviewDoses()).toEqual(doseTimes.map((time) => `${time}: 100 mg`));
    },
  );

  test('rejects two equal reminder times', async () => {
    const app = await renderNewTherapy();
    await fillRequiredFields();

    await pressControl('radio', 'Twice daily');
    await pickValue(app, 'Second time', '08:00');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose two different times.');
  });

  test('schedules reminders from the start date through the end date', async () => {
    const app = await renderNewTherapy();
    await fillRequiredFields();

    await pickValue(app, 'Start date', '2027-03-22');
    await pickValue(app, 'End date (optional)', '2027-03-23');
    await pressButton('Save');

    expect(listReminderTimes(app)).toEqual([
      '2027-03-22T07:00:00.000Z',
      '2027-03-23T07:00:00.000Z',
    ]);
  });

  test('derives the cost of a dose from the cost per unit', async () => {
    await renderNewTherapy();
    await fillRequiredFields();

    await fillField('Cost (USD)', '0.004');
    await pressControl('radio', 'Per mg');

    expect(screen.getByText('Since Mar 19 · $0.40 a dose')).toBeOnTheScreen();
  });

  test('asks before discarding what was entered', async () => {
    await renderNewTherapy();
    await fillField('Name', 'Gabapentin');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  async function renderEditor(seed, options) {
    const app = await renderTherapyDetail(seed, options);
    await pressButton('Edit therapy');
    return app;
  }

  test('applies a new amount from the next dose', async () => {
    const app = await renderEditor(GIVEN_TODAY);

    await fillField('Amount', '50');
    await pressButton('Save');

    expect(listNextReminderAmounts(app)).toEqual([50, 50, 50]);
    expect(await readStoredDoseLogs(app)).toMatchObject([{ doseAmount: 100 }]);
  });

  test('corrects the amount of earlier doses on request', async () => {
    const app = await renderEditor(GIVEN_TODAY);

    await fillField('Amount', '10');
    await pressControl('switch', /Correct earlier doses too/);
    await pressButton('Save');

    expect(await readStoredDoseLogs(app)).toMatchObject([{ doseAmount: 10 }]);
  });

  test('leaves one dose and one notification today when 16:00 moves to 17:50 at 15:00', async () => {
    const app = await renderEditor(
      { reminderTimes: ['16:00'] },
      { time: '2027-03-19T15:00+01:00' },
    );

    await pickValue(app, 'Reminder time', '17:50');
    await pressButton('Save');
    await pressButton('Back');
    await pressControl('tab', 'Check-in');

    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
    expect(screen.getByText('17:50')).toBeOnTheScreen();
    expect(listReminderTimes(app).slice(0, 2)).toEqual([
      '2027-03-19T16:50:00.000Z',
      '2027-03-20T16:50:00.000Z',
    ]);
  });

  test('shows the gap to tomorrow’s dose when the time of a given dose moves', async () => {
    const app = await renderEditor(GIVEN_TODAY);

    await pickValue(app, 'Reminder time', '11:00');

    expect(screen.getByLabelText('First new dose: Tomorrow, 11:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time between them: 27 h')).toBeOnTheScreen();
  });

  test('saves a first dose that follows closely only after a confirmation', async () => {
    const app = await renderEditor(
      { reminderTimes: ['23:00'], logs: { '2027-03-19T23:00+01:00': 'given' } },
      { time: '2027-03-19T23:30+01:00' },
    );
    await pickValue(app, 'Reminder time', '01:00');
    await pickValue(app, 'Continue on', '2027-03-20');

    await pressButton('Save');
    expect(listReminderTimes(app)[0]).toBe('2027-03-20T22:00:00.000Z');

    await pressButton('Save anyway');
    expect(listReminderTimes(app)[0]).toBe('2027-03-20T00:00:00.000Z');
  });
});

describe('changing the dose from a date', () => {
  async function planTaperStep() {
    const app = await renderTherapyDetail();
    await pressButton('Change dose from a date');
    await pickValue(app, 'From', '2027-03-22');
    await fillField('Amount', '50');
    await pressButton('Save');
    return app;
  }

  test('changes nothing before that date', async () => {
    const app = await planTaperStep();

    expect(screen.getByText('Planned from Mar 22')).toBeOnTheScreen();
    expect(listNextReminderAmounts(app)).toEqual([100, 100, 50]);
  });

  test('is not undone by an editor that was left open while it began', async () => {
    const app = await planTaperStep();
    await pressButton('Edit therapy');
    await fillField('Name', 'Pain relief');

    await setClockTime(app, '2027-03-22T07:00+01:00');
    await pressButton('Save');

    expect(app.services.notifier.listPending()[0].subject).toMatchObject({
      therapyName: 'Pain relief',
      doseAmount: 50,
    });
  });

  test('continues the current dose when the planned change is removed', async () => {
    const app = await planTaperStep();

    await pressButton('Remove the change planned for Mar 22');
    await pressButton('Remove');

    expect(listNextReminderAmounts(app)).toEqual([100, 100, 100]);
  });
});

describe('restarting', () => {
  test('resumes the reminders, and counts no dose of the pause as missed', async () => {
    const app = await renderTherapyDetail({ ...GIVEN_TODAY, endDate: '2027-03-19' });
    await setClockTime(app, '2027-03-24T07:00+01:00');

    await pressButton('Restart therapy');
    await pressButton('Save');

    expect(listReminderTimes(app)[0]).toBe('2027-03-24T07:00:00.000Z');
    expect(screen.getByLabelText('Adherence: 100%')).toBeOnTheScreen();
  });
});
