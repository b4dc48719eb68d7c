import type { SyncConnection, SyncTransport } from '@/lib/services';
import {
  type EncryptedRecord,
  isNewerVersion,
  parseRequest,
  pullRequestSchema,
  pushRequestSchema,
  registrationSchema,
  SyncError,
  takeBatch,
} from '@/lib/sync/protocol';
import { formatSyncToken, readSyncToken } from '@/server/sync-token';

/** A reserved name that never resolves. The in-memory server ignores `serverUrl`. */
export const MEMORY_SYNC_ADDRESS = 'https://sync.example';

type Row = { sequence: number; record: EncryptedRecord };
/** `rows` is keyed by record id, in ascending order of `sequence`. */
type Group = { isDeleted: boolean; lastSequence: number; rows: Map<string, Row> };
type Device = { group: Group; revision: number };

/** Groups by group key, and devices by device token. */
export type MemorySyncData = { groups: Map<string, Group>; devices: Map<string, Device> };

export type MemorySyncServer = {
  data: MemorySyncData;
  createTransport(connection: SyncConnection): SyncTransport;
};

/** Behaves like server/, without its rate and storage limits. */
export function createMemorySyncServer(): MemorySyncServer {
  const data: MemorySyncData = { groups: new Map(), devices: new Map() };

  function findDevice(deviceToken: string): Device {
    const device = data.devices.get(deviceToken);
    if (!device) throw new SyncError('unknown_device', 'The device token is not registered.');
    return device;
  }

  function assertNotDeleted(group: Group): void {
    if (group.isDeleted) throw new SyncError('group_deleted', 'The group was deleted.');
  }

  function readSinceSequence({ group, revision }: Device, sinceToken: string | null): number {
    assertNotDeleted(group);
    return readSyncToken(sinceToken, { lastSequence: group.lastSequence, revision });
  }

  function createTransport({ deviceToken }: SyncConnection): SyncTransport {
    return {
      async register(registration) {
        const { mode, groupKey } = parseRequest(registrationSchema, registration);
        if (mode === 'join' && !data.groups.has(groupKey)) {
          throw new SyncError('group_not_found', 'No group has this groupKey.');
        }
        const newGroup: Group = { isDeleted: false, lastSequence: 0, rows: new Map() };
        const group = data.groups.get(groupKey) ?? newGroup;
        assertNotDeleted(group);
        const device = data.devices.get(deviceToken) ?? { group, revision: 0 };
        if (device.group !== group) {
          throw new SyncError('invalid_request', 'The device token belongs to another group.');
        }
        data.groups.set(groupKey, group);
        data.devices.set(deviceToken, device);
      },

      async push(records, sinceToken) {
        const request = parseRequest(pushRequestSchema, { records, sinceToken });
        const device = findDevice(deviceToken);
        const { group } = device;
        const sinceSequence = readSinceSequence(device, sinceToken);
        const wasUpToDate = sinceSequence === group.lastSequence;
        for (const record of request.records) {
          const stored = group.rows.get(record.id);
          if (stored && !isNewerVersion(record, stored.record)) continue;
          group.lastSequence += 1;
          group.rows.delete(record.id);
          group.rows.set(record.id, { sequence: group.lastSequence, record });
        }
        device.revision += 1;
        const nextSequence = wasUpToDate ? group.lastSequence : sinceSequence;
        return { nextToken: formatSyncToken(nextSequence, device.revision) };
      },

      async pull(sinceToken) {
        parseRequest(pullRequestSchema, { sinceToken });
        const device = findDevice(deviceToken);
        const sinceSequence = readSinceSequence(device, sinceToken);
        const rows = [...device.group.rows.values()].filter((row) => row.sequence > sinceSequence);
        const records = takeBatch(rows.map((row) => row.record)).map((record) => ({ ...record }));
        const nextSequence = rows[records.length - 1]?.sequence ?? sinceSequence;
        if (records.length > 0) device.revision += 1;
        return {
          records,
          nextToken: formatSyncToken(nextSequence, device.revision),
          hasMore: records.length < rows.length,
        };
      },

      async deleteGroup() {
        const { group } = findDevice(deviceToken);
        group.isDeleted = true;
        group.rows.clear();
      },
    };
  }

  return { data, createTransport };
}
