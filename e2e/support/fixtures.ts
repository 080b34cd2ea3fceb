import { fileURLToPath } from 'node:url';

import { type DeviceLink } from '@baton/domain';
import { type Client, startTestServer, type TestServer } from '@baton/server/testing';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

const WEB_DIR = fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: Parameters<typeof startTestServer>[0];
  /** The real server with an empty database, serving the web build. */
  server: TestServer;
  /** A fresh install: a browser context of its own, with no page loaded yet. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new device signed in as that person through a device link, showing `route`. */
  openAs: (person: Client, route?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ webDir: WEB_DIR, ...serverOptions });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  newDevice: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (thrown) => uncaughtErrors.push(String(thrown.error().stack)));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openAs: ({ newDevice }, use) =>
    use(async (person, route = '/', options) => {
      const { code } = await person.send<DeviceLink>('POST', '/me/device-links');
      const page = await newDevice(options);
      await page.goto(`/link/${code}`);
      await page.waitForURL((url) => !url.pathname.startsWith('/link/'));
      if (route !== '/') await page.goto(route);
      return page;
    }),
});
