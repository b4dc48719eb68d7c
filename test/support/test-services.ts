import { createHash } from 'node:crypto';

import { createFakeClock, type FakeClock } from '@/dev/fakes/clock';
import { createEmitter, type Emitter } from '@/dev/fakes/emitter';
import { createMemorySecretStore, type MemorySecretStore } from '@/dev/fakes/memory-secret-store';
import { createMemoryStorage } from '@/dev/fakes/memory-storage';
import { MEMORY_SYNC_ADDRESS } from '@/dev/fakes/memory-sync-server';
import { createFakeNotifier, type FakeNotifier } from '@/dev/fakes/notifier';
import type { DeviceLocale, LifecycleEvent, Services } from '@/lib/services';

import { createFakeDialogPicker, type FakeDialogPicker } from './fakes/dialog-picker';
import { createFakeFilePicker, type FakeFilePicker } from './fakes/file-picker';
import { createFakeFileSharer, type FakeFileSharer } from './fakes/file-sharer';
import { createFakeLinkOpener, type FakeLinkOpener } from './fakes/link-opener';
import { createFakePdfPrinter, type FakePdfPrinter } from './fakes/pdf-printer';
import { createFakePhotoService, type FakePhotoService } from './fakes/photo-service';
import { createFakeSyncNetwork, type FakeSyncNetwork } from './fakes/sync-network';

export type TestServices = Pick<
  Services,
  'getDeviceLocale' | 'createUuid' | 'getRandomBytes' | 'defaultSyncAddress' | 'createSyncTransport'
> & {
  clock: FakeClock;
  lifecycle: Emitter<LifecycleEvent>;
  storage: ReturnType<typeof createMemoryStorage>;
  notifier: FakeNotifier;
  photos: FakePhotoService;
  links: FakeLinkOpener;
  fileSharer: FakeFileSharer;
  filePicker: FakeFilePicker;
  pdfPrinter: FakePdfPrinter;
  dateTimePicker: FakeDialogPicker;
  secrets: MemorySecretStore;
  /** Controls the transports that `createSyncTransport` returns. */
  syncNetwork: FakeSyncNetwork;
};

/** A Friday. */
export const TEST_TIME = '2027-03-19T10:00:00+01:00';
export const TEST_TIME_ZONE = 'Europe/Berlin';
export const TEST_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'US',
  currencyCode: 'USD',
  firstWeekday: 0,
  uses24HourClock: false,
};

/** Shared by all services of a test file, so that a restart on the same storage repeats no id. */
let uuidCount = 0;

function createSequentialUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

let randomCallCount = 0;

/** Differs from call to call, and repeats from run to run. */
function getPseudorandomBytes(byteCount: number): Uint8Array {
  randomCallCount += 1;
  const hash = createHash('shake256', { outputLength: byteCount });
  return Uint8Array.from(hash.update(String(randomCallCount)).digest());
}

type ServiceOverrides = Partial<Services & Pick<TestServices, 'syncNetwork'>>;

/** Controllable fakes of all services. They import no React Native, so they run in plain Node. */
export function createTestServices<Overrides extends ServiceOverrides = object>(
  overrides: Overrides = {} as Overrides,
): Omit<TestServices, keyof Overrides> & Overrides {
  const clock = createFakeClock(TEST_TIME, TEST_TIME_ZONE);
  const notifierClock = overrides.clock ?? clock;
  const notifier = createFakeNotifier(notifierClock);
  notifierClock.subscribe(notifier.fireDueNotifications);
  const syncNetwork = overrides.syncNetwork ?? createFakeSyncNetwork();
  const services: TestServices = {
    clock,
    lifecycle: createEmitter<LifecycleEvent>(),
    storage: createMemoryStorage(),
    notifier,
    photos: createFakePhotoService(),
    links: createFakeLinkOpener(),
    fileSharer: createFakeFileSharer(),
    filePicker: createFakeFilePicker(),
    pdfPrinter: createFakePdfPrinter(),
    dateTimePicker: createFakeDialogPicker(),
    getDeviceLocale: () => TEST_LOCALE,
    createUuid: createSequentialUuid,
    getRandomBytes: getPseudorandomBytes,
    secrets: createMemorySecretStore(),
    defaultSyncAddress: MEMORY_SYNC_ADDRESS,
    createSyncTransport: syncNetwork.createTransport,
    syncNetwork,
  };
  return { ...services, ...overrides };
}
