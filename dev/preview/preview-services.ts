import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createFakeNotifier } from '@/dev/fakes/notifier';
import { createDeviceClock } from '@/lib/device/clock';
import { deviceLifecycle } from '@/lib/device/lifecycle';
import type { Services } from '@/lib/services';

import { browserFilePicker } from './browser-file-picker';
import { getBrowserLocale } from './browser-locale';
import { browserPhotoService } from './browser-photo-service';
import { DateTimeInput } from './DateTimeInput';
import { downloadTextFile } from './download-text-file';

/** `onOpenUrl` receives each URL that a phone would hand to another app. */
export function createPreviewServices(onOpenUrl: (url: string) => void): Services {
  const clock = createDeviceClock(deviceLifecycle);
  return {
    clock,
    lifecycle: deviceLifecycle,
    storage: AsyncStorage,
    notifier: createFakeNotifier(clock),
    photos: browserPhotoService,
    links: {
      openUrl: async (url) => onOpenUrl(url),
      openAppSettings: async () => onOpenUrl('app-settings:'),
    },
    fileSharer: { shareTextFile: downloadTextFile },
    filePicker: browserFilePicker,
    dateTimePicker: { presentation: 'inline', InlinePicker: DateTimeInput },
    getDeviceLocale: getBrowserLocale,
    createUuid: randomUUID,
  };
}
