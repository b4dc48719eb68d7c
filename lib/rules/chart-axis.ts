import { MAX_TOTAL, type ScoreBand } from '@/data/check-in';

import { MAX_POOR_TOTAL, MIN_GOOD_TOTAL } from './scores';

export type ChartPoint = { date: string; value: number };

export type ValueAxis = {
  min: number;
  max: number;
  ticks: number[];
  /** Coloured value ranges behind the line. */
  zones: { band: ScoreBand; min: number; max: number }[];
};

const DEFAULT_MIN_TOTAL = 20;

/** An axis that contains all of `totals` and both band limits. */
export function getTotalAxis(totals: number[]): ValueAxis {
  const min = Math.floor(Math.min(DEFAULT_MIN_TOTAL, ...totals) / 10) * 10;
  // Zones meet between two whole totals, so that every point lies inside its own band's zone.
  const fairMin = MAX_POOR_TOTAL + 0.5;
  const goodMin = MIN_GOOD_TOTAL - 0.5;
  return {
    min,
    max: MAX_TOTAL,
    ticks: [min, MAX_POOR_TOTAL, MIN_GOOD_TOTAL, MAX_TOTAL],
    zones: [
      { band: 'poor', min, max: fairMin },
      { band: 'fair', min: fairMin, max: goodMin },
      { band: 'good', min: goodMin, max: MAX_TOTAL },
    ],
  };
}
