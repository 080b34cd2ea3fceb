import { installIfNeeded } from './lib/install.js';
import { runExpo } from './lib/project.js';

await installIfNeeded();
await runExpo(process.argv.slice(2));
