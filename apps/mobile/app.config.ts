import { type ExpoConfig } from 'expo/config';

import permissionPrompts from './permissionPrompts.json';

const APP_ID = 'app.baton.mobile';
const BRAND_COLOUR = '#111114';

// Phones refuse plain HTTP unless the build allows it, which a server on the office network needs.
const usesCleartextTraffic = process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http://') ?? false;

const config: ExpoConfig = {
  name: 'Baton',
  slug: 'baton',
  scheme: 'baton',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: permissionPrompts,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ...permissionPrompts.en.ios },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    // Expo's template asks for these. Files come through the system's picker, which needs none.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_COLOUR,
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    'expo-secure-store',
    'expo-notifications',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_COLOUR },
    ],
    'expo-local-authentication',
    'expo-speech-recognition',
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic } },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
