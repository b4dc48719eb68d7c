import { getLocalization } from '@/lib/i18n/localization';
import { formatPetSummary } from '@/lib/i18n/pet-text';
import { TEST_LOCALE } from '@/test/support/test-services';

const TODAY = '2027-03-19';
const ENGLISH = getLocalization('en', TEST_LOCALE);

test.each([
  [{ species: 'cat' }, 'Cat'],
  [{ species: 'cat', birthDate: '2026-03-19' }, 'Cat · 1 year'],
  [{ species: 'dog', breed: 'Beagle', birthDate: '2026-12-01' }, 'Beagle · 3 months'],
])('formatPetSummary(%j) is "%s"', (pet, expectedText) => {
  expect(formatPetSummary(pet, TODAY, ENGLISH)).toBe(expectedText);
});
