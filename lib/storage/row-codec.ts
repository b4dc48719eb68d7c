import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { type BaseRecord, tombstoneSchema } from '@/data/record';

import {
  getFormatVersion,
  migrateRow,
  type Row,
  ROW_PATH_LENGTHS,
  type RowPath,
  type StorageFormat,
  type TableDefinition,
} from './format';
import type { RawRow } from './raw-rows';
import { getRowKey } from './row-keys';
import { createShapeCheck } from './shape-check';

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

export type RowDecoder = (path: RowPath, text: string | null) => DecodeResult;

/** A row is stored as `{"version":1,"value":…}`. One without a value is removed. */
export function encodeRow(
  format: StorageFormat,
  { path, value }: Row,
  quarantinedKeys: ReadonlySet<string>,
): RawRow {
  const key = getRowKey(path, quarantinedKeys);
  if (value === undefined) return [key, null];
  return [key, JSON.stringify({ version: getFormatVersion(format), value }).padEnd(MIN_ROW_LENGTH)];
}

function createValueCheck({ layout, schema }: TableDefinition): (row: Row) => boolean {
  const recordSchema = z.union([schema, tombstoneSchema]);
  switch (layout) {
    case 'single':
      return ({ value }) => schema.safeParse(value).success;
    case 'flat':
      return ({ path: [, id], value }) =>
        recordSchema.safeParse(value).success && (value as BaseRecord).id === id;
    case 'partitioned': {
      const hasPartitionShape = createShapeCheck(z.record(z.string(), recordSchema));
      return ({ value }) => hasPartitionShape(value);
    }
  }
}

/** The decoder parses a row's text, migrates it to the current version and validates the result. */
export function createRowDecoder(format: StorageFormat): RowDecoder {
  const currentVersion = getFormatVersion(format);
  const valueChecks = mapValues(format.tables, createValueCheck);

  function isValidRow(row: Row): boolean {
    const [tableName] = row.path;
    return (
      tableName in format.tables &&
      row.path.length === ROW_PATH_LENGTHS[format.tables[tableName].layout] &&
      valueChecks[tableName](row)
    );
  }

  function parseRow(path: RowPath, text: string): DecodeResult {
    const { version, value } = JSON.parse(text);
    if (!Number.isInteger(version) || version < 1) return { status: 'damaged' };
    if (version > currentVersion) return { status: 'newer_version' };

    const storedRow: Row = { path, value };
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
