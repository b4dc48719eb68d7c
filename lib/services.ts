import type { ComponentType } from 'react';

import type { DoseLogStatus } from '@/data/dose-log';
import type { ReminderRepeat, ReminderSubject } from '@/data/reminder';
import type {
  EncryptedRecord,
  PullResponse,
  PushResponse,
  Registration,
} from '@/lib/sync/protocol';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the epoch. */
  getCurrentTime(): number;
  /** The IANA name of the phone's time zone. */
  getTimeZone(): string;
  /** Calls `listener` at the start of each minute and when the app enters the foreground. */
  subscribe(listener: () => void): Unsubscribe;
}

export type LifecycleEvent = 'foreground' | 'background';

export interface AppLifecycle {
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type DeviceLocale = {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
  /** 0 is Sunday, 6 is Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
};

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationPayload = { title: string; body: string; subject: ReminderSubject };

export type NotificationLabels = { channelName: string; actions: Record<DoseLogStatus, string> };

/** `open` is a tap on the notification's body. */
export type NotificationResponse = { action: DoseLogStatus | 'open'; subject: ReminderSubject };

export interface Notifier {
  /** How many notifications the app may keep pending. */
  readonly capacity: number;
  /** Replaces a pending notification with the same `id`. `scheduled` is false without permission. */
  schedule(
    id: string,
    fireAt: string,
    repeat: ReminderRepeat,
    payload: NotificationPayload,
  ): Promise<{ scheduled: boolean }>;
  /** Removes the notification, whether it is pending or displayed. */
  cancel(id: string): Promise<void>;
  cancelAllForPet(petId: string): Promise<void>;
  /** All pending and displayed notifications. */
  listNotifications(): Promise<{ id: string; subject: ReminderSubject }[]>;
  /** Creates or renames the channel and the actions. Call it before `requestPermission`. */
  setLabels(labels: NotificationLabels): Promise<void>;
  /** Also delivers the response that launched the app, once. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
  /** Present from Android 12 on, where punctual alarms are a system setting. Resolves on return. */
  openExactAlarmSettings?: () => Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; temporaryUri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoService {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Stores a downscaled copy in the documents directory and returns its relative URI. */
  savePhoto(temporaryUri: string): Promise<string>;
  /** The JPEG's bytes in base64, or undefined if the file is missing. */
  readPhoto(relativeUri: string): Promise<string | undefined>;
  /** Stores a JPEG that `readPhoto` returned, on this phone or another. */
  writePhoto(relativeUri: string, base64: string): void;
  resolvePhotoUri(relativeUri: string): string;
  /** The relative URIs of all stored photos. */
  listPhotos(): string[];
  deletePhoto(relativeUri: string): void;
}

export interface LinkOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type TextFile = { fileName: string; mimeType: string; content: string };

export interface FileSharer {
  /** Writes `file` to the cache directory and opens the share sheet. */
  shareTextFile(file: TextFile): Promise<void>;
}

export type PickedFile = { sizeBytes: number; readText(): Promise<string> };

export interface FilePicker {
  /** Opens the system's document picker. Resolves to undefined if the owner cancels. */
  pickFile(): Promise<PickedFile | undefined>;
}

/** In points. */
export type PageFormat = { width: number; height: number; margin: number };

export type FontUrls = { regular: string; semibold: string };

export type PdfDocument = { fileName: string; html: string; pageFormat: PageFormat };

export interface PdfPrinter {
  /** URLs of the app's typeface that `PdfDocument.html` can load. */
  loadFontUrls(): Promise<FontUrls>;
  /** Prints `document` to a file in the cache directory and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
}

export type PickerRequest = {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
};

export type InlinePickerProps = PickerRequest & {
  label: string;
  localeTag: string;
  onChange: (value: string) => void;
};

/** Android shows a system dialog. iOS supplies a view, which the app puts in a bottom sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(request: PickerRequest): Promise<string | null> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

/** Returns cryptographically secure random bytes. */
export type RandomByteSource = (byteCount: number) => Uint8Array;

/** Short values in the keychain. A key may contain letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

/** `serverUrl` comes from `parseServerAddress`, and `deviceToken` from `createDeviceToken`. */
export type SyncConnection = { serverUrl: string; deviceToken: string };

/**
 * Every method is safe to repeat, and rejects only with a `SyncError`. `sinceToken` is the
 * `nextToken` of the latest push or pull, or null at first. See docs/sync.md.
 */
export interface SyncTransport {
  /** Adds this device to a group. Only `create` makes a missing one, and never a deleted one. */
  register(registration: Registration): Promise<void>;
  /** Stores those `records` that pass `isNewerVersion`. `records` must fit `takeBatch`. */
  push(records: EncryptedRecord[], sinceToken: string | null): Promise<PushResponse>;
  /** One page of the records that changed after `sinceToken`. */
  pull(sinceToken: string | null): Promise<PullResponse>;
  /** Deletes the group's records from the server. Its secret can never be used again. */
  deleteGroup(): Promise<void>;
}

/** What the app needs from the phone. An entry point passes it to `App`. */
export type Services = {
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: KeyValueStorage;
  notifier: Notifier;
  photos: PhotoService;
  links: LinkOpener;
  fileSharer: FileSharer;
  pdfPrinter: PdfPrinter;
  filePicker: FilePicker;
  dateTimePicker: DateTimePicker;
  getDeviceLocale(): DeviceLocale;
  createUuid(): string;
  getRandomBytes: RandomByteSource;
  secrets: SecretStore;
  /** The build's server address, not yet parsed. When it is null, the owner enters one. */
  defaultSyncAddress: string | null;
  /** Sends no request by itself. */
  createSyncTransport(connection: SyncConnection): SyncTransport;
};
