import type { Insertable } from 'kysely';

import type { Db } from '../db';
import type { AttemptsTable } from '../db/tables';
import { movedTo, newRevision } from '../jobs/jobRow';
import type { Submission } from './submission';

const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.id, row]));

/** Locked in one order, so that two processes cannot wait on each other. */
async function lockJobs(trx: Db, ids: string[]) {
  const rows = await trx
    .selectFrom('jobs')
    .select([
      'id',
      'recipientName',
      'addressLine',
      'city',
      'state',
      'postcode',
      'lat',
      'lon',
      'assignedUserId',
      'status',
      'attemptCount',
      'updatedAt',
    ])
    .where('id', 'in', ids)
    .orderBy('id')
    .forUpdate()
    .execute();
  return byId(
    rows.map((row) => ({
      ...row,
      stored: row,
      assignees: new Set([row.assignedUserId]),
    }))
  );
}

/**
 * Reads all that a batch of attempts depends on, in a fixed few queries. The
 * intake changes it in memory, and `saveLedger` writes the difference.
 */
export async function openLedger(trx: Db, submissions: Submission[]) {
  const all = submissions.map(({ fields }) => fields);
  const jobs = await lockJobs(
    trx,
    all.map(({ jobId }) => jobId)
  );

  const reassigned = all.filter(
    ({ jobId, userId }) => jobs.get(jobId)?.assignedUserId !== userId
  );
  if (reassigned.length > 0) {
    const assignments = await trx
      .selectFrom('assignments')
      .selectAll()
      .where((eb) =>
        eb.or(reassigned.map(({ jobId, userId }) => eb.and({ jobId, userId })))
      )
      .execute();
    for (const { jobId, userId } of assignments) {
      jobs.get(jobId)?.assignees.add(userId);
    }
  }

  const attemptIds = all.map(({ id }) => id);
  const attempts = await trx
    .selectFrom('attempts')
    .select(['id', 'digest', 'record'])
    .where('id', 'in', attemptIds)
    .execute();

  const photoIds = all.flatMap((fields) => fields.photoIds);
  const photos =
    photoIds.length === 0
      ? []
      : await trx
          .selectFrom('photos')
          .select(['id', 'attemptId', 'jobId', 'userId'])
          .where('id', 'in', photoIds)
          .execute();

  const added: Insertable<AttemptsTable>[] = [];
  return { jobs, attempts: byId(attempts), photos: byId(photos), added };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
type LedgerJob = NonNullable<ReturnType<Ledger['jobs']['get']>>;

const gainOf = (job: LedgerJob) => job.attemptCount - job.stored.attemptCount;
const hasMoved = (job: LedgerJob) => job.status !== job.stored.status;

export async function saveLedger(trx: Db, { added, jobs }: Ledger) {
  if (added.length === 0) return;
  await trx.insertInto('attempts').values(added).execute();

  // Jobs that changed in the same way share one statement.
  const groups = new Map<string, [LedgerJob, ...LedgerJob[]]>();
  for (const job of jobs.values()) {
    if (gainOf(job) === 0) continue;
    const change = `${gainOf(job)} ${hasMoved(job) && job.status}`;
    groups.set(change, [job, ...(groups.get(change) ?? [])]);
  }
  for (const group of groups.values()) {
    const ids = group.map(({ id }) => id);
    const latest = group.reduce((a, b) => (a.updatedAt > b.updatedAt ? a : b));
    await trx
      .updateTable('jobs')
      .set((eb) => ({
        attemptCount: eb('attemptCount', '+', gainOf(latest)),
        ...(hasMoved(latest)
          ? movedTo(latest.status, latest.updatedAt)
          : { revision: newRevision() }),
      }))
      .where('id', 'in', ids)
      .execute();
  }
}
