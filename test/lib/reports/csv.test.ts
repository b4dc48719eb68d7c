import { getLocalization } from '@/lib/i18n/localization';
import { deleteCheckIn, saveCheckIn } from '@/lib/store/thunks/check-ins';
import { logAsNeededDose, logScheduledDose } from '@/lib/store/thunks/doses';
import { exportCheckInCsv, exportDoseCsv } from '@/lib/store/thunks/reports';
import { createScores } from '@/test/support/check-in-factory';
import { TEST_LOCALE } from '@/test/support/test-services';
import { TEST_DATE } from '@/test/support/test-store';
import { MORNING_DOSE_AT, seedTherapy } from '@/test/support/therapy-factory';

import { createExportHarness } from './export-harness';

async function exportNotes(noteFields) {
  const { store, petId, readCsvRows } = await createExportHarness({});
  store.dispatch(saveCheckIn({ petId, date: TEST_DATE, scores: createScores(54), ...noteFields }));
  return readCsvRows(exportCheckInCsv);
}

describe('check-in CSV', () => {
  test('keeps the released layout', async () => {
    const { services, runExport } = await createExportHarness({ totals: [54] });

    await runExport(exportCheckInCsv);

    expect(services.fileSharer.sharedFiles).toEqual([
      {
        fileName: 'Biscuit-2027-03-19.csv',
        mimeType: 'text/csv',
        content:
          '\ufeffdate,pet,appetite,hydration,hygiene,happiness,mobility,good_days,comfort,total,band,' +
          'note,appetite_note,hydration_note,hygiene_note,happiness_note,mobility_note,' +
          'good_days_note,comfort_note,disclaimer\r\n' +
          '2027-03-19,Biscuit,7,7,8,8,8,8,8,54,good,,,,,,,,,Not a diagnosis; consult your veterinarian.',
      },
    ]);
  });

  test('keeps column names and bands in English when the app is in German', async () => {
    const { readCsvRows } = await createExportHarness({ totals: [42] });

    const rows = await readCsvRows(exportCheckInCsv, {
      localization: getLocalization('de', TEST_LOCALE),
    });

    expect(rows).toMatchObject([{ good_days: '6', band: 'fair' }]);
  });

  test.each(['ate, "slowly"\nsüß ß 🐶', '<b>x</b>', '1+1=2'])(
    'preserves the note %j',
    async (notes) => {
      expect(await exportNotes({ notes })).toMatchObject([{ note: notes }]);
    },
  );

  test.each([
    ['=1+1', "'=1+1"],
    ['+1', "'+1"],
    ['-1', "'-1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['=1+1\nsecond line', "'=1+1\nsecond line"],
  ])('writes the formula %j as text', async (notes, expected) => {
    expect(await exportNotes({ notes })).toMatchObject([{ note: expected }]);
  });

  test('writes a measure’s note in that measure’s column', async () => {
    const rows = await exportNotes({ measureNotes: { goodDays: 'Five of seven' } });

    expect(rows).toMatchObject([{ note: '', good_days_note: 'Five of seven' }]);
  });

  test('has no row for a skipped day or a deleted check-in', async () => {
    const { store, petId, readCsvRows } = await createExportHarness({ totals: [56, null, 20, 56] });

    store.dispatch(deleteCheckIn(petId, '2027-03-18'));

    expect(await readCsvRows(exportCheckInCsv)).toMatchObject([
      { date: '2027-03-16', total: '56' },
      { date: '2027-03-19', total: '56' },
    ]);
  });
});

describe('dose CSV', () => {
  test('keeps the released layout', async () => {
    const { services, store, petId, runExport } = await createExportHarness({});
    const therapyId = seedTherapy(store, petId, { doseAmount: 2.5, costPerDoseMinor: 42 });
    store.dispatch(
      logScheduledDose(
        { therapyId, scheduledAt: MORNING_DOSE_AT },
        { status: 'late', givenAt: '2027-03-19T08:35:00.000Z', note: 'In cheese' },
      ),
    );

    await runExport(exportDoseCsv);

    expect(services.fileSharer.sharedFiles).toEqual([
      {
        fileName: 'Biscuit-doses-2027-03-19.csv',
        mimeType: 'text/csv',
        content:
          '\ufeffdate,pet,therapy,kind,amount,unit,status,scheduled_at,given_at,time_zone,' +
          'logged_twice,cost,currency,note,disclaimer\r\n' +
          '2027-03-19,Biscuit,Prednisolone,medication,2.5,mg,late,2027-03-19 08:00,2027-03-19 09:35,' +
          'Europe/Berlin,false,0.42,USD,In cheese,Not a diagnosis; consult your veterinarian.',
      },
    ]);
  });

  test('lists missed doses of all therapies by time, and no dose that is still open', async () => {
    const { store, petId, readCsvRows } = await createExportHarness({});
    seedTherapy(store, petId, { frequencyType: 'twice_daily', reminderTimes: ['06:00', '18:00'] });
    seedTherapy(store, petId, { frequencyType: 'twice_daily', reminderTimes: ['05:00', '09:00'] });

    expect(await readCsvRows(exportDoseCsv)).toMatchObject([
      { scheduled_at: '2027-03-19 05:00', status: 'missed', given_at: '' },
      { scheduled_at: '2027-03-19 06:00', status: 'missed', given_at: '' },
    ]);
  });

  test('gives a skipped dose no cost', async () => {
    const { store, petId, readCsvRows } = await createExportHarness({});
    const therapyId = seedTherapy(store, petId, { costPerDoseMinor: 42 });

    store.dispatch(
      logScheduledDose({ therapyId, scheduledAt: MORNING_DOSE_AT }, { status: 'skipped' }),
    );

    expect(await readCsvRows(exportDoseCsv)).toMatchObject([{ status: 'skipped', cost: '' }]);
  });

  test('gives an as-needed dose no scheduled time', async () => {
    const { store, petId, readCsvRows } = await createExportHarness({});

    store.dispatch(logAsNeededDose(seedTherapy(store, petId, { frequencyType: 'as_needed' })));

    expect(await readCsvRows(exportDoseCsv)).toMatchObject([
      { scheduled_at: '', given_at: '2027-03-19 10:00' },
    ]);
  });
});
