// npm runs this after an install in this folder, and before it packs it or installs it from git.
import { recordInstall } from './lib/install.js';

const command = process.env.npm_command;
if (command === 'ci' || command === 'install') recordInstall();
// `npm ci` precedes the tests too, which need no build.
if (command !== 'ci') await import('./build.js');
