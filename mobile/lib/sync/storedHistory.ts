import {
  type Attempt,
  type AttemptReceipt,
  type Job,
  applyAmendments,
} from '@psf/core';

import { isNewTo, jobIdOf, withNewestCopies } from '@/lib/api/attemptCopies';
import type { ListWithEtag } from '@/lib/api/types';

export interface StoredHistory extends ListWithEtag<Attempt> {
  /** The version of each job that it is up to. Null if 1.3.0 or earlier stored it. */
  jobVersions: Record<string, number> | null;
}

/** Those of a list and of later receipts that are on this job now. */
export const attemptsOn = (
  jobId: string,
  listed: readonly Attempt[],
  receipts: readonly Attempt[] = []
) => withNewestCopies(listed, receipts).filter((it) => jobIdOf(it) === jobId);

/**
 * Each upload raises its job's version by one. This is the last version that is
 * not among `sentVersions`, and which may therefore have been an amendment.
 */
export function lastOtherChange(
  { version }: Job,
  sentVersions: readonly (number | undefined)[]
) {
  let last = version;
  while (sentVersions.includes(last)) last -= 1;
  return last;
}

/** The receipts on a job that nothing can have made stale. */
export function currentReceipts(job: Job, receipts: readonly AttemptReceipt[]) {
  const onJob = receipts.filter((it) => jobIdOf(it) === job.id);
  const sinceVersion = lastOtherChange(
    job,
    onJob.map((it) => it.job.version)
  );
  const current = onJob.filter((it) => it.job.version > sinceVersion);
  return { sinceVersion, current };
}

/** One job's stored attempts, with those that this phone has sent since. */
export function historyOf(
  job: Job,
  { items, jobVersions }: StoredHistory,
  receipts: readonly AttemptReceipt[]
) {
  const news = receipts.filter(
    (it) => jobIdOf(it) === job.id && isNewTo(items, it)
  );
  if (!jobVersions) {
    const attempts = attemptsOn(job.id, items, news);
    const standing = attempts.filter((it) => !applyAmendments(it).isVoid);
    return { attempts, isComplete: standing.length === job.attemptCount };
  }
  const listedVersion = jobVersions[job.id] ?? -1;
  const { sinceVersion, current } = currentReceipts(
    job,
    news.filter((it) => it.job.version > listedVersion)
  );
  const attempts = attemptsOn(job.id, items, current);
  const hasNone = !job.hasAttempts && job.attemptCount + attempts.length === 0;
  return { attempts, isComplete: sinceVersion === listedVersion || hasNone };
}

/** Whether a job has changed in a way that no receipt accounts for. */
export function isBehind(
  history: StoredHistory,
  jobs: readonly Job[],
  receipts: readonly AttemptReceipt[]
) {
  const { jobVersions } = history;
  return (
    !jobVersions ||
    jobs.some(
      (job) =>
        jobVersions[job.id] !== job.version &&
        !historyOf(job, history, receipts).isComplete
    )
  );
}

/** The history with an amendment that was made on this phone. */
export function withAmended(
  history: StoredHistory,
  { job, ...attempt }: AttemptReceipt
): StoredHistory {
  const { items, jobVersions } = history;
  const jobId = jobIdOf(attempt);
  const listedVersion = jobVersions?.[jobId];
  const belongs =
    listedVersion !== undefined || items.some(({ id }) => id === attempt.id);
  if (!belongs || !isNewTo(items, attempt)) return history;
  const isOnlyChange = listedVersion === job.version - 1;
  return {
    items: [...withNewestCopies(items, [attempt])],
    etag: null,
    jobVersions: isOnlyChange
      ? { ...jobVersions, [jobId]: job.version }
      : jobVersions,
  };
}
