import * as fc from 'fast-check';

import { HealthHarness } from './health-harness';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 300 };

// Few dates and ids, so that same-day entries, corrections and conflicting edits are frequent.
const dayArbitrary = fc.integer({ min: 0, max: 8 }).map((index) => index * 15);
const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const weightArbitrary = fc.constantFrom(3.4, 3.6, 3.8, 3.9, 4);
const signArbitrary = fc.constantFrom('bleeding', 'pale_gums', 'itching');

/** A command is the name of a `HealthHarness` method, followed by its arguments. */
const commandArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.tuple(fc.constant('saveWeight'), dayArbitrary, weightArbitrary, idArbitrary),
  },
  fc.tuple(fc.constant('deleteWeight'), idArbitrary),
  fc.tuple(fc.constant('saveSymptom'), dayArbitrary, signArbitrary, idArbitrary),
  fc.constant(['acknowledgeAlerts']),
  fc.constant(['resolveAlerts']),
);
const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 20, size: 'max' });

function runCommands(commands) {
  const harness = new HealthHarness({ 1: 4 });
  for (const [method, ...parameters] of commands) harness[method](...parameters);
  return harness;
}

function countOpenWeightAlerts(harness) {
  return harness.listOpenAlerts().filter(({ rule }) => rule === 'weight_loss').length;
}

/** Calls `assertMerge` with two phones that share a history and then diverge. */
function assertForDivergedPhones(assertMerge) {
  fc.assert(
    fc.property(commandsArbitrary, commandsArbitrary, commandsArbitrary, (shared, left, right) => {
      assertMerge(runCommands([...shared, ...left]), runCommands([...shared, ...right]));
    }),
    PROPERTY_OPTIONS,
  );
}

test('a second reconciliation writes nothing', () => {
  fc.assert(
    fc.property(commandsArbitrary, (commands) => {
      expect(runCommands(commands).reconcileAlerts()).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('two phones converge after one merge in each direction', () => {
  assertForDivergedPhones((firstPhone, secondPhone) => {
    firstPhone.mergeFrom(secondPhone);

    expect(secondPhone.mergeFrom(firstPhone)).toEqual([]);
    expect(secondPhone.alerts).toEqual(firstPhone.alerts);
  });
});

test('a merge leaves at most one open weight alert', () => {
  assertForDivergedPhones((firstPhone, secondPhone) => {
    firstPhone.mergeFrom(secondPhone);

    expect(countOpenWeightAlerts(firstPhone)).toBeLessThanOrEqual(1);
  });
});
