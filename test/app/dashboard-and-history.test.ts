import { fireEvent, screen } from '@testing-library/react-native';
import meanBy from 'lodash/meanBy';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createScores } from '@/test/support/check-in-factory';
import { readStoredCheckIns, renderDashboard } from '@/test/support/render-app';
import { TEST_LOCALE } from '@/test/support/test-services';
import {
  dragSlider,
  performAction,
  pressButton,
  pressControl,
  scoreAllSteps,
} from '@/test/support/user-actions';

describe('Dashboard', () => {
  test('invites the first check-in', async () => {
    await renderDashboard();

    expect(screen.getByText('How is Biscuit today?')).toBeOnTheScreen();
    expect(screen.queryByText('Latest scores')).not.toBeOnTheScreen();
  });

  test.each([
    [50, 'Good', 'A good day'],
    [49, 'Fair', 'A fair day'],
    [36, 'Fair', 'A fair day'],
    [35, 'Poor', 'A hard day'],
    [0, 'Poor', 'A hard day'],
  ])('shows today’s total of %i as %s', async (total, expectedBand, expectedTitle) => {
    await renderDashboard({ totals: [total] });

    expect(screen.getByText(expectedBand)).toBeOnTheScreen();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('does not call a day fair on which a rabbit has stopped eating', async () => {
    await renderDashboard({ species: 'rabbit', totals: [56, null] });

    await pressButton('Quick check-in');
    await dragSlider('Appetite', 1);
    await pressButton('Save');

    expect(screen.getByText('Call your vet')).toBeOnTheScreen();
    expect(screen.queryByText('A fair day')).not.toBeOnTheScreen();
  });

  test('dates the latest total and scores while today has no check-in', async () => {
    await renderDashboard({ totals: [44], endDate: '2026-12-24' });

    expect(screen.getByText('No check-in yet today')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: '44 of 70' })).toBeOnTheScreen();
    expect(screen.getAllByText('Dec 24, 2026')).toHaveLength(2);
  });

  test.each([
    [[50, 51], 'Up 1 point on the week before'],
    [[52, 56, 50], 'Down 4 points on the week before'],
    [[50, 50], 'About the same as the week before'],
  ])('summarizes totals %j as "%s"', async (totals, expectedText) => {
    await renderDashboard({ totals });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('lists the seven latest scores', async () => {
    await renderDashboard({ totals: [42, 52] });

    const rows = screen.getAllByRole('group', { name: / of 10$/ });
    expect(rows.map((row) => row.props['aria-label'])).toEqual([
      'Appetite: 7 of 10',
      'Hydration: 7 of 10',
      'Hygiene: 7 of 10',
      'Happiness: 7 of 10',
      'Mobility: 8 of 10',
      'Good days: 8 of 10',
      'Comfort: 8 of 10',
    ]);
  });
});

describe('Dashboard chart', () => {
  // At this width a day is 10 points wide, and today is at x = 298.
  const PLOT_WIDTH = 306;

  async function renderChart(pet) {
    await renderDashboard(pet);
    const event = { nativeEvent: { layout: { width: PLOT_WIDTH } } };
    await performAction(() => fireEvent(screen.getByTestId('chart-plot'), 'layout', event));
  }

  function tapChart(x) {
    const events = [{ state: State.ACTIVE, x }];
    return performAction(() => fireGestureHandler(getByGestureTestId('chart-tap'), events));
  }

  test('has a date axis and a hint without points', async () => {
    await renderChart();

    expect(screen.getByRole('img', { name: 'Chart with no entries' })).toBeOnTheScreen();
    expect(screen.getByText('Feb 18')).toBeOnTheScreen();
    expect(screen.getByText('Your check-ins will draw a line here.')).toBeOnTheScreen();
  });

  test('explains a single point', async () => {
    await renderChart({ totals: [54] });

    expect(
      screen.getByLabelText('Chart with one entry: 54 of 70 · Good on Friday, March 19.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('The line starts with your next check-in.')).toBeOnTheScreen();
  });

  test('has no hint with two points', async () => {
    await renderChart({ totals: [44, null, 54] });

    expect(
      screen.getByLabelText(
        'Chart with 2 entries, from 44 of 70 · Fair on Wednesday, March 17 to 54 of 70 · Good on Friday, March 19.',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText('The line starts with your next check-in.')).not.toBeOnTheScreen();
  });

  test('covers today and the 29 days before it', async () => {
    await renderChart({ totals: [44, 54], endDate: '2027-02-18' });

    expect(screen.getByLabelText(/^Chart with one entry: 54 of 70/)).toBeOnTheScreen();
  });

  test.each([
    [0, 'Mar 15 · 44 of 70 · Fair'],
    [275, 'Mar 15 · 44 of 70 · Fair'],
    [281, 'Today · 54 of 70 · Good'],
  ])('shows the nearest check-in for a tap at x = %i', async (x, expectedText) => {
    await renderChart({ totals: [44, null, null, null, 54] });

    await tapChart(x);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('hides the value on a second tap', async () => {
    await renderChart({ totals: [54] });
    await tapChart(298);

    await tapChart(298);

    expect(screen.queryByText('Today · 54 of 70 · Good')).not.toBeOnTheScreen();
  });

  test('shows no value for a tap without points', async () => {
    await renderChart();

    await tapChart(100);

    expect(screen.getByLabelText('Chart with no entries')).not.toHaveTextContent(/of 70/);
  });
});

describe('History', () => {
  async function renderHistory(pet, options) {
    const app = await renderDashboard(pet, options);
    await pressButton('Biscuit’s history');
    return app;
  }

  test('labels each day with its total and band, and offers no future day', async () => {
    await renderHistory({ totals: [50, null, 49, 0] });

    const days = screen.getAllByRole('button', { name: /, March \d+:/ }).slice(-4);
    expect(days.map((day) => day.props.accessibilityLabel)).toEqual([
      'Tuesday, March 16: 50 of 70 · Good',
      'Wednesday, March 17: Add a check-in',
      'Thursday, March 18: 49 of 70 · Fair',
      'Friday, March 19: 0 of 70 · Poor',
    ]);
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('counts the days of the displayed month by band', async () => {
    await renderHistory({ totals: [50, 52, 40, 30], endDate: '2027-03-01' });

    await pressButton('Previous month');

    expect(screen.getByLabelText('Good days: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fair day: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Poor days: 0')).toBeOnTheScreen();
  });

  test.each([
    [0, ['Sun', 'Mon', 'Sat']],
    [1, ['Mon', 'Sat', 'Sun']],
    [6, ['Sat', 'Sun', 'Mon']],
  ])('starts the week on weekday %i', async (firstWeekday, expectedOrder) => {
    const getDeviceLocale = () => ({ ...TEST_LOCALE, firstWeekday });
    await renderHistory({}, { services: { getDeviceLocale } });

    const weekdays = screen.getAllByText(/^(Sat|Sun|Mon)$/, { hidden: true });
    expect(weekdays.map((weekday) => weekday.props.children)).toEqual(expectedOrder);
  });

  test('offers a missed day up to 30 days back', async () => {
    await renderHistory();

    await pressButton('Previous month');

    expect(screen.getByLabelText('Wednesday, February 17: Add a check-in')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/February 16/)).not.toBeOnTheScreen();
  });

  test('fills in a missed day', async () => {
    const app = await renderHistory();

    await pressButton('Wednesday, March 10');
    await scoreAllSteps(createScores(48));
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([{ date: '2027-03-10', total: 48 }]);
  });

  test('edits a check-in that is more than 30 days old', async () => {
    const app = await renderHistory({ totals: [56], endDate: '2027-02-01' });
    await pressButton('Previous month');

    await pressButton('Monday, February 1');
    await dragSlider('Appetite', 5);
    await pressButton('Save');

    expect(await readStoredCheckIns(app)).toMatchObject([{ date: '2027-02-01', total: 53 }]);
  });

  test('keeps a check-in whose deletion is cancelled', async () => {
    const app = await renderHistory({ totals: [56] });
    await pressButton('Friday, March 19');

    await pressButton('Delete check-in');
    await pressButton('Cancel');

    expect(await readStoredCheckIns(app)).toHaveLength(1);
  });

  describe('after the 20 of totals 56, none, 20, 56 is deleted', () => {
    let app;

    beforeEach(async () => {
      app = await renderHistory({ totals: [56, null, 20, 56] });
      await pressButton('Thursday, March 18');
      await pressButton('Delete check-in');
      await pressButton('Delete');
    });

    test('offers the day again', () => {
      expect(screen.getByLabelText('Thursday, March 18: Add a check-in')).toBeOnTheScreen();
    });

    test('counts neither the deleted nor the missed day as zero', async () => {
      await pressButton('Back');

      expect(screen.getByLabelText(/^Chart with 2 entries/)).toBeOnTheScreen();
      expect(screen.getByText('About the same as the week before')).toBeOnTheScreen();
      expect(meanBy(await readStoredCheckIns(app), 'total')).toBe(56);
    });

    test('keeps no alert from the deleted day', async () => {
      await pressButton('Back');

      await pressButton('Alerts');
      expect(screen.getByText('No active alerts')).toBeOnTheScreen();
      await pressControl('tab', 'Resolved');
      expect(screen.getByText('No resolved alerts')).toBeOnTheScreen();
    });
  });
});
