import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { serverForSuite } from '../testing/suite';

const SCRIPT = `app.${'0'.repeat(32)}.js`;

const webDir = mkdtempSync(join(tmpdir(), 'baton-web-'));
writeFileSync(join(webDir, 'index.html'), '<title>Baton</title>');
writeFileSync(join(webDir, SCRIPT), 'plain');
writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync('compressed by the build'));
afterAll(() => rmSync(webDir, { recursive: true }));
const server = serverForSuite({ webDir });

test.each([
  ['br, gzip', 'compressed by the build'],
  ['identity', 'plain'],
])('a browser that accepts %s gets the script %s, to keep', async (encodings, text) => {
  const response = await fetch(`${server.url}/${SCRIPT}`, {
    headers: { 'accept-encoding': encodings },
  });
  expect(await response.text()).toBe(text);
  expect(response.headers.get('content-type')).toContain('javascript');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(response.headers.get('vary')).toContain('accept-encoding');
});

test.each(['/', '/task/1'])('%s is the page, which has no compressed copy', async (path) => {
  const response = await fetch(server.url + path, {
    headers: { accept: 'text/html', 'accept-encoding': 'br, gzip' },
  });
  expect(await response.text()).toBe('<title>Baton</title>');
  expect(response.headers.get('cache-control')).toBe('no-cache');
});
