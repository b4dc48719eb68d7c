import {
  limitToLifetime,
  resumeTherapy,
  stopTherapy,
} from '@/lib/rules/therapies/therapy-lifecycle';
import { listTimelineEvents } from '@/lib/rules/timeline';
import { TEST_TIME_ZONE } from '@/test/support/test-services';
import { createTestTherapy } from '@/test/support/therapy-factory';

const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };
const NO_SOURCES = { checkIns: [], symptoms: [], weights: [], therapies: [], alerts: [] };
const THERAPY = createTestTherapy({ startDate: '2027-03-05' });

function listEvents(sources) {
  return listTimelineEvents({ ...NO_SOURCES, ...sources }, MARCH);
}

function summarizeTherapyEvents(therapy) {
  const events = listEvents({ therapies: [{ therapy, sideEffects: [] }] });
  return events.map(({ date, kind }) => `${date} ${kind}`);
}

test('lists every kind of record, newest first', () => {
  const events = listEvents({
    checkIns: [{ date: '2027-03-09', notes: 'Slept in the sun' }],
    symptoms: [{ date: '2027-03-02' }],
    weights: [{ date: '2027-03-20' }],
    therapies: [{ therapy: THERAPY, sideEffects: [{ date: '2027-03-06' }] }],
    alerts: [{ raisedDate: '2027-03-07' }],
  });

  expect(events.map(({ kind }) => kind)).toEqual([
    'weight',
    'note',
    'alert',
    'side_effect',
    'therapy_started',
    'symptom',
  ]);
});

test('includes the first and last date of the range, and no others', () => {
  const weights = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map((date) => ({
    date,
  }));

  const events = listEvents({ weights, alerts: [{ raisedDate: '2027-02-28' }] });

  expect(events.map(({ date }) => date)).toEqual(['2027-03-31', '2027-03-01']);
});

test('lists the overall note and each measure note of a check-in', () => {
  const checkIns = [
    { date: '2027-03-08' },
    { date: '2027-03-09', notes: 'Quiet day', measureNotes: { mobility: 'Stiff' } },
  ];

  expect(listEvents({ checkIns })).toEqual([
    { kind: 'note', date: '2027-03-09', text: 'Quiet day' },
    { kind: 'note', date: '2027-03-09', text: 'Stiff', measure: 'mobility' },
  ]);
});

describe('therapies', () => {
  test('lists the start, a dose change and the end', () => {
    const [first] = THERAPY.regimens;
    const step = { ...first, effectiveDate: '2027-03-10', doseAmount: 2.5 };
    const therapy = { ...THERAPY, regimens: [first, step], endDate: '2027-03-20' };

    expect(summarizeTherapyEvents(therapy)).toEqual([
      '2027-03-20 therapy_ended',
      '2027-03-10 therapy_changed',
      '2027-03-05 therapy_started',
    ]);
  });

  test('lists a pause as an end and a start', () => {
    const stopped = stopTherapy(THERAPY, Date.parse('2027-03-10T12:00:00Z'));

    const resumed = resumeTherapy(stopped, Date.parse('2027-03-15T12:00:00Z'), TEST_TIME_ZONE);

    expect(summarizeTherapyEvents(resumed)).toEqual([
      '2027-03-15 therapy_started',
      '2027-03-10 therapy_ended',
      '2027-03-05 therapy_started',
    ]);
  });

  test('omits a therapy that was planned to start after the pet died', () => {
    expect(summarizeTherapyEvents(limitToLifetime(THERAPY, '2027-03-02'))).toEqual([]);
  });
});
