import { z } from 'zod';

import { baseRecordSchema, calendarDateSchema, noteSchema, timestampSchema } from './record';

/** `missed` is derived from the clock and never stored. */
export const DOSE_LOG_STATUSES = ['given', 'late', 'skipped'] as const;
export type DoseLogStatus = (typeof DOSE_LOG_STATUSES)[number];

export const doseLogSchema = baseRecordSchema.extend({
  therapyId: z.string(),
  /** The date of the scheduled dose, or the local date on which an as-needed dose was given. */
  date: calendarDateSchema,
  /** Absent for an as-needed dose. */
  scheduledAt: timestampSchema.optional(),
  status: z.enum(DOSE_LOG_STATUSES),
  loggedAt: timestampSchema,
  /** Absent for a skipped dose. */
  givenAt: timestampSchema.optional(),
  doseAmount: z.number().positive(),
  doseUnit: z.string(),
  /** In the therapy's currency. It counts only while the status is `given` or `late`. */
  costMinor: z.int().nonnegative().optional(),
  note: noteSchema.optional(),
});

export type DoseLog = z.infer<typeof doseLogSchema>;
