import type { FrequencyType, Regimen, TherapyKind } from '@/data/therapy';
import type { Localization } from '@/lib/i18n/localization';
import { DOSE_FRACTION_DIGITS, formatDoseUnit } from '@/lib/i18n/therapy-text';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { convertToMajorUnits } from '@/lib/rules/money';
import { getEditedRegimen } from '@/lib/rules/therapies/edited-regimen';
import { getCurrentRegimen } from '@/lib/rules/therapies/regimens';
import type { EditMode } from '@/lib/rules/therapies/therapy-edit';
import { addDays, getCalendarDate } from '@/lib/rules/time/calendar-date';
import { splitDateTime, type ZonedTime } from '@/lib/rules/time/wall-clock';

export type TherapyFormValues = {
  name: string;
  kind: TherapyKind;
  doseAmount: string;
  doseUnit: string;
  frequencyType: FrequencyType;
  frequencyN: string;
  firstTime: string;
  secondTime: string;
  startDate: string;
  endDate: string;
  changeDate: string;
  /** Empty until the owner chooses the first dose after a schedule change. */
  firstDoseDateTime: string;
  cost: string;
  costBasis: 'dose' | 'unit';
  correctsEarlierDoses: boolean;
};

export function getNewTherapyFormValues(today: string): TherapyFormValues {
  return {
    name: '',
    kind: 'medication',
    doseAmount: '',
    // No default: a unit that the owner overlooks would be a wrong dose.
    doseUnit: '',
    frequencyType: 'once_daily',
    frequencyN: '',
    firstTime: '08:00',
    secondTime: '20:00',
    startDate: today,
    endDate: '',
    changeDate: today,
    firstDoseDateTime: '',
    cost: '',
    costBasis: 'dose',
    correctsEarlierDoses: false,
  };
}

function getRegimenValues(
  regimen: Regimen,
  currency: string,
  { t, formatNumber }: Localization,
): Partial<TherapyFormValues> {
  const {
    doseAmount,
    doseUnit,
    costPerUnit,
    costPerDoseMinor,
    frequencyType,
    frequencyN,
    reminderTimes,
  } = regimen;
  const cost = costPerUnit ?? (costPerDoseMinor && convertToMajorUnits(costPerDoseMinor, currency));
  return {
    doseAmount: formatNumber(doseAmount, DOSE_FRACTION_DIGITS),
    doseUnit: formatDoseUnit({ doseAmount: 1, doseUnit }, t),
    cost: cost === undefined ? '' : formatNumber(cost, DOSE_FRACTION_DIGITS),
    costBasis: costPerUnit === undefined ? 'dose' : 'unit',
    frequencyType,
    frequencyN: frequencyN?.toString() ?? '',
    firstTime: reminderTimes[0] ?? splitDateTime(regimen.firstDoseDateTime).time,
    ...(reminderTimes[1] && { secondTime: reminderTimes[1] }),
  };
}

export function getTherapyFormValues(
  history: TherapyHistory,
  mode: EditMode,
  { nowMs, timeZone }: ZonedTime,
  localization: Localization,
): TherapyFormValues {
  const { name, kind, startDate, endDate = '', currency } = history.therapy;
  const today = getCalendarDate(nowMs, timeZone);
  // A new taper step follows the last planned one.
  const regimen =
    mode === 'step'
      ? getCurrentRegimen(history.therapy, Infinity)
      : getEditedRegimen(history, nowMs);
  return {
    ...getNewTherapyFormValues(today),
    ...getRegimenValues(regimen, currency, localization),
    name,
    kind,
    startDate,
    endDate: mode === 'restart' ? '' : endDate,
    changeDate:
      mode === 'step'
        ? addDays(regimen.effectiveDate > today ? regimen.effectiveDate : today, 1)
        : today,
  };
}
