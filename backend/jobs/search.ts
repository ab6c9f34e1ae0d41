import { expressionBuilder, sql } from 'kysely';
import { type InferType, object, string } from 'yup';

import { JOB_STATUSES, type Job, type Page, text } from '@psf/core';

import type { Db } from '../db';
import type { Tables } from '../db/tables';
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
const COMMON_FROM = 5000;
const NEWEST_JOBS = 200;

const wordsStarting = (db: Db, term: string) =>
  db
    .selectFrom('jobWords')
    .where('word', '>=', term)
    .where('word', '<', `${term}\u{10ffff}`);

/** The condition for one term. Each form finds the same jobs, at another cost. */
async function matching(db: Db, term: string, commonFrom: number) {
  const eb = expressionBuilder<Tables, 'jobs'>();
  const indexed = wordsStarting(db, term).select('jobSeq');
  if (!(await indexed.limit(1).offset(commonFrom).executeTakeFirst())) {
    return eb('seq', 'in', indexed);
  }

  const inText = eb('searchText', 'like', `% ${term}%`);
  const newest = db
    .selectFrom('jobs')
    .select('searchText')
    .orderBy('seq', 'desc')
    .limit(NEWEST_JOBS);
  const recent = db
    .selectFrom(newest.as('jobs'))
    .selectAll()
    .where(inText)
    .limit(1);
  if (await recent.executeTakeFirst()) return inText;

  // Common once but not now, like a past year: start from its last job.
  const { last } = await wordsStarting(db, term)
    .select(({ fn }) => fn.max('jobSeq').as('last'))
    .executeTakeFirstOrThrow();
  return eb.and([eb('seq', '<=', last), inText]);
}

/** Open jobs come soonest due first, and any other list newest first. */
export async function searchJobs(
  db: Db,
  { status, q = '', cursor }: InferType<typeof jobSearchSchema>,
  commonFrom = COMMON_FROM
): Promise<Page<Job>> {
  let query = selectJobs(db)
    .select('seq')
    .where('status', status ? '=' : '!=', status ?? 'deleted')
    .limit(PAGE_SIZE + 1);

  for (const term of termsIn(q)) {
    query = query.where(await matching(db, term, commonFrom));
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
