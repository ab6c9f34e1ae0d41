import { type Job, keyMatcher, searchKey } from '@psf/core';

export const JOB_FILTERS = ['open', 'served', 'nonserved', 'all'] as const;
export type JobFilter = (typeof JOB_FILTERS)[number];

const keys = new WeakMap<Job, string>();

// Made on the first search, so that launch does not pay for it.
function keyOf(job: Job) {
  let key = keys.get(job);
  if (key === undefined) {
    key = `${searchKey(job.recipientName)} ${searchKey(job.caseNumber)}`;
    keys.set(job, key);
  }
  return key;
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Open jobs come first, so that last month's closed ones never bury them. */
export const soonestDueFirst = <Listed extends Job>(jobs: readonly Listed[]) =>
  [...jobs].sort(
    (a, b) =>
      Number(b.status === 'open') - Number(a.status === 'open') ||
      compare(a.dueDate, b.dueDate) ||
      compare(a.caseNumber, b.caseNumber)
  );

export function findJobs<Listed extends Job>(
  jobs: readonly Listed[],
  filter: JobFilter,
  query: string
) {
  const matches = keyMatcher(query);
  return jobs.filter(
    (job) =>
      (filter === 'all' || job.status === filter) &&
      (query === '' || matches(keyOf(job)))
  );
}
