import round from 'lodash/round';

import type { Therapy } from '@/data/therapy';
import type { MeanChange } from '@/lib/rules/insights/measure-changes';
import {
  MIN_CORRELATION_DAY_COUNT,
  type TherapyCorrelation,
} from '@/lib/rules/insights/therapy-correlation';
import type { TherapyMarker } from '@/lib/rules/insights/therapy-markers';
import type { Trend } from '@/lib/rules/insights/trend';
import { DAYS_PER_WEEK } from '@/lib/rules/time/durations';

import type { Localization } from './localization';
import { formatRegimen } from './therapy-text';

/** A mean score, such as "42.7". */
export function formatMean(mean: number, { formatNumber }: Localization): string {
  return formatNumber(mean, 1);
}

/** A difference of two means, such as "+7.2", "−1" or "0". */
export function formatDifference(
  { difference }: MeanChange,
  { formatSignedNumber }: Localization,
): string {
  return formatSignedNumber(difference, 1);
}

/** "About 3 points better each week, from 30 check-ins." */
export function formatTrendSentence(
  { direction, slopePerDay }: Trend,
  checkInCount: number,
  { t }: Localization,
): string {
  if (direction === 'steady') return t('insights.trend.steady', { checkInCount });
  const weeklyChange = Math.abs(slopePerDay) * DAYS_PER_WEEK;
  return weeklyChange < 1
    ? t(`insights.trend.slowly.${direction}`, { checkInCount })
    : t(`insights.trend.${direction}`, { count: Math.round(weeklyChange), checkInCount });
}

/** "+7.2 points", "Not enough data", "2 doses" or "Not started yet". */
export function formatCorrelationResult(
  correlation: TherapyCorrelation,
  localization: Localization,
): string {
  const { t } = localization;
  switch (correlation.status) {
    case 'available':
      return t('correlation.points', {
        count: round(Math.abs(correlation.total.difference), 1),
        difference: formatDifference(correlation.total, localization),
      });
    case 'insufficient':
      return t('correlation.notEnoughData');
    case 'as_needed':
      return t('correlation.doseCount', { count: correlation.doseCount });
    case 'not_started':
      return t('correlation.planned');
  }
}

/** "42.7 before (12 days), 49.9 with it (17 days)", or why there is no such comparison. */
export function formatCorrelationDetail(
  correlation: TherapyCorrelation,
  localization: Localization,
): string {
  const { t } = localization;
  if (correlation.status === 'not_started') return t('correlation.notStarted');
  if (correlation.status === 'as_needed') return t('correlation.asNeeded');

  const { baselineDayCount, treatmentDayCount } = correlation;
  if (correlation.status === 'available') {
    return t('correlation.means', {
      baselineMean: formatMean(correlation.total.earlierMean, localization),
      baselineDayCount,
      treatmentMean: formatMean(correlation.total.laterMean, localization),
      treatmentDayCount,
    });
  }
  if (baselineDayCount === 0) return t('correlation.noBaseline');
  if (baselineDayCount < MIN_CORRELATION_DAY_COUNT) {
    return t('correlation.shortBaseline', { count: baselineDayCount });
  }
  return correlation.canGainTreatmentDays
    ? t('correlation.missingDays', { count: MIN_CORRELATION_DAY_COUNT - treatmentDayCount })
    : t('correlation.shortTreatment', { treatmentDayCount });
}

/** "Fish oil started around the same time." `therapies` holds at least one element. */
export function formatConcurrentTherapies(therapies: Therapy[], { t }: Localization): string {
  const names = therapies.map(({ name }) => name).join(', ');
  return t('correlation.concurrent', { count: therapies.length, names });
}

/** "Gabapentin started" or "Gabapentin changed to 50 mg · twice daily". */
export function formatTherapyMarker(
  { type, therapy, regimen }: TherapyMarker,
  localization: Localization,
): string {
  return localization.t(`chart.markers.${type}`, {
    name: therapy.name,
    dose: formatRegimen(regimen, localization),
  });
}
