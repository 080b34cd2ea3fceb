import { type Compilable, type CompiledQuery, type Expression, sql } from 'kysely';

import { type Database, isPostgres } from './database';

/** Stands in a compiled query for the value of that name. */
class Slot {
  constructor(readonly name: PropertyKey) {}
}

type SlotFor<Values> = <Name extends keyof Values>(name: Name) => Expression<Values[Name]>;

export type Prepared<Values, Row> = (db: Database, values: Values) => Promise<Row[]>;

/**
 * For the queries that every write makes. Building and compiling one costs more than running it,
 * so that is done once for each dialect, with `slot` wherever a value goes.
 *
 *     const byKey = prepare<{ key: string }>()((db, slot) => db.selectFrom(…).where('key', '=', slot('key')));
 */
export function prepare<Values>() {
  return <Row>(
    build: (db: Database, slot: SlotFor<Values>) => Compilable<Row>,
  ): Prepared<Values, Row> => {
    const compiled: { postgres?: CompiledQuery<Row>; sqlite?: CompiledQuery<Row> } = {};
    const slot: SlotFor<Values> = (name) => sql`${new Slot(name)}`;
    return async (db, values) => {
      const query = (compiled[isPostgres(db) ? 'postgres' : 'sqlite'] ??= build(
        db,
        slot,
      ).compile());
      const parameters = query.parameters.map((parameter) =>
        parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
      );
      return (await db.executeQuery<Row>({ ...query, parameters })).rows;
    };
  };
}
