import { randomUUID } from 'node:crypto';

import type { Job, JobInput, StatusChange, User } from '@psf/core';

import { requireClient } from '../clients/service';
import { type Db, inTransaction } from '../db';
import { type Created, hasValues, requireCurrent } from '../http/edits';
import {
  type ErrorCode,
  HttpError,
  idTaken,
  invalid,
  notFound,
} from '../http/errors';
import { findUser } from '../users/queries';
import { choosePin, chooseTimeZone, jobFields } from './input';
import {
  findJob,
  insertJob,
  lockJobRow,
  recordAssignment,
  saveJobFields,
  saveJobStatus,
} from './queries';
import { refreshSearchRows } from './searchTable';

export { listJobs } from './search';

export async function readJob(db: Db, id: string) {
  const job = await findJob(db, id);
  if (!job) throw notFound('job');
  return job;
}

export async function lockJob(trx: Db, id: string) {
  const job = await lockJobRow(trx, id);
  if (!job || job.status === 'deleted') throw notFound('job');
  return job;
}

/** A job's history is for its present assignee and for coordinators. */
export async function requireJobReader(db: Db, caller: User, jobId: string) {
  const { assignedUserId } = await readJob(db, jobId);
  if (caller.role !== 'coordinator' && caller.id !== assignedUserId) {
    throw new HttpError('forbidden', 'This job is not assigned to you.');
  }
}

/** By `fields.jobId` a phone knows to send the attempt for review. */
const jobRefusal = (code: ErrorCode, message: string) =>
  new HttpError(code, message, { jobId: message });

export const noSuchJob = () => jobRefusal('notFound', 'No such job.');

export const neverAssigned = () =>
  jobRefusal('forbidden', 'This job was never assigned to you.');

async function requireActiveAssignee(db: Db, userId: string) {
  const user = await findUser(db, userId);
  if (!user) throw invalid({ assignedUserId: 'No such user' });
  if (!user.active) {
    throw invalid({ assignedUserId: 'This user is deactivated' });
  }
}

export const createJob = (db: Db, input: JobInput) =>
  inTransaction(db, async (trx): Promise<Created<Job>> => {
    const { id = randomUUID() } = input;
    const fields = jobFields(input);
    await requireClient(trx, fields.clientId);
    await requireActiveAssignee(trx, fields.assignedUserId);
    const pin = await choosePin(trx, input, fields);
    const zone = chooseTimeZone(input, { ...fields, ...pin });
    if (await insertJob(trx, id, { ...fields, ...pin, ...zone })) {
      await recordAssignment(trx, fields.assignedUserId, id);
      await refreshSearchRows(trx, 'jobs.id', id);
      return { record: await readJob(trx, id), isNew: true };
    }

    // A geocoded pin is not compared, since an import may have improved it.
    const asked = {
      ...fields,
      ...(pin.pinSource === 'manual' && pin),
      ...(zone.timeZoneSource === 'manual' && { timeZone: zone.timeZone }),
    };
    const stored = await findJob(trx, id);
    if (!stored || !hasValues(stored, asked)) throw idTaken('job');
    return { record: stored, isNew: false };
  });

export const updateJob = (db: Db, id: string, input: JobInput) =>
  inTransaction(db, async (trx) => {
    const job = await lockJob(trx, id);
    requireCurrent('job', job.updatedAt, input.updatedAt);
    const fields = jobFields(input, job);
    await requireClient(trx, fields.clientId);
    // A job may stay with a deactivated server, but not be given to one.
    if (fields.assignedUserId !== job.assignedUserId) {
      await requireActiveAssignee(trx, fields.assignedUserId);
      await recordAssignment(trx, fields.assignedUserId, id);
    }
    const pin = await choosePin(trx, input, fields, job);
    const zone = chooseTimeZone(input, { ...fields, ...pin }, job);
    await saveJobFields(trx, job, { ...fields, ...pin, ...zone });
    await refreshSearchRows(trx, 'jobs.id', id);
    return readJob(trx, id);
  });

export const changeJobStatus = (db: Db, id: string, { status }: StatusChange) =>
  inTransaction(db, async (trx) => {
    const job = await lockJob(trx, id);
    // The service may have arrived after the coordinator's screen was drawn.
    if (job.status === 'served' && status === 'nonserved') {
      throw new HttpError(
        'conflict',
        'This job has been served. Reopen it before closing it as non-served.'
      );
    }
    if (job.status !== status) await saveJobStatus(trx, job, status);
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
    await saveJobStatus(trx, job, 'deleted');
  });
