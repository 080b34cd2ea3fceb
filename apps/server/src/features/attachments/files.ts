import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { HOUR_MS } from '@baton/domain';

import { type Config } from '../../config';
import { type ServerContext } from '../../context';
import { Refusal } from '../../refusal';

function directoryOf({ dataDir }: Pick<Config, 'dataDir'>): string {
  return join(dataDir, 'attachments');
}

/** Files are named by a key of the server's making, never by anything a client sent. */
export function filePathOf(config: Pick<Config, 'dataDir'>, storageKey: string): string {
  return join(directoryOf(config), storageKey);
}

/** A record can outlive its file: one being deleted, or one that a backup reported as gone. */
export async function openFile(config: Config, storageKey: string): Promise<Readable> {
  const file = await open(filePathOf(config, storageKey)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Refusal('not_found') : error;
  });
  return file.createReadStream();
}

export function removeFile(config: Config, storageKey: string): Promise<void> {
  return rm(filePathOf(config, storageKey), { force: true });
}

/** Streams to disk and syncs. A stream that fails leaves nothing behind. */
export async function storeFile(
  config: Config,
  content: Readable,
): Promise<{ storageKey: string; sizeBytes: number }> {
  await mkdir(directoryOf(config), { recursive: true });
  const storageKey = randomUUID();
  const file = createWriteStream(filePathOf(config, storageKey), { flush: true });
  try {
    await pipeline(content, file);
  } catch (error) {
    await removeFile(config, storageKey);
    // Only the disk's errors name a system call. The others are the sender's.
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    throw new Refusal('invalid_input', 'The multipart body ends before its file does.');
  }
  return { storageKey, sizeBytes: file.bytesWritten };
}

/** Removes files whose record went with its task or company, sparing uploads under way. */
export async function sweepAttachmentFiles({ config, db, clock }: ServerContext): Promise<void> {
  if (!existsSync(directoryOf(config))) return;
  const stored = await readdir(directoryOf(config));
  const rows = await db.selectFrom('attachments').select('storageKey').execute();
  const inUse = new Set(rows.map(({ storageKey }) => storageKey));
  for (const storageKey of stored.filter((key) => !inUse.has(key))) {
    const file = await stat(filePathOf(config, storageKey)).catch(() => null);
    if (file && file.mtimeMs < clock() - HOUR_MS) await removeFile(config, storageKey);
  }
}
