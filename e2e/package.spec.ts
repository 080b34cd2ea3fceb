import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { announcedUrl } from '@baton/server/testing';

import { button, expect, field, shownText, test } from './support';

const run = promisify(execFile);

async function installPackedInto(cwd: string): Promise<void> {
  const { stdout: tarball } = await run('npm', ['pack', '--silent', '--pack-destination', cwd]);
  // Linking the SQLite driver that is already compiled saves minutes.
  const sqlite = resolve('node_modules/better-sqlite3');
  await run('npm', ['install', '--ignore-scripts', '--no-audit', tarball.trim(), sqlite], { cwd });
}

test('the packed command serves the app and runs operator commands', async ({ page }) => {
  test.slow();
  const cwd = await mkdtemp(join(tmpdir(), 'baton-package-'));
  await installPackedInto(cwd);
  expect(existsSync(join(cwd, 'node_modules/expo'))).toBe(false);

  const baton = join(cwd, 'node_modules/.bin/baton');
  const env = { PATH: process.env.PATH, PORT: '0' };
  const server = spawn(baton, { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  try {
    await page.goto(await announcedUrl(server.stdout));
    await page.getByTestId('sign-in').click();
    await field(page, 'Your name').fill('Alena');
    await field(page, 'Company name').fill('Acme');
    await button(page, 'Create company').click();
    await expect(shownText(page, 'Nothing due today')).toBeVisible();
    expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toContain(
      'loaded',
    );

    const { stdout } = await run(baton, ['companies'], { cwd, env });
    expect(stdout).toMatch(/trial.*"Acme"/);
  } finally {
    server.kill();
    await exited;
    await rm(cwd, { recursive: true });
  }
});
