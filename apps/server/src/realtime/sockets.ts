import {
  type ClientEvents,
  type Member,
  type REVISION_EVENTS,
  type ServerEvents,
} from '@baton/domain';
import { Server, type Socket } from 'socket.io';

import { type ServerContext } from '../context';
import { findMember } from '../db/access';
import { type Revision } from '../db/transaction';
import { authenticate } from '../features/identity/sessions';
import { changesFor } from '../features/sync/visibility';
import { type Api, type Caller } from '../http/api';
import { Refusal } from '../refusal';
import { openRelay } from './relay';

interface Listener extends Caller {
  /** The companies joined, by id. Kept current from the revisions that pass through. */
  memberships: Map<string, Member>;
}
interface RelayEvents {
  revision: (revision: Revision) => void;
}
type ListenerSocket = Socket<ClientEvents, ServerEvents, RelayEvents, Listener>;

const HEARTBEAT_MS = 10_000;

function eventNameOf({ changes }: Revision): (typeof REVISION_EVENTS)[number] {
  if (changes.invites?.some((invite) => invite.status === 'revoked')) return 'invite:revoked';
  const touchesTask = changes.tasks || changes.deleted?.some(({ kind }) => kind === 'tasks');
  return touchesTask ? 'task:changed' : 'company:changed';
}

function deliver(socket: ListenerSocket, committed: Revision, epoch: string): void {
  const { companyId, revision, changes } = committed;
  const known = socket.data.memberships.get(companyId);
  if (!known) return;
  if (changes.deleted?.some(({ kind, id }) => kind === 'members' && id === known.id)) {
    socket.emit('company:changed', { companyId, epoch, revision });
    socket.disconnect();
    return;
  }
  const reader = changes.members?.find(({ id }) => id === known.id) ?? known;
  socket.data.memberships.set(companyId, reader);
  const visible = changesFor(reader, changes);
  socket.emit(eventNameOf(committed), { companyId, epoch, revision, changes: visible });
  for (const notification of visible.notifications ?? []) {
    if (!notification.read) socket.emit('notification:new', notification);
  }
}

export async function attachSockets(app: Api, context: ServerContext): Promise<void> {
  const { db, epoch, events } = context;
  const logFailure = (error: Error): void => app.log.error({ stack: error.stack });
  const relay = await openRelay(context, logFailure);
  const io = new Server<ClientEvents, ServerEvents, RelayEvents, Listener>(app.server, {
    adapter: relay?.adapter,
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: 10_000,
  });
  const { adapter, sockets } = io.of('/');

  async function join(socket: ListenerSocket, companyId: unknown): Promise<boolean> {
    if (typeof companyId !== 'string') return false;
    const member = await findMember(db, companyId, socket.data.userId);
    if (!member) return false;
    socket.data.memberships.set(companyId, member);
    await socket.join(`company:${companyId}`);
    return true;
  }

  /** The relay can lose a removal, a change of role or a sign-out, so the database is asked too. */
  async function recheck(socket: ListenerSocket): Promise<void> {
    const { deviceId, userId, memberships } = socket.data;
    const session = await db
      .selectFrom('sessions')
      .select('deviceId')
      .where('deviceId', '=', deviceId)
      .executeTakeFirst();
    if (!session) socket.disconnect();
    for (const companyId of memberships.keys()) {
      const member = await findMember(db, companyId, userId);
      if (member) memberships.set(companyId, member);
      else socket.disconnect();
    }
  }

  /** Reveals a missed event, and what an operator's command wrote from another process. */
  async function beat(): Promise<void> {
    const joined = [...sockets.values()].flatMap(({ data }) => [...data.memberships.keys()]);
    for (const companyId of new Set(joined)) {
      const company = await db
        .selectFrom('companies')
        .select('revision')
        .where('id', '=', companyId)
        .executeTakeFirst();
      if (company)
        io.local
          .to(`company:${companyId}`)
          .emit('company:changed', { companyId, epoch, ...company });
    }
    if (relay) for (const socket of [...sockets.values()]) await recheck(socket);
  }

  io.use((socket, next) => {
    authenticate(context, socket.handshake.auth.token).then(
      (caller) => {
        socket.data = { ...caller, memberships: new Map() };
        next();
      },
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'server_error')),
    );
  });

  io.on('connection', (socket) => {
    void socket.join(`device:${socket.data.deviceId}`);
    socket.on('join:company', (companyId, answer) => {
      join(socket, companyId).then((joined) => {
        if (typeof answer === 'function') answer({ joined });
      }, logFailure);
    });
  });

  function deliverHere(revision: Revision): void {
    for (const socketId of [...(adapter.rooms.get(`company:${revision.companyId}`) ?? [])]) {
      const socket = sockets.get(socketId);
      if (socket) deliver(socket, revision, epoch);
    }
  }

  // Each process filters a revision for its own readers, so the relay carries it whole.
  io.on('revision', deliverHere);
  events.on('revision', (revision) => {
    deliverHere(revision);
    if (relay) io.serverSideEmit('revision', revision);
  });
  events.on('signedOut', (deviceId) => io.in(`device:${deviceId}`).disconnectSockets());

  const heartbeat = setInterval(() => beat().catch(logFailure), HEARTBEAT_MS).unref();
  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    // Closing the transport, unlike a disconnect, makes clients retry until the server is back.
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await adapter.close();
    await relay?.close();
  });
}
