import { getRegimenPhase, hasCost } from '@/lib/rules/therapies/regimens';

import { TherapyHarness } from './therapy-harness';

test('the steps of a taper are past, current or planned', () => {
  const { therapy, nowMs } = new TherapyHarness()
    .addStep('01-03', { doseAmount: '5' })
    .addStep('01-05', { doseAmount: '2.5' })
    .setTime('01-03 00:00');

  expect(therapy.regimens.map((regimen) => getRegimenPhase(therapy, regimen, nowMs))).toEqual([
    'past',
    'current',
    'planned',
  ]);
});

test('a therapy still has a cost, and so a fixed currency, when only a past regimen has one', () => {
  const { therapy } = new TherapyHarness({ cost: '0.40' })
    .giveDose('01-01 08:00')
    .saveEdit({ cost: '' });

  expect(hasCost(therapy)).toBe(true);
});
