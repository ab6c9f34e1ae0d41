import type { Kysely, Migration } from 'kysely';

export const renamedClients: Migration = {
  up: (db: Kysely<unknown>) =>
    db.schema
      .alterTable('clients')
      .addColumn('renamedUpToSeq', 'integer')
      .execute(),
};
