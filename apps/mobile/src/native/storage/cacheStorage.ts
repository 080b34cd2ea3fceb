import { type CacheStorage, cacheStorageOver } from '@/lib/storage';

import { clearDownloads } from '../files/downloadFolder';
import { openKeyValueStorage } from './keyValueStorage';

const records = cacheStorageOver(openKeyValueStorage('cache'));

export const cacheStorage: CacheStorage = {
  ...records,
  // Downloaded files are a company's data too, and must not outlast a session or a membership.
  async clear(scopePrefix) {
    await records.clear(scopePrefix);
    clearDownloads();
  },
};
