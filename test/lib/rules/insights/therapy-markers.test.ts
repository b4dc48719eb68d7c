import { listTherapyMarkers } from '@/lib/rules/insights/therapy-markers';
import { createTestTherapy } from '@/test/support/therapy-factory';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

/** The March markers of a therapy from February 1, with `steps` as its later regimens. */
function listStepMarkers(steps, fields = {}) {
  const therapy = createTestTherapy({ startDate: '2027-02-01', ...fields });
  const [first] = therapy.regimens;
  const regimens = [
    first,
    ...steps.map((step) => ({ ...first, effectiveDate: '2027-03-10', ...step })),
  ];
  return listTherapyMarkers([{ ...therapy, regimens }], MARCH).map(({ type, date }) => [
    type,
    date,
  ]);
}

test('lists the starts inside the range in date order', () => {
  const therapies = ['2027-04-01', '2027-03-31', '2027-03-01', '2027-02-28'].map((startDate) =>
    createTestTherapy({ startDate }),
  );

  expect(listTherapyMarkers(therapies, MARCH)).toMatchObject([
    { type: 'start', date: '2027-03-01' },
    { type: 'start', date: '2027-03-31' },
  ]);
});

test.each([
  ['amount', { doseAmount: 2.5 }],
  ['unit', { doseUnit: 'ml' }],
  ['frequency', { frequencyType: 'twice_daily', reminderTimes: ['08:00', '20:00'] }],
])('marks a new %s', (_name, step) => {
  expect(listStepMarkers([step])).toEqual([['dose_change', '2027-03-10']]);
});

test.each([
  ['cost', { costPerDoseMinor: 99 }],
  ['time of day', { reminderTimes: ['09:00'] }],
  ['time zone', { timeZone: 'America/New_York' }],
])('does not mark a new %s', (_name, step) => {
  expect(listStepMarkers([step])).toEqual([]);
});

test('does not mark a change that was reverted on the same date', () => {
  expect(listStepMarkers([{ doseAmount: 50 }, { doseAmount: 5 }])).toEqual([]);
});

test('does not mark a step after the end date', () => {
  expect(listStepMarkers([{ doseAmount: 2.5 }], { endDate: '2027-03-09' })).toEqual([]);
});

test('marks a restart after a pause as a start', () => {
  const stopped = { effectiveDate: '2027-02-02', stoppedAt: '2027-02-20T10:00:00.000Z' };

  expect(listStepMarkers([stopped, {}])).toEqual([['start', '2027-03-10']]);
});
