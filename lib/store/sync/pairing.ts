import type { Pairing } from '@/data/sync';
import { type Credentials, deleteCredentials, saveCredentials } from '@/lib/sync/credentials';
import { createDeviceToken } from '@/lib/sync/encryption';
import { createGroupSecret, formatPairingCode } from '@/lib/sync/pairing-code';

import { flushStorage } from '../thunks/storage';
import type { AppThunk } from '../types';
import { resetSyncProgress } from './reset-progress';
import { createGroupClient, getSyncFailure, requireCredentials } from './session';
import { pairingEnded, pairingStarted } from './slices';

function startPairing(serverUrl: string, credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { createUuid, secrets }) => {
    const id = createUuid();
    await saveCredentials(secrets, id, credentials);
    dispatch(pairingStarted({ id, serverUrl }));
    dispatch(resetSyncProgress());
    await dispatch(flushStorage());
  };
}

/** Turns sync on with a new secret. It makes no request, so it works offline. */
export function enableSync(serverUrl: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { getRandomBytes }) =>
    dispatch(
      startPairing(serverUrl, {
        secret: createGroupSecret(getRandomBytes),
        deviceToken: createDeviceToken(getRandomBytes),
      }),
    );
}

/** Turns sync on with another phone's secret. If the server refuses, it rejects without a change. */
export function joinSyncGroup(serverUrl: string, secret: Uint8Array): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const credentials = { secret, deviceToken: createDeviceToken(services.getRandomBytes) };
    const { cipher, transport } = createGroupClient(services, serverUrl, credentials);
    await transport.register({ mode: 'join', groupKey: cipher.groupKey });
    await dispatch(startPairing(serverUrl, credentials));
  };
}

/** Keeps this phone's records and the cloud copy. */
export function disableSync(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secrets }) => {
    // First, so that a kill cannot leave a usable pairing whose queue was already emptied.
    await deleteCredentials(secrets);
    dispatch(pairingEnded());
    await dispatch(flushStorage());
  };
}

/** Deletes the group from the server, then turns sync off. After a rejection, sync is still on. */
export function deleteCloudCopy(pairing: Pairing): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const credentials = await requireCredentials(services, pairing);
    const { cipher, transport } = createGroupClient(services, pairing.serverUrl, credentials);
    try {
      // The server may not know this device yet.
      await transport.register({ mode: 'create', groupKey: cipher.groupKey });
      await transport.deleteGroup();
    } catch (error) {
      if (getSyncFailure(error) !== 'group_deleted') throw error;
    }
    await dispatch(disableSync());
  };
}

export function readPairingCode(pairing: Pairing): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, services) =>
    formatPairingCode((await requireCredentials(services, pairing)).secret);
}
