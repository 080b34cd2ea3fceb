import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { type Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const FROM_SOURCE = ['--import', 'tsx', fileURLToPath(new URL('../cli.ts', import.meta.url))];
/** What `npm start` runs. It needs `npm run build` first. */
export const BUILT = [fileURLToPath(new URL('../../dist/baton.js', import.meta.url))];

export interface Settings {
  DATA_DIR: string;
  DATABASE_URL?: string;
}

/** One of the operator's commands. Rejects with what it printed when it fails. */
export function runCommand(settings: Settings, ...words: string[]) {
  return promisify(execFile)(process.execPath, [...FROM_SOURCE, ...words], {
    env: { ...settings },
  });
}

export async function announcedUrl(output: Readable) {
  for await (const line of createInterface(output)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('The server ended before it listened.');
}

/** `baton serve` as a process of its own on a free port, with no settings but the given ones. */
export async function startServerProcess(settings: Settings, baton = FROM_SOURCE) {
  const child = spawn(process.execPath, [...baton, 'serve'], {
    env: { PORT: '0', RATE_LIMIT: 'off', LOG_LEVEL: 'silent', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }
  return { url: await announcedUrl(child.stdout), stop, pid: child.pid! };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
