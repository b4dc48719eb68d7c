import { z } from 'zod';

import type { Species } from './pet';
import { baseRecordSchema, calendarDateSchema, noteSchema } from './record';

const GENERAL_URGENT_SIGNS = [
  'labored_breathing',
  'pale_gums',
  'collapse_or_seizure',
  'cannot_use_legs',
  'cannot_urinate',
  'bleeding',
  'severe_pain',
  'suspected_poison',
] as const;

/** Each means "call a vet now", whatever the check-in scores. */
export const URGENT_SIGNS = [
  ...GENERAL_URGENT_SIGNS,
  'bloat',
  'severe_vomiting_or_diarrhea',
  'open_mouth_breathing',
  'no_food_for_a_day',
  'sudden_blindness',
  'gut_stasis',
  'head_tilt',
  'maggots',
  'watery_diarrhea',
  'listless_and_cold',
] as const;

export const ROUTINE_SIGNS = [
  'vomiting',
  'loose_stool',
  'constipation',
  'coughing',
  'sneezing',
  'increased_thirst',
  'incontinence',
  'limping',
  'lethargy',
  'hiding',
  'restless_nights',
  'confusion',
  'itching',
  'drooling',
  'runny_eyes',
] as const;

export const signSchema = z.enum([...URGENT_SIGNS, ...ROUTINE_SIGNS]);

export type UrgentSign = (typeof URGENT_SIGNS)[number];
export type Sign = z.infer<typeof signSchema>;

export const SIGNS_BY_SPECIES: Record<Species, Sign[]> = {
  dog: [
    ...GENERAL_URGENT_SIGNS,
    'bloat',
    'severe_vomiting_or_diarrhea',
    'vomiting',
    'loose_stool',
    'coughing',
    'increased_thirst',
    'incontinence',
    'limping',
    'lethargy',
    'restless_nights',
    'confusion',
    'itching',
  ],
  cat: [
    ...GENERAL_URGENT_SIGNS,
    'open_mouth_breathing',
    'no_food_for_a_day',
    'sudden_blindness',
    'severe_vomiting_or_diarrhea',
    'vomiting',
    'loose_stool',
    'constipation',
    'increased_thirst',
    'incontinence',
    'hiding',
    'lethargy',
    'restless_nights',
    'drooling',
    'sneezing',
  ],
  rabbit: [
    'gut_stasis',
    ...GENERAL_URGENT_SIGNS,
    'head_tilt',
    'maggots',
    'watery_diarrhea',
    'listless_and_cold',
    'sneezing',
    'runny_eyes',
    'drooling',
    'increased_thirst',
    'incontinence',
    'limping',
    'itching',
  ],
  other: [
    ...GENERAL_URGENT_SIGNS,
    'loose_stool',
    'sneezing',
    'runny_eyes',
    'increased_thirst',
    'limping',
    'lethargy',
    'hiding',
    'itching',
  ],
};

export const symptomSchema = baseRecordSchema.extend({
  petId: z.string(),
  date: calendarDateSchema,
  /** Absent for a symptom that `note` alone describes. */
  sign: signSchema.optional(),
  note: noteSchema.optional(),
});

export type Symptom = z.infer<typeof symptomSchema>;
