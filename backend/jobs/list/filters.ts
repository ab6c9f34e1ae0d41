// Narrows the jobList table by a queue, a status, a client and a server.
import { type Expression, type SqlBool, sql } from 'kysely';

import type { JobFilter, JobQueue } from '@psf/core';

import type { Db } from '../../db';
import type { JobListTable } from '../../db/listTable';
import { COUNT, isPostgres } from '../../db/portable';

/** Null stands for the table itself, which is in the order of `seq`. */
export type ListIndex =
  | `jobListBy${'Status' | 'StatusAndDueDate' | 'DueDate' | 'ClientId' | 'Assignee'}`
  | `jobListBy${'Case' | 'Recipient' | 'Client' | 'Server' | 'Attempts'}`
  | `jobListAwaiting${'Mailing' | 'Proof'}`
  | null;

/** SQLite keeps no statistics, so it is told which index to read. */
export function fromList(db: Db, index: ListIndex) {
  const hint = index ? sql`indexed by ${sql.id(index)}` : sql`not indexed`;
  const table = sql<JobListTable>`(
    select * from "jobList" ${isPostgres(db) ? sql`` : hint})`;
  return db.selectFrom(table.as('list'));
}

const isPastDue = () => sql<SqlBool>`"overdueAt" <= ${Date.now()}`;

/** Besides being open, for the first three. */
const QUEUE_CONDITIONS: Record<JobQueue, () => Expression<SqlBool>> = {
  overdue: isPastDue,
  unassigned: () => sql`"assignedUserId" is null`,
  unattempted: () => sql`"attemptCount" = 0`,
  flagged: () => sql`seq in (
    select "reviewJobSeq" from attempts where "reviewJobSeq" is not null)`,
  mailing: () => sql`"mailingDueDate" is not null`,
  proof: () => sql`"awaitsProof" = 1`,
};

const OPEN_QUEUES: JobQueue[] = ['overdue', 'unassigned', 'unattempted'];

export const isOfOpenJobs = ({ status, queue }: JobFilter) =>
  status === 'open' || (queue !== undefined && OPEN_QUEUES.includes(queue));

export const hasOnlyStatus = ({ queue, clientId, assignedUserId }: JobFilter) =>
  !queue && !clientId && !assignedUserId;

/** The index that leaves fewest jobs to look at, in most offices. */
export function indexOfFilter(filter: JobFilter): ListIndex {
  const { queue, status, clientId, assignedUserId } = filter;
  if (queue === 'mailing') return 'jobListAwaitingMailing';
  if (queue === 'proof') return 'jobListAwaitingProof';
  if (isOfOpenJobs(filter)) return 'jobListByStatus';
  if (queue === 'flagged') return null;
  if (assignedUserId) return 'jobListByAssignee';
  if (clientId) return 'jobListByClientId';
  return status ? 'jobListByStatus' : null;
}

/** The jobs that pass every filter but the search. */
export function selectFiltered(
  db: Db,
  filter: JobFilter,
  index = indexOfFilter(filter)
) {
  const { queue, status, clientId, assignedUserId } = filter;
  let jobs = fromList(db, index).where((eb) =>
    eb.and({ status, clientId, assignedUserId })
  );
  if (!queue) return jobs;
  if (OPEN_QUEUES.includes(queue)) jobs = jobs.where('status', '=', 'open');
  return jobs.where(QUEUE_CONDITIONS[queue]());
}

export async function countFiltered(db: Db, filter: JobFilter) {
  const total = COUNT.as('total');
  // With no condition at all, SQLite counts without reading a row.
  const count =
    hasOnlyStatus(filter) && !filter.status
      ? db.selectFrom('jobList').select(total)
      : selectFiltered(db, filter).select(total);
  return (await count.executeTakeFirstOrThrow()).total;
}

export const countOpenByAssignee = (db: Db) =>
  selectFiltered(db, { status: 'open' })
    .select([
      'assignedUserId',
      COUNT.as('openJobs'),
      sql<number>`cast(count(*) filter (where ${isPastDue()}) as integer)`.as(
        'overdueJobs'
      ),
    ])
    .groupBy('assignedUserId')
    .execute();
