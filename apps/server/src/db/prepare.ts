import {
  type Compilable,
  type CompiledQuery,
  type DialectAdapter,
  type Expression,
  sql,
} from 'kysely';

import { type Database } from './database';

/** Stands in a compiled query for the value of that name. */
class Slot {
  constructor(readonly name: PropertyKey) {}
}

type SlotFor<Values> = <Name extends keyof Values>(name: Name) => Expression<Values[Name]>;

export type Prepared<Values, Row> = (db: Database, values: Values) => Promise<Row[]>;

/**
 * For the queries that every write makes. Building and compiling one costs more than running it,
 * so that is done once for each database, with `slot` wherever a value goes.
 *
 *     const byKey = prepare<{ key: string }>()((db, slot) => db.selectFrom(…).where('key', '=', slot('key')));
 */
export function prepare<Values>() {
  return <Row>(
    build: (db: Database, slot: SlotFor<Values>) => Compilable<Row>,
  ): Prepared<Values, Row> => {
    const compiled = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
    return async (db, values) => {
      const { adapter } = db.getExecutor();
      let query = compiled.get(adapter);
      if (!query) {
        query = build(db, (name) => sql`${new Slot(name)}`).compile();
        compiled.set(adapter, query);
      }
      const parameters = query.parameters.map((parameter) =>
        parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
      );
      return (await db.executeQuery<Row>({ ...query, parameters })).rows;
    };
  };
}
