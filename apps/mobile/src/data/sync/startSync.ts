import { MINUTE_MS } from '@baton/domain';

import { api } from '../api';
import { cacheScope } from '../cache/persistence';
import { readClock, readDevice, refresh } from '../device/device';
import { type Failure } from '../http';
import { queueWrite, readOutbox } from '../outbox/outbox';
import {
  selectCompanies,
  selectCompanyId,
  selectIsOnline,
  selectTimeZone,
  selectUser,
} from '../selectors';
import { type DeviceServices } from '../services';
import { restoreSession, storeSession } from '../session/persistence';
import { refreshAccount } from '../session/session';
import { type AppStore } from '../store';
import { followCompany, type SyncContext } from './followCompany';
import { persistentJob } from './persistentJob';
import { sendOutbox } from './sendOutbox';
import { watch, whileSelected } from './watch';

function followAccount(context: SyncContext): void {
  const { store, services, account, signal } = context;
  store.dispatch(readOutbox());

  const sending = persistentJob(async () => {
    // Lets the tap that made the write be drawn first.
    await new Promise((resolve) => setTimeout(resolve));
    await store.dispatch(sendOutbox(signal));
  }, signal);
  watch(store, (state) => state.outbox.entries, signal, sending.request);
  context.onWake(sending.hurry, signal);

  const refreshing = persistentJob(() => store.dispatch(refreshAccount()), signal);
  context.onWake(refreshing.hurry, signal);
  // With a company, its cached screens come first.
  if (!account.companyId) refreshing.request();

  watch(store, selectTimeZone, signal, (timeZone) => {
    if (timeZone === selectUser(store.getState())?.timeZone) return;
    store.dispatch(queueWrite({ type: 'profile.edit', changes: { timeZone } }));
  });
  whileSelected(store, selectCompanyId, signal, (companyId, companySignal) => {
    void followCompany({ ...context, signal: companySignal }, companyId).then(refreshing.request);
  });
  watch(store, selectCompanies, signal, (companies, previous = []) => {
    const left = previous.filter((old) => !companies.some(({ id }) => id === old.id));
    for (const { id } of left) void services.cacheStorage.clear(cacheScope(account.user.id, id));
  });
}

function tickEachMinute(store: AppStore, services: DeviceServices, signal: AbortSignal): void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    store.dispatch(readClock());
    // Just past the minute, so that a deadline at that minute has passed.
    timer = setTimeout(tick, MINUTE_MS - (services.now() % MINUTE_MS) + 1);
  };
  tick();
  signal.addEventListener('abort', () => clearTimeout(timer));
}

/**
 * Going offline wakes too: only an answer ends that state, and the call that failed may never be
 * repeated. Each change counts as a failure until a pause passes without another, or a call that
 * fails while others succeed would be woken in a tight loop.
 */
function wakeOnConnectionChange(store: AppStore, signal: AbortSignal): void {
  let hasChanged = false;
  const waking = persistentJob(async () => {
    if (!hasChanged) return;
    hasChanged = false;
    store.dispatch(refresh());
    throw { code: 'offline' } satisfies Failure;
  }, signal);
  watch(store, selectIsOnline, signal, (_isOnline, wasOnline) => {
    hasChanged = wasOnline !== undefined;
    waking.request();
  });
}

/** Restores the session and keeps the store in step with the server until the signal aborts. */
export function startSync(store: AppStore, services: DeviceServices, signal: AbortSignal): void {
  const onWake: SyncContext['onWake'] = (listener, until) =>
    watch(
      store,
      (state) => state.device.wakeUps,
      until,
      (_count, previous) => previous === undefined || listener(),
    );
  const wake = (): void => store.dispatch(refresh());

  store.dispatch(readDevice());
  tickEachMinute(store, services, signal);
  services.outboxStorage.onOutsideChange(() => store.dispatch(readOutbox()));
  wakeOnConnectionChange(store, signal);

  whileSelected(
    store,
    (state) => state.session.current?.token ?? null,
    signal,
    (_token, sessionSignal) => {
      const account = store.getState().session.current;
      if (account) followAccount({ store, services, account, signal: sessionSignal, wake, onWake });
    },
  );
  watch(
    store,
    (state) => state.session.current,
    signal,
    (account, previous) => {
      if (previous === undefined) return;
      void store.dispatch(storeSession(account, previous));
      if (!previous || previous.user.id === account?.user.id) return;
      store.dispatch(api.util.resetApiState());
      void services.cacheStorage.clear(cacheScope(previous.user.id));
    },
  );
  void store.dispatch(restoreSession());
}
