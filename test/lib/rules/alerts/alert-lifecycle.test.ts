import { AlertHarness, createAcknowledgedHarness } from './alert-harness';

const RULE = 'critical_total';

describe('raising', () => {
  test('creates a new alert with its figures and an id derived from the check-in', () => {
    const harness = new AlertHarness();

    const changes = harness.saveCheckIn(4, { total: 35, mobility: 1, hygiene: 4 });

    expect(changes).toStrictEqual([
      {
        month: '2027-03',
        record: {
          id: 'pet-1:2027-03-04:critical_total',
          petId: 'pet-1',
          rule: 'critical_total',
          severity: 'warning',
          state: 'new',
          figures: { totals: [30], measures: ['mobility', 'hygiene'] },
          raisedDate: '2027-03-04',
          findingDate: '2027-03-04',
          lastMetDate: '2027-03-04',
          createdAt: '2027-03-20T12:00:02.000Z',
          updatedAt: '2027-03-20T12:00:02.000Z',
        },
      },
    ]);
  });

  test('updates the open alert when the next check-in meets the same condition', () => {
    const harness = new AlertHarness({ totals: [30, 32] });

    expect(harness.listAlerts()).toMatchObject([
      { raisedDate: '2027-03-01', findingDate: '2027-03-02', figures: { totals: [30, 32] } },
    ]);
  });

  test('keeps one alert for each category of a rule', () => {
    const harness = new AlertHarness();

    harness.saveCheckIn(1, { hygiene: 2, mobility: 2 });
    harness.saveCheckIn(2, { hygiene: 2, mobility: 2 });

    expect(harness.listAlerts()).toMatchObject([{ category: 'hygiene' }, { category: 'mobility' }]);
  });

  test('escalates the open alert on the third critical total', () => {
    const harness = new AlertHarness({ totals: [30, 32, 33] });

    expect(harness.listAlerts()).toMatchObject([
      { id: 'pet-1:2027-03-01:critical_total', severity: 'consult_vet' },
    ]);
  });

  test('does not lower the severity for a later warning-level check-in', () => {
    const harness = new AlertHarness({ totals: [30, 32, 33, 40, 35] });

    expect(harness.listAlerts(RULE)).toMatchObject([{ severity: 'consult_vet' }]);
  });

  test('keeps the figures that explain consult_vet after warning-level check-ins', () => {
    const harness = new AlertHarness({ totals: [30, 32, 33, 40, 35, 40, 35, 40, 35] });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { figures: { totals: [30, 32, 33] }, findingDate: '2027-03-03', lastMetDate: '2027-03-09' },
    ]);
  });

  test('writes nothing when a day is saved again with the same scores', () => {
    const harness = new AlertHarness({ totals: [30, 32] });

    expect(harness.saveCheckIn(2, { total: 32, notes: 'Slept well' })).toEqual([]);
  });
});

describe('an acknowledged alert', () => {
  test('stays acknowledged while its condition continues', () => {
    const harness = createAcknowledgedHarness([30]);

    harness.saveCheckIn(2, { total: 28 });

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'acknowledged' }]);
  });

  test('stays acknowledged while its condition is false', () => {
    const harness = createAcknowledgedHarness([30]);

    harness.saveTotals(2, [40, 40]);

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'acknowledged' }]);
  });

  test('becomes new when its severity rises', () => {
    const harness = createAcknowledgedHarness([30, 32]);

    harness.saveCheckIn(3, { total: 33 });

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'new', severity: 'consult_vet' }]);
  });

  test('becomes new when its condition returns after being false', () => {
    const harness = createAcknowledgedHarness([30]);

    harness.saveTotals(2, [40, 30]);

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'new', raisedDate: '2027-03-01' }]);
  });

  test('stays acknowledged when the condition returned before the acknowledgement', () => {
    const harness = createAcknowledgedHarness([30, 40, 30]);

    harness.saveCheckIn(4, { total: 30 });

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'acknowledged' }]);
  });

  test('resolves after 3 check-ins without its condition', () => {
    const harness = createAcknowledgedHarness([30]);

    harness.saveTotals(2, [40, 40, 40]);

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'resolved' }]);
  });
});

describe('recovery', () => {
  test('resolves an alert on the date of the third check-in without its condition', () => {
    const harness = new AlertHarness({ totals: [30, 40, null, 40, 40] });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { state: 'resolved', resolvedBy: 'recovery', resolvedDate: '2027-03-05' },
    ]);
  });

  test('counts check-ins, not days', () => {
    const harness = new AlertHarness({ totals: [30, 40] });

    harness.saveCheckIn(400, { total: 40 });

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'new' }]);
  });

  test('counts a day that is saved three times once', () => {
    const harness = new AlertHarness({ totals: [30] });

    for (const total of [40, 41, 42]) harness.saveCheckIn(2, { total });

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'new' }]);
  });

  test('restarts the count when the condition is met again', () => {
    const harness = new AlertHarness({ totals: [30, 40, 40, 30, 40, 40] });

    expect(harness.listAlerts(RULE)).toMatchObject([{ state: 'new' }]);
  });

  test('is followed by a second alert when the condition is met later', () => {
    const harness = new AlertHarness({ totals: [30, 40, 40, 40, 35] });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { id: 'pet-1:2027-03-01:critical_total', state: 'resolved' },
      { id: 'pet-1:2027-03-05:critical_total', state: 'new' },
    ]);
  });
});
