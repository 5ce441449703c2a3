import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { dependencies } from '../package.json';

const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;

function libraryPermissions(name: string): string[] {
  const manifest = join(__dirname, '../../node_modules', name, 'android/src/main/AndroidManifest.xml');
  const text = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return [...text.matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g)].map((match) => match[1]);
}

if (Platform.OS === 'ios') {
  test('iOS asks for the camera alone, and says why in both languages', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
    expect(config.locales.en.ios.NSCameraUsageDescription).toBe(ios.infoPlist.NSCameraUsageDescription);
    expect(config.locales.tr.ios.NSCameraUsageDescription).toMatch(/^Kamera/);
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
      ...Object.keys(dependencies).flatMap(libraryPermissions),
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

  test('Android makes no backups and is built without Google services or the barcode scanner', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(config.android.googleServicesFile).toBeUndefined();
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
    );
    expect(require('../package.json').expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });
}
