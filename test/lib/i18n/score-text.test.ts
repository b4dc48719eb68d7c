import { getLocalization } from '@/lib/i18n/localization';
import { formatSpokenScore, formatTotal } from '@/lib/i18n/score-text';
import { TEST_LOCALE } from '@/test/support/test-services';

const ENGLISH = getLocalization('en', TEST_LOCALE);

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
