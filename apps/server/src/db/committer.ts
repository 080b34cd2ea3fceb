import { setImmediate } from 'node:timers/promises';

import { CompiledQuery } from 'kysely';

import { type Database, isPostgres } from './database';
import { awaitTurn } from './postgres';
import { type Revision, startTransaction, type Transaction } from './transaction';

/**
 * Runs the work atomically and resolves once it is on disk. Never call it from inside itself.
 * Work that changes one company's records and nothing else may name it in `withinCompany`.
 * On PostgreSQL it then runs alongside other companies' work.
 */
export type Commit = <Result>(
  work: (transaction: Transaction) => Promise<Result>,
  withinCompany?: string,
) => Promise<Result>;

interface Job {
  work: (transaction: Transaction) => Promise<unknown>;
  withinCompany?: string;
  resolve: (result: never) => void;
  reject: (error: unknown) => void;
}

const MAX_GROUP_SIZE = 64;
const SAVEPOINT = CompiledQuery.raw('savepoint job');
const ROLL_BACK = CompiledQuery.raw('rollback to savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');

/** Lets writes join for as long as each turn of the event loop brings more. It never idles. */
async function gather(queue: Job[]): Promise<void> {
  let gathered;
  do {
    gathered = queue.length;
    await setImmediate();
  } while (queue.length > gathered && queue.length < MAX_GROUP_SIZE);
}

/**
 * Syncing the disk is most of a write's cost, so the writes that are waiting share one commit.
 * Each has its own savepoint, and none is answered or published before that commit.
 */
export function createCommitter(
  db: Database,
  clock: () => number,
  publish: (revision: Revision) => void,
): Commit {
  const locksCompanies = isPostgres(db);
  /** The waiting jobs, by the company that they lock. SQLite has one writer, so one queue. */
  const queues = new Map<string | undefined, Job[]>();

  /** Returns what to do for the job once the group has committed. */
  async function attempt(group: Database, job: Job): Promise<() => void> {
    const transaction = startTransaction(group, clock(), job.withinCompany);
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

  async function commitGroup(jobs: Job[], companyId?: string): Promise<void> {
    try {
      // Whatever the database's default, reads must see what was committed during the wait.
      const transaction = db.transaction().setIsolationLevel('read committed');
      const finishers = await transaction.execute(async (group) => {
        if (locksCompanies) await awaitTurn(group, companyId);
        const attempted = [];
        for (const job of jobs) attempted.push(await attempt(group, job));
        return attempted;
      });
      for (const finish of finishers) finish();
    } catch (error) {
      for (const job of jobs) job.reject(error);
    }
  }

  async function drain(queue: Job[], companyId?: string): Promise<void> {
    while (queue.length > 0) {
      await gather(queue);
      await commitGroup(queue.splice(0, MAX_GROUP_SIZE), companyId);
    }
    queues.delete(companyId);
  }

  return (work, withinCompany) =>
    new Promise((resolve, reject) => {
      const companyId = locksCompanies ? withinCompany : undefined;
      const queue = queues.get(companyId) ?? [];
      queue.push({ work, withinCompany, resolve, reject });
      if (queues.has(companyId)) return;
      queues.set(companyId, queue);
      void drain(queue, companyId);
    });
}
