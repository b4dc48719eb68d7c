import { formatTimestamp } from '@/lib/rules/records';
import { getDayStartMs, getLocalDateTime, resolveDateTime } from '@/lib/rules/time/wall-clock';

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

test.each([
  ['skipped', '2027-03-14T02:30', 'America/Los_Angeles', '2027-03-14T10:30:00.000Z'],
  ['repeated', '2027-11-07T01:30', 'America/Los_Angeles', '2027-11-07T08:30:00.000Z'],
  ['skipped', '2027-09-26T02:30', 'Pacific/Auckland', '2027-09-25T14:30:00.000Z'],
  ['repeated', '2027-04-04T02:30', 'Pacific/Auckland', '2027-04-03T13:30:00.000Z'],
])('the %s time %s in %s resolves to %s', (_kind, dateTime, timeZone, expected) => {
  expect(formatTimestamp(resolveDateTime(dateTime, timeZone))).toBe(expected);
});

test('reads offsets without formatToParts, which is unreliable in Hermes on iOS', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  resolveDateTime('2027-03-28T02:30', 'Europe/Rome');

  expect(formatToParts).not.toHaveBeenCalled();
});
