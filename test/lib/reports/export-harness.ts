import { getLocalization } from '@/lib/i18n/localization';
import { selectPet } from '@/lib/store/selectors/pets';
import { exportPdf } from '@/lib/store/thunks/reports';
import { parseCsv } from '@/test/support/parse-csv';
import { createTestServices, TEST_LOCALE } from '@/test/support/test-services';
import { createTestStore, type PetSeed, seedPet } from '@/test/support/test-store';

const THIRTY_DAYS = { startDate: '2027-02-18', endDate: '2027-03-19' };

/** The text of `html` with single spaces. Entities stay escaped. */
function extractText(html) {
  return html.replace(/(<[^>]*>|\s)+/g, ' ');
}

/** A store with one pet, and functions that run its exports for the last 30 days. */
export async function createExportHarness(seed: PetSeed = { totals: [54] }) {
  const services = createTestServices();
  const store = await createTestStore(services);
  const petId = seedPet(store, seed);

  function runExport(exportFile, overrides = {}) {
    const pet = selectPet(store.getState(), petId);
    const localization = getLocalization('en', TEST_LOCALE);
    return store.dispatch(exportFile({ pet, range: THIRTY_DAYS, localization, ...overrides }));
  }

  async function readCsvRows(exportFile, overrides = {}) {
    await runExport(exportFile, overrides);
    return parseCsv(services.fileSharer.sharedFiles.at(-1).content);
  }

  async function readPdf(overrides = {}) {
    await runExport(exportPdf, overrides);
    const document = services.pdfPrinter.sharedDocuments.at(-1);
    const [summaryText, detailsText] = document.html
      .match(/<article.*?<\/article>/gs)
      .map(extractText);
    return { ...document, summaryText, detailsText };
  }

  return { services, store, petId, runExport, readCsvRows, readPdf };
}
