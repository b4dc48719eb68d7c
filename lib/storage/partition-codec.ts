import type { DoseLog } from '@/data/dose-log';
import type { BaseRecord, RecordTable } from '@/data/record';
import { isLiveRecord } from '@/lib/rules/records';

import type { StateTree } from './format';

/** A dose that was given when it was logged. Its therapy and dosage are those of its template. */
type DoseTuple = [
  id: string,
  date: string,
  status: DoseLog['status'],
  scheduledAt: string | undefined,
  loggedAt: string,
  updatedAt: string,
];

/** A stored month. The template of a tuple is the last live record before it. */
export type PackedPartition = (BaseRecord | DoseTuple)[];

/** Runs for every dose log at launch, where destructuring the array would be too slow. */
function isDoseTuple(tuple: unknown[]): boolean {
  return (
    tuple.length === 6 &&
    typeof tuple[0] === 'string' &&
    typeof tuple[1] === 'string' &&
    (tuple[2] === 'given' || tuple[2] === 'late') &&
    typeof tuple[3] === 'string' &&
    typeof tuple[4] === 'string' &&
    typeof tuple[5] === 'string'
  );
}

function expandDoseTuple(tuple: DoseTuple, template: DoseLog): DoseLog {
  return {
    id: tuple[0],
    date: tuple[1],
    status: tuple[2],
    scheduledAt: tuple[3],
    loggedAt: tuple[4],
    givenAt: tuple[4],
    updatedAt: tuple[5],
    therapyId: template.therapyId,
    doseAmount: template.doseAmount,
    doseUnit: template.doseUnit,
    costMinor: template.costMinor,
  };
}

/** An undefined field equals an absent one, as in JSON. */
function hasEqualFields(left: StateTree, right: StateTree): boolean {
  const isEqualField = (field: string): boolean => left[field] === right[field];
  return Object.keys(left).every(isEqualField) && Object.keys(right).every(isEqualField);
}

/** A log becomes a tuple only if expanding that tuple gives the same log, so no field is lost. */
export function packDoseLogs(logs: RecordTable<DoseLog>): PackedPartition {
  let template: DoseLog | undefined;
  return Object.values(logs).map((log) => {
    if (!isLiveRecord(log)) return log;
    const { id, date, status, scheduledAt, loggedAt, updatedAt } = log;
    const tuple: DoseTuple = [id, date, status, scheduledAt, loggedAt, updatedAt];
    if (template && isDoseTuple(tuple) && hasEqualFields(expandDoseTuple(tuple, template), log)) {
      return tuple;
    }
    template = log;
    return log;
  });
}

/** Returns the entries that are not tuples. Throws for a tuple that cannot be expanded. */
export function listWholeRecords(entries: PackedPartition): BaseRecord[] {
  const wholeRecords: BaseRecord[] = [];
  let hasTemplate = false;
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index];
    if (!Array.isArray(entry)) {
      wholeRecords.push(entry);
      hasTemplate ||= isLiveRecord(entry);
    } else if (!hasTemplate || !isDoseTuple(entry)) {
      throw new Error(`The tuple at index ${index} is malformed or has no template.`);
    }
  }
  return wholeRecords;
}

/** Checks nothing. */
export function expandDoseTuples(entries: PackedPartition): BaseRecord[] {
  let template: BaseRecord | undefined;
  return entries.map((entry) => {
    if (Array.isArray(entry)) return expandDoseTuple(entry, template as DoseLog);
    if (isLiveRecord(entry)) template = entry;
    return entry;
  });
}

export function indexRecordsById(records: BaseRecord[]): RecordTable<BaseRecord> {
  // An object without a prototype starts as a hash table, which halves the time to fill it.
  const partition: RecordTable<BaseRecord> = Object.create(null);
  for (let index = 0; index < records.length; index++) {
    partition[records[index].id] = records[index];
  }
  return partition;
}
