import { setImmediate } from 'node:timers/promises';

import { createMemorySyncServer, MEMORY_SYNC_ADDRESS } from '@/dev/fakes/memory-sync-server';
import { getFormatVersion, STORAGE_FORMAT } from '@/lib/storage/format';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectSyncStatus } from '@/lib/store/selectors/sync';
import { runSyncCycle } from '@/lib/store/sync/cycle';
import { deleteCloudCopy, disableSync, enableSync } from '@/lib/store/sync/pairing';
import { createGroupClient } from '@/lib/store/sync/session';
import { updatePet } from '@/lib/store/thunks/pets';
import { continueWithReadableRows, deleteAllData } from '@/lib/store/thunks/storage';
import { backUpSyncServer } from '@/test/support/fakes/sync-network';
import {
  getRecords,
  joinGroup,
  launchJoinedPhone,
  launchPhone,
  launchSyncedPhone,
  listPushSizes,
  readCredentials,
  restartPhone,
  syncPhones,
} from '@/test/support/sync-phones';
import { saveTotal, seedPet, TEST_DATE } from '@/test/support/test-store';

const FORMAT_VERSION = getFormatVersion(STORAGE_FORMAT);

let first;
let second;
let petId;

beforeEach(async () => {
  first = await launchSyncedPhone();
  second = await launchJoinedPhone(first);
  petId = seedPet(first.store);
  await syncPhones(first, second);
});

const getStatus = ({ store }) => selectSyncStatus(store.getState());
const listPetNames = ({ store }) => selectPets(store.getState()).map(({ name }) => name);
const listTotals = ({ store }) => selectCheckIns(store.getState(), petId).map(({ total }) => total);

/** A version of the pet that is named Miso, with `fields` in place of valid ones. */
async function encryptPet({ version = FORMAT_VERSION, table = 'pets', ...fields } = {}) {
  const { cipher } = createGroupClient(first, MEMORY_SYNC_ADDRESS, await readCredentials(first));
  const pet = first.store.getState().pets[petId];
  const record = { ...pet, name: 'Miso', updatedAt: '2027-03-19T09:00:01.000Z', ...fields };
  const plaintext = JSON.stringify({ version, table, id: petId, record });
  return cipher.encryptRecord({ key: `pets/${petId}`, updatedAt: record.updatedAt, plaintext });
}

async function pushRecord(record) {
  const { transport } = createGroupClient(first, MEMORY_SYNC_ADDRESS, await readCredentials(first));
  await transport.push([record], null);
}

describe.each([
  ['from a newer version', () => encryptPet({ version: FORMAT_VERSION + 1 })],
  ['with an invalid field', () => encryptPet({ species: 'dragon' })],
  ['of an unknown table', () => encryptPet({ table: 'vaccinations' })],
  ['with damaged ciphertext', async () => ({ ...(await encryptPet()), ciphertext: 'AAAA' })],
])('a record %s', (_name, createRecord) => {
  beforeEach(async () => {
    await pushRecord(await createRecord());
    saveTotal(first.store, petId, TEST_DATE, 56);
    await syncPhones(first, second);
  });

  test('is skipped', () => {
    expect(listPetNames(second)).toEqual(['Biscuit']);
  });

  test('is reported', () => {
    expect(getStatus(second)).toBe('incomplete');
  });

  test('does not block later records', () => {
    expect(listTotals(second)).toEqual([56]);
  });

  test('is not overwritten, even after a restart', async () => {
    second = await restartPhone(second);
    second.clock.advanceTime(60_000);
    second.store.dispatch(updatePet(petId, { name: 'Clover' }));

    await syncPhones(second);

    expect(listPushSizes(second)).toEqual([]);
  });
});

describe('a skipped record', () => {
  beforeEach(async () => {
    await pushRecord(await encryptPet({ version: FORMAT_VERSION + 1 }));
    await syncPhones(second);
  });

  test.each([
    ['1.0.0', 'Biscuit'],
    ['1.1.0', 'Miso'],
  ])(
    'is read again only after an update: version %s shows %s',
    async (appVersion, expectedName) => {
      // Replacing the row without a new sequence number simulates an app that can now read it.
      const [group] = first.syncNetwork.server.data.groups.values();
      const readableRecord = await encryptPet();
      group.rows.get(readableRecord.id).record = readableRecord;

      await second.store.dispatch(runSyncCycle(appVersion));

      expect(listPetNames(second)).toEqual([expectedName]);
    },
  );

  test('releases a withheld change once a readable version arrives', async () => {
    second.clock.advanceTime(60_000);
    second.store.dispatch(updatePet(petId, { name: 'Clover' }));
    await syncPhones(second);

    await pushRecord(await encryptPet({ updatedAt: '2027-03-19T09:00:02.000Z' }));
    await syncPhones(second, first);

    expect(listPetNames(first)).toEqual(['Clover']);
  });
});

describe('a server that lost data', () => {
  test('receives the records that its backup lacks', async () => {
    const restoreServer = backUpSyncServer(first.syncNetwork.server);
    saveTotal(first.store, petId, TEST_DATE, 56);
    await syncPhones(first);
    restoreServer();

    await syncPhones(first, second);

    expect(listTotals(second)).toEqual([56]);
  });

  test('is refilled by a phone that joined, after it was emptied', async () => {
    Object.assign(first.syncNetwork.server.data, createMemorySyncServer().data);

    await syncPhones(second);
    const third = await launchJoinedPhone(second);
    await syncPhones(third);

    expect(listPetNames(third)).toEqual(['Biscuit']);
  });
});

test('the cloud copy replaces a damaged row', async () => {
  second.storage.rows.set(`sunpatch/rows/pets/${petId}`, '{');
  second = await restartPhone(second);
  await second.store.dispatch(continueWithReadableRows({ recoveredPetName: 'Recovered' }));

  await syncPhones(second);

  expect(listPetNames(second)).toEqual(['Biscuit']);
});

describe('the keychain', () => {
  test('without the credentials of the stored pairing, is reported', async () => {
    second.secrets.values.clear();

    await syncPhones(second);

    expect(getStatus(second)).toBe('missing_credentials');
  });

  test('with the credentials of an earlier install, causes no request', async () => {
    const reinstalled = await launchPhone({ secrets: first.secrets });

    await syncPhones(reinstalled);

    expect(reinstalled.syncNetwork.requests).toEqual([]);
  });

  test.each([disableSync, deleteAllData])('is emptied by %p', async (createThunk) => {
    await first.store.dispatch(createThunk());

    expect(first.secrets.values.size).toBe(0);
  });
});

test('joining again merges what both phones saved in the meantime', async () => {
  await second.store.dispatch(disableSync());
  seedPet(first.store, { name: 'Miso' });
  seedPet(second.store, { name: 'Clover' });

  await joinGroup(second.store, first);
  await syncPhones(first, second, first);

  expect(listPetNames(first)).toEqual(['Biscuit', 'Miso', 'Clover']);
  expect(getRecords(second)).toEqual(getRecords(first));
});

describe('Delete all data', () => {
  test('leaves the other phone as it is', async () => {
    await first.store.dispatch(deleteAllData());

    await syncPhones(first, second);

    expect(listPetNames(second)).toEqual(['Biscuit']);
  });

  test('discards the response to a pull in progress', async () => {
    seedPet(first.store, { name: 'Miso' });
    await syncPhones(first);
    const releaseResponses = second.syncNetwork.delayResponses();
    const cycle = syncPhones(second);
    await setImmediate();

    await second.store.dispatch(deleteAllData());
    releaseResponses();
    await cycle;

    expect([...second.storage.rows.keys()]).toEqual(['sunpatch/rows/settings']);
  });
});

describe('after the cloud copy is deleted', () => {
  beforeEach(() => first.store.dispatch(deleteCloudCopy(first.store.getState().sync.pairing)));

  test('the other phone reports it', async () => {
    await syncPhones(second);

    expect(getStatus(second)).toBe('group_deleted');
  });

  test('the other phone keeps its records', async () => {
    await syncPhones(second);

    expect(listPetNames(second)).toEqual(['Biscuit']);
  });

  test('sync can be turned on again', async () => {
    await first.store.dispatch(enableSync(MEMORY_SYNC_ADDRESS));

    await syncPhones(first);

    expect(getStatus(first)).toBe('up_to_date');
  });
});
