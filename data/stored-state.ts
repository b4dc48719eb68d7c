import type { Alert } from './alert';
import type { CheckIn } from './check-in';
import type { DoseLog } from './dose-log';
import type { Pet } from './pet';
import type { PartitionedTable, RecordTable } from './record';
import type { Settings } from './settings';
import type { Symptom } from './symptom';
import type { SkippedRecords, SyncQueue, SyncState } from './sync';
import type { Therapy } from './therapy';
import type { EffectRating, SideEffect } from './therapy-effects';
import type { WeightEntry } from './weight';

/** The stored state that belongs to this phone. It is in neither a backup file nor the cloud copy. */
export type LocalState = {
  settings: Settings;
  sync: SyncState;
  syncQueue: SyncQueue;
  skippedRecords: SkippedRecords;
};

/** The part of the Redux state that is written to the phone's storage. */
export type StoredState = LocalState & {
  pets: RecordTable<Pet>;
  /** By pet id. */
  checkIns: PartitionedTable<CheckIn>;
  /** By pet id. */
  weights: PartitionedTable<WeightEntry>;
  /** By pet id. */
  symptoms: PartitionedTable<Symptom>;
  /** By pet id. */
  alerts: PartitionedTable<Alert>;
  therapies: RecordTable<Therapy>;
  /** By therapy id. */
  doseLogs: PartitionedTable<DoseLog>;
  /** By therapy id. */
  effectRatings: PartitionedTable<EffectRating>;
  /** By therapy id. */
  sideEffects: PartitionedTable<SideEffect>;
};
