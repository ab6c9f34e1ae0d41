import {
  type Job,
  type SearchTexts,
  searchJobs,
  searchTextsOf,
} from '@psf/core';

export const JOB_FILTERS = ['open', 'served', 'nonserved', 'all'] as const;
export type JobFilter = (typeof JOB_FILTERS)[number];

const JOBS_PER_STEP = 100;
const STEP_INTERVAL_MS = 50;

const searchTexts = new WeakMap<Job, SearchTexts>();

function cachedSearchTexts(job: Job) {
  let texts = searchTexts.get(job);
  if (!texts) {
    texts = searchTextsOf(job);
    searchTexts.set(job, texts);
  }
  return texts;
}

/**
 * Makes the jobs' search texts a few at a time, so that neither the launch nor
 * the first keystroke has to wait for them. Returns a function that stops it.
 */
export function prepareSearch(jobs: readonly Job[]) {
  const remaining = [...jobs];
  const timer = setInterval(() => {
    remaining.splice(0, JOBS_PER_STEP).forEach(cachedSearchTexts);
    if (remaining.length === 0) clearInterval(timer);
  }, STEP_INTERVAL_MS);
  return () => clearInterval(timer);
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

const workRank = ({ status, mailingDueDate }: Job) =>
  status === 'open' ? 0 : mailingDueDate ? 1 : 2;

const nextDateOf = (job: Job) => job.mailingDueDate ?? job.dueDate;

/**
 * Open jobs come first, and then those that wait for a mailing, so that last
 * month's closed ones never bury them.
 */
export const soonestDueFirst = <Listed extends Job>(jobs: readonly Listed[]) =>
  [...jobs].sort(
    (a, b) =>
      workRank(a) - workRank(b) ||
      compare(nextDateOf(a), nextDateOf(b)) ||
      compare(a.caseNumber, b.caseNumber)
  );

export function findJobs<Listed extends Job>(
  jobs: readonly Listed[],
  filter: JobFilter,
  query: string
) {
  const listed = jobs.filter(
    (job) => filter === 'all' || job.status === filter
  );
  return searchJobs(listed, query, cachedSearchTexts);
}

/** The office's rows, with any that a refresh has since brought to this phone. */
export function withNewerCopies(rows: readonly Job[], stored: readonly Job[]) {
  const copies = new Map(stored.map((job) => [job.id, job]));
  return rows.map((row) => {
    const copy = copies.get(row.id);
    return copy && copy.version > row.version ? copy : row;
  });
}
