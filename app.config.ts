import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sunpatch';
const PRIMARY_COLOR = '#077d27';

/** The iOS permission prompts, by language. Android words its own. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Sunpatch uses the camera so that you can take a profile photo of your pet.',
    NSPhotoLibraryUsageDescription:
      'Sunpatch opens your photos so that you can choose a profile photo for your pet.',
    NSLocalNetworkUsageDescription:
      'Sunpatch uses your local network only to reach a sync server that you run at home.',
  },
  de: {
    NSCameraUsageDescription:
      'Sunpatch nutzt die Kamera, damit du ein Profilfoto von deinem Tier aufnehmen kannst.',
    NSPhotoLibraryUsageDescription:
      'Sunpatch öffnet deine Fotos, damit du ein Profilfoto für dein Tier auswählen kannst.',
    NSLocalNetworkUsageDescription:
      'Sunpatch nutzt dein lokales Netzwerk nur, um deinen eigenen Sync-Server zu Hause zu erreichen.',
  },
  es: {
    NSCameraUsageDescription:
      'Sunpatch usa la cámara para que puedas hacerle una foto de perfil a tu mascota.',
    NSPhotoLibraryUsageDescription:
      'Sunpatch abre tus fotos para que puedas elegir una foto de perfil para tu mascota.',
    NSLocalNetworkUsageDescription:
      'Sunpatch usa tu red local solo para conectarse al servidor de sincronización que tienes en casa.',
  },
  it: {
    NSCameraUsageDescription:
      'Sunpatch usa la fotocamera per farti scattare la foto del profilo del tuo animale.',
    NSPhotoLibraryUsageDescription:
      'Sunpatch apre le tue foto per farti scegliere la foto del profilo del tuo animale.',
    NSLocalNetworkUsageDescription:
      'Sunpatch usa la tua rete locale solo per raggiungere il server di sincronizzazione che hai a casa.',
  },
  fr: {
    NSCameraUsageDescription:
      'Sunpatch utilise l’appareil photo pour vous permettre de prendre une photo de profil de votre animal.',
    NSPhotoLibraryUsageDescription:
      'Sunpatch ouvre vos photos pour vous permettre de choisir la photo de profil de votre animal.',
    NSLocalNetworkUsageDescription:
      'Sunpatch utilise votre réseau local uniquement pour joindre le serveur de synchro installé chez vous.',
  },
};

/** Permissions that the Expo template or a library declares, and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Dependencies of expo-notifications: push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Sunpatch',
  slug: 'sunpatch',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [language, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false, ...PERMISSION_TEXTS.en },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    allowBackup: true,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Android cannot allow HTTP by IP range, so parseServerAddress limits it to private networks.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS), supportsRTL: false }],
    './plugins/without-push-entitlement.ts',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 184,
        backgroundColor: '#ffffff',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#1d1d1d' },
      },
    ],
    ['./plugins/with-accent-color.ts', { light: PRIMARY_COLOR, dark: '#7fd39a' }],
    './plugins/with-backup-rules.ts',
    ['./plugins/with-database-size-limit.ts', { sizeMb: 512 }],
  ],
};

export default config;
