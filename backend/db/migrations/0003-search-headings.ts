import { type Kysely, type Migration, sql } from 'kysely';

import { byteOrderedText, required, withoutRowId } from './columns';

/** The new table is left empty, because the next migration drops it. */
export const searchHeadings: Migration = {
  async up(db: Kysely<unknown>) {
    const ascii = byteOrderedText(db);
    await db.schema.dropTable('jobWords').execute();
    await db.schema
      .createTable('jobKeys')
      .addColumn('heading', ascii, required)
      .addColumn('word', ascii, required)
      .addColumn('jobSeq', 'integer', required)
      .addPrimaryKeyConstraint('jobKeysKey', ['heading', 'word', 'jobSeq'])
      .modifyEnd(withoutRowId(db))
      .execute();
    await sql`create index "jobKeysByStart"
      on "jobKeys" (substr(word, 1, 4), "jobSeq", word)
      where heading = ''`.execute(db);
  },
};
