import groupBy from 'lodash/groupBy';

import type { BaseRecord } from '@/data/record';
import { isLiveRecord } from '@/lib/rules/records';

import type { Row, StateTree, StorageFormat, TableDefinition } from './format';

/** The path of the owner's row, joined with slashes. */
function getOwnerPath(table: TableDefinition, row: Row): string | undefined {
  if (table.layout === 'single' || !table.owner) return undefined;
  const ownerId =
    table.layout === 'flat' ? (row.value as StateTree)[table.owner.idField] : row.path[1];
  return `${table.owner.table}/${ownerId}`;
}

/**
 * The rows that an interrupted deletion left behind, records before their owners. A row is one of
 * them only when its chain of owners ends in a tombstone, never when an owner is merely absent.
 */
export function listLeftoverRows({ tables }: StorageFormat, rows: Row[]): Row[] {
  const rowsByTable = groupBy(rows, (row) => row.path[0]);
  const deletedPaths = new Set<string>();
  const leftoverRows: Row[] = [];

  for (const [name, table] of Object.entries(tables)) {
    for (const row of rowsByTable[name] ?? []) {
      const ownerPath = getOwnerPath(table, row);
      const isLeftover = ownerPath !== undefined && deletedPaths.has(ownerPath);
      const isTombstone = table.layout === 'flat' && !isLiveRecord(row.value as BaseRecord);
      if (isLeftover) leftoverRows.push(row);
      if (isLeftover || isTombstone) deletedPaths.add(row.path.join('/'));
    }
  }
  return leftoverRows.reverse();
}
