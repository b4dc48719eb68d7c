import chunk from 'lodash/chunk';

import type { KeyValueStorage } from '@/lib/services';

import { ERASE_MARKER_KEY, isAppKey, MARKER_VALUE, PROBE_KEY } from './row-keys';

/** AsyncStorage removes duplicates from the keys of a `multiGet` in quadratic time. */
const READ_BATCH_SIZE = 200;

/** A null `text` means an unreadable row in a read, and a removal in a write. */
export type RawRow = readonly [key: string, text: string | null];

export async function listAppKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(isAppKey);
}

async function readBatch(storage: KeyValueStorage, keys: string[]): Promise<readonly RawRow[]> {
  try {
    return await storage.multiGet(keys);
  } catch {
    // Rejects when the storage as a whole is failing, which says nothing about these rows.
    await storage.multiGet([PROBE_KEY]);
    // One unreadable row fails its whole batch.
    return keys.length === 1 ? [[keys[0], null]] : readRawRows(storage, keys, 1);
  }
}

/** Rejects only when the storage itself is unavailable. */
export async function readRawRows(
  storage: KeyValueStorage,
  keys: string[],
  batchSize = READ_BATCH_SIZE,
): Promise<RawRow[]> {
  const rawRows: RawRow[] = [];
  // Sequential, because AsyncStorage merges concurrent reads into one batch.
  for (const batch of chunk(keys, batchSize)) rawRows.push(...(await readBatch(storage, batch)));
  return rawRows;
}

export function writeRawRow(storage: KeyValueStorage, [key, text]: RawRow): Promise<void> {
  return text === null ? storage.removeItem(key) : storage.setItem(key, text);
}

/** The marker is the commit point: a launch that finds it loads nothing and resumes the erase. */
export async function eraseAllRows(storage: KeyValueStorage): Promise<void> {
  await storage.setItem(ERASE_MARKER_KEY, MARKER_VALUE);
  for (const key of await listAppKeys(storage)) {
    if (key !== ERASE_MARKER_KEY) await storage.removeItem(key);
  }
  await storage.removeItem(ERASE_MARKER_KEY);
}

/**
 * When iOS fails to write its manifest, the list of keys, it keeps the change in memory. Repeating
 * the write then succeeds without saving the manifest, and a new row is gone at the next launch.
 * Writing a short value always saves the manifest.
 */
export async function forceManifestWrite(storage: KeyValueStorage): Promise<void> {
  await storage.setItem(PROBE_KEY, MARKER_VALUE);
  await storage.removeItem(PROBE_KEY);
}
