import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startTestServer, type TestServer } from './testServer';

/** Wednesday, 10:00 in Prague. */
export const NOW = Date.parse('2027-01-06T09:00:00Z');

/** One server for the calling test file, its clock put back to `NOW` before each test. */
export function serverForSuite(options?: Parameters<typeof startTestServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ now: NOW, ...options }));
  });
  beforeEach(() => server.setNow(NOW));
  afterAll(() => server.close());
  return server;
}

export { dueOn } from '@baton/domain/testing';
