import { randomBytes } from 'node:crypto';

import type { Db } from '../../db';
import type { AddressSourceRow } from '../../db/addressTables';
import { inChunks } from '../../db/chunks';
import { isPostgres } from '../../db/portable';
import { writeThenPause } from '../../db/writeThenPause';
import type { PointEntry, RangeEntry } from './addressFile';

// Addresses are written and deleted in many short transactions, while their
// source is not live. One small transaction swaps the new source for the old.

const ROWS_PER_WRITE = 2000;
const ABANDONED_AFTER_MS = 10 * 60 * 1000;

/** A source is described once its file has been read. */
const UNREAD = {
  name: '',
  fileName: '',
  area: '',
  kind: 'points',
  count: 0,
} as const;

/** Fails if one was stopped, or if another import took it for abandoned. */
export async function updateLoadingSources(
  db: Db,
  ids: string[],
  change: Partial<AddressSourceRow> = {}
) {
  const { numUpdatedRows } = await db
    .updateTable('addressSources')
    .set({ ...change, touchedAt: new Date().toISOString() })
    .where('id', 'in', ids)
    .where('status', '=', 'loading')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows < ids.length) {
    throw new Error('the import was stopped, or stood still for too long.');
  }
}

export async function insertLoadingSource(db: Db) {
  // The id is short, because every row and index entry repeats it.
  const id = randomBytes(6).toString('base64url');
  const touchedAt = new Date().toISOString();
  await db
    .insertInto('addressSources')
    .values({ id, status: 'loading', touchedAt, ...UNREAD })
    .execute();
  return id;
}

export async function insertEntries(
  db: Db,
  sourceId: string,
  entries: (PointEntry | RangeEntry)[]
) {
  // In the index's order, each write dirties a few pages and not thousands.
  entries.sort(({ street: a }, { street: b }) => Number(a > b) - Number(a < b));
  for (const chunk of inChunks(entries, ROWS_PER_WRITE)) {
    const rows = chunk.map((entry) => ({ sourceId, ...entry }));
    const points = rows.filter((row) => 'house' in row);
    const ranges = rows.filter((row) => 'path' in row);
    const insert = (
      points.length > 0
        ? db.insertInto('addressPoints').values(points)
        : db.insertInto('addressRanges').values(ranges)
    ).compile();
    await writeThenPause(() => db.executeQuery(insert));
  }
}

const retireSources = (db: Db) =>
  db.updateTable('addressSources').set({ status: 'retired' });

/** Takes a source out of use, and tells whether there was one. */
export async function retireSource(
  db: Db,
  which: { id: string } | { name: string }
) {
  const { numUpdatedRows } = await retireSources(db)
    .where((eb) => eb.and(which))
    .where('status', '=', 'live')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function retireLoadingSources(db: Db, ids: string[]) {
  await retireSources(db)
    .where('id', 'in', ids)
    .where('status', '=', 'loading')
    .execute();
}

export const listSources = (db: Db) =>
  db
    .selectFrom('addressSources')
    .select(['id', 'name', 'fileName', 'area', 'kind', 'count'])
    .select('touchedAt as importedAt')
    .where('status', '=', 'live')
    .orderBy('name')
    .execute();

async function deleteSource(db: Db, id: string) {
  for (const table of ['addressPoints', 'addressRanges'] as const) {
    const someStreets = db
      .selectFrom(table)
      .select('street')
      .where('sourceId', '=', id)
      .orderBy('street')
      .limit(ROWS_PER_WRITE);
    const all = db.deleteFrom(table).where('sourceId', '=', id);
    // PostgreSQL blocks no other writer, and would scan the table for each part.
    const erase = isPostgres(db) ? all : all.where('street', 'in', someStreets);
    let erased;
    do {
      erased = await writeThenPause(() => erase.executeTakeFirstOrThrow());
    } while (erased.numDeletedRows > 0);
  }
  await db.deleteFrom('addressSources').where('id', '=', id).execute();
}

/** Gives those that were replaced, refused, or left by a killed import. */
export async function listRetiredIds(db: Db) {
  const cutOff = new Date(Date.now() - ABANDONED_AFTER_MS).toISOString();
  await retireSources(db)
    .where('status', '=', 'loading')
    .where('touchedAt', '<', cutOff)
    .execute();
  const retired = await db
    .selectFrom('addressSources')
    .select('id')
    .where('status', '=', 'retired')
    .execute();
  return retired.map(({ id }) => id);
}

export async function deleteRetiredSources(db: Db) {
  for (const id of await listRetiredIds(db)) await deleteSource(db, id);
}

/** Also deletes what an import wrote after another process had deleted its source. */
export async function discardUnusedSources(db: Db, ids: string[]) {
  await retireLoadingSources(db, ids);
  const live = new Set((await listSources(db)).map(({ id }) => id));
  for (const id of ids) if (!live.has(id)) await deleteSource(db, id);
}
