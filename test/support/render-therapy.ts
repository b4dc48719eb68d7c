import type { DoseLog, DoseLogStatus } from '@/data/dose-log';
import { createFakeClock } from '@/dev/fakes/clock';
import type { NotificationPermission, Notifier } from '@/lib/services';
import type { AppStore } from '@/lib/store/create-app-store';
import { selectAllTherapyHistories } from '@/lib/store/selectors/therapies';
import { logScheduledDose } from '@/lib/store/thunks/doses';

import { readStoredState, renderApp, type RenderedApp } from './render-app';
import { createTestServices, TEST_LOCALE, TEST_TIME, TEST_TIME_ZONE } from './test-services';
import type { PetSeed } from './test-store';
import { seedTherapy, type TherapySeed } from './therapy-factory';
import { fillField, performAction, pressButton, pressControl } from './user-actions';

type TherapyAppOptions = {
  time?: string;
  timeZone?: string;
  permission?: NotificationPermission;
  openExactAlarmSettings?: Notifier['openExactAlarmSettings'];
  pet?: PetSeed;
};

type LoggedTherapySeed = TherapySeed & {
  /** The doses to log, by the ISO instant at which each is scheduled. */
  logs?: Record<string, DoseLogStatus>;
};

/** By default, 100 mg of Gabapentin at 08:00 each day from `TEST_DATE`. */
function seedLoggedTherapy(
  store: AppStore,
  petId: string,
  { logs = {}, ...seed }: LoggedTherapySeed,
): void {
  const therapyId = seedTherapy(store, petId, { name: 'Gabapentin', doseAmount: 100, ...seed });
  for (const [instant, status] of Object.entries(logs)) {
    const scheduledAt = new Date(instant).toISOString();
    store.dispatch(logScheduledDose({ therapyId, scheduledAt }, { status, givenAt: scheduledAt }));
  }
}

/**
 * Launches the app on the Pet List, with Biscuit and, unless `seed` is null, one therapy. The phone
 * has a 24-hour clock and, by default, permission for notifications.
 */
export function renderTherapyApp(
  seed: LoggedTherapySeed | null = {},
  options: TherapyAppOptions = {},
): Promise<RenderedApp> {
  const { time = TEST_TIME, timeZone = TEST_TIME_ZONE, permission = 'granted', pet = {} } = options;
  const { clock, notifier } = createTestServices({ clock: createFakeClock(time, timeZone) });
  notifier.setPermission(permission);
  notifier.openExactAlarmSettings = options.openExactAlarmSettings;
  const deviceLocale = { ...TEST_LOCALE, uses24HourClock: true };
  return renderApp({
    services: { clock, notifier, getDeviceLocale: () => deviceLocale },
    pets: [pet],
    seedStore: (store, [petId]) => seed && seedLoggedTherapy(store, petId, seed),
  });
}

export const renderTodayDoses: typeof renderTherapyApp = async (seed, options) => {
  const app = await renderTherapyApp(seed, options);
  await pressButton('Biscuit');
  return app;
};

export const renderTherapiesTab: typeof renderTherapyApp = async (seed, options) => {
  const app = await renderTodayDoses(seed, options);
  await pressControl('tab', 'Therapies');
  return app;
};

export const renderTherapyDetail: typeof renderTherapyApp = async (seed, options) => {
  const app = await renderTodayDoses(seed, options);
  await openTherapyDetail();
  return app;
};

/** Starts on any tab of the pet. */
export async function openTherapyDetail(): Promise<void> {
  await pressControl('tab', 'Therapies');
  await pressButton('Gabapentin');
}

/** Enters 100 mg of Gabapentin in the Therapy Editor. */
export async function fillRequiredFields(): Promise<void> {
  await fillField('Name', 'Gabapentin');
  await fillField('Amount', '100');
  await pressControl('radio', 'mg');
}

/** Opens the date or time picker of the field `label`, and chooses `value`. */
export function pickValue({ services }: RenderedApp, label: string, value: string): Promise<void> {
  services.dateTimePicker.setAnswer(value);
  return pressButton(label);
}

export function setClockTime({ services }: RenderedApp, time: string): Promise<void> {
  return performAction(() => services.clock.setTime(time));
}

/** The `fireAt` of each pending notification, soonest first. */
export function listReminderTimes({ services }: RenderedApp): string[] {
  return services.notifier.listPending().map(({ fireAt }) => fireAt);
}

export async function readStoredDoseLogs(app: RenderedApp): Promise<DoseLog[]> {
  return selectAllTherapyHistories(await readStoredState(app)).flatMap(({ logs }) => logs);
}
