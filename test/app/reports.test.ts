import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePdfPrinter } from '@/test/support/fakes/pdf-printer';
import { parseCsv } from '@/test/support/parse-csv';
import { readStoredState, renderDashboard } from '@/test/support/render-app';
import { pressExportButton, renderReportsTab } from '@/test/support/render-reports';
import { pickValue } from '@/test/support/render-therapy';
import { seedTherapy } from '@/test/support/therapy-factory';
import { fillField, pressButton, pressControl } from '@/test/support/user-actions';

const WITH_THERAPY = { seedStore: (store, [petId]) => seedTherapy(store, petId) };

function replaceSharePdf(sharePdf) {
  return { services: { pdfPrinter: { ...createFakePdfPrinter(), sharePdf } } };
}

describe('Reports tab', () => {
  test('summarizes the check-ins, therapies and alerts of the last 30 days', async () => {
    await renderReportsTab({ totals: [40, 34] }, WITH_THERAPY);

    expect(screen.getByText('Feb 18 – Mar 19, 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Check-ins: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Therapy: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Alert: 1')).toBeOnTheScreen();
  });

  test('tells a new owner that one check-in is enough', async () => {
    await renderReportsTab();

    expect(screen.getByText(/^One check-in is enough/)).toBeOnTheScreen();
  });

  test('exports both end dates of a custom range and nothing beyond them', async () => {
    const app = await renderReportsTab({ totals: [50, 51, 52, 53] });

    await pressControl('radio', 'Custom');
    await pickValue(app, 'From', '2027-03-17');
    await pickValue(app, 'To', '2027-03-18');
    await pressExportButton('Export CSV');

    const rows = parseCsv(app.services.fileSharer.sharedFiles[0].content);
    expect(rows.map(({ date }) => date)).toEqual(['2027-03-17', '2027-03-18']);
  });

  test('moves the start of a custom range along with an earlier end', async () => {
    const app = await renderReportsTab();

    await pressControl('radio', 'Custom');
    await pickValue(app, 'To', '2027-01-05');

    expect(screen.getByRole('button', { name: /^From.*Jan 5, 2027$/ })).toBeOnTheScreen();
  });

  test('says so and makes no dose CSV when no dose is logged or missed', async () => {
    const { services } = await renderReportsTab({ totals: [54] }, WITH_THERAPY);

    await pressExportButton('Dose CSV');

    expect(screen.getByText('No doses in this range.')).toBeOnTheScreen();
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  test('offers no dose CSV without a therapy', async () => {
    await renderReportsTab({ totals: [54] });

    expect(screen.queryByRole('button', { name: 'Dose CSV' })).toBeNull();
  });

  test('shows the busy state before the work starts', async () => {
    const { services } = await renderReportsTab({ totals: [54] });

    fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeBusy();
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  test('starts no second export while one is running', async () => {
    const { services } = await renderReportsTab(
      { totals: [54] },
      replaceSharePdf(() => new Promise(() => undefined)),
    );

    await pressExportButton('Make PDF');
    await pressExportButton('Export CSV');

    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  test('shows a failure to print', async () => {
    await renderReportsTab(
      { totals: [54] },
      replaceSharePdf(() => Promise.reject(new Error('ENOSPC'))),
    );

    await pressExportButton('Make PDF');

    expect(screen.getByText(/^The PDF couldn’t be made or shared/)).toBeOnTheScreen();
  });

  test('shows a failure to write a CSV', async () => {
    const { services } = await renderReportsTab({ totals: [54] });
    services.fileSharer.setError(new Error('ENOSPC'));

    await pressExportButton('Export CSV');

    expect(screen.getByText(/^The CSV file couldn’t be saved or shared/)).toBeOnTheScreen();
  });

  test('exports again after a failure', async () => {
    const { services } = await renderReportsTab({ totals: [54] });
    services.fileSharer.setError(new Error('ENOSPC'));
    await pressExportButton('Export CSV');

    services.fileSharer.setError(null);
    await pressExportButton('Export CSV');

    expect(services.fileSharer.sharedFiles).toHaveLength(1);
  });
});

describe('Export report for vet', () => {
  const CONSULT_VET_TOTALS = [30, 32, 33];

  test('makes the 30-day PDF with one tap on the alert', async () => {
    const { services } = await renderDashboard({ totals: CONSULT_VET_TOTALS, vetName: 'Clinic' });
    await pressButton('Alerts');

    await pressExportButton('Export report for vet');

    expect(services.pdfPrinter.sharedDocuments[0].html).toContain('3 of 30 days scored');
  });

  test('is not offered for a warning', async () => {
    await renderDashboard({ totals: [33] });

    expect(screen.queryByRole('button', { name: 'Export report for vet' })).toBeNull();
  });

  test('first prompts to add a vet when none is stored', async () => {
    const { services } = await renderDashboard({ totals: CONSULT_VET_TOTALS });

    await pressExportButton('Export report for vet');

    expect(screen.getByText('Add your vet’s details')).toBeOnTheScreen();
    expect(services.pdfPrinter.sharedDocuments).toEqual([]);
  });

  test('saves the vet from the prompt and then exports', async () => {
    const app = await renderDashboard({ totals: CONSULT_VET_TOTALS });
    await pressButton('Export report for vet');

    await fillField('Vet’s name', 'Clinic');
    await pressExportButton('Save and export');

    expect((await readStoredState(app)).pets[app.petIds[0]]).toMatchObject({ vetName: 'Clinic' });
    expect(app.services.pdfPrinter.sharedDocuments).toHaveLength(1);
  });

  test('exports without a vet when the owner skips the prompt', async () => {
    const { services } = await renderDashboard({ totals: CONSULT_VET_TOTALS });
    await pressButton('Export report for vet');

    await pressExportButton('Export without saving');

    expect(services.pdfPrinter.sharedDocuments).toHaveLength(1);
  });
});
