import { type CheckIn, MAX_SCORE, MAX_TOTAL, type Measure, type ScoreBand } from '@/data/check-in';

import { MAX_POOR_SCORE, MAX_POOR_TOTAL, MIN_GOOD_SCORE, MIN_GOOD_TOTAL } from '../scores';

export type ChartPoint = { date: string; value: number };

export type ValueAxis = {
  min: number;
  max: number;
  ticks: number[];
  /** Colored value ranges behind the line. */
  zones: { band: ScoreBand; min: number; max: number }[];
};

const DEFAULT_MIN_TOTAL = 20;

function createBandedAxis(min: number, maxPoor: number, minGood: number, max: number): ValueAxis {
  // Zones meet between two whole values, so that every point lies inside its own band's zone.
  const fairMin = maxPoor + 0.5;
  const goodMin = minGood - 0.5;
  return {
    min,
    max,
    ticks: [min, maxPoor, minGood, max],
    zones: [
      { band: 'poor', min, max: fairMin },
      { band: 'fair', min: fairMin, max: goodMin },
      { band: 'good', min: goodMin, max },
    ],
  };
}

/** The 0–10 axis of a single measure. */
export const MEASURE_AXIS = createBandedAxis(0, MAX_POOR_SCORE, MIN_GOOD_SCORE, MAX_SCORE);

/** An axis that contains all of `totals` and both band limits. */
export function getTotalAxis(totals: number[]): ValueAxis {
  const min = Math.floor(Math.min(DEFAULT_MIN_TOTAL, ...totals) / 10) * 10;
  return createBandedAxis(min, MAX_POOR_TOTAL, MIN_GOOD_TOTAL, MAX_TOTAL);
}

export function listChartPoints(checkIns: CheckIn[], field: Measure | 'total'): ChartPoint[] {
  return checkIns.map((checkIn) => ({ date: checkIn.date, value: checkIn[field] }));
}
