import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { saveSymptom } from '@/lib/store/thunks/health';
import { renderDashboard } from '@/test/support/render-app';
import { TEST_DATE } from '@/test/support/test-store';
import { dragSlider, performAction, pressButton } from '@/test/support/user-actions';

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

test('the Dashboard shows no good band on the day of an urgent sign', async () => {
  await renderDashboard(
    { totals: [56] },
    {
      seedStore: (store, [petId]) =>
        store.dispatch(saveSymptom({ petId, date: TEST_DATE, sign: 'labored_breathing' })),
    },
  );

  expect(screen.queryByText('Good')).not.toBeOnTheScreen();
});
