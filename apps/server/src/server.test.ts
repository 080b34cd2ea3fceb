import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { readConfig } from './config';
import { SIGN_IN_RATE_LIMIT } from './http/protection';
import { clientOf } from './testing';
import { serverForSuite } from './testing/suite';

const webDir = mkdtempSync(join(tmpdir(), 'baton-web-'));
writeFileSync(join(webDir, 'index.html'), '<title>Baton</title>');
afterAll(() => rmSync(webDir, { recursive: true }));
const server = serverForSuite({ webDir, rateLimit: true });

test('a page gets the web app, under a policy that works on plain http', async () => {
  const { status, body, headers } = await clientOf(server).request('GET', '/join/ABC', undefined, {
    accept: 'text/html',
  });
  expect({ status, body }).toEqual({ status: 200, body: '<title>Baton</title>' });
  expect(headers.get('content-security-policy')).toContain(server.url.replace('http', 'ws'));
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('an unknown API route is a 404 with a code', async () => {
  expect(await clientOf(server).request('GET', '/nothing')).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

test('guessing codes runs into the rate limit', async () => {
  const guess = () => clientOf(server).request('POST', '/auth/link', {});
  for (let count = 0; count < SIGN_IN_RATE_LIMIT.max; count += 1) await guess();
  expect(await guess()).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

test('settings that cannot work stop the start with the reason', () => {
  expect(() => readConfig({ DATABASE_URL: 'postgres:baton' })).toThrow(/not supported/);
  expect(() => readConfig({ PORT: 'eighty' })).toThrow(/PORT/);
  expect(readConfig({ DATABASE_URL: '' })).toMatchObject({ host: '127.0.0.1', rateLimit: true });
});
