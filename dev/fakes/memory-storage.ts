import type { KeyValueStorage } from '@/lib/services';

/** The size of Android's `CursorWindow`. A larger row can be written, but never read. */
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** A completed `setItem`, or a completed `removeItem` when `value` is null. */
type StorageWrite = { key: string; value: string | null };

export type MemoryStorage = KeyValueStorage & {
  rows: Map<string, string>;
  /** Oldest first. Failed writes are not logged. */
  writeLog: StorageWrite[];
  /** While true, `getAllKeys` and `multiGet` reject. */
  shouldFailReads: boolean;
  /** While true, `setItem` and `removeItem` reject and change nothing. */
  shouldFailWrites: boolean;
};

function isRowTooLarge(value: string): boolean {
  // The first comparison keeps the encoding of ordinary rows out of benchmarks.
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_READABLE_ROW_BYTES &&
    new TextEncoder().encode(value).length > MAX_READABLE_ROW_BYTES
  );
}

/** An in-memory AsyncStorage. It copies `initialRows`, which may be another instance's `rows`. */
export function createMemoryStorage(
  initialRows: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  function readRow(key: string): string | null {
    const value = storage.rows.get(key) ?? null;
    if (value !== null && isRowTooLarge(value)) {
      throw new Error(`Row "${key}" exceeds ${MAX_READABLE_ROW_BYTES} bytes.`);
    }
    return value;
  }

  function assertReadable(): void {
    if (storage.shouldFailReads) throw new Error('Read rejected: shouldFailReads is true.');
  }

  function assertWritable(): void {
    if (storage.shouldFailWrites) throw new Error('Write rejected: shouldFailWrites is true.');
  }

  const storage: MemoryStorage = {
    rows: new Map(initialRows),
    writeLog: [],
    shouldFailReads: false,
    shouldFailWrites: false,

    async getAllKeys() {
      assertReadable();
      return [...storage.rows.keys()];
    },

    async multiGet(keys) {
      assertReadable();
      return keys.map((key) => [key, readRow(key)]);
    },

    async setItem(key, value) {
      assertWritable();
      storage.rows.set(key, value);
      storage.writeLog.push({ key, value });
    },

    async removeItem(key) {
      assertWritable();
      storage.rows.delete(key);
      storage.writeLog.push({ key, value: null });
    },
  };
  return storage;
}
