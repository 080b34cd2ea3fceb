import { createMMKV } from 'react-native-mmkv';

import { type KeyValueStorage } from '@/lib/storage';

import { onOutsideChange } from './outsideChanges';

export function openKeyValueStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({ id });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
    onOutsideChange: (listener) => onOutsideChange(id, listener),
  };
}
