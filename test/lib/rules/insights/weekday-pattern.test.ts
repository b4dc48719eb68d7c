import { calculateWeekdayPattern, listWeekdays } from '@/lib/rules/insights/weekday-pattern';
import { createCheckIns } from '@/test/support/check-in-factory';

const SUNDAY = '2027-02-28';
const FLAT_WEEK = [50, 50, 50, 50, 50, 50, 50];

function calculateForWeeks(...weeks) {
  return calculateWeekdayPattern(createCheckIns({ totals: weeks.flat(), startDate: SUNDAY }));
}

test('averages each weekday over the days that have a check-in', () => {
  const { means } = calculateForWeeks(
    [40, 41, 42, 43, 44, 45, 46],
    [50, null, 45, 43, null, 46, 40],
    [null, 44, 48, null, 40, null, 43],
  );

  expect(means).toEqual([45, 42.5, 45, 43, 42, 45.5, 43]);
});

test('lists the weekdays with fewer than 2 check-ins', () => {
  const pattern = calculateForWeeks(FLAT_WEEK, [50, null, 50, 50, 50, 50, null]);

  expect(pattern).toEqual({ status: 'insufficient', missingWeekdays: [1, 6] });
});

test.each([
  [47, { weekday: 1, difference: -3 }],
  [53, { weekday: 1, difference: 3 }],
])('names a weekday at %i, exactly 3 points from the others', (total, expected) => {
  const week = [50, total, 50, 50, 50, 50, 50];

  expect(calculateForWeeks(week, week).outlier).toEqual(expected);
});

test('names no weekday that is just under 3 points from the others', () => {
  const pattern = calculateForWeeks([50, 47, 50, 50, 50, 50, 50], [50, 47, 50, 50, 50, 50, 49]);

  expect(pattern.outlier).toBeUndefined();
});

test('names a weekday at exactly 3 points whose means have no exact binary form', () => {
  const week = [30, 33, 30, 30, 30, 30, 30];
  const higherWeek = [32, 35, 32, 32, 32, 32, 32];

  expect(calculateForWeeks(week, week, higherWeek).outlier).toEqual({ weekday: 1, difference: 3 });
});

test('names the furthest of several outlying weekdays', () => {
  const week = [56, 50, 50, 50, 50, 39, 50];

  expect(calculateForWeeks(week, week).outlier).toEqual({ weekday: 5, difference: -12 });
});

describe('during a decline of one point a day', () => {
  test('names no weekday because of the trend alone', () => {
    const pattern = calculateForWeeks([60, 59, 58, 57, 56, 55, 54], [53, 52, 51, 50, 49, 48, 47]);

    expect(pattern.outlier).toBeUndefined();
  });

  test('names a weekday that is below the trend', () => {
    const pattern = calculateForWeeks([60, 59, 58, 51, 56, 55, 54], [53, 52, 51, 44, 49, 48, 47]);

    expect(pattern.outlier).toEqual({ weekday: 3, difference: -6 });
  });
});

test('orders the weekdays from the first day of the week', () => {
  expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
});
