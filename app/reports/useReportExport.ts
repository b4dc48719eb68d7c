import { useState } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import { useToast } from '@/contexts/ToastContext';
import type { Pet } from '@/data/pet';
import type { DateRange } from '@/data/record';
import { useAppDispatch } from '@/hooks/useAppStore';
import { exportCheckInCsv, exportDoseCsv, exportPdf } from '@/lib/store/thunks/reports';
import { waitForPaint } from '@/lib/wait-for-paint';

const FORMATS = {
  pdf: { exportFile: exportPdf, emptyKey: 'reports.noCheckIns', failureKey: 'reports.pdfFailed' },
  checkInCsv: {
    exportFile: exportCheckInCsv,
    emptyKey: 'reports.noCheckIns',
    failureKey: 'reports.csvFailed',
  },
  doseCsv: {
    exportFile: exportDoseCsv,
    emptyKey: 'therapyDetail.noDoses',
    failureKey: 'reports.csvFailed',
  },
} as const;

type ReportFormat = keyof typeof FORMATS;

type ReportExport = {
  exportReport: (format: ReportFormat) => Promise<void>;
  busyFormat: ReportFormat | null;
};

/** Runs one export at a time, because the phone can show only one share sheet. */
export function useReportExport(pet: Pet, range: DateRange): ReportExport {
  const localization = useLocalization();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [busyFormat, setBusyFormat] = useState<ReportFormat | null>(null);

  async function exportReport(format: ReportFormat): Promise<void> {
    if (busyFormat) return;
    const { exportFile, emptyKey, failureKey } = FORMATS[format];
    setBusyFormat(format);
    try {
      await waitForPaint();
      const result = await dispatch(exportFile({ pet, range, localization }));
      if (result === 'empty') showToast({ kind: 'error', message: localization.t(emptyKey) });
    } catch {
      showToast({ kind: 'error', message: localization.t(failureKey) });
    } finally {
      setBusyFormat(null);
    }
  }

  return { exportReport, busyFormat };
}
