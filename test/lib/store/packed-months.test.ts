import { getLocalization } from '@/lib/i18n/localization';
import { selectPet } from '@/lib/store/selectors/pets';
import { selectExportHistories } from '@/lib/store/selectors/reports';
import { selectTherapyHistory } from '@/lib/store/selectors/therapies';
import { deleteDoseLog, logScheduledDose } from '@/lib/store/thunks/doses';
import { exportDoseCsv, exportPdf } from '@/lib/store/thunks/reports';
import { flushStorage } from '@/lib/store/thunks/storage';
import { TEST_LOCALE, TEST_TIME } from '@/test/support/test-services';
import { seedPet, TEST_DATE } from '@/test/support/test-store';
import { seedTherapy } from '@/test/support/therapy-factory';

import { launchApp, restartApp } from './storage-harness';

const STORED_DATES = ['2026-11-05', '2026-11-06', '2027-02-28', '2027-03-18'];
const MARCH = { startDate: '2027-03-01', endDate: TEST_DATE };

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

async function logDose({ store, therapyId }, date) {
  const scheduledAt = `${date}T07:00:00.000Z`;
  store.dispatch(logScheduledDose({ therapyId, scheduledAt }, { status: 'given' }));
  await store.dispatch(flushStorage());
}

/** An app that has just loaded a daily therapy with a log on each of `STORED_DATES`. */
async function launchWithStoredLogs() {
  const app = await launchApp();
  const petId = seedPet(app.store, { totals: [56] });
  app.clock.setTime('2026-11-01T00:00:00Z');
  const therapyId = seedTherapy(app.store, petId, { startDate: '2026-11-01' });
  app.clock.setTime(TEST_TIME);
  for (const date of STORED_DATES) await logDose({ ...app, therapyId }, date);
  return { ...(await restartApp(app)), petId, therapyId };
}

function listLogs({ store, therapyId }) {
  return selectTherapyHistory(store.getState(), therapyId).logs;
}

function listLogDates(app) {
  return listLogs(app).map(({ date }) => date);
}

async function countNovemberParses(action) {
  const parse = jest.spyOn(JSON, 'parse');
  await action();
  return parse.mock.calls.filter(([text]) => text.includes('2026-11-05')).length;
}

test('unpacks an old month when its logs are first listed', async () => {
  const app = await launchWithStoredLogs();

  expect(await countNovemberParses(() => listLogs(app))).toBe(1);
});

test('leaves an old month packed when a dose is logged', async () => {
  const app = await launchWithStoredLogs();

  expect(await countNovemberParses(() => logDose(app, TEST_DATE))).toBe(0);
});

test.each([
  ['PDF', exportPdf],
  ['dose CSV', exportDoseCsv],
])('leaves an old month packed for the %s of a later range', async (_name, createExport) => {
  const { store, petId } = await launchWithStoredLogs();
  const pet = selectPet(store.getState(), petId);
  const request = { pet, range: MARCH, localization: getLocalization('en', TEST_LOCALE) };

  expect(await countNovemberParses(() => store.dispatch(createExport(request)))).toBe(0);
});

test('includes the month of the dose before the range in an export history', async () => {
  const { store, petId } = await launchWithStoredLogs();

  const [{ logs }] = selectExportHistories(store.getState(), petId, MARCH);

  expect(logs.map(({ date }) => date)).toEqual(['2027-02-28', '2027-03-18']);
});

test('writes only the month of a logged dose', async () => {
  const app = await launchWithStoredLogs();

  await logDose(app, TEST_DATE);

  expect(app.storage.writeLog.map(({ key }) => key)).toEqual([
    `sunpatch/rows/doseLogs/${app.therapyId}/2027-03`,
  ]);
});

test('keeps every stored log when a dose is logged in a packed month', async () => {
  const app = await launchWithStoredLogs();

  await logDose(app, '2026-11-04');

  const { store } = await restartApp(app);
  expect(listLogDates({ ...app, store })).toEqual(['2026-11-04', ...STORED_DATES]);
});

test('omits a deleted log from a packed month', async () => {
  const app = await launchWithStoredLogs();

  app.store.dispatch(deleteDoseLog(listLogs(app)[0]));
  await app.store.dispatch(flushStorage());

  const { store } = await restartApp(app);
  expect(listLogDates({ ...app, store })).toEqual(['2026-11-06', '2027-02-28', '2027-03-18']);
});
