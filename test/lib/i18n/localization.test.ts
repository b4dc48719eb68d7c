import { formatNamedDate, formatRelativeDate, formatShortDate } from '@/lib/i18n/date-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { getDeviceLanguage, getLocalization } from '@/lib/i18n/localization';
import { formatPetSummary } from '@/lib/i18n/pet-text';
import { formatSpokenScore, formatTotal } from '@/lib/i18n/score-text';
import { TEST_LOCALE } from '@/test/support/test-services';

const TODAY = '2027-03-19';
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

describe('dates', () => {
  test.each([
    [0, 'Sunday'],
    [6, 'Saturday'],
    [8, 'Monday'],
  ])('formatWeekday(%i) is %s', (weekday, expectedName) => {
    expect(ENGLISH.formatWeekday(weekday, 'long')).toBe(expectedName);
  });

  test.each([
    ['2027-03-20', 'Tomorrow'],
    ['2027-03-19', 'Today'],
    ['2027-03-18', 'Yesterday'],
    ['2027-03-17', 'Mar 17'],
    ['2026-03-17', 'Mar 17, 2026'],
  ])('formatRelativeDate(%s) is "%s"', (date, expectedText) => {
    expect(formatRelativeDate(date, TODAY, ENGLISH)).toBe(expectedText);
  });

  test.each([
    ['2027-03-19', 'Today, Mar 19'],
    ['2027-03-17', 'Wed, Mar 17'],
    ['2026-03-17', 'Mar 17, 2026'],
  ])('formatNamedDate(%s) is "%s"', (date, expectedText) => {
    expect(formatNamedDate(date, TODAY, ENGLISH)).toBe(expectedText);
  });

  test('formatShortDate never uses a relative name', () => {
    expect(formatShortDate(TODAY, TODAY, ENGLISH)).toBe('Mar 19');
  });
});

test.each([
  [{ species: 'cat' }, 'Cat'],
  [{ species: 'cat', birthDate: '2026-03-19' }, 'Cat · 1 year'],
  [{ species: 'dog', breed: 'Beagle', birthDate: '2026-12-01' }, 'Beagle · 3 months'],
])('formatPetSummary(%j) is "%s"', (pet, expectedText) => {
  expect(formatPetSummary(pet, TODAY, ENGLISH)).toBe(expectedText);
});

test('formatTotal names the band', () => {
  expect(formatTotal(0, ENGLISH.t)).toBe('0 of 70 · Poor');
});

test.each([
  [null, 'Not scored yet'],
  [0, '0 of 10, Clearly in pain'],
  [2, '2 of 10, Clearly in pain'],
  [3, '3 of 10, Often uncomfortable'],
  [5, '5 of 10, Uncomfortable at times'],
  [8, '8 of 10, Mostly comfortable'],
  [9, '9 of 10, At ease'],
])('formatSpokenScore for a comfort of %s is "%s"', (score, expectedText) => {
  expect(formatSpokenScore('comfort', score, ENGLISH.t)).toBe(expectedText);
});

test('joinDetails omits absent details', () => {
  expect(joinDetails(['a', '', null, undefined, false, '0'])).toBe('a · 0');
});
