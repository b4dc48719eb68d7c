import { SyncError } from '@/lib/sync/protocol';

/** The highest values that the server has issued: per group, and per device. */
type SyncCounters = { lastSequence: number; revision: number };

export function formatSyncToken(sequence: number, revision: number): string {
  return `${sequence}.${revision}`;
}

/**
 * The sequence number in `sinceToken`. A token ahead of `counters` proves that the database lost
 * writes. The revision is per device, so pushes of other devices cannot conceal the loss.
 */
export function readSyncToken(sinceToken: string | null, counters: SyncCounters): number {
  if (sinceToken === null) return 0;
  const [sequence, revision] = sinceToken.split('.').map(Number);
  if (sequence > counters.lastSequence || revision > counters.revision) {
    throw new SyncError('server_reset', 'sinceToken is newer than the data on the server.');
  }
  return sequence;
}
