import { formatNamedDate, formatRelativeDate, formatShortDate } from '@/lib/i18n/date-text';
import { getLocalization } from '@/lib/i18n/localization';
import { TEST_LOCALE } from '@/test/support/test-services';

const TODAY = '2027-03-19';
const ENGLISH = getLocalization('en', TEST_LOCALE);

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
