import { z } from 'zod';

import { timestampSchema } from './record';

export const syncStateSchema = z.object({
  /** Absent while sync is off. `id` links this state to its credentials in the keychain. */
  pairing: z.object({ id: z.string(), serverUrl: z.string() }).optional(),
  /** Absent until the first pull is complete. */
  sinceToken: z.string().optional(),
  lastSyncedAt: timestampSchema.optional(),
});

export const syncQueueSchema = z.object({
  /** The location keys of the records to push. */
  keys: z.array(z.string()),
  /** Present while every record whose upload position is after `cursor` has to be pushed. */
  fullUpload: z.object({ cursor: z.string() }).optional(),
  /** Above 0 while a pull is partly written, or a revived owner lacks records. See docs/sync.md. */
  incompleteMergeCount: z.int(),
});

/** The records on the server that `appVersion` cannot read, by hashed id. */
export const skippedRecordsSchema = z.object({
  ids: z.array(z.string()),
  appVersion: z.string().optional(),
});

export type SyncState = z.infer<typeof syncStateSchema>;
export type Pairing = NonNullable<SyncState['pairing']>;
export type SyncQueue = z.infer<typeof syncQueueSchema>;
export type SkippedRecords = z.infer<typeof skippedRecordsSchema>;

export const INITIAL_SYNC_STATE: SyncState = {};
export const INITIAL_SYNC_QUEUE: SyncQueue = { keys: [], incompleteMergeCount: 0 };
export const INITIAL_SKIPPED_RECORDS: SkippedRecords = { ids: [] };
