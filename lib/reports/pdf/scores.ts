import chunk from 'lodash/chunk';

import { type CheckIn, type Measure, MEASURES } from '@/data/check-in';
import { formatDifference, formatMean } from '@/lib/i18n/insight-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatDoseQuantity } from '@/lib/i18n/therapy-text';
import { getTotalAxis, listChartPoints, MEASURE_AXIS } from '@/lib/rules/insights/chart-axis';
import { calculateMeasureChanges, type MeasureChanges } from '@/lib/rules/insights/measure-changes';
import { listTherapyMarkers } from '@/lib/rules/insights/therapy-markers';
import { getScoreBand } from '@/lib/rules/scores';

import { renderChart, renderSparkline, showsWeeklyMeans } from './charts';
import type { PdfContext } from './context';
import { type Content, markup, type Markup } from './markup';
import {
  type Column,
  createDateColumn,
  renderHeading,
  renderPagedTable,
  renderTable,
} from './table';

const MEASURE_CHART_GAP = 20;

export function renderTotalChart(context: PdfContext): Markup {
  const { t, contentSize } = context;
  const { checkIns, range, therapies } = context.report;
  const markers = listTherapyMarkers(
    therapies.map(({ therapy }) => therapy),
    range,
  ).map(({ type, date, therapy, regimen }) => ({
    date,
    name: therapy.name,
    detail: type === 'dose_change' ? formatDoseQuantity(regimen, context) : undefined,
  }));
  const legend = joinDetails([
    showsWeeklyMeans(range) && t('pdf.weeklyMeanLegend'),
    markers.length > 0 && t('pdf.markerLegend'),
  ]);
  const chart = {
    label: t('pdf.totalScore'),
    points: listChartPoints(checkIns, 'total'),
    axis: getTotalAxis(checkIns.map(({ total }) => total)),
    width: contentSize.width,
    markers,
  };
  return markup`${renderHeading(chart.label, legend)}${renderChart(chart, context)}`;
}

function listChangeColumns(
  { sampleSize, measures }: MeasureChanges,
  context: PdfContext,
): Column<Measure>[] {
  const { t } = context;
  return [
    {
      title: t('pdf.columns.firstMean', { count: sampleSize }),
      widthPercent: 16,
      renderCell: (measure) => formatMean(measures[measure].earlierMean, context),
    },
    {
      title: t('pdf.columns.lastMean', { count: sampleSize }),
      widthPercent: 16,
      renderCell: (measure) => formatMean(measures[measure].laterMean, context),
    },
    {
      title: t('pdf.columns.change'),
      widthPercent: 11,
      renderCell(measure) {
        const difference = formatDifference(measures[measure], context);
        return measures[measure].difference === 0 ? difference : markup`<b>${difference}</b>`;
      },
    },
  ];
}

export function renderMeasureTable(context: PdfContext): Markup {
  const { t } = context;
  const { checkIns, range } = context.report;
  const changes = calculateMeasureChanges(checkIns);
  const columns: Column<Measure>[] = [
    { title: t('pdf.columns.measure'), renderCell: (measure) => t(`measures.${measure}.name`) },
    {
      title: t('pdf.columns.course'),
      widthPercent: 33,
      renderCell: (measure) => renderSparkline(listChartPoints(checkIns, measure), range),
    },
    ...(changes ? listChangeColumns(changes, context) : []),
    {
      title: t('pdf.columns.latest'),
      widthPercent: changes ? 8 : 51,
      renderCell: (measure) => checkIns[checkIns.length - 1][measure],
    },
  ];
  return markup`<div class="measures">${renderHeading(t('pdf.measures'))}${renderTable(columns, MEASURES)}</div>`;
}

export function renderMeasureCharts(context: PdfContext): Markup[] {
  const { t, contentSize } = context;
  const { checkIns, range } = context.report;
  if (checkIns.length < 2) return [];

  const figures = MEASURES.map((measure) => {
    const chart = {
      label: t(`measures.${measure}.name`),
      points: listChartPoints(checkIns, measure),
      axis: MEASURE_AXIS,
      width: (contentSize.width - MEASURE_CHART_GAP) / 2,
    };
    return markup`<figure><h3>${chart.label}</h3>${renderChart(chart, context)}</figure>`;
  });
  return [
    renderHeading(t('pdf.measures'), showsWeeklyMeans(range) && t('pdf.weeklyMeanLegend')),
    ...chunk(figures, 2).map((pair) => markup`<div class="spread">${pair}</div>`),
  ];
}

function renderNotes({ notes, measureNotes = {} }: CheckIn, { t }: PdfContext): Content {
  const paragraphs = MEASURES.filter((measure) => measureNotes[measure]).map(
    (measure) => markup`<p><b>${t(`measures.${measure}.name`)}</b> ${measureNotes[measure]}</p>`,
  );
  if (notes) paragraphs.unshift(markup`<p>${notes}</p>`);
  return paragraphs.length > 0 && paragraphs;
}

export function renderDailyTable(context: PdfContext): Markup[] {
  const { t, report } = context;
  const bandNames = t('bands', { returnObjects: true });
  const columns: Column<CheckIn>[] = [
    createDateColumn(context),
    {
      title: t('pdf.columns.total'),
      widthPercent: 12,
      renderCell: ({ total }) =>
        markup`<b>${total}</b> <small>${bandNames[getScoreBand(total)]}</small>`,
    },
    ...MEASURES.map((measure): Column<CheckIn> => ({
      title: t(`measures.${measure}.name`),
      align: 'center',
      renderCell: (checkIn) => checkIn[measure],
    })),
  ];
  return renderPagedTable(
    renderHeading(t('pdf.dailyScores')),
    columns,
    report.checkIns,
    (checkIn) => renderNotes(checkIn, context),
  );
}
