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
import { listRules } from '../rules/queries';
import { selectJobs } from './queries';
import { toJobs } from './rows';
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
    const all = await selectPage(db, 'jobs', status, cursor)
      .where('status', status ? '=' : '!=', status ?? 'deleted')
      .execute();
    return { exact: [], others: all };
  }
  const conditions = [
    ...(await choosePrefilters(db, query.conditions)),
    ...query.conditions,
  ];
  const selectMatches = (after?: string) =>
    selectPage(db, 'jobSearch', status, after)
      // With the statuses named, SQLite scans their index instead of the table.
      .where('status', 'in', status ? [status] : JOB_STATUSES)
      .where((eb) => eb.and(conditions.map((each) => hasAnyOf(eb, each))));

  // PostgreSQL refuses an empty list, and no key is a space.
  const caseKeys = [...query.caseKeys, ' '];
  // As a subquery, this is sure to be read from the index of case keys.
  const exactSeqs = db
    .selectFrom('jobSearch')
    .select('seq')
    .where('caseKey', 'in', caseKeys);
  const isPastExact = cursor && !cursor.endsWith('_exact');
  const exact = isPastExact
    ? []
    : await selectMatches(cursor).where('seq', 'in', exactSeqs).execute();
  const others = await selectMatches(isPastExact ? cursor : undefined)
    .where('caseKey', 'not in', caseKeys)
    .execute();
  return { exact, others };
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
  const jobs = toJobs(
    rows.map(({ seq, ...row }) => row),
    await listRules(db)
  );
  return { items: jobs, nextCursor };
}
