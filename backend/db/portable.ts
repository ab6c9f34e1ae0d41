import {
  type Expression,
  type Kysely,
  PostgresIntrospector,
  sql,
} from 'kysely';

export const isPostgres = <Schema>(db: Kysely<Schema>) =>
  db.introspection instanceof PostgresIntrospector;

/** `column in (…)` with the list as one value, so that its length makes no new statement. */
export const isOneOf = <Schema>(
  db: Kysely<Schema>,
  column: string,
  values: (string | number)[] | Expression<(string | number)[]>
) =>
  isPostgres(db)
    ? sql<boolean>`${sql.ref(column)} = any(${values})`
    : sql<boolean>`${sql.ref(column)} in (select value from json_each(${values}))`;
