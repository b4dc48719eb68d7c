import { listScheduledDoses } from '@/lib/rules/dose-schedule';
import {
  calculateTherapyCorrelation,
  getCorrelationChangeMs,
  listConcurrentTherapies,
} from '@/lib/rules/insights/therapy-correlation';
import { stopTherapy } from '@/lib/rules/therapies/therapy-lifecycle';
import { createCheckIns } from '@/test/support/check-in-factory';
import { createDoseLog, createTestTherapy } from '@/test/support/therapy-factory';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-19' };
const NOW_MS = Date.parse('2027-03-19T10:00+01:00');
const FIVE_TOTALS = [42, 42, 42, 42, 42];

/** A therapy from March 1 with every dose given. `baseline` ends on February 28. */
function calculateCorrelation({
  baseline = FIVE_TOTALS,
  treatment = FIVE_TOTALS,
  range = RANGE,
  ...seed
}) {
  const therapy = createTestTherapy({ startDate: RANGE.startDate, ...seed });
  const logs = listScheduledDoses(therapy, RANGE).map((dose) => createDoseLog(dose));
  const checkIns = [
    ...createCheckIns({ totals: baseline, endDate: '2027-02-28' }),
    ...createCheckIns({ totals: treatment, startDate: RANGE.startDate }),
  ];
  return calculateTherapyCorrelation({ therapy, logs }, checkIns, range, NOW_MS);
}

test('compares the mean totals of 5 days on each side, across gaps', () => {
  const correlation = calculateCorrelation({
    baseline: [40, null, 43, 41, null, 44, 39],
    treatment: [45, 48, null, null, 50, 49, 51],
  });

  expect(correlation).toMatchObject({
    baselineDayCount: 5,
    treatmentDayCount: 5,
    total: { earlierMean: 41.4, laterMean: 48.6, difference: 7.2 },
  });
});

test('compares each measure', () => {
  const { measures } = calculateCorrelation({ treatment: [43, 43, 43, 44, 50] });

  expect(measures).toMatchObject({
    appetite: { difference: 0.2 },
    goodDays: { difference: 0.4 },
    comfort: { difference: 1.2 },
  });
});

test('takes the baseline from exactly 14 days', () => {
  const correlation = calculateCorrelation({ baseline: [0, 54, ...Array(13).fill(40)] });

  expect(correlation).toMatchObject({ baselineDayCount: 14, total: { earlierMean: 41 } });
});

test('limits the treatment days to the range, but not the baseline', () => {
  const correlation = calculateCorrelation({
    treatment: [10, 50, 50, 50, 50, 50, 10],
    range: { startDate: '2027-03-02', endDate: '2027-03-06' },
  });

  expect(correlation.total).toEqual({ earlierMean: 42, laterMean: 50, difference: 8 });
});

test.each(['baseline', 'treatment'])('is insufficient with 4 %s days', (side) => {
  expect(calculateCorrelation({ [side]: [42, 42, 42, 42] })).toMatchObject({
    status: 'insufficient',
    [`${side}DayCount`]: 4,
  });
});

test.each([
  ['an open-ended therapy', true, {}],
  ['a therapy with 3 days left', true, { endDate: '2027-03-21' }],
  ['a therapy with 2 days left', false, { endDate: '2027-03-20' }],
  ['an ended therapy', false, { endDate: '2027-03-10' }],
  ['a past range', false, { range: { ...RANGE, endDate: '2027-03-18' } }],
  ['a one-day range', false, { range: { ...RANGE, startDate: '2027-03-19' } }],
])('with 2 treatment days, canGainTreatmentDays of %s is %s', (_name, expected, options) => {
  expect(calculateCorrelation({ treatment: [42, 42], ...options }).canGainTreatmentDays).toBe(
    expected,
  );
});

test('does not compare an as-needed therapy', () => {
  expect(calculateCorrelation({ frequencyType: 'as_needed' })).toEqual({
    status: 'as_needed',
    doseCount: 0,
  });
});

test('does not compare a therapy that starts after the range', () => {
  expect(calculateCorrelation({ startDate: '2027-03-20' })).toEqual({ status: 'not_started' });
});

test('lists the other therapies that started within 14 days', () => {
  const therapies = ['03-15', '02-28', '03-01', '03-29', '03-30'].map((id) =>
    createTestTherapy({ id, startDate: `2027-${id}` }),
  );

  expect(listConcurrentTherapies(therapies[0], therapies).map(({ id }) => id)).toEqual([
    '03-01',
    '03-29',
  ]);
});

test.each([
  ['the start of the day', '10:59', '00:00'],
  ['a dose becoming missed', '11:00', '11:00'],
  ['the end of the therapy', '18:00', '15:30'],
])('dates the latest change to %s', (_name, time, expected) => {
  const parseTime = (clockTime) => Date.parse(`2027-03-19T${clockTime}+01:00`);
  const therapy = stopTherapy(createTestTherapy(), parseTime('15:30'));

  expect(getCorrelationChangeMs({ therapy, logs: [] }, parseTime(time))).toBe(parseTime(expected));
});
