import { MAX_RATING } from '@/data/therapy-effects';
import { formatMean } from '@/lib/i18n/insight-text';
import {
  formatAdherence,
  formatDoseQuantity,
  formatFrequency,
  formatRegimen,
  NO_VALUE,
} from '@/lib/i18n/therapy-text';
import { listTherapyMarkers } from '@/lib/rules/insights/therapy-markers';

import type { TherapyReport } from '../report';
import type { PdfContext } from './context';
import { type Content, markup, type Markup } from './markup';
import { renderSummaryTable } from './summary-table';
import { type Column, renderDetailedCell } from './table';

/** The date since which the listed dose applies, or the date on which the therapy ended. */
function renderPeriod({ therapy, isActive }: TherapyReport, context: PdfContext): Content {
  const { t, report, formatReportDate } = context;
  const { startDate, endDate } = therapy;
  if (!isActive && endDate) {
    return renderDetailedCell(markup`<b>${t('pdf.ended')}</b>`, formatReportDate(endDate));
  }
  const marker = listTherapyMarkers([therapy], { ...report.range, startDate }).at(-1);
  return renderDetailedCell(
    formatReportDate(marker?.date ?? startDate),
    marker?.type === 'dose_change' && t('pdf.changed'),
  );
}

function renderAdherence({ doses }: TherapyReport, context: PdfContext): Content {
  const { adherentCount, expectedCount, givenCount } = doses;
  if (expectedCount === 0) return context.t('pdf.doseCount', { count: givenCount });
  return renderDetailedCell(formatAdherence(doses, context), `${adherentCount}/${expectedCount}`);
}

function renderCorrelation({ correlation }: TherapyReport, context: PdfContext): Content {
  if (correlation.status === 'insufficient') return context.t('correlation.notEnoughData');
  if (correlation.status !== 'available') return NO_VALUE;
  const { total, baselineDayCount, treatmentDayCount } = correlation;
  return renderDetailedCell(
    `${formatMean(total.earlierMean, context)} / ${formatMean(total.laterMean, context)}`,
    `n = ${baselineDayCount} / ${treatmentDayCount}`,
  );
}

function renderSideEffects(
  { sideEffects, worstSideEffect }: TherapyReport,
  { t }: PdfContext,
): Content {
  if (!worstSideEffect) return t('pdf.noSideEffects');
  const severity = t(`sideEffects.severities.${worstSideEffect.severity}`);
  const otherCount = sideEffects.length - 1;
  return markup`<b>${severity}${otherCount > 0 && ` (+${otherCount})`}</b> ${worstSideEffect.description}`;
}

function listTherapyColumns(context: PdfContext): Column<TherapyReport>[] {
  const { t } = context;
  return [
    {
      title: t('pdf.columns.therapy'),
      renderCell: ({ therapy }) => markup`<b>${therapy.name}</b>`,
    },
    {
      title: t('pdf.columns.dose'),
      widthPercent: 16,
      renderCell: ({ regimen }) =>
        renderDetailedCell(formatDoseQuantity(regimen, context), formatFrequency(regimen, t)),
    },
    {
      title: t('pdf.columns.since'),
      widthPercent: 12,
      renderCell: (row) => renderPeriod(row, context),
    },
    {
      title: t('therapyDetail.adherence'),
      widthPercent: 11.5,
      renderCell: (row) => renderAdherence(row, context),
    },
    {
      title: t('pdf.columns.correlation'),
      widthPercent: 13,
      renderCell: (row) => renderCorrelation(row, context),
    },
    {
      title: t('pdf.rating'),
      widthPercent: 8.5,
      renderCell: ({ latestRating }) =>
        latestRating ? `${latestRating.rating} / ${MAX_RATING}` : NO_VALUE,
    },
    {
      title: t('sideEffects.caption'),
      widthPercent: 17,
      renderCell: (row) => renderSideEffects(row, context),
    },
  ];
}

export function renderTherapySummary(height: number, context: PdfContext): Markup {
  const { t, report } = context;
  return renderSummaryTable(
    {
      title: t('therapies.tab'),
      columns: listTherapyColumns(context),
      rows: report.therapies,
      summarizeRows: (rows) =>
        rows.map(({ therapy: { name }, regimen, isActive }) =>
          isActive ? `${name} (${formatRegimen(regimen, context)})` : t('pdf.endedName', { name }),
        ),
    },
    height,
    context,
  );
}
