import { type Attempt, isService, progressOf } from '@psf/core';

import { type Db, inTransaction } from '../db';
import { lockJobsWithoutStanding } from '../jobs/queries';
import type { StoredJob } from '../jobs/rows';
import { updateJobRow } from '../jobs/updateRow';
import { listAttemptsOfJobs } from './queries';
import { summarize } from './standing';

const JOBS_PER_TRANSACTION = 500;

/**
 * Changes no status. A service is set aside if the job was reopened after it, as
 * its status shows, or a later service that found it open. `attempts` are in the
 * order of their arrival.
 */
function filledIn(job: StoredJob, attempts: Attempt[]) {
  const isReopened = job.status === 'open' || job.status === 'nonserved';
  const firstStanding = isReopened
    ? attempts.length
    : attempts.findLastIndex(
        (it) => isService(it) && !it.flags.includes('jobClosed')
      );
  const standingAttempts = attempts.map((attempt, index) => ({
    ...summarize(attempt, job),
    ...(index < firstStanding && isService(attempt) && { isSetAside: true }),
  }));
  const { visits, isServiceSetAside } = progressOf({
    ...job,
    standingAttempts,
  });
  return {
    standingAttempts,
    visits,
    isServiceSetAside,
    version: job.version + 1,
  };
}

/** Gives the jobs of 1.3.0 and earlier their visits. If stopped, it resumes next time. */
export async function fillStandingAttempts(db: Db) {
  let lastSeq: number | undefined = 0;
  while (lastSeq !== undefined) {
    const after: number = lastSeq;
    lastSeq = await inTransaction(db, async (trx) => {
      const jobs = await lockJobsWithoutStanding(
        trx,
        after,
        JOBS_PER_TRANSACTION
      );
      if (jobs.length === 0) return undefined;
      const attempts = await listAttemptsOfJobs(
        trx,
        jobs.map(({ id }) => id)
      );
      for (const job of jobs) {
        const own = attempts.filter(({ jobId }) => jobId === job.id);
        await updateJobRow(trx, job, filledIn(job, own));
      }
      return jobs.at(-1)?.seq;
    });
  }
}
