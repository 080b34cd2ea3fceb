import { type Notification, REVISION_EVENTS, type RevisionEvent } from '@baton/domain';
import { io, type ManagerOptions } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

export function eventually<Result>(check: () => Result) {
  return vi.waitFor(check, { timeout: 30_000, interval: 50 });
}

/** A socket that closes when the test ends. */
export function connect(
  server: { url: string },
  token: unknown,
  options?: Partial<ManagerOptions>,
) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  return socket;
}

/** Joins a company as that person and collects what arrives. */
export async function listen(
  server: { url: string },
  { token }: { token: string },
  companyId: string,
) {
  const socket = connect(server, token);
  const events: (RevisionEvent & { name: string })[] = [];
  const notifications: Notification[] = [];
  for (const name of REVISION_EVENTS) socket.on(name, (event) => events.push({ ...event, name }));
  socket.on('notification:new', (notification) => notifications.push(notification));
  const { joined } = await socket.emitWithAck('join:company', companyId);
  return {
    socket,
    joined,
    events,
    notifications,
    /** Heartbeats carry no changes and may come at any moment. */
    commits: () => events.filter(({ changes }) => changes),
    tasks: () => events.flatMap(({ changes }) => changes?.tasks ?? []),
    /** A round trip, after which everything sent earlier has arrived. */
    settle: () => socket.emitWithAck('join:company', null),
  };
}
