import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { APP_DIR, readIfPresent, ROOT, runExpo } from './project.js';

const DIST = path.join(APP_DIR, 'dist');
// Of this process alone, so that two builds at once do not mix their files.
const WORK_DIR = path.join(APP_DIR, `.expo/web-build-${process.pid}`);
const STAMP = '.build.json';
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const SOURCES = [
  'package-lock.json',
  'packages/domain/src',
  'apps/mobile/src',
  'apps/mobile/assets',
  'apps/mobile/public',
  'apps/mobile/app.config.ts',
  'apps/mobile/babel.config.js',
  'apps/mobile/metro.config.js',
];

function filesUnder(entry) {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

function fingerprintSources() {
  const hash = createHash('sha256').update(SERVER_URL);
  for (const file of SOURCES.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
    if (!/\.test\.tsx?$/.test(file))
      hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function readStamp() {
  return JSON.parse(readIfPresent(path.join(DIST, STAMP)) ?? '{}');
}

/** Tells the service worker which files make up this build. */
function fillInServiceWorker(exportDir, version) {
  const files = filesUnder(exportDir)
    .map((file) => `/${path.relative(exportDir, file).replaceAll(path.sep, '/')}`)
    .filter(
      (file) => /\.(js|css|ttf|png|ico|webmanifest)$/.test(file) && file !== '/service-worker.js',
    );
  const worker = path.join(exportDir, 'service-worker.js');
  const build = `self.BUILD = ${JSON.stringify({ version, files })};\n`;
  writeFileSync(worker, build + readFileSync(worker, 'utf8'));
}

/** The server sends these twins, so that it compresses nothing for each request. */
function compressScriptsAndFonts(exportDir) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of filesUnder(exportDir).filter((name) => /\.(js|ttf)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  }
}

async function exportAndSwap(fingerprint) {
  const next = path.join(WORK_DIR, 'next');
  console.log('Building the web app. The first time takes about a minute.');
  // Metro's cache holds the address that it last wrote into the code.
  const clearCache = (readStamp().serverUrl ?? '') === SERVER_URL ? [] : ['--clear'];
  await runExpo(['export', '--platform', 'web', '--output-dir', next, ...clearCache]);
  fillInServiceWorker(next, fingerprint);
  compressScriptsAndFonts(next);
  writeFileSync(path.join(next, STAMP), JSON.stringify({ fingerprint, serverUrl: SERVER_URL }));

  // Two renames, so that a running server never serves half a build.
  if (existsSync(DIST)) renameSync(DIST, path.join(WORK_DIR, 'previous'));
  renameSync(next, DIST);
  rmSync(WORK_DIR, { recursive: true });
}

export async function buildWebIfStale() {
  const fingerprint = fingerprintSources();
  if (readStamp().fingerprint !== fingerprint) await exportAndSwap(fingerprint);
}
