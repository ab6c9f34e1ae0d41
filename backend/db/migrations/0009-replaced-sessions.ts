import type { Kysely, Migration } from 'kysely';

export const replacedSessions: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .alterTable('sessions')
      .addColumn('replaces', 'text')
      .execute();
  },
};
