import * as fc from 'fast-check';
import pickBy from 'lodash/pickBy';

import { isLiveRecord } from '@/lib/rules/records';
import { flushStorage } from '@/lib/store/thunks/storage';
import { listInterruptedStorages } from '@/test/lib/storage/interrupted-storages';
import { backUpSyncServer } from '@/test/support/fakes/sync-network';
import {
  getRecords,
  launchJoinedPhone,
  launchSyncedPhone,
  restartPhone,
  syncPhones,
} from '@/test/support/sync-phones';

import { applyEdit, editArbitrary, seedTreatedPet } from './random-edits';

const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 8 });
const PROPERTY_OPTIONS = { seed: 20270319, numRuns: 20 };

async function launchPairedPhones() {
  const first = await launchSyncedPhone();
  const second = await launchJoinedPhone(first);
  seedTreatedPet(first.store);
  await syncPhones(first, second);
  return [first, second];
}

/** Runs `action`, then calls `verify` with the restarted phone for a kill after each row write. */
async function verifyEachKill(phone, action, verify) {
  const initialRows = new Map(phone.storage.rows);
  const { length: writeCount } = phone.storage.writeLog;
  await action();
  await phone.store.dispatch(flushStorage());

  const restoreServer = backUpSyncServer(phone.syncNetwork.server);
  const writes = phone.storage.writeLog.slice(writeCount);
  for (const storage of listInterruptedStorages(initialRows, writes)) {
    restoreServer();
    await verify(await restartPhone(phone, storage));
  }
}

test('every change that survives a kill reaches the server', async () => {
  await fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const [first] = await launchPairedPhones();

      await verifyEachKill(
        first,
        () => edits.forEach((edit) => applyEdit(first, edit)),
        async (restarted) => {
          // Alerts are left out, because the new phone derives those that the kill lost.
          const isEnteredRecord = (record, key) =>
            isLiveRecord(record) && !key.startsWith('alerts/');
          const expected = pickBy(getRecords(restarted), isEnteredRecord);
          const newPhone = await launchJoinedPhone(restarted);

          await syncPhones(restarted, newPhone);

          expect(pickBy(getRecords(newPhone), isEnteredRecord)).toEqual(expected);
        },
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a kill during a pull neither loses nor alters a pulled record', async () => {
  await fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const [first, second] = await launchPairedPhones();
      edits.forEach((edit) => applyEdit(first, edit));
      await syncPhones(first);
      // Any alert that `second` raised by itself would now win.
      second.clock.advanceTime(60_000);

      await verifyEachKill(
        second,
        () => syncPhones(second),
        async (restarted) => {
          await syncPhones(restarted);

          expect(getRecords(restarted)).toEqual(getRecords(first));
        },
      );
    }),
    PROPERTY_OPTIONS,
  );
});
