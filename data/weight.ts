import { z } from 'zod';

import { baseRecordSchema, calendarDateSchema } from './record';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const weightEntrySchema = baseRecordSchema.extend({
  petId: z.string(),
  date: calendarDateSchema,
  weightKg: z.number().positive(),
});

export type WeightEntry = z.infer<typeof weightEntrySchema>;
