import { type ExpressionBuilder, type Insertable, sql } from 'kysely';

import { type Job, jobSchema } from '@psf/core';

import type { Db } from '../db';
import { hasSeqIn } from '../db/portable';
import { type Slots, prepared } from '../db/prepared';
import {
  DERIVED_FIELDS,
  type DerivedField,
  type JobsTable,
  type Tables,
} from '../db/tables';
import { listRules } from '../rules/queries';
import {
  type JobFields,
  type StoredJob,
  toColumns,
  toJobs,
  toStoredJob,
} from './rows';

const CLOSED_JOBS_LISTED_MS = 30 * 24 * 60 * 60 * 1000;

const isStored = (field: string): field is Exclude<keyof Job, DerivedField> =>
  DERIVED_FIELDS.every((derived) => derived !== field);

/** Taken from the schema, so that a new field needs only its migration. */
const JOB_COLUMNS = Object.keys(jobSchema.fields)
  .filter(isStored)
  .map((field) => `jobs.${field}` as const);

/** Node 20 is slow to add a field to a wide row, so each comes with its place. */
const PLACES_FOR_DERIVED = DERIVED_FIELDS.filter(
  (field) => field !== 'clientName'
).map((field) => sql`null`.as(field));

const nextVersion = sql<number>`version + 1`;

export function listedUntil({
  status,
  mailingDueDate,
}: Pick<StoredJob, 'status' | 'mailingDueDate'>) {
  if (status === 'open' || mailingDueDate) return Number.MAX_SAFE_INTEGER;
  return status === 'deleted' ? 0 : Date.now() + CLOSED_JOBS_LISTED_MS;
}

/** A user's list holds jobs that are open, await a mailing, or closed in the last 30 days. */
export const onListOf =
  (userId: string) => (eb: ExpressionBuilder<Tables, 'jobs'>) =>
    eb('assignedUserId', '=', userId).and('listedUntil', '>', Date.now());

export const selectJobs = (db: Db) =>
  db
    .selectFrom('jobs')
    .innerJoin('clients', 'clients.id', 'clientId')
    .select([...JOB_COLUMNS, 'clients.name as clientName'])
    .select(PLACES_FOR_DERIVED)
    .where('jobs.status', '!=', 'deleted')
    .$narrowType<{ status: Job['status'] }>();

export async function findJob(db: Db, id: string) {
  const rows = await selectJobs(db).where('jobs.id', '=', id).execute();
  return toJobs(rows, await listRules(db))[0];
}

/** Selects a deleted job too, since a phone may still hold an attempt on it. */
export const selectStored = (db: Db) =>
  db
    .selectFrom('jobs')
    .select(JOB_COLUMNS)
    .select(['seq', 'listedUntil', 'proofCheck', 'decision', 'lastMailedOn'])
    .select(['standingAttempts', 'formerAttempts']);

export async function findStoredJob(db: Db, id: string) {
  const row = await selectStored(db).where('id', '=', id).executeTakeFirst();
  return row && toStoredJob(row);
}

export const listStoredJobs = async (db: Db, seqs: number[]) =>
  (await selectStored(db).where(hasSeqIn(db, seqs)).execute()).map(toStoredJob);

/** The fixed order keeps two transactions from waiting on each other. */
const lockInOrder = async (jobs: ReturnType<typeof selectStored>) =>
  (await jobs.orderBy('seq').forUpdate().execute()).map(toStoredJob);

export const lockStoredJobs = (trx: Db, ids: string[]) =>
  lockInOrder(selectStored(trx).where('id', 'in', ids));

export const lockJobsWithoutStanding = (
  trx: Db,
  afterSeq: number,
  limit: number
) =>
  lockInOrder(
    selectStored(trx)
      .where('standingAttempts', 'is', null)
      .where('seq', '>', afterSeq)
      .limit(limit)
  );

export async function listAssignedRows(db: Db, userId: string) {
  const rows = await selectJobs(db)
    .select('seq')
    .where(onListOf(userId))
    .execute();
  // Sorted here, so that PostgreSQL can send each row as soon as it finds it.
  rows.sort((a, b) => a.dueDate.localeCompare(b.dueDate) || a.seq - b.seq);
  return rows.map((row) => Object.assign(row, { seq: undefined }));
}

export interface NewJob {
  id: string;
  fields: JobFields;
}

/** Call it through `addJobs`. It passes over a job whose id is taken. */
export const insertJobs = (trx: Db, jobs: NewJob[]) =>
  trx
    .insertInto('jobs')
    .values(
      jobs.map(
        ({ id, fields }) =>
          // The table has a default for each column that this leaves out.
          toColumns({
            ...fields,
            id,
            status: 'open',
            listedUntil: Number.MAX_SAFE_INTEGER,
            attemptCount: 0,
            standingAttempts: [],
            version: 1,
            updatedAt: new Date().toISOString(),
          }) as Insertable<JobsTable>
      )
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'seq'])
    .execute();

/** All of them, or the next `limit`. */
export function lockClientJobs(
  trx: Db,
  clientId: string,
  page?: { afterSeq: number; limit: number }
) {
  const all = trx
    .selectFrom('jobs')
    .select('seq')
    .where('clientId', '=', clientId)
    .orderBy('seq')
    .forUpdate();
  return (
    page ? all.where('seq', '>', page.afterSeq).limit(page.limit) : all
  ).execute();
}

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

export async function recordAssignments(
  trx: Db,
  userId: string | null,
  jobIds: string[]
) {
  if (!userId) return;
  await trx
    .insertInto('assignments')
    .values(jobIds.map((jobId) => ({ userId, jobId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const selectAssignment = prepared(
  (db, wanted: Slots<{ userId: string; jobId?: string }>) =>
    db
      .selectFrom('assignments')
      .select('jobId')
      .where((eb) => eb.and(wanted))
      .limit(sql.lit(1))
);

/** With no job given, says whether the user ever had any. */
export const wasEverAssigned = async (db: Db, userId: string, jobId?: string) =>
  (await selectAssignment(db, { userId, jobId })).rows.length > 0;
