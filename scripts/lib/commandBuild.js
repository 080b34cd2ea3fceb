import path from 'node:path';

import { ROOT } from './project.js';

/** Joins the server and the domain into one file. A TypeScript loader would cost 50 MB of memory. */
export async function buildCommand() {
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
