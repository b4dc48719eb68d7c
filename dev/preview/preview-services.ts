import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createMemorySyncServer, MEMORY_SYNC_ADDRESS } from '@/dev/fakes/memory-sync-server';
import { createFakeNotifier, type FakeNotifier } from '@/dev/fakes/notifier';
import { createDeviceClock } from '@/lib/device/clock';
import { deviceLifecycle } from '@/lib/device/lifecycle';
import { getRandomBytes } from '@/lib/device/random-bytes';
import { createHttpSyncTransport } from '@/lib/device/sync-transport';
import type { Clock, Services } from '@/lib/services';

import { browserFilePicker } from './browser-file-picker';
import { getBrowserLocale } from './browser-locale';
import { browserPdfPrinter } from './browser-pdf-printer';
import { browserPhotoService } from './browser-photo-service';
import { browserSecretStore } from './browser-secret-store';
import { DateTimeInput } from './DateTimeInput';
import { downloadTextFile } from './download-text-file';

type PreviewServices = Services & { notifier: FakeNotifier };

/** Fires on `clock`. Permission is granted unless the URL has `notifications=denied`. */
function createPreviewNotifier(clock: Clock): FakeNotifier {
  const notifier = createFakeNotifier(clock);
  const isDenied = new URLSearchParams(window.location.search).get('notifications') === 'denied';
  notifier.setPermission(isDenied ? 'denied' : 'granted');
  clock.subscribe(notifier.fireDueNotifications);
  return notifier;
}

/** With `scenario=own-server` in the URL, the app asks for an address, as a phone build does. */
function createSyncServices(): Pick<Services, 'defaultSyncAddress' | 'createSyncTransport'> {
  const address = process.env.EXPO_PUBLIC_SYNC_URL || null;
  const hasOwnServer = new URLSearchParams(window.location.search).get('scenario') === 'own-server';
  if (address || hasOwnServer) {
    return {
      defaultSyncAddress: hasOwnServer ? null : address,
      createSyncTransport: createHttpSyncTransport,
    };
  }
  return {
    defaultSyncAddress: MEMORY_SYNC_ADDRESS,
    createSyncTransport: createMemorySyncServer().createTransport,
  };
}

/** `onOpenUrl` receives each URL that a phone would hand to another app. */
export function createPreviewServices(onOpenUrl: (url: string) => void): PreviewServices {
  const clock = createDeviceClock(deviceLifecycle);
  return {
    clock,
    lifecycle: deviceLifecycle,
    storage: AsyncStorage,
    notifier: createPreviewNotifier(clock),
    photos: browserPhotoService,
    links: {
      openUrl: async (url) => onOpenUrl(url),
      openAppSettings: async () => onOpenUrl('app-settings:'),
    },
    fileSharer: { shareTextFile: downloadTextFile },
    filePicker: browserFilePicker,
    pdfPrinter: browserPdfPrinter,
    dateTimePicker: { presentation: 'inline', InlinePicker: DateTimeInput },
    getDeviceLocale: getBrowserLocale,
    createUuid: randomUUID,
    getRandomBytes,
    secrets: browserSecretStore,
    ...createSyncServices(),
  };
}
