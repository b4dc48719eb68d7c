import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import { mapInChunks } from '@/lib/map-in-chunks';
import { findStoredRecord, getLocationKey, isOwnerRevival } from '@/lib/storage/located-records';
import { type PhotoContents, writeMissingPhotos } from '@/lib/storage/pet-photos';
import { isNewerVersion } from '@/lib/sync/protocol';
import { type DecodedRecord, decodeRecord, encodeRecord } from '@/lib/sync/record-codec';

import { recordsWritten } from '../actions';
import { listRevivedTherapies } from './revived-therapies';
import { readLocalPhotos, type SyncSession } from './session';
import {
  keysEnqueued,
  mergesCompleted,
  mergeStarted,
  sinceTokenChanged,
  skippedRecordsChanged,
} from './slices';
import { reconcileAllAlerts } from '../thunks/alerts';
import { applyLocatedRecords } from '../thunks/located-records';
import { commitState } from '../thunks/storage';

/** `id` is the hashed id. */
type PulledRecord = DecodedRecord & { id: string };

/** `skippedIds` includes those of earlier pulls that are still unreadable. */
type Download = { records: PulledRecord[]; skippedIds: string[]; nextToken: string };

async function downloadRecords(session: SyncSession, sinceToken: string | null): Promise<Download> {
  const { cipher, transport, getState, assertActive } = session;
  const recordsById = new Map<string, PulledRecord>();
  const skippedIds = new Set(sinceToken === null ? [] : getState().skippedRecords.ids);
  let pageToken = sinceToken;

  while (true) {
    assertActive();
    const { records, nextToken, hasMore } = await transport.pull(pageToken);
    const decodedRecords = await mapInChunks(records, (record) => decodeRecord(cipher, record));
    records.forEach(({ id }, index) => {
      const decoded = decodedRecords[index];
      if (decoded) {
        recordsById.set(id, { ...decoded, id });
        skippedIds.delete(id);
      } else {
        skippedIds.add(id);
      }
    });
    if (!hasMore) {
      return { records: [...recordsById.values()], skippedIds: [...skippedIds], nextToken };
    }
    pageToken = nextToken;
  }
}

/** Whether this phone lacks records that its token has already passed. */
function needsFullPull({ getState, appVersion }: SyncSession, { records }: Download): boolean {
  const state = getState();
  const { syncQueue, skippedRecords } = state;
  return (
    syncQueue.incompleteMergeCount > 0 ||
    (skippedRecords.ids.length > 0 && skippedRecords.appVersion !== appVersion) ||
    records.some(({ located }) => isOwnerRevival(state, located))
  );
}

function isNewerThanStored(
  { cipher, getState }: SyncSession,
  pulled: PulledRecord,
  localPhotos: PhotoContents,
): boolean {
  const { located } = pulled;
  const stored = findStoredRecord(getState(), located);
  if (!stored) return true;
  // Only a tie between different versions needs the tag, and encryption is slow.
  if (pulled.updatedAt !== stored.updatedAt) return pulled.updatedAt > stored.updatedAt;
  if (JSON.stringify(located.record) === JSON.stringify(stored)) return false;
  return isNewerVersion(pulled, encodeRecord(cipher, { ...located, record: stored }, localPhotos));
}

function applyPulledRecords(session: SyncSession, records: PulledRecord[]): void {
  const { dispatch, getState } = session;
  const hadIncompleteMerge = getState().syncQueue.incompleteMergeCount > 0;
  if (records.length > 0) {
    const writes = records.map(({ located }) => located);
    const contents = Object.fromEntries(
      records.flatMap(({ photos = {} }) => Object.entries(photos)),
    );
    writeMissingPhotos(session.photos, getState().pets, writes, contents);
    dispatch(mergeStarted());
    dispatch(applyLocatedRecords(writes, 'sync'));
  }
  if (hadIncompleteMerge) dispatch(reconcileAllAlerts());
}

/** `outdatedRecords` are the pulled records that did not replace this phone's version. */
function updateSkippedRecords(
  { dispatch, getState, appVersion }: SyncSession,
  ids: string[],
  outdatedRecords: PulledRecord[],
): void {
  const previous = getState().skippedRecords;
  if (isEqual(previous, { ids, appVersion })) return;

  // Local changes to these records were withheld while the server's version was unreadable.
  const previousIds = new Set(previous.ids);
  const withheldKeys = outdatedRecords
    .filter(({ id }) => previousIds.has(id))
    .map(({ located }) => getLocationKey(located));
  if (withheldKeys.length > 0) dispatch(keysEnqueued(withheldKeys));
  dispatch(skippedRecordsChanged({ ids, appVersion }));
}

/** Merges all pages at once, because alerts must not be derived from part of a history. */
export async function pullChanges(session: SyncSession): Promise<void> {
  const { dispatch, getState } = session;
  const { sinceToken = null } = getState().sync;
  let download = await downloadRecords(session, sinceToken);
  if (sinceToken !== null && needsFullPull(session, download)) {
    download = await downloadRecords(session, null);
  }
  const { records, skippedIds, nextToken } = download;
  const locations = records.map(({ located }) => located);
  const localPhotos = await readLocalPhotos(session, locations);

  // No `await` separates the comparison from the write, so no local change can come in between.
  const therapies = listRevivedTherapies(getState(), locations);
  if (therapies.length > 0) dispatch(recordsWritten({ therapies }));
  const [newerRecords, outdatedRecords] = partition(records, (pulled) =>
    isNewerThanStored(session, pulled, localPhotos),
  );
  applyPulledRecords(session, newerRecords);
  updateSkippedRecords(session, skippedIds, outdatedRecords);
  dispatch(sinceTokenChanged(nextToken));

  const { incompleteMergeCount } = getState().syncQueue;
  if (incompleteMergeCount === 0) return;
  await dispatch(commitState());
  dispatch(mergesCompleted(incompleteMergeCount));
}
