import {
  type ClientEvents,
  REVISION_EVENTS,
  type RevisionEvent,
  type ServerEvents,
} from '@baton/domain';
import { type UnknownAction } from '@reduxjs/toolkit';
import { io, type Socket } from 'socket.io-client';

import { cacheReplaced, changesReceived, recordsFetched } from '../cache/cacheReducer';
import { cacheScope, loadArchive, loadCache, saveCache } from '../cache/persistence';
import { notificationArrived } from '../device/deviceSlice';
import { failureCodeOf } from '../http';
import { removeEntries, retryEntries } from '../outbox/outbox';
import { selectIsExpired } from '../selectors';
import { type DeviceServices } from '../services';
import { type Account, companyLeft } from '../session/sessionSlice';
import { type AppStore } from '../store';
import { catchUp, changesOwnRole } from './catchUp';
import { rebaseOvertakenEdits } from './overtakenEdits';
import { type Job, persistentJob } from './persistentJob';
import { watch } from './watch';

export interface SyncContext {
  store: AppStore;
  services: DeviceServices;
  account: Account;
  signal: AbortSignal;
  /** Asks everything that waits for the network to try now. */
  wake(): void;
  onWake(listener: () => void, signal: AbortSignal): void;
}

function afterPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 50));
}

/** What Today needs is shown first. A cache that cannot be read whole is dropped. */
async function openCache({ store, services, signal }: SyncContext, scope: string): Promise<void> {
  const apply = (action: UnknownAction): unknown => signal.aborted || store.dispatch(action);
  try {
    const cache = await loadCache(services.cacheStorage, scope);
    apply(cacheReplaced(cache));
    if (!cache) return;
    await afterPaint();
    await loadArchive(services.cacheStorage, scope, (records) => apply(recordsFetched(records)));
  } catch {
    apply(cacheReplaced(null));
  }
}

function keepCacheOnDisk({ store, services, signal }: SyncContext, scope: string): void {
  let saved = store.getState().cache;
  const saving = persistentJob(async () => {
    await afterPaint();
    const { cache } = store.getState();
    if (!cache || signal.aborted) return;
    if (cache !== saved)
      await saveCache(services.cacheStorage, scope, cache, saved, services.now());
    saved = cache;
    const held = store
      .getState()
      .outbox.entries.filter(
        (entry) =>
          entry.companyId === cache.company.id &&
          (entry.storedInRevision ?? Infinity) <= cache.revision,
      );
    store.dispatch(removeEntries(held));
  }, signal);
  watch(store, (state) => state.cache, signal, saving.request);
}

function listenForChanges(context: SyncContext, companyId: string, catchingUp: Job): void {
  const { store, services, account, signal } = context;
  const socket: Socket<ServerEvents, ClientEvents> = io(services.serverUrl, {
    auth: { token: account.token },
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    forceNew: true,
  });

  function onRevision({ epoch, revision, changes }: RevisionEvent): void {
    const state = store.getState();
    const known = state.cache?.epoch === epoch ? state.cache.revision : NaN;
    if (revision <= known) return;
    if (changes && revision === known + 1 && !changesOwnRole(state, changes)) {
      store.dispatch(changesReceived({ revision, changes }));
    } else {
      catchingUp.request();
    }
  }

  for (const name of REVISION_EVENTS) socket.on(name, onRevision);
  socket.on('notification:new', (arrived) => store.dispatch(notificationArrived(arrived)));
  socket.on('connect', () => socket.emit('join:company', companyId, context.wake));
  // The catch-up finds out why: no network, an ended session or a lost membership.
  socket.on('disconnect', catchingUp.request);
  socket.on('connect_error', catchingUp.request);
  context.onWake(() => {
    // The client stops retrying by itself once the server has turned it away.
    if (!socket.active) socket.connect();
    catchingUp.hurry();
  }, signal);
  signal.addEventListener('abort', () => socket.disconnect());
}

function resendAfterPurchase({ store, signal }: SyncContext, companyId: string): void {
  watch(
    store,
    (state) => state.cache?.company,
    signal,
    (company) => {
      if (!company || selectIsExpired(store.getState())) return;
      const waiting = store
        .getState()
        .outbox.entries.filter(
          (entry) => entry.companyId === companyId && entry.refusal === 'subscription_required',
        );
      store.dispatch(retryEntries(waiting));
    },
  );
}

/** Shows a company from the cache, then keeps it current until the signal aborts. */
export async function followCompany(context: SyncContext, companyId: string): Promise<void> {
  const { store, account, signal } = context;
  const scope = cacheScope(account.user.id, companyId);
  signal.addEventListener('abort', () => store.dispatch(cacheReplaced(null)));

  await openCache(context, scope);
  if (signal.aborted) return;

  const catchingUp = persistentJob(async () => {
    try {
      await store.dispatch(catchUp(companyId, signal));
    } catch (failure) {
      if (!['not_a_member', 'not_found'].includes(failureCodeOf(failure))) throw failure;
      store.dispatch(companyLeft(companyId));
    }
  }, signal);
  // A write's answer can come while the socket is down, with no event to bring its revision.
  watch(
    store,
    (state) => state.outbox.entries.findLast((entry) => entry.storedInRevision)?.id,
    signal,
    (id) => id && catchingUp.request(),
  );
  watch(
    store,
    (state) => state.cache?.tables.tasks,
    signal,
    () => store.dispatch(rebaseOvertakenEdits()),
  );
  keepCacheOnDisk(context, scope);
  listenForChanges(context, companyId, catchingUp);
  resendAfterPurchase(context, companyId);
  catchingUp.request();
}
