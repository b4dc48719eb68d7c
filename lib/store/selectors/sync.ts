import type { Pairing } from '@/data/sync';
import { MINUTE_MS } from '@/lib/rules/time/durations';

import type { RootState } from '../root-reducer';
import type { SyncFailure } from '../sync/slices';

const MAX_SYNC_AGE_MS = 5 * MINUTE_MS;

const FAILURE_STATUSES = {
  unreachable: 'offline',
  storage_full: 'storage_full',
  unexpected_response: 'unexpected_response',
  group_deleted: 'group_deleted',
  missing_credentials: 'missing_credentials',
  local_error: 'local_error',
  group_not_found: 'refused',
  invalid_request: 'refused',
  rate_limited: 'refused',
  request_too_large: 'refused',
  server_error: 'refused',
  server_reset: 'refused',
  unknown_device: 'refused',
} as const satisfies Record<SyncFailure, string>;

export type SyncStatus =
  'syncing' | 'incomplete' | 'up_to_date' | (typeof FAILURE_STATUSES)[SyncFailure];

export function selectIsSyncEnabled(state: RootState): boolean {
  return state.sync.pairing !== undefined;
}

export function selectHasQueuedChanges({ syncQueue }: RootState): boolean {
  return syncQueue.keys.length > 0 || syncQueue.fullUpload !== undefined;
}

/** True after a failure that no retry can resolve. */
export function selectIsPairingLost({ syncActivity: { failure } }: RootState): boolean {
  return failure === 'group_deleted' || failure === 'missing_credentials';
}

export function selectUsablePairing(state: RootState): Pairing | undefined {
  return selectIsPairingLost(state) ? undefined : state.sync.pairing;
}

export function selectIsSyncStale(state: RootState, nowMs: number): boolean {
  if (!selectIsSyncEnabled(state)) return false;
  const { lastSyncedAt } = state.sync;
  return lastSyncedAt === undefined || nowMs - Date.parse(lastSyncedAt) > MAX_SYNC_AGE_MS;
}

/** Meaningful only while sync is on. A routine poll does not change it. */
export function selectSyncStatus(state: RootState): SyncStatus {
  const { failure } = state.syncActivity;
  if (failure) return FAILURE_STATUSES[failure];
  if (!state.sync.lastSyncedAt || selectHasQueuedChanges(state)) return 'syncing';
  return state.skippedRecords.ids.length > 0 ? 'incomplete' : 'up_to_date';
}
