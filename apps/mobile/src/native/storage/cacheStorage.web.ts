import { openDB } from 'idb';

import { type CacheStorage } from '@/lib/storage';

const STORES = ['pieces', 'revisions'];

// A large company outgrows localStorage, whose 5 MB must stay free for the outbox.
const database = openDB('baton-cache', 1, {
  upgrade: (created) => STORES.forEach((name) => created.createObjectStore(name)),
});

function keysUnder(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export const cacheStorage: CacheStorage = {
  async read(scope) {
    const { store } = (await database).transaction('pieces');
    const range = keysUnder(scope);
    const [keys, pieces] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    return Object.fromEntries(
      keys.map((key, index) => [String(key).slice(scope.length), pieces[index]]),
    );
  },

  async write(scope, revision, pieces) {
    const transaction = (await database).transaction(STORES, 'readwrite');
    const revisions = transaction.objectStore('revisions');
    const isAnotherTabAhead = (await revisions.get(scope)) > revision;
    if (isAnotherTabAhead) return;
    const store = transaction.objectStore('pieces');
    const puts = Object.entries(pieces).map(([name, piece]) => store.put(piece, scope + name));
    await Promise.all([...puts, revisions.put(revision, scope), transaction.done]);
  },

  async clear(scopePrefix) {
    const transaction = (await database).transaction(STORES, 'readwrite');
    const range = keysUnder(scopePrefix);
    await Promise.all([
      ...STORES.map((name) => transaction.objectStore(name).delete(range)),
      transaction.done,
    ]);
  },
};
