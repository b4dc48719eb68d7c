import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { MEASURES } from '@/data/check-in';
import type { Therapy } from '@/data/therapy';
import {
  formatConcurrentTherapies,
  formatCorrelationDetail,
  formatDifference,
} from '@/lib/i18n/insight-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatAdherence, formatRegimen } from '@/lib/i18n/therapy-text';
import { listTherapyMarkers } from '@/lib/rules/insights/therapy-markers';
import { getCalendarDate } from '@/lib/rules/time/calendar-date';

import type { TherapyReport } from '../report';
import type { PdfContext } from './context';
import { type Content, markup, type Markup } from './markup';
import { type Column, createDateColumn, renderHeading, renderPagedTable } from './table';

type TherapyEvent = { date: string; label: string; detail?: string };
type CostRow = { label: Content; doseCount?: number; cost: Content };

/** The starts, dose changes and ends in the range, after the one that was in force at its start. */
function listDoseEvents(therapy: Therapy, context: PdfContext): TherapyEvent[] {
  const { t } = context;
  const { startDate, endDate } = context.report.range;
  const pauses = therapy.regimens.slice(0, -1).flatMap(({ stoppedAt, timeZone }) => {
    if (!stoppedAt) return [];
    return { date: getCalendarDate(Date.parse(stoppedAt), timeZone), label: t('pdf.events.pause') };
  });
  const changes = listTherapyMarkers([therapy], { startDate: therapy.startDate, endDate }).map(
    ({ type, date, regimen }) => ({
      date,
      label: t(`pdf.events.${type}`),
      detail: formatRegimen(regimen, context),
    }),
  );
  const ends = therapy.endDate ? [{ date: therapy.endDate, label: t('pdf.events.end') }] : [];

  const events = sortBy([...pauses, ...changes, ...ends], 'date');
  const earlierCount = events.filter(({ date }) => date < startDate).length;
  return events.slice(Math.max(0, earlierCount - 1)).filter(({ date }) => date <= endDate);
}

function listEvents(
  { therapy, ratings, sideEffects }: TherapyReport,
  context: PdfContext,
): TherapyEvent[] {
  const { t } = context;
  const events = [
    ...listDoseEvents(therapy, context),
    ...ratings.map(({ date, rating, note }) => ({
      date,
      label: t('pdf.rating'),
      detail: joinDetails([t('ratings.stars', { rating }), note]),
    })),
    ...sideEffects.map(({ date, severity, description }) => ({
      date,
      label: t('sideEffects.title'),
      detail: joinDetails([t(`sideEffects.severities.${severity}`), description]),
    })),
  ];
  return sortBy(events, 'date');
}

function renderCorrelation(
  { correlation, concurrentTherapies }: TherapyReport,
  context: PdfContext,
): Content {
  if (correlation.status !== 'available') return undefined;
  const { t } = context;
  const measureChanges = MEASURES.map(
    (measure) =>
      `${t(`measures.${measure}.name`)} ${formatDifference(correlation.measures[measure], context)}`,
  );
  return markup`
    <p><b>${t('pdf.totalScore')} ${formatDifference(correlation.total, context)}</b> ${formatCorrelationDetail(correlation, context)}</p>
    <p>${joinDetails(measureChanges)}</p>
    <p><small>
      ${concurrentTherapies.length > 0 && formatConcurrentTherapies(concurrentTherapies, context)}
      ${t('correlation.caveat')}
    </small></p>`;
}

function renderOverview(therapyReport: TherapyReport, context: PdfContext): Markup {
  const { t } = context;
  const { therapy, doses } = therapyReport;
  const { adherentCount, expectedCount, givenCount } = doses;
  const facts = joinDetails([
    t(`therapyKinds.${therapy.kind}`),
    t('pdf.dosesGiven', { count: givenCount }),
    expectedCount > 0 &&
      t('pdf.adherence', {
        percent: formatAdherence(doses, context),
        adherentCount,
        expectedCount,
      }),
  ]);
  return markup`<div class="therapy">
    <h3>${therapy.name}</h3><p>${facts}</p>${renderCorrelation(therapyReport, context)}
  </div>`;
}

export function renderTherapyDetails(context: PdfContext): Content {
  const { t, report } = context;
  const columns: Column<TherapyEvent>[] = [
    createDateColumn(context),
    { title: t('pdf.columns.event'), widthPercent: 20, renderCell: ({ label }) => label },
    { title: t('pdf.columns.details'), renderCell: ({ detail }) => detail },
  ];
  return report.therapies.map((therapyReport, index) =>
    renderPagedTable(
      [index === 0 && renderHeading(t('therapies.tab')), renderOverview(therapyReport, context)],
      columns,
      listEvents(therapyReport, context),
    ),
  );
}

/** One row per therapy that has a cost, then one total per currency. */
export function renderCosts({ t, formatMoney, report }: PdfContext): Markup[] {
  const costs = report.therapies.flatMap(({ therapy: { name, currency }, doses }) =>
    doses.costMinor === undefined
      ? []
      : { name, currency, doseCount: doses.givenCount, costMinor: doses.costMinor },
  );
  const rows: CostRow[] = [
    ...costs.map(({ name, currency, doseCount, costMinor }) => ({
      label: name,
      doseCount,
      cost: formatMoney(costMinor, currency),
    })),
    ...Object.entries(groupBy(costs, 'currency')).map(([currency, currencyCosts]) => ({
      label: markup`<b>${t('pdf.totalCost', { currency })}</b>`,
      cost: markup`<b>${formatMoney(sumBy(currencyCosts, 'costMinor'), currency)}</b>`,
    })),
  ];
  const columns: Column<CostRow>[] = [
    { title: t('pdf.columns.therapy'), widthPercent: 60, renderCell: ({ label }) => label },
    { title: t('pdf.columns.dosesGiven'), align: 'right', renderCell: (row) => row.doseCount },
    { title: t('therapyDetail.cost'), align: 'right', renderCell: ({ cost }) => cost },
  ];
  return renderPagedTable(renderHeading(t('pdf.costs')), columns, rows);
}
