import { formatTimestamp } from '@/lib/rules/records';

import { commitState } from '../thunks/storage';
import type { AppThunk } from '../types';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { resetSyncProgress } from './reset-progress';
import { createGroupClient, getSyncFailure, requireCredentials, type SyncSession } from './session';
import { cycleFailed, cycleStarted, cycleSucceeded } from './slices';

async function exchangeRecords(session: SyncSession): Promise<void> {
  if (session.getState().sync.sinceToken === undefined) {
    // A phone that joined uses `create` too, so that any phone can refill an emptied server.
    await session.transport.register({ mode: 'create', groupKey: session.cipher.groupKey });
  }
  await pullChanges(session);
  await pushChanges(session);
}

/** Starts again from the beginning, once, if the server has lost data. */
async function exchangeWithRecovery(session: SyncSession): Promise<void> {
  try {
    await exchangeRecords(session);
  } catch (error) {
    const hasServerLostData = ['server_reset', 'unknown_device'].includes(getSyncFailure(error));
    if (!hasServerLostData || session.getState().sync.sinceToken === undefined) throw error;
    session.dispatch(resetSyncProgress());
    await session.dispatch(commitState());
    await exchangeRecords(session);
  }
}

/**
 * Pulls, then pushes. It never rejects: the outcome is in `syncActivity`. It does nothing while
 * sync is off or another cycle is running. A new `appVersion` reads skipped records again.
 */
export function runSyncCycle(appVersion: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { pairing } = getState().sync;
    if (!pairing || getState().syncActivity.isRunning) return;

    const isActive = (): boolean => getState().sync.pairing === pairing;
    const assertActive = (): void => {
      if (!isActive()) throw new Error(`Pairing ${pairing.id} ended during a sync cycle.`);
    };

    dispatch(cycleStarted());
    // The start time, because the app can be suspended for hours between the pull and the end.
    const startedAt = formatTimestamp(services.clock.getCurrentTime());
    try {
      const credentials = await requireCredentials(services, pairing);
      await exchangeWithRecovery({
        ...createGroupClient(services, pairing.serverUrl, credentials),
        appVersion,
        photos: services.photos,
        assertActive,
        getState() {
          assertActive();
          return getState();
        },
        dispatch(action: Parameters<typeof dispatch>[0]) {
          assertActive();
          return dispatch(action);
        },
      });
      if (isActive()) dispatch(cycleSucceeded(startedAt));
    } catch (error) {
      if (isActive()) dispatch(cycleFailed(getSyncFailure(error)));
    }
  };
}
