import type { Localization } from '@/lib/i18n/localization';

import type { Report } from '../report';

/** What every part of the PDF renders from. */
export type PdfContext = Localization & {
  report: Report;
  photoBase64: string | undefined;
  /** The area inside the page margins, in CSS pixels. */
  contentSize: { width: number; height: number };
  /** Omits the year only if the whole range and `date` share it. */
  formatReportDate: (date: string) => string;
};
