import {
  JOB_QUEUES,
  type JobQueue,
  type QueueCounts,
  type UserWithWorkload,
} from '@psf/core';

import { countAttemptsToReview } from '../attempts/review';
import { listLastCalls } from '../auth/queries';
import type { Db } from '../db';
import { countFiltered, countOpenByAssignee } from '../jobs/list';
import { countUnmatched } from '../unmatched/queries';
import { listUsers } from '../users/queries';

/** One at a time, so that uploads keep their connections to the database. */
export async function countQueues(db: Db): Promise<QueueCounts> {
  const counts = {} as Record<JobQueue, number>;
  for (const queue of JOB_QUEUES) {
    counts[queue] = await countFiltered(db, { queue });
  }
  return {
    ...counts,
    flaggedAttempts: await countAttemptsToReview(db),
    unmatched: await countUnmatched(db, 'waiting'),
  };
}

export async function listWorkloads(db: Db): Promise<UserWithWorkload[]> {
  const counts = await countOpenByAssignee(db);
  const lastCalls = await listLastCalls(db);
  return (await listUsers(db)).map((user) => {
    const { openJobs = 0, overdueJobs = 0 } =
      counts.find(({ assignedUserId }) => assignedUserId === user.id) ?? {};
    const at = lastCalls.find(({ id }) => id === user.id)?.lastCallAt;
    const lastCallAt = at ? new Date(at).toISOString() : null;
    return { ...user, openJobs, overdueJobs, lastCallAt };
  });
}
