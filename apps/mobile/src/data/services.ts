import { type CacheStorage, type KeyValueStorage, type SecretStorage } from '@/lib/storage';

/** What the data layer needs from the device. Tests supply their own and run it in Node. */
export interface DeviceServices {
  serverUrl: string;
  deviceName: string;
  outboxStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  secrets: SecretStorage;
  cacheStorage: CacheStorage;
  now(): number;
  timeZone(): string;
  languageTags(): string[];
  randomBytes(count: number): Uint8Array;
}
