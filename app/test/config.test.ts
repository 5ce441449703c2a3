import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

const ask = (command: string, ...args: string[]) =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve(command), ...args, '--json'], {
      cwd: join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    }),
  );
const autolinking = (command: string) => ask('expo/bin/autolinking', command, '--platform', 'android');

const config = ask('expo/bin/cli', 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;

/** Gradle fetches these at build time, so their manifests are not here to read. One permission stands for each. */
const fetchedLibraries = {
  'androidx.biometric': 'android.permission.USE_BIOMETRIC',
  'com.android.installreferrer': 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.google.firebase': 'com.google.android.c2dm.permission.RECEIVE',
  'me.leolin:ShortcutBadger': 'android.permission.READ_APP_BADGE',
};

function libraryPermissions(folder: string): string[] {
  const read = (file: string) => (existsSync(join(folder, file)) ? readFileSync(join(folder, file), 'utf8') : '');
  const own = read('src/main/AndroidManifest.xml').matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g);
  const fetched = Object.entries(fetchedLibraries).filter(([library]) => read('build.gradle').includes(library));
  return [...own, ...fetched].map(([, permission]) => permission);
}

/** Every native library that a build links, also those that only another library depends on. */
const linkedFolders = (): string[] => [
  ...autolinking('resolve').modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
  ...Object.values<any>(autolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android.sourceDir,
  ),
];

if (Platform.OS === 'ios') {
  test('iOS asks for the camera alone, and says why in both languages', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
    expect(config.locales.en.ios.NSCameraUsageDescription).toBe(ios.infoPlist.NSCameraUsageDescription);
    expect(config.locales.tr.ios.NSCameraUsageDescription).toMatch(/^Kamera/);
  });

  test('iOS allows plain HTTP on the local network alone', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('iOS has no remote push and no barcode scanner', () => {
    expect(ios.entitlements['aps-environment']).toBeUndefined();
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });
} else {
  const { manifest } = android.manifest;

  test("Android asks only for what the app uses, its libraries' manifests included", () => {
    const declared = manifest['uses-permission'].map(({ $ }) => $);
    const removed = declared.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
    const asked = new Set([
      ...declared.map((entry) => entry['android:name']),
      ...linkedFolders().flatMap(libraryPermissions),
    ]);
    expect(
      [...asked]
        .filter((name) => !removed.includes(name))
        .map((name) => name.replace('android.permission.', ''))
        .sort(),
    ).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
    expect(removed).toContain('com.google.android.gms.permission.AD_ID');
  });

  test('Android has an icon of its own for the status bar', () => {
    expect(manifest.application[0]['meta-data'].map(({ $ }) => $['android:name'])).toContain(
      'expo.modules.notifications.default_notification_icon',
    );
  });

  test('Android makes no backups, allows no plain HTTP, and is built without Google services or the barcode scanner', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
    expect(config.android.googleServicesFile).toBeUndefined();
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
    );
    expect(require('../package.json').expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });
}
