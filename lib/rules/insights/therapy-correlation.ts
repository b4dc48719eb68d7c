import type { CheckIn, Measure } from '@/data/check-in';
import type { DateRange } from '@/data/record';
import type { Therapy } from '@/data/therapy';

import { sliceByDateRange } from '../dated-records';
import { compareMeans, type MeanChange } from './measure-changes';
import { summarizeDoses } from '../doses/adherence';
import { listAdherentDates } from '../doses/adherent-dates';
import {
  listDoseEntries,
  listUnloggedDoses,
  MISSED_DOSE_THRESHOLD_MS,
} from '../doses/dose-entries';
import type { TherapyHistory } from '../doses/dose-logs';
import { mapMeasures } from '../scores';
import { getLastRegimen, getTherapyEndMs, isTherapyActive } from '../therapies/regimens';
import {
  addDays,
  countDaysBetween,
  getCalendarDate,
  getTrailingRange,
} from '../time/calendar-date';
import { getDayStartMs } from '../time/wall-clock';

export const MIN_CORRELATION_DAY_COUNT = 5;

const BASELINE_DAY_COUNT = 14;
const MAX_CONCURRENT_START_DAYS = 14;

/** The check-ins in the 14 days before the start, and those on days with 80% adherence or more. */
type SampleSizes = { baselineDayCount: number; treatmentDayCount: number };

/** In each `MeanChange`, the earlier mean is the baseline's and the later one the treatment's. */
type AvailableCorrelation = SampleSizes & {
  status: 'available';
  total: MeanChange;
  measures: Record<Measure, MeanChange>;
};

export type TherapyCorrelation =
  | AvailableCorrelation
  | (SampleSizes & { status: 'insufficient'; canGainTreatmentDays: boolean })
  | { status: 'as_needed'; doseCount: number }
  | { status: 'not_started' };

function getTimeZone({ regimens }: Therapy): string {
  return getLastRegimen(regimens).timeZone;
}

/** False if `range` is over or too short, or the therapy ends before it can have 5 such days. */
function canCompleteTreatmentSample(
  therapy: Therapy,
  treatment: CheckIn[],
  range: DateRange,
  nowMs: number,
): boolean {
  const today = getCalendarDate(nowMs, getTimeZone(therapy));
  if (!isTherapyActive(therapy, nowMs) || range.endDate < today) return false;
  const pastDayCount = treatment.filter(({ date }) => date < today).length;
  const remainingDayCount = therapy.endDate
    ? countDaysBetween(today, therapy.endDate) + 1
    : Infinity;
  const rangeDayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  // A range that includes the start date can still grow; a later one only moves.
  const maxDayCount = range.startDate > therapy.startDate ? rangeDayCount : Infinity;
  return Math.min(pastDayCount + remainingDayCount, maxDayCount) >= MIN_CORRELATION_DAY_COUNT;
}

/**
 * Compares the adherent days of `range` with the 14 days before the therapy started. `checkIns` is
 * the pet's whole history, ascending by date, because that baseline may precede `range`.
 */
export function calculateTherapyCorrelation(
  history: TherapyHistory,
  checkIns: CheckIn[],
  range: DateRange,
  nowMs: number,
): TherapyCorrelation {
  const { therapy } = history;
  if (therapy.startDate > range.endDate) return { status: 'not_started' };
  if (therapy.regimens.every(({ frequencyType }) => frequencyType === 'as_needed')) {
    const { givenCount } = summarizeDoses(listDoseEntries(history, range, nowMs));
    return { status: 'as_needed', doseCount: givenCount };
  }

  const baselineRange = getTrailingRange(addDays(therapy.startDate, -1), BASELINE_DAY_COUNT);
  const baseline = sliceByDateRange(checkIns, baselineRange);
  const adherentDates = new Set(listAdherentDates(history, range, nowMs));
  const treatment = sliceByDateRange(checkIns, range).filter(({ date }) => adherentDates.has(date));
  const sampleSizes = { baselineDayCount: baseline.length, treatmentDayCount: treatment.length };
  if (Math.min(baseline.length, treatment.length) < MIN_CORRELATION_DAY_COUNT) {
    const canGainTreatmentDays = canCompleteTreatmentSample(therapy, treatment, range, nowMs);
    return { status: 'insufficient', ...sampleSizes, canGainTreatmentDays };
  }
  return {
    status: 'available',
    ...sampleSizes,
    total: compareMeans(baseline, treatment, 'total'),
    measures: mapMeasures((measure) => compareMeans(baseline, treatment, measure)),
  };
}

/**
 * The latest instant up to `nowMs` at which the clock alone could change a correlation: the start
 * of the day, a dose becoming missed or the therapy's end. Both instants give the same result.
 */
export function getCorrelationChangeMs(history: TherapyHistory, nowMs: number): number {
  const timeZone = getTimeZone(history.therapy);
  const dayStartMs = getDayStartMs(getCalendarDate(nowMs, timeZone), timeZone);
  const span = { startMs: dayStartMs - MISSED_DOSE_THRESHOLD_MS, endMs: nowMs };
  const changeTimes = [
    dayStartMs,
    getTherapyEndMs(history.therapy),
    ...listUnloggedDoses(history, span).map(({ timeMs }) => timeMs + MISSED_DOSE_THRESHOLD_MS),
  ];
  return Math.max(...changeTimes.filter((timeMs) => timeMs <= nowMs));
}

/** The other elements of `therapies` that started within 14 days of `therapy`. */
export function listConcurrentTherapies(therapy: Therapy, therapies: Therapy[]): Therapy[] {
  return therapies.filter(
    ({ id, startDate }) =>
      id !== therapy.id &&
      Math.abs(countDaysBetween(therapy.startDate, startDate)) <= MAX_CONCURRENT_START_DAYS,
  );
}
