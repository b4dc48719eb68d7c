import * as fc from 'fast-check';
import omit from 'lodash/omit';
import uniq from 'lodash/uniq';

import { ALERT_SEVERITIES } from '@/data/alert';
import { evaluateAlertConditions } from '@/lib/rules/alert-conditions';
import { getAlertKey } from '@/lib/rules/alerts/alert-records';
import { countDaysBetween } from '@/lib/rules/time/calendar-date';
import { getDateOfDay } from '@/test/support/check-in-factory';

import { AlertHarness } from './alert-harness';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 100 };
const FIRST_DAY = -3;
const HOUR_MS = 3_600_000;

const fieldsArbitrary = fc.oneof(
  fc.record({ total: fc.integer({ min: 30, max: 40 }) }),
  fc.record({ total: fc.integer({ min: 10, max: 70 }) }),
  fc.record({ total: fc.integer({ min: 35, max: 60 }), appetite: fc.nat(5), comfort: fc.nat(8) }),
);

/** Half of the days are in a short range around a month boundary, so that edits interact. */
const dayArbitrary = fc.oneof(
  fc.integer({ min: FIRST_DAY, max: 10 }),
  fc.integer({ min: FIRST_DAY, max: 130 }),
);

const saveArbitrary = fc.record({
  type: fc.constant('save'),
  day: dayArbitrary,
  fields: fieldsArbitrary,
});
const deleteArbitrary = fc.record({ type: fc.constant('delete'), day: dayArbitrary });
const appendArbitrary = fc.record({
  type: fc.constant('append'),
  dailyFields: fc.array(fieldsArbitrary, { minLength: 1, maxLength: 8 }),
});
const ownerActionArbitrary = fc.record({
  type: fc.constantFrom('acknowledge', 'resolve'),
  alertIndex: fc.nat(10),
});
const EDIT_ARBITRARIES = [saveArbitrary, saveArbitrary, deleteArbitrary, appendArbitrary];

function createSequenceArbitrary(...arbitraries) {
  return fc.array(fc.oneof(...arbitraries), { maxLength: 40, size: 'max' });
}

const actionsArbitrary = createSequenceArbitrary(
  ...EDIT_ARBITRARIES,
  ownerActionArbitrary,
  ownerActionArbitrary,
);

function getDay(checkIn) {
  return countDaysBetween(getDateOfDay(0), checkIn.date);
}

function applyAction(harness, action) {
  if (action.type === 'save') {
    harness.saveCheckIn(action.day, action.fields);
  } else if (action.type === 'delete') {
    harness.deleteCheckIn(action.day);
  } else if (action.type === 'append') {
    const lastDay = harness.checkIns.length > 0 ? getDay(harness.checkIns.at(-1)) : 0;
    action.dailyFields.forEach((fields, index) => harness.saveCheckIn(lastDay + 1 + index, fields));
  } else {
    const openAlerts = harness.listOpenAlerts();
    const alert = openAlerts[action.alertIndex % openAlerts.length];
    if (alert && action.type === 'acknowledge') harness.acknowledgeAlert(alert);
    if (alert && action.type === 'resolve') harness.resolveAlert(alert);
  }
}

function runActions(actions, harness = new AlertHarness({ species: 'cat' })) {
  for (const action of actions) applyAction(harness, action);
  return harness;
}

function assertAfterEveryAction(assertInvariant) {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      const harness = new AlertHarness({ species: 'cat' });
      for (const action of actions) assertInvariant(runActions([action], harness));
    }),
    PROPERTY_OPTIONS,
  );
}

function expectUniqueOpenKeys(harness) {
  const keys = harness.listOpenAlerts().map(getAlertKey);
  expect(keys).toEqual(uniq(keys));
}

function expectAlertForEachLatestCondition(harness) {
  const alerts = harness.listAlerts();
  const conditionsWithoutAlert = evaluateAlertConditions(harness.checkIns, 'cat').filter(
    (condition) =>
      !alerts.some(
        (alert) =>
          getAlertKey(alert) === getAlertKey(condition) &&
          alert.lastMetDate === harness.checkIns.at(-1).date &&
          alert.resolvedBy !== 'recovery' &&
          ALERT_SEVERITIES.indexOf(alert.severity) >= ALERT_SEVERITIES.indexOf(condition.severity),
      ),
  );
  expect(conditionsWithoutAlert).toEqual([]);
}

test('there is at most one open alert for each rule and category', () => {
  assertAfterEveryAction(expectUniqueOpenKeys);
});

test('each condition of the latest check-in has an alert that is open or resolved by the owner', () => {
  assertAfterEveryAction(expectAlertForEachLatestCondition);
});

test('reconciling the whole history after any action changes nothing', () => {
  assertAfterEveryAction((harness) => expect(harness.reconcileDays(FIRST_DAY)).toEqual([]));
});

test('an early edit of a long daily history gives the result of reconciling all of it', () => {
  const dailyActionsArbitrary = fc.tuple(
    fieldsArbitrary,
    fc.array(ownerActionArbitrary, { maxLength: 1 }),
  );
  const historyArbitrary = fc.array(dailyActionsArbitrary, { minLength: 110, maxLength: 110 });
  const editsArbitrary = fc.array(fc.oneof(saveArbitrary, deleteArbitrary), {
    minLength: 5,
    maxLength: 10,
  });

  fc.assert(
    fc.property(historyArbitrary, editsArbitrary, (history, edits) => {
      const harness = runActions(
        history.flatMap(([fields, ownerActions], day) => [
          { type: 'save', day, fields },
          ...ownerActions,
        ]),
      );

      for (const edit of edits) {
        expect(runActions([edit], harness).reconcileDays(FIRST_DAY)).toEqual([]);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
});

test('reconciling again from any date changes nothing', () => {
  fc.assert(
    fc.property(actionsArbitrary, fc.array(dayArbitrary, { minLength: 5 }), (actions, days) => {
      const harness = runActions(actions);

      for (const day of days) {
        expect(harness.reconcileDays(day)).toEqual([]);
        expect(harness.reconcileDays(day, day)).toEqual([]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('an id is stored in one partition only', () => {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      const ids = Object.values(runActions(actions).alerts).flatMap(Object.keys);

      expect(ids).toEqual(uniq(ids));
    }),
    PROPERTY_OPTIONS,
  );
});

test('without owner actions, any edits give the alerts of entering the final check-ins in order', () => {
  const listContents = (harness) =>
    harness.listAlerts().map((alert) => omit(alert, ['id', 'createdAt', 'updatedAt']));

  fc.assert(
    fc.property(createSequenceArbitrary(...EDIT_ARBITRARIES), (edits) => {
      const edited = runActions(edits);
      const ordered = runActions(
        edited.checkIns.map((checkIn) => ({ type: 'save', day: getDay(checkIn), fields: checkIn })),
      );

      expect(listContents(edited)).toEqual(listContents(ordered));
    }),
    PROPERTY_OPTIONS,
  );
});

describe('two phones that diverge and merge', () => {
  const divergenceArbitrary = fc.tuple(actionsArbitrary, actionsArbitrary, actionsArbitrary);
  const fromDayArbitrary = fc.integer({ min: FIRST_DAY, max: 200 });
  const options = { ...PROPERTY_OPTIONS, numRuns: 50 };

  function createPhones([sharedActions, firstActions, secondActions]) {
    const first = runActions(sharedActions);
    const second = new AlertHarness({ species: 'cat' });
    second.pullRecords(first);
    // The offset prevents equal timestamps, which last-writer-wins cannot order.
    second.nowMs = first.nowMs + 500;
    return [runActions(firstActions, first), runActions(secondActions, second)];
  }

  /** Exchanges all records, reconciles each phone and returns the resulting changes. */
  function syncPhones([first, second], [firstDay, secondDay] = [FIRST_DAY, FIRST_DAY]) {
    first.pullRecords(second);
    second.pullRecords(first);
    first.nowMs += HOUR_MS;
    second.nowMs += HOUR_MS;
    return [...first.reconcileDays(firstDay), ...second.reconcileDays(secondDay)];
  }

  test('have one alert for each current condition after reconciling from any date', () => {
    fc.assert(
      fc.property(divergenceArbitrary, fromDayArbitrary, (divergence, fromDay) => {
        const phones = createPhones(divergence);

        syncPhones(phones, [fromDay, fromDay]);

        expectUniqueOpenKeys(phones[0]);
        expectAlertForEachLatestCondition(phones[0]);
      }),
      options,
    );
  });

  test('converge after one reconciliation from the earliest changed date', () => {
    fc.assert(
      fc.property(divergenceArbitrary, (divergence) => {
        const phones = createPhones(divergence);

        syncPhones(phones);

        expect(syncPhones(phones)).toEqual([]);
        expect(phones[0].alerts).toEqual(phones[1].alerts);
      }),
      options,
    );
  });

  // A phone that skips changed check-ins can write an outdated alert, which the other corrects.
  test('converge after two reconciliations from any dates', () => {
    const fromDaysArbitrary = fc.tuple(fromDayArbitrary, fromDayArbitrary);
    fc.assert(
      fc.property(divergenceArbitrary, fromDaysArbitrary, (divergence, fromDays) => {
        const phones = createPhones(divergence);

        syncPhones(phones, fromDays);
        syncPhones(phones, fromDays);

        expect(syncPhones(phones, fromDays)).toEqual([]);
        expect(phones[0].alerts).toEqual(phones[1].alerts);
      }),
      options,
    );
  });
});
