import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PdfPrinter } from '@/lib/services';

/** The web view that prints cannot load local files, so fonts are inlined. */
async function loadFontDataUrl(moduleId: number): Promise<string> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  return `data:font/ttf;base64,${await new File(asset.localUri ?? asset.uri).base64()}`;
}

export const devicePdfPrinter: PdfPrinter = {
  loadFontUrls: async () => ({
    regular: await loadFontDataUrl(Poppins_400Regular),
    semibold: await loadFontDataUrl(Poppins_600SemiBold),
  }),

  async sharePdf({ fileName, html, pageFormat: { width, height, margin } }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // iOS only. Android takes the margins from the `@page` rule in `html`.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android only. Its default follows the system font size, which would overflow page 1.
      textZoom: 100,
    });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
};
