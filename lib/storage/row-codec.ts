import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import type { DoseLog } from '@/data/dose-log';
import { type BaseRecord, type RecordTable, tombstoneSchema } from '@/data/record';

import {
  getFormatVersion,
  migrateRow,
  type Row,
  ROW_PATH_LENGTHS,
  type RowPath,
  type StorageFormat,
  type TableDefinition,
} from './format';
import { createMonthGetter } from './packed-months';
import {
  indexRecordsById,
  listWholeRecords,
  packDoseLogs,
  type PackedPartition,
} from './partition-codec';
import type { RawRow } from './raw-rows';
import { getRowKey } from './row-keys';
import { createShapeCheck, isJsonObject } from './shape-check';

/**
 * iOS keeps values of up to 1,024 characters in one shared manifest, which it rewrites whole. When
 * a row shrinks to that size, it deletes the row's file before the manifest is written. Padding
 * gives every row a file of its own, which is always replaced atomically.
 */
const MIN_ROW_LENGTH = 1025;

export type DecodeResult =
  | { status: 'valid' | 'migrated'; rows: Row[] }
  | { status: 'damaged' }
  | { status: 'newer_version' };

/** If `uncheckedRecords` is present and valid, so is `value`. */
type ParsedRow = Row & { uncheckedRecords?: unknown[] };

export type RowDecoder = (path: RowPath, text: string | null) => DecodeResult;

/** An array parses faster than an object that is keyed by id. */
function packMonth({ path: [tableName], value }: Row): PackedPartition {
  return tableName === 'doseLogs'
    ? packDoseLogs(value as RecordTable<DoseLog>)
    : Object.values(value as RecordTable<BaseRecord>);
}

/**
 * A month is stored as `{"version":2,"records":[…]}`, and any other row as
 * `{"version":2,"value":…}`. A row without a value is removed.
 */
export function encodeRow(
  format: StorageFormat,
  { path, value }: Row,
  quarantinedKeys: ReadonlySet<string>,
): RawRow {
  const key = getRowKey(path, quarantinedKeys);
  if (value === undefined) return [key, null];
  const content =
    path.length === ROW_PATH_LENGTHS.partitioned
      ? { records: packMonth({ path, value }) }
      : { value };
  const text = JSON.stringify({ version: getFormatVersion(format), ...content });
  return [key, text.padEnd(MIN_ROW_LENGTH)];
}

/** A month of dose logs is checked like any other, but stays `text` until it is first read. */
function unpackMonth(path: RowPath, text: string, entries: PackedPartition): ParsedRow {
  if (path[0] !== 'doseLogs') {
    return { path, value: indexRecordsById(entries as BaseRecord[]), uncheckedRecords: entries };
  }
  const row: ParsedRow = { path, value: undefined, uncheckedRecords: listWholeRecords(entries) };
  return Object.defineProperty(row, 'value', { get: createMonthGetter(text) });
}

function createValueCheck({ layout, schema }: TableDefinition): (row: ParsedRow) => boolean {
  const recordSchema = z.union([schema, tombstoneSchema]);
  switch (layout) {
    case 'single':
      return ({ value }) => schema.safeParse(value).success;
    case 'flat':
      return ({ path: [, id], value }) =>
        recordSchema.safeParse(value).success && (value as BaseRecord).id === id;
    case 'partitioned': {
      const hasRecordShape = createShapeCheck(recordSchema);
      return (row) =>
        row.uncheckedRecords
          ? row.uncheckedRecords.every(hasRecordShape)
          : isJsonObject(row.value) && Object.values(row.value).every(hasRecordShape);
    }
  }
}

/** The decoder parses a row's text, migrates it to the current version and validates the result. */
export function createRowDecoder(format: StorageFormat): RowDecoder {
  const currentVersion = getFormatVersion(format);
  const valueChecks = mapValues(format.tables, createValueCheck);

  function isValidRow(row: ParsedRow): boolean {
    const [tableName] = row.path;
    return (
      tableName in format.tables &&
      row.path.length === ROW_PATH_LENGTHS[format.tables[tableName].layout] &&
      valueChecks[tableName](row)
    );
  }

  function parseRow(path: RowPath, text: string): DecodeResult {
    const { version, value, records } = JSON.parse(text);
    if (!Number.isInteger(version) || version < 1) return { status: 'damaged' };
    if (version > currentVersion) return { status: 'newer_version' };

    // Version 1 stores a month as a `value` too.
    const storedRow: ParsedRow = Array.isArray(records)
      ? unpackMonth(path, text, records)
      : { path, value };
    const rows = migrateRow(format, storedRow, version);
    if (!rows.every(isValidRow)) return { status: 'damaged' };
    return { status: rows.length === 1 && rows[0] === storedRow ? 'valid' : 'migrated', rows };
  }

  return (path, text) => {
    if (text === null) return { status: 'damaged' };
    try {
      return parseRow(path, text);
    } catch {
      // The text is not a JSON object, or a migration threw on its value.
      return { status: 'damaged' };
    }
  };
}
