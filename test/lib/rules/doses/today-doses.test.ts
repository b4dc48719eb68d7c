import { listBackfillDoses, listTodayEntries } from '@/lib/rules/doses/today-doses';

import { EVERY_2_DAYS, TherapyHarness } from '../therapies/therapy-harness';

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
