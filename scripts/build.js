import { buildCommand } from './lib/commandBuild.js';
import { installIfNeeded } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

await installIfNeeded();
await buildWebIfStale();
await buildCommand();
