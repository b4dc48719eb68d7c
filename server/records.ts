import type { Pool, PoolClient } from 'pg';

import {
  type EncryptedRecord,
  isNewerVersion,
  MAX_BATCH_CIPHERTEXT_LENGTH,
  MAX_BATCH_RECORD_COUNT,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type RecordVersion,
  SyncError,
} from '@/lib/sync/protocol';

import { type Queryable, runTransaction } from './database';
import { type Device, type Group, lockGroup, readGroup } from './groups';
import { formatSyncToken, readSyncToken } from './sync-token';

/** The approximate size of a row and its index entries, without the ciphertext. */
const ROW_OVERHEAD_BYTES = 250;

/** The pushed records that win their conflicts, and the resulting change in stored bytes. */
type Changes = { records: EncryptedRecord[]; addedBytes: number };

/**
 * Raises the device's revision and returns a token that holds it. A revision is at least the
 * current time in milliseconds, so a restored database does not issue an earlier one again.
 */
async function issueToken(database: Queryable, device: Device, sequence: number): Promise<string> {
  const { rows } = await database.query<{ revision: number }>(
    `UPDATE devices SET revision = greatest(revision + 1, $2)
     WHERE token_hash = $1 RETURNING revision`,
    [device.tokenHash, Date.now()],
  );
  return formatSyncToken(sequence, rows[0].revision);
}

async function findChanges(
  client: PoolClient,
  group: Group,
  records: EncryptedRecord[],
): Promise<Changes> {
  const { rows } = await client.query<RecordVersion & { id: string; byteCount: number }>(
    `SELECT id, updated_at AS "updatedAt", tag, octet_length(ciphertext) + $3 AS "byteCount"
     FROM records WHERE group_id = $1 AND id = ANY($2)`,
    [group.id, records.map(({ id }) => id), ROW_OVERHEAD_BYTES],
  );
  const storedById = new Map(rows.map((row) => [row.id, row]));

  const changes: Changes = { records: [], addedBytes: 0 };
  for (const record of records) {
    const stored = storedById.get(record.id);
    if (stored && !isNewerVersion(record, stored)) continue;
    changes.records.push(record);
    changes.addedBytes += record.ciphertext.length + ROW_OVERHEAD_BYTES - (stored?.byteCount ?? 0);
  }
  return changes;
}

async function writeChanges(client: PoolClient, group: Group, changes: Changes): Promise<void> {
  const rows = changes.records.map((record, index) => ({
    ...record,
    sequence: group.lastSequence + index + 1,
  }));
  await client.query(
    `INSERT INTO records (group_id, id, sequence, updated_at, tag, ciphertext)
     SELECT $1, pushed.* FROM json_to_recordset($2)
       AS pushed (id text, sequence bigint, "updatedAt" text, tag text, ciphertext text)
     ON CONFLICT (group_id, id) DO UPDATE SET sequence = excluded.sequence,
       updated_at = excluded.updated_at, tag = excluded.tag, ciphertext = excluded.ciphertext`,
    [group.id, JSON.stringify(rows)],
  );
  await client.query(
    `UPDATE groups SET last_sequence = last_sequence + $2, stored_bytes = stored_bytes + $3
     WHERE id = $1`,
    [group.id, rows.length, changes.addedBytes],
  );
}

/**
 * Holds the group's lock from assigning sequence numbers until the commit. Rows therefore become
 * visible in sequence order, and a pull cannot pass a row that commits later.
 */
export function pushRecords(
  pool: Pool,
  device: Device,
  { records, sinceToken }: PushRequest,
  maxGroupBytes: number,
): Promise<PushResponse> {
  return runTransaction(pool, async (client) => {
    const group = await lockGroup(client, device.groupId);
    const { lastSequence } = group;
    const sinceSequence = readSyncToken(sinceToken, { lastSequence, revision: device.revision });

    const changes = await findChanges(client, group, records);
    if (changes.addedBytes > 0 && group.storedBytes + changes.addedBytes > maxGroupBytes) {
      throw new SyncError('storage_full', `The group would exceed ${maxGroupBytes} bytes.`);
    }
    await writeChanges(client, group, changes);

    // A device that has pulled every earlier row need not download its own.
    const skippedRowCount = sinceSequence === lastSequence ? changes.records.length : 0;
    return { nextToken: await issueToken(client, device, sinceSequence + skippedRowCount) };
  });
}

export async function pullRecords(
  pool: Pool,
  device: Device,
  { sinceToken }: PullRequest,
): Promise<PullResponse> {
  const { lastSequence } = await readGroup(pool, device.groupId);
  const sinceSequence = readSyncToken(sinceToken, { lastSequence, revision: device.revision });

  const { rows } = await pool.query<EncryptedRecord & { sequence: number }>(
    `WITH page AS (
       SELECT * FROM records WHERE group_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3
     ), measured_page AS (
       SELECT *, sum(octet_length(ciphertext)) OVER (ORDER BY sequence) AS total_length FROM page
     )
     SELECT sequence, id, updated_at AS "updatedAt", tag, ciphertext
     FROM measured_page WHERE total_length <= $4 ORDER BY sequence`,
    [device.groupId, sinceSequence, MAX_BATCH_RECORD_COUNT, MAX_BATCH_CIPHERTEXT_LENGTH],
  );
  const lastRow = rows.at(-1);
  if (!lastRow) {
    const nextToken = formatSyncToken(sinceSequence, device.revision);
    return { records: [], nextToken, hasMore: false };
  }
  return {
    records: rows.map(({ id, updatedAt, tag, ciphertext }) => ({ id, updatedAt, tag, ciphertext })),
    nextToken: await issueToken(pool, device, lastRow.sequence),
    hasMore: lastRow.sequence < lastSequence,
  };
}
