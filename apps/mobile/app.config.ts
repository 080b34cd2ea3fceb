import { type ExpoConfig } from 'expo/config';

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
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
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
    'expo-localization',
    'expo-secure-store',
    'expo-notifications',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND_COLOUR },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Baton uses Face ID to sign you back in.' }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: 'Baton listens while you dictate a task.',
        speechRecognitionPermission: 'Baton turns what you dictate into a task.',
      },
    ],
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic } },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
