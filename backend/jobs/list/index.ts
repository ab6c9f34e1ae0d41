// The office's list of jobs.
import {
  type Job,
  type JobFilter,
  type JobIds,
  type JobTotal,
  LIMITS,
  type Page,
} from '@psf/core';

import type { Db } from '../../db';
import { hasSeqIn } from '../../db/portable';
import { PAGE_SIZE, toPage } from '../../http/paging';
import { listRules } from '../../rules/queries';
import { selectJobs } from '../queries';
import { toJobs } from '../rows';
import { cursorOf, orderOf, readCursor } from './order';
import { selectJobsBy } from './selection';

export { countFiltered, countOpenByAssignee } from './filters';
export { selectJobsBy };

/** Reads a row for each of `jobs`, in their order. */
export async function readInOrder<Row extends { seq: number }>(
  jobs: { seq: number }[],
  read: (seqs: number[]) => Promise<Row[]>
) {
  const seqs = jobs.map(({ seq }) => seq);
  const rows = new Map((await read(seqs)).map((row) => [row.seq, row]));
  return seqs.flatMap((seq) => rows.get(seq) ?? []);
}

export async function listJobs(
  db: Db,
  { cursor, ...filter }: JobFilter & { cursor?: string }
): Promise<Page<Job> & JobTotal> {
  const order = orderOf(filter);
  const after = cursor === undefined ? undefined : readCursor(order, cursor);
  const { readPlaces, ...total } = await selectJobsBy(
    db,
    filter,
    LIMITS.countedMatches
  );
  const { items, nextCursor } = toPage(
    await readPlaces(PAGE_SIZE + 1, after),
    (last) => cursorOf(order, last)
  );
  const rows = await readInOrder(items, (seqs) =>
    selectJobs(db).select('seq').where(hasSeqIn(db, seqs)).execute()
  );
  const jobs = toJobs(
    rows.map(({ seq, ...row }) => row),
    await listRules(db)
  );
  return { items: jobs, nextCursor, ...total };
}

export async function listJobIds(db: Db, filter: JobFilter): Promise<JobIds> {
  const { readPlaces, ...total } = await selectJobsBy(
    db,
    filter,
    LIMITS.countedMatches
  );
  const rows = await readInOrder(
    await readPlaces(LIMITS.jobsPerBulkChange),
    (seqs) =>
      db
        .selectFrom('jobs')
        .select(['seq', 'id'])
        .where(hasSeqIn(db, seqs))
        .execute()
  );
  return { ids: rows.map(({ id }) => id), ...total };
}
