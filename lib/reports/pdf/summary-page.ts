import type { Report } from '../report';
import { renderAlertSummary } from './alerts';
import type { PdfContext } from './context';
import { renderConditions, renderIdentity, renderUrgentSigns } from './header';
import { type Content, markup } from './markup';
import { renderMeasureTable, renderTotalChart } from './scores';
import { SUMMARY_ROW_HEIGHT } from './summary-table';
import { renderHeading } from './table';
import { renderTherapySummary } from './therapy-summary';
import { renderTiles } from './tiles';

// Heights are upper bounds in CSS pixels, which the line limits in styles.ts guarantee.

/** The identity, tiles, chart at its smallest, measure table, headings, header rows and footer. */
const FIXED_HEIGHT = 650;
const CONDITIONS_HEIGHT = 34;
const URGENT_SIGNS_HEIGHT = 60;

/** The fraction of the rows' height reserved for alerts. They get more if therapies need less. */
const ALERT_HEIGHT_FRACTION = 1 / 3;

function getAlertRowsHeight(rowsHeight: number, { alerts, therapies }: Report): number {
  const heightAfterTherapies = rowsHeight - therapies.length * SUMMARY_ROW_HEIGHT;
  return Math.min(
    alerts.length * SUMMARY_ROW_HEIGHT,
    Math.max(rowsHeight * ALERT_HEIGHT_FRACTION, heightAfterTherapies),
  );
}

/** The content of page 1, which never exceeds one page. The chart takes the height left over. */
export function renderSummaryPage(context: PdfContext): Content {
  const { t, report, contentSize } = context;
  const conditions = renderConditions(context);
  const urgentSigns = renderUrgentSigns(context);
  const usedHeight =
    FIXED_HEIGHT + (conditions ? CONDITIONS_HEIGHT : 0) + (urgentSigns ? URGENT_SIGNS_HEIGHT : 0);
  const rowsHeight = contentSize.height - usedHeight;
  const alertRowsHeight = getAlertRowsHeight(rowsHeight, report);

  return [
    renderIdentity(context),
    conditions,
    urgentSigns,
    report.checkIns.length > 0
      ? [renderTiles(context), renderTotalChart(context), renderMeasureTable(context)]
      : [renderHeading(t('pdf.totalScore')), markup`<p>${t('reports.noCheckIns')}</p>`],
    renderTherapySummary(rowsHeight - alertRowsHeight, context),
    renderAlertSummary(alertRowsHeight, context),
  ];
}
