import { z } from 'zod';

import { MAX_WEIGHT_KG, type Species } from '@/data/pet';
import type { WeightEntry } from '@/data/weight';
import type { Localization } from '@/lib/i18n/localization';
import { convertFromKg, convertToKg } from '@/lib/rules/weights';

import { createPositiveNumberSchema } from './field-schemas';

type WeightFormOutput = Pick<WeightEntry, 'date' | 'weightKg'>;

export function formatWeightInput(
  weightKg: number | undefined,
  { formatNumber, weightUnit }: Localization,
): string {
  return weightKg === undefined ? '' : formatNumber(convertFromKg(weightKg, weightUnit));
}

/** Reads a weight in the owner's unit, which may follow the number, and returns kilograms. */
export function createWeightSchema(
  species: Species,
  localization: Localization,
): z.ZodType<number | undefined, string> {
  const { t, weightUnit: unit } = localization;
  const max = Math.floor(convertFromKg(MAX_WEIGHT_KG[species], unit));
  return z
    .string()
    .transform((text) => text.replace(new RegExp(`${unit}s?\\s*$`, 'i'), ''))
    .pipe(createPositiveNumberSchema(localization))
    .transform((weight) => weight && convertToKg(weight, unit))
    .refine(
      (weightKg = 0) => weightKg <= MAX_WEIGHT_KG[species],
      t('petEditor.weightTooHigh', { max, unit }),
    );
}

export function createWeightFormSchema(
  species: Species,
  localization: Localization,
): z.ZodType<WeightFormOutput, Record<keyof WeightFormOutput, string>> {
  return z.object({
    date: z.string(),
    weightKg: createWeightSchema(species, localization).pipe(
      z.number(localization.t('weights.required')),
    ),
  });
}
