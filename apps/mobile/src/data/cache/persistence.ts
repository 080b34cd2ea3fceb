import { type ChangeSet, RECORD_KINDS, type RecordKind } from '@baton/domain';

import { type CacheStorage } from '@/lib/storage';

import { type Cache, cacheFrom } from './cacheReducer';
import { EMPTY_TABLES, type Tables } from './tables';

/** A cache of any other format is fetched again. */
const FORMAT = 2;
const HEAD = 'head';

type Head = Omit<Cache, 'tables'> & { format: number };

export function cacheScope(userId: string, companyId = ''): string {
  return `${userId}/${companyId}`;
}

function changedPieces(kind: RecordKind, tables: Tables, saved: Tables): [string, string][] {
  return tables[kind].pieces.flatMap((piece, index): [string, string][] =>
    piece === saved[kind].pieces[index]
      ? []
      : [[`${kind}.${index}`, JSON.stringify({ [kind]: [...piece.values()] })]],
  );
}

/** Stores what differs from `saved`. The head goes last: after a crash it is behind, never ahead. */
export async function saveCache(
  storage: CacheStorage,
  scope: string,
  { tables, ...position }: Cache,
  saved: Cache | null,
): Promise<void> {
  const base = saved?.epoch === position.epoch ? saved.tables : EMPTY_TABLES;
  if (base === EMPTY_TABLES) await storage.clear(scope);
  const pieces = RECORD_KINDS.flatMap((kind) => changedPieces(kind, tables, base));
  const head: Head = { ...position, format: FORMAT };
  await storage.write(
    scope,
    head.revision,
    Object.fromEntries([...pieces, [HEAD, JSON.stringify(head)]]),
  );
}

export async function loadCache(storage: CacheStorage, scope: string): Promise<Cache | null> {
  const { [HEAD]: storedHead, ...pieces } = await storage.read(scope);
  const head = storedHead ? (JSON.parse(storedHead) as Head) : null;
  if (head?.format !== FORMAT) return null;
  const parsed = Object.values(pieces).map((piece) => JSON.parse(piece) as ChangeSet);
  const rows = RECORD_KINDS.map((kind) => [
    kind,
    parsed.flatMap<object>((piece) => piece[kind] ?? []),
  ]);
  return cacheFrom(head, [Object.fromEntries(rows)]);
}
