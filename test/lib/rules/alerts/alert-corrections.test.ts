import { AlertHarness, createAcknowledgedHarness } from './alert-harness';

const RULE = 'critical_total';

describe('removing the cause', () => {
  test('replaces the alert of a corrected typo with a tombstone', () => {
    const harness = new AlertHarness({ totals: [30] });

    const changes = harness.saveCheckIn(1, { total: 50 });

    expect(changes).toEqual([
      {
        month: '2027-03',
        record: {
          id: 'pet-1:2027-03-01:critical_total',
          updatedAt: '2027-03-20T12:00:04.000Z',
          deletedAt: '2027-03-20T12:00:04.000Z',
        },
      },
    ]);
  });

  test('leaves no alert from a deleted total of 20 between totals of 56', () => {
    const harness = new AlertHarness({ totals: [56, null, 20, 56] });
    expect(harness.listAlerts()).toMatchObject([{ rule: 'consult_vet' }, { rule: RULE }]);

    harness.deleteCheckIn(3);

    expect(harness.listAlerts()).toEqual([]);
  });

  test('leaves no alert after the only check-in is deleted', () => {
    const harness = new AlertHarness({ totals: [10] });

    harness.deleteCheckIn(1);

    expect(harness.listAlerts()).toEqual([]);
  });

  test('deletes an alert that had resolved before the typo was corrected', () => {
    const harness = new AlertHarness({ totals: [30, 50, 50, 50, 50] });

    harness.saveCheckIn(1, { total: 50 });

    expect(harness.listAlerts()).toEqual([]);
  });

  test('deletes a later alert whose baseline held the typo', () => {
    const harness = new AlertHarness({ totals: [70, 45, 45, 42] });
    expect(harness.listAlerts()).toMatchObject([{ rule: 'rapid_decline' }]);

    harness.saveCheckIn(1, { total: 45 });

    expect(harness.listAlerts()).toEqual([]);
  });

  test('raises a deleted alert again with an updatedAt later than its tombstone', () => {
    const harness = new AlertHarness({ totals: [30] });
    harness.saveCheckIn(1, { total: 50 });
    harness.nowMs = 0;

    harness.saveCheckIn(1, { total: 30 });

    expect(harness.listAlerts()).toMatchObject([
      { id: 'pet-1:2027-03-01:critical_total', updatedAt: '2027-03-20T12:00:04.001Z' },
    ]);
  });
});

describe('an open alert that still holds', () => {
  test('keeps its id and state and takes the corrected figures', () => {
    const harness = createAcknowledgedHarness([30, 32]);

    harness.saveCheckIn(1, { total: 25 });

    expect(harness.listAlerts()).toMatchObject([
      {
        id: 'pet-1:2027-03-01:critical_total',
        state: 'acknowledged',
        figures: { totals: [25, 32] },
      },
    ]);
  });

  test('keeps its id and state when its first day is deleted', () => {
    const harness = createAcknowledgedHarness([30, 32]);

    harness.deleteCheckIn(1);

    expect(harness.listAlerts()).toMatchObject([
      { id: 'pet-1:2027-03-01:critical_total', state: 'acknowledged', raisedDate: '2027-03-02' },
    ]);
  });

  test('keeps its id and state when a day is backdated before its first day', () => {
    const harness = createAcknowledgedHarness([null, 40, 32]);

    harness.saveCheckIn(1, { total: 30 });

    expect(harness.listAlerts()).toMatchObject([
      { id: 'pet-1:2027-03-03:critical_total', state: 'acknowledged', raisedDate: '2027-03-01' },
    ]);
  });

  test('keeps its state when a day in the middle is corrected', () => {
    const harness = createAcknowledgedHarness([30, 32, 33]);

    harness.saveCheckIn(2, { total: 40 });

    expect(harness.listAlerts()).toMatchObject([{ state: 'acknowledged' }]);
  });

  test('stays in its partition when raisedDate moves to the previous month', () => {
    const harness = new AlertHarness({ totals: [30] });

    const changes = harness.saveCheckIn(0, { total: 30 });

    expect(changes).toMatchObject([{ month: '2027-03', record: { raisedDate: '2027-02-28' } }]);
  });

  test('has its severity lowered by a correction', () => {
    const harness = new AlertHarness({ totals: [30, 32, 33] });

    harness.saveCheckIn(3, { total: 43 });

    expect(harness.listAlerts()).toMatchObject([
      { severity: 'warning', findingDate: '2027-03-02', figures: { totals: [30, 32] } },
    ]);
  });

  test('returns to an earlier consult_vet finding when the latest one is corrected', () => {
    const harness = new AlertHarness({ totals: [30, 31, 32, 40, 35, 40, 33, 34, 35] });

    harness.saveCheckIn(9, { total: 40 });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { severity: 'consult_vet', figures: { totals: [30, 31, 32] } },
    ]);
  });

  test('becomes new when a backdated day raises its severity', () => {
    const harness = createAcknowledgedHarness([30, null, 33]);

    harness.saveCheckIn(2, { total: 32 });

    expect(harness.listAlerts()).toMatchObject([{ state: 'new', severity: 'consult_vet' }]);
  });

  test('keeps its id and state when corrections split off an earlier episode', () => {
    const harness = createAcknowledgedHarness([30, 40, 30, 40, 35]);

    harness.saveCheckIn(3, { total: 40 });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { id: 'pet-1:2027-03-01:critical_total:2', raisedDate: '2027-03-01', state: 'resolved' },
      { id: 'pet-1:2027-03-01:critical_total', raisedDate: '2027-03-05', state: 'acknowledged' },
    ]);
  });

  test('keeps its id and state when a correction joins it to a resolved alert', () => {
    const harness = createAcknowledgedHarness([30, 40, 40, 40, 35]);

    harness.saveCheckIn(3, { total: 30 });

    expect(harness.listAlerts(RULE)).toMatchObject([
      { id: 'pet-1:2027-03-05:critical_total', raisedDate: '2027-03-01', state: 'acknowledged' },
    ]);
  });
});

describe('recovery', () => {
  test('is undone when one of its days is edited to meet the condition', () => {
    const harness = new AlertHarness({ totals: [30, 40, 40, 40] });

    harness.saveCheckIn(4, { total: 35 });

    expect(harness.listAlerts()).toMatchObject([
      { id: 'pet-1:2027-03-01:critical_total', state: 'new' },
    ]);
  });

  test.each([2, 3, 4])('is undone when day %i is deleted', (day) => {
    const harness = new AlertHarness({ totals: [30, 40, 40, 40] });

    harness.deleteCheckIn(day);

    expect(harness.listAlerts()).toMatchObject([{ state: 'new' }]);
  });

  test('moves to the next check-in when one of its days is deleted', () => {
    const harness = new AlertHarness({ totals: [30, 40, 40, 40, 40] });

    harness.deleteCheckIn(3);

    expect(harness.listAlerts()).toMatchObject([{ resolvedDate: '2027-03-05' }]);
  });

  test('is completed by a backdated day', () => {
    const harness = new AlertHarness({ totals: [30, null, 40, 40] });

    harness.saveCheckIn(2, { total: 40 });

    expect(harness.listAlerts()).toMatchObject([{ state: 'resolved', resolvedDate: '2027-03-04' }]);
  });

  test('applies at once to a backdated day that 3 good check-ins follow', () => {
    const harness = new AlertHarness({ totals: [null, 40, 40, 40] });

    harness.saveCheckIn(1, { total: 30 });

    expect(harness.listAlerts()).toMatchObject([{ state: 'resolved', resolvedBy: 'recovery' }]);
  });
});

describe('the range of an edit', () => {
  test('includes a check-in 89 days later', () => {
    const harness = new AlertHarness({ totals: [null, ...Array(13).fill(56)] });
    harness.saveTotals(84, Array(7).fill(52));

    harness.saveCheckIn(1, { total: 56 });

    expect(harness.listAlerts()).toMatchObject([
      { rule: 'gradual_decline', raisedDate: '2027-05-29' },
    ]);
  });

  test('includes the third following check-in, years later', () => {
    const harness = new AlertHarness({ totals: [45] });
    harness.saveTotals(1000, [45, 45, 42]);

    harness.saveCheckIn(1, { total: 70 });

    expect(harness.listAlerts()).toMatchObject([{ rule: 'rapid_decline' }]);
  });

  test('preserves an alert that continues beyond it', () => {
    const harness = createAcknowledgedHarness(Array(120).fill(30));

    harness.deleteCheckIn(1);

    expect(harness.listAlerts()).toMatchObject([
      { state: 'acknowledged', raisedDate: '2027-03-02', lastMetDate: '2027-06-28' },
    ]);
  });

  test.each([1, 400])('excludes day 200 of a 400-day alert when day %i changes', (day) => {
    const harness = new AlertHarness({ totals: Array(400).fill(30) });
    const getTotal = jest.fn(() => 30);
    Object.defineProperty(harness.checkIns[199], 'total', { get: getTotal });

    harness.saveCheckIn(day, { total: 31 });

    expect(getTotal).not.toHaveBeenCalled();
  });
});

describe('a species change', () => {
  test('raises the appetite alert when a dog is corrected to a rabbit', () => {
    const harness = new AlertHarness({ species: 'dog', totals: Array(5).fill(56) });
    harness.saveCheckIn(200, { appetite: 1 });

    harness.pet.species = 'rabbit';
    harness.reconcileDays(1);

    expect(harness.listAlerts()).toMatchObject([{ category: 'appetite', state: 'new' }]);
  });

  test('deletes the appetite alert when a cat is corrected to a dog', () => {
    const harness = new AlertHarness({ species: 'cat' });
    harness.saveCheckIn(1, { appetite: 1 });

    harness.pet.species = 'dog';
    harness.reconcileDays(1);

    expect(harness.listAlerts()).toEqual([]);
  });
});
