// The office's list of jobs, in pages, and narrowed by a status or a search.
import { type ExpressionBuilder, sql } from 'kysely';

import {
  JOB_STATUSES,
  type Job,
  type JobStatus,
  type Page,
  parseQuery,
} from '@psf/core';

import type { Db } from '../db';
import type { JobSearchTable, Tables } from '../db/tables';
import { PAGE_SIZE, toPage } from '../http/paging';
import { selectJobs, toJob } from './queries';
import { choosePrefilters } from './searchPrefilter';

interface JobFilter {
  status?: JobStatus;
  q?: string;
  cursor?: string;
}

/** The last job of a page, and whether its case number was an exact match. */
export const JOB_CURSOR = /^\d{1,9}_\d{4}-\d\d-\d\d(_exact)?$/;

/** Open jobs come soonest due first, and any other list newest first. */
function selectPage(
  db: Db,
  table: 'jobs' | 'jobSearch',
  status?: JobStatus,
  cursor?: string
) {
  const [seq, dueDate] = cursor?.split('_') ?? [];
  const jobs = db
    .selectFrom(table)
    .select(['seq', 'dueDate'])
    .where('status', status ? '=' : '!=', status ?? 'deleted')
    .limit(PAGE_SIZE + 1);
  const isOpen = status === 'open';
  const ordered = isOpen
    ? jobs.orderBy('dueDate').orderBy('seq')
    : jobs.orderBy('seq', 'desc');
  const isAfterCursor = isOpen
    ? sql<boolean>`("dueDate", seq) > (${dueDate}, ${Number(seq)})`
    : sql<boolean>`seq < ${Number(seq)}`;
  return cursor ? ordered.where(isAfterCursor) : ordered;
}

const hasAnyOf = (
  eb: ExpressionBuilder<Tables, 'jobSearch'>,
  substrings: { of: keyof JobSearchTable; substring: string }[]
) =>
  eb.or(
    substrings.map(({ of, substring }) => eb(of, 'like', `%${substring}%`))
  );

/** Finds a page of the exact case numbers, and one of the jobs that follow them. */
async function findPage(db: Db, { status, cursor, q = '' }: JobFilter) {
  const query = parseQuery(q);
  if (query.conditions.length === 0) {
    const all = await selectPage(db, 'jobs', status, cursor).execute();
    return { exact: [], others: all };
  }
  const conditions = [
    ...(await choosePrefilters(db, query.conditions)),
    ...query.conditions,
  ];
  const findMatches = (operator: 'in' | 'not in', after?: string) =>
    selectPage(db, 'jobSearch', status, after)
      // With the statuses named, SQLite scans their index instead of the table.
      .$if(!status, (qb) => qb.where('status', 'in', JOB_STATUSES))
      .where((eb) =>
        eb.and(conditions.map((condition) => hasAnyOf(eb, condition)))
      )
      // PostgreSQL refuses an empty list, and no key is a space.
      .where('caseKey', operator, [...query.caseKeys, ' '])
      .execute();

  return cursor && !cursor.endsWith('_exact')
    ? { exact: [], others: await findMatches('not in', cursor) }
    : {
        exact: await findMatches('in', cursor),
        others: await findMatches('not in'),
      };
}

export async function listJobs(db: Db, filter: JobFilter): Promise<Page<Job>> {
  const { exact, others } = await findPage(db, filter);
  const { items, nextCursor } = toPage(
    [...exact, ...others],
    ({ seq, dueDate }) =>
      `${seq}_${dueDate}${exact.length >= PAGE_SIZE ? '_exact' : ''}`
  );
  if (items.length === 0) return { items: [], nextCursor };

  const seqs = items.map(({ seq }) => seq);
  const rows = await selectJobs(db)
    .select('seq')
    .where('seq', 'in', seqs)
    .execute();
  rows.sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq));
  return { items: rows.map(({ seq, ...row }) => toJob(row)), nextCursor };
}
