import { type ChangeSet, RECORD_KINDS, type RecordKind } from '@baton/domain';

import { type CacheStorage } from '@/lib/storage';

import { type Cache, cacheFrom } from './cacheReducer';
import { EMPTY_TABLES } from './tables';

/** A cache of any other format is fetched again. */
const FORMAT = 1;
const HEAD = 'head';

type Head = Omit<Cache, 'tables'> & { format: number };
type Table = ReadonlyMap<string, object>;

export function cacheScope(userId: string, companyId = ''): string {
  return `${userId}/${companyId}`;
}

// Ids are random, so their last two digits spread a table evenly over 256 pieces.
function pieceOf(id: string): string {
  return id.slice(-2);
}

function changedPieces(kind: RecordKind, table: Table, saved: Table): [string, string][] {
  if (table === saved) return [];
  const pieces = new Map<string, object[]>();
  for (const [id, record] of table) if (saved.get(id) !== record) pieces.set(pieceOf(id), []);
  for (const id of saved.keys()) if (!table.has(id)) pieces.set(pieceOf(id), []);
  for (const [id, record] of table) pieces.get(pieceOf(id))?.push(record);
  return [...pieces].map(([piece, records]) => [
    `${kind}.${piece}`,
    JSON.stringify({ [kind]: records }),
  ]);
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
  const pieces = RECORD_KINDS.flatMap((kind) => changedPieces(kind, tables[kind], base[kind]));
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
  return cacheFrom(
    head,
    Object.values(pieces).map((piece) => JSON.parse(piece) as ChangeSet),
  );
}
