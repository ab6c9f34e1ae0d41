import {
  type Job,
  type JobFilter,
  type JobQueue,
  type JobStatus,
  stampInZone,
} from '@psf/core';

import { urgencyOf } from '@/lib/jobs/jobText';
import { findJobs, soonestDueFirst } from '@/lib/jobs/listing';

/** What a URL may hold. */
export type ListParams = Omit<JobFilter, 'q'>;

/** The server filter's choice for jobs that have none. */
export const NO_SERVER = 'unassigned';

const OPEN_QUEUES: JobQueue[] = ['overdue', 'unassigned', 'unattempted'];

export const isOpenQueue = (queue: JobQueue | undefined) =>
  queue !== undefined && OPEN_QUEUES.includes(queue);

/** The status of every job in the list, if they all have one. */
export const statusOfList = ({
  status,
  queue,
}: JobFilter): JobStatus | undefined => (isOpenQueue(queue) ? 'open' : status);

export const NO_FILTERS = {
  status: undefined,
  clientId: undefined,
  assignedUserId: undefined,
} satisfies ListParams;

/** Whether anything but the queue leaves jobs out. */
export const isNarrowed = (filter: JobFilter) =>
  Boolean(
    filter.status ?? filter.clientId ?? filter.assignedUserId ?? filter.q
  );

/** The same for two lists that hold the same jobs, in whatever order. */
export const keyOfJobs = (filter: JobFilter) =>
  [
    filter.queue,
    filter.status,
    filter.clientId,
    filter.assignedUserId,
    filter.q,
  ].join();

export const keyOfList = (filter: JobFilter) =>
  [filter.sort, keyOfJobs(filter)].join();

export const chosenServerOf = ({ queue, assignedUserId }: JobFilter) =>
  assignedUserId ?? (queue === 'unassigned' ? NO_SERVER : undefined);

/** Unassigned jobs are a queue, which the server filter enters and leaves. */
export function paramsForServer(
  { queue }: JobFilter,
  choice: string | undefined
): ListParams {
  if (choice === NO_SERVER) {
    return { queue: NO_SERVER, assignedUserId: undefined, status: undefined };
  }
  return {
    queue: queue === 'unassigned' ? undefined : queue,
    assignedUserId: choice,
  };
}

/** A device cannot tell which of its jobs are flagged, or wait for a proof. */
function isInQueue(job: Job, queue: JobQueue | undefined) {
  if (queue === 'mailing') return job.mailingDueDate !== null;
  if (queue === 'unattempted') return job.attemptCount === 0;
  if (queue !== 'overdue') return queue === undefined;
  const today = stampInZone(Date.now(), job.zoneOffsets).slice(0, 10);
  return urgencyOf(job, today) === 'overdue';
}

/** Stands in for the office's list while the backend cannot be reached. */
export function ownJobsIn(jobs: readonly Job[], filter: JobFilter) {
  const { queue, clientId, assignedUserId, q = '' } = filter;
  const status = statusOfList(filter);
  const passing = jobs.filter(
    (job) =>
      isInQueue(job, queue) &&
      job.status === (status ?? job.status) &&
      job.clientId === (clientId ?? job.clientId) &&
      job.assignedUserId === (assignedUserId ?? job.assignedUserId)
  );
  return findJobs(soonestDueFirst(passing), 'all', q);
}
