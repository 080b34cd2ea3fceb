import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { readConfig } from './config';
import { SIGN_IN_RATE_LIMIT } from './http/protection';
import { clientOf, createTeam, startTestServer } from './testing';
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

test('forwarded headers count only when they come from a trusted proxy', async () => {
  async function inviteUrlTrusting(TRUST_PROXY: string) {
    const proxied = await startTestServer({
      trustedProxies: readConfig({ TRUST_PROXY }).trustedProxies,
    });
    onTestFinished(() => proxied.close());
    const { companyId, alena } = await createTeam(proxied);
    const headers = { 'x-forwarded-proto': 'https' };
    return (await alena.request('POST', `/companies/${companyId}/invites`, {}, headers)).body.url;
  }
  expect(await inviteUrlTrusting('::1, 127.0.0.0/8')).toMatch(/^https:/);
  expect(await inviteUrlTrusting('')).toMatch(/^http:/);
});

test('settings that cannot work stop the start with the reason', () => {
  expect(() => readConfig({ DATABASE_URL: 'mysql://baton' })).toThrow(/DATABASE_URL/);
  expect(() => readConfig({ TRUST_PROXY: 'true' })).toThrow(/TRUST_PROXY/);
  expect(() => readConfig({ PORT: 'eighty' })).toThrow(/PORT/);
  expect(readConfig({ DATABASE_URL: '' })).toMatchObject({ host: '127.0.0.1', rateLimit: true });
});
