import type { Job, JobListExtras, Page, User } from '@psf/core';

import { listRecentAttemptIds } from '../attempts/queries';
import type { Db } from '../db';
import { etagOfJson } from '../http/etag';
import { singlePage } from '../http/paging';
import { listAssignedJobs } from '../jobs/queries';
import { readRulesPage } from '../rules/service';

/** Everything that a phone polls for, so that one 304 says nothing is new. */
export async function readOwnList(
  db: Db,
  user: User
): Promise<Page<Job> & Required<JobListExtras>> {
  const [jobs, rules, recentAttemptIds] = await Promise.all([
    listAssignedJobs(db, user.id),
    readRulesPage(db),
    listRecentAttemptIds(db, user.id),
  ]);
  const rulesEtag = etagOfJson(rules);
  return { ...singlePage(jobs), user, rulesEtag, recentAttemptIds };
}
