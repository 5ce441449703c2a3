import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const appId = 'app.scholarshiptracker';
const white = '#FFFFFF';

const cameraReason = {
  en: 'The camera photographs the documents that you add to an application.',
  tr: 'Kamera, başvurunuza eklediğiniz belgelerin fotoğrafını çekmek için kullanılır.',
};

const localised = (name: string, camera: string): { ios: Record<string, string>; android: Record<string, string> } => ({
  ios: { CFBundleDisplayName: name, NSCameraUsageDescription: camera },
  android: { app_name: name },
});

const config: ExpoConfig = {
  name: 'Scholarship Tracker',
  slug: 'scholarship-tracker',
  version: '0.1.0',
  scheme: 'scholarship',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: localised('Scholarships', cameraReason.en), tr: localised('Burs Takip', cameraReason.tr) },
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: white },
    // Libraries and the project template ask for these. Files come through the system's picker, which needs none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.gms.permission.AD_ID',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: cameraReason.en,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: white }],
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: process.env.API_URL, apiPort: process.env.API_PORT ?? '3000' },
};

// expo-notifications asks for remote push, and this app only shows notifications of its own.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
