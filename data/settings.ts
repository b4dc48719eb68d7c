import { z } from 'zod';

import { calendarDateSchema, timeOfDaySchema } from './record';
import { WEIGHT_UNITS } from './weight';

export const LANGUAGES = ['en', 'de', 'es', 'it', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean(),
  /** Absent while the app follows the phone's language. */
  language: z.enum(LANGUAGES).optional(),
  /** The currency of new costs. Absent while the app follows the phone's. */
  currency: z.string().optional(),
  /** Absent for kilograms. */
  weightUnit: z.enum(WEIGHT_UNITS).optional(),
  isProjectionHidden: z.boolean().optional(),
  lastBackupDate: calendarDateSchema.optional(),
  /** The time of the daily check-in reminder. Absent while that is off. */
  checkInReminder: timeOfDaySchema.optional(),
  hasOpenedExactAlarmSettings: z.boolean().optional(),
  /** The time zone in which the owner chose not to move dose times. */
  declinedTimeZone: z.string().optional(),
  lastNotificationResponseKey: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { isOnboardingComplete: false };
