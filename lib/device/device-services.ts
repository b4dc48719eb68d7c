import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '@/lib/services';

import { createDeviceClock } from './clock';
import { createDialogPicker, createInlinePicker } from './date-time-picker';
import { deviceFilePicker } from './file-picker';
import { deviceFileSharer } from './file-sharer';
import { deviceLifecycle } from './lifecycle';
import { deviceLinkOpener } from './link-opener';
import { getDeviceLocale } from './locale';
import { createDeviceNotifier } from './notifier';
import { devicePdfPrinter } from './pdf-printer';
import { devicePhotoService } from './photo-service';
import { getRandomBytes } from './random-bytes';
import { deviceSecretStore } from './secret-store';
import { createHttpSyncTransport } from './sync-transport';

export function createDeviceServices(): Services {
  const clock = createDeviceClock(deviceLifecycle);

  return {
    clock,
    lifecycle: deviceLifecycle,
    storage: AsyncStorage,
    notifier: createDeviceNotifier(),
    photos: devicePhotoService,
    links: deviceLinkOpener,
    fileSharer: deviceFileSharer,
    filePicker: deviceFilePicker,
    pdfPrinter: devicePdfPrinter,
    dateTimePicker:
      Platform.OS === 'android' ? createDialogPicker(clock) : createInlinePicker(clock),
    getDeviceLocale,
    createUuid: randomUUID,
    getRandomBytes,
    secrets: deviceSecretStore,
    defaultSyncAddress: process.env.EXPO_PUBLIC_SYNC_URL || null,
    createSyncTransport: createHttpSyncTransport,
  };
}
