import { type Kysely, PostgresIntrospector } from 'kysely';

export const isPostgres = <Schema>(db: Kysely<Schema>) =>
  db.introspection instanceof PostgresIntrospector;
