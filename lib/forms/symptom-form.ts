import { z } from 'zod';

import { type Sign, signSchema, type Symptom } from '@/data/symptom';
import type { Localization } from '@/lib/i18n/localization';

import { createNoteSchema } from './field-schemas';

type SymptomFormValues = { signs: Sign[]; note: string; date: string };
export type SymptomFormOutput = { signs: Sign[]; note?: string; date: string };

export function getSymptomFormValues(
  symptom: Symptom | undefined,
  today: string,
): SymptomFormValues {
  return {
    signs: symptom?.sign ? [symptom.sign] : [],
    note: symptom?.note ?? '',
    date: symptom?.date ?? today,
  };
}

export function createSymptomFormSchema(
  localization: Localization,
): z.ZodType<SymptomFormOutput, SymptomFormValues> {
  return z
    .object({ signs: z.array(signSchema), note: createNoteSchema(localization), date: z.string() })
    .refine(({ signs, note }) => signs.length > 0 || note !== undefined, {
      path: ['note'],
      message: localization.t('symptoms.required'),
    });
}
