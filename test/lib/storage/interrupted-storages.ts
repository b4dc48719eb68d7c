import { createMemoryStorage } from '@/dev/fakes/memory-storage';

/** The storage at index N is what a kill after the first N writes of `writeLog` leaves. */
export function listInterruptedStorages(initialRows, writeLog) {
  const rows = new Map(initialRows);
  const storages = [createMemoryStorage(rows)];
  for (const { key, value } of writeLog) {
    if (value === null) rows.delete(key);
    else rows.set(key, value);
    storages.push(createMemoryStorage(rows));
  }
  return storages;
}
