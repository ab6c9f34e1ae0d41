import { randomUUID } from 'node:crypto';

import {
  type AddressFields,
  type Job,
  type JobInput,
  type User,
  mainAddressOf,
} from '@psf/core';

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
import { addJobs } from './addJobs';
import { decisionBy } from './events';
import { jobFields } from './input';
import {
  findJob,
  findStoredJob,
  lockStoredJobs,
  recordAssignments,
} from './queries';
import type { JobFields, StoredJob } from './rows';
import { mayReadJob, saveJob } from './saveJob';

export { listJobs } from './list';

export async function readJob(db: Db, id: string) {
  const job = await findJob(db, id);
  if (!job) throw notFound('job');
  return job;
}

export type LiveJob = StoredJob & Pick<Job, 'status'>;

export const isLive = (job?: StoredJob): job is LiveJob =>
  job !== undefined && job.status !== 'deleted';

export async function lockJob(trx: Db, id: string) {
  const [job] = await lockStoredJobs(trx, [id]);
  if (!isLive(job)) throw notFound('job');
  return job;
}

/** A job's history is for its present assignee and for coordinators. */
export function requireReaderOf(job: StoredJob, caller: User) {
  if (!mayReadJob(caller, job)) {
    throw new HttpError('forbidden', 'This job is not assigned to you.');
  }
}

export async function requireJobReader(db: Db, caller: User, jobId: string) {
  const job = await findStoredJob(db, jobId);
  if (!isLive(job)) throw notFound('job');
  requireReaderOf(job, caller);
}

/** By `fields.jobId` a phone knows to send the attempt for review. */
const jobRefusal = (code: ErrorCode, message: string) =>
  new HttpError(code, message, { jobId: message });

export const noSuchJob = () => jobRefusal('notFound', 'No such job.');

export const neverAssigned = () =>
  jobRefusal('forbidden', 'This job was never assigned to you.');

export async function requireAssignable(db: Db, userId: string) {
  const user = await findUser(db, userId);
  if (!user) throw invalid({ assignedUserId: 'No such user' });
  if (!user.active) {
    throw invalid({ assignedUserId: 'This user is deactivated' });
  }
}

/** A job may stay with a deactivated server, but not be given to one. */
async function requireReferences(db: Db, fields: JobFields, old?: JobFields) {
  await requireClient(db, fields.clientId);
  const userId = fields.assignedUserId;
  if (userId === null || userId === old?.assignedUserId) return;
  await requireAssignable(db, userId);
}

/** What the caller chose of an address. An import may since have improved a pin. */
function chosenParts(address: AddressFields) {
  const { lat, lon, pinSource, timeZone, timeZoneSource } = address;
  return {
    ...mainAddressOf(address),
    lat: pinSource === 'manual' && lat,
    lon: pinSource === 'manual' && lon,
    pinSource: pinSource === 'manual',
    timeZone: timeZoneSource === 'manual' && timeZone,
  };
}

function isRetry(stored: StoredJob | undefined, asked: JobFields) {
  const chosen = (job: JobFields) => ({
    ...job,
    ...chosenParts(job),
    otherAddresses: job.otherAddresses.map(chosenParts),
  });
  if (!isLive(stored)) return false;
  return hasValues(chosen(stored), chosen(asked));
}

/** Here and in the other services, only the demo's history gives an `at`. */
export const createJob = (db: Db, caller: User, input: JobInput, at?: Date) =>
  inTransaction(db, async (trx): Promise<Created<Job>> => {
    const { id = randomUUID() } = input;
    const fields = await jobFields(trx, input);
    await requireReferences(trx, fields);
    const by = decisionBy(caller, at);
    const isNew = (await addJobs(trx, by, [{ id, fields }])) === 1;
    if (!isNew && !isRetry(await findStoredJob(trx, id), fields)) {
      throw idTaken('job');
    }
    return { record: await readJob(trx, id), isNew };
  });

export const updateJob = (
  db: Db,
  caller: User,
  id: string,
  input: JobInput,
  at?: Date
) =>
  inTransaction(db, async (trx) => {
    const job = await lockJob(trx, id);
    requireCurrent('job', job.updatedAt, input.updatedAt);
    const fields = await jobFields(trx, input, job);
    if (!hasValues<JobFields>(job, fields)) {
      await requireReferences(trx, fields, job);
      await recordAssignments(trx, fields.assignedUserId, [id]);
      await saveJob(trx, job, decisionBy(caller, at), { fields });
    }
    return readJob(trx, id);
  });

export const deleteJob = (db: Db, caller: User, id: string) =>
  inTransaction(db, async (trx) => {
    const job = await lockJob(trx, id);
    if (job.hasAttempts) {
      throw new HttpError(
        'conflict',
        'A job with attempts cannot be deleted. Cancel it instead.'
      );
    }
    await saveJob(trx, job, decisionBy(caller), {
      facts: { decision: 'cancelled' },
      isDeletion: true,
    });
  });
