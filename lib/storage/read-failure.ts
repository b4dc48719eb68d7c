export type ReadFailure = {
  cause: 'unavailable' | 'damaged_rows' | 'newer_version';
  /** 0 unless `cause` is `damaged_rows`. */
  damagedRowCount: number;
};

export class StorageReadError extends Error {
  readonly failure: ReadFailure;

  constructor(cause: ReadFailure['cause'], damagedRowCount = 0) {
    super(`Stored state not loaded: cause is ${cause}, damagedRowCount is ${damagedRowCount}.`);
    this.failure = { cause, damagedRowCount };
  }
}

/** Any error other than a `StorageReadError` comes from the storage itself. */
export function getReadFailure(error: unknown): ReadFailure {
  return error instanceof StorageReadError
    ? error.failure
    : { cause: 'unavailable', damagedRowCount: 0 };
}
