import { type Author, type ChangeSet, RECORD_KINDS } from '@baton/domain';

import { Refusal } from '../refusal';
import { type Database } from './database';
import { deleteRecord } from './deleteRecord';
import { prepare } from './prepare';
import { upsertRecord } from './records';

/** Everything one write changed in one company. */
export interface Revision {
  companyId: string;
  revision: number;
  changes: ChangeSet;
}

export interface Transaction {
  db: Database;
  now: number;
  /** The only way a synced record changes: stores, raises the revision, and publishes later. */
  save: (companyId: string, changes: ChangeSet) => Promise<void>;
  /** One for each company saved to so far, in that order. */
  revisions: Revision[];
}

/** A transaction that a signed-in person asked for. */
export interface Write extends Transaction {
  author: Author;
}

const nextRevision = prepare<{ companyId: string }>()((db, slot) =>
  db
    .updateTable('companies')
    .set((column) => ({ revision: column('revision', '+', 1) }))
    .where('id', '=', slot('companyId'))
    .returning('revision'),
);

function mergeInto(all: ChangeSet, changes: ChangeSet): void {
  if (changes.company) all.company = changes.company;
  for (const list of [...RECORD_KINDS, 'deleted'] as const) {
    if (!changes[list]?.length) continue;
    const records = [...(all[list] ?? []), ...changes[list]];
    const latest = new Map(records.map((record) => [record.id, record]));
    Object.assign(all, { [list]: [...latest.values()] });
  }
}

export function startTransaction(db: Database, now: number, withinCompany?: string): Transaction {
  const revisions: Revision[] = [];

  async function raiseRevision(companyId: string): Promise<Revision> {
    const [company] = await nextRevision(db, { companyId });
    if (!company) throw new Refusal('not_found');
    const raised = { companyId, revision: company.revision, changes: {} };
    revisions.push(raised);
    return raised;
  }

  async function save(companyId: string, changes: ChangeSet): Promise<void> {
    if (withinCompany && companyId !== withinCompany)
      throw new Error('A write saved to a company that it had not locked.');
    if (changes.company) await upsertRecord(db, 'companies', changes.company);
    const { revision, changes: saved } =
      revisions.find((raised) => raised.companyId === companyId) ??
      (await raiseRevision(companyId));
    for (const kind of RECORD_KINDS) {
      for (const record of changes[kind] ?? [])
        await upsertRecord(db, kind, { ...record, revision });
    }
    for (const deletion of changes.deleted ?? [])
      await deleteRecord(db, deletion, { companyId, revision });
    mergeInto(saved, changes);
  }

  return { db, now, save, revisions };
}
