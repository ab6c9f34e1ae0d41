import { applyAmendments, earliestFirst } from '@psf/core';

import { listAttemptsOfJobs } from '../attempts/queries';
import type { Db } from '../db';
import type { StoredJob } from '../jobs/rows';
import { listMailingsOfJobs } from '../mailings/queries';
import type { JobRecord } from './facts';
import { type StoredProof, listProofsOfJobs } from './queries';

/** Reads what the proofs of these jobs are made from, and gives it for any one of them. */
export async function loadJobRecords(db: Db, jobs: StoredJob[]) {
  const ids = jobs.map(({ id }) => id);
  const attempts = (await listAttemptsOfJobs(db, ids))
    .map(applyAmendments)
    .filter(({ isVoid }) => !isVoid)
    .sort(earliestFirst);
  const mailings = (await listMailingsOfJobs(db, ids)).filter(
    (it) => !it.voiding
  );
  const signed = await listProofsOfJobs(db, ids);

  return (job: StoredJob): { record: JobRecord; signed: StoredProof[] } => {
    const isOnJob = ({ jobId }: { jobId: string }) => jobId === job.id;
    return {
      record: {
        job,
        attempts: attempts.filter(isOnJob),
        mailings: mailings.filter(isOnJob),
      },
      signed: signed.filter(isOnJob),
    };
  };
}

export const loadJobRecord = async (db: Db, job: StoredJob) =>
  (await loadJobRecords(db, [job]))(job);
