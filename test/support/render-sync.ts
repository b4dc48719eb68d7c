import { settingsChanged } from '@/lib/store/settings-slice';

import { createFakeSyncNetwork } from './fakes/sync-network';
import { type RenderedApp, renderUnseededApp } from './render-app';
import { launchJoinedPhone, launchSyncedPhone, type Phone, syncPhones } from './sync-phones';
import { seedPet } from './test-store';
import { seedTherapy } from './therapy-factory';

type OtherPhone = Phone & { petId: string; therapyId: string };

/** A phone without screens that has synced Biscuit and a daily Prednisolone at 08:00. */
export async function launchOtherPhone(overrides = {}, serverUrl?: string): Promise<OtherPhone> {
  const phone = await launchSyncedPhone(overrides, serverUrl);
  const petId = seedPet(phone.store);
  const therapyId = seedTherapy(phone.store, petId);
  await syncPhones(phone);
  return { ...phone, petId, therapyId };
}

/** Launches the app on the Pet List, in sync with `otherPhone`. */
export async function renderSyncedApp(
  otherPhone: OtherPhone,
  overrides = {},
): Promise<RenderedApp> {
  const phone = await launchJoinedPhone(otherPhone, overrides);
  phone.store.dispatch(settingsChanged({ isOnboardingComplete: true }));
  await syncPhones(phone);
  const syncNetwork = createFakeSyncNetwork(otherPhone.syncNetwork.server);
  const app = await renderUnseededApp({
    storage: phone.storage,
    secrets: phone.secrets,
    syncNetwork,
    ...overrides,
  });
  return { ...app, petIds: [otherPhone.petId] };
}
