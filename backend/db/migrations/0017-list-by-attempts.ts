import type { Kysely, Migration } from 'kysely';

import { isPostgres } from './columns';

export const listByAttempts: Migration = {
  async up(db: Kysely<unknown>) {
    // PostgreSQL would then write every index of the table at each upload.
    // SQLite writes only this one.
    if (isPostgres(db)) return;
    await db.schema
      .createIndex('jobListByAttempts')
      .on('jobList')
      .columns(['attemptCount', 'seq'])
      .execute();
  },
};
