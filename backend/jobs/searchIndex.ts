// Two common words, or one and a status, have few jobs in common among many
// each. So a job's words are filed under several headings, and a search reads
// one short run of the index instead of crossing two long ones:
//
//   heading   holds
//   ''        every word
//   'open'    the words of open jobs, and so for each status but served
//   'mar'     the other words of jobs that have a Maria, a Mark or a Martin
import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import type { JobKeysTable, JobsTable } from '../db/tables';
import { wordsIn } from './jobWords';

type Status = JobsTable['status'];

export interface IndexedJob {
  seq: number;
  status: Status;
  searchText: string;
}

/** The words under one heading that begin with a term. */
export interface Run {
  heading: string;
  term: string;
}

export const EVERY_WORD = '';
const ROWS_PER_INSERT = 1000;

const nameHeading = (word: string) => /^\p{L}{3}/u.exec(word)?.[0];

/** Most jobs end up served, so that heading would narrow nothing. */
const statusHeading = (status?: Status) =>
  status === 'served' ? undefined : status;

function wordsByHeading({ status, searchText }: IndexedJob) {
  const words = wordsIn(searchText);
  const filed = new Map([[EVERY_WORD, words]]);
  const ofStatus = statusHeading(status);
  if (ofStatus) filed.set(ofStatus, words);
  for (const name of words) {
    const heading = nameHeading(name);
    if (!heading) continue;
    // In Maria Martin, each name is the other's other word.
    const others = words.filter((word) => word !== name);
    filed.set(heading, filed.has(heading) ? words : others);
  }
  return filed;
}

/** Runs that each hold every match of a search, the likely shortest first. */
export function runsFor(terms: string[], status?: Status): Run[] {
  const name = terms.find(nameHeading);
  const under = (heading: string | undefined, some: string[]) =>
    heading === undefined ? [] : some.map((term) => ({ heading, term }));
  return [
    ...under(
      name && nameHeading(name),
      terms.filter((term) => term !== name)
    ),
    ...under(statusHeading(status) ?? EVERY_WORD, terms),
  ];
}

const keysOf = (jobSeq: number, filed: Iterable<[string, string[]]>) =>
  [...filed].flatMap(([heading, words]) =>
    words.map((word) => ({ heading, word, jobSeq }))
  );

async function addKeys(db: Db, keys: JobKeysTable[]) {
  for (const chunk of inChunks(keys, ROWS_PER_INSERT)) {
    await db
      .insertInto('jobKeys')
      .values(chunk)
      // A stray key must not block a job, or the attempt that changes it.
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export const indexJobs = (db: Db, jobs: IndexedJob[]) =>
  addKeys(
    db,
    jobs.flatMap((job) => keysOf(job.seq, wordsByHeading(job)))
  );

/** Follows a change to a job's words or status, in the same transaction. */
export async function reindexJob(
  trx: Db,
  before: IndexedJob,
  change: Partial<IndexedJob>
) {
  const old = wordsByHeading(before);
  const wanted = wordsByHeading({ ...before, ...change });
  for (const [heading, words] of old) {
    if (wanted.get(heading)?.join() === words.join()) wanted.delete(heading);
    else if (words.length > 0) {
      await trx
        .deleteFrom('jobKeys')
        .where('heading', '=', heading)
        .where('word', 'in', words)
        .where('jobSeq', '=', before.seq)
        .execute();
    }
  }
  await addKeys(trx, keysOf(before.seq, wanted));
}

/** Fills the index, if a migration has left it empty. */
export const fillSearchIndex = (db: Db) =>
  db.transaction().execute(async (trx) => {
    const keys = trx.selectFrom('jobKeys').select('word').limit(1);
    if (await keys.executeTakeFirst()) return;
    const jobs = trx.selectFrom('jobs').select(['seq', 'status', 'searchText']);
    await indexJobs(trx, await jobs.execute());
  });
