import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

import type { Alert } from '@/data/alert';
import type { MonthlyPartitions } from '@/data/record';
import { getSeverityRank, isOpenAlert } from '@/lib/rules/alerts/alert-records';

import type { RootState } from '../root-reducer';
import { createPartitionReader } from './partitions';
import { selectPet } from './pets';

const listOpenAlerts = createPartitionReader<Alert>((alerts) => alerts.filter(isOpenAlert));

const listResolvedAlerts = createPartitionReader<Alert>((alerts) =>
  alerts.filter((alert) => !isOpenAlert(alert)),
);

function selectPartitions(state: RootState, petId: string): MonthlyPartitions<Alert> | undefined {
  return state.alerts[petId];
}

function selectLivingPetPartitions(
  state: RootState,
  petId: string,
): MonthlyPartitions<Alert> | undefined {
  return selectPet(state, petId)?.deceasedDate ? undefined : state.alerts[petId];
}

/** Every alert in any state, for the history and reports. */
export const selectAlerts = createSelector(
  [selectPartitions],
  createPartitionReader<Alert>((alerts) => alerts),
);

/** New and acknowledged alerts, most severe first, then newest first. None after a pet has died. */
export const selectOpenAlerts = createSelector([selectLivingPetPartitions], (partitions) =>
  orderBy(listOpenAlerts(partitions), [getSeverityRank, 'findingDate'], ['desc', 'desc']),
);

export const selectResolvedAlerts = createSelector([selectPartitions], (partitions) =>
  orderBy(listResolvedAlerts(partitions), ['resolvedDate', 'findingDate'], ['desc', 'desc']),
);

export function selectUnreadAlertCount(state: RootState, petId: string): number {
  return selectOpenAlerts(state, petId).filter((alert) => alert.state === 'new').length;
}

export function selectHasConsultVetAlert(state: RootState, petId: string): boolean {
  return selectOpenAlerts(state, petId).some((alert) => alert.severity === 'consult_vet');
}

export function selectHasConsultVetAlertOn(state: RootState, petId: string, date: string): boolean {
  return selectOpenAlerts(state, petId).some(
    ({ severity, findingDate }) => severity === 'consult_vet' && findingDate === date,
  );
}
