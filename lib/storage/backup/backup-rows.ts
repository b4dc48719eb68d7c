import keyBy from 'lodash/keyBy';
import { z } from 'zod';

import { isLiveRecord } from '@/lib/rules/records';

import { type Row, ROW_PATH_LENGTHS, type RowPath, type StateTree } from '../format';
import {
  getLocationKey,
  getOwnerLocation,
  isRecordTableName,
  listRowRecords,
  type LocatedRecord,
  RECORD_TABLES,
} from '../located-records';
import { parseLocatedRecord } from '../record-validation';

/** Android cannot read a row over 2 MB. The margin is for the records that a merge adds. */
const MAX_ROW_BYTES = 1_800_000;

/**
 * A storage row in a backup file. Each record is an array of values in the order of `fields`, with
 * null for an absent field. Without repeated names and ids, a long history is 40% smaller.
 */
export const packedRowSchema = z.object({
  path: z.array(z.string()).readonly(),
  fields: z.array(z.string().regex(/^[a-z]\w*$/)).max(100),
  records: z.array(z.custom<unknown[]>(Array.isArray)).min(1),
});

type PackedRow = z.infer<typeof packedRowSchema>;
type ValidRow = { path: RowPath; records: LocatedRecord[] };

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function packRow({ path, records }: ValidRow): PackedRow {
  const values = records.map(({ record }): StateTree => record);
  const fields = Object.keys(Object.assign({}, ...values));
  return {
    path,
    fields,
    records: values.map((value) => fields.map((field) => value[field] ?? null)),
  };
}

function unpackRecord(fields: string[], values: unknown[]): StateTree {
  if (values.length !== fields.length) {
    throw new Error(`A record has ${values.length} values for ${fields.length} fields.`);
  }
  const record: StateTree = {};
  for (let index = 0; index < fields.length; index += 1) {
    if (values[index] !== null) record[fields[index]] = values[index];
  }
  return record;
}

/** Throws if a record has the wrong number of values, or two records share a location. */
export function unpackRow({ path, fields, records }: PackedRow): Row {
  const values = records.map((record) => unpackRecord(fields, record));
  const isFlat = path.length === ROW_PATH_LENGTHS.flat;
  const value = isFlat ? values[0] : keyBy(values, 'id');
  const locationCount = isFlat ? 1 : Object.keys(value).length;
  if (locationCount !== values.length) {
    throw new Error(`Row ${path.join('/')} has more than one record for an id.`);
  }
  return { path, value };
}

/**
 * Keeps the records that are valid and have a live owner in `rows`, and counts the others.
 * `rows` lists owners first. Throws for a path that belongs to no record table.
 */
export function validateRows(rows: Row[]): { validRows: ValidRow[]; invalidRecordCount: number } {
  const liveOwnerKeys = new Set<string>();
  const validRows: ValidRow[] = [];
  let invalidRecordCount = 0;

  function hasLiveOwner(located: LocatedRecord): boolean {
    const owner = getOwnerLocation(located);
    return !owner || liveOwnerKeys.has(getLocationKey(owner));
  }

  for (const row of rows) {
    const [table] = row.path;
    const layout = isRecordTableName(table) ? RECORD_TABLES[table].layout : undefined;
    if (!layout || row.path.length !== ROW_PATH_LENGTHS[layout]) {
      throw new Error(`Path ${row.path.join('/')} belongs to no record table.`);
    }

    const candidates = listRowRecords(row);
    const records = candidates.map(parseLocatedRecord).filter((located) => located !== undefined);
    // All records of a row have the same owner.
    const isAccepted =
      records.length > 0 &&
      hasLiveOwner(records[0]) &&
      countUtf8Bytes(JSON.stringify(row.value)) <= MAX_ROW_BYTES;
    invalidRecordCount += candidates.length - (isAccepted ? records.length : 0);
    if (!isAccepted) continue;

    validRows.push({ path: row.path, records });
    if (layout === 'flat' && isLiveRecord(records[0].record)) {
      liveOwnerKeys.add(getLocationKey(records[0]));
    }
  }
  return { validRows, invalidRecordCount };
}
