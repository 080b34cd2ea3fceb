import { cacheStorageOver } from '@/lib/storage';

import { openKeyValueStorage } from './keyValueStorage';

export const cacheStorage = cacheStorageOver(openKeyValueStorage('cache'));
