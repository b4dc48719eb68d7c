import type { Pet } from '@/data/pet';
import type { DateRange } from '@/data/record';
import { getZonedTime } from '@/lib/clock';
import type { Localization } from '@/lib/i18n/localization';
import { createCheckInCsv, createDoseCsv, listDoseRows } from '@/lib/reports/csv';
import { createFileName } from '@/lib/reports/file-name';
import { getPageFormat } from '@/lib/reports/pdf/page-format';
import { createReportHtml } from '@/lib/reports/pdf/report-html';
import { createReport } from '@/lib/reports/report';

import { selectCheckInsInRange } from '../selectors/check-ins';
import { selectExportHistories, selectPetRecords } from '../selectors/reports';
import type { AppThunk } from '../types';

type ExportRequest = { pet: Pet; range: DateRange; localization: Localization };

/** `empty` means that no file was made. The thunk rejects if writing, printing or sharing fails. */
type ExportThunk = AppThunk<Promise<'shared' | 'empty'>>;

export function exportCheckInCsv({ pet, range, localization: { t } }: ExportRequest): ExportThunk {
  return async (_dispatch, getState, { fileSharer }) => {
    const checkIns = selectCheckInsInRange(getState(), pet.id, range);
    if (checkIns.length === 0) return 'empty';

    await fileSharer.shareTextFile({
      fileName: createFileName(pet.name, `${range.endDate}.csv`),
      mimeType: 'text/csv',
      content: createCheckInCsv(checkIns, {
        petName: pet.name,
        disclaimer: t('common.disclaimer'),
      }),
    });
    return 'shared';
  };
}

export function exportDoseCsv({ pet, range, localization: { t } }: ExportRequest): ExportThunk {
  return async (_dispatch, getState, { clock, fileSharer }) => {
    const { nowMs, timeZone } = getZonedTime(clock);
    const doses = listDoseRows(selectExportHistories(getState(), pet.id, range), range, nowMs);
    if (doses.length === 0) return 'empty';

    const context = { petName: pet.name, disclaimer: t('common.disclaimer') };
    await fileSharer.shareTextFile({
      fileName: createFileName(pet.name, `doses-${range.endDate}.csv`),
      mimeType: 'text/csv',
      content: createDoseCsv(doses, context, timeZone),
    });
    return 'shared';
  };
}

export function exportPdf({ pet, range, localization }: ExportRequest): ExportThunk {
  return async (_dispatch, getState, { clock, pdfPrinter, photos }) => {
    const records = selectPetRecords(getState(), pet, range);
    const report = createReport(records, range, getZonedTime(clock));
    // An urgent sign raises an alert without any check-in, and that alert offers this export.
    if (report.checkIns.length === 0 && report.symptoms.length === 0) return 'empty';

    const pageFormat = getPageFormat(localization.deviceLocale.regionCode);
    const html = createReportHtml(report, localization, {
      pageFormat,
      fontUrls: await pdfPrinter.loadFontUrls(),
      // The species icon replaces a photo that cannot be read.
      photoBase64: pet.photoUri && (await photos.readPhoto(pet.photoUri).catch(() => undefined)),
    });
    const fileName = createFileName(pet.name, `${range.endDate}.pdf`);
    await pdfPrinter.sharePdf({ fileName, html, pageFormat });
    return 'shared';
  };
}
