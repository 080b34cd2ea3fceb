// Everything in scripts/lib uses Node alone, because it runs before anything is installed.
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP_DIR = path.join(ROOT, 'apps/mobile');

/** Bundling needs no Expo account or network. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function readIfPresent(file) {
  try {
    return readFileSync(file, 'utf8');
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

/** Runs a program in the foreground. When it fails, this process ends with its exit code. */
export async function run(program, args, { cwd = ROOT, env, shell } = {}) {
  const child = spawn(program, args, {
    cwd,
    shell,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const exitCode = await new Promise((resolve, reject) => {
    child.once('error', reject).once('exit', resolve);
  });
  if (exitCode !== 0) process.exit(exitCode ?? 1);
}

export function runExpo(args, env) {
  const expo = createRequire(path.join(APP_DIR, 'package.json')).resolve('expo/bin/cli');
  return run(process.execPath, [expo, ...args], { cwd: APP_DIR, env: { ...EXPO_ENV, ...env } });
}
