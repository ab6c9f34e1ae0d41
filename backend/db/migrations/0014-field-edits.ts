import type { Kysely, Migration } from 'kysely';

import { required } from './columns';

export const fieldEdits: Migration = {
  up: (db: Kysely<unknown>) =>
    db.schema
      .createTable('fieldEdits')
      .addColumn('kind', 'text', required)
      .addColumn('recordId', 'text', required)
      .addColumn('field', 'text', required)
      .addColumn('userId', 'text', required)
      .addColumn('userName', 'text', required)
      .addColumn('at', 'text', required)
      .addPrimaryKeyConstraint('fieldEditsKey', ['kind', 'recordId', 'field'])
      .execute(),
};
