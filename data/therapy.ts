import { z } from 'zod';

import { baseRecordSchema, calendarDateSchema, timeOfDaySchema, timestampSchema } from './record';

export const THERAPY_KINDS = ['medication', 'supplement', 'treatment'] as const;
export type TherapyKind = (typeof THERAPY_KINDS)[number];

export const FREQUENCY_TYPES = [
  'once_daily',
  'twice_daily',
  'as_needed',
  'every_n_hours',
  'every_n_days',
] as const;
export type FrequencyType = (typeof FREQUENCY_TYPES)[number];

export const MAX_FREQUENCY_N = { every_n_hours: 168, every_n_days: 365 };

/** Units that are stored by key and shown in the app's language. Any other unit is free text. */
export const TRANSLATED_DOSE_UNITS = ['tablet', 'capsule', 'drop', 'unit', 'session'] as const;

const dosageSchema = z.object({
  doseAmount: z.number().positive(),
  doseUnit: z.string().min(1),
  costPerDoseMinor: z.int().nonnegative().optional(),
  /** In major units, as typed. Present when the owner entered the cost per unit. */
  costPerUnit: z.number().nonnegative().optional(),
});

const scheduleSchema = z.object({
  frequencyType: z.enum(FREQUENCY_TYPES),
  frequencyN: z.int().min(1).max(MAX_FREQUENCY_N.every_n_days).optional(),
  /** Ascending. Empty for `every_n_hours` and `as_needed`. */
  reminderTimes: z.array(timeOfDaySchema),
});

const regimenSchema = z.object({
  ...dosageSchema.shape,
  ...scheduleSchema.shape,
  effectiveDate: calendarDateSchema,
  /** Present when the regimen starts during `effectiveDate` instead of at its midnight. */
  effectiveAt: timestampSchema.optional(),
  /** Present when the therapy was ended under this regimen. No dose is scheduled from then on. */
  stoppedAt: timestampSchema.optional(),
  timeZone: z.string().min(1),
  /** `YYYY-MM-DDTHH:mm` in `timeZone`. No dose precedes it, and every-N schedules step from it. */
  firstDoseDateTime: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/),
});

export const therapySchema = baseRecordSchema.extend({
  petId: z.string(),
  name: z.string().min(1),
  kind: z.enum(THERAPY_KINDS),
  startDate: calendarDateSchema,
  /** Inclusive. */
  endDate: calendarDateSchema.optional(),
  /** The ISO 4217 code of every cost of this therapy and its dose logs. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** Ascending by start. Each applies until the next one starts. */
  regimens: z.array(regimenSchema).min(1),
  /** True once the owner has answered whether the doses before `createdAt` were given. */
  isBackfillAnswered: z.boolean().optional(),
  createdAt: timestampSchema,
});

export type Dosage = z.infer<typeof dosageSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Regimen = z.infer<typeof regimenSchema>;
export type Therapy = z.infer<typeof therapySchema>;
export type DoseQuantity = Pick<Dosage, 'doseAmount' | 'doseUnit'>;
