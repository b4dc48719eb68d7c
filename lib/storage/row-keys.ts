import type { RowPath } from './format';

const APP_PREFIX = 'sunpatch/';
const ROW_PREFIX = `${APP_PREFIX}rows/`;
const QUARANTINE_PREFIX = `${APP_PREFIX}quarantine/`;
const REPLACEMENT_SUFFIX = '#';

/** Exists while all data is being deleted. */
export const ERASE_MARKER_KEY = `${APP_PREFIX}erase`;

/** Holds no data. It is read or written only to exercise the storage itself. */
export const PROBE_KEY = `${APP_PREFIX}probe`;

/** A marker's key is its whole meaning. Its value is never read, so it cannot be damaged. */
export const MARKER_VALUE = 'true';

export function isAppKey(key: string): boolean {
  return key.startsWith(APP_PREFIX);
}

export function getQuarantineMarkerKey(rowKey: string): string {
  return rowKey.replace(ROW_PREFIX, QUARANTINE_PREFIX);
}

/** The row keys that have a quarantine marker in `keys`. */
export function listQuarantinedKeys(keys: string[]): string[] {
  return keys
    .filter((key) => key.startsWith(QUARANTINE_PREFIX))
    .map((markerKey) => markerKey.replace(QUARANTINE_PREFIX, ROW_PREFIX));
}

/**
 * The key under which the row at `path` is written. An unreadable row cannot be copied elsewhere,
 * so a quarantined row keeps its key and its replacement gets a suffix.
 */
export function getRowKey(path: RowPath, quarantinedKeys: ReadonlySet<string>): string {
  let key = ROW_PREFIX + path.map(encodeURIComponent).join('/');
  while (quarantinedKeys.has(key)) key += REPLACEMENT_SUFFIX;
  return key;
}

/** Whether `key` holds current data. A replacement does once its predecessor is quarantined. */
export function isActiveRowKey(key: string, quarantinedKeys: ReadonlySet<string>): boolean {
  if (!key.startsWith(ROW_PREFIX) || quarantinedKeys.has(key)) return false;
  return !key.endsWith(REPLACEMENT_SUFFIX) || quarantinedKeys.has(key.slice(0, -1));
}

export function parseRowKey(key: string): RowPath {
  const [encodedPath] = key.slice(ROW_PREFIX.length).split(REPLACEMENT_SUFFIX);
  return encodedPath.split('/').map(decodeURIComponent);
}
