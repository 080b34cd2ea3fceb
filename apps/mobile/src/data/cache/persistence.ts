import {
  type ChangeSet,
  DAY_MS,
  isClosed,
  RECORD_KINDS,
  type RecordKind,
  type Task,
  toInstant,
} from '@baton/domain';

import { type CacheStorage } from '@/lib/storage';

import { type Cache, cacheFrom } from './cacheReducer';
import { EMPTY_TABLES, type Tables } from './tables';

/** A cache of any other format is fetched again. */
const FORMAT = 3;
const HEAD = 'head';

// Tasks closed long ago are most of a company's records, and the first screen shows none of them.
const CURRENT = 'current/';
const ARCHIVE = 'archive/';
/** Longer than Today shows a finished task. */
const ARCHIVED_AFTER_MS = 3 * DAY_MS;
const PIECES_PER_BATCH = 16;

type Head = Omit<Cache, 'tables'> & { format: number };
type StoredPiece = [name: string, content: ChangeSet | Head];

export function cacheScope(userId: string, companyId = ''): string {
  return `${userId}/${companyId}`;
}

/** The archive goes first, so that a crash cannot lose a task on its way there. */
function splitByAge(index: number, tasks: Task[], now: number): StoredPiece[] {
  const longAgo = toInstant(now - ARCHIVED_AFTER_MS);
  const isArchived = (task: Task): boolean => isClosed(task) && task.statusChangedAt < longAgo;
  return [
    [`${ARCHIVE}tasks.${index}`, { tasks: tasks.filter(isArchived) }],
    [`${CURRENT}tasks.${index}`, { tasks: tasks.filter((task) => !isArchived(task)) }],
  ];
}

function changedPieces(
  kind: RecordKind,
  tables: Tables,
  saved: Tables,
  now: number,
): StoredPiece[] {
  return tables[kind].pieces.flatMap((piece, index): StoredPiece[] => {
    if (piece === saved[kind].pieces[index]) return [];
    const rows = [...piece.values()];
    return kind === 'tasks'
      ? splitByAge(index, rows as Task[], now)
      : [[`${CURRENT}${kind}.${index}`, { [kind]: rows }]];
  });
}

/** Stores what differs from `saved`. The head goes last: after a crash it is behind, never ahead. */
export async function saveCache(
  storage: CacheStorage,
  scope: string,
  { tables, ...position }: Cache,
  saved: Cache | null,
  now: number,
): Promise<void> {
  const base = saved?.epoch === position.epoch ? saved.tables : EMPTY_TABLES;
  if (base === EMPTY_TABLES) await storage.clear(scope);
  const pieces = RECORD_KINDS.flatMap((kind) => changedPieces(kind, tables, base, now));
  pieces.push([CURRENT + HEAD, { ...position, format: FORMAT }]);
  await storage.write(
    scope,
    position.revision,
    Object.fromEntries(pieces.map(([name, content]) => [name, JSON.stringify(content)])),
  );
}

function recordsIn(pieces: string[]): ChangeSet {
  const parsed = pieces.map((piece) => JSON.parse(piece) as ChangeSet);
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, parsed.flatMap<object>((piece) => piece[kind] ?? [])]),
  );
}

/** All but the archive, which must be added before the cache is changed or saved. */
export async function loadCache(storage: CacheStorage, scope: string): Promise<Cache | null> {
  const { [HEAD]: storedHead, ...pieces } = await storage.read(scope + CURRENT);
  const head = storedHead ? (JSON.parse(storedHead) as Head) : null;
  return head?.format === FORMAT ? cacheFrom(head, [recordsIn(Object.values(pieces))]) : null;
}

/** Hands the archive over in batches, with room for taps and paints in between. */
export async function loadArchive(
  storage: CacheStorage,
  scope: string,
  onBatch: (records: ChangeSet) => void,
): Promise<void> {
  const pieces = Object.values(await storage.read(scope + ARCHIVE));
  while (pieces.length > 0) {
    await new Promise((resolve) => setTimeout(resolve));
    onBatch(recordsIn(pieces.splice(0, PIECES_PER_BATCH)));
  }
}
