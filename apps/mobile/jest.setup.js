/* global jest */
// Stand-ins for native code only. Everything written in JavaScript runs for real.
require('react-native-gesture-handler/jestSetup');

// Without Nitro, MMKV falls back to its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-speech-recognition', () => require('./src/testing/recognizer'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  const getItem = (key) => items.get(key) ?? null;
  const setItem = (key, value) => void items.set(key, value);
  return {
    getItem,
    setItem,
    getItemAsync: async (key) => getItem(key),
    setItemAsync: async (key, value) => setItem(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  const getRandomBytes = (count) => new Uint8Array(crypto.randomBytes(count));
  return {
    randomUUID: () => crypto.randomUUID(),
    getRandomBytes,
    getRandomBytesAsync: async (count) => getRandomBytes(count),
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const boxOf = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: boxOf(900),
    measureFirstChildLayout: boxOf(900),
    measureItemLayout: boxOf(50),
  };
});

jest.mock('expo-notifications', () => require('./src/native/push/testing/notificationCentre'));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/Prague' }],
}));

jest.mock('expo-clipboard', () => {
  let held = '';
  return {
    getStringAsync: async () => held,
    setStringAsync: async (text) => Boolean((held = text)),
  };
});

// Jest cannot run import(), by which a language arrives.
jest.mock('./src/i18n/locales', () => ({
  CATALOGUES: new Proxy(
    {},
    { get: (_all, language) => async () => require(`./src/i18n/locales/${language}`) },
  ),
}));
