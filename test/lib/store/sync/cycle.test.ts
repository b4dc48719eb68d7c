import sumBy from 'lodash/sumBy';

import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { settingsChanged } from '@/lib/store/settings-slice';
import { resolveAlert } from '@/lib/store/thunks/alerts';
import { logScheduledDose } from '@/lib/store/thunks/doses';
import { deletePet, updatePet } from '@/lib/store/thunks/pets';
import { flushStorage } from '@/lib/store/thunks/storage';
import { answerBackfillPrompt, deleteTherapy } from '@/lib/store/thunks/therapies';
import backupFixture from '@/test/fixtures/backup-v2.json';
import { SAVED_PHOTO_BASE64 } from '@/test/support/fakes/photo-service';
import {
  getRecords,
  launchJoinedPhone,
  launchSyncedPhone,
  listPushSizes,
  restartPhone,
  syncPhones,
} from '@/test/support/sync-phones';
import { saveTotal, seedPet, TEST_DATE } from '@/test/support/test-store';
import { MORNING_DOSE_AT, seedTherapy } from '@/test/support/therapy-factory';

import { createBackupText, restoreBackupText } from '../backup-harness';

let first;
let second;
let petId;

beforeEach(async () => {
  first = await launchSyncedPhone();
  second = await launchJoinedPhone(first);
  petId = seedPet(first.store);
  await syncPhones(first, second);
});

function logDose({ store }, therapyId, scheduledAt = MORNING_DOSE_AT) {
  store.dispatch(logScheduledDose({ therapyId, scheduledAt }, { status: 'given' }));
}

/** Calls `listener` once, while the next push to the server is in progress. */
function interceptNextPush(listener) {
  const { server } = first.syncNetwork;
  const { createTransport } = server;
  server.createTransport = (connection) => ({
    ...createTransport(connection),
    push(...args) {
      server.createTransport = createTransport;
      listener();
      return createTransport(connection).push(...args);
    },
  });
}

describe('a cycle', () => {
  test('transfers records of every type', async () => {
    await restoreBackupText(first, JSON.stringify(backupFixture));

    await syncPhones(first, second);

    expect(getRecords(second)).toEqual(getRecords(first));
  });

  test('transfers a photo', async () => {
    const photoUri = await first.photos.savePhoto('file:///cache/picked.jpg');
    first.store.dispatch(updatePet(petId, { photoUri }));

    await syncPhones(first, second);

    expect(await second.photos.readPhoto(photoUri)).toBe(SAVED_PHOTO_BASE64);
  });

  test('transfers a pet whose photo exceeds a batch', async () => {
    first.photos.writePhoto('photos/large.jpg', 'A'.repeat(2_000_000));
    first.store.dispatch(updatePet(petId, { name: 'Miso', photoUri: 'photos/large.jpg' }));

    await syncPhones(first, second);

    expect(selectPets(second.store.getState())).toMatchObject([{ name: 'Miso' }]);
  });

  test('does not transfer settings', async () => {
    first.store.dispatch(settingsChanged({ language: 'de' }));

    await syncPhones(first, second);

    expect(second.store.getState().settings.language).toBeUndefined();
  });

  test('does not push what it pulled', () => {
    expect(listPushSizes(second)).toEqual([]);
  });
});

describe('two check-ins for one date', () => {
  test('become the later one', async () => {
    first.clock.advanceTime(1);
    saveTotal(first.store, petId, TEST_DATE, 60);
    saveTotal(second.store, petId, TEST_DATE, 50);

    await syncPhones(first, second, first);

    expect(selectCheckIns(second.store.getState(), petId)).toMatchObject([{ total: 60 }]);
  });

  test.each([50, 51, 52, 53])(
    'converge with equal timestamps and totals of 60 and %i',
    async (total) => {
      saveTotal(first.store, petId, TEST_DATE, 60);
      saveTotal(second.store, petId, TEST_DATE, total);

      await syncPhones(first, second, first);

      expect(getRecords(second)).toEqual(getRecords(first));
    },
  );
});

describe('the queue', () => {
  test('keeps a record that changes while it is being pushed', async () => {
    first.store.dispatch(updatePet(petId, { name: 'Miso' }));
    interceptNextPush(() => first.store.dispatch(updatePet(petId, { name: 'Clover' })));

    await syncPhones(first, first, second);

    expect(selectPets(second.store.getState())).toMatchObject([{ name: 'Clover' }]);
  });

  test('keeps the last dose of a twice-daily month under 32 KB of writes while offline', async () => {
    first.clock.setTime('2027-03-31T12:00:00+02:00');
    const seed = { frequencyType: 'twice_daily', startDate: '2027-03-01' };
    const therapyId = seedTherapy(first.store, petId, seed);
    first.store.dispatch(answerBackfillPrompt(therapyId, true));
    await first.store.dispatch(flushStorage());
    const { length: writeCount } = first.storage.writeLog;

    logDose(first, therapyId, '2027-03-31T18:00:00.000Z');
    await first.store.dispatch(flushStorage());

    const writes = first.storage.writeLog.slice(writeCount);
    expect(writes).toHaveLength(2);
    expect(sumBy(writes, 'value.length')).toBeLessThan(32_000);
  });
});

describe('a history of two batches', () => {
  let misoId;

  beforeEach(() => {
    misoId = seedPet(first.store, { name: 'Miso', totals: [...Array(510).fill(36), 35] });
    first.store.dispatch(resolveAlert(selectOpenAlerts(first.store.getState(), misoId)[0]));
  });

  async function pushFirstBatch() {
    interceptNextPush(() => (first.syncNetwork.errorCode = 'unreachable'));
    await syncPhones(first);
    first.syncNetwork.errorCode = null;
  }

  test('keeps a resolved alert resolved on another phone', async () => {
    await syncPhones(first, second);

    expect(selectOpenAlerts(second.store.getState(), misoId)).toEqual([]);
    expect(getRecords(second)).toEqual(getRecords(first));
  });

  test('is not shown on another phone until it is complete', async () => {
    await pushFirstBatch();

    await syncPhones(second);

    expect(selectPets(second.store.getState())).toMatchObject([{ name: 'Biscuit' }]);
  });

  test('resumes with the second batch after a restart', async () => {
    await pushFirstBatch();
    first = await restartPhone(first);

    await syncPhones(second, first, second);

    expect(listPushSizes(first).filter((size) => size === 500)).toHaveLength(1);
    expect(getRecords(second)).toEqual(getRecords(first));
  });
});

describe('a deleted owner', () => {
  test('as a pet, removes the records that another phone added meanwhile', async () => {
    first.store.dispatch(deletePet(petId));
    saveTotal(second.store, petId, TEST_DATE, 30);
    const therapyId = seedTherapy(second.store, petId);
    logDose(second, therapyId);

    await syncPhones(second, first, second);

    const tombstone = expect.objectContaining({ deletedAt: expect.any(String) });
    const expected = { [`pets/${petId}`]: tombstone, [`therapies/${therapyId}`]: tombstone };
    expect([first, second].map(getRecords)).toEqual([expected, expected]);
  });

  test('as a therapy, removes the dose that another phone logged meanwhile', async () => {
    const therapyId = seedTherapy(first.store, petId);
    await syncPhones(first, second);
    first.store.dispatch(deleteTherapy(therapyId));
    logDose(second, therapyId);

    await syncPhones(second, first, second);

    expect([first, second].map(({ store }) => store.getState().doseLogs)).toEqual([{}, {}]);
  });

  test('returns from a backup on every phone, with the records added after that backup', async () => {
    logDose(first, seedTherapy(first.store, petId));
    const backupText = await createBackupText(first);
    saveTotal(first.store, petId, TEST_DATE, 56);
    await syncPhones(first);
    const expectedKeys = Object.keys(getRecords(first));
    first.store.dispatch(deletePet(petId));
    await syncPhones(first, second);

    await restoreBackupText(first, backupText);
    await syncPhones(first, second);

    expect(Object.keys(getRecords(second))).toEqual(expectedKeys);
    expect(getRecords(second)).toEqual(getRecords(first));
  });

  test('returns with its check-ins after a later edit on another phone', async () => {
    saveTotal(first.store, petId, TEST_DATE, 56);
    await syncPhones(first, second);
    first.store.dispatch(deletePet(petId));
    second.clock.advanceTime(1000);
    second.store.dispatch(updatePet(petId, { breed: 'Beagle' }));

    await syncPhones(first, second, first);

    expect(selectCheckIns(first.store.getState(), petId)).toMatchObject([{ total: 56 }]);
  });
});
