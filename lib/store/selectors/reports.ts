import { createSelector } from '@reduxjs/toolkit';
import min from 'lodash/min';

import type { Pet } from '@/data/pet';
import type { DateRange } from '@/data/record';
import { isAlertInRange, isTherapyInRange, type PetRecords } from '@/lib/reports/report';
import type { RangePreset } from '@/lib/reports/report-range';
import { getLastLivingDate } from '@/lib/rules/age';
import { getAdherenceLogRange } from '@/lib/rules/doses/adherent-dates';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { getTrailingRange } from '@/lib/rules/time/calendar-date';

import type { RootState } from '../root-reducer';
import { selectAlerts } from './alerts';
import { selectCheckIns } from './check-ins';
import { selectSymptoms, selectWeights } from './health';
import { listLogsOfMonths } from './recent-doses';
import {
  selectEffectiveTherapies,
  selectEffectRatings,
  selectPetTherapies,
  selectSideEffects,
} from './therapies';

/** Ends today, or on the day that the pet died. */
export function selectPresetRange(
  state: RootState,
  pet: Pet,
  preset: RangePreset,
  today: string,
): DateRange {
  const endDate = getLastLivingDate(pet, today);
  if (preset !== 'all') return getTrailingRange(endDate, preset);

  const firstDates = [
    selectCheckIns(state, pet.id).at(0)?.date,
    selectWeights(state, pet.id).at(0)?.date,
    selectSymptoms(state, pet.id).at(0)?.date,
    ...selectPetTherapies(state, pet.id).map(({ startDate }) => startDate),
  ];
  return { startDate: min([endDate, ...firstDates]) ?? endDate, endDate };
}

/** Depends on neither the clock nor the dose logs. */
export const selectReportCounts = createSelector(
  [
    (state: RootState, pet: Pet) => selectEffectiveTherapies(state, pet.id),
    (state: RootState, pet: Pet) => selectAlerts(state, pet.id),
    (_state: RootState, _pet: Pet, range: DateRange) => range,
  ],
  (therapies, alerts, range) => ({
    therapyCount: therapies.filter((therapy) => isTherapyInRange(therapy, range)).length,
    alertCount: alerts.filter((alert) => isAlertInRange(alert, range)).length,
  }),
);

/** A pet's therapies, with only the months of dose logs that an export of `range` depends on. */
export function selectExportHistories(
  state: RootState,
  petId: string,
  range: DateRange,
): TherapyHistory[] {
  return selectEffectiveTherapies(state, petId).map((therapy) => ({
    therapy,
    logs: listLogsOfMonths(state.doseLogs[therapy.id], getAdherenceLogRange(therapy, range)),
  }));
}

/** Not memoized: it is read once per export. */
export function selectPetRecords(state: RootState, pet: Pet, range: DateRange): PetRecords {
  return {
    pet,
    checkIns: selectCheckIns(state, pet.id),
    weights: selectWeights(state, pet.id),
    symptoms: selectSymptoms(state, pet.id),
    alerts: selectAlerts(state, pet.id),
    therapies: selectExportHistories(state, pet.id, range).map((history) => ({
      ...history,
      ratings: selectEffectRatings(state, history.therapy.id),
      sideEffects: selectSideEffects(state, history.therapy.id),
    })),
  };
}
