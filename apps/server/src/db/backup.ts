import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';

import Sqlite from 'better-sqlite3';

import { type Config } from '../config';
import { filePathOf } from '../features/attachments/files';
import { sqliteFileIn } from './database';

async function copyAttachment(from: string, to: string): Promise<boolean> {
  try {
    await copyFile(from, to);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
    throw error;
  }
}

/**
 * Copies one state of the database and the files that it names, and returns the names of
 * attachments whose file was gone. The database gets its name last, so a copy cut short never
 * passes for a whole one. Its new epoch makes devices that are ahead of it load afresh.
 */
async function copyInstallation(from: string, to: string): Promise<string[]> {
  if (!existsSync(sqliteFileIn(from))) throw new Error(`${from} holds no Baton database.`);
  await mkdir(to, { recursive: true, mode: 0o700 });
  if ((await readdir(to)).length > 0) throw new Error(`${to} is not empty. Use an empty folder.`);

  const unfinished = `${sqliteFileIn(to)}.unfinished`;
  const source = new Sqlite(sqliteFileIn(from), { fileMustExist: true });
  try {
    source.prepare('vacuum into ?').run(unfinished);
  } finally {
    source.close();
  }

  const missing: string[] = [];
  const copy = new Sqlite(unfinished);
  try {
    copy.prepare('update installation set epoch = ?').run(randomUUID());
    const attachments = copy
      .prepare<[], { storageKey: string; fileName: string }>('select * from attachments')
      .all();
    await mkdir(filePathOf({ dataDir: to }, ''));
    for (const { storageKey, fileName } of attachments) {
      const pathIn = (dataDir: string): string => filePathOf({ dataDir }, storageKey);
      if (!(await copyAttachment(pathIn(from), pathIn(to)))) missing.push(fileName);
    }
  } finally {
    copy.close();
  }
  await rename(unfinished, sqliteFileIn(to));
  return missing;
}

function sqliteDataDir({ databaseUrl, dataDir }: Config): string {
  if (databaseUrl)
    throw new Error('This command is for SQLite. With DATABASE_URL, use pg_dump and pg_restore.');
  return dataDir;
}

/** Safe beside a running server. */
export async function backUp(config: Config, folder: string): Promise<string[]> {
  return copyInstallation(sqliteDataDir(config), folder);
}

/** Only into an empty data folder, so that it can overwrite nothing. */
export async function restore(config: Config, folder: string): Promise<string[]> {
  return copyInstallation(folder, sqliteDataDir(config));
}
