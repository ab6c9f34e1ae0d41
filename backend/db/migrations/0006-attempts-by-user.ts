import type { Kysely, Migration } from 'kysely';

export const attemptsByUser: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createIndex('attemptsByUser')
      .on('attempts')
      .columns(['userId', 'seq', 'id'])
      .execute();
  },
};
