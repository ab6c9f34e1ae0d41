import { type Expression, sql } from 'kysely';
import { type InferType, object, string } from 'yup';

import {
  JOB_STATUSES,
  type Job,
  type JobStatus,
  type Page,
  text,
} from '@psf/core';

import type { Db } from '../db';
import { isOneOf } from '../db/portable';
import { PAGE_SIZE, cursorSchema, toPage } from '../http/paging';
import { hasTerms, jobsInShortRun, lastJobWith } from './candidates';
import { selectJobs, toJob } from './jobRow';
import { termsIn } from './jobWords';
import { runsFor } from './searchIndex';

export const jobSearchSchema = object({
  status: string().oneOf(JOB_STATUSES),
  q: text(),
  cursor: cursorSchema(/^\d{1,9}_\d{4}-\d\d-\d\d$/),
});
type Search = InferType<typeof jobSearchSchema>;

/**
 * Past this many candidates, a page fills sooner by reading the jobs in order.
 * It is lower for open jobs, where every candidate is read for its due date.
 */
const MOST_CANDIDATES = { open: 600, other: 5000 };
/** As a rule, this many of the newest candidates fill a page. */
const FIRST_CANDIDATES = 64;

/** A page and one more of the matches, in the list's order. */
function matchesOf(db: Db, terms: string[], { status, cursor }: Search) {
  const [seq, dueDate] = cursor?.split('_') ?? [];
  const matches = selectJobs(db)
    .select('seq')
    .where(hasTerms(terms))
    .limit(PAGE_SIZE + 1);
  const isOpen = status === 'open';
  const ordered = isOpen
    ? matches.orderBy('dueDate').orderBy('seq')
    : matches.orderBy('seq', 'desc');
  const isLater = isOpen
    ? sql<boolean>`("dueDate", seq) > (${dueDate}, ${Number(seq)})`
    : sql<boolean>`seq < ${Number(seq)}`;
  return cursor ? ordered.where(isLater) : ordered;
}

const isListed = (column: Expression<string>, status?: JobStatus) =>
  status
    ? sql<boolean>`${column} = ${status}`
    : sql<boolean>`${column} != 'deleted'`;

async function readInOrder(db: Db, terms: string[], search: Search) {
  const { status } = search;
  let matches = matchesOf(db, terms, search).where(
    isListed(sql`status`, status)
  );
  for (const term of status === 'open' ? [] : terms) {
    const last = await lastJobWith(db, term);
    if (last) matches = matches.where('seq', '<=', last);
  }
  return matches.execute();
}

async function readCandidates(
  db: Db,
  terms: string[],
  search: Search,
  newestFirst: Int32Array
) {
  const { status, cursor } = search;
  const among = (seqs: Int32Array) =>
    matchesOf(db, terms, search)
      // Given the bare column, a database may walk its index instead.
      .where(isListed(sql`status || ''`, status))
      .where(isOneOf(db, 'seq', [...seqs]))
      .execute();
  if (status === 'open') return among(newestFirst);

  const rows = [];
  let before = cursor ? parseInt(cursor) : Infinity;
  for (let size = FIRST_CANDIDATES; rows.length <= PAGE_SIZE; size *= 4) {
    const from = newestFirst.findIndex((seq) => seq < before);
    if (from < 0) break;
    const seqs = newestFirst.subarray(from, from + size);
    rows.push(...(await among(seqs)));
    before = Math.min(...seqs);
  }
  return rows;
}

/** Open jobs come soonest due first, and any other list newest first. */
export async function searchJobs(
  db: Db,
  search: Search,
  most = MOST_CANDIDATES
): Promise<Page<Job>> {
  const { status, q = '' } = search;
  const terms = termsIn(q);
  const limit = status === 'open' ? most.open : most.other;
  const candidates = await jobsInShortRun(db, runsFor(terms, status), limit);
  const rows = candidates
    ? await readCandidates(db, terms, search, candidates)
    : await readInOrder(db, terms, search);
  const page = toPage(rows, ({ seq, dueDate }) => `${seq}_${dueDate}`);
  return { ...page, items: page.items.map(toJob) };
}
