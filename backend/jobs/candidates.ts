// Narrows the jobs that a search has to read. Each answer here leaves in every
// match, and may leave in other jobs too.
import { type ExpressionBuilder, sql } from 'kysely';

import type { Db } from '../db';
import type { Tables } from '../db/tables';
import { firstChars } from './jobWords';
import { EVERY_WORD, type Run } from './searchIndex';

const NEWEST_JOBS = 200;
/** How much of a word the index `jobKeysByStart` goes by. */
const START_CHARS = 4;

export const hasTerms =
  (terms: string[]) => (eb: ExpressionBuilder<Tables, 'jobs'>) =>
    eb.and(terms.map((term) => eb('searchText', 'like', `% ${term}%`)));

const keysIn = (db: Db, { heading, term }: Run) =>
  db
    .selectFrom('jobKeys')
    .select('jobSeq')
    .where('heading', '=', heading)
    .where('word', '>=', term)
    .where('word', '<', `${term}\u{10ffff}`);

/** The jobs of the first run that is shorter than `limit`, newest first. */
export async function jobsInShortRun(db: Db, runs: Run[], limit: number) {
  for (const run of runs) {
    // One string is read several times faster than as many rows.
    const joined = sql<string | null>`case when count(*) < ${limit}
      then coalesce(string_agg(cast("jobSeq" as text), ','), '') end`;
    const { list } = await db
      .selectFrom(keysIn(db, run).limit(limit).as('keys'))
      .select(joined.as('list'))
      .executeTakeFirstOrThrow();
    if (list === null) continue;
    const seqs: number[] = JSON.parse(`[${list}]`);
    return new Int32Array(seqs).sort().reverse();
  }
  return null;
}

const isCommonLately = (db: Db, term: string) =>
  db
    .selectFrom('jobs')
    .select('seq')
    .where(
      'seq',
      '>',
      sql<number>`(select max(seq) from jobs) - ${NEWEST_JOBS}`
    )
    .where(hasTerms([term]))
    .limit(1)
    .executeTakeFirst();

/** The last job with a term that was common once, like a past year. */
export async function lastJobWith(db: Db, term: string) {
  if (await isCommonLately(db, term)) return null;
  const start = sql`substr(word, 1, ${sql.lit(START_CHARS)})`;
  const keys =
    [...term].length < START_CHARS
      ? keysIn(db, { heading: EVERY_WORD, term }).clearSelect()
      : db
          .selectFrom('jobKeys')
          .where('heading', '=', sql.lit(EVERY_WORD))
          .where(start, '=', firstChars(term, START_CHARS))
          .where('word', 'like', `${term}%`);
  const { last } = await keys
    .select(({ fn }) => fn.max('jobSeq').as('last'))
    .executeTakeFirstOrThrow();
  return last;
}
