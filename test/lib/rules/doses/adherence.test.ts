import { getAdherencePercent, isAdherent, summarizeDoses } from '@/lib/rules/doses/adherence';

import { TherapyHarness } from '../therapies/therapy-harness';

function createSummary(adherentCount, expectedCount) {
  return { adherentCount, expectedCount, givenCount: adherentCount, costMinor: undefined };
}

describe('a given, a late, a skipped, a missed and a due dose', () => {
  const harness = new TherapyHarness({ cost: '0.40' })
    .giveDose('01-01 08:00')
    .giveDose('01-02 08:00')
    .giveDose('01-03 08:00')
    .setTime('01-05 10:59');
  harness.logs[1].status = 'late';
  harness.logs[2].status = 'skipped';
  const summary = summarizeDoses(harness.listEntries('01-01', '01-09'));

  test('count as 2 of 4', () => {
    expect(summary).toMatchObject({ adherentCount: 2, expectedCount: 4 });
  });

  test('cost the given and the late dose', () => {
    expect(summary.costMinor).toBe(80);
  });
});

test.each([
  [0, 0, null],
  [0, 3, 0],
  [2, 3, 67],
  [999, 1000, 99],
  [3, 3, 100],
])('the percentage of %i in %i doses is %s', (adherentCount, expectedCount, expected) => {
  expect(getAdherencePercent(createSummary(adherentCount, expectedCount))).toBe(expected);
});

test.each([
  [4, 5, true],
  [799, 1000, false],
  [0, 0, false],
])('%i of %i doses is adherent: %s', (adherentCount, expectedCount, expected) => {
  expect(isAdherent(createSummary(adherentCount, expectedCount))).toBe(expected);
});
