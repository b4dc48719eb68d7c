import memoize from 'lodash/memoize';
import { z } from 'zod';

import type { Alert } from '@/data/alert';
import { type BaseRecord, RECORD_DATE_RANGE, tombstoneSchema } from '@/data/record';
import { getAlertMonth } from '@/lib/rules/alerts/alert-records';
import {
  hasSupportedDate,
  isConsistentAlert,
  isConsistentCheckIn,
  isConsistentDoseLog,
  isConsistentPet,
  isConsistentTherapy,
  isConsistentWeight,
} from '@/lib/rules/record-invariants';
import { getMonth } from '@/lib/rules/time/calendar-date';

import type { StateTree } from './format';
import {
  isFlatTable,
  isRecordTableName,
  type LocatedRecord,
  RECORD_TABLES,
  type RecordLocation,
  type RecordTableName,
} from './located-records';

type UntrustedRecord = Omit<RecordLocation, 'table'> & { table: string; record: unknown };

// Ids become object keys and storage keys, so a name such as `__proto__` must not pass.
const UUID_SOURCE = '[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}';
const UUID_PATTERN = new RegExp(`^${UUID_SOURCE}$`, 'i');
/** A random UUID, or an id that is derived from the owner's. */
const PARTITIONED_ID_PATTERN = new RegExp(`^${UUID_SOURCE}(:[\\w:-]{1,200})?$`, 'i');
const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

const strictTombstoneSchema = tombstoneSchema.strict();

/** A compiled schema parses five times faster without a JIT. Compiling waits for the first use. */
const getCompiledSchema = memoize((table: RecordTableName) =>
  z.compile(RECORD_TABLES[table].schema),
);

/** Each takes a record that has passed its table's schema. */
const INVARIANT_CHECKS: Record<RecordTableName, (record: never) => boolean> = {
  pets: isConsistentPet,
  checkIns: isConsistentCheckIn,
  weights: isConsistentWeight,
  symptoms: hasSupportedDate,
  alerts: isConsistentAlert,
  therapies: isConsistentTherapy,
  doseLogs: isConsistentDoseLog,
  effectRatings: hasSupportedDate,
  sideEffects: hasSupportedDate,
};

function isValidLocation({ table, ownerId, month, id }: RecordLocation): boolean {
  if (isFlatTable(table)) {
    return ownerId === undefined && month === undefined && UUID_PATTERN.test(id);
  }
  return (
    UUID_PATTERN.test(ownerId ?? '') &&
    MONTH_PATTERN.test(month ?? '') &&
    PARTITIONED_ID_PATTERN.test(id)
  );
}

/** Whether the owner and the month in a live record's fields agree with its location. */
function matchesLocation({ table, ownerId, month, record }: LocatedRecord): boolean {
  const { layout, owner } = RECORD_TABLES[table];
  if (!owner) return true;
  const fields: StateTree = record;
  if (layout === 'flat') return UUID_PATTERN.test(fields[owner.idField] as string);
  const recordMonth =
    table === 'alerts' ? getAlertMonth(record as Alert) : getMonth(fields.date as string);
  return fields[owner.idField] === ownerId && recordMonth === month;
}

/**
 * Validates a record or tombstone from outside this phone, and returns it without unknown fields.
 * Returns undefined if it is invalid. Whether its owner exists is left to the caller.
 */
export function parseLocatedRecord(untrusted: UntrustedRecord): LocatedRecord | undefined {
  const { table, ownerId, month, id, record: value } = untrusted;
  if (!isRecordTableName(table) || typeof value !== 'object' || value === null) return undefined;

  const isTombstone = 'deletedAt' in value;
  const schema = isTombstone ? strictTombstoneSchema : getCompiledSchema(table);
  const result = schema.safeParse(value);
  if (!result.success) return undefined;

  const record = result.data as BaseRecord;
  const located = { table, ownerId, month, id, record };
  const isValid =
    isValidLocation(located) &&
    record.id === id &&
    // No lower bound: a recovered pet has an `updatedAt` of 1970.
    record.updatedAt < RECORD_DATE_RANGE.endDate &&
    (isTombstone || (matchesLocation(located) && INVARIANT_CHECKS[table](record as never)));
  return isValid ? located : undefined;
}
