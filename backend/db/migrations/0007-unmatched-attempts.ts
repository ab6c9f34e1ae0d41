import type { Kysely, Migration } from 'kysely';

import { autoIncrementKey, byteOrderedText, required } from './columns';

export const unmatchedAttempts: Migration = {
  async up(db: Kysely<unknown>) {
    const ascii = byteOrderedText(db);
    await db.schema
      .createTable('unmatchedAttempts')
      .addColumn('seq', autoIncrementKey(db))
      .addColumn('id', ascii, (column) => column.notNull().unique())
      .addColumn('userId', ascii, (column) =>
        column.notNull().references('users.id')
      )
      .addColumn('body', 'text', required)
      .addColumn('digest', ascii, required)
      .addColumn('attemptId', ascii)
      .addColumn('jobId', ascii)
      .addColumn('photoIds', 'text', required)
      .addColumn('missingPhotos', 'text', required)
      .addColumn('recordId', ascii, required)
      .addColumn('cause', 'text', required)
      .addColumn('refusal', 'text')
      .addColumn('sentAt', 'text')
      .addColumn('receivedAt', 'text', required)
      .addColumn('voiding', 'text')
      .addUniqueConstraint('unmatchedAttemptsOnce', ['userId', 'digest'])
      .addUniqueConstraint('unmatchedAttemptsRecord', ['userId', 'recordId'])
      .execute();
    await db.schema
      .createIndex('unmatchedAttemptsById')
      .on('unmatchedAttempts')
      .column('attemptId')
      .execute();
  },
};
