import { randomUUID } from 'node:crypto';

import type { Job, JobInput, StatusChange } from '@psf/core';

import { type Db, inTransaction } from '../db';
import {
  type Created,
  hasValues,
  nextUpdatedAt,
  requireCurrent,
} from '../http/edits';
import { HttpError, idTaken, notFound } from '../http/errors';
import { choosePin, jobFields, requireParties } from './jobFields';
import {
  changeJobStatus,
  listedUntil,
  newRevision,
  nextVersion,
  selectJobs,
  toJob,
} from './jobRow';
import { searchTextOf } from './jobWords';
import { indexJobs, reindexJob } from './searchIndex';

const liveJob = (db: Db, id: string) =>
  selectJobs(db).where('jobs.id', '=', id).where('status', '!=', 'deleted');

export const readJob = async (db: Db, id: string) =>
  toJob(await liveJob(db, id).executeTakeFirstOrThrow(() => notFound('job')));

const lockJob = (trx: Db, id: string) =>
  trx
    .selectFrom('jobs')
    .select(['seq', 'status', 'attemptCount', 'updatedAt', 'searchText'])
    .where('id', '=', id)
    .where('status', '!=', 'deleted')
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('job'));

const recordAssignment = (trx: Db, jobId: string, userId: string) =>
  trx
    .insertInto('assignments')
    .values({ jobId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Geocodes, which is too slow to do inside a transaction. */
async function columnsOf(db: Db, input: JobInput, before?: Job) {
  const particulars = jobFields(input);
  await requireParties(db, input, before);
  const { lat, lon, pinSource } = await choosePin(
    db,
    input,
    particulars,
    before
  );
  return {
    ...particulars,
    lat,
    lon,
    pinSource,
    documents: JSON.stringify(particulars.documents),
    searchText: searchTextOf(particulars),
    revision: newRevision(),
  };
}

export async function createJob(
  db: Db,
  input: JobInput
): Promise<Created<Job>> {
  const { id = randomUUID() } = input;
  const columns = await columnsOf(db, input);
  return inTransaction(db, async (trx) => {
    const [added] = await trx
      .insertInto('jobs')
      .values({
        ...columns,
        id,
        status: 'open',
        listedUntil: listedUntil('open'),
        attemptCount: 0,
        version: 1,
        updatedAt: new Date().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['seq', 'status', 'searchText'])
      .execute();
    if (added) {
      await recordAssignment(trx, id, input.assignedUserId);
      await indexJobs(trx, [added]);
    }
    const record = toJob(
      await liveJob(trx, id).executeTakeFirstOrThrow(() => idTaken('job'))
    );
    const { lat, lon, pinSource } = columns;
    const isAsAsked =
      hasValues(record, jobFields(input)) &&
      (pinSource !== 'manual' || hasValues(record, { lat, lon }));
    if (!added && !isAsAsked) throw idTaken('job');
    return { record, isNew: Boolean(added) };
  });
}

export async function updateJob(db: Db, id: string, input: JobInput) {
  const before = await readJob(db, id);
  requireCurrent('job', before.updatedAt, input.updatedAt);
  const columns = await columnsOf(db, input, before);
  return inTransaction(db, async (trx) => {
    const job = await lockJob(trx, id);
    requireCurrent('job', job.updatedAt, before.updatedAt);
    await trx
      .updateTable('jobs')
      .set({
        ...columns,
        ...nextVersion(),
        updatedAt: nextUpdatedAt(job.updatedAt),
      })
      .where('id', '=', id)
      .execute();
    await recordAssignment(trx, id, input.assignedUserId);
    await reindexJob(trx, job, { searchText: columns.searchText });
    return readJob(trx, id);
  });
}

export const setJobStatus = (db: Db, id: string, { status }: StatusChange) =>
  inTransaction(db, async (trx) => {
    const job = await lockJob(trx, id);
    // The service may have arrived after the coordinator's screen was drawn.
    if (job.status === 'served' && status === 'nonserved') {
      throw new HttpError(
        'conflict',
        'This job has been served. Reopen it before closing it as non-served.'
      );
    }
    if (job.status !== status) await changeJobStatus(trx, job, status);
    return readJob(trx, id);
  });

export const deleteJob = (db: Db, id: string) =>
  inTransaction(db, async (trx) => {
    const job = await lockJob(trx, id);
    if (job.attemptCount > 0) {
      throw new HttpError(
        'conflict',
        'A job with attempts cannot be deleted. Cancel it instead.'
      );
    }
    await changeJobStatus(trx, job, 'deleted');
  });
