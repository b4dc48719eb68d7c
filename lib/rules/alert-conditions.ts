import takeRightWhile from 'lodash/takeRightWhile';

import type { AlertCondition } from '@/data/alert';
import { type CheckIn, MEASURES } from '@/data/check-in';
import type { Species } from '@/data/pet';

import {
  listFastestDecliningMeasures,
  listLowestMeasures,
  listMostChangedMeasures,
} from './alerts/alert-measures';
import { sliceByDateRange } from './dated-records';
import { calculateMeanScore, calculateTotalSlope, MAX_POOR_TOTAL } from './scores';
import {
  calculateSampleVariance,
  convertToNumber,
  createFraction,
  isAtLeast,
  isAtMost,
  multiplyFractions,
  subtractFractions,
} from './statistics';
import { addDays } from './time/calendar-date';

/** Inclusive day offsets from the evaluated date, and the check-ins that a rule needs in them. */
type DayWindow = { startOffset: number; endOffset: number; minCount: number };

const RECENT_WINDOW = { startOffset: -13, endOffset: 0, minCount: 7 };
const ANOMALY_BASELINE_WINDOW = { startOffset: -30, endOffset: -1, minCount: 10 };
const GRADUAL_BASELINE_WINDOW = { startOffset: -89, endOffset: -30, minCount: 14 };

const MAX_URGENT_TOTAL = 20;
const MAX_LOW_SCORE = 2;
const CONSECUTIVE_CRITICAL_COUNT = 3;
const CONSECUTIVE_LOW_COUNT = 2;
const RAPID_BASELINE_COUNT = 3;
const MIN_RAPID_DROP = createFraction(10);
const MIN_GRADUAL_DROP = createFraction(4);
const MAX_DECLINE_SLOPE = createFraction(-1, 2);
const MIN_ANOMALY_VARIANCE = createFraction(1);
const MAX_NORMAL_SQUARED_Z_SCORE = createFraction(2 ** 2);
const URGENT_APPETITE_SPECIES: Species[] = ['cat', 'rabbit'];

/** No rule with a calendar window reads more than this many days before the evaluated date. */
export const ALERT_LOOKBACK_DAYS = -GRADUAL_BASELINE_WINDOW.startOffset;

/** The other rules read at most this many earlier check-ins, however old they are. */
export const ALERT_LOOKBACK_CHECK_IN_COUNT = RAPID_BASELINE_COUNT;

/** The conditions that the last of `checkIns` meets. `checkIns` ascends by date. */
export function evaluateAlertConditions(checkIns: CheckIn[], species: Species): AlertCondition[] {
  const latest = checkIns.at(-1);
  if (!latest) return [];

  return [
    ...evaluateCriticalTotal(latest, checkIns),
    ...evaluateRapidDecline(latest, checkIns),
    ...evaluateSteadyDecline(latest, checkIns),
    ...evaluateGradualDecline(latest, checkIns),
    ...evaluateLowMeasures(latest, checkIns),
    ...evaluateAnomaly(latest, checkIns),
    ...evaluateUrgentTotal(latest),
    ...evaluateUrgentAppetite(latest, species),
  ];
}

function evaluateCriticalTotal(latest: CheckIn, checkIns: CheckIn[]): AlertCondition[] {
  const totals = takeRightWhile(
    listTotals(checkIns.slice(-CONSECUTIVE_CRITICAL_COUNT)),
    (total) => total <= MAX_POOR_TOTAL,
  );
  if (totals.length === 0) return [];

  const severity = totals.length === CONSECUTIVE_CRITICAL_COUNT ? 'consult_vet' : 'warning';
  const figures = { totals, measures: listLowestMeasures(latest) };
  return [{ rule: 'critical_total', severity, figures }];
}

function evaluateRapidDecline(latest: CheckIn, checkIns: CheckIn[]): AlertCondition[] {
  const baseline = checkIns.slice(-RAPID_BASELINE_COUNT - 1, -1);
  if (baseline.length < RAPID_BASELINE_COUNT) return [];

  const baselineMean = calculateMeanScore(baseline, 'total');
  const drop = subtractFractions(baselineMean, createFraction(latest.total));
  if (!isAtLeast(drop, MIN_RAPID_DROP)) return [];

  const figures = {
    total: latest.total,
    baselineMean: convertToNumber(baselineMean),
    measures: listMostChangedMeasures(baseline, [latest]),
  };
  return [{ rule: 'rapid_decline', severity: 'warning', figures }];
}

function evaluateSteadyDecline(latest: CheckIn, checkIns: CheckIn[]): AlertCondition[] {
  const recent = sliceDayWindow(checkIns, latest.date, RECENT_WINDOW);
  if (recent.length < RECENT_WINDOW.minCount) return [];

  const slope = calculateTotalSlope(recent);
  if (!isAtMost(slope, MAX_DECLINE_SLOPE)) return [];

  const figures = {
    slopePerDay: convertToNumber(slope),
    measures: listFastestDecliningMeasures(recent),
  };
  return [{ rule: 'steady_decline', severity: 'warning', figures }];
}

function evaluateGradualDecline(latest: CheckIn, checkIns: CheckIn[]): AlertCondition[] {
  const recent = sliceDayWindow(checkIns, latest.date, RECENT_WINDOW);
  const baseline = sliceDayWindow(checkIns, latest.date, GRADUAL_BASELINE_WINDOW);
  if (recent.length < RECENT_WINDOW.minCount) return [];
  if (baseline.length < GRADUAL_BASELINE_WINDOW.minCount) return [];

  const recentMean = calculateMeanScore(recent, 'total');
  const baselineMean = calculateMeanScore(baseline, 'total');
  if (!isAtLeast(subtractFractions(baselineMean, recentMean), MIN_GRADUAL_DROP)) return [];

  const figures = {
    recentMean: convertToNumber(recentMean),
    baselineMean: convertToNumber(baselineMean),
    measures: listMostChangedMeasures(baseline, recent),
  };
  return [{ rule: 'gradual_decline', severity: 'warning', figures }];
}

function evaluateLowMeasures(latest: CheckIn, checkIns: CheckIn[]): AlertCondition[] {
  const lowMeasures = MEASURES.filter((measure) => isLowScore(latest[measure]));
  return lowMeasures.flatMap((measure): AlertCondition[] => {
    const scores = takeRightWhile(
      checkIns.slice(-CONSECUTIVE_LOW_COUNT).map((checkIn) => checkIn[measure]),
      isLowScore,
    );
    if (measure !== 'comfort' && scores.length < CONSECUTIVE_LOW_COUNT) return [];

    const severity = measure === 'comfort' ? 'consult_vet' : 'warning';
    return [{ rule: 'category_low', category: measure, severity, figures: { scores } }];
  });
}

function evaluateAnomaly(latest: CheckIn, checkIns: CheckIn[]): AlertCondition[] {
  const baseline = sliceDayWindow(checkIns, latest.date, ANOMALY_BASELINE_WINDOW);
  if (baseline.length < ANOMALY_BASELINE_WINDOW.minCount) return [];

  const baselineMean = calculateMeanScore(baseline, 'total');
  const variance = calculateSampleVariance(listTotals(baseline));
  const deviation = subtractFractions(createFraction(latest.total), baselineMean);
  // Both sides are squared, because a standard deviation is not a ratio of integers.
  const squaredLimit = multiplyFractions(
    MAX_NORMAL_SQUARED_Z_SCORE,
    isAtLeast(variance, MIN_ANOMALY_VARIANCE) ? variance : MIN_ANOMALY_VARIANCE,
  );
  if (isAtMost(multiplyFractions(deviation, deviation), squaredLimit)) return [];

  const isAbove = deviation.numerator > 0;
  const category = isAbove ? 'above_baseline' : 'below_baseline';
  const figures = {
    total: latest.total,
    baselineMean: convertToNumber(baselineMean),
    measures: isAbove
      ? listMostChangedMeasures([latest], baseline)
      : listMostChangedMeasures(baseline, [latest]),
  };
  return [{ rule: 'anomaly', category, severity: 'info', figures }];
}

function evaluateUrgentTotal(latest: CheckIn): AlertCondition[] {
  if (latest.total > MAX_URGENT_TOTAL) return [];

  const figures = { total: latest.total, measures: listLowestMeasures(latest) };
  return [{ rule: 'consult_vet', category: 'total', severity: 'consult_vet', figures }];
}

function evaluateUrgentAppetite(latest: CheckIn, species: Species): AlertCondition[] {
  if (!URGENT_APPETITE_SPECIES.includes(species) || !isLowScore(latest.appetite)) return [];

  const figures = { score: latest.appetite };
  return [{ rule: 'consult_vet', category: 'appetite', severity: 'consult_vet', figures }];
}

function sliceDayWindow(checkIns: CheckIn[], date: string, window: DayWindow): CheckIn[] {
  return sliceByDateRange(checkIns, {
    startDate: addDays(date, window.startOffset),
    endDate: addDays(date, window.endOffset),
  });
}

function isLowScore(score: number): boolean {
  return score <= MAX_LOW_SCORE;
}

function listTotals(checkIns: CheckIn[]): number[] {
  return checkIns.map((checkIn) => checkIn.total);
}
