import { type Kysely, type Migration, sql } from 'kysely';

import { byteOrderedText, isPostgres, required } from './columns';

const LIST_INDEXES = {
  jobListByStatus: ['status'],
  jobListByStatusAndDueDate: ['status', 'dueDate'],
  jobListByDueDate: ['dueDate'],
  jobListByClientId: ['clientId'],
  jobListByAssignee: ['assignedUserId'],
  jobListByCase: ['caseOrder'],
  jobListByRecipient: ['recipientOrder'],
  jobListByClient: ['clientOrder'],
  jobListByServer: ['serverOrder'],
};

/** The backend fills this table when it starts. */
async function createJobList(db: Kysely<unknown>) {
  const text = byteOrderedText(db);
  await db.schema
    .createTable('jobList')
    .addColumn('seq', 'integer', (column) => column.primaryKey())
    .addColumn('attemptCount', 'integer', required)
    .addColumn('status', text, required)
    .addColumn('dueDate', text, required)
    .addColumn('overdueAt', 'double precision', required)
    .addColumn('awaitsProof', 'integer', required)
    .addColumn('mailingDueDate', text)
    .addColumn('assignedUserId', text)
    .addColumn('clientId', text, required)
    .addColumn('caseOrder', text, required)
    .addColumn('recipientOrder', text, required)
    .addColumn('clientOrder', text, required)
    .addColumn('serverOrder', text, required)
    // With room on its page, a row takes a new count without touching an index.
    .modifyEnd(isPostgres(db) ? sql`with (fillfactor = 90)` : sql``)
    .execute();

  const index = (name: string, columns: string[]) =>
    db.schema
      .createIndex(name)
      .on('jobList')
      .columns([...columns, 'seq']);
  for (const [name, columns] of Object.entries(LIST_INDEXES)) {
    await index(name, columns).execute();
  }
  await index('jobListAwaitingMailing', ['mailingDueDate'])
    .where(sql<boolean>`"mailingDueDate" is not null`)
    .execute();
  await index('jobListAwaitingProof', [])
    .where(sql<boolean>`"awaitsProof" = 1`)
    .execute();

  await db.schema.dropIndex('jobsByStatus').execute();
  await db.schema.dropIndex('jobsByDueDate').execute();
}

async function markAttemptsToReview(db: Kysely<unknown>) {
  await db.schema
    .alterTable('attempts')
    .addColumn('reviewJobSeq', 'integer')
    .execute();
  // The backend looks at each of these when it starts.
  await sql`update attempts set "reviewJobSeq" = 0
    where amendments != '[]' or record not like '%"flags":[]%'`.execute(db);
  await db.schema
    .createIndex('attemptsToReview')
    .on('attempts')
    .columns(['seq', 'reviewJobSeq'])
    .where(sql<boolean>`"reviewJobSeq" is not null`)
    .execute();
}

/** A user whose sessions have all ended is known only by their last upload. */
async function addLastCalls(db: Kysely<unknown>) {
  await db.schema
    .alterTable('users')
    .addColumn('lastCallAt', 'double precision')
    .execute();
  const { rows } = await sql<{
    id: string;
    usedAt: number | null;
    record: string | null;
  }>`select id,
      (select max("usedAt") from sessions where "userId" = users.id) as "usedAt",
      (select record from attempts where "userId" = users.id
        order by seq desc limit 1) as record
    from users`.execute(db);
  for (const { id, usedAt, record } of rows) {
    const uploadedAt = record ? Date.parse(JSON.parse(record).receivedAt) : 0;
    const at = Math.max(usedAt ?? 0, uploadedAt) || null;
    await sql`update users set "lastCallAt" = ${at} where id = ${id}`.execute(
      db
    );
  }
}

export const desk: Migration = {
  async up(db: Kysely<unknown>) {
    await createJobList(db);
    await markAttemptsToReview(db);
    await addLastCalls(db);
  },
};
