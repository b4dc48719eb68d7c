import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';

import {
  type Row,
  ROW_PATH_LENGTHS,
  type RowPath,
  type StateTree,
  type StorageFormat,
} from './format';
import { getPropertySource } from './packed-months';

/** Builds the state that `rows` hold. A table without rows is empty or has its initial value. */
export function assembleState({ tables }: StorageFormat, rows: Row[]): StateTree {
  const state: StateTree = mapValues(tables, (table) =>
    table.layout === 'single' ? table.initialValue : {},
  );
  const parents = new Set<StateTree>();
  for (const row of rows) {
    const { path } = row;
    let parent = state;
    for (const key of path.slice(0, -1)) parent = (parent[key] ??= {}) as StateTree;
    // An assignment would call the getter of a month that is still packed.
    const descriptor = Object.getOwnPropertyDescriptor(row, 'value') as PropertyDescriptor;
    Object.defineProperty(parent, path[path.length - 1], descriptor);
    parents.add(parent);
  }
  // Immer deep-freezes whatever an update leaves unfrozen, but skips the unchanged children of a
  // frozen object. Freezing only each row's parent limits its walk to the row that changes.
  parents.forEach((parent) => Object.freeze(parent));
  return state;
}

function diffBranch(path: RowPath, pathLength: number, previous: unknown, next: unknown): Row[] {
  if (previous === next) return [];
  if (path.length === pathLength) return [{ path, value: next }];

  const previousBranch = (previous ?? {}) as StateTree;
  const nextBranch = (next ?? {}) as StateTree;
  const changedKeys = Object.keys(nextBranch).filter(
    (key) => getPropertySource(nextBranch, key) !== getPropertySource(previousBranch, key),
  );
  const removedKeys = Object.keys(previousBranch).filter((key) => !(key in nextBranch));
  return [...changedKeys, ...removedKeys].flatMap((key) =>
    diffBranch([...path, key], pathLength, previousBranch[key], nextBranch[key]),
  );
}

/**
 * The rows whose reference differs between two states. A removed row has the value `undefined`.
 *
 * The order is safe to interrupt. Writes come first, owners before their records, so a tombstone
 * is stored before anything is removed. Removals follow, records before their owners, so whatever
 * is left still leads to that tombstone.
 */
export function listChangedRows(
  { tables }: StorageFormat,
  previous: StateTree,
  next: StateTree,
): Row[] {
  const changedRows = Object.entries(tables).flatMap(([name, { layout }]) =>
    diffBranch([name], ROW_PATH_LENGTHS[layout], previous[name], next[name]),
  );
  const [removedRows, writtenRows] = partition(changedRows, (row) => row.value === undefined);
  return [...writtenRows, ...removedRows.reverse()];
}
