import type { FastifyBaseLogger } from 'fastify';

import type { Job, JobListExtras, Page, User } from '@psf/core';

import { listRecentAttemptIds } from '../attempts/queries';
import type { Db } from '../db';
import { etagOfJson } from '../http/etag';
import { singlePage } from '../http/paging';
import { listAssignedRows } from '../jobs/queries';
import { toJobs } from '../jobs/rows';
import { refreshAwaitedProofs } from '../proofs/awaited';
import { listAwaitedProofs } from '../proofs/queries';
import { readRulesPage } from '../rules/service';

/** A list must be given even when nothing can be written, as on a full disk. */
export const refreshProofs = (db: Db, log: FastifyBaseLogger) =>
  refreshAwaitedProofs(db).catch((error) => log.error(error));

/** Everything that a phone polls for, so that one 304 says nothing is new. */
export async function readOwnList(
  db: Db,
  user: User,
  log: FastifyBaseLogger
): Promise<Page<Job> & Required<JobListExtras>> {
  const [rows, rules, recentAttemptIds, awaitedProofs] = await Promise.all([
    listAssignedRows(db, user.id),
    readRulesPage(db),
    listRecentAttemptIds(db, user.id),
    refreshProofs(db, log).then(() => listAwaitedProofs(db, user.id)),
  ]);
  const jobs = toJobs(rows, rules.items);
  const rulesEtag = etagOfJson(rules);
  return {
    ...singlePage(jobs),
    user,
    rulesEtag,
    recentAttemptIds,
    awaitedProofs,
  };
}
