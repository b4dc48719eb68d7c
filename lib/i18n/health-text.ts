import type { TFunction } from 'i18next';

import type { Symptom } from '@/data/symptom';
import { convertFromKg } from '@/lib/rules/weights';

import type { Localization } from './localization';

export function formatWeight(weightKg: number, { formatNumber, weightUnit }: Localization): string {
  return `${formatNumber(convertFromKg(weightKg, weightUnit))} ${weightUnit}`;
}

/** "−0.3 kg" or "+0.1 kg". */
export function formatWeightChange(
  changeKg: number,
  { formatSignedNumber, weightUnit }: Localization,
): string {
  return `${formatSignedNumber(convertFromKg(changeKg, weightUnit))} ${weightUnit}`;
}

/** A listed sign is the title and its note the detail. Free text is the title itself. */
export function formatSymptom(
  { sign, note = '' }: Symptom,
  t: TFunction,
): { title: string; detail?: string } {
  return sign ? { title: t(`signs.${sign}`), detail: note || undefined } : { title: note };
}
