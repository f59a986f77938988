import type { ExpoConfig } from 'expo/config';
import turkishTexts from './assets/locales/tr.json';
import { version } from './package.json';

const SLATE = '#0f172a';
const CREAM = '#fef7ed';
const cameraPermission = turkishTexts.ios.NSCameraUsageDescription;
const microphonePermission = turkishTexts.ios.NSMicrophoneUsageDescription;

const config: ExpoConfig = {
  name: 'Tezgah',
  slug: 'tezgah',
  scheme: 'tezgah',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { tr: './assets/locales/tr.json', en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: 'app.tezgah',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.tezgah',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: SLATE,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-localization', { supportedLocales: ['tr', 'en'], supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: CREAM,
        dark: { backgroundColor: SLATE },
      },
    ],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
