import type { Scores } from '@/data/check-in';
import type { PetInput } from '@/data/pet';
import type { Symptom } from '@/data/symptom';

import {
  BISCUIT_THERAPIES,
  CLOVER_THERAPIES,
  type DemoTherapy,
  MISO_THERAPIES,
} from './demo-therapies';

export type DemoPet = {
  profile: Omit<PetInput, 'birthDate'>;
  ageDays: number;
  therapies: DemoTherapy[];
  /** Oldest first. Scores are interpolated between them. */
  keyframes: { daysAgo: number; scores: Scores }[];
  skippedDaysAgo: number[];
  weightsByDaysAgo: Record<number, number>;
  symptomsByDaysAgo: Record<number, Pick<Symptom, 'sign' | 'note'>>;
  notesByDaysAgo: Record<number, string>;
};

/** `values` is in check-in order. */
function createKeyframe(daysAgo: number, values: number[]): DemoPet['keyframes'][number] {
  const [appetite, hydration, hygiene, happiness, mobility, goodDays, comfort] = values;
  return {
    daysAgo,
    scores: { appetite, hydration, hygiene, happiness, mobility, goodDays, comfort },
  };
}

const DEMO_VET = {
  vetName: 'Example Animal Clinic',
  vetPhone: '+1 202 555 0142',
  vetEmail: 'clinic@example.com',
  emergencyPhone: '+1 202 555 0199',
};

/** An arthritic dog that is improving. */
export const BISCUIT: DemoPet = {
  profile: {
    name: 'Biscuit',
    species: 'dog',
    breed: 'Beagle',
    conditions: 'Arthritis in both hips. Mild heart murmur.',
    favoriteThings: ['The park', 'Belly rubs', 'Carrots'],
    ...DEMO_VET,
  },
  ageDays: 4815,
  therapies: BISCUIT_THERAPIES,
  keyframes: [
    createKeyframe(120, [8, 8, 8, 7, 5, 7, 6]),
    createKeyframe(32, [8, 8, 8, 7, 4, 6, 5]),
    createKeyframe(19, [7, 8, 7, 6, 3, 5, 4]),
    createKeyframe(9, [8, 8, 8, 8, 5, 7, 6]),
    createKeyframe(0, [9, 8, 8, 9, 5, 8, 7]),
  ],
  skippedDaysAgo: [12, 41, 42, 77],
  weightsByDaysAgo: { 115: 12.9, 88: 12.8, 57: 12.9, 29: 12.7, 15: 12.5, 3: 12.4 },
  symptomsByDaysAgo: {
    21: { sign: 'limping', note: 'Left hind leg, after the walk' },
    3: { sign: 'vomiting' },
  },
  notesByDaysAgo: {
    2: 'Trotted all the way to the park gate.',
    20: 'Needed lifting into the car.',
    55: 'Slow on the stairs in the morning.',
  },
};

/** A cat with kidney disease that is declining. It has no vet contact. */
export const MISO: DemoPet = {
  profile: {
    name: 'Miso',
    species: 'cat',
    breed: 'Siamese',
    conditions: 'Chronic kidney disease, stage 3.',
    favoriteThings: ['The sunny windowsill', 'Being brushed'],
  },
  ageDays: 5990,
  therapies: MISO_THERAPIES,
  keyframes: [
    createKeyframe(120, [8, 7, 8, 8, 7, 8, 8]),
    createKeyframe(16, [7, 6, 7, 6, 6, 6, 7]),
    createKeyframe(3, [4, 4, 5, 5, 6, 5, 6]),
    createKeyframe(0, [3, 4, 5, 5, 6, 4, 6]),
  ],
  skippedDaysAgo: [23, 58, 90],
  weightsByDaysAgo: { 118: 3.6, 90: 3.55, 62: 3.5, 34: 3.45, 16: 3.35, 2: 3.2 },
  symptomsByDaysAgo: {
    64: { sign: 'increased_thirst' },
    8: { sign: 'hiding' },
    4: { sign: 'vomiting' },
  },
  notesByDaysAgo: { 1: 'Only licked the gravy.', 9: 'Slept in the wardrobe most of the day.' },
};

/** A steady rabbit that has no check-in yet today. */
export const CLOVER: DemoPet = {
  profile: { name: 'Clover', species: 'rabbit', breed: 'Holland Lop', ...DEMO_VET },
  ageDays: 3400,
  therapies: CLOVER_THERAPIES,
  keyframes: [createKeyframe(120, [8, 7, 6, 7, 5, 7, 7]), createKeyframe(1, [8, 7, 6, 7, 5, 7, 7])],
  skippedDaysAgo: [6, 33, 34, 35],
  weightsByDaysAgo: { 100: 1.86, 50: 1.84, 7: 1.85 },
  symptomsByDaysAgo: {},
  notesByDaysAgo: { 4: 'Flopped in the sun after breakfast.' },
};
