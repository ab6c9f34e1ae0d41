import {
  type BulkChange,
  type BulkResult,
  type User,
  closesJob,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import { hasValues } from '../http/edits';
import { HttpError, notFound, renameFields } from '../http/errors';
import { decisionBy } from './events';
import { lockStoredJobs, recordAssignments } from './queries';
import type { StoredJob } from './rows';
import { type JobUpdate, saveJobs } from './saveJob';
import { type LiveJob, isLive, requireAssignable } from './service';
import { factsForStatus, isStatusDone, requireSeenStatus } from './status';

type Change = BulkChange['change'];

const NAMED_JOBS = 5;

/** Nobody sees each job of a selection, so a service must not be overruled unasked. */
function requireSeenService(job: LiveJob, { from }: Change) {
  if (from || !job.standingAttempts.some(closesJob)) return;
  throw new HttpError(
    'conflict',
    'This job has been served. Change its status on its own page.'
  );
}

/** Undefined if the job already is as asked. */
async function planUpdate(
  trx: Db,
  job: LiveJob,
  { status, from, reason, ...fields }: Change
): Promise<JobUpdate | undefined> {
  const edit = hasValues<LiveJob>(job, fields) ? undefined : { fields };
  if (!status || isStatusDone({ status, from }, job.status)) return edit;
  requireSeenService(job, { from });
  await requireSeenStatus(trx, job, from);
  const facts = factsForStatus(job, status);
  return { ...edit, facts, reason: reason?.trim() };
}

interface Refusal {
  index: number;
  job?: StoredJob;
  reason: string;
}

function nameOf({ job, index }: Refusal) {
  if (!job) return `number ${index + 1} of those chosen`;
  const { caseNumber, recipientName } = job;
  return caseNumber ? `${caseNumber} (${recipientName})` : recipientName;
}

function refuse(refusals: Refusal[]) {
  const { length } = refusals;
  const names = refusals.slice(0, NAMED_JOBS).map(nameOf);
  if (length > NAMED_JOBS) names.push(`and ${length - NAMED_JOBS} more`);
  const jobs = length === 1 ? '1 job' : `${length} jobs`;
  return new HttpError(
    'conflict',
    `Nothing was changed, because ${jobs} cannot take this change: ${names.join('; ')}.`,
    Object.fromEntries(refusals.map((it) => [`ids[${it.index}]`, it.reason]))
  );
}

async function planUpdates(trx: Db, { ids, change }: BulkChange) {
  const locked = await lockStoredJobs(trx, ids);
  const jobs = new Map(locked.map((job) => [job.id, job]));
  const updates: [StoredJob, JobUpdate][] = [];
  const refusals: Refusal[] = [];
  for (const [index, id] of ids.entries()) {
    if (ids.indexOf(id) < index) continue;
    const job = jobs.get(id);
    try {
      if (!isLive(job)) throw notFound('job');
      const update = await planUpdate(trx, job, change);
      if (update) updates.push([job, update]);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const reason = error.fields?.status ?? error.message;
      refusals.push({ index, job, reason });
    }
  }
  if (refusals.length > 0) throw refuse(refusals);
  return updates;
}

/** Changes all of the jobs, each as its own edit would, or none. */
export const changeJobs = (db: Db, caller: User, input: BulkChange) =>
  inTransaction(db, async (trx): Promise<BulkResult> => {
    const updates = await planUpdates(trx, input);
    const userId = input.change.assignedUserId;
    const movedIds = updates
      .filter(([job]) => job.assignedUserId !== userId)
      .map(([job]) => job.id);
    if (userId && movedIds.length > 0) {
      await renameFields(
        (name) => `change.${name}`,
        () => requireAssignable(trx, userId)
      );
      await recordAssignments(trx, userId, movedIds);
    }
    await saveJobs(trx, decisionBy(caller), updates);
    const changed = updates.length;
    return { changed, unchanged: new Set(input.ids).size - changed };
  });
