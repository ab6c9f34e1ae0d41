import { type ExpressionBuilder, type Selectable, sql } from 'kysely';

import { type Job, jobSchema } from '@psf/core';

import { type Db, insertIfNew } from '../db';
import type { JobsTable, Tables } from '../db/tables';
import { zoneOffsetsOf } from '../geocoding';
import { nextUpdatedAt } from '../http/edits';

export type JobRow = Selectable<JobsTable>;

type StoredJob = Omit<Job, 'zoneOffsets'> & Pick<JobRow, 'timeZone'>;

/** The fields of a job that a coordinator sets. */
export type JobFields = Omit<
  StoredJob,
  'id' | 'clientName' | 'status' | 'attemptCount' | 'version' | 'updatedAt'
>;

const CLOSED_JOBS_LISTED_MS = 30 * 24 * 60 * 60 * 1000;

/** Taken from the schema, so that a new field needs only its migration. */
const JOB_COLUMNS = Object.keys(
  jobSchema.omit(['clientName', 'zoneOffsets']).fields
).map(
  (field) => `jobs.${field}` as `jobs.${Exclude<keyof StoredJob, 'clientName'>}`
);

/** Every change to a job sets this. */
const nextVersion = sql<number>`version + 1`;

export function listedUntil(status: JobRow['status']) {
  if (status === 'open') return Number.MAX_SAFE_INTEGER;
  return status === 'deleted' ? 0 : Date.now() + CLOSED_JOBS_LISTED_MS;
}

/** A user's list holds their open jobs, and those closed in the last 30 days. */
export const onListOf =
  (userId: string) => (eb: ExpressionBuilder<Tables, 'jobs'>) =>
    eb('assignedUserId', '=', userId).and('listedUntil', '>', Date.now());

export const selectJobs = (db: Db) =>
  db
    .selectFrom('jobs')
    .innerJoin('clients', 'clients.id', 'clientId')
    .select([...JOB_COLUMNS, 'clients.name as clientName'])
    .where('jobs.status', '!=', 'deleted')
    .$narrowType<{ status: Job['status'] }>();

/** Reuses the row, since copying each one slows a long list. */
export const toJob = (
  row: Omit<StoredJob, 'documents'> & { documents: string }
): Job =>
  Object.assign(row, {
    documents: JSON.parse(row.documents),
    zoneOffsets: zoneOffsetsOf(row.timeZone),
  });

const toColumns = (fields: JobFields) => ({
  ...fields,
  documents: JSON.stringify(fields.documents),
});

export async function findJob(db: Db, id: string) {
  const row = await selectJobs(db).where('jobs.id', '=', id).executeTakeFirst();
  return row && toJob(row);
}

/** Selects a deleted job too, since a phone may still hold an attempt on it. */
const selectJobRow = (db: Db, id: string) =>
  db.selectFrom('jobs').selectAll().where('id', '=', id);

export const findJobRow = (db: Db, id: string) =>
  selectJobRow(db, id).executeTakeFirst();

export const lockJobRow = (trx: Db, id: string) =>
  selectJobRow(trx, id).forUpdate().executeTakeFirst();

export async function listAssignedJobs(db: Db, userId: string) {
  const rows = await selectJobs(db)
    .select('seq')
    .where(onListOf(userId))
    .execute();
  // Sorted here, so that PostgreSQL can send each row as soon as it finds it.
  rows.sort((a, b) => a.dueDate.localeCompare(b.dueDate) || a.seq - b.seq);
  return rows.map((row) => toJob(Object.assign(row, { seq: undefined })));
}

/** Returns false if the id is taken. */
export const insertJob = (trx: Db, id: string, fields: JobFields) =>
  insertIfNew(trx, 'jobs', {
    ...toColumns(fields),
    id,
    status: 'open',
    listedUntil: listedUntil('open'),
    attemptCount: 0,
    version: 1,
    updatedAt: new Date().toISOString(),
  });

const editJob = (trx: Db, job: JobRow) =>
  trx
    .updateTable('jobs')
    .set({ version: nextVersion, updatedAt: nextUpdatedAt(job.updatedAt) })
    .where('seq', '=', job.seq);

export const saveJobFields = (trx: Db, job: JobRow, fields: JobFields) =>
  editJob(trx, job).set(toColumns(fields)).execute();

export async function saveJobStatus(
  trx: Db,
  job: JobRow,
  status: JobRow['status']
) {
  const saved = await editJob(trx, job)
    .set({ status, listedUntil: listedUntil(status) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('jobSearch')
    .set({ status })
    .where('seq', '=', job.seq)
    .execute();
  return saved;
}

/** Leaves `updatedAt` alone, so that a visit does not make an open edit stale. */
export const countAttempt = (trx: Db, jobId: string) =>
  trx
    .updateTable('jobs')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', 1),
      version: nextVersion,
    }))
    .where('id', '=', jobId)
    .returningAll()
    .executeTakeFirst();

export const lockClientJobs = (trx: Db, clientId: string) =>
  trx
    .selectFrom('jobs')
    .select('seq')
    .where('clientId', '=', clientId)
    .orderBy('seq')
    .forUpdate()
    .execute();

export const raiseClientJobVersions = (trx: Db, clientId: string) =>
  trx
    .updateTable('jobs')
    .set({ version: nextVersion })
    .where('clientId', '=', clientId)
    .execute();

/** From south to north, so that each tile of the zone map is read about once. */
export const listPinsWithoutZone = (
  db: Db,
  limit: number,
  after = { lat: -90, seq: 0 }
) =>
  db
    .selectFrom('jobs')
    .select(['seq', 'lat', 'lon'])
    .where('timeZone', '=', '')
    .where(sql<boolean>`(lat, seq) > (${after.lat}, ${after.seq})`)
    .orderBy('lat')
    .orderBy('seq')
    .limit(limit)
    .execute();

/** Passes over a job to which another process has given a zone meanwhile. */
export const saveMissingZone = (db: Db, seqs: number[], timeZone: string) =>
  db
    .updateTable('jobs')
    .set({ timeZone, version: nextVersion })
    .where('seq', 'in', seqs)
    .where('timeZone', '=', '')
    .execute();

export const recordAssignment = (trx: Db, userId: string, jobId: string) =>
  insertIfNew(trx, 'assignments', { userId, jobId });

/** With no job given, says whether the user ever had any. */
export async function wasEverAssigned(db: Db, userId: string, jobId?: string) {
  const assignment = await db
    .selectFrom('assignments')
    .select('jobId')
    .where((eb) => eb.and({ userId, jobId }))
    .limit(1)
    .executeTakeFirst();
  return Boolean(assignment);
}
