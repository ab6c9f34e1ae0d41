import { type Kysely, type Migration, sql } from 'kysely';

import { byteOrderedText, required } from './columns';

export const unusedPhotos: Migration = {
  async up(db: Kysely<unknown>) {
    const { schema } = db;
    const ascii = byteOrderedText(db);
    const real = 'double precision';
    await schema.alterTable('photos').addColumn('unusedSince', real).execute();
    // No upload time was stored, so existing photos count from the upgrade.
    await sql`update photos set "unusedSince" = ${Date.now()}`.execute(db);
    const steps = [
      schema
        .createTable('looseFiles')
        .addColumn('photoId', ascii, required)
        .addColumn('key', ascii, required)
        .addColumn('deletingSince', real, (column) =>
          column.notNull().defaultTo(0)
        )
        .addPrimaryKeyConstraint('looseFilesKey', ['photoId', 'key']),
      schema.createTable('restores').addColumn('restoredAt', real, required),
    ];
    for (const step of steps) await step.execute();
  },
};
