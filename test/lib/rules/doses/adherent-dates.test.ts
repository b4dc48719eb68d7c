import * as fc from 'fast-check';

import { listScheduledDoses } from '@/lib/rules/dose-schedule';
import { isAdherent, summarizeDoses } from '@/lib/rules/doses/adherence';
import { listAdherentDates } from '@/lib/rules/doses/adherent-dates';
import { listDoseEntries } from '@/lib/rules/doses/dose-entries';
import { resumeTherapy, stopTherapy } from '@/lib/rules/therapies/therapy-lifecycle';
import { listDates } from '@/lib/rules/time/calendar-date';
import { createDoseLog, createTestTherapy } from '@/test/support/therapy-factory';

const RANGE = { startDate: '2027-03-01', endDate: '2027-04-10' };
const NOW_MS = Date.parse('2027-04-10T10:00:00Z');
const EVERY_3_DAYS = { frequencyType: 'every_n_days', frequencyN: 3 };

/** `statuses` holds one element per scheduled dose from March 1. `null` leaves it unlogged. */
function createHistory(seed, statuses) {
  const therapy = createTestTherapy({ startDate: RANGE.startDate, ...seed });
  const logs = listScheduledDoses(therapy, RANGE).flatMap((dose, index) =>
    statuses[index] ? [createDoseLog(dose, { status: statuses[index] })] : [],
  );
  return { therapy, logs };
}

function listDaysOfMonth(history, range = RANGE, nowMs = NOW_MS) {
  return listAdherentDates(history, range, nowMs).map((date) => Number(date.slice(8)));
}

test('counts given and late doses, but not skipped or missed ones', () => {
  const history = createHistory({}, ['given', 'skipped', 'late', null, 'given', 'skipped']);

  expect(listDaysOfMonth(history)).toEqual([1, 3, 5]);
});

test.each([
  ['includes a day at 4 of 5 doses', 5, 4, [1]],
  ['excludes a day at 3 of 4 doses', 6, 3, []],
])('%s', (_name, frequencyN, givenCount, expected) => {
  const seed = { frequencyType: 'every_n_hours', frequencyN, startTime: '00:00' };

  expect(listDaysOfMonth(createHistory(seed, Array(givenCount).fill('given')))).toEqual(expected);
});

test('counts a dose that two phones logged once', () => {
  const { therapy, logs } = createHistory({ frequencyType: 'twice_daily' }, [
    ...Array(10).fill(null),
    'given',
  ]);

  expect(listDaysOfMonth({ therapy, logs: [logs[0], { ...logs[0], id: 'duplicate' }] })).toEqual(
    [],
  );
});

test.each([
  ['includes today while its other dose is still due', '22:59', [1]],
  ['excludes today once its other dose is missed', '23:00', []],
])('%s', (_name, time, expected) => {
  const history = createHistory({ frequencyType: 'twice_daily' }, ['given']);

  expect(listDaysOfMonth(history, RANGE, Date.parse(`2027-03-01T${time}+01:00`))).toEqual(expected);
});

describe('days between doses', () => {
  test('follow the latest dose day', () => {
    expect(listDaysOfMonth(createHistory(EVERY_3_DAYS, ['given', null, 'given']))).toEqual([
      1, 2, 3, 7, 8, 9,
    ]);
  });

  test('follow a dose day before the range', () => {
    const history = createHistory(EVERY_3_DAYS, ['given']);

    expect(listDaysOfMonth(history, { ...RANGE, startDate: '2027-03-03' })).toEqual([3]);
  });

  test('stop at the end date', () => {
    const history = createHistory({ ...EVERY_3_DAYS, endDate: '2027-03-02' }, ['given']);

    expect(listDaysOfMonth(history)).toEqual([1, 2]);
  });

  test('stop at a pause', () => {
    const { therapy, logs } = createHistory(EVERY_3_DAYS, ['given']);
    const stopped = stopTherapy(therapy, Date.parse('2027-03-02T12:00Z'));
    const resumed = resumeTherapy(stopped, Date.parse('2027-03-20T12:00Z'), 'Europe/Berlin');

    expect(listDaysOfMonth({ therapy: resumed, logs })).toEqual([1, 2]);
  });
});

test('agrees with the dose log on each day, across a daylight-saving change', () => {
  const seeds = fc.record({
    frequencyType: fc.constantFrom('once_daily', 'twice_daily', 'every_n_hours'),
    frequencyN: fc.integer({ min: 4, max: 24 }),
    timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'),
  });
  const statusLists = fc.array(
    fc.constantFrom('given', 'given', 'given', 'late', 'skipped', null),
    { minLength: 250, maxLength: 250 },
  );

  fc.assert(
    fc.property(seeds, statusLists, (seed, statuses) => {
      const history = createHistory(seed, statuses);
      const expected = listDates(RANGE).filter((date) =>
        isAdherent(
          summarizeDoses(listDoseEntries(history, { startDate: date, endDate: date }, NOW_MS)),
        ),
      );

      expect(listAdherentDates(history, RANGE, NOW_MS)).toEqual(expected);
    }),
    { seed: 1, numRuns: 30 },
  );
});
