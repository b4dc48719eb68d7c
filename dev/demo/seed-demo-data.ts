import { createFakeClock } from '@/dev/fakes/clock';
import { getToday, getZonedTime } from '@/lib/clock';
import { addDays } from '@/lib/rules/time/calendar-date';
import type { Services } from '@/lib/services';
import { createAppStore } from '@/lib/store/create-app-store';
import { settingsChanged } from '@/lib/store/settings-slice';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { saveSymptom, saveWeight } from '@/lib/store/thunks/health';
import { addPet } from '@/lib/store/thunks/pets';
import { flushStorage, waitForStorageLoad } from '@/lib/store/thunks/storage';

import { listDemoCheckIns } from './demo-check-ins';
import { BISCUIT, CLOVER, MISO } from './demo-pets';
import { seedDemoTherapy } from './seed-demo-therapy';

/** Writes the demo pets to `services.storage` through the app's own store actions. */
export async function seedDemoData(services: Services): Promise<void> {
  const { nowMs, timeZone } = getZonedTime(services.clock);
  const clock = createFakeClock(nowMs, timeZone);
  const store = createAppStore({ ...services, clock });
  const { dispatch } = store;
  const today = getToday(clock);
  const context = {
    store,
    clock,
    nowMs,
    today,
    currency: services.getDeviceLocale().currencyCode ?? 'USD',
  };
  await dispatch(waitForStorageLoad());

  dispatch(settingsChanged({ isOnboardingComplete: true }));
  for (const [index, demoPet] of [BISCUIT, MISO, CLOVER].entries()) {
    // The Pet List is ordered by creation time.
    clock.setTime(nowMs + index);
    const petId = dispatch(
      addPet({ ...demoPet.profile, birthDate: addDays(today, -demoPet.ageDays) }),
    );
    for (const checkIn of listDemoCheckIns(demoPet, petId, today)) {
      dispatch(saveCheckIn(checkIn));
    }
    for (const [daysAgo, weightKg] of Object.entries(demoPet.weightsByDaysAgo)) {
      dispatch(saveWeight({ petId, date: addDays(today, -Number(daysAgo)), weightKg }));
    }
    for (const [daysAgo, symptom] of Object.entries(demoPet.symptomsByDaysAgo)) {
      dispatch(saveSymptom({ petId, date: addDays(today, -Number(daysAgo)), ...symptom }));
    }
    for (const therapy of demoPet.therapies) seedDemoTherapy(context, petId, therapy);
  }
  await dispatch(flushStorage());
}
