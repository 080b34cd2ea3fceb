import { idSchema } from '@baton/domain';
import { Server } from 'socket.io';

import { type ServerContext } from '../context';
import { findMember } from '../db/access';
import { authenticate } from '../features/identity/sessions';
import { type Api } from '../http/api';
import { Refusal } from '../refusal';
import { createDelivery } from './delivery';
import { openRelay } from './relay';
import { companyRoom, deviceRoom, joinedCompanies, type Listener, type Sockets } from './rooms';

const HEARTBEAT_MS = 10_000;
const MAX_MESSAGE_BYTES = 10_000;

export async function attachSockets(app: Api, context: ServerContext): Promise<void> {
  const { db, events } = context;
  const logFailure = (error: Error): void => app.log.error({ stack: error.stack });
  const relay = await openRelay(context, logFailure);
  const io: Sockets = new Server(app.server, {
    adapter: relay?.adapter,
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const announce = createDelivery(io, context, logFailure);

  /** A client gives up when it is turned away, but comes back when its transport closes. */
  function askToRetry(socket: Listener, error: Error): void {
    logFailure(error);
    socket.conn.close();
  }

  async function join(socket: Listener, sent: unknown): Promise<boolean> {
    const companyId = idSchema.safeParse(sent).data;
    if (!companyId || !(await findMember(db, companyId, socket.data.userId))) return false;
    await socket.join(companyRoom(companyId));
    return true;
  }

  /** Reveals a missed event, and what an operator's command wrote from another process. */
  async function beat(): Promise<void> {
    for (const companyId of joinedCompanies(io)) {
      const company = await db
        .selectFrom('companies')
        .select('revision')
        .where('id', '=', companyId)
        .executeTakeFirst();
      announce({ companyId, revision: company?.revision ?? 0 });
    }
  }

  io.use((socket, next) => {
    authenticate(context, socket.handshake.auth.token).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error: Error) =>
        error instanceof Refusal ? next(new Error(error.code)) : askToRetry(socket, error),
    );
  });

  io.on('connection', (socket) => {
    void socket.join(deviceRoom(socket.data.deviceId));
    socket.on('join:company', (companyId, answer) => {
      join(socket, companyId).then(
        (joined) => typeof answer === 'function' && answer({ joined }),
        (error: Error) => askToRetry(socket, error),
      );
    });
  });

  // Each process filters a revision for its own readers, so the relay carries it whole.
  io.on('revision', announce);
  events.on('revision', (revision) => {
    announce(revision);
    if (relay) io.serverSideEmit('revision', revision);
  });
  events.on('signedOut', (deviceId) => io.in(deviceRoom(deviceId)).disconnectSockets());

  const heartbeat = setInterval(() => beat().catch(logFailure), HEARTBEAT_MS).unref();
  app.addHook('preClose', async () => {
    clearInterval(heartbeat);
    // Closing the transport, unlike a disconnect, makes clients retry until the server is back.
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await relay?.close();
  });
}
