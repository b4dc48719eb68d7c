import { evaluateAlertConditions } from '@/lib/rules/alert-conditions';
import { getDoseTimestamp, listScheduledDoses } from '@/lib/rules/dose-schedule';
import { createScores } from '@/test/support/check-in-factory';

test('evaluateAlertConditions needs only dates, scores and totals', () => {
  const checkIns = [30, 32, 33].map((total, index) => ({
    ...createScores(total),
    date: `2027-03-0${index + 1}`,
    total,
  }));

  expect(evaluateAlertConditions(checkIns, 'dog')).toMatchObject([
    { rule: 'critical_total', severity: 'consult_vet' },
  ]);
});

test.each([
  [{ frequencyType: 'once_daily', reminderTimes: ['08:00'] }, ['2027-03-28T06:00:00.000Z']],
  [
    { frequencyType: 'twice_daily', reminderTimes: ['20:00', '08:00'] },
    ['2027-03-28T06:00:00.000Z', '2027-03-28T18:00:00.000Z'],
  ],
  [{ frequencyType: 'every_n_hours', frequencyN: 25 }, ['2027-03-28T08:00:00.000Z']],
  [{ frequencyType: 'every_n_days', frequencyN: 2 }, ['2027-03-28T06:00:00.000Z']],
  [{ frequencyType: 'as_needed' }, []],
])('listScheduledDoses needs no optional field for %j', (schedule, expected) => {
  const regimen = {
    effectiveDate: '2027-03-26',
    timeZone: 'Europe/Berlin',
    firstDoseDateTime: '2027-03-26T08:00',
    doseAmount: 5,
    doseUnit: 'mg',
    reminderTimes: [],
    ...schedule,
  };
  const therapy = { id: 'therapy-1', startDate: '2027-03-26', regimens: [regimen] };

  const doses = listScheduledDoses(therapy, { startDate: '2027-03-28', endDate: '2027-03-28' });

  expect(doses.map(getDoseTimestamp)).toEqual(expected);
});
