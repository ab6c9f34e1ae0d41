import { type ColumnDefinitionBuilder, type Migration } from 'kysely';

import {
  autoIncrementKey,
  byteOrderedText,
  required,
  withoutRowId,
} from './columns';

type Column = ColumnDefinitionBuilder;

const key = (column: Column) => column.notNull().primaryKey();
const unique = (column: Column) => column.notNull().unique();
const idOf = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.id`);

export const firstTables: Migration = {
  async up(db) {
    const { schema } = db;
    const ascii = byteOrderedText(db);
    const real = 'double precision';
    const index = (name: string, table: string, columns: string[]) =>
      schema.createIndex(name).on(table).columns(columns);

    const steps = [
      schema
        .createTable('users')
        .addColumn('id', ascii, key)
        .addColumn('email', 'text', unique)
        .addColumn('name', 'text', required)
        .addColumn('role', 'text', required)
        .addColumn('active', 'integer', required)
        .addColumn('passwordHash', 'text', required),
      schema
        .createTable('sessions')
        .addColumn('tokenHash', ascii, key)
        .addColumn('userId', ascii, idOf('users'))
        .addColumn('usedAt', real, required),
      index('sessionsByUser', 'sessions', ['userId']),
      schema
        .createTable('clients')
        .addColumn('id', ascii, key)
        .addColumn('name', 'text', required)
        .addColumn('nameKey', ascii, unique),
      schema
        .createTable('rules')
        .addColumn('id', ascii, key)
        .addColumn('updatedAt', 'text', required)
        .addColumn('record', 'text', required),
      schema
        .createTable('jobs')
        .addColumn('seq', autoIncrementKey(db))
        .addColumn('id', ascii, unique)
        .addColumn('caseNumber', 'text', required)
        .addColumn('recipientName', 'text', required)
        .addColumn('documents', 'text', required)
        .addColumn('instructions', 'text', required)
        .addColumn('addressLine', 'text', required)
        .addColumn('city', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('county', 'text', required)
        .addColumn('postcode', 'text', required)
        .addColumn('lat', real, required)
        .addColumn('lon', real, required)
        .addColumn('pinSource', 'text', required)
        .addColumn('clientId', ascii, idOf('clients'))
        .addColumn('assignedUserId', ascii, idOf('users'))
        .addColumn('dueDate', ascii, required)
        .addColumn('status', ascii, required)
        .addColumn('attemptCount', 'integer', required)
        .addColumn('updatedAt', 'text', required)
        .addColumn('listedUntil', real, required)
        .addColumn('revision', 'integer', required)
        .addColumn('searchText', 'text', required),
      index('jobsByAssignee', 'jobs', ['assignedUserId', 'listedUntil']),
      index('jobsByStatus', 'jobs', ['status', 'seq']),
      index('jobsByDueDate', 'jobs', ['status', 'dueDate', 'seq']),
      schema
        .createTable('jobWords')
        .addColumn('word', ascii, required)
        .addColumn('jobSeq', 'integer', required)
        .addPrimaryKeyConstraint('jobWordsKey', ['word', 'jobSeq'])
        .modifyEnd(withoutRowId(db)),
      schema
        .createTable('assignments')
        .addColumn('userId', ascii, idOf('users'))
        .addColumn('jobId', ascii, idOf('jobs'))
        .addPrimaryKeyConstraint('assignmentsKey', ['userId', 'jobId'])
        .modifyEnd(withoutRowId(db)),
      schema
        .createTable('attempts')
        .addColumn('seq', autoIncrementKey(db))
        .addColumn('id', ascii, unique)
        .addColumn('jobId', ascii, idOf('jobs'))
        .addColumn('userId', ascii, idOf('users'))
        .addColumn('attemptedAt', real, required)
        .addColumn('digest', 'text', required)
        .addColumn('record', 'text', required),
      index('attemptsByJob', 'attempts', ['jobId']),
      schema
        .createTable('photos')
        .addColumn('id', ascii, key)
        .addColumn('attemptId', 'text', required)
        .addColumn('jobId', 'text')
        .addColumn('userId', ascii, idOf('users'))
        .addColumn('takenAt', 'text', required)
        .addColumn('lat', real)
        .addColumn('lon', real)
        .addColumn('sha256', 'text', required),
    ];
    for (const step of steps) await step.execute();
  },
};
