import type { Alert } from './alert';
import type { CheckIn } from './check-in';
import type { Pet } from './pet';
import type { PartitionedTable, RecordTable } from './record';
import type { Settings } from './settings';

/** The part of the Redux state that is written to the phone's storage. */
export type StoredState = {
  settings: Settings;
  pets: RecordTable<Pet>;
  /** By pet id. */
  checkIns: PartitionedTable<CheckIn>;
  /** By pet id. */
  alerts: PartitionedTable<Alert>;
};
