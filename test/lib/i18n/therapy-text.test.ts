import { getLocalization } from '@/lib/i18n/localization';
import {
  formatAdherence,
  formatDoseCost,
  formatDoseQuantity,
  formatRegimenSentence,
  formatTherapyPeriod,
  formatTimeZoneNote,
  parseDoseUnit,
} from '@/lib/i18n/therapy-text';
import { summarizeDoses } from '@/lib/rules/doses/adherence';
import { TEST_LOCALE, TEST_TIME } from '@/test/support/test-services';
import { createTestTherapy } from '@/test/support/therapy-factory';

const ENGLISH = getLocalization('en', { ...TEST_LOCALE, uses24HourClock: true });

function createRegimen(seed) {
  return createTestTherapy(seed).regimens[0];
}

test.each([
  [{ doseAmount: 0.0625 }, '0.0625 mg once daily, at 08:00'],
  [{ frequencyType: 'twice_daily' }, '5 mg twice daily, at 08:00 and 20:00'],
  [{ frequencyType: 'every_n_hours', frequencyN: 8 }, '5 mg every 8 hours'],
  [{ frequencyType: 'as_needed', doseUnit: 'drop' }, '5 drops as needed'],
])('%j reads "%s"', (seed, expected) => {
  expect(formatRegimenSentence(createRegimen(seed), ENGLISH)).toBe(expected);
});

test.each([
  ['en', 0.5, 'tablet', '1/2 tablet'],
  ['en', 1.5, 'tablet', '1.5 tablets'],
  ['en', 0.125, 'tablet', '0.125 tablets'],
  ['en', 0.5, 'ml', '0.5 ml'],
  ['de', 0.25, 'tablet', '1/4 Tablette'],
  ['es', 0.5, 'tablet', '1/2 comprimido'],
  ['it', 0.5, 'tablet', '1/2 compressa'],
  ['fr', 1.5, 'tablet', '1,5 comprimé'],
])('in %s, %d of the unit %s reads "%s"', (language, doseAmount, doseUnit, expected) => {
  const localization = getLocalization(language, TEST_LOCALE);

  expect(formatDoseQuantity({ doseAmount, doseUnit }, localization)).toBe(expected);
});

test.each([
  ['Tablets', 'tablet'],
  ['mL', 'mL'],
])('the unit %s is stored as %s', (text, expected) => {
  expect(parseDoseUnit(text, ENGLISH.t)).toBe(expected);
});

test.each([
  [{ startDate: '2027-03-02' }, 'Since Mar 2'],
  [{ startDate: '2027-04-01' }, 'Starts Apr 1'],
  [{ startDate: '2027-01-08', endDate: '2027-02-14' }, 'Jan 8 – Feb 14'],
])('the period %j reads "%s"', (period, expected) => {
  expect(formatTherapyPeriod(period, '2027-03-19', ENGLISH)).toBe(expected);
});

test('adherence is a dash when there is nothing to count', () => {
  expect(formatAdherence(summarizeDoses([]), ENGLISH)).toBe('–');
});

test.each([
  ['USD', '$1.20 a dose'],
  ['JPY', '¥120 a dose'],
])('120 minor units of %s read "%s"', (currency, expected) => {
  expect(formatDoseCost(createRegimen({ costPerDoseMinor: 120 }), currency, ENGLISH)).toBe(
    expected,
  );
});

test.each([
  ['Europe/Berlin', 'Times follow the clock in New York.'],
  ['America/Toronto', undefined],
])('in %s the note of a New York regimen is %s', (timeZone, expected) => {
  const regimen = createRegimen({ timeZone: 'America/New_York' });

  expect(formatTimeZoneNote(regimen, { nowMs: Date.parse(TEST_TIME), timeZone }, ENGLISH.t)).toBe(
    expected,
  );
});
