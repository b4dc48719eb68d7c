import type { KeyValueStorage } from '@/lib/services';

import type { StateTree, StorageFormat } from './format';
import { loadState, type RecoveryOptions } from './load-state';
import { eraseAllRows, forceManifestWrite, listAppKeys, writeRawRow } from './raw-rows';
import { encodeRow } from './row-codec';
import { ERASE_MARKER_KEY } from './row-keys';
import { assembleState, listChangedRows } from './state-rows';
import { createWriteQueue } from './write-queue';

export type StorageEngineListener = {
  onWriteFailure(): void;
  /** The storage now holds exactly `state`. */
  onStateWritten(state: StateTree): void;
};

export type StorageEngine = {
  /** Reads the state. Any repair that it needs is written by the next `flush`. */
  load(recovery?: RecoveryOptions): Promise<StateTree>;
  /** Queues the rows of `state` that changed. Call it only with a state that `load` led to. */
  save(state: StateTree): void;
  /** Queues the removal of every row, quarantined ones included, instead of any unwritten save. */
  erase(): void;
  /** Writes what is queued. Resolves when that is done or a write has failed. */
  flush(): Promise<void>;
  hasQuarantinedRows(): boolean;
};

export function createStorageEngine(
  storage: KeyValueStorage,
  format: StorageFormat,
  listener: StorageEngineListener,
): StorageEngine {
  // After failing to read a row, iOS omits its key until the app restarts. A retry that forgot the
  // key would load without the row, and a later save would overwrite it.
  const listedKeys = new Set<string>();
  let quarantinedKeys = new Set<string>();
  /** What the storage holds once the queued row writes are done. */
  let queuedState = assembleState(format, []);
  let latestState = queuedState;

  const queue = createWriteQueue({
    onFailure: listener.onWriteFailure,
    onRetry: () => forceManifestWrite(storage),
    onEmpty: () => listener.onStateWritten(queuedState),
  });

  /** Runs as a task, so that all saves made during earlier writes become one set of row writes. */
  function enqueueChangedRows(): void {
    for (const row of listChangedRows(format, queuedState, latestState)) {
      queue.enqueue(() => writeRawRow(storage, encodeRow(format, row, quarantinedKeys)));
    }
    queuedState = latestState;
  }

  function erase(): void {
    quarantinedKeys = new Set();
    queuedState = latestState = assembleState(format, []);
    queue.clear();
    queue.enqueue(() => eraseAllRows(storage));
  }

  async function load(recovery?: RecoveryOptions): Promise<StateTree> {
    (await listAppKeys(storage)).forEach((key) => listedKeys.add(key));
    if (listedKeys.has(ERASE_MARKER_KEY)) {
      erase();
      return latestState;
    }

    const result = await loadState(storage, format, [...listedKeys].sort(), recovery);
    quarantinedKeys = result.quarantinedKeys;
    queuedState = latestState = result.state;
    result.repairs.forEach((rawRow) => queue.enqueue(() => writeRawRow(storage, rawRow)));
    return latestState;
  }

  function save(state: StateTree): void {
    latestState = state;
    queue.enqueue(enqueueChangedRows);
  }

  return {
    load,
    save,
    erase,
    flush: queue.flush,
    hasQuarantinedRows: () => quarantinedKeys.size > 0,
  };
}
