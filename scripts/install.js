import { installIfNeeded, recordInstall } from './lib/install.js';

// npm passes --record after any install, so one made by hand is not repeated.
if (process.argv.includes('--record')) recordInstall();
else await installIfNeeded();
