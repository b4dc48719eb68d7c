import { combineReducers } from '@reduxjs/toolkit';

import type { Alert } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { DoseLog } from '@/data/dose-log';
import type { Pet } from '@/data/pet';
import type { Symptom } from '@/data/symptom';
import type { Therapy } from '@/data/therapy';
import type { EffectRating, SideEffect } from '@/data/therapy-effects';
import type { WeightEntry } from '@/data/weight';

import type { RecordWrites } from './actions';
import { remindersSlice } from './reminders-slice';
import { settingsSlice } from './settings-slice';
import { storageSlice } from './storage-slice';
import { skippedRecordsSlice, syncActivitySlice, syncQueueSlice, syncSlice } from './sync/slices';
import { createPartitionedTableReducer, createTableReducer } from './table-reducers';

const getPetWrites = (writes: RecordWrites): RecordWrites['pets'] => writes.pets;
const getTherapyWrites = (writes: RecordWrites): RecordWrites['therapies'] => writes.therapies;

export const rootReducer = combineReducers({
  storage: storageSlice.reducer,
  reminders: remindersSlice.reducer,
  settings: settingsSlice.reducer,
  sync: syncSlice.reducer,
  syncQueue: syncQueueSlice.reducer,
  syncActivity: syncActivitySlice.reducer,
  skippedRecords: skippedRecordsSlice.reducer,
  pets: createTableReducer<Pet>(getPetWrites),
  checkIns: createPartitionedTableReducer<CheckIn>((writes) => writes.checkIns, getPetWrites),
  weights: createPartitionedTableReducer<WeightEntry>((writes) => writes.weights, getPetWrites),
  symptoms: createPartitionedTableReducer<Symptom>((writes) => writes.symptoms, getPetWrites),
  alerts: createPartitionedTableReducer<Alert>((writes) => writes.alerts, getPetWrites),
  therapies: createTableReducer<Therapy>(getTherapyWrites),
  doseLogs: createPartitionedTableReducer<DoseLog>((writes) => writes.doseLogs, getTherapyWrites),
  effectRatings: createPartitionedTableReducer<EffectRating>(
    (writes) => writes.effectRatings,
    getTherapyWrites,
  ),
  sideEffects: createPartitionedTableReducer<SideEffect>(
    (writes) => writes.sideEffects,
    getTherapyWrites,
  ),
});

export type RootState = ReturnType<typeof rootReducer>;
