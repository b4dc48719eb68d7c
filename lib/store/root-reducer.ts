import { combineReducers } from '@reduxjs/toolkit';

import type { Alert } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { Pet } from '@/data/pet';

import type { RecordWrites } from './actions';
import { settingsSlice } from './settings-slice';
import { storageSlice } from './storage-slice';
import { createPartitionedTableReducer, createTableReducer } from './table-reducers';

const getPetWrites = (writes: RecordWrites): RecordWrites['pets'] => writes.pets;

export const rootReducer = combineReducers({
  storage: storageSlice.reducer,
  settings: settingsSlice.reducer,
  pets: createTableReducer<Pet>(getPetWrites),
  checkIns: createPartitionedTableReducer<CheckIn>((writes) => writes.checkIns, getPetWrites),
  alerts: createPartitionedTableReducer<Alert>((writes) => writes.alerts, getPetWrites),
});

export type RootState = ReturnType<typeof rootReducer>;
