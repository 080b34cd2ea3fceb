import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const BATON = ['--import', 'tsx', fileURLToPath(new URL('../cli.ts', import.meta.url))];

export interface Settings {
  DATA_DIR: string;
  DATABASE_URL?: string;
}

/** One of the operator's commands. Rejects with what it printed when it fails. */
export function runCommand(settings: Settings, ...words: string[]) {
  return promisify(execFile)(process.execPath, [...BATON, ...words], { env: { ...settings } });
}

/** `baton serve` as a process of its own on a free port, with no settings but the given ones. */
export async function startServerProcess(settings: Settings) {
  const child = spawn(process.execPath, [...BATON, 'serve'], {
    env: { PORT: '0', RATE_LIMIT: 'off', LOG_LEVEL: 'silent', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }
  for await (const line of createInterface(child.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (url) return { url, stop, pid: child.pid! };
  }
  throw new Error('The server ended before it listened.');
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
