import { type Kysely, type Migration, sql } from 'kysely';

import { autoIncrementKey, byteOrderedText, required } from './columns';

/** A table whose rows each belong to one server's proof of one job. */
const createProofTable = (db: Kysely<unknown>, table: string) =>
  db.schema
    .createTable(table)
    .addColumn('jobId', byteOrderedText(db), (column) =>
      column.notNull().references('jobs.id')
    )
    .addColumn('userId', 'text', (column) =>
      column.notNull().references('users.id')
    )
    .addColumn('kind', byteOrderedText(db), required);

async function createProofTables(db: Kysely<unknown>) {
  await createProofTable(db, 'proofs')
    .addColumn('seq', autoIncrementKey(db))
    .addColumn('id', byteOrderedText(db), (column) => column.notNull().unique())
    .addColumn('sha256', 'text', required)
    .addColumn('record', 'text', required)
    .addColumn('facts', 'text', required)
    .addColumn('document', 'text', required)
    .execute();
  await db.schema
    .createIndex('proofsByJob')
    .on('proofs')
    .column('jobId')
    .execute();

  await createProofTable(db, 'awaitedProofs')
    .addColumn('reason', 'text', required)
    .addColumn('since', 'double precision', required)
    .addPrimaryKeyConstraint('awaitedProofsKey', ['jobId', 'userId', 'kind'])
    .execute();
  await db.schema
    .createIndex('awaitedProofsByUser')
    .on('awaitedProofs')
    .columns(['userId', 'since'])
    .execute();
}

export const proofs: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('settings')
      .addColumn('name', byteOrderedText(db), (column) => column.primaryKey())
      .addColumn('record', 'text', required)
      .execute();
    await db.schema
      .createTable('profiles')
      .addColumn('userId', 'text', (column) =>
        column.primaryKey().references('users.id')
      )
      .addColumn('record', 'text', required)
      .execute();
    await createProofTables(db);
    await db.schema
      .alterTable('jobs')
      .addColumn('proofCheck', 'text')
      .execute();
    await db.schema
      .createIndex('jobsWithProofCheckDue')
      .on('jobs')
      .column('seq')
      .where(sql<boolean>`"proofCheck" = 'due'`)
      .execute();
  },
};
