import type { Kysely, Migration } from 'kysely';

export const jobTimeZones: Migration = {
  async up(db: Kysely<unknown>) {
    const jobs = db.schema.alterTable('jobs');
    // The backend fills in the empty zones when it starts.
    await jobs
      .addColumn('timeZone', 'text', (column) => column.notNull().defaultTo(''))
      .execute();
    await jobs
      .addColumn('timeZoneSource', 'text', (column) =>
        column.notNull().defaultTo('pin')
      )
      .execute();
  },
};
