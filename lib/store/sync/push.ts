import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import { mapInChunks } from '@/lib/map-in-chunks';
import {
  findStoredRecord,
  getLocationKey,
  listLocatedRecords,
  type LocatedRecord,
  parseLocationKey,
} from '@/lib/storage/located-records';
import {
  MAX_BATCH_CIPHERTEXT_LENGTH,
  MAX_BATCH_RECORD_COUNT,
  takeBatch,
} from '@/lib/sync/protocol';
import { encodeRecord } from '@/lib/sync/record-codec';

import { readLocalPhotos, type SyncSession } from './session';
import { fullUploadAdvanced, fullUploadCompleted, keysDequeued, sinceTokenChanged } from './slices';

/** Sorts after every `YYYY-MM`. */
const FLAT_TABLE_PREFIX = '~';

/**
 * Orders history by month, then pets, then therapies. A phone that pulls during an upload must not
 * derive alerts from part of a new pet's history, or receive a revived therapy before its pet.
 */
function getUploadPosition(located: LocatedRecord): string {
  return `${located.month ?? FLAT_TABLE_PREFIX}/${getLocationKey(located)}`;
}

async function pushRecords(session: SyncSession, records: LocatedRecord[]): Promise<void> {
  const { cipher, transport, dispatch, getState } = session;
  const photos = await readLocalPhotos(session, records);
  const encrypted = await mapInChunks(records, (located) => encodeRecord(cipher, located, photos));
  const skippedIds = new Set(getState().skippedRecords.ids);
  let remaining = encrypted.filter(
    ({ id, ciphertext }) => !skippedIds.has(id) && ciphertext.length <= MAX_BATCH_CIPHERTEXT_LENGTH,
  );
  while (remaining.length > 0) {
    const batch = takeBatch(remaining);
    const { nextToken } = await transport.push(batch, getState().sync.sinceToken ?? null);
    dispatch(sinceTokenChanged(nextToken));
    remaining = remaining.slice(batch.length);
  }
}

async function resumeFullUpload(session: SyncSession): Promise<void> {
  const { dispatch, getState } = session;
  const cursor = getState().syncQueue.fullUpload?.cursor;
  if (cursor === undefined) return;

  const records = listLocatedRecords(getState()).filter(
    (located) => getUploadPosition(located) > cursor,
  );
  for (const batch of chunk(sortBy(records, getUploadPosition), MAX_BATCH_RECORD_COUNT)) {
    const { fullUpload } = getState().syncQueue;
    await pushRecords(session, batch);
    // The queue overflowed during the request, so the next cycle starts the upload again.
    if (getState().syncQueue.fullUpload !== fullUpload) return;
    dispatch(fullUploadAdvanced(getUploadPosition(batch[batch.length - 1])));
  }
  dispatch(fullUploadCompleted());
}

async function pushQueuedKeys(session: SyncSession): Promise<void> {
  const pushedState = session.getState();
  const locations = pushedState.syncQueue.keys.map(parseLocationKey);
  if (locations.length === 0) return;

  const records = locations.flatMap((location) => {
    const record = findStoredRecord(pushedState, location);
    return record ? { ...location, record } : [];
  });
  await pushRecords(session, sortBy(records, getUploadPosition));

  const state = session.getState();
  const unchangedLocations = locations.filter(
    (location) => findStoredRecord(state, location) === findStoredRecord(pushedState, location),
  );
  session.dispatch(keysDequeued(unchangedLocations.map(getLocationKey)));
}

export async function pushChanges(session: SyncSession): Promise<void> {
  await resumeFullUpload(session);
  await pushQueuedKeys(session);
}
