import { findLastGivenAt } from '@/lib/rules/doses/dose-logs';

import { TherapyHarness, TWICE_DAILY } from '../therapies/therapy-harness';

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'due'],
  ['10:59', 'due'],
  ['11:00', 'missed'],
])('at %s an unlogged 08:00 dose is %s', (time, status) => {
  expect(new TherapyHarness().setTime(`01-01 ${time}`).listEntries('01-01')).toMatchObject([
    { status },
  ]);
});

test('a dose more than 24 hours before the therapy was entered counts only if it is logged', () => {
  const harness = new TherapyHarness({ startDate: '2027-01-01' }, '01-05 08:00').giveDose(
    '01-02 08:00',
    '01-05 09:00',
  );

  expect(harness.listEntries('01-01', '01-05').map(({ date }) => date)).toEqual([
    '2027-01-02',
    '2027-01-04',
    '2027-01-05',
  ]);
});

describe('a morning dose that is given after the evening dose', () => {
  const harness = new TherapyHarness(TWICE_DAILY)
    .giveDose('01-01 20:00')
    .giveDose('01-01 08:00', '01-01 23:00');

  test('is listed at its scheduled time', () => {
    expect(harness.listDoses('01-01')).toEqual(['01-01 08:00 10mg', '01-01 20:00 10mg']);
  });

  test('is the last one given', () => {
    expect(findLastGivenAt(harness.logs)).toBe('2027-01-01T22:00:00.000Z');
  });
});

test.each([
  [['skipped', 'given'], { status: 'given', isLoggedTwice: false }],
  [['late', 'skipped'], { status: 'late', isLoggedTwice: false }],
  [['given', 'given'], { status: 'given', isLoggedTwice: true }],
  [['late', 'given', 'skipped'], { status: 'given', isLoggedTwice: true }],
] as const)('the logs %j of one dose count once, as %j', (statuses, expected) => {
  const harness = new TherapyHarness().giveDose('01-01 08:00');
  harness.logs = statuses.map((status, index) => ({
    ...harness.logs[0],
    id: `log-${index}`,
    status,
  }));

  expect(harness.listEntries('01-01')).toMatchObject([expected]);
});
