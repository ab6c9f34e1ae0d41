import {
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
  sql,
} from 'kysely';

import type { Db } from '.';
import { isPostgres } from './portable';

class Slot {
  constructor(readonly name: string) {}
}

type Slots<Values> = <Name extends keyof Values & string>(
  name: Name
) => RawBuilder<Values[Name]>;

/**
 * Builds a query once, for the paths where building costs more than running.
 * `slot` stands for a value that each call gives.
 */
export const prepared =
  <Values extends Record<string, unknown>>() =>
  <Row>(build: (db: Db, slot: Slots<Values>) => Compilable<Row>) => {
    const byDialect = new Map<boolean, CompiledQuery<Row>>();
    return async (db: Db, values: Values) => {
      const dialect = isPostgres(db);
      const query =
        byDialect.get(dialect) ??
        build(db, (name) => sql`${new Slot(name)}`).compile();
      byDialect.set(dialect, query);
      const parameters = query.parameters.map((value) =>
        value instanceof Slot ? values[value.name] : value
      );
      return (await db.executeQuery<Row>({ ...query, parameters })).rows;
    };
  };
