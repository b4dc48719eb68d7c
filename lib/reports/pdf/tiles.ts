import meanBy from 'lodash/meanBy';

import { MAX_TOTAL, SCORE_BANDS, type ScoreBand } from '@/data/check-in';
import { formatMean } from '@/lib/i18n/insight-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { NO_VALUE } from '@/lib/i18n/therapy-text';
import { countDaysByBand } from '@/lib/rules/check-in-history';
import { calculateTrend } from '@/lib/rules/insights/trend';
import { getScoreBand } from '@/lib/rules/scores';
import { countDaysBetween } from '@/lib/rules/time/calendar-date';
import { DAYS_PER_WEEK } from '@/lib/rules/time/durations';

import type { PdfContext } from './context';
import { markup, type Markup } from './markup';

/** A slower trend is stated as its change across all check-ins. */
const MIN_WEEKLY_CHANGE = 0.5;

function renderTile(value: string, label: string, band: ScoreBand = 'good'): Markup {
  return markup`<div class="tile ${band}"><strong>${value}</strong><p class="clamped">${label}</p></div>`;
}

function renderTrendTile({ t, formatSignedNumber, report: { checkIns } }: PdfContext): Markup {
  const trend = calculateTrend(checkIns);
  if (!trend) return renderTile(NO_VALUE, t('pdf.tiles.noTrend'));

  const { direction, slopePerDay } = trend;
  const weeklyChange = slopePerDay * DAYS_PER_WEEK;
  const daySpan = countDaysBetween(checkIns[0].date, checkIns[checkIns.length - 1].date);
  const value =
    Math.abs(weeklyChange) < MIN_WEEKLY_CHANGE
      ? t('pdf.tiles.overallChange', { change: formatSignedNumber(slopePerDay * daySpan, 1) })
      : t('pdf.tiles.weeklyChange', { change: formatSignedNumber(weeklyChange, 1) });
  return renderTile(
    value,
    t(`pdf.tiles.trend.${direction}`),
    direction === 'declining' ? 'fair' : 'good',
  );
}

/** The report holds at least one check-in. */
export function renderTiles(context: PdfContext): Markup {
  const { t } = context;
  const { checkIns } = context.report;
  const totals = checkIns.map(({ total }) => total);
  const latestTotal = totals[totals.length - 1];
  const latestBand = getScoreBand(latestTotal);
  const dayCounts = countDaysByBand(checkIns);

  return markup`<div class="tiles">${[
    renderTile(`${latestTotal} / ${MAX_TOTAL}`, t(`pdf.tiles.latest.${latestBand}`), latestBand),
    renderTile(
      formatMean(meanBy(checkIns, 'total'), context),
      t('pdf.tiles.mean', { min: Math.min(...totals), max: Math.max(...totals) }),
    ),
    renderTrendTile(context),
    renderTile(
      joinDetails(SCORE_BANDS.map((band) => String(dayCounts[band]))),
      t('pdf.tiles.bandDays'),
    ),
  ]}</div>`;
}
