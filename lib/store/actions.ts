import { createAction } from '@reduxjs/toolkit';

import type { Alert } from '@/data/alert';
import type { CheckIn } from '@/data/check-in';
import type { DoseLog } from '@/data/dose-log';
import type { Pet } from '@/data/pet';
import type { BaseRecord, Tombstone } from '@/data/record';
import type { Symptom } from '@/data/symptom';
import type { Therapy } from '@/data/therapy';
import type { EffectRating, SideEffect } from '@/data/therapy-effects';
import type { WeightEntry } from '@/data/weight';

export type PartitionWrite<T extends BaseRecord> = {
  ownerId: string;
  month: string;
  record: T | Tombstone;
};

/** Records and tombstones to insert or replace, by table. */
export type RecordWrites = {
  pets?: (Pet | Tombstone)[];
  checkIns?: PartitionWrite<CheckIn>[];
  weights?: PartitionWrite<WeightEntry>[];
  symptoms?: PartitionWrite<Symptom>[];
  alerts?: PartitionWrite<Alert>[];
  therapies?: (Therapy | Tombstone)[];
  doseLogs?: PartitionWrite<DoseLog>[];
  effectRatings?: PartitionWrite<EffectRating>[];
  sideEffects?: PartitionWrite<SideEffect>[];
};

/** Only `local` writes are queued for sync. */
export type WriteOrigin = 'local' | 'sync';

/** The only action that changes a record. Thunks compute the writes; reducers only store them. */
export const recordsWritten = createAction(
  'records/written',
  (writes: RecordWrites, origin: WriteOrigin = 'local') => ({ payload: writes, meta: { origin } }),
);

export const allDataDeleted = createAction('records/allDeleted');
