import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import type { Pet } from '@/data/pet';
import { formatTimestamp } from '@/lib/rules/records';
import type { KeyValueStorage } from '@/lib/services';

import type { Row, RowPath, StateTree, StorageFormat } from './format';
import { listLeftoverRows } from './leftover-rows';
import { type RawRow, readRawRows } from './raw-rows';
import { StorageReadError } from './read-failure';
import { createRowDecoder, encodeRow } from './row-codec';
import {
  getQuarantineMarkerKey,
  isActiveRowKey,
  listQuarantinedKeys,
  MARKER_VALUE,
  parseRowKey,
} from './row-keys';
import { assembleState } from './state-rows';

export type RecoveryOptions = {
  /** The name of a pet whose own row is damaged. */
  recoveredPetName: string;
};

export type LoadResult = {
  state: StateTree;
  quarantinedKeys: Set<string>;
  /** The writes, in order, that make the storage hold `state`. Empty at an ordinary launch. */
  repairs: RawRow[];
};

/** Its value is an empty object: neither a tombstone nor a record that names an owner. */
type DamagedRow = Row & { key: string };

type DecodedRows = { rows: Row[]; migratedRows: Row[]; damagedRows: DamagedRow[] };

function includesPath(rows: Row[], path: RowPath): boolean {
  return rows.some((row) => isEqual(row.path, path));
}

function decodeRows(format: StorageFormat, rawRows: RawRow[]): DecodedRows {
  const decodeRow = createRowDecoder(format);
  const decoded: DecodedRows = { rows: [], migratedRows: [], damagedRows: [] };

  for (const [key, text] of rawRows) {
    const path = parseRowKey(key);
    const result = decodeRow(path, text);
    if (result.status === 'newer_version') throw new StorageReadError('newer_version');
    if (result.status === 'damaged') {
      decoded.damagedRows.push({ key, path, value: {} });
      continue;
    }
    decoded.rows.push(...result.rows);
    if (result.status === 'migrated') {
      // The source row changes last, so an interrupted migration runs again at the next launch.
      const sourceRow = result.rows.find((row) => isEqual(row.path, path));
      const derivedRows = result.rows.filter((row) => row !== sourceRow);
      decoded.migratedRows.push(...derivedRows, { path, value: sourceRow?.value });
    }
  }
  return decoded;
}

/** A minimal pet for each damaged pet row, which keeps that pet's history reachable. */
function createRecoveredPetRows({ rows, damagedRows }: DecodedRows, name: string): Row[] {
  // Any other copy of the pet, from a backup or another phone, is newer than this.
  const epoch = formatTimestamp(0);
  return damagedRows
    .filter(({ path }) => path[0] === 'pets' && !includesPath(rows, path))
    .map(({ path }) => {
      const pet: Pet = { id: path[1], name, species: 'other', createdAt: epoch, updatedAt: epoch };
      return { path, value: pet };
    });
}

/**
 * Reads the state that `keys` hold, and writes nothing. Damaged rows make it throw a
 * `StorageReadError`, unless `recovery` is given: then `repairs` quarantines them.
 */
export async function loadState(
  storage: KeyValueStorage,
  format: StorageFormat,
  keys: string[],
  recovery?: RecoveryOptions,
): Promise<LoadResult> {
  const quarantinedKeys = new Set(listQuarantinedKeys(keys));
  const activeKeys = keys.filter((key) => isActiveRowKey(key, quarantinedKeys));
  const decoded = decodeRows(format, await readRawRows(storage, activeKeys));
  const { rows, migratedRows, damagedRows } = decoded;
  // A kill during a removal can leave an unreadable row on iOS. Under a tombstone, it is no loss.
  const leftoverRows = listLeftoverRows(format, [...rows, ...damagedRows]);
  const damagedKeys = damagedRows
    .filter((row) => !leftoverRows.includes(row))
    .map(({ key }) => key);
  if (damagedKeys.length > 0 && !recovery) {
    throw new StorageReadError('damaged_rows', damagedKeys.length);
  }

  damagedKeys.forEach((key) => quarantinedKeys.add(key));
  const recoveredRows = recovery ? createRecoveredPetRows(decoded, recovery.recoveredPetName) : [];
  const encode = (row: Row): RawRow => encodeRow(format, row, quarantinedKeys);

  return {
    state: assembleState(format, [...difference(rows, leftoverRows), ...recoveredRows]),
    quarantinedKeys,
    repairs: [
      // Before the markers: once a row has its marker, no launch offers to recover it again.
      ...recoveredRows.map(encode),
      ...damagedKeys.map((key): RawRow => [getQuarantineMarkerKey(key), MARKER_VALUE]),
      ...migratedRows.map(encode),
      ...leftoverRows.map(({ path }) => encode({ path, value: undefined })),
    ],
  };
}
