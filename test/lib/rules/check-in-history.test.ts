import {
  calculateWeeklyChange,
  countDaysByBand,
  findQuickCheckInBaseline,
  getCreatableRange,
} from '@/lib/rules/check-in-history';
import { createCheckIn, createCheckIns } from '@/test/support/check-in-factory';

test('getCreatableRange is today and the 30 days before it', () => {
  expect(getCreatableRange('2027-03-19')).toEqual({
    startDate: '2027-02-17',
    endDate: '2027-03-19',
  });
});

test.each([
  [['2027-03-15', '2027-03-17'], '2027-03-17'],
  [['2027-03-12'], '2027-03-12'],
  [['2027-03-11'], undefined],
  [['2027-03-19', '2027-03-20'], undefined],
  [[], undefined],
])('findQuickCheckInBaseline for March 19 among %j is %s', (dates, expectedDate) => {
  const checkIns = dates.map((date) => createCheckIn({ date }));

  expect(findQuickCheckInBaseline(checkIns, '2027-03-19')?.date).toBe(expectedDate);
});

test.each([
  ['rounds the mean', [50, 51, 51, 48], -3],
  ['skips a day without a check-in', [50, null, 54], 4],
  ['ignores the eighth day back', [10, 50, null, null, null, null, null, null, 50], 0],
  ['is null without an earlier check-in', [50], null],
])('calculateWeeklyChange %s', (_behavior, totals, expectedChange) => {
  const checkIns = createCheckIns({ totals });

  expect(calculateWeeklyChange(checkIns, checkIns.at(-1))).toBe(expectedChange);
});

test('countDaysByBand reports 0 for a band without days', () => {
  const checkIns = createCheckIns({ totals: [50, 70, null, 35] });

  expect(countDaysByBand(checkIns)).toEqual({ good: 2, fair: 0, poor: 1 });
});
