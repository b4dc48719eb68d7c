import snakeCase from 'lodash/snakeCase';
import { unparse } from 'papaparse';

import { type CheckIn, MEASURES } from '@/data/check-in';
import type { DateRange } from '@/data/record';
import type { Therapy } from '@/data/therapy';
import { type DoseEntry, listDoseEntries } from '@/lib/rules/doses/dose-entries';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { convertToMajorUnits } from '@/lib/rules/money';
import { getScoreBand } from '@/lib/rules/scores';
import { getLocalDateTime } from '@/lib/rules/time/wall-clock';

type CsvContext = { petName: string; disclaimer: string };

type DoseRow = { therapy: Therapy; entry: DoseEntry };

/** Column names and their order are a released format. See docs/reports.md. */
type CsvColumn<Row> = [name: string, getValue: (row: Row) => string | number | boolean | undefined];

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's default pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

function createCsv<Row>(rows: Row[], columns: CsvColumn<Row>[]): string {
  const header = columns.map(([name]) => name);
  const getters = columns.map(([, getValue]) => getValue);
  const records = rows.map((row) => getters.map((getValue) => getValue(row)));
  return BYTE_ORDER_MARK + unparse([header, ...records], { escapeFormulae: FORMULA_PATTERN });
}

export function createCheckInCsv(checkIns: CheckIn[], { petName, disclaimer }: CsvContext): string {
  return createCsv(checkIns, [
    ['date', (checkIn) => checkIn.date],
    ['pet', () => petName],
    ...MEASURES.map((measure): CsvColumn<CheckIn> => [
      snakeCase(measure),
      (checkIn) => checkIn[measure],
    ]),
    ['total', (checkIn) => checkIn.total],
    ['band', (checkIn) => getScoreBand(checkIn.total)],
    ['note', (checkIn) => checkIn.notes],
    ...MEASURES.map((measure): CsvColumn<CheckIn> => [
      `${snakeCase(measure)}_note`,
      (checkIn) => checkIn.measureNotes?.[measure],
    ]),
    ['disclaimer', () => disclaimer],
  ]);
}

/** The logged and missed doses of `range`, ascending by time. */
export function listDoseRows(
  histories: TherapyHistory[],
  range: DateRange,
  nowMs: number,
): DoseRow[] {
  return histories
    .flatMap((history) =>
      listDoseEntries(history, range, nowMs)
        .filter(({ log, status }) => log || status === 'missed')
        .map((entry) => ({ therapy: history.therapy, entry })),
    )
    .sort((left, right) => left.entry.timeMs - right.entry.timeMs);
}

function getDoseCost({ therapy, entry: { log } }: DoseRow): number | undefined {
  if (log?.costMinor === undefined || log.status === 'skipped') return undefined;
  return convertToMajorUnits(log.costMinor, therapy.currency);
}

export function createDoseCsv(
  doses: DoseRow[],
  { petName, disclaimer }: CsvContext,
  timeZone: string,
): string {
  // Spreadsheets read a date-time only with a space in place of the ISO `T`.
  const formatTime = (timeMs: number): string =>
    getLocalDateTime(timeMs, timeZone).replace('T', ' ');

  return createCsv(doses, [
    ['date', ({ entry }) => entry.date],
    ['pet', () => petName],
    ['therapy', ({ therapy }) => therapy.name],
    ['kind', ({ therapy }) => therapy.kind],
    ['amount', ({ entry }) => entry.quantity.doseAmount],
    ['unit', ({ entry }) => entry.quantity.doseUnit],
    ['status', ({ entry }) => entry.status],
    [
      'scheduled_at',
      ({ entry: { log, timeMs } }) => (log && !log.scheduledAt ? undefined : formatTime(timeMs)),
    ],
    ['given_at', ({ entry: { log } }) => log?.givenAt && formatTime(Date.parse(log.givenAt))],
    ['time_zone', () => timeZone],
    ['logged_twice', ({ entry }) => entry.isLoggedTwice ?? false],
    ['cost', getDoseCost],
    ['currency', ({ therapy }) => therapy.currency],
    ['note', ({ entry }) => entry.log?.note],
    ['disclaimer', () => disclaimer],
  ]);
}
