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

// The project template and the libraries' own dependencies ask for these, and the app uses none.
const blockedPermissions = [
  // Files come through the system's picker.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The secure store can be locked by a fingerprint, and ours is not.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // expo-notifications brings remote push, install attribution and each launcher's icon badge.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.AD_ID',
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
  name: 'Scholarship Tracker',
  slug: 'scholarship-tracker',
  scheme: 'scholarship',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: localised('Scholarships', cameraReason.en), tr: localised('Burs Takip', cameraReason.tr) },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: white },
    blockedPermissions,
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
    ['expo-notifications', { icon: './assets/notification.png', color: '#0C7C71' }],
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
