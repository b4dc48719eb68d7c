import { selectAllTherapyHistories } from '@/lib/store/selectors/therapies';
import { logScheduledDose } from '@/lib/store/thunks/doses';
import { deletePet, updatePet } from '@/lib/store/thunks/pets';
import { deleteTherapy } from '@/lib/store/thunks/therapies';
import { launchJoinedPhone, launchSyncedPhone, syncPhones } from '@/test/support/sync-phones';
import { seedPet } from '@/test/support/test-store';
import { MORNING_DOSE_AT, seedTherapy } from '@/test/support/therapy-factory';

describe.each(['deleting', 'editing'])(
  'a pet edited after its deletion, when the %s phone syncs first',
  (firstPhoneName) => {
    let phones;
    let petId;
    let therapyId;

    beforeEach(async () => {
      const deleting = await launchSyncedPhone();
      petId = seedPet(deleting.store);
      therapyId = seedTherapy(deleting.store, petId);
      deleting.store.dispatch(
        logScheduledDose({ therapyId, scheduledAt: MORNING_DOSE_AT }, { status: 'given' }),
      );
      await syncPhones(deleting);
      phones = { deleting, editing: await launchJoinedPhone(deleting) };
      await syncPhones(phones.editing);
    });

    /** Returns each phone's therapy histories. */
    async function syncConflictingChanges() {
      const { deleting, editing } = phones;
      deleting.clock.advanceTime(1000);
      deleting.store.dispatch(deletePet(petId));
      editing.clock.advanceTime(2000);
      editing.store.dispatch(updatePet(petId, { breed: 'Beagle' }));
      await syncPhones(phones[firstPhoneName], deleting, editing, deleting);
      return [deleting, editing].map(({ store }) => selectAllTherapyHistories(store.getState()));
    }

    test('returns with its therapies and dose logs', async () => {
      const expected = [{ therapy: { id: therapyId }, logs: [{ status: 'given' }] }];

      expect(await syncConflictingChanges()).toMatchObject([expected, expected]);
    });

    test('returns without a therapy that was deleted earlier', async () => {
      phones.deleting.store.dispatch(deleteTherapy(therapyId));

      expect(await syncConflictingChanges()).toEqual([[], []]);
    });
  },
);
