// The office's list of jobs, in pages, and narrowed by a status or a search.
import { sql } from 'kysely';

import {
  type Job,
  type JobStatus,
  type Page,
  type ParsedQuery,
  parseQuery,
} from '@psf/core';

import type { Db } from '../db';
import { PAGE_SIZE, toPage } from '../http/paging';
import { selectJobs, toJob } from './queries';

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
  { status, cursor }: JobFilter
) {
  const [seq, dueDate] = cursor?.split('_') ?? [];
  const jobs = db
    .selectFrom(table)
    .select(['seq', 'dueDate'])
    .where('status', status ? '=' : '!=', status ?? 'deleted')
    .limit(PAGE_SIZE + 1);
  if (status === 'open') {
    const isLater = sql<boolean>`("dueDate", seq) > (${dueDate}, ${Number(seq)})`;
    return (cursor ? jobs.where(isLater) : jobs)
      .orderBy('dueDate')
      .orderBy('seq');
  }
  return (cursor ? jobs.where('seq', '<', Number(seq)) : jobs).orderBy(
    'seq',
    'desc'
  );
}

const selectMatches = (db: Db, { terms }: ParsedQuery, filter: JobFilter) =>
  selectPage(db, 'jobSearch', filter).where((eb) =>
    eb.and(
      terms.map((term) =>
        eb.or(term.map(({ of, substring }) => eb(of, 'like', `%${substring}%`)))
      )
    )
  );

/** Finds a page of the exact case numbers, and one of the jobs that follow them. */
async function findPage(db: Db, filter: JobFilter) {
  const query = parseQuery(filter.q ?? '');
  if (query.terms.length === 0) {
    return {
      exact: [],
      others: await selectPage(db, 'jobs', filter).execute(),
    };
  }
  const { status, cursor } = filter;
  const isPastExact = cursor && !cursor.endsWith('_exact');
  // PostgreSQL refuses an empty list, and no key holds a space.
  const caseKeys = [...query.caseKeys, ' '];
  const exact = isPastExact
    ? []
    : await selectMatches(db, query, filter)
        .where('caseKey', 'in', caseKeys)
        .execute();
  const others = await selectMatches(
    db,
    query,
    isPastExact ? filter : { status }
  )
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
  return { items: rows.map(({ seq, ...row }) => toJob(row)), nextCursor };
}
