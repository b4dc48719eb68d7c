import { markAlertAcknowledged, markAlertResolved } from '@/lib/rules/alerts/alert-owner-actions';

import { AlertHarness } from './alert-harness';

const RULE = 'critical_total';

describe('an alert that the owner resolved', () => {
  function createResolvedHarness(totals, today) {
    const harness = new AlertHarness({ totals });
    harness.resolveAlert(harness.getOpenAlert(RULE), today);
    return harness;
  }

  test('records who resolved it and when', () => {
    const harness = createResolvedHarness([30], '2027-03-02');

    expect(harness.listAlerts(RULE)).toMatchObject([
      { state: 'resolved', resolvedBy: 'owner', resolvedDate: '2027-03-02' },
    ]);
  });

  test('is unchanged by a later recovery', () => {
    const harness = createResolvedHarness([30]);

    harness.saveTotals(2, [40, 40, 40, 40]);

    expect(harness.listAlerts(RULE)).toMatchObject([
      { resolvedBy: 'owner', resolvedDate: '2027-03-01' },
    ]);
  });

  test('returns at the next later-dated check-in that meets the condition', () => {
    const harness = createResolvedHarness([30]);

    harness.saveCheckIn(2, { total: 34 });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { raisedDate: '2027-03-01', state: 'resolved' },
      { raisedDate: '2027-03-02', state: 'new' },
    ]);
  });

  test('returns for a check-in made later on the day of the resolution', () => {
    const harness = createResolvedHarness([30], '2027-03-02');

    harness.saveCheckIn(2, { total: 30 });

    expect(harness.listOpenAlerts(RULE)).toMatchObject([{ raisedDate: '2027-03-02' }]);
  });

  test('returns as consult_vet when the next total is the third critical one', () => {
    const harness = createResolvedHarness([30, 32]);

    harness.saveCheckIn(3, { total: 33 });

    expect(harness.listOpenAlerts(RULE)).toMatchObject([{ severity: 'consult_vet' }]);
  });

  test('returns when a later day without the condition is edited to meet it', () => {
    const harness = createResolvedHarness([30, 40]);

    harness.saveCheckIn(2, { total: 35 });

    expect(harness.listOpenAlerts(RULE)).toMatchObject([{ raisedDate: '2027-03-02' }]);
  });

  test.each([
    ['the same score', [30]],
    ['a better score', [33]],
    ['a score between a better one and the resolved one', [33, 31]],
  ])('stays resolved when its day is saved again with %s', (_description, totals) => {
    const harness = createResolvedHarness([30]);

    for (const total of totals) harness.saveCheckIn(1, { total });

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'resolved', resolvedBy: 'owner' }]);
  });

  test('becomes new when its day is saved again with a worse score', () => {
    const harness = createResolvedHarness([25, 30]);

    harness.saveCheckIn(2, { total: 29 });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { state: 'new', figures: { totals: [25, 29] } },
    ]);
  });

  test('keeps no resolution fields after it becomes new', () => {
    const harness = createResolvedHarness([30]);

    harness.saveCheckIn(1, { total: 29 });

    const fieldNames = Object.keys(harness.getOpenAlert(RULE));
    expect(fieldNames.filter((name) => name.startsWith('resolved'))).toEqual([]);
  });

  describe.each([
    ['category_low', 'comfort'],
    ['consult_vet', 'appetite'],
  ])('with the rule %s for %s', (rule, measure) => {
    function createMeasureHarness() {
      const harness = new AlertHarness({ species: 'cat' });
      harness.saveCheckIn(1, { [measure]: 2 });
      harness.resolveAlert(harness.getOpenAlert(rule));
      return harness;
    }

    test('becomes new when that measure is worse and the total is better', () => {
      const harness = createMeasureHarness();

      harness.saveCheckIn(1, { [measure]: 1, mobility: 10 });

      expect(harness.listAlerts(rule)).toMatchObject([{ state: 'new' }]);
    });

    test('stays resolved when only another measure is worse', () => {
      const harness = createMeasureHarness();

      harness.saveCheckIn(1, { [measure]: 2, mobility: 5 });

      expect(harness.listAlerts(rule)).toMatchObject([{ state: 'resolved' }]);
    });
  });

  test.each([60, 70])('stays resolved when a total above the baseline changes to %i', (total) => {
    const harness = new AlertHarness({ totals: [...Array(10).fill(50), 65] });
    harness.resolveAlert(harness.getOpenAlert('anomaly'));

    harness.saveCheckIn(11, { total });

    expect(harness.listAlerts('anomaly')).toMatchObject([{ state: 'resolved' }]);
  });

  test('stays resolved when an earlier day is backdated at the same severity', () => {
    const harness = createResolvedHarness([null, 30]);

    harness.saveCheckIn(1, { total: 25 });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { state: 'resolved', raisedDate: '2027-03-01' },
    ]);
  });

  test('becomes new when a backdated day raises the severity of its latest day', () => {
    const harness = createResolvedHarness([null, 32, 33]);

    harness.saveCheckIn(1, { total: 30 });

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'new', severity: 'consult_vet' }]);
  });

  test('stays resolved when its latest day is deleted', () => {
    const harness = createResolvedHarness([30, 32]);

    harness.deleteCheckIn(2);

    expect(harness.listAlerts(RULE)).toMatchObject([
      { resolvedBy: 'owner', figures: { totals: [30] } },
    ]);
  });

  test('is deleted when its only day is corrected', () => {
    const harness = createResolvedHarness([30]);

    harness.saveCheckIn(1, { total: 50 });

    expect(harness.listAlerts()).toEqual([]);
  });
});

describe('owner actions', () => {
  const { checkIns, alerts } = new AlertHarness({ totals: [30] });
  const alert = alerts['2027-03']['pet-1:2027-03-01:critical_total'];
  const today = '2027-03-01';

  test('acknowledging advances updatedAt after the clock was set back', () => {
    expect(markAlertAcknowledged(alert, 0).updatedAt).toBe('2027-03-20T12:00:02.001Z');
  });

  test('resolving advances updatedAt after the clock was set back', () => {
    const resolvedAlert = markAlertResolved({ alert, checkIns, today, nowMs: 0 });

    expect(resolvedAlert.updatedAt).toBe('2027-03-20T12:00:02.001Z');
  });

  test('acknowledging does not reopen a resolved alert', () => {
    const resolvedAlert = markAlertResolved({ alert, checkIns, today, nowMs: 0 });

    expect(markAlertAcknowledged(resolvedAlert, 0)).toBe(resolvedAlert);
  });

  test('resolving twice keeps the first resolution', () => {
    const first = markAlertResolved({ alert, checkIns, today, nowMs: 0 });

    const second = markAlertResolved({ alert: first, checkIns, today: '2027-03-09', nowMs: 0 });

    expect(second).toBe(first);
  });

  test('resolving without the check-in records the maximum score', () => {
    const resolvedAlert = markAlertResolved({ alert, checkIns: [], today, nowMs: 0 });

    expect(resolvedAlert.resolvedCheckIn).toEqual({ date: '2027-03-01', score: 70 });
  });
});
