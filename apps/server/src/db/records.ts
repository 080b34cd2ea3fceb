import { type Company, type RecordKind, type RecordOf, type User } from '@baton/domain';
import { type Kysely } from 'kysely';

import { Refusal } from '../refusal';
import { type Database } from './database';
import { prepare, type Prepared } from './prepare';
import { toRecord, toRow } from './rows';

/** The database without its column types, for queries that work on a table of any kind. */
export function untyped(db: Database): Kysely<Record<string, Record<string, unknown>>> {
  return db as never;
}

type Columns = Record<string, unknown>;

/** Prepares a query once for each table and set of columns that it is used with. */
function perShape(prepareFor: (table: string, columns: string[]) => Prepared<Columns, object>) {
  const queries = new Map<string, Prepared<Columns, object>>();
  return (db: Database, table: string, fields: object): Promise<object[]> => {
    const values = toRow(fields as Columns);
    const columns = Object.keys(values);
    const shape = `${table} ${columns}`;
    const query = queries.get(shape) ?? prepareFor(table, columns);
    queries.set(shape, query);
    return query(db, values);
  };
}

const selectMatching = perShape((table, columns) =>
  prepare<Columns>()((db, slot) =>
    untyped(db)
      .selectFrom(table)
      .selectAll()
      .where((where) => where.and(columns.map((name) => where(name, '=', slot(name))))),
  ),
);

const upsert = perShape((table, columns) =>
  prepare<Columns>()((db, slot) => {
    const { id, ...others } = Object.fromEntries(columns.map((name) => [name, slot(name)]));
    const { companyId, ...changeable } = others;
    return untyped(db)
      .insertInto(table)
      .values({ id, ...others })
      .onConflict((conflict) => {
        const update = conflict.column('id').doUpdateSet(changeable);
        return companyId ? update.where(`${table}.companyId`, '=', companyId) : update;
      })
      .returning('id');
  }),
);

/** The records whose fields equal the given (non-null) values. */
export async function listRecords<Kind extends RecordKind>(
  db: Database,
  kind: Kind,
  fields: Partial<RecordOf<Kind>>,
): Promise<RecordOf<Kind>[]> {
  const rows = await selectMatching(db, kind, fields);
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
  const [row] = await selectMatching(db, 'companies', { id });
  return row && toRecord('companies', row);
}

export async function requireCompany(db: Database, id: string): Promise<Company> {
  const company = await findCompany(db, id);
  if (!company) throw new Refusal('not_found');
  return company;
}

export async function requireUser(db: Database, id: string): Promise<User> {
  const [row] = await selectMatching(db, 'users', { id });
  if (!row) throw new Refusal('not_found');
  return toRecord('users', row);
}

/** Never replaces another company's record, which a simultaneous write may have given this id. */
export async function upsertRecord(
  db: Database,
  table: RecordKind | 'companies' | 'users',
  record: { id: string; revision?: number },
): Promise<void> {
  const [stored] = await upsert(db, table, record);
  if (!stored) throw new Refusal('id_taken');
}
