import * as fc from 'fast-check';
import uniq from 'lodash/uniq';

import { getAlertKey, isCheckInAlert } from '@/lib/rules/alerts/alert-records';
import { listDoseEntries } from '@/lib/rules/doses/dose-entries';
import { HOUR_MS } from '@/lib/rules/time/durations';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';
import { selectCheckIns } from '@/lib/store/selectors/check-ins';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectSyncStatus } from '@/lib/store/selectors/sync';
import { selectTherapyHistories } from '@/lib/store/selectors/therapies';
import { flushStorage } from '@/lib/store/thunks/storage';
import {
  getRecords,
  launchJoinedPhone,
  launchSyncedPhone,
  listPushSizes,
  restartPhone,
  syncPhones,
} from '@/test/support/sync-phones';

import { applyEdit, EDIT_RANGE, editArbitrary, seedTreatedPet } from './random-edits';
import { createBackupText, restoreBackupText } from '../backup-harness';

/** What happens to a phone after an edit. Each returns the phone to continue with. */
const EVENTS = {
  async sync(phone) {
    await syncPhones(phone);
    return phone;
  },
  async syncOffline(phone) {
    phone.syncNetwork.errorCode = 'unreachable';
    await syncPhones(phone);
    phone.syncNetwork.errorCode = null;
    return phone;
  },
  losePullResponse: (phone) => syncWithLostResponse(phone, 'pull'),
  losePushResponse: (phone) => syncWithLostResponse(phone, 'push'),
  async restart(phone) {
    await phone.store.dispatch(flushStorage());
    return restartPhone(phone);
  },
  async restoreBackup(phone, backupText) {
    await restoreBackupText(phone, backupText);
    return phone;
  },
};

async function syncWithLostResponse(phone, operation) {
  phone.syncNetwork.lostResponseOperations = [operation];
  await syncPhones(phone);
  phone.syncNetwork.lostResponseOperations = [];
  return phone;
}

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 1000, HOUR_MS),
  edit: editArbitrary,
  event: fc.oneof(fc.constant('sync'), fc.constantFrom(...Object.keys(EVENTS))),
});

async function runSteps(steps) {
  const first = await launchSyncedPhone();
  seedTreatedPet(first.store);
  seedTreatedPet(first.store);
  const phones = [first, await launchJoinedPhone(first), await launchJoinedPhone(first)];
  phones[1].clock.advanceTime(HOUR_MS);
  phones[2].clock.advanceTime(-HOUR_MS);
  await syncPhones(...phones);
  const backupText = await createBackupText(first);

  for (const { phoneIndex, elapsedMs, edit, event } of steps) {
    phones.forEach(({ clock }) => clock.advanceTime(elapsedMs));
    applyEdit(phones[phoneIndex], edit);
    phones[phoneIndex] = await EVENTS[event](phones[phoneIndex], backupText);
  }
  return phones;
}

/** One string for each check-in, open alert and logged dose. A duplicate repeats its string. */
function listIdentities({ store, clock }) {
  const state = store.getState();
  return selectPets(state).flatMap(({ id: petId }) => [
    ...selectCheckIns(state, petId).map(({ date }) => `${petId} ${date}`),
    ...selectOpenAlerts(state, petId)
      .filter(isCheckInAlert)
      .map((alert) => `${petId} ${getAlertKey(alert)}`),
    ...selectTherapyHistories(state, petId)
      .flatMap((history) => listDoseEntries(history, EDIT_RANGE, clock.getCurrentTime()))
      .flatMap(({ log }) => (log ? `${log.therapyId} ${log.scheduledAt}` : [])),
  ]);
}

test('three phones end with equal records, no duplicate and nothing to push', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      const phones = await runSteps(steps);

      // The rounds deliver the edits, the alerts derived from them, and the merges of those alerts.
      await syncPhones(...phones, ...phones, ...phones);
      const pushSizes = phones.map(listPushSizes);
      await syncPhones(...phones);

      for (const phone of phones) {
        expect(selectSyncStatus(phone.store.getState())).toBe('up_to_date');
        expect(getRecords(phone)).toEqual(getRecords(phones[0]));
      }
      expect(listIdentities(phones[0])).toEqual(uniq(listIdentities(phones[0])));
      expect(phones.map(listPushSizes)).toEqual(pushSizes);
    }),
    { seed: 20270319, numRuns: 60 },
  );
});
