import { formatShortDate } from '@/lib/i18n/date-text';
import { joinDetails } from '@/lib/i18n/join-details';
import type { Localization } from '@/lib/i18n/localization';
import { isSameYear } from '@/lib/rules/time/calendar-date';
import type { FontUrls, PageFormat } from '@/lib/services';

import type { Report } from '../report';
import { formatReportRange } from '../report-range';
import { renderAlertTable } from './alerts';
import type { PdfContext } from './context';
import { renderHealthRecords } from './health';
import { markup, type Markup } from './markup';
import { getContentSize } from './page-format';
import { renderDailyTable, renderMeasureCharts } from './scores';
import { renderStyles } from './styles';
import { renderSummaryPage } from './summary-page';
import { renderCosts, renderTherapyDetails } from './therapy-details';

type PdfOptions = { pageFormat: PageFormat; fontUrls: FontUrls; photoBase64?: string };

function renderFooter({ t }: Localization): Markup {
  return markup`<footer>
    <p class="clamped"><small>${t('pdf.scale')}</small></p>
    <p class="spread"><b>${t('common.disclaimer')}</b> <small>${t('pdf.source')}</small></p>
  </footer>`;
}

/** A self-contained document: the summary on page 1, then every record of the range. */
export function createReportHtml(
  report: Report,
  localization: Localization,
  { pageFormat, fontUrls, photoBase64 }: PdfOptions,
): string {
  const { pet, range } = report;
  const isSingleYear = isSameYear(range.startDate, range.endDate);
  const context: PdfContext = {
    ...localization,
    report,
    photoBase64,
    contentSize: getContentSize(pageFormat),
    formatReportDate: (date) =>
      isSingleYear
        ? formatShortDate(date, range.endDate, localization)
        : localization.formatDate(date, 'withYear'),
  };
  const subject = joinDetails([
    localization.t('pdf.title'),
    formatReportRange(range, localization),
  ]);

  return markup`<!DOCTYPE html>
    <html lang="${localization.language}">
      <head>
        <meta charset="utf-8">
        <title>${joinDetails([pet.name, subject])}</title>
        ${renderStyles(pageFormat, fontUrls)}
      </head>
      <body>
        <article class="summary">${renderSummaryPage(context)}${renderFooter(context)}</article>
        <article class="details">
          <p class="spread"><b>${pet.name}</b> <small>${subject}</small></p>
          ${renderMeasureCharts(context)}
          ${renderHealthRecords(context)}
          ${renderTherapyDetails(context)}
          ${renderCosts(context)}
          ${renderAlertTable(context)}
          ${renderDailyTable(context)}
          ${renderFooter(context)}
        </article>
      </body>
    </html>`.source;
}
