// Applies core's rule for searching to the jobSearch table.
import { type ExpressionBuilder, type SqlBool, sql } from 'kysely';

import { JOB_STATUSES, type JobFilter, parseQuery } from '@psf/core';

import type { Db } from '../../db';
import type { JobSearchTable, Tables } from '../../db/tables';
import { choosePrefilters } from '../searchPrefilter';
import { hasOnlyStatus, isOfOpenJobs, selectFiltered } from './filters';
import { MANY_JOBS } from './manyJobs';

const hasAnyOf = (
  eb: ExpressionBuilder<Tables, 'jobSearch'>,
  substrings: { of: keyof JobSearchTable; substring: string }[]
) =>
  eb.or(
    substrings.map(({ of, substring }) => eb(of, 'like', `%${substring}%`))
  );

/** Null if the filter has no words to search for. */
export async function prepareSearch(db: Db, filter: JobFilter) {
  const query = parseQuery(filter.q ?? '');
  if (query.conditions.length === 0) return null;
  const conditions = [
    ...(await choosePrefilters(db, query.conditions)),
    ...query.conditions,
  ];
  const status = isOfOpenJobs(filter) ? 'open' : filter.status;
  const matches = db
    .selectFrom('jobSearch')
    // With the statuses named, SQLite scans their index instead of the table.
    .where('status', 'in', status ? [status] : JOB_STATUSES)
    .where((eb) => eb.and(conditions.map((each) => hasAnyOf(eb, each))));
  const ownRow = matches
    .select('seq')
    .where(sql<SqlBool>`"jobSearch".seq = list.seq`);
  return {
    /** Whatever their queue, client and server. */
    matches,
    /** A condition on a row of the list. */
    isMatch: sql<SqlBool>`exists ${ownRow}`,
    /** The jobs with an exact case number, whether or not they match. */
    exactSeqs: db
      .selectFrom('jobSearch')
      .select('seq')
      // PostgreSQL refuses an empty list, and no key is a space.
      .where('caseKey', 'in', [...query.caseKeys, ' ']),
  };
}

export type Search = NonNullable<Awaited<ReturnType<typeof prepareSearch>>>;

/** Any `limit` of the matches. `count` is of the jobs that pass the other filters. */
export async function findMatchingSeqs(
  db: Db,
  filter: JobFilter,
  { matches, isMatch }: Search,
  { count, limit }: { count: number; limit: number }
) {
  const ownRow = selectFiltered(db, filter, null)
    .select('seq')
    .where(sql<SqlBool>`list.seq = "jobSearch".seq`);
  const rows =
    hasOnlyStatus(filter) || count > MANY_JOBS
      ? matches
          .select('seq')
          .$if(!hasOnlyStatus(filter), (qb) =>
            qb.where(sql<SqlBool>`exists ${ownRow}`)
          )
          .limit(limit)
      : selectFiltered(db, filter).select('seq').where(isMatch).limit(limit);
  return (await rows.execute()).map(({ seq }) => seq);
}
