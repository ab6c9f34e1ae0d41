import { type Kysely, type Migration, sql } from 'kysely';

import {
  autoIncrementKey,
  byteOrderedText,
  isPostgres,
  required,
} from './columns';

const NEW_JOB_COLUMNS = {
  court: '',
  plaintiff: '',
  defendant: '',
  clientReference: '',
  jurisdiction: '',
  hazard: '',
  recipientKind: 'person',
  addressKind: 'home',
  isRush: 0,
  isRuledOut: 0,
  otherAddresses: '[]',
  decision: 'open',
  visits: '[]',
  formerAttempts: '[]',
  hasAttempts: 0,
  isServiceSetAside: 0,
};
const NULLABLE_JOB_COLUMNS = [
  'receivedAt',
  'lastMailedOn',
  'mailingDueDate',
  'standingAttempts',
];

/** SQLite cannot drop `not null`, so there the column is replaced. */
async function allowUnassignedJobs(db: Kysely<unknown>) {
  const jobs = db.schema.alterTable('jobs');
  if (isPostgres(db)) {
    await jobs
      .alterColumn('assignedUserId', (column) => column.dropNotNull())
      .execute();
    return;
  }
  await db.schema.dropIndex('jobsByAssignee').execute();
  await jobs
    .addColumn('assignee', 'text', (column) => column.references('users.id'))
    .execute();
  await sql`update jobs set assignee = "assignedUserId"`.execute(db);
  await jobs.dropColumn('assignedUserId').execute();
  await jobs.renameColumn('assignee', 'assignedUserId').execute();
  await db.schema
    .createIndex('jobsByAssignee')
    .on('jobs')
    .columns(['assignedUserId', 'listedUntil'])
    .execute();
}

async function addJobColumns(db: Kysely<unknown>) {
  const jobs = db.schema.alterTable('jobs');
  for (const [name, value] of Object.entries(NEW_JOB_COLUMNS)) {
    const type = typeof value === 'number' ? 'integer' : byteOrderedText(db);
    await jobs
      .addColumn(name, type, (column) => column.notNull().defaultTo(value))
      .execute();
  }
  for (const name of NULLABLE_JOB_COLUMNS) {
    await jobs.addColumn(name, byteOrderedText(db)).execute();
  }
  // The backend fills in the null lists of standing attempts when it starts.
  await sql`update jobs set
    decision = case status
      when 'served' then 'open' when 'deleted' then 'cancelled' else status end,
    "hasAttempts" = case when "attemptCount" > 0 then 1 else 0 end,
    "standingAttempts" = case when "attemptCount" = 0 then '[]' end`.execute(
    db
  );
}

async function createJobRecords(db: Kysely<unknown>, table: string) {
  const ascii = byteOrderedText(db);
  await db.schema
    .createTable(table)
    .addColumn('seq', autoIncrementKey(db))
    .addColumn('id', ascii, (column) => column.notNull().unique())
    .addColumn('jobId', ascii, (column) =>
      column.notNull().references('jobs.id')
    )
    .addColumn('record', 'text', required)
    .execute();
  await db.schema
    .createIndex(`${table}ByJob`)
    .on(table)
    .column('jobId')
    .execute();
}

export const addressesAndAmendments: Migration = {
  async up(db: Kysely<unknown>) {
    await allowUnassignedJobs(db);
    await addJobColumns(db);
    await createJobRecords(db, 'jobEvents');
    await createJobRecords(db, 'mailings');
    await db.schema
      .alterTable('attempts')
      .addColumn('amendments', 'text', (column) =>
        column.notNull().defaultTo('[]')
      )
      .execute();
  },
};
