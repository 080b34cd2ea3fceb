// npm runs this after an install in this folder, and before it packs it or installs it from git.
import path from 'node:path';

import { installIfNeeded, recordInstall } from './lib/install.js';
import { ROOT } from './lib/project.js';
import { buildWebIfStale } from './lib/webBuild.js';

/** Joins the server and the domain into one file, which Node runs without a TypeScript loader. */
async function bundleCommand() {
  const { build } = await import('esbuild');
  await build({
    entryPoints: [path.join(ROOT, 'apps/server/src/cli.ts')],
    outfile: path.join(ROOT, 'apps/server/dist/baton.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@baton/domain': path.join(ROOT, 'packages/domain/src/index.ts') },
  });
}

const command = process.env.npm_command;
if (command === 'ci' || command === 'install') recordInstall();
// `npm ci` precedes the tests too, which need no build.
if (command !== 'ci') {
  await installIfNeeded();
  await buildWebIfStale();
  await bundleCommand();
}
