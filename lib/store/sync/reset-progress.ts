import { getLocationKey, listLocatedRecords } from '@/lib/storage/located-records';

import { selectIsSyncEnabled } from '../selectors/sync';
import type { AppThunk } from '../types';
import { keysEnqueued, sinceTokenChanged } from './slices';

/** Makes the next cycle register, pull every record and push every record. */
export function resetSyncProgress(): AppThunk {
  return (dispatch, getState) => {
    if (!selectIsSyncEnabled(getState())) return;
    dispatch(keysEnqueued(listLocatedRecords(getState()).map(getLocationKey)));
    dispatch(sinceTokenChanged(undefined));
  };
}
