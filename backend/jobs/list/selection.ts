// Counts the jobs that a filter selects, and puts them in order.
import { type Expression, type SqlBool, sql } from 'kysely';

import type { JobFilter, JobTotal } from '@psf/core';

import type { Db } from '../../db';
import { hasSeqIn } from '../../db/portable';
import {
  countFiltered,
  fromList,
  hasOnlyStatus,
  selectFiltered,
} from './filters';
import { type Order, type Place, orderOf } from './order';
import { planOf } from './plan';
import { type Search, findMatchingSeqs, prepareSearch } from './search';

export interface Selection extends JobTotal {
  /** The first `limit` jobs, or those that follow a place. */
  readPlaces(limit: number, after?: Place): Promise<Place[]>;
}

/** A query for each job's `seq`, and the `value` that it is sorted by. */
interface Source {
  rows: Expression<unknown>;
  isGathered?: boolean;
  condition?: Expression<SqlBool>;
}

const placeIn = ({ column }: Order) =>
  ['seq', sql.ref(column).as('value')] as const;

async function readSource(
  db: Db,
  { column, direction }: Order,
  { rows, isGathered, condition = sql`true` }: Source,
  limit: number,
  after?: Place
) {
  const names =
    column === 'seq' ? (['seq'] as const) : (['value', 'seq'] as const);
  const columns = names.map((name) => sql.ref(name));
  const isAfter = after
    ? sql`(${sql.join(columns)}) ${sql.raw(direction === 'asc' ? '>' : '<')}
        (${sql.join(names.map((name) => after[name]))})`
    : sql`true`;
  const found = await sql<Place>`
    with places as ${sql.raw(isGathered ? '' : 'not')} materialized ${rows}
    select seq, value from places where ${condition} and ${isAfter}
    order by ${sql.join(columns.map((it) => sql`${it} ${sql.raw(direction)}`))}
    limit ${limit}`.execute(db);
  return found.rows;
}

function sourceOf(
  db: Db,
  filter: JobFilter,
  count: number,
  search?: Search
): Source {
  const order = orderOf(filter);
  const { column } = order;
  const isSearchOrder =
    column === 'seq' || (column === 'dueDate' && filter.status === 'open');
  if (search && isSearchOrder && hasOnlyStatus(filter)) {
    return { rows: search.matches.select(placeIn(order)) };
  }
  const { index, isGathered } = planOf(filter, order, count);
  const rows = selectFiltered(db, filter, index).select(placeIn(order));
  return { rows: search ? rows.where(search.isMatch) : rows, isGathered };
}

/** Exact case numbers come first, in the same order as the jobs that follow them. */
function exactFirst(
  db: Db,
  filter: JobFilter,
  { isMatch, exactSeqs }: Search,
  all: Source
): Selection['readPlaces'] {
  const order = orderOf(filter);
  const rows = selectFiltered(db, filter, null)
    .select(placeIn(order))
    .where(sql<SqlBool>`seq in ${exactSeqs}`)
    .where(isMatch);
  const others = { ...all, condition: sql<SqlBool>`seq not in ${exactSeqs}` };
  return async (limit, after) => {
    if (after && !after.isExact) {
      return readSource(db, order, others, limit, after);
    }
    const source = { rows, isGathered: true };
    const exact = await readSource(db, order, source, limit, after);
    return [
      ...exact.map((place) => ({ ...place, isExact: true })),
      ...(await readSource(db, order, others, limit - exact.length)),
    ];
  };
}

/** A search stops counting at `countedMatches`, since each match costs it time. */
export async function selectJobsBy(
  db: Db,
  filter: JobFilter,
  countedMatches: number
): Promise<Selection> {
  const order = orderOf(filter);
  const inOrder = (source: Source) => (limit: number, after?: Place) =>
    readSource(db, order, source, limit, after);
  const count = await countFiltered(db, filter);
  const search = count > 0 && (await prepareSearch(db, filter));
  if (!search) {
    const readPlaces = inOrder(sourceOf(db, filter, count));
    return { total: count, isTotalExact: true, readPlaces };
  }

  const limit = countedMatches + 1;
  const seqs = await findMatchingSeqs(db, filter, search, { count, limit });
  const isTotalExact = seqs.length < limit;
  const found = fromList(db, null).where(hasSeqIn(db, seqs));
  const source = isTotalExact
    ? { rows: found.select(placeIn(order)), isGathered: true }
    : sourceOf(db, filter, count, search);
  return {
    total: Math.min(seqs.length, countedMatches),
    isTotalExact,
    readPlaces: filter.sort
      ? inOrder(source)
      : exactFirst(db, filter, search, source),
  };
}
