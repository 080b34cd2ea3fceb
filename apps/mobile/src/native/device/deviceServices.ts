import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { cacheStorage } from '../storage/cacheStorage';
import { openKeyValueStorage } from '../storage/keyValueStorage';
import { secrets } from '../storage/secrets';
import { serverUrl } from './serverUrl';

export const deviceServices = {
  serverUrl,
  deviceName: Constants.deviceName?.slice(0, 80) || Platform.OS,
  outboxStorage: openKeyValueStorage('outbox'),
  settingsStorage: openKeyValueStorage('settings'),
  secrets,
  cacheStorage,
  now: (): number => Date.now(),
  timeZone: (): string => getCalendars()[0]?.timeZone ?? 'UTC',
  languageTags: (): string[] => getLocales().map(({ languageTag }) => languageTag),
  randomBytes: getRandomBytes,
};
