import { screen } from '@testing-library/react-native';

import {
  fillRequiredFields,
  listReminderTimes,
  pickValue,
  readStoredDoseLogs,
  renderTherapiesTab,
  renderTherapyApp,
  renderTodayDoses,
  setClockTime,
} from '@/test/support/render-therapy';
import {
  advanceTimers,
  fillField,
  performAction,
  pressButton,
  pressControl,
} from '@/test/support/user-actions';

function enterForeground({ services }) {
  return performAction(() => services.lifecycle.emit('foreground'));
}

describe('permission banner', () => {
  test('opens the system settings', async () => {
    const app = await renderTherapiesTab({}, { permission: 'denied' });

    await pressButton('Settings');

    expect(app.services.links.openedUrls).toEqual(['app-settings:']);
  });

  test('clears on returning with permission', async () => {
    const app = await renderTherapiesTab({}, { permission: 'denied' });

    app.services.notifier.setPermission('granted');
    await enterForeground(app);

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
    expect(listReminderTimes(app)).toHaveLength(60);
  });

  test('prompts for a permission that was never requested', async () => {
    const app = await renderTherapiesTab({}, { permission: 'undetermined' });

    await pressButton('Allow');

    expect(listReminderTimes(app)).toHaveLength(60);
  });

  test('does not prevent logging', async () => {
    const app = await renderTodayDoses({}, { permission: 'denied' });

    await pressButton('Given');

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    expect(await readStoredDoseLogs(app)).toHaveLength(1);
  });
});

describe('exact alarm banner', () => {
  test('is absent on a phone without that setting', async () => {
    await renderTherapiesTab();

    expect(screen.queryByText('Get reminders on time')).not.toBeOnTheScreen();
  });

  test('opens the system setting, then schedules every reminder again', async () => {
    const { services } = await renderTherapiesTab({}, { openExactAlarmSettings: jest.fn() });
    jest.spyOn(services.notifier, 'schedule');

    await pressButton('Allow');

    expect(services.notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
    expect(services.notifier.schedule).toHaveBeenCalledTimes(60);
    expect(screen.queryByText('Get reminders on time')).not.toBeOnTheScreen();
  });
});

describe('scheduling failure', () => {
  async function renderFailedSchedule() {
    const app = await renderTherapiesTab(null);
    app.services.notifier.setScheduleError(new Error('The native call failed.'));
    await pressButton('Add therapy');
    await fillRequiredFields();

    await pressButton('Save');
    return app;
  }

  test('saves the therapy', async () => {
    await renderFailedSchedule();

    expect(screen.getByText('100 mg · once daily')).toBeOnTheScreen();
  });

  test('shows the error once', async () => {
    const app = await renderFailedSchedule();
    expect(screen.getByText(/the reminders couldn’t be set/)).toBeOnTheScreen();

    await advanceTimers(8000);
    await enterForeground(app);
    expect(screen.queryByText(/the reminders couldn’t be set/)).not.toBeOnTheScreen();
  });
});

describe('time zone banner', () => {
  /** The doses are at 06:00, 14:00 and 22:00 in New York. The phone moves after that of 22:00. */
  async function moveToBerlin() {
    const app = await renderTodayDoses(null, {
      time: '2027-06-10T21:00-04:00',
      timeZone: 'America/New_York',
    });
    await pressButton('Add therapy');
    await fillRequiredFields();
    await pressControl('radio', 'Every few hours');
    await fillField('Hours between doses', '8');
    await pickValue(app, 'Time of the first dose', '22:00');
    await pressButton('Save');
    await setClockTime(app, '2027-06-10T22:00-04:00');
    await pressButton('Given');
    await performAction(() => app.services.clock.setTimeZone('Europe/Berlin'));
    await enterForeground(app);
    return app;
  }

  test('keeps the next reminder 8 hours after the last dose, at 12:00 in Berlin', async () => {
    const { services } = await moveToBerlin();

    expect(screen.getByText('You are in another time zone')).toBeOnTheScreen();
    expect(services.notifier.listPending()[0]).toMatchObject({
      fireAt: '2027-06-11T10:00:00.000Z',
      body: '100 mg, due at 12:00.',
    });
  });

  test('states the resulting gap, then moves the doses to local time', async () => {
    const app = await moveToBerlin();
    await pressButton('Review');
    expect(screen.getByLabelText('Time between them: 10 h')).toBeOnTheScreen();

    await pressButton('Move to local time');

    expect(listReminderTimes(app)[0]).toBe('2027-06-11T12:00:00.000Z');
    expect(screen.queryByText('You are in another time zone')).not.toBeOnTheScreen();
  });

  test('remains only on the Therapies tab once the move is declined', async () => {
    await moveToBerlin();

    await pressButton('Review');
    await pressButton('Keep as they are');
    expect(screen.queryByText('You are in another time zone')).not.toBeOnTheScreen();

    await pressControl('tab', 'Therapies');
    expect(screen.getByText('You are in another time zone')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function renderSettings(options) {
    const app = await renderTherapyApp(null, options);
    await pressButton('Settings');
    return app;
  }

  test('has the check-in reminder off by default', async () => {
    await renderSettings();

    expect(screen.getByRole('switch', { name: 'Check-in reminder' })).not.toBeChecked();
  });

  test('schedules the check-in reminder at the chosen time', async () => {
    const app = await renderSettings();

    await pressControl('switch', 'Check-in reminder');
    await pickValue(app, 'Reminder time', '20:30');

    expect(app.services.notifier.listPending()).toMatchObject([{ repeat: { dailyTime: '20:30' } }]);
  });

  test('cancels the check-in reminder when it is turned off', async () => {
    const app = await renderSettings();
    await pressControl('switch', 'Check-in reminder');

    await pressControl('switch', 'Check-in reminder');

    expect(listReminderTimes(app)).toEqual([]);
  });

  test('links to the exact alarm setting', async () => {
    const openExactAlarmSettings = jest.fn();
    await renderSettings({ openExactAlarmSettings });

    await pressButton('On-time reminders');

    expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('uses the chosen currency for a new therapy', async () => {
    await renderSettings();

    await pressButton('Currency');
    await pressControl('radio', 'JPY');
    await pressButton('Back');
    await pressButton('Biscuit');
    await pressButton('Add therapy');

    expect(screen.getByLabelText('Cost (JPY)')).toBeOnTheScreen();
  });
});
