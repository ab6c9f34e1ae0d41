import type { QueryCreator, Updateable } from 'kysely';

import type { Db } from '../db';
import { isPostgres } from '../db/portable';
import { type Slots, prepared } from '../db/prepared';
import type { JobsTable, Tables } from '../db/tables';
import { type StoredJob, toColumns } from './rows';

type Changes = Updateable<JobsTable> & { seq: number };

/** What can change in the office's list without an edit of the job. */
const LISTED_PROGRESS = ['attemptCount', 'status', 'mailingDueDate'] as const;

const inJobs = (db: QueryCreator<Tables>, { seq, ...rest }: Slots<Changes>) =>
  db.updateTable('jobs').set(rest).where('seq', '=', seq);

const inList = (db: Db, changes: Slots<Changes>) =>
  db
    .updateTable('jobList')
    .set(Object.fromEntries(LISTED_PROGRESS.map((it) => [it, changes[it]])))
    .where('seq', '=', changes.seq);

const updateInJobs = prepared(inJobs);
const updateInList = prepared(inList);
const updateInBoth = prepared((db, changes: Slots<Changes>) =>
  inJobs(
    db.with('listed', () => inList(db, changes)) as QueryCreator<Tables>,
    changes
  )
);

/** Call it through `saveJob`, which keeps the rest of the job in step. */
export async function updateJobRow(
  trx: Db,
  job: StoredJob,
  fields: Partial<StoredJob>
) {
  const changes = { seq: job.seq, ...toColumns(fields, job) };
  if (!LISTED_PROGRESS.some((column) => column in changes)) {
    await updateInJobs(trx, changes);
  } else if (isPostgres(trx)) {
    // It takes both at once, which spares each upload a round trip.
    await updateInBoth(trx, changes);
  } else {
    await updateInJobs(trx, changes);
    await updateInList(trx, changes);
  }
}
