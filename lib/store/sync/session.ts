import pick from 'lodash/pick';

import type { Pairing } from '@/data/sync';
import type { PhotoService, Services, SyncTransport } from '@/lib/services';
import type { RecordLocation } from '@/lib/storage/located-records';
import { type PhotoContents, readPetPhotos } from '@/lib/storage/pet-photos';
import { type Credentials, loadCredentials } from '@/lib/sync/credentials';
import { createGroupCipher, type GroupCipher } from '@/lib/sync/encryption';
import { SyncError } from '@/lib/sync/protocol';

import type { AppDispatch } from '../create-app-store';
import type { RootState } from '../root-reducer';
import type { SyncFailure } from './slices';

type GroupClient = { cipher: GroupCipher; transport: SyncTransport };

/** The context of one cycle. Its functions throw once the pairing has ended, which aborts it. */
export type SyncSession = GroupClient & {
  appVersion: string;
  photos: PhotoService;
  assertActive(): void;
  getState(): RootState;
  dispatch: AppDispatch;
};

class MissingCredentialsError extends Error {}

export function getSyncFailure(error: unknown): SyncFailure {
  if (error instanceof SyncError) return error.code;
  return error instanceof MissingCredentialsError ? 'missing_credentials' : 'local_error';
}

export async function requireCredentials(
  { secrets }: Services,
  pairing: Pairing,
): Promise<Credentials> {
  const credentials = await loadCredentials(secrets, pairing.id);
  if (!credentials) throw new MissingCredentialsError(`Pairing ${pairing.id} has no credentials.`);
  return credentials;
}

export function createGroupClient(
  services: Services,
  serverUrl: string,
  { secret, deviceToken }: Credentials,
): GroupClient {
  return {
    cipher: createGroupCipher(secret),
    transport: services.createSyncTransport({ serverUrl, deviceToken }),
  };
}

/** This phone's photos of the pets among `locations`. */
export function readLocalPhotos(
  { photos, getState }: SyncSession,
  locations: RecordLocation[],
): Promise<PhotoContents> {
  const petIds = locations.filter(({ table }) => table === 'pets').map(({ id }) => id);
  return readPetPhotos(photos, pick(getState().pets, petIds));
}
