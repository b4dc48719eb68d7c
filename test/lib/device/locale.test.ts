import { getCalendars, getLocales, Weekday } from 'expo-localization';

import { getDeviceLocale } from '@/lib/device/locale';

jest.mock('expo-localization');

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageCode: 'de', regionCode: 'CH', currencyCode: 'CHF' },
    { languageCode: null, regionCode: null, currencyCode: null },
    { languageCode: 'fr', regionCode: 'FR', currencyCode: 'EUR' },
  ]);
  getCalendars.mockReturnValue([{ firstWeekday: Weekday.MONDAY, uses24hourClock: false }]);
});

test('lists the known language codes in order of preference', () => {
  expect(getDeviceLocale().languageCodes).toEqual(['de', 'fr']);
});

test('takes the region and currency from the first locale', () => {
  expect(getDeviceLocale()).toMatchObject({ regionCode: 'CH', currencyCode: 'CHF' });
});

test('reports a 12-hour clock', () => {
  expect(getDeviceLocale().uses24HourClock).toBe(false);
});

test.each([
  ['SUNDAY', 0],
  ['MONDAY', 1],
  ['SATURDAY', 6],
])('maps the first weekday %s to %i', (weekdayName, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday: Weekday[weekdayName] }]);

  expect(getDeviceLocale().firstWeekday).toBe(expectedIndex);
});
