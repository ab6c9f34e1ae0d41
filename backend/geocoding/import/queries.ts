import { randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import type { Db } from '../../db';
import { inChunks } from '../../db/chunks';
import { isPostgres } from '../../db/portable';
import type { PointEntry, RangeEntry } from './addressFile';

// Addresses are written and deleted in many short transactions, while their
// source is not live. One small transaction swaps the new source for the old.

const ROWS_PER_WRITE = 2000;
const ABANDONED_AFTER_MS = 10 * 60 * 1000;

/** SQLite allows one writer at a time, so the pauses let a running backend write. */
async function writeThenPause<Result>(write: () => Promise<Result>) {
  const start = performance.now();
  const result = await write();
  await pause((performance.now() - start) / 2);
  return result;
}

/** Fails if another import took this one for abandoned, and deleted it. */
async function updateLoadingSource(
  db: Db,
  id: string,
  change: { name?: string; status?: 'live' } = {}
) {
  const { numUpdatedRows } = await db
    .updateTable('addressSources')
    .set({ ...change, touchedAt: new Date().toISOString() })
    .where('id', '=', id)
    .where('status', '=', 'loading')
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw new Error('the import stood still for too long.');
}

export async function insertLoadingSource(db: Db) {
  // The id is short, because every row and index entry repeats it.
  const id = randomBytes(6).toString('base64url');
  const touchedAt = new Date().toISOString();
  await db
    .insertInto('addressSources')
    .values({ id, name: '', status: 'loading', touchedAt })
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

/** Shows that these are still being loaded. */
export async function touchSources(db: Db, ids: string[]) {
  await db
    .updateTable('addressSources')
    .set({ touchedAt: new Date().toISOString() })
    .where('id', 'in', ids)
    .execute();
}

const retireSources = (db: Db) =>
  db.updateTable('addressSources').set({ status: 'retired' });

/** Takes a source out of use, and tells whether there was one. */
export async function retireSource(db: Db, name: string) {
  const { numUpdatedRows } = await retireSources(db)
    .where('name', '=', name)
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

/** Puts them all in use at once, and returns the names that were replaced. */
export const activateSources = (
  db: Db,
  loaded: { id: string; name: string }[]
) =>
  db.transaction().execute(async (trx) => {
    const replaced: string[] = [];
    for (const { id, name } of loaded) {
      if (await retireSource(trx, name)) replaced.push(name);
      await updateLoadingSource(trx, id, { name, status: 'live' });
    }
    return replaced;
  });

export const listSources = (db: Db) =>
  db
    .selectFrom('addressSources')
    .select(['name', 'touchedAt as importedAt'])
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

/** Deletes the sources that were replaced, refused, or left by a killed import. */
export async function deleteRetiredSources(db: Db) {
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
  for (const { id } of retired) await deleteSource(db, id);
}
