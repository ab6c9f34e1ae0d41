import { type JobProgress, statusAfterAttempt } from '@psf/core';

import { type Db, inTransaction } from '../db';
import { batched } from '../db/batched';
import { HttpError, idTaken, notFound } from '../http/errors';
import { neverAssigned } from '../jobs/assigned';
import { type Ledger, openLedger, saveLedger } from './ledger';
import {
  type Arrival,
  type Submission,
  recordOf,
  submissionOf,
} from './submission';

export interface Receipt {
  /** The `Attempt`, as JSON. */
  record: string;
  job: JobProgress;
  isNew: boolean;
}

function photoNotHeld(ledger: Ledger, { fields }: Submission) {
  const index = fields.photoIds.findIndex((id) => {
    const photo = ledger.photos.get(id);
    return (
      photo?.attemptId !== fields.id ||
      photo.userId !== fields.userId ||
      (photo.jobId ?? fields.jobId) !== fields.jobId
    );
  });
  if (index < 0) return null;
  const fault = `Photo ${fields.photoIds[index]} was not uploaded for this attempt.`;
  return new HttpError('photoNotHeld', fault, {
    [`photoIds[${index}]`]: fault,
  });
}

/** Evidence is taken whatever the job's state, the rules or the clock say now. */
function admit(ledger: Ledger, submission: Submission): Receipt | HttpError {
  const { fields, digest } = submission;
  const earlier = ledger.attempts.get(fields.id);
  if (earlier && earlier.digest !== digest) return idTaken('attempt');
  const job = ledger.jobs.get(fields.jobId);
  if (!job) return notFound('job');

  let record = earlier?.record;
  let status = job.status === 'deleted' ? 'cancelled' : job.status;
  if (!record) {
    if (!job.assignees.has(fields.userId)) return neverAssigned();
    const refusal = photoNotHeld(ledger, submission);
    if (refusal) return refusal;

    record = JSON.stringify(recordOf(submission, job));
    const { id, jobId, userId } = fields;
    const attemptedAt = Date.parse(fields.attemptedAt);
    const row = { id, jobId, userId, attemptedAt, digest, record };
    ledger.attempts.set(id, row);
    ledger.added.push(row);
    status = statusAfterAttempt(status, fields.outcome);
    job.version += job.status === status ? 1 : 2;
    job.status = status;
    job.attemptCount += 1;
  }
  return {
    record,
    job: { status, attemptCount: job.attemptCount, version: job.version },
    isNew: !earlier,
  };
}

/**
 * Gives the function that stores an attempt. Attempts that arrive together
 * share one transaction, and each resolves only after its commit.
 */
export function attemptIntake(db: Db) {
  const store = batched<Submission, Receipt>((submissions) =>
    inTransaction(db, async (trx) => {
      const ledger = await openLedger(trx, submissions);
      const receipts = submissions.map((each) => admit(ledger, each));
      await saveLedger(trx, ledger);
      return receipts;
    })
  );
  return async (arrival: Arrival) => store(submissionOf(arrival));
}
