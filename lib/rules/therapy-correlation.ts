import findLast from 'lodash/findLast';
import groupBy from 'lodash/groupBy';

import type { CheckIn, Measure } from '@/data/check-in';
import type { DateRange } from '@/data/record';
import type { Therapy } from '@/data/therapy';

import { isAdherent, summarizeDoses } from './adherence';
import { addDays, countDaysBetween, getCalendarDate, getTrailingRange } from './calendar-date';
import { sliceByDateRange } from './dated-records';
import { listDoseEntries } from './dose-entries';
import type { TherapyHistory } from './dose-logs';
import { DAY_MS } from './durations';
import { compareMeans, type MeanChange } from './measure-changes';
import { getDoseIntervalMs, isTherapyActive } from './regimens';
import { mapMeasures } from './scores';

export const MIN_CORRELATION_DAY_COUNT = 5;

const BASELINE_DAY_COUNT = 14;
const MAX_CONCURRENT_START_DAYS = 14;

/** The check-ins in the 14 days before the start, and those on days with 80% adherence or more. */
type SampleSizes = { baselineDayCount: number; treatmentDayCount: number };

/** In each `MeanChange`, the earlier mean is the baseline's and the later one the treatment's. */
export type AvailableCorrelation = SampleSizes & {
  status: 'available';
  total: MeanChange;
  measures: Record<Measure, MeanChange>;
};

export type TherapyCorrelation =
  | AvailableCorrelation
  | (SampleSizes & { status: 'insufficient'; isActive: boolean })
  | { status: 'as_needed'; doseCount: number }
  | { status: 'not_started' };

/** True if `date` lies within one dose interval of `doseDate`, and the therapy has not stopped. */
function isCoveredByDose(therapy: Therapy, doseDate: string, date: string): boolean {
  if (date === doseDate) return true;
  if (therapy.endDate && date > therapy.endDate) return false;
  const regimen = findLast(therapy.regimens, ({ effectiveDate }) => effectiveDate <= doseDate);
  if (!regimen) return false;
  if (countDaysBetween(doseDate, date) * DAY_MS >= getDoseIntervalMs(regimen)) return false;
  const { stoppedAt, timeZone } = regimen;
  return !stoppedAt || date <= getCalendarDate(Date.parse(stoppedAt), timeZone);
}

/** The check-ins of `range` on adherent days. A day between doses follows the latest dose day. */
function listTreatmentCheckIns(
  history: TherapyHistory,
  checkIns: CheckIn[],
  range: DateRange,
  nowMs: number,
): CheckIn[] {
  const maxIntervalMs = Math.max(...history.therapy.regimens.map(getDoseIntervalMs));
  const startDate = addDays(range.startDate, -Math.ceil(maxIntervalMs / DAY_MS));
  const entriesByDate = groupBy(listDoseEntries(history, { ...range, startDate }, nowMs), 'date');
  const doseDates = Object.keys(entriesByDate).sort();

  let index = -1;
  return sliceByDateRange(checkIns, range).filter(({ date }) => {
    while (index + 1 < doseDates.length && doseDates[index + 1] <= date) index += 1;
    return (
      index >= 0 &&
      isCoveredByDose(history.therapy, doseDates[index], date) &&
      isAdherent(summarizeDoses(entriesByDate[doseDates[index]]))
    );
  });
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
  const treatment = listTreatmentCheckIns(history, checkIns, range, nowMs);
  const sampleSizes = { baselineDayCount: baseline.length, treatmentDayCount: treatment.length };
  if (Math.min(baseline.length, treatment.length) < MIN_CORRELATION_DAY_COUNT) {
    return { status: 'insufficient', ...sampleSizes, isActive: isTherapyActive(therapy, nowMs) };
  }
  return {
    status: 'available',
    ...sampleSizes,
    total: compareMeans(baseline, treatment, 'total'),
    measures: mapMeasures((measure) => compareMeans(baseline, treatment, measure)),
  };
}

/** The other elements of `therapies` that started within 14 days of `therapy`. */
export function listConcurrentTherapies(therapy: Therapy, therapies: Therapy[]): Therapy[] {
  return therapies.filter(
    ({ id, startDate }) =>
      id !== therapy.id &&
      Math.abs(countDaysBetween(therapy.startDate, startDate)) <= MAX_CONCURRENT_START_DAYS,
  );
}
