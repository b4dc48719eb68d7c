import { getLocalization } from '@/lib/i18n/localization';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { logAsNeededDose, logScheduledDose } from '@/lib/store/thunks/doses';
import { saveSymptom, saveWeight } from '@/lib/store/thunks/health';
import { exportPdf } from '@/lib/store/thunks/reports';
import { editTherapy } from '@/lib/store/thunks/therapies';
import { saveEffectRating, saveSideEffect } from '@/lib/store/thunks/therapy-effects';
import { createScores } from '@/test/support/check-in-factory';
import { TEST_LOCALE, TEST_TIME } from '@/test/support/test-services';
import { TEST_DATE } from '@/test/support/test-store';
import { createTherapyEdit, seedTherapy } from '@/test/support/therapy-factory';

import { createExportHarness } from './export-harness';

const PET_WITH_PHOTO = { totals: [54], photoUri: 'photos/1.jpg' };

/** 5 mg from January 1, and 2.5 mg from March 10. */
async function createTaperHarness() {
  const harness = await createExportHarness({ totals: [54], endDate: '2027-03-05' });
  const { services, store, petId } = harness;
  const startDate = '2027-01-01';
  services.clock.setTime('2027-01-01T00:00:00+01:00');
  const therapyId = seedTherapy(store, petId, { startDate });
  const step = { startDate, mode: 'step', changeDate: '2027-03-10', doseAmount: 2.5 };
  store.dispatch(editTherapy(therapyId, createTherapyEdit(step)));
  services.clock.setTime(TEST_TIME);
  return harness;
}

describe('page 1', () => {
  test('states the latest total, mean, trend and band days of the range alone', async () => {
    const { readPdf } = await createExportHarness({ totals: [10, 48, 49, null, 51] });

    const { summaryText } = await readPdf({
      range: { startDate: '2027-03-16', endDate: TEST_DATE },
    });

    expect(summaryText).toContain(
      '3 of 4 days scored 51 / 70 Latest: good 49.3 Mean (48–51) +7 a week Trend: improving 1 · 2 · 0',
    );
  });

  test('compares each measure’s first and last check-ins', async () => {
    const { readPdf } = await createExportHarness({ totals: [56, 49, 42, 42] });

    expect((await readPdf()).summaryText).toContain('Appetite 7.5 6 −1.5 6');
  });

  test('names the conditions', async () => {
    const { readPdf } = await createExportHarness({ totals: [54], conditions: 'Kidney disease' });

    expect((await readPdf()).summaryText).toContain('Conditions Kidney disease');
  });

  test('states the weight change within the range', async () => {
    const { store, petId, readPdf } = await createExportHarness();
    store.dispatch(saveWeight({ petId, date: '2027-01-01', weightKg: 12 }));
    store.dispatch(saveWeight({ petId, date: '2027-02-20', weightKg: 12.7 }));
    store.dispatch(saveWeight({ petId, date: '2027-03-15', weightKg: 12.4 }));

    expect((await readPdf()).summaryText).toContain('12.4 kg (−0.3 kg in this period)');
  });

  test('dates a weight from before the range', async () => {
    const { store, petId, readPdf } = await createExportHarness();
    store.dispatch(saveWeight({ petId, date: '2026-10-01', weightKg: 12 }));

    expect((await readPdf()).summaryText).toContain('12 kg (Oct 1, 2026)');
  });

  test('shows an urgent sign even when the range has no check-in', async () => {
    const { store, petId, readPdf } = await createExportHarness({});
    store.dispatch(saveSymptom({ petId, date: '2027-03-18', sign: 'labored_breathing' }));

    expect((await readPdf()).summaryText).toContain('Urgent sign Labored breathing (Mar 18)');
  });

  test('lists a therapy with its dose, adherence, rating and worst side effect', async () => {
    const { store, petId, readPdf } = await createExportHarness();
    const therapyId = seedTherapy(store, petId, {
      frequencyType: 'twice_daily',
      reminderTimes: ['01:00', '08:00'],
    });
    const entry = { therapyId, date: TEST_DATE };
    store.dispatch(
      logScheduledDose({ therapyId, scheduledAt: '2027-03-19T07:00:00.000Z' }, { status: 'given' }),
    );
    store.dispatch(saveEffectRating({ ...entry, rating: 4 }));
    store.dispatch(saveSideEffect({ ...entry, severity: 'severe', description: 'Vomiting' }));
    store.dispatch(saveSideEffect({ ...entry, severity: 'mild', description: 'Thirst' }));

    expect((await readPdf()).summaryText).toContain(
      'Prednisolone 5 mg twice daily Mar 19 50% 1/2 Not enough data 4 / 5 Severe (+1) Vomiting',
    );
  });

  test.each([
    ['2027-03-09', 'Prednisolone 5 mg once daily Jan 1'],
    ['2027-03-10', 'Prednisolone 2.5 mg once daily Mar 10 Changed'],
  ])('shows the dose in force at the end of a range that ends on %s', async (endDate, expected) => {
    const { readPdf } = await createTaperHarness();

    const { summaryText } = await readPdf({ range: { startDate: '2027-03-01', endDate } });

    expect(summaryText).toContain(expected);
  });

  test('marks a therapy that ended within the range', async () => {
    const { store, petId, readPdf } = await createExportHarness();
    seedTherapy(store, petId, { startDate: '2027-01-01', endDate: '2027-02-18' });

    expect((await readPdf()).summaryText).toContain('Prednisolone 5 mg once daily Ended Feb 18');
  });

  test('names each of 12 therapies with its dose', async () => {
    const { store, petId, readPdf } = await createExportHarness();
    for (const letter of 'ABCDEFGHIJKL') seedTherapy(store, petId, { name: `Drug ${letter}` });

    expect((await readPdf()).summaryText.match(/Drug [A-L] \(?5 mg/g)).toHaveLength(12);
  });

  test('lists an alert that was raised before the range and is still open', async () => {
    const { readPdf } = await createExportHarness({ totals: [33, ...Array(40).fill(null), 54] });

    expect((await readPdf()).summaryText).toMatch(/Feb 6 A low total .* Warning Open/);
  });
});

describe('later pages', () => {
  test('list the dose at the start of the range and each change', async () => {
    const { readPdf } = await createTaperHarness();

    expect((await readPdf()).detailsText).toContain(
      'Jan 1 Start 5 mg · once daily Mar 10 Dose change 2.5 mg · once daily',
    );
  });

  test('list a routine symptom with its note', async () => {
    const { store, petId, readPdf } = await createExportHarness();
    store.dispatch(saveSymptom({ petId, date: '2027-03-18', sign: 'limping', note: 'Left leg' }));

    expect((await readPdf()).detailsText).toContain('Mar 18 Limping Left leg');
  });

  test('total the costs of each currency separately', async () => {
    const { store, petId, readPdf } = await createExportHarness();
    for (const currency of ['USD', 'USD', 'JPY']) {
      const seed = { currency, frequencyType: 'as_needed', costPerDoseMinor: 150 };
      store.dispatch(logAsNeededDose(seedTherapy(store, petId, seed)));
    }

    expect((await readPdf()).detailsText).toContain('Total in USD $3.00 Total in JPY ¥150');
  });
});

test('shows tags in every text that the owner typed as text', async () => {
  const text = '<u>x</u>';
  const { store, petId, readPdf } = await createExportHarness({
    name: text,
    breed: text,
    conditions: text,
  });
  const date = TEST_DATE;
  const therapyId = seedTherapy(store, petId, { name: text, doseUnit: text });
  store.dispatch(
    saveCheckIn({
      petId,
      date,
      scores: createScores(30),
      notes: text,
      measureNotes: { comfort: text },
    }),
  );
  store.dispatch(saveSymptom({ petId, date, note: text }));
  store.dispatch(saveEffectRating({ therapyId, date, rating: 3, note: text }));
  store.dispatch(saveSideEffect({ therapyId, date, severity: 'mild', description: text }));

  const { html } = await readPdf();

  expect(html).toContain('<p>&lt;u&gt;x&lt;/u&gt;</p>');
  expect(html).not.toContain('<u>');
});

test('omits a therapy that ended before the range', async () => {
  const { store, petId, readPdf } = await createExportHarness();
  seedTherapy(store, petId, { startDate: '2027-01-01', endDate: '2027-02-17' });

  expect((await readPdf()).html).not.toContain('Prednisolone');
});

test('makes no file for a range without check-ins or symptoms', async () => {
  const { services, runExport } = await createExportHarness({
    totals: [54],
    endDate: '2027-02-17',
  });

  expect(await runExport(exportPdf)).toBe('empty');
  expect(services.pdfPrinter.sharedDocuments).toEqual([]);
});

test('inlines the photo', async () => {
  const { services, readPdf } = await createExportHarness(PET_WITH_PHOTO);
  services.photos.writePhoto('photos/1.jpg', '/9j/2Q==');

  expect((await readPdf()).html).toContain('src="data:image/jpeg;base64,/9j/2Q=="');
});

test.each([
  ['is missing', () => Promise.resolve(undefined)],
  ['cannot be read', () => Promise.reject(new Error('EIO'))],
])('draws the species icon when the photo %s', async (_state, readPhoto) => {
  const { services, readPdf } = await createExportHarness(PET_WITH_PHOTO);
  services.photos.readPhoto = readPhoto;

  expect((await readPdf()).html).toContain('<svg class="avatar"');
});

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['DE', 595, 842],
  [null, 595, 842],
])('prints in region %s on %i × %i points', async (regionCode, width, height) => {
  const { readPdf } = await createExportHarness();
  const localization = getLocalization('en', { ...TEST_LOCALE, regionCode });

  expect((await readPdf({ localization })).pageFormat).toMatchObject({ width, height });
});
