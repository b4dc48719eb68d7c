import { getToday } from '@/lib/clock';
import { addDays } from '@/lib/rules/calendar-date';
import type { Services } from '@/lib/services';
import { createAppStore } from '@/lib/store/create-app-store';
import { settingsChanged } from '@/lib/store/settings-slice';
import { flushStorage, waitForStorageLoad } from '@/lib/store/storage-thunks';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { addPet } from '@/lib/store/thunks/pets';

import { listDemoCheckIns } from './demo-check-ins';
import { BISCUIT, CLOVER, MISO } from './demo-pets';

/** Writes the demo pets to `services.storage` through the app's own store actions. */
export async function seedDemoData(services: Services): Promise<void> {
  const { dispatch } = createAppStore(services);
  const today = getToday(services.clock);
  await dispatch(waitForStorageLoad());

  dispatch(settingsChanged({ isOnboardingComplete: true }));
  for (const demoPet of [BISCUIT, MISO, CLOVER]) {
    const petId = dispatch(
      addPet({ ...demoPet.profile, birthDate: addDays(today, -demoPet.ageDays) }),
    );
    for (const checkIn of listDemoCheckIns(demoPet, petId, today)) {
      dispatch(saveCheckIn(checkIn));
    }
  }
  await dispatch(flushStorage());
}
