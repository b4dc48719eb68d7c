import { listBackfillDoses, listTodayEntries } from '@/lib/rules/dose-entries';
import { findLastGivenAt } from '@/lib/rules/dose-logs';

import { EVERY_2_DAYS, TherapyHarness, TWICE_DAILY } from './therapy-harness';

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

test('the backfill reaches 30 days back', () => {
  const doses = listBackfillDoses(new TherapyHarness({ startDate: '2027-01-01' }, '03-02 12:00'));

  expect([doses[0].date, doses.length]).toEqual(['2027-01-31', 30]);
});

test.each([
  ['01:59', ['2027-01-01', '2027-01-02']],
  ['02:00', ['2027-01-02']],
])('at %s the 23:00 doses listed for today are those of %j', (time, expected) => {
  const harness = new TherapyHarness({ firstTime: '23:00' }).setTime(`01-02 ${time}`);

  expect(
    listTodayEntries(harness, harness.nowMs, harness.timeZone).map(({ date }) => date),
  ).toEqual(expected);
});

test('the backfill omits last night’s dose while that is still due', () => {
  const harness = new TherapyHarness(
    { startDate: '2027-01-01', firstTime: '23:00' },
    '01-02 01:00',
  );

  expect(listBackfillDoses(harness)).toEqual([]);
});

describe('an every-2-days dose', () => {
  let harness;

  beforeEach(() => {
    harness = new TherapyHarness(EVERY_2_DAYS);
  });

  function listEntriesAt(localTime) {
    return listTodayEntries(harness, harness.parseTime(localTime), harness.timeZone);
  }

  test('stays listed on the next day if it was missed', () => {
    expect(listEntriesAt('01-02 22:00')).toMatchObject([{ date: '2027-01-01', status: 'missed' }]);
  });

  test('is not listed beside the next dose', () => {
    expect(listEntriesAt('01-03 07:00')).toMatchObject([{ date: '2027-01-03' }]);
  });

  test('is not listed on the day after it was given', () => {
    harness.giveDose('01-01 08:00');

    expect(listEntriesAt('01-02 09:00')).toEqual([]);
  });

  test('is not listed after the therapy was ended', () => {
    harness.setTime('01-01 20:00').endTherapy();

    expect(listEntriesAt('01-02 09:00')).toEqual([]);
  });

  test('is left to the backfill if the therapy was entered a day later', () => {
    harness = new TherapyHarness({ ...EVERY_2_DAYS, startDate: '2027-01-01' }, '01-02 07:00');

    expect(listEntriesAt('01-02 07:00')).toEqual([]);
  });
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
