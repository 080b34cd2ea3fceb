import {
  type ChangeSet,
  type Member,
  RECORD_KINDS,
  type REVISION_EVENTS,
  type RevisionEvent,
} from '@baton/domain';

import { type ServerContext } from '../context';
import { type Database } from '../db/database';
import { changesFor } from '../features/sync/visibility';
import { listenersOf, type Sockets } from './rooms';

type News = Omit<RevisionEvent, 'epoch'>;
type Reader = Pick<Member, 'userId' | 'role'>;

/** Sockets that may see the same records, so that their event is encoded once. */
interface Audience {
  socketIds: string[];
  changes?: ChangeSet;
}

function eventNameOf({
  invites,
  tasks,
  deleted,
}: ChangeSet = {}): (typeof REVISION_EVENTS)[number] {
  if (invites?.some(({ status }) => status === 'revoked')) return 'invite:revoked';
  const touchesTask = tasks || deleted?.some(({ kind }) => kind === 'tasks');
  return touchesTask ? 'task:changed' : 'company:changed';
}

/** The company's members, by each device that they are signed in on. */
async function readersByDevice(db: Database, companyId: string): Promise<Map<string, Reader>> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('devices', 'devices.userId', 'members.userId')
    .innerJoin('sessions', 'sessions.deviceId', 'devices.id')
    .select(['deviceId', 'members.userId', 'role'])
    .where('companyId', '=', companyId)
    .execute();
  return new Map(rows.map((row) => [row.deviceId, row]));
}

function audiencesOf({ changes }: News, readerBySocket: Map<string, Reader>): Audience[] {
  const audiences = new Map<string, Audience>();
  for (const [socketId, reader] of readerBySocket) {
    const visible = changes && changesFor(reader, changes);
    const filtered = RECORD_KINDS.filter((kind) => visible?.[kind] !== changes?.[kind]);
    const key = filtered.map((kind) => [kind, visible?.[kind]?.map(({ id }) => id)]).join();
    const audience = audiences.get(key) ?? { socketIds: [], changes: visible };
    audience.socketIds.push(socketId);
    audiences.set(key, audience);
  }
  return [...audiences.values()];
}

/**
 * Returns the function that tells this process's sockets of a revision. The relay can lose or
 * delay a removal or a sign-out, so the database says who may hear, after the revision arrived.
 * If it cannot be asked, nobody hears, and the next heartbeat reveals the gap.
 */
export function createDelivery(
  io: Sockets,
  { db, epoch }: ServerContext,
  logFailure: (error: Error) => void,
): (news: News) => void {
  const queues = new Map<string, News[]>();

  function emit(news: News, { socketIds, changes }: Audience): void {
    const audience = io.local.to(socketIds);
    audience.emit(eventNameOf(news.changes), { ...news, epoch, changes });
    for (const notification of changes?.notifications ?? []) {
      if (!notification.read) audience.emit('notification:new', notification);
    }
  }

  async function deliver(companyId: string, batch: News[]): Promise<void> {
    const listeners = listenersOf(io, companyId);
    if (listeners.length === 0) return;
    const readers = await readersByDevice(db, companyId);
    const readerBySocket = new Map<string, Reader>();
    for (const socket of listeners) {
      const reader = readers.get(socket.data.deviceId);
      if (reader) readerBySocket.set(socket.id, reader);
      else socket.disconnect();
    }
    for (const news of batch) {
      for (const audience of audiencesOf(news, readerBySocket)) emit(news, audience);
    }
  }

  async function drain(companyId: string, queue: News[]): Promise<void> {
    while (queue.length > 0) await deliver(companyId, queue.splice(0)).catch(logFailure);
    queues.delete(companyId);
  }

  return (news) => {
    const queued = queues.get(news.companyId);
    if (queued) return void queued.push(news);
    const queue = [news];
    queues.set(news.companyId, queue);
    // The other revisions of the same commit join the queue first, and share one query.
    queueMicrotask(() => drain(news.companyId, queue));
  };
}
