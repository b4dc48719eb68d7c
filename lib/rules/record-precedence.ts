import isPlainObject from 'lodash/isPlainObject';
import sortBy from 'lodash/sortBy';

import type { BaseRecord } from '@/data/record';

import { isLiveRecord } from './records';

export function stringifyWithSortedKeys(record: object): string {
  return JSON.stringify(record, (_key, value) =>
    isPlainObject(value)
      ? Object.fromEntries(sortBy(Object.entries(value), ([key]) => key))
      : value,
  );
}

/**
 * Whether `incoming` from a backup replaces `stored`: the later `updatedAt` wins, then a tombstone,
 * then the greater JSON text. False for equal versions. Sync uses `isNewerVersion` instead, because
 * the server must break a tie without the plaintext.
 */
export function isNewerRecord(incoming: BaseRecord, stored: BaseRecord | undefined): boolean {
  if (!stored) return true;
  if (incoming.updatedAt !== stored.updatedAt) return incoming.updatedAt > stored.updatedAt;
  if (isLiveRecord(incoming) !== isLiveRecord(stored)) return isLiveRecord(stored);
  // Almost every tie is between two copies of one version, and sorting keys is slow.
  if (JSON.stringify(incoming) === JSON.stringify(stored)) return false;
  return stringifyWithSortedKeys(incoming) > stringifyWithSortedKeys(stored);
}
