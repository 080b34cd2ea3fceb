import { type Company, type RecordKind, type RecordOf, type User } from '@baton/domain';
import { type Kysely } from 'kysely';

import { Refusal } from '../refusal';
import { type Database } from './database';
import { toRecord, toRow } from './rows';

/** The database without its column types, for queries that work on a table of any kind. */
export function untyped(db: Database): Kysely<Record<string, Record<string, unknown>>> {
  return db as never;
}

/** The records whose fields equal the given (non-null) values. */
export async function listRecords<Kind extends RecordKind>(
  db: Database,
  kind: Kind,
  fields: Partial<RecordOf<Kind>>,
): Promise<RecordOf<Kind>[]> {
  const rows = await untyped(db)
    .selectFrom(kind as string)
    .selectAll()
    .where((where) => where.and(toRow<Record<string, unknown>>(fields)))
    .execute();
  return rows.map((row) => toRecord(kind, row) as RecordOf<Kind>);
}

export async function findRecord<Kind extends RecordKind>(
  db: Database,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind> | undefined> {
  const [record] = await listRecords(db, kind, { id } as Partial<RecordOf<Kind>>);
  return record;
}

export async function requireRecord<Kind extends RecordKind>(
  db: Database,
  kind: Kind,
  id: string,
): Promise<RecordOf<Kind>> {
  const record = await findRecord(db, kind, id);
  if (!record) throw new Refusal('not_found');
  return record;
}

/** Clients choose ids and saving overwrites, so every create checks this first. */
export async function requireFreeId(db: Database, kind: RecordKind, id: string): Promise<void> {
  if (await findRecord(db, kind, id)) throw new Refusal('id_taken');
}

export async function findCompany(db: Database, id: string): Promise<Company | undefined> {
  const row = await db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toRecord('companies', row);
}

export async function requireCompany(db: Database, id: string): Promise<Company> {
  const company = await findCompany(db, id);
  if (!company) throw new Refusal('not_found');
  return company;
}

export async function requireUser(db: Database, id: string): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return toRecord('users', row);
}

export async function upsertRecord(
  db: Database,
  table: RecordKind | 'companies' | 'users',
  record: { id: string; revision?: number },
): Promise<void> {
  const { id, ...columns } = toRow(record);
  await untyped(db)
    .insertInto(table as string)
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}
