import type { Kysely, Migration } from 'kysely';

import { required } from './columns';

export const unfinishedSignings: Migration = {
  up: (db: Kysely<unknown>) =>
    db.schema
      .createTable('unfinishedSignings')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('proofId', 'text', required)
      .addColumn('sha256', 'text', required)
      .addColumn('startedAt', 'double precision', required)
      .execute(),
};
