import type { DoseLog } from '@/data/dose-log';
import type { Dosage, Schedule, Therapy } from '@/data/therapy';
import { getDoseTimestamp, type ScheduledDose } from '@/lib/rules/dose-schedule';
import { createScheduledDraft } from '@/lib/rules/doses/dose-log-drafts';
import { createTherapy, type TherapyEdit } from '@/lib/rules/therapies/therapy-edit';
import { getDayStartMs } from '@/lib/rules/time/wall-clock';
import type { AppStore } from '@/lib/store/create-app-store';
import { addTherapy } from '@/lib/store/thunks/therapies';

import { TEST_TIME, TEST_TIME_ZONE } from './test-services';

/** The fields of a `TherapyEdit`, flattened. */
export type TherapySeed = Partial<
  Dosage & Schedule & TherapyEdit['details'] & Omit<TherapyEdit, 'details' | 'dosage' | 'schedule'>
>;

/** The `scheduledAt` of the default 08:00 dose on the date of `TEST_TIME`. */
export const MORNING_DOSE_AT = '2027-03-19T07:00:00.000Z';

const DEFAULT_REMINDER_TIMES = {
  once_daily: ['08:00'],
  twice_daily: ['08:00', '20:00'],
  every_n_days: ['08:00'],
  every_n_hours: [],
  as_needed: [],
};

/** By default Prednisolone, 5 mg once daily at 08:00, from the date of `TEST_TIME`. */
export function createTherapyEdit({
  name = 'Prednisolone',
  kind = 'medication',
  startDate = TEST_TIME.slice(0, 10),
  endDate,
  currency = 'USD',
  doseAmount = 5,
  doseUnit = 'mg',
  costPerDoseMinor,
  costPerUnit,
  frequencyType = 'once_daily',
  frequencyN,
  reminderTimes = DEFAULT_REMINDER_TIMES[frequencyType],
  ...fields
}: TherapySeed = {}): TherapyEdit {
  return {
    mode: 'edit',
    details: { name, kind, startDate, endDate, currency },
    dosage: { doseAmount, doseUnit, costPerDoseMinor, costPerUnit },
    schedule: { frequencyType, frequencyN, reminderTimes },
    startTime: reminderTimes[0] ?? '08:00',
    changeDate: startDate,
    correctsEarlierDoses: false,
    ...fields,
  };
}

/** A therapy record that was entered at the start of its start date. */
export function createTestTherapy({
  id = 'therapy-1',
  petId = 'pet-1',
  timeZone = TEST_TIME_ZONE,
  ...seed
}: TherapySeed & { id?: string; petId?: string; timeZone?: string } = {}): Therapy {
  const edit = createTherapyEdit(seed);
  const nowMs = getDayStartMs(edit.details.startDate, timeZone);
  return createTherapy({ id, petId }, edit, { nowMs, timeZone });
}

/** By default `dose` was given at its scheduled time. */
export function createDoseLog(dose: ScheduledDose, fields: Partial<DoseLog> = {}): DoseLog {
  return {
    ...createScheduledDraft(dose, dose.timeMs, dose.timeMs),
    id: `${dose.therapyId}:${dose.timeMs}`,
    updatedAt: getDoseTimestamp(dose),
    ...fields,
  };
}

/** Adds a therapy at the store's current time. Returns the therapy's id. */
export function seedTherapy(store: AppStore, petId: string, seed: TherapySeed = {}): string {
  return store.dispatch(addTherapy(petId, createTherapyEdit(seed)));
}
