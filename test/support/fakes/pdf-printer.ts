import type { PdfDocument, PdfPrinter } from '@/lib/services';

export type FakePdfPrinter = PdfPrinter & { sharedDocuments: PdfDocument[] };

export function createFakePdfPrinter(): FakePdfPrinter {
  const sharedDocuments: PdfDocument[] = [];

  return {
    sharedDocuments,
    loadFontUrls: async () => ({ regular: 'regular.ttf', semibold: 'semibold.ttf' }),
    async sharePdf(document) {
      sharedDocuments.push(document);
    },
  };
}
