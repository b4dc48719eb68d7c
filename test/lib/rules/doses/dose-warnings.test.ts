import { hasNewAmount } from '@/lib/rules/doses/dose-warnings';

import { TherapyHarness } from '../therapies/therapy-harness';

test.each([
  ['01-01', '01-02', false],
  ['01-02', '01-03', true],
  ['01-02', '01-04', true],
  ['01-03', '01-04', false],
  ['01-03', '01-02', false],
])(
  'with a step on 01-03 and the last dose given on %s, hasNewAmount for %s is %s',
  (givenDay, entryDay, expected) => {
    const harness = new TherapyHarness().addStep('01-03', { doseAmount: '5' });
    const [entry] = harness.listEntries(entryDay);

    expect(hasNewAmount(harness.therapy, entry, harness.parseTime(`${givenDay} 08:00`))).toBe(
      expected,
    );
  },
);
