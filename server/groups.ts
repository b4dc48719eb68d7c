import { createHash } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';

import { type Registration, SyncError } from '@/lib/sync/protocol';

import { type Queryable, runTransaction } from './database';

export type Device = { tokenHash: Buffer; groupId: number; revision: number };

export type Group = { id: number; lastSequence: number; storedBytes: number; isDeleted: boolean };

const SELECT_GROUP = `
  SELECT id, last_sequence AS "lastSequence", stored_bytes AS "storedBytes",
    is_deleted AS "isDeleted"
  FROM groups`;

/** A credential has at least 128 bits of entropy, so it needs no salt or slow hash. */
function hashCredential(credential: string): Buffer {
  return createHash('sha256').update(credential).digest();
}

function requireLiveGroup(group: Group | undefined): Group {
  if (!group) throw new SyncError('group_not_found', 'No group has this groupKey.');
  if (group.isDeleted) throw new SyncError('group_deleted', 'The group was deleted.');
  return group;
}

export async function readGroup(database: Queryable, groupId: number): Promise<Group> {
  const { rows } = await database.query<Group>(`${SELECT_GROUP} WHERE id = $1`, [groupId]);
  return requireLiveGroup(rows[0]);
}

/** Reads the group, and blocks its other writers until the transaction of `client` ends. */
export async function lockGroup(client: PoolClient, groupId: number): Promise<Group> {
  const { rows } = await client.query<Group>(`${SELECT_GROUP} WHERE id = $1 FOR NO KEY UPDATE`, [
    groupId,
  ]);
  return requireLiveGroup(rows[0]);
}

export async function authenticateDevice(pool: Pool, deviceToken: string): Promise<Device> {
  const { rows } = await pool.query<Device>(
    `SELECT token_hash AS "tokenHash", group_id AS "groupId", revision
     FROM devices WHERE token_hash = $1`,
    [hashCredential(deviceToken)],
  );
  if (!rows[0]) throw new SyncError('unknown_device', 'The device token is not registered.');
  return rows[0];
}

export function registerDevice(
  pool: Pool,
  deviceToken: string,
  { mode, groupKey }: Registration,
): Promise<void> {
  return runTransaction(pool, async (client) => {
    const keyHash = hashCredential(groupKey);
    if (mode === 'create') {
      await client.query('INSERT INTO groups (key_hash) VALUES ($1) ON CONFLICT DO NOTHING', [
        keyHash,
      ]);
    }
    const { rows } = await client.query<Group>(`${SELECT_GROUP} WHERE key_hash = $1`, [keyHash]);
    const group = requireLiveGroup(rows[0]);

    // The update changes nothing. It makes a repeated registration count as an affected row.
    const { rowCount } = await client.query(
      `INSERT INTO devices (token_hash, group_id) VALUES ($1, $2)
       ON CONFLICT (token_hash) DO UPDATE SET group_id = $2 WHERE devices.group_id = $2`,
      [hashCredential(deviceToken), group.id],
    );
    if (rowCount === 0) {
      throw new SyncError('invalid_request', 'The device token belongs to another group.');
    }
  });
}

export function deleteGroup(pool: Pool, groupId: number): Promise<void> {
  return runTransaction(pool, async (client) => {
    await client.query('UPDATE groups SET is_deleted = true, stored_bytes = 0 WHERE id = $1', [
      groupId,
    ]);
    await client.query('DELETE FROM records WHERE group_id = $1', [groupId]);
  });
}
