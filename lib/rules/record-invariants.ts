// What the rules and screens assume about a record, beyond the field types of its schema.

import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import type { Alert } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { DoseLog } from '@/data/dose-log';
import { MAX_WEIGHT_KG, MIN_BIRTH_DATE, type Pet, PHOTO_URI_PATTERN } from '@/data/pet';
import { calendarDateSchema, RECORD_DATE_RANGE, timeOfDaySchema } from '@/data/record';
import type { FrequencyType, Regimen, Therapy } from '@/data/therapy';
import type { WeightEntry } from '@/data/weight';

import { getCheckInId } from './records';
import { calculateTotal } from './scores';
import { isIntervalFrequency } from './therapies/regimens';
import { isDateInRange } from './time/calendar-date';
import { getDayStartMs, splitDateTime } from './time/wall-clock';

/** In UTF-16 code units. No form accepts longer text. */
const MAX_TEXT_LENGTH = 32_000;

const LIFETIME_DATE_RANGE = { ...RECORD_DATE_RANGE, startDate: MIN_BIRTH_DATE };

const REMINDER_TIME_COUNTS: Record<FrequencyType, number> = {
  once_daily: 1,
  twice_daily: 2,
  every_n_days: 1,
  every_n_hours: 0,
  as_needed: 0,
};

/** `value` is a date, a timestamp or an absent optional field. */
function isSupportedDate(value: string | undefined): boolean {
  return value === undefined || isDateInRange(value.slice(0, 10), RECORD_DATE_RANGE);
}

function hasBoundedText(fields: object): boolean {
  return Object.values(fields)
    .flat()
    .every((value) => typeof value !== 'string' || value.length <= MAX_TEXT_LENGTH);
}

export function hasSupportedDate({ date }: { date: string }): boolean {
  return isSupportedDate(date);
}

export function isConsistentPet(pet: Pet): boolean {
  return (
    hasBoundedText(pet) &&
    (pet.deceasedDate === undefined || isDateInRange(pet.deceasedDate, LIFETIME_DATE_RANGE)) &&
    (pet.photoUri === undefined || PHOTO_URI_PATTERN.test(pet.photoUri))
  );
}

export function isConsistentCheckIn(checkIn: CheckIn): boolean {
  return (
    hasSupportedDate(checkIn) &&
    checkIn.id === getCheckInId(checkIn.petId, checkIn.date) &&
    checkIn.total === calculateTotal(checkIn)
  );
}

export function isConsistentWeight(entry: WeightEntry): boolean {
  // Rounded, because the maximum in pounds does not convert back exactly.
  return hasSupportedDate(entry) && Math.round(entry.weightKg) <= MAX_WEIGHT_KG.other;
}

export function isConsistentAlert(alert: Alert): boolean {
  const { raisedDate, findingDate, lastMetDate, resolvedDate, resolvedCheckIn } = alert;
  return [raisedDate, findingDate, lastMetDate, resolvedDate, resolvedCheckIn?.date].every(
    isSupportedDate,
  );
}

function isConsistentRegimen(regimen: Regimen): boolean {
  const { frequencyType, effectiveDate, effectiveAt, stoppedAt, timeZone } = regimen;
  const firstDose = splitDateTime(regimen.firstDoseDateTime);
  const isKnownTimeZone = !isError(attempt(getDayStartMs, effectiveDate, timeZone));
  return (
    isKnownTimeZone &&
    hasBoundedText(regimen) &&
    calendarDateSchema.safeParse(firstDose.date).success &&
    timeOfDaySchema.safeParse(firstDose.time).success &&
    [firstDose.date, effectiveDate, effectiveAt, stoppedAt].every(isSupportedDate) &&
    regimen.reminderTimes.length === REMINDER_TIME_COUNTS[frequencyType] &&
    (regimen.frequencyN !== undefined || !isIntervalFrequency(frequencyType))
  );
}

export function isConsistentTherapy(therapy: Therapy): boolean {
  const { startDate, endDate, createdAt, regimens } = therapy;
  return (
    hasBoundedText(therapy) &&
    [startDate, endDate, createdAt].every(isSupportedDate) &&
    regimens.every(isConsistentRegimen)
  );
}

export function isConsistentDoseLog(log: DoseLog): boolean {
  return (
    log.doseUnit.length <= MAX_TEXT_LENGTH &&
    [log.date, log.scheduledAt, log.givenAt, log.loggedAt].every(isSupportedDate)
  );
}
