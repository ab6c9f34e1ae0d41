import { type Kysely, type Migration, sql } from 'kysely';

export const jobVersionsAndSearch: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .alterTable('jobs')
      .addColumn('version', 'integer', (column) =>
        column.notNull().defaultTo(1)
      )
      .execute();
    // A phone gives a job that it stored without a version its attempt count,
    // so the backend's copy must start above that.
    await sql`update jobs set version = "attemptCount" + 1
      where "attemptCount" > 0`.execute(db);
  },
};
