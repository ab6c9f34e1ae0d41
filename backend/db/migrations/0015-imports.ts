import type { Kysely, Migration } from 'kysely';

import { autoIncrementKey, required, withoutRowId } from './columns';

export const imports: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('imports')
      .addColumn('seq', autoIncrementKey(db))
      .addColumn('id', 'text', (column) => required(column).unique())
      .addColumn('clientId', 'text', required)
      .addColumn('layout', 'text', required)
      .addColumn('created', 'integer', required)
      .addColumn('duplicates', 'integer', required)
      .execute();
    await db.schema
      .createIndex('importsByClient')
      .on('imports')
      .columns(['clientId', 'seq'])
      .execute();
    await db.schema
      .createTable('importedRows')
      .addColumn('key', 'text', required)
      .addColumn('jobId', 'text', required)
      .addPrimaryKeyConstraint('importedRowsKey', ['key', 'jobId'])
      .modifyEnd(withoutRowId(db))
      .execute();
  },
};
