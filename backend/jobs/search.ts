import { sql } from 'kysely';
import { type InferType, object, string } from 'yup';

import { JOB_STATUSES, type Job, type Page, text } from '@psf/core';

import type { Db } from '../db';
import { PAGE_SIZE, pageOf } from '../http/replies';
import { selectJobs, toJob } from './jobRow';
import { termsIn } from './jobWords';

export const jobSearchSchema = object({
  status: string().oneOf(JOB_STATUSES),
  q: text(),
  cursor: string().matches(
    /^\d{1,9}_\d{4}-\d\d-\d\d$/,
    'Must be the nextCursor of an earlier page'
  ),
});

/** A term with this many matches fills a page sooner by reading jobs in order. */
const COMMON_TERM = 2000;

const jobsWith = (db: Db, term: string) =>
  db
    .selectFrom('jobWords')
    .select('jobSeq')
    .where('word', '>=', term)
    .where('word', '<', `${term}\u{10ffff}`);

async function isRare(db: Db, term: string) {
  const past = jobsWith(db, term).limit(1).offset(COMMON_TERM);
  return !(await past.executeTakeFirst());
}

/** Open jobs come soonest due first, and any other list newest first. */
export async function searchJobs(
  db: Db,
  { status, q = '', cursor }: InferType<typeof jobSearchSchema>
): Promise<Page<Job>> {
  let query = selectJobs(db)
    .select('seq')
    .where('status', status ? '=' : '!=', status ?? 'deleted')
    .limit(PAGE_SIZE + 1);

  for (const term of termsIn(q)) {
    query = (await isRare(db, term))
      ? query.where('seq', 'in', jobsWith(db, term))
      : query.where('searchText', 'like', `% ${term}%`);
  }

  const [seq, dueDate] = cursor?.split('_') ?? [];
  if (status === 'open') {
    query = query.orderBy('dueDate').orderBy('seq');
    if (seq) {
      query = query.where(
        sql<boolean>`("dueDate", seq) > (${dueDate}, ${Number(seq)})`
      );
    }
  } else {
    query = query.orderBy('seq', 'desc');
    if (seq) query = query.where('seq', '<', Number(seq));
  }

  const page = pageOf(await query.execute(), (j) => `${j.seq}_${j.dueDate}`);
  return { ...page, items: page.items.map(({ seq, ...row }) => toJob(row)) };
}
