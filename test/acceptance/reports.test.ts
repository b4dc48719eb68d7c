import { screen } from '@testing-library/react-native';

import { pressExportButton, renderReportsTab } from '@/test/support/render-reports';
import { pressControl } from '@/test/support/user-actions';

const TEN_CHECK_INS = { totals: Array(10).fill(54), endDate: '2027-03-10' };

describe('9. CSV export', () => {
  test('writes a header row and 10 data rows for 10 check-ins in 30 days', async () => {
    const { services } = await renderReportsTab(TEN_CHECK_INS);

    await pressControl('radio', '30 days');
    await pressExportButton('Export CSV');

    const [header, ...rows] = services.fileSharer.sharedFiles[0].content.split('\r\n');
    expect(header).toMatch(/^\ufeffdate,pet,appetite,/);
    expect(rows).toHaveLength(10);
  });

  test('says "No check-ins in this range" and makes no file for an empty range', async () => {
    const { services } = await renderReportsTab(TEN_CHECK_INS);

    await pressControl('radio', '7 days');
    await pressExportButton('Export CSV');

    // One is on the summary card, and one answers the tap.
    expect(screen.getAllByText('No check-ins in this range')).toHaveLength(2);
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });
});

describe('10. PDF report', () => {
  test('shares a PDF that contains the trend chart and the disclaimer', async () => {
    const { services } = await renderReportsTab(TEN_CHECK_INS);

    await pressExportButton('Make PDF');

    const [{ fileName, html }] = services.pdfPrinter.sharedDocuments;
    expect(fileName).toBe('Biscuit-2027-03-19.pdf');
    expect(html).toContain('<svg role="img" aria-label="Total score"');
    expect(html).toContain('Not a diagnosis; consult your veterinarian.');
  });
});
