import { type Kysely, PostgresIntrospector, sql } from 'kysely';

export const isPostgres = <Schema>(db: Kysely<Schema>) =>
  db.introspection instanceof PostgresIntrospector;

/** Tests `seq` against a list of any length, which is sent as one value. */
export const hasSeqIn = <Schema>(db: Kysely<Schema>, seqs: number[]) =>
  isPostgres(db)
    ? sql<boolean>`seq = any(${seqs})`
    : sql<boolean>`seq in (select value from json_each(${JSON.stringify(seqs)}))`;

/** PostgreSQL gives a count as a string. */
export const COUNT = sql<number>`cast(count(*) as integer)`;
