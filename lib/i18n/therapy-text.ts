import type { TFunction } from 'i18next';

import {
  type Dosage,
  type DoseQuantity,
  type Regimen,
  type Schedule,
  type Therapy,
  TRANSLATED_DOSE_UNITS,
} from '@/data/therapy';
import { type DoseSummary, getAdherencePercent } from '@/lib/rules/doses/adherence';
import { getLocalDateTime, type ZonedTime } from '@/lib/rules/time/wall-clock';

import { formatShortDate } from './date-text';
import { joinDetails } from './join-details';
import type { Localization } from './localization';

export const DOSE_FRACTION_DIGITS = 6;

/** Shown in place of a figure when there is nothing to count. */
export const NO_VALUE = '–';

/** Full-size digits, because the single characters for a half and a quarter look alike in Poppins. */
const TABLET_FRACTIONS: Record<number, string | undefined> = {
  0.25: '1/4',
  0.5: '1/2',
  0.75: '3/4',
};

export function formatDoseUnit({ doseAmount, doseUnit }: DoseQuantity, t: TFunction): string {
  const unitKey = TRANSLATED_DOSE_UNITS.find((key) => key === doseUnit);
  return unitKey ? t(`doseUnits.${unitKey}`, { count: doseAmount }) : doseUnit;
}

/** The key of the unit that `text` names in the current language, or `text` itself. */
export function parseDoseUnit(text: string, t: TFunction): string {
  const unitKey = TRANSLATED_DOSE_UNITS.find((key) =>
    [1, 2].some((count) => t(`doseUnits.${key}`, { count }).toLowerCase() === text.toLowerCase()),
  );
  return unitKey ?? text;
}

/** "100 mg", "2 tablets" or "1/2 tablet". */
export function formatDoseQuantity(
  quantity: DoseQuantity,
  { t, formatNumber }: Localization,
): string {
  const { doseAmount, doseUnit } = quantity;
  const fraction = doseUnit === 'tablet' ? TABLET_FRACTIONS[doseAmount] : undefined;
  if (fraction) return `${fraction} ${t('doseUnits.tablet', { count: 1 })}`;
  return `${formatNumber(doseAmount, DOSE_FRACTION_DIGITS)} ${formatDoseUnit(quantity, t)}`;
}

/** "every 8 hours". */
export function formatFrequency({ frequencyType, frequencyN = 1 }: Schedule, t: TFunction): string {
  return t(`frequencies.${frequencyType}`, { count: frequencyN });
}

/** "100 mg · every 8 hours". */
export function formatRegimen(regimen: Regimen, localization: Localization): string {
  return joinDetails([
    formatDoseQuantity(regimen, localization),
    formatFrequency(regimen, localization.t),
  ]);
}

/** "5 mg twice daily, at 8:00 AM and 8:00 PM". */
export function formatRegimenSentence(
  regimen: DoseQuantity & Schedule,
  localization: Localization,
): string {
  const { t, formatTime } = localization;
  const [firstTime, secondTime] = regimen.reminderTimes.map(formatTime);
  const variant =
    (['noTime', 'oneTime', 'twoTimes'] as const)[regimen.reminderTimes.length] ?? 'noTime';
  return t(`regimenSentence.${variant}`, {
    quantity: formatDoseQuantity(regimen, localization),
    frequency: formatFrequency(regimen, t),
    firstTime,
    secondTime,
  });
}

/** "Since Mar 2", "Starts Apr 1" or "Jan 8 – Feb 14". */
export function formatTherapyPeriod(
  { startDate, endDate }: Pick<Therapy, 'startDate' | 'endDate'>,
  today: string,
  localization: Localization,
): string {
  const date = formatShortDate(startDate, today, localization);
  if (endDate) return `${date} – ${formatShortDate(endDate, today, localization)}`;
  return localization.t(startDate > today ? 'therapies.starts' : 'therapies.since', { date });
}

export function formatAdherence(summary: DoseSummary, { formatPercent }: Localization): string {
  const percent = getAdherencePercent(summary);
  return percent === null ? NO_VALUE : formatPercent(percent);
}

export function formatDoseCost(
  { costPerDoseMinor }: Dosage,
  currency: string,
  { t, formatMoney }: Localization,
): string | undefined {
  if (costPerDoseMinor === undefined) return undefined;
  return t('therapies.costPerDose', { cost: formatMoney(costPerDoseMinor, currency) });
}

/** Names the regimen's time zone while its clock differs from the phone's. */
export function formatTimeZoneNote(
  regimen: Regimen,
  { nowMs, timeZone }: ZonedTime,
  t: TFunction,
): string | undefined {
  if (getLocalDateTime(nowMs, regimen.timeZone) === getLocalDateTime(nowMs, timeZone))
    return undefined;
  return t('timeZone.note', { city: regimen.timeZone.replace(/.*\//, '').replace(/_/g, ' ') });
}
