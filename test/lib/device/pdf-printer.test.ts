import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { devicePdfPrinter } from '@/lib/device/pdf-printer';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: 'file:///mock/cache/font.ttf' }),
    }),
  },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = {
  fileName: 'Biscuit-2027-03-19.pdf',
  html: '<p>Report</p>',
  pageFormat: { width: 595, height: 842, margin: 36 },
};

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('prints with the page size, the iOS margins and a fixed Android text zoom', async () => {
  await devicePdfPrinter.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('shares the printed file under the given name', async () => {
  await devicePdfPrinter.sharePdf(DOCUMENT);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/Biscuit-2027-03-19.pdf', {
    mimeType: 'application/pdf',
  });
});

test('replaces an earlier file with the same name', async () => {
  await devicePdfPrinter.sharePdf(DOCUMENT);

  await devicePdfPrinter.sharePdf({ ...DOCUMENT, html: 'second' });

  expect(await new File(Paths.cache, DOCUMENT.fileName).text()).toBe('second');
});

test('loads the fonts as data URLs', async () => {
  new File(Paths.cache, 'font.ttf').write('font');

  expect(await devicePdfPrinter.loadFontUrls()).toEqual({
    regular: 'data:font/ttf;base64,Zm9udA==',
    semibold: 'data:font/ttf;base64,Zm9udA==',
  });
});
