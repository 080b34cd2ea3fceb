import { installIfNeeded } from './lib/install.js';

await installIfNeeded();
