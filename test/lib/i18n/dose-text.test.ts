import { formatDoseNotice, formatShortGapWarning } from '@/lib/i18n/dose-text';
import { getLocalization } from '@/lib/i18n/localization';
import { findLastGivenAt } from '@/lib/rules/doses/dose-logs';
import { TEST_LOCALE } from '@/test/support/test-services';

import { TherapyHarness, TWICE_DAILY } from '../rules/therapies/therapy-harness';

const ENGLISH = getLocalization('en', { ...TEST_LOCALE, uses24HourClock: true });

function formatEveningNotice(morningGivenTime) {
  const harness = new TherapyHarness(TWICE_DAILY)
    .giveDose('01-01 08:00', morningGivenTime)
    .setTime('01-01 20:00');
  return formatDoseNotice(
    harness.listEntries('01-01')[1],
    findLastGivenAt(harness.logs),
    harness,
    ENGLISH,
  );
}

test('a due dose says when the last one was given', () => {
  expect(formatEveningNotice('01-01 08:05')).toEqual({
    title: 'Due now',
    message: 'Last given 08:05',
  });
});

test('a dose that is due soon after a very late one carries a warning', () => {
  expect(formatEveningNotice('01-01 19:00')).toEqual({
    title: 'Two doses would be close together',
    message:
      'The last dose was given only a short while ago (19:00). If you are unsure about giving this one, ask your vet.',
  });
});

test('a dose that is scheduled 4 hours after a punctual one carries no warning', () => {
  const harness = new TherapyHarness({ ...TWICE_DAILY, secondTime: '12:00' })
    .giveDose('01-01 08:00')
    .setTime('01-01 12:00');
  const [, noonEntry] = harness.listEntries('01-01');

  expect(
    formatShortGapWarning(noonEntry, findLastGivenAt(harness.logs), harness, ENGLISH),
  ).toBeUndefined();
});
