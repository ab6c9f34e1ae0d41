import { type Kysely, type Migration, sql } from 'kysely';

import { byteOrderedText, isPostgres, required } from './columns';

export const jobVersionsAndSearch: Migration = {
  async up(db: Kysely<unknown>) {
    const jobs = db.schema.alterTable('jobs');
    await db.schema.dropTable('jobKeys').execute();
    await jobs.dropColumn('searchText').execute();
    await jobs.dropColumn('revision').execute();

    await jobs
      .addColumn('version', 'integer', (column) =>
        column.notNull().defaultTo(1)
      )
      .execute();
    // A phone gives a job that it stored without a version its attempt count,
    // so the backend's copy must start above that.
    await sql`update jobs set version = "attemptCount" + 1
      where "attemptCount" > 0`.execute(db);

    // The backend fills this table when it starts.
    const text = byteOrderedText(db);
    await db.schema
      .createTable('jobSearch')
      .addColumn('seq', 'integer', (column) => column.primaryKey())
      .addColumn('status', text, required)
      .addColumn('dueDate', text, required)
      .addColumn('compact', text, required)
      .addColumn('numbers', text, required)
      .addColumn('words', text, required)
      .addColumn('phrases', text, required)
      .addColumn('casePhrases', text, required)
      .addColumn('caseKey', text, required)
      .execute();
    await db.schema
      .createIndex('jobSearchByCase')
      .on('jobSearch')
      .columns(['caseKey', 'status', 'seq'])
      .execute();
    // SQLite tries the prefilters on this index, which is far smaller than the
    // table. PostgreSQL would not, and it refuses to index a very long value.
    await db.schema
      .createIndex('jobSearchByStatus')
      .on('jobSearch')
      .columns(
        isPostgres(db)
          ? ['status', 'dueDate', 'seq']
          : ['status', 'seq', 'dueDate', 'compact', 'numbers']
      )
      .execute();
  },
};
