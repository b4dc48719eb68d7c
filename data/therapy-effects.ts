import { z } from 'zod';

import { baseRecordSchema, calendarDateSchema, noteSchema } from './record';

export const MAX_RATING = 5;

export const SIDE_EFFECT_SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export type SideEffectSeverity = (typeof SIDE_EFFECT_SEVERITIES)[number];

export const effectRatingSchema = baseRecordSchema.extend({
  therapyId: z.string(),
  date: calendarDateSchema,
  rating: z.int().min(1).max(MAX_RATING),
  note: noteSchema.optional(),
});

export const sideEffectSchema = baseRecordSchema.extend({
  therapyId: z.string(),
  date: calendarDateSchema,
  description: noteSchema.min(1),
  severity: z.enum(SIDE_EFFECT_SEVERITIES),
});

export type EffectRating = z.infer<typeof effectRatingSchema>;
export type SideEffect = z.infer<typeof sideEffectSchema>;
