import { type ClientEvents, type ServerEvents } from '@baton/domain';
import { type Server, type Socket } from 'socket.io';

import { type Revision } from '../db/transaction';
import { type Caller } from '../http/api';

interface RelayEvents {
  revision: (revision: Revision) => void;
}
export type Sockets = Server<ClientEvents, ServerEvents, RelayEvents, Caller>;
export type Listener = Socket<ClientEvents, ServerEvents, RelayEvents, Caller>;

const COMPANY_PREFIX = 'company:';

export function companyRoom(companyId: string): string {
  return COMPANY_PREFIX + companyId;
}

export function deviceRoom(deviceId: string): string {
  return `device:${deviceId}`;
}

/** The companies that have a listener on this process. */
export function joinedCompanies(io: Sockets): string[] {
  return [...io.sockets.adapter.rooms.keys()]
    .filter((room) => room.startsWith(COMPANY_PREFIX))
    .map((room) => room.slice(COMPANY_PREFIX.length));
}

/** The company's listeners on this process. */
export function listenersOf(io: Sockets, companyId: string): Listener[] {
  const { adapter, sockets } = io.sockets;
  const socketIds = adapter.rooms.get(companyRoom(companyId)) ?? [];
  return [...socketIds].flatMap((id) => sockets.get(id) ?? []);
}
