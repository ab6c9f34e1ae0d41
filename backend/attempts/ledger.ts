import type { Insertable } from 'kysely';

import type { Db } from '../db';
import { isOneOf } from '../db/portable';
import { prepared } from '../db/prepared';
import type { AttemptsTable } from '../db/tables';
import { changeJobStatus, newRevision } from '../jobs/jobRow';
import type { Submission } from './submission';

const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.id, row]));

const byIds = prepared<{ ids: string[] }>();

/** Locked in one order, so that two processes cannot wait on each other. */
const lockJobs = byIds((db, slot) =>
  db
    .selectFrom('jobs')
    .select([
      'seq',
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
      'version',
      'updatedAt',
      'searchText',
    ])
    .where(isOneOf(db, 'id', slot('ids')))
    .orderBy('id')
    .forUpdate()
);

const findAttempts = byIds((db, slot) =>
  db
    .selectFrom('attempts')
    .select(['id', 'digest', 'record'])
    .where(isOneOf(db, 'id', slot('ids')))
);

const findPhotos = byIds((db, slot) =>
  db
    .selectFrom('photos')
    .select(['id', 'attemptId', 'jobId', 'userId'])
    .where(isOneOf(db, 'id', slot('ids')))
);

const countAttempts = prepared<{
  seqs: number[];
  gain: number;
  revision: number;
}>()((db, slot) =>
  db
    .updateTable('jobs')
    .set((eb) => ({
      attemptCount: eb('attemptCount', '+', slot('gain')),
      version: eb('version', '+', slot('gain')),
      revision: slot('revision'),
    }))
    .where(isOneOf(db, 'seq', slot('seqs')))
);

/**
 * Reads all that a batch of attempts depends on, in a fixed few queries. The
 * intake changes it in memory, and `saveLedger` writes the difference.
 */
export async function openLedger(trx: Db, submissions: Submission[]) {
  const all = submissions.map(({ fields }) => fields);
  const locked = await lockJobs(trx, { ids: all.map(({ jobId }) => jobId) });
  const jobs = byId(
    locked.map((stored) =>
      Object.assign(
        { stored, assignees: new Set([stored.assignedUserId]) },
        stored
      )
    )
  );

  const reassigned = all.filter(
    ({ jobId, userId }) => !jobs.get(jobId)?.assignees.has(userId)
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

  const attempts = await findAttempts(trx, { ids: all.map(({ id }) => id) });
  const ids = all.flatMap(({ photoIds }) => photoIds);
  const photos = ids.length === 0 ? [] : await findPhotos(trx, { ids });

  const added: Insertable<AttemptsTable>[] = [];
  return { jobs, attempts: byId(attempts), photos: byId(photos), added };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;

export async function saveLedger(trx: Db, { added, jobs }: Ledger) {
  if (added.length === 0) return;
  await trx.insertInto('attempts').values(added).execute();

  // Jobs that gained as many attempts share one statement.
  const seqsByGain = new Map<number, number[]>();
  for (const { seq, status, attemptCount, stored } of jobs.values()) {
    if (status !== stored.status) await changeJobStatus(trx, stored, status);
    const gain = attemptCount - stored.attemptCount;
    if (gain > 0) seqsByGain.set(gain, [seq, ...(seqsByGain.get(gain) ?? [])]);
  }
  for (const [gain, seqs] of seqsByGain) {
    await countAttempts(trx, { seqs, gain, revision: newRevision() });
  }
}
