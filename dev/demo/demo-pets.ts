import type { Scores } from '@/data/check-in';
import type { PetInput } from '@/data/pet';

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
};

/** An arthritic dog that is improving. */
export const BISCUIT: DemoPet = {
  profile: { name: 'Biscuit', species: 'dog', breed: 'Beagle', weightKg: 12.4, ...DEMO_VET },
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
  notesByDaysAgo: {
    2: 'Trotted all the way to the park gate.',
    20: 'Needed lifting into the car.',
    55: 'Slow on the stairs in the morning.',
  },
};

/** A cat with kidney disease that is declining. It has no vet contact. */
export const MISO: DemoPet = {
  profile: { name: 'Miso', species: 'cat', breed: 'Siamese', weightKg: 3.2 },
  ageDays: 5990,
  therapies: MISO_THERAPIES,
  keyframes: [
    createKeyframe(120, [8, 7, 8, 8, 7, 8, 8]),
    createKeyframe(16, [7, 6, 7, 6, 6, 6, 7]),
    createKeyframe(3, [4, 4, 5, 5, 6, 5, 6]),
    createKeyframe(0, [3, 4, 5, 5, 6, 4, 6]),
  ],
  skippedDaysAgo: [23, 58, 90],
  notesByDaysAgo: { 1: 'Only licked the gravy.', 9: 'Slept in the wardrobe most of the day.' },
};

/** A steady rabbit that has no check-in yet today. */
export const CLOVER: DemoPet = {
  profile: { name: 'Clover', species: 'rabbit', breed: 'Holland Lop', weightKg: 1.85, ...DEMO_VET },
  ageDays: 3400,
  therapies: CLOVER_THERAPIES,
  keyframes: [createKeyframe(120, [8, 7, 6, 7, 5, 7, 7]), createKeyframe(1, [8, 7, 6, 7, 5, 7, 7])],
  skippedDaysAgo: [6, 33, 34, 35],
  notesByDaysAgo: { 4: 'Flopped in the sun after breakfast.' },
};
