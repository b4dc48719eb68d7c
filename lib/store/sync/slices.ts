import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import difference from 'lodash/difference';
import union from 'lodash/union';

import {
  INITIAL_SKIPPED_RECORDS,
  INITIAL_SYNC_QUEUE,
  INITIAL_SYNC_STATE,
  type Pairing,
  type SkippedRecords,
} from '@/data/sync';
import type { SyncErrorCode } from '@/lib/sync/protocol';

import { allDataDeleted } from '../actions';

/** Every save rewrites the queue's row, so a longer queue is replaced by a full upload. */
const MAX_QUEUE_LENGTH = 80;

/** Keeps the row of skipped ids under 1 MB. */
const MAX_SKIPPED_ID_COUNT = 25_000;

/** `local_error` is a failure of this phone's storage, files or keychain. */
export type SyncFailure = SyncErrorCode | 'missing_credentials' | 'local_error';

type SyncActivity = {
  isRunning: boolean;
  /** The outcome of the last cycle. */
  failure?: SyncFailure;
  /** Incremented to make the scheduler start a cycle. */
  requestCount: number;
};

const INITIAL_ACTIVITY: SyncActivity = { isRunning: false, requestCount: 0 };

export const pairingStarted = createAction<Pairing>('sync/pairingStarted');
export const pairingEnded = createAction('sync/pairingEnded');

const isPairingChange = isAnyOf(pairingStarted, pairingEnded, allDataDeleted);

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATE,
  reducers: {
    sinceTokenChanged(sync, action: PayloadAction<string | undefined>) {
      sync.sinceToken = action.payload;
    },
    cycleSucceeded(sync, action: PayloadAction<string>) {
      sync.lastSyncedAt = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(pairingStarted, (_sync, { payload }) => ({ pairing: payload }));
    builder.addMatcher(isAnyOf(pairingEnded, allDataDeleted), () => INITIAL_SYNC_STATE);
  },
});

export const { sinceTokenChanged, cycleSucceeded } = syncSlice.actions;

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: INITIAL_SYNC_QUEUE,
  reducers: {
    keysEnqueued(queue, action: PayloadAction<string[]>) {
      queue.keys = union(queue.keys, action.payload);
      if (queue.keys.length > MAX_QUEUE_LENGTH) {
        queue.keys = [];
        queue.fullUpload = { cursor: '' };
      }
    },
    keysDequeued(queue, action: PayloadAction<string[]>) {
      queue.keys = difference(queue.keys, action.payload);
    },
    fullUploadAdvanced(queue, action: PayloadAction<string>) {
      queue.fullUpload = { cursor: action.payload };
    },
    fullUploadCompleted(queue) {
      delete queue.fullUpload;
    },
    mergeStarted(queue) {
      queue.incompleteMergeCount += 1;
    },
    mergesCompleted(queue, action: PayloadAction<number>) {
      queue.incompleteMergeCount -= action.payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isPairingChange, () => INITIAL_SYNC_QUEUE);
  },
});

export const {
  keysEnqueued,
  keysDequeued,
  fullUploadAdvanced,
  fullUploadCompleted,
  mergeStarted,
  mergesCompleted,
} = syncQueueSlice.actions;

export const skippedRecordsSlice = createSlice({
  name: 'skippedRecords',
  initialState: INITIAL_SKIPPED_RECORDS,
  reducers: {
    skippedRecordsChanged: (_skipped, { payload }: PayloadAction<SkippedRecords>) =>
      payload.ids.length === 0
        ? INITIAL_SKIPPED_RECORDS
        : { ...payload, ids: payload.ids.slice(-MAX_SKIPPED_ID_COUNT) },
  },
  extraReducers(builder) {
    builder.addMatcher(isPairingChange, () => INITIAL_SKIPPED_RECORDS);
  },
});

export const { skippedRecordsChanged } = skippedRecordsSlice.actions;

/** Unlike the slices above, this one is not stored. */
export const syncActivitySlice = createSlice({
  name: 'syncActivity',
  initialState: INITIAL_ACTIVITY,
  reducers: {
    syncRequested(activity) {
      activity.requestCount += 1;
    },
    cycleStarted(activity) {
      activity.isRunning = true;
    },
    cycleFailed(activity, action: PayloadAction<SyncFailure>) {
      activity.isRunning = false;
      activity.failure = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(cycleSucceeded, (activity) => {
      activity.isRunning = false;
      delete activity.failure;
    });
    builder.addCase(keysEnqueued, (activity) => {
      activity.requestCount += 1;
    });
    builder.addMatcher(isPairingChange, () => INITIAL_ACTIVITY);
  },
});

export const { syncRequested, cycleStarted, cycleFailed } = syncActivitySlice.actions;
