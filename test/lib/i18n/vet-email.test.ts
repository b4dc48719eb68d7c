import { getLocalization } from '@/lib/i18n/localization';
import { createVetEmail } from '@/lib/i18n/vet-email';
import { createCheckIn } from '@/test/support/check-in-factory';
import { TEST_LOCALE } from '@/test/support/test-services';

function createDraft(input) {
  return createVetEmail(
    { pet: { name: 'Miso', species: 'cat' }, openAlerts: [], today: '2027-03-19', ...input },
    getLocalization('en', TEST_LOCALE),
  );
}

test('has no empty section without a vet name, check-in or alert', () => {
  expect(createDraft({})).toEqual({
    subject: 'An update on Miso',
    body: 'Hello,\n\nI am writing about Miso (Cat).\n\nCould you tell me what you would advise? Thank you.',
  });
});

test('dates the scores by their check-in, not by today', () => {
  const latestCheckIn = createCheckIn({ date: '2026-12-24', total: 42 });

  expect(createDraft({ latestCheckIn }).body).toContain('from Dec 24, 2026, total 42 of 70');
});

test('omits the owner’s notes', () => {
  const latestCheckIn = createCheckIn({ notes: 'Private note' });

  expect(createDraft({ latestCheckIn }).body).not.toContain('Private note');
});

test('does not list an info alert as a concern', () => {
  const openAlerts = [{ rule: 'anomaly', category: 'above_baseline', severity: 'info' }];

  expect(createDraft({ openAlerts }).body).not.toContain('What I have noticed');
});
