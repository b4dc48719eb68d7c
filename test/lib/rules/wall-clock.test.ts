import { formatTimestamp } from '@/lib/rules/records';
import { getDayStartMs, getLocalDateTime } from '@/lib/rules/wall-clock';

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(formatTimestamp(getDayStartMs('2027-09-05', 'America/Santiago'))).toBe(
    '2027-09-05T04:00:00.000Z',
  );
});

test.each([
  ['2027-03-28T00:59Z', 'Europe/Berlin', '2027-03-28T01:59'],
  ['2027-03-28T01:00Z', 'Europe/Berlin', '2027-03-28T03:00'],
  ['2027-10-31T01:00Z', 'Europe/Berlin', '2027-10-31T02:00'],
  ['2027-12-31T18:30Z', 'Asia/Kolkata', '2028-01-01T00:00'],
])('at %s a clock in %s shows %s', (instant, timeZone, expected) => {
  expect(getLocalDateTime(Date.parse(instant), timeZone)).toBe(expected);
});
