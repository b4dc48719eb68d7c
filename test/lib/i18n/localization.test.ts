import { getDeviceLanguage, getLocalization } from '@/lib/i18n/localization';
import { TEST_LOCALE } from '@/test/support/test-services';

const ENGLISH = getLocalization('en', TEST_LOCALE);

describe('locale selection', () => {
  test.each([
    [['it', 'en'], 'it'],
    [['nl', 'fr', 'de'], 'fr'],
    [['ja'], 'en'],
    [[], 'en'],
  ])('getDeviceLanguage for %j is %s', (languageCodes, expectedLanguage) => {
    expect(getDeviceLanguage({ ...TEST_LOCALE, languageCodes })).toBe(expectedLanguage);
  });

  test.each([
    ['de', 'CH', 'de-CH'],
    ['de', null, 'de'],
    ['es', '419', 'es-419'],
    [undefined, 'GB', 'en-GB'],
  ])('language %s in region %s has the tag %s', (language, regionCode, expectedTag) => {
    expect(getLocalization(language, { ...TEST_LOCALE, regionCode }).localeTag).toBe(expectedTag);
  });
});

describe.each([
  ['en', 'US', 'Mar 1, 2027', '1250.5'],
  ['en', 'GB', '1 Mar 2027', '1250.5'],
  ['de', 'DE', '1. März 2027', '1250,5'],
  ['es', 'ES', '1 mar 2027', '1250,5'],
  ['it', 'IT', '1 mar 2027', '1250,5'],
  ['fr', 'FR', '1 mars 2027', '1250,5'],
])('formatters for %s-%s', (language, regionCode, expectedDate, expectedNumber) => {
  const { formatDate, formatNumber } = getLocalization(language, { ...TEST_LOCALE, regionCode });

  test('formatDate follows the locale', () => {
    expect(formatDate('2027-03-01', 'withYear')).toBe(expectedDate);
  });

  test('formatNumber uses the decimal separator and no grouping', () => {
    expect(formatNumber(1250.5)).toBe(expectedNumber);
  });
});

test.each([
  [0, 'Sunday'],
  [6, 'Saturday'],
  [8, 'Monday'],
])('formatWeekday(%i) is %s', (weekday, expectedName) => {
  expect(ENGLISH.formatWeekday(weekday, 'long')).toBe(expectedName);
});
