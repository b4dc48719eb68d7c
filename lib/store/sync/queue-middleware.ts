import type { Middleware } from '@reduxjs/toolkit';

import {
  getLocationKey,
  isOwnerRevival,
  type LocatedRecord,
  RECORD_TABLE_NAMES,
} from '@/lib/storage/located-records';

import { recordsWritten, type RecordWrites } from '../actions';
import type { RootState } from '../root-reducer';
import { keysEnqueued, mergeStarted } from './slices';
import { selectIsSyncEnabled } from '../selectors/sync';

function listWrittenRecords(writes: RecordWrites): LocatedRecord[] {
  return RECORD_TABLE_NAMES.flatMap((table) =>
    (writes[table] ?? []).map((write) =>
      'record' in write
        ? { ...write, table, id: write.record.id }
        : { table, id: write.id, record: write },
    ),
  );
}

/** Queues every local write while sync is on. */
export const syncQueueMiddleware: Middleware<object, RootState> =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const isLocalWrite = recordsWritten.match(action) && action.meta.origin === 'local';
    if (isLocalWrite && selectIsSyncEnabled(getState())) {
      const records = listWrittenRecords(action.payload);
      if (records.some((located) => isOwnerRevival(getState(), located))) dispatch(mergeStarted());
      dispatch(keysEnqueued(records.map(getLocationKey)));
    }
    return next(action);
  };
