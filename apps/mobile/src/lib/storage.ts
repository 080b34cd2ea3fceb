/** Small values, on disk by the time `set` returns. */
export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  /** Tells when another browser tab has changed a value. */
  onOutsideChange(listener: () => void): void;
}

export interface SecretStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Bulky text that can be fetched again, in named pieces for each scope. */
export interface CacheStorage {
  read(scope: string): Promise<Record<string, string>>;
  /** Pieces are stored in the order given, and never over those of a later revision. */
  write(scope: string, revision: number, pieces: Record<string, string>): Promise<void>;
  clear(scopePrefix: string): Promise<void>;
}

/** For storage with a single writer, which never meets a later revision. */
export function cacheStorageOver(storage: KeyValueStorage): CacheStorage {
  const keysUnder = (prefix: string): string[] =>
    storage.keys().filter((key) => key.startsWith(prefix));
  return {
    read: async (scope) =>
      Object.fromEntries(
        keysUnder(scope).map((key) => [key.slice(scope.length), storage.get(key) ?? '']),
      ),
    async write(scope, _revision, pieces) {
      for (const [name, piece] of Object.entries(pieces)) storage.set(scope + name, piece);
    },
    async clear(scopePrefix) {
      for (const key of keysUnder(scopePrefix)) storage.remove(key);
    },
  };
}
