import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Asset } from 'expo-asset';

import type { PdfPrinter } from '@/lib/services';

function getAssetUrl(moduleId: number): string {
  return new URL(Asset.fromModule(moduleId).uri, location.href).href;
}

/** Opens the report in a new tab with the browser's print dialog, which can save it as a PDF. */
export const browserPdfPrinter: PdfPrinter = {
  loadFontUrls: async () => ({
    regular: getAssetUrl(Poppins_400Regular),
    semibold: getAssetUrl(Poppins_600SemiBold),
  }),

  async sharePdf({ html }) {
    const reportWindow = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    if (!reportWindow) throw new Error('The browser blocked the pop-up window of the report.');
    reportWindow.addEventListener('load', async () => {
      await reportWindow.document.fonts.ready;
      reportWindow.print();
    });
  },
};
