import { execFileSync } from 'node:child_process';

import { LANGUAGES } from '@/data/settings';

let android;
let ios;

// Introspection evaluates app.config.ts and all its plugins, and writes no native project.
beforeAll(() => {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const output = execFileSync(process.execPath, cliArguments, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

function findResourceValue(resources, name) {
  return resources.find((resource) => resource.$.name === name)._;
}

describe('Android', () => {
  test('raises the database size limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  test('enables backup under the rules of the app', () => {
    expect(android.manifest.manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('allows HTTP, for a sync server on a private network', () => {
    expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  test('declares the exact alarm permission and no unused one', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(permissionNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('gives the app theme a light and a dark accent color', () => {
    const theme = android.styles.resources.style.find((style) => style.$.name === 'AppTheme');

    expect(findResourceValue(theme.item, 'colorAccent')).toBe('@color/colorAccent');
    expect(findResourceValue(android.colors.resources.color, 'colorAccent')).toBe('#077d27');
    expect(findResourceValue(android.colorsNight.resources.color, 'colorAccent')).toBe('#7fd39a');
  });
});

describe('iOS', () => {
  test('includes AsyncStorage in the backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('declares only the camera, local network and photo library permissions', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('lists each language of the app', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
