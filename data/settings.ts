import { z } from 'zod';

export const LANGUAGES = ['en', 'de', 'es', 'it', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean(),
  /** Absent while the app follows the phone's language. */
  language: z.enum(LANGUAGES).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { isOnboardingComplete: false };
