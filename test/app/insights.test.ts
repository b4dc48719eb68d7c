import { fireEvent, screen, within } from '@testing-library/react-native';
import range from 'lodash/range';

import { addDays, listDates } from '@/lib/rules/time/calendar-date';
import { selectTherapyCorrelation } from '@/lib/store/selectors/insights';
import { logScheduledDose } from '@/lib/store/thunks/doses';
import { renderApp, renderDashboard } from '@/test/support/render-app';
import { seedTherapy } from '@/test/support/therapy-factory';
import { performAction, pressButton, pressControl } from '@/test/support/user-actions';

const RISING_TOTALS = range(40, 54);
const DECEASED_PET = { endDate: '2026-11-30', deceasedDate: '2026-11-30' };

/** Five days at 42, then five at 49 from the start of `GABAPENTIN`. */
const TREATED_PET = { totals: [...Array(5).fill(42), ...Array(5).fill(49)] };
const GABAPENTIN = { name: 'Gabapentin', startDate: '2027-03-15', lastGivenDate: '2027-03-19' };

function seedGivenTherapy(store, petId, { lastGivenDate, ...seed }) {
  const therapyId = seedTherapy(store, petId, seed);
  if (!lastGivenDate) return;
  for (const date of listDates({ startDate: seed.startDate, endDate: lastGivenDate })) {
    const scheduledAt = `${date}T07:00:00.000Z`;
    store.dispatch(
      logScheduledDose({ therapyId, scheduledAt }, { status: 'given', givenAt: scheduledAt }),
    );
  }
}

async function renderInsights(pet, therapies = []) {
  await renderDashboard(pet, {
    seedStore: (store, [petId]) =>
      therapies.forEach((seed) => seedGivenTherapy(store, petId, seed)),
  });
  await pressControl('tab', 'Insights');
}

function setPlotWidth(testId, width) {
  const event = { nativeEvent: { layout: { width } } };
  return performAction(() => fireEvent(screen.getByTestId(testId), 'layout', event));
}

describe('below 7 check-ins', () => {
  test('states the requirement and the progress', async () => {
    await renderInsights({ totals: Array(6).fill(50) });

    expect(screen.getByText('Need 7 check-ins for insights.')).toBeOnTheScreen();
    expect(screen.getByText('6 of 7 check-ins')).toBeOnTheScreen();
  });

  test('leads to today’s check-in', async () => {
    await renderInsights({});

    await pressButton('Start check-in');

    expect(screen.getByText('1 of 7')).toBeOnTheScreen();
  });

  test('leads to History once today is checked in', async () => {
    await renderInsights({ totals: [50] });

    await pressButton('Fill in an earlier day');

    expect(screen.getByText('Biscuit’s history')).toBeOnTheScreen();
  });
});

describe('trend', () => {
  test.each([
    ['About 7 points better each week, from 7 check-ins.', range(44, 51)],
    ['About 7 points lower each week, from 7 check-ins.', range(56, 49)],
    ['No clear change across 7 check-ins.', Array(7).fill(50)],
    [
      'Less than a point better each week, from 8 check-ins.',
      [50, 50, 50, 50, ...Array(22).fill(null), 53, 53, 53, 53],
    ],
  ])('says "%s"', async (expected, totals) => {
    await renderInsights({ totals });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('says what a window with too few check-ins lacks', async () => {
    await renderInsights({ totals: RISING_TOTALS, endDate: '2027-03-13' });

    await pressControl('tab', '7 days');

    expect(screen.getByText('A trend takes 3 check-ins. These 7 days have 1.')).toBeOnTheScreen();
    expect(
      screen.getByText('A comparison takes 2 check-ins. These 7 days have 1.'),
    ).toBeOnTheScreen();
  });

  test('names a therapy start in the chart’s summary', async () => {
    await renderInsights(TREATED_PET, [GABAPENTIN]);

    expect(screen.getByLabelText(/Monday, March 15: Gabapentin started\.$/)).toBeOnTheScreen();
  });

  test('shares pins between 12 close starts, and lists every one', async () => {
    const therapies = range(12).map((index) => ({ startDate: addDays('2027-03-01', index) }));
    await renderInsights(TREATED_PET, therapies);

    // A day is 5 points wide, so a pin covers 4 days.
    await setPlotWidth('chart-plot', 196);

    const chart = within(screen.getByLabelText(/^Chart with/));
    expect(chart.getAllByText(/^\d$/).map(({ props }) => props.children)).toEqual([
      1, 2, 3, 1, 2, 3,
    ]);
    expect(chart.getAllByText('Prednisolone started')).toHaveLength(12);
  });
});

describe('projection', () => {
  test('shows a rough estimate with its range', async () => {
    await renderInsights({
      totals: [52, 50, null, null, 49, null, 45, null, null, 46, null, 41, 42, null],
    });

    expect(screen.getByText('In 7 days: about 35')).toBeOnTheScreen();
    expect(screen.getByText(/^Between 32 and 38,/)).toBeOnTheScreen();
    expect(screen.getByText('rough estimate')).toBeOnTheScreen();
  });

  test('says how many recent check-ins are missing', async () => {
    await renderInsights({ totals: RISING_TOTALS, endDate: '2027-03-10' });

    expect(screen.getByText(/in the last 14 days\. 2 are missing\.$/)).toBeOnTheScreen();
  });

  test('is hidden by the switch in Settings', async () => {
    await renderApp({ pets: [{ totals: RISING_TOTALS }] });
    await pressButton('Settings');

    await pressControl('switch', '7-day estimate');
    await pressButton('Back');
    await pressButton('Biscuit');
    await pressControl('tab', 'Insights');

    expect(screen.queryByText(/estimate/)).toBeNull();
  });
});

describe('measures', () => {
  test('lists all seven with their change', async () => {
    await renderInsights(TREATED_PET);

    expect(screen.getAllByLabelText(/: \+1, from 6 to 7 out of 10$/)).toHaveLength(7);
  });

  test('opens the full chart of one', async () => {
    await renderInsights(TREATED_PET);

    await pressButton('Comfort');

    expect(screen.getByText('Better than before')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Chart with 10 entries, from 6 of 10 .* to 7 of 10/),
    ).toBeOnTheScreen();
  });
});

describe('weekly pattern', () => {
  const WEEK_FROM_SATURDAY = [50, 50, 45, 50, 50, 50, 50];

  test('names a harder weekday from 30 days, also in the 7-day window', async () => {
    await renderInsights({ totals: [...WEEK_FROM_SATURDAY, ...WEEK_FROM_SATURDAY] });
    await setPlotWidth('bar-plot', 280);

    await pressControl('tab', '7 days');

    expect(screen.getByText('Monday tends to be harder')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Average total by weekday: .*Monday 45, Tuesday 50/),
    ).toBeOnTheScreen();
  });

  test('names the weekdays that lack check-ins', async () => {
    await renderInsights({ totals: Array(13).fill(50) });

    expect(screen.getByText(/There are fewer for: Saturday\.$/)).toBeOnTheScreen();
  });
});

describe('therapies', () => {
  test('shows the difference and both sample sizes', async () => {
    await renderInsights(TREATED_PET, [GABAPENTIN]);

    expect(screen.getByText('+7 points')).toBeOnTheScreen();
    expect(screen.getByText('42 before (5 days), 49 with it (5 days)')).toBeOnTheScreen();
  });

  test('names a therapy that started around the same time, but not a planned one', async () => {
    await renderInsights(TREATED_PET, [
      GABAPENTIN,
      { name: 'Fish oil' },
      { startDate: '2027-03-22' },
    ]);

    expect(screen.getByText('Fish oil started around the same time.')).toBeOnTheScreen();
  });

  test.each([
    ['Needs 2 more days with a check-in and the doses given.', { lastGivenDate: '2027-03-17' }],
    ['This period has 3.', { endDate: '2027-03-17', lastGivenDate: '2027-03-17' }],
    ['There are 4 check-ins from the 14 days before it started.', { startDate: '2027-03-14' }],
    ['There are no check-ins from the 14 days before it started.', { startDate: '2027-03-10' }],
    ['Not started yet', { startDate: '2027-03-22', lastGivenDate: undefined }],
    ['0 doses', { frequencyType: 'as_needed', lastGivenDate: undefined }],
  ])('says "%s" in place of a comparison', async (expected, seed) => {
    await renderInsights(TREATED_PET, [{ ...GABAPENTIN, ...seed }]);

    expect(screen.getByText(expected, { exact: false })).toBeOnTheScreen();
  });

  test('offers to add the first therapy', async () => {
    await renderInsights(TREATED_PET);

    await pressButton('Add therapy');

    expect(screen.getByText('New therapy')).toBeOnTheScreen();
  });

  test('opens Therapy Detail with the change in the total and in each measure', async () => {
    await renderInsights(TREATED_PET, [GABAPENTIN]);

    await pressButton('Gabapentin');

    expect(screen.getByLabelText('Score change: +7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mobility: +1, from 6 to 7 out of 10')).toBeOnTheScreen();
  });

  test('defers the work for a dose logged on another tab until Insights is shown', async () => {
    await renderInsights(TREATED_PET, [{ ...GABAPENTIN, lastGivenDate: '2027-03-18' }]);
    await pressControl('tab', 'Check-in');
    selectTherapyCorrelation.resetRecomputations();

    await pressButton('Given');
    expect(selectTherapyCorrelation.recomputations()).toBe(0);

    await pressControl('tab', 'Insights');
    expect(screen.getByText('+7 points')).toBeOnTheScreen();
  });
});

describe('a pet that has died', () => {
  test('keeps the trend of its last days', async () => {
    await renderInsights({ ...DECEASED_PET, totals: RISING_TOTALS });

    expect(
      screen.getByText('About 7 points better each week, from 14 check-ins.'),
    ).toBeOnTheScreen();
  });

  test.each([3, 14])('gets no projection or prompt with %i check-ins', async (checkInCount) => {
    await renderInsights({ ...DECEASED_PET, totals: Array(checkInCount).fill(50) });

    expect(screen.queryByText(/estimate|Add therapy|Start check-in|Fill in/)).toBeNull();
  });
});
