import type { BaseRecord, RecordTable, Tombstone } from '@/data/record';

export function isLiveRecord<T extends BaseRecord>(record: T | Tombstone | undefined): record is T {
  return record !== undefined && !('deletedAt' in record);
}

export function findLiveRecord<T extends BaseRecord>(
  table: RecordTable<T> | undefined,
  id: string,
): T | undefined {
  const record = table?.[id];
  return isLiveRecord(record) ? record : undefined;
}

export function listLiveRecords<T extends BaseRecord>(table: RecordTable<T> = {}): T[] {
  return Object.values(table).filter(isLiveRecord<T>);
}

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Always later than `previous.updatedAt`, even after the phone's clock was set back. */
export function getNextUpdatedAt(previous: BaseRecord | undefined, nowMs: number): string {
  return formatTimestamp(previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs);
}

export function createTombstone(record: BaseRecord, nowMs: number): Tombstone {
  const updatedAt = getNextUpdatedAt(record, nowMs);
  return { id: record.id, updatedAt, deletedAt: updatedAt };
}

/** Derived from the pet and date, so that a day can never hold two check-ins. */
export function getCheckInId(petId: string, date: string): string {
  return `${petId}:${date}`;
}
