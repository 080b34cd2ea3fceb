import { randomBytes, randomUUID } from 'node:crypto';

import { type Company, type Invite, type TaskChanges } from '@baton/domain';
import { expect, vi } from 'vitest';

import { cacheStorageOver, type KeyValueStorage } from '@/lib/storage';

import * as data from '../index';
import { openFlakyNetwork } from './flakyNetwork';

export function until(check: () => void) {
  return vi.waitFor(check, { timeout: 30_000, interval: 10 });
}

function memoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    keys: () => [...values.keys()],
    onOutsideChange: () => undefined,
  };
}

/** The app's whole data layer on storage that outlives a restart. */
export async function startTestDevice(serverUrl: string) {
  const network = await openFlakyNetwork(serverUrl);
  const keychain = memoryStorage();
  const cacheDisk = memoryStorage();
  const services: data.DeviceServices = {
    serverUrl: network.url,
    deviceName: 'Test phone',
    outboxStorage: memoryStorage(),
    settingsStorage: memoryStorage(),
    cacheStorage: cacheStorageOver(cacheDisk),
    secrets: {
      get: async (key) => keychain.get(key) ?? null,
      set: async (key, value) => keychain.set(key, value),
      remove: async (key) => keychain.remove(key),
    },
    now: () => Date.now(),
    timeZone: () => 'Europe/Prague',
    languageTags: () => ['en-GB'],
    randomBytes,
  };
  let running = new AbortController();
  let store: data.AppStore;

  const select = <Value>(selector: (state: data.AppState) => Value) => selector(store.getState());
  const write = (what: data.Write) => store.dispatch(data.queueWrite(what));
  const companyLoaded = () => until(() => expect(select(data.selectIsCompanyLoaded)).toBe(true));

  async function restart() {
    running.abort();
    running = new AbortController();
    store = data.createAppStore(services);
    data.startSync(store, services, running.signal);
    await until(() => expect(select(data.selectIsSessionRestored)).toBe(true));
  }

  async function call<Answer>(method: string, url: string, body?: object) {
    return (await store.dispatch(data.callServer<Answer>({ method, url, data: body }))).data;
  }

  await restart();
  return {
    network,
    services,
    cacheDisk,
    select,
    write,
    call,
    restart,
    companyLoaded,
    get store() {
      return store;
    },
    get dispatch() {
      return store.dispatch;
    },
    get userId() {
      return select(data.selectUser)!.id;
    },
    task: (id: string) => select(data.selectTasks).get(id),
    edit: (taskId: string, changes: TaskChanges) => write({ type: 'task.edit', taskId, changes }),
    create(title: string, fields: TaskChanges = {}) {
      const task = { id: randomUUID(), companyId: select(data.selectCompanyId)!, title, ...fields };
      write({ type: 'task.create', task });
      return task.id;
    },
    reconnect() {
      network.restore();
      store.dispatch(data.refresh());
    },
    /** Resolves once nothing waits and the disk holds all that the screens show. */
    settled: () =>
      until(() => {
        store.dispatch(data.refresh());
        expect(select(data.selectLiveEntries)).toEqual([]);
        const head = cacheDisk.keys().find((key) => key.endsWith('head'));
        expect(JSON.parse(cacheDisk.get(head!)!).revision).toBe(
          select((state) => state.cache?.revision),
        );
      }),
    close() {
      running.abort();
      network.close();
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

/** One signed-in device for each name; the first person creates the company. */
export async function startCompany(serverUrl: string, names: string[]) {
  const devices: TestDevice[] = [];
  const newCompany = { id: randomUUID(), name: 'Acme', defaultLanguage: 'en' };
  for (const displayName of names) {
    const device = await startTestDevice(serverUrl);
    await device.dispatch(data.signIn());
    await device.call('PATCH', '/me', { displayName });
    const invite = await devices[0]?.call<Invite>(
      'POST',
      `/companies/${newCompany.id}/invites`,
      {},
    );
    const company = await (invite
      ? device.call<Company>('POST', `/invites/${invite.code}/accept`, {})
      : device.call<Company>('POST', '/companies', newCompany));
    device.dispatch(data.enterCompany(company));
    await device.companyLoaded();
    devices.push(device);
  }
  return devices;
}
