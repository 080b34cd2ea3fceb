import { CompiledQuery } from 'kysely';

import { type Database } from './database';
import { type Revision, startTransaction, type Transaction } from './transaction';

/** Runs the work atomically and resolves once it is on disk. Never call it from inside itself. */
export type Commit = <Result>(
  work: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

interface Job {
  work: (transaction: Transaction) => Promise<unknown>;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

const MAX_GROUP_SIZE = 64;
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');

/**
 * Syncing the disk is most of a write's cost, so the writes that are waiting share one commit.
 * Each has its own savepoint, and none is answered or published before that commit.
 */
export function createCommitter(
  db: Database,
  clock: () => number,
  publish: (revision: Revision) => void,
): Commit {
  const waiting: Job[] = [];
  let isScheduled = false;

  /** Returns what to do for the job once the group has committed. */
  async function attempt(group: Database, job: Job): Promise<() => void> {
    const transaction = startTransaction(group, clock());
    await group.executeQuery(SAVEPOINT);
    const finish = await Promise.resolve(transaction)
      .then(job.work)
      .then(
        (result) => () => {
          job.resolve(result as never);
          transaction.revisions.forEach(publish);
        },
        async (error: unknown) => {
          // A full disk or a lost connection ends the whole transaction, and fails the whole group.
          await group.executeQuery(ROLL_BACK).catch(() => Promise.reject(error));
          return () => job.reject(error);
        },
      );
    await group.executeQuery(RELEASE);
    return finish;
  }

  async function commitGroup(): Promise<void> {
    const jobs = waiting.splice(0, MAX_GROUP_SIZE);
    try {
      const finishers = await db.transaction().execute(async (group) => {
        const attempted = [];
        for (const job of jobs) attempted.push(await attempt(group, job));
        return attempted;
      });
      for (const finish of finishers) finish();
    } catch (error) {
      for (const job of jobs) job.reject(error);
    }
    isScheduled = false;
    schedule();
  }

  function schedule(): void {
    if (isScheduled || waiting.length === 0) return;
    isScheduled = true;
    setImmediate(commitGroup);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      schedule();
    });
}
