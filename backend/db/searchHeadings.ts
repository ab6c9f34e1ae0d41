import { type Migration, sql } from 'kysely';

import type { Db } from '.';
import { indexJobs } from '../jobs/searchIndex';
import { byteOrderedText, isPostgres, storedByKey } from './portable';

const JOBS_AT_ONCE = 1000;

/** Replaces the search index, which holds nothing that the jobs do not. */
export const searchHeadings: Migration = {
  async up(db: Db) {
    const ascii = byteOrderedText(db);
    await db.schema.dropTable('jobWords').execute();
    await db.schema
      .createTable('jobKeys')
      .addColumn('heading', ascii, (column) => column.notNull())
      .addColumn('word', ascii, (column) => column.notNull())
      .addColumn('jobSeq', 'integer', (column) => column.notNull())
      .addPrimaryKeyConstraint('jobKeysKey', ['heading', 'word', 'jobSeq'])
      .modifyEnd(storedByKey(db))
      .execute();

    for (let last: number | undefined = 0; last !== undefined;) {
      const jobs = await db
        .selectFrom('jobs')
        .select(['seq', 'status', 'searchText'])
        .where('seq', '>', last)
        .orderBy('seq')
        .limit(JOBS_AT_ONCE)
        .execute();
      await indexJobs(db, jobs);
      last = jobs.at(-1)?.seq;
    }

    await sql`create index "jobKeysByStart"
      on "jobKeys" (substr(word, 1, 4), "jobSeq", word)
      where heading = ''`.execute(db);
    if (isPostgres(db)) await sql`analyze "jobKeys"`.execute(db);
  },
};
