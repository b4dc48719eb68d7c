import {
  addDays,
  addMonths,
  countDaysBetween,
  getCalendarDate,
  getEpochDay,
  getMonth,
  getMonthRange,
  getTrailingRange,
  isDateInRange,
  listDates,
} from '@/lib/rules/time/calendar-date';

test('getEpochDay counts from 1970-01-01', () => {
  expect(getEpochDay('1970-01-11')).toBe(10);
});

describe.each([
  ['a year end', '2026-12-31', 1, '2027-01-01'],
  ['a leap day', '2028-02-28', 2, '2028-03-01'],
  ['the start of daylight saving', '2027-03-27', 2, '2027-03-29'],
  ['the end of daylight saving', '2027-10-30', 2, '2027-11-01'],
  ['a month start, backwards', '2027-03-01', -1, '2027-02-28'],
])('across %s', (_boundary, startDate, dayCount, endDate) => {
  test('addDays adds calendar days', () => {
    expect(addDays(startDate, dayCount)).toBe(endDate);
  });

  test('countDaysBetween counts calendar days', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

test('getTrailingRange of 30 days is endDate and the 29 days before it', () => {
  expect(getTrailingRange('2027-03-19', 30)).toEqual({
    startDate: '2027-02-18',
    endDate: '2027-03-19',
  });
});

test.each([
  ['2027-02-27', '2027-03-01', ['2027-02-27', '2027-02-28', '2027-03-01']],
  ['2027-03-01', '2027-03-01', ['2027-03-01']],
  ['2027-03-05', '2027-03-01', []],
])('listDates from %s to %s is %j', (startDate, endDate, expectedDates) => {
  expect(listDates({ startDate, endDate })).toEqual(expectedDates);
});

test.each([
  ['2027-02-28', false],
  ['2027-03-01', true],
  ['2027-03-19', true],
  ['2027-03-20', false],
])('isDateInRange for %s in March 1 to 19 is %s', (date, expected) => {
  expect(isDateInRange(date, { startDate: '2027-03-01', endDate: '2027-03-19' })).toBe(expected);
});

test.each(['2027-03-31', '2027-03-31T23:59:00.000Z'])('getMonth of %s is 2027-03', (date) => {
  expect(getMonth(date)).toBe('2027-03');
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -1, '2026-12'],
])('addMonths(%s, %i) is %s', (month, monthCount, expectedMonth) => {
  expect(addMonths(month, monthCount)).toBe(expectedMonth);
});

test.each([
  ['2027-02', '2027-02-01', '2027-02-28'],
  ['2028-02', '2028-02-01', '2028-02-29'],
  ['2027-12', '2027-12-01', '2027-12-31'],
])('getMonthRange of %s is %s to %s', (month, startDate, endDate) => {
  expect(getMonthRange(month)).toEqual({ startDate, endDate });
});

test.each([
  ['2027-03-19T22:59:59.999Z', 'Europe/Berlin', '2027-03-19'],
  ['2027-03-19T23:00:00.000Z', 'Europe/Berlin', '2027-03-20'],
  ['2027-03-28T22:00:00.000Z', 'Europe/Berlin', '2027-03-29'],
  ['2027-03-19T09:00:00.000Z', 'Pacific/Honolulu', '2027-03-18'],
  ['2027-03-19T18:15:00.000Z', 'Asia/Kathmandu', '2027-03-20'],
])('getCalendarDate at %s in %s is %s', (time, timeZone, expectedDate) => {
  expect(getCalendarDate(Date.parse(time), timeZone)).toBe(expectedDate);
});
