// Building a statement costs about as much as running it, and PostgreSQL then
// plans it too. The few that every upload runs are therefore made only once.
import {
  type Compilable,
  type CompiledQuery,
  type Expression,
  type Kysely,
  sql,
} from 'kysely';

import { isPostgres } from './portable';
import type { Tables } from './tables';

/** An edit can change any set of columns. Further sets are built each time. */
const MAX_SHAPES = 50;

/** Stands for each value while a statement is built. */
export type Slots<Values> = {
  [Name in keyof Values]: Expression<Exclude<Values[Name], undefined>>;
};

class Slot {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

const statementNames = new Map<string, string>();

/** The name under which PostgreSQL keeps a statement, if it is a prepared one. */
export const statementNameOf = (text: string) => statementNames.get(text);

function nameOfSlot(parameter: unknown) {
  if (parameter instanceof Slot) return parameter.name;
  // The first call's value, such as the time, would stand in every later one.
  throw new Error('A prepared statement takes only slots and literals.');
}

/**
 * Turns a query into a function of its values. `build` runs once for each set of
 * values that are defined. It must name its columns, since PostgreSQL refuses a
 * kept statement once a migration has changed what its `*` stands for.
 */
export function prepared<Values extends object, Row>(
  build: (db: Kysely<Tables>, slots: Slots<Values>) => Compilable<Row>
) {
  const shapes = new Map<string, CompiledQuery<Row>>();

  function compile(db: Kysely<Tables>, names: string[]) {
    const shape = [isPostgres(db), ...names].join();
    const known = shapes.get(shape);
    if (known) return known;
    const slots = names.map((name) => [name, sql.val(new Slot(name))]);
    const query = build(db, Object.fromEntries(slots)).compile();
    if (shapes.size < MAX_SHAPES) {
      shapes.set(shape, query);
      if (!statementNames.has(query.sql)) {
        statementNames.set(query.sql, `psf${statementNames.size}`);
      }
    }
    return query;
  }

  return async (db: Kysely<Tables>, values: Values) => {
    const valueOf = (name: string) => values[name as keyof Values];
    const names = Object.keys(values).filter((it) => valueOf(it) !== undefined);
    const query = compile(db, names);
    const parameters = query.parameters.map(nameOfSlot).map(valueOf);
    return db.executeQuery<Row>({ ...query, parameters });
  };
}
