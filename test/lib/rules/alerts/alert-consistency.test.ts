import { getAlertMonth } from '@/lib/rules/alerts/alert-records';

import { AlertHarness } from './alert-harness';

const RULE = 'critical_total';
const HOUR_MS = 3_600_000;

describe('after a check-in was stored without its alerts', () => {
  test.each([1, 4, 30])('reconciling from day %i raises them', (fromDay) => {
    const harness = new AlertHarness({ totals: [50, 50, 50] });
    harness.writeCheckIn(4, { total: 34 });

    harness.reconcileDays(fromDay);

    expect(harness.listOpenAlerts()).toMatchObject([{ rule: RULE }, { rule: 'rapid_decline' }]);
  });

  test('reconciling from a later day completes a recovery', () => {
    const harness = new AlertHarness({ totals: [30, 40, 40] });
    harness.writeCheckIn(4, { total: 40 });

    harness.reconcileDays(30);

    expect(harness.listAlerts()).toMatchObject([{ state: 'resolved' }]);
  });

  test('reconciling from a later day applies an escalation by a backdated day', () => {
    const harness = new AlertHarness({ totals: [30, null, 33, 40, 35] });
    harness.writeCheckIn(2, { total: 32 });

    harness.reconcileDays(30);

    expect(harness.listAlerts()).toMatchObject([{ severity: 'consult_vet' }]);
  });
});

describe('after two phones each raised an alert for the same rule', () => {
  function createMergedPhones() {
    const first = new AlertHarness({ totals: [30] });
    const second = new AlertHarness({ totals: [null, 32] });
    first.pullRecords(second);
    second.pullRecords(first);
    return [first, second];
  }

  test.each([1, 2, 30])('reconciling from day %i keeps the same one on both', (fromDay) => {
    for (const phone of createMergedPhones()) {
      phone.reconcileDays(fromDay);

      expect(phone.listAlerts()).toMatchObject([
        { id: 'pet-1:2027-03-01:critical_total', figures: { totals: [30, 32] } },
      ]);
    }
  });

  test('exchanging the reconciled records causes no further change', () => {
    const [first, second] = createMergedPhones();
    second.nowMs += HOUR_MS;
    first.reconcileDays(2);
    second.reconcileDays(1);

    first.pullRecords(second);

    expect(first.reconcileDays(1)).toEqual([]);
  });

  test('the merged alert is new unless both were acknowledged', () => {
    const [phone] = createMergedPhones();
    phone.acknowledgeAlert(phone.listAlerts()[0]);

    phone.reconcileDays(1);

    expect(phone.listAlerts()).toMatchObject([{ state: 'new' }]);
  });

  test('the merged alert is acknowledged when both were', () => {
    const [phone] = createMergedPhones();
    for (const alert of phone.listAlerts()) phone.acknowledgeAlert(alert);

    phone.reconcileDays(1);

    expect(phone.listAlerts()).toMatchObject([{ state: 'acknowledged' }]);
  });
});

test('an open alert survives a merge with a resolved alert whose dates lie inside its own', () => {
  const first = new AlertHarness({ totals: [30, null, 40, 30, 40, 30, 40] });
  const second = new AlertHarness({ totals: [null, 30, 40, 30, 30] });
  second.resolveAlert(second.getOpenAlert(RULE));
  first.nowMs += HOUR_MS;
  first.saveCheckIn(5, { total: 40 });

  first.pullRecords(second);
  first.reconcileDays(30);

  expect(first.listOpenAlerts(RULE)).toMatchObject([{ raisedDate: '2027-03-06' }]);
});

describe('after a phone without the latest check-ins overwrote an alert', () => {
  function createPhones() {
    const outdated = new AlertHarness({ totals: [30] });
    outdated.nowMs += HOUR_MS;
    return { current: new AlertHarness({ totals: Array(8).fill(30) }), outdated };
  }

  test('its acknowledgement does not hide the escalation', () => {
    const { current, outdated } = createPhones();
    outdated.acknowledgeAlert(outdated.getOpenAlert(RULE));

    current.pullRecords(outdated);
    current.reconcileDays(30);

    expect(current.listAlerts()).toMatchObject([{ state: 'new', severity: 'consult_vet' }]);
  });

  test('its resolution does not hide the later check-ins', () => {
    const { current, outdated } = createPhones();
    outdated.resolveAlert(outdated.getOpenAlert(RULE));

    current.pullRecords(outdated);
    current.reconcileDays(30);

    expect(current.listAlerts()).toMatchObject([
      { raisedDate: '2027-03-01', state: 'resolved' },
      { raisedDate: '2027-03-02', state: 'new', severity: 'consult_vet' },
    ]);
  });
});

describe.each([{ rule: 'consult_vet', category: 'bleeding' }, { rule: 'weight_loss' }])(
  'an alert that no check-in raised: %j',
  (fields) => {
    const date = '2027-03-01';
    const alert = { id: 'alert-1', state: 'new', raisedDate: date, lastMetDate: date, ...fields };

    test('is not changed by check-ins', () => {
      const harness = new AlertHarness();
      harness.storeAlert('2027-03', alert);

      harness.saveTotals(1, [56, 56, 56, 56]);

      expect(harness.listAlerts()).toEqual([alert]);
    });

    test('is stored in the month of its raisedDate', () => {
      expect(getAlertMonth(alert)).toBe('2027-03');
    });
  },
);
