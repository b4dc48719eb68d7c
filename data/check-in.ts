import { z } from 'zod';

import { baseRecordSchema, calendarDateSchema, noteSchema } from './record';

/** In check-in order. Pain is scored as `comfort`, so that 10 is best in every measure. */
export const MEASURES = [
  'appetite',
  'hydration',
  'hygiene',
  'happiness',
  'mobility',
  'goodDays',
  'comfort',
] as const;
export type Measure = (typeof MEASURES)[number];
export type Scores = Record<Measure, number>;

export const SCORE_BANDS = ['good', 'fair', 'poor'] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

export const MAX_SCORE = 10;
export const MAX_TOTAL = MAX_SCORE * MEASURES.length;

export const measureSchema = z.enum(MEASURES);
export const scoreSchema = z.int().min(0).max(MAX_SCORE);

export const checkInSchema = baseRecordSchema.extend({
  petId: z.string(),
  date: calendarDateSchema,
  appetite: scoreSchema,
  hydration: scoreSchema,
  hygiene: scoreSchema,
  happiness: scoreSchema,
  mobility: scoreSchema,
  goodDays: scoreSchema,
  comfort: scoreSchema,
  total: z.int().min(0).max(MAX_TOTAL),
  /** The overall note. */
  notes: noteSchema.optional(),
  measureNotes: z.partialRecord(measureSchema, noteSchema).optional(),
});

export type CheckIn = z.infer<typeof checkInSchema>;
