import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import type { Alert } from '@/data/alert';
import { formatAlert, formatAlertSeverity } from '@/lib/i18n/alert-text';

import type { PdfContext } from './context';
import { markup, type Markup } from './markup';
import { renderSummaryTable } from './summary-table';
import { type Column, renderDetailedCell, renderHeading, renderPagedTable } from './table';

function listAlertColumns(context: PdfContext): Column<Alert>[] {
  const { t, report, formatReportDate } = context;
  return [
    {
      title: t('pdf.columns.date'),
      widthPercent: 15,
      renderCell: ({ findingDate, raisedDate }) =>
        renderDetailedCell(
          formatReportDate(findingDate),
          raisedDate < findingDate && t('therapies.since', { date: formatReportDate(raisedDate) }),
        ),
    },
    {
      title: t('pdf.columns.alert'),
      renderCell(alert) {
        const { title, message } = formatAlert(alert, report.pet, context);
        return markup`<b>${title}</b> ${message}`;
      },
    },
    {
      title: t('pdf.columns.severity'),
      widthPercent: 14,
      renderCell: (alert) => formatAlertSeverity(alert, t),
    },
    {
      title: t('pdf.columns.state'),
      widthPercent: 12,
      renderCell: ({ resolvedDate }) =>
        resolvedDate
          ? renderDetailedCell(t('pdf.alertResolved'), formatReportDate(resolvedDate))
          : markup`<b>${t('pdf.alertOpen')}</b>`,
    },
  ];
}

export function renderAlertSummary(height: number, context: PdfContext): Markup {
  const { t, report } = context;

  function summarizeRows(alerts: Alert[]): string[] {
    const counts = countBy(alerts, (alert) => formatAlert(alert, report.pet, context).title);
    return Object.entries(counts).map(([title, count]) =>
      count === 1 ? title : `${title} (${count}×)`,
    );
  }

  const columns = listAlertColumns(context);
  return renderSummaryTable(
    { title: t('pdf.alerts'), columns, rows: report.alerts, summarizeRows },
    height,
    context,
  );
}

export function renderAlertTable(context: PdfContext): Markup[] {
  const { t, report } = context;
  const alerts = sortBy(report.alerts, 'findingDate');
  return renderPagedTable(renderHeading(t('pdf.alerts')), listAlertColumns(context), alerts);
}
