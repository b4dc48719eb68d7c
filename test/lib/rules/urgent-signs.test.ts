import { SIGNS_BY_SPECIES } from '@/data/symptom';

import { HealthHarness } from './alerts/health-harness';

const GENERAL_SIGNS = [
  'labored_breathing',
  'pale_gums',
  'collapse_or_seizure',
  'cannot_use_legs',
  'cannot_urinate',
  'bleeding',
  'severe_pain',
  'suspected_poison',
];

let harness;

beforeEach(() => {
  harness = new HealthHarness();
});

test.each([
  ['dog', ['bloat', 'severe_vomiting_or_diarrhea']],
  [
    'cat',
    [
      'open_mouth_breathing',
      'no_food_for_a_day',
      'sudden_blindness',
      'severe_vomiting_or_diarrhea',
    ],
  ],
  ['rabbit', ['gut_stasis', 'head_tilt', 'maggots', 'watery_diarrhea', 'listless_and_cold']],
  ['other', []],
])(
  'of the signs offered for species %s, exactly the urgent ones raise an alert',
  (species, speciesSigns) => {
    for (const sign of SIGNS_BY_SPECIES[species]) harness.saveSymptom(10, sign, sign);

    const categories = harness.listAlerts().map(({ category }) => category);
    expect(categories.sort()).toEqual([...GENERAL_SIGNS, ...speciesSigns].sort());
  },
);

test('free text raises no alert', () => {
  harness.saveSymptom(10, undefined);

  expect(harness.listAlerts()).toEqual([]);
});

describe('an urgent sign’s alert', () => {
  const ALERT_ID = 'pet-1:2027-03-10:consult_vet:bleeding:symptom-1';

  beforeEach(() => {
    harness.saveSymptom(10, 'bleeding');
  });

  test('has the highest severity without a check-in', () => {
    expect(harness.listAlerts()).toMatchObject([
      { id: ALERT_ID, rule: 'consult_vet', severity: 'consult_vet', state: 'new' },
    ]);
  });

  test('does not suppress a repeat of the sign on the same date', () => {
    harness.resolveAlerts();

    harness.saveSymptom(10, 'bleeding', 'symptom-2');

    expect(harness.listAlerts()).toMatchObject([{ state: 'resolved' }, { state: 'new' }]);
  });

  test('keeps its id and state when the date is corrected', () => {
    harness.resolveAlerts();

    harness.saveSymptom(9, 'bleeding');

    expect(harness.listAlerts()).toMatchObject([
      { id: ALERT_ID, state: 'resolved', raisedDate: '2027-03-09' },
    ]);
  });

  test('is replaced when the symptom is corrected to another urgent sign', () => {
    harness.acknowledgeAlerts();

    harness.saveSymptom(10, 'pale_gums');

    expect(harness.listAlerts()).toMatchObject([{ category: 'pale_gums', state: 'new' }]);
  });

  test('is deleted when the symptom is corrected to a routine sign', () => {
    harness.saveSymptom(10, 'itching');

    expect(harness.listAlerts()).toEqual([]);
  });
});
