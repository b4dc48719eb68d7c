import range from 'lodash/range';

import { convertToKg } from '@/lib/rules/weights';

import { HealthHarness } from './health-harness';

const ALERT_ID = 'pet-1:2027-03-10:weight_loss';

describe('condition', () => {
  test('a loss of exactly 5% raises a warning with both weights', () => {
    expect(new HealthHarness({ 1: 4, 10: 3.8 }).listAlerts()).toMatchObject([
      {
        id: ALERT_ID,
        severity: 'warning',
        state: 'new',
        figures: { weightKg: 3.8, peakWeightKg: 4 },
      },
    ]);
  });

  test('a loss of one gram less than 5% raises nothing', () => {
    expect(new HealthHarness({ 1: 4, 10: 3.801 }).listAlerts()).toEqual([]);
  });

  test('a loss of a hundredth of a pound less than 5% raises nothing', () => {
    const harness = new HealthHarness({ 1: convertToKg(10, 'lb'), 10: convertToKg(9.51, 'lb') });

    expect(harness.listAlerts()).toEqual([]);
  });

  test.each(['kg', 'lb'])('exactly 5% is detected for each peak from 0.2 to 200 %s', (unit) => {
    const undetectedPeaks = range(2, 2001, 2).filter((peakTenths) => {
      const peakKg = convertToKg(peakTenths / 10, unit);
      const lowKg = convertToKg((peakTenths * 95) / 1000, unit);
      return new HealthHarness({ 1: peakKg, 10: lowKg }).listAlerts().length === 0;
    });

    expect(undetectedPeaks).toEqual([]);
  });

  test.each([
    [90, 1],
    [91, 0],
  ])('a peak %i days earlier gives %i alerts', (dayCount, alertCount) => {
    expect(new HealthHarness({ 0: 4, [dayCount]: 3.8 }).listAlerts()).toHaveLength(alertCount);
  });

  test('small losses accumulate against the peak', () => {
    expect(new HealthHarness({ 1: 4, 5: 3.9, 10: 3.8 }).listAlerts()).toHaveLength(1);
  });
});

describe('later weights', () => {
  test('another low weight updates the figures of the acknowledged alert', () => {
    const harness = new HealthHarness({ 1: 4, 10: 3.8 });
    harness.acknowledgeAlerts();

    harness.saveWeight(20, 3.7);

    expect(harness.listAlerts()).toMatchObject([
      {
        id: ALERT_ID,
        state: 'acknowledged',
        findingDate: '2027-03-20',
        figures: { weightKg: 3.7 },
      },
    ]);
  });

  test('the first weight that is not low resolves the alert', () => {
    expect(new HealthHarness({ 1: 4, 10: 3.8, 20: 3.9, 25: 4 }).listAlerts()).toMatchObject([
      { state: 'resolved', resolvedBy: 'recovery', resolvedDate: '2027-03-20' },
    ]);
  });

  test('a low weight after a recovery raises a second alert', () => {
    expect(new HealthHarness({ 1: 4, 10: 3.8, 20: 3.9, 25: 3.7 }).listAlerts()).toMatchObject([
      { id: ALERT_ID, state: 'resolved' },
      { id: 'pet-1:2027-03-25:weight_loss', state: 'new' },
    ]);
  });
});

describe('corrections of an acknowledged alert’s weights', () => {
  let harness;

  beforeEach(() => {
    harness = new HealthHarness({ 1: 4, 10: 3.8 });
    harness.acknowledgeAlerts();
  });

  test.each([
    ['low weight', 10],
    ['peak', 1],
  ])('a corrected %s deletes the alert', (_description, day) => {
    harness.saveWeight(day, 3.9);

    expect(harness.listAlerts()).toEqual([]);
  });

  test('deleting the low weight deletes the alert', () => {
    harness.deleteWeight('weight-10');

    expect(harness.listAlerts()).toEqual([]);
  });

  test('a backdated low weight keeps the id and state', () => {
    harness.saveWeight(5, 3.8);

    expect(harness.listAlerts()).toMatchObject([
      { id: ALERT_ID, state: 'acknowledged', raisedDate: '2027-03-05' },
    ]);
  });

  test('deleting the first of two low weights keeps the id and state', () => {
    harness.saveWeight(20, 3.7);

    harness.deleteWeight('weight-10');

    expect(harness.listAlerts()).toMatchObject([
      { id: ALERT_ID, state: 'acknowledged', raisedDate: '2027-03-20' },
    ]);
  });

  test('moving the only low weight to another month keeps the id and state', () => {
    harness.saveWeight(40, 3.8, 'weight-10');

    expect(harness.listAlerts()).toMatchObject([
      { id: ALERT_ID, state: 'acknowledged', raisedDate: '2027-04-09' },
    ]);
  });

  test('a normal weight between two low ones leaves the id and state with the later one', () => {
    harness.saveWeight(20, 3.7);

    harness.saveWeight(15, 3.9);

    expect(harness.listAlerts()).toMatchObject([
      { id: `${ALERT_ID}:2`, state: 'resolved', resolvedDate: '2027-03-15' },
      { id: ALERT_ID, state: 'acknowledged', raisedDate: '2027-03-20' },
    ]);
  });

  test('deleting the recovery makes the alert new', () => {
    harness.saveWeight(20, 3.9);

    harness.deleteWeight('weight-20');

    expect(harness.listAlerts()).toMatchObject([{ id: ALERT_ID, state: 'new' }]);
    expect(harness.listAlerts()[0]).not.toHaveProperty('resolvedDate');
  });
});

test('a backdated peak raises an alert for a later weight', () => {
  const harness = new HealthHarness({ 10: 3.8 });

  harness.saveWeight(1, 4);

  expect(harness.listAlerts()).toMatchObject([{ id: ALERT_ID, state: 'new' }]);
});

describe('after the owner resolves the alert', () => {
  let harness;

  beforeEach(() => {
    harness = new HealthHarness({ 1: 4, 10: 3.7 });
    harness.resolveAlerts();
  });

  test('a later low weight raises a second alert', () => {
    harness.saveWeight(11, 3.7);

    expect(harness.listAlerts()).toMatchObject([{ resolvedBy: 'owner' }, { state: 'new' }]);
  });

  test.each([
    ['saving the same weight again', 10, 3.7],
    ['a higher weight on the same date', 10, 3.75],
    ['a backdated low weight', 5, 3.6],
    ['a later normal weight', 20, 4],
  ])('%s leaves it resolved', (_description, day, weightKg) => {
    harness.saveWeight(day, weightKg);

    expect(harness.listAlerts()).toMatchObject([{ id: ALERT_ID, resolvedBy: 'owner' }]);
  });

  test('a lower weight on the same date makes it new', () => {
    harness.saveWeight(10, 3.5);

    expect(harness.listAlerts()).toMatchObject([{ id: ALERT_ID, state: 'new' }]);
  });
});

describe('two weights on one date', () => {
  test('a normal second weight deletes the alert of the first', () => {
    const harness = new HealthHarness({ 1: 4, 10: 3.7 });

    harness.saveWeight(10, 3.95, 'second');

    expect(harness.listAlerts()).toEqual([]);
  });

  test('a low second weight replaces the figures of the first', () => {
    const harness = new HealthHarness({ 1: 4, 10: 3.7 });

    harness.saveWeight(10, 3.75, 'second');

    expect(harness.listAlerts()).toMatchObject([{ figures: { weightKg: 3.75 } }]);
  });

  test('the first is not the peak of the second', () => {
    const harness = new HealthHarness({ 10: 4 });

    harness.saveWeight(10, 3.5, 'second');

    expect(harness.listAlerts()).toEqual([]);
  });
});
