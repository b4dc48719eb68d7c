import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { MEMORY_SYNC_ADDRESS } from '@/dev/fakes/memory-sync-server';
import { getLocationKey, listLocatedRecords } from '@/lib/storage/located-records';
import type { AppStore } from '@/lib/store/create-app-store';
import { runSyncCycle } from '@/lib/store/sync/cycle';
import { enableSync, joinSyncGroup } from '@/lib/store/sync/pairing';
import { requireCredentials } from '@/lib/store/sync/session';
import { flushStorage } from '@/lib/store/thunks/storage';

import { createFakeSyncNetwork } from './fakes/sync-network';
import { createTestServices, type TestServices } from './test-services';
import { createTestStore } from './test-store';

/** The real store without screens or schedulers. It runs in plain Node, and syncs only on demand. */
export type Phone = TestServices & { store: AppStore };

export const TEST_APP_VERSION = '1.0.0';

export async function launchPhone(overrides = {}): Promise<Phone> {
  const services = createTestServices(overrides);
  return { ...services, store: await createTestStore(services) };
}

/** Kills `phone`, and launches it on `storage`: by default, the rows written so far. */
export function restartPhone(
  phone: Phone,
  storage = createMemoryStorage(phone.storage.rows),
): Promise<Phone> {
  const { clock, photos, secrets, syncNetwork, createSyncTransport } = phone;
  return launchPhone({ clock, photos, secrets, syncNetwork, createSyncTransport, storage });
}

/** Runs one cycle on each of `phones`, in order. */
export async function syncPhones(...phones: Phone[]): Promise<void> {
  for (const { store } of phones) {
    await store.dispatch(runSyncCycle(TEST_APP_VERSION));
    await store.dispatch(flushStorage());
  }
}

/** A phone that has turned sync on and created its group on the server. */
export async function launchSyncedPhone(
  overrides = {},
  serverUrl = MEMORY_SYNC_ADDRESS,
): Promise<Phone> {
  const phone = await launchPhone(overrides);
  await phone.store.dispatch(enableSync(serverUrl));
  await syncPhones(phone);
  return phone;
}

function getPairing({ store }: Phone) {
  const { pairing } = store.getState().sync;
  if (!pairing) throw new Error('The phone has no pairing: sync is off.');
  return pairing;
}

export function readCredentials(phone: Phone) {
  return requireCredentials(phone, getPairing(phone));
}

export async function joinGroup(store: AppStore, member: Phone): Promise<void> {
  const { secret } = await readCredentials(member);
  await store.dispatch(joinSyncGroup(getPairing(member).serverUrl, secret));
}

/** A new phone in the group of `member`, before its first cycle. */
export async function launchJoinedPhone(member: Phone, overrides = {}): Promise<Phone> {
  const syncNetwork = createFakeSyncNetwork(member.syncNetwork.server);
  const phone = await launchPhone({ syncNetwork, ...overrides });
  await joinGroup(phone.store, member);
  return phone;
}

/** Every record and tombstone, by location key. */
export function getRecords({ store }: Phone) {
  return Object.fromEntries(
    listLocatedRecords(store.getState()).map((located) => [
      getLocationKey(located),
      located.record,
    ]),
  );
}

/** The record count of each push so far, failed ones included. */
export function listPushSizes({ syncNetwork }: Phone): number[] {
  return syncNetwork.requests
    .filter(({ operation }) => operation === 'push')
    .map(({ recordCount }) => recordCount);
}
