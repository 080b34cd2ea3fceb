import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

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

/**
 * Removes the files whose attachment went, alone or with its task or company. A file that this
 * database never held is left alone: another database may have used the same folder.
 */
export async function sweepAttachmentFiles({ config, db, commit }: ServerContext): Promise<void> {
  const unused = await db
    .selectFrom('storedFiles')
    .select('storageKey')
    .where('attachmentId', 'is', null)
    .execute();
  for (const { storageKey } of unused) await removeFile(config, storageKey);
  await Promise.all(
    unused.map(({ storageKey }) =>
      commit((transaction) =>
        transaction.db.deleteFrom('storedFiles').where('storageKey', '=', storageKey).execute(),
      ),
    ),
  );
}
