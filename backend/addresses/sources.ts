import { randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import type { Db } from '../db';
import { inChunks } from '../db/chunks';
import { isPostgres } from '../db/portable';
import type { PointEntry, RangeEntry } from './addressFile';

// Rows are written and removed in many short transactions, unseen by lookups.
// One more, which touches no row of addresses, swaps the new for the old.

const ROWS_PER_WRITE = 2000;
const ABANDONED_AFTER_MS = 10 * 60 * 1000;

/** SQLite has one writer and no queue, so a backend needs gaps to write in. */
async function takingTurns<Result>(write: () => Promise<Result>) {
  const start = performance.now();
  const result = await write();
  await pause((performance.now() - start) / 2);
  return result;
}

/** Fails if another import has meanwhile swept this one away as dead. */
async function updateLoading(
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

export async function beginSource(db: Db) {
  // Short, because every row and index entry repeats it.
  const id = randomBytes(6).toString('base64url');
  const touchedAt = new Date().toISOString();
  await db
    .insertInto('addressSources')
    .values({ id, name: '', status: 'loading', touchedAt })
    .execute();
  return id;
}

export async function addEntries(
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
    await takingTurns(() => db.executeQuery(insert));
  }
}

/** Shows that these are still being loaded. */
export async function keepSources(db: Db, ids: string[]) {
  await db
    .updateTable('addressSources')
    .set({ touchedAt: new Date().toISOString() })
    .where('id', 'in', ids)
    .execute();
}

const retiring = (db: Db) =>
  db.updateTable('addressSources').set({ status: 'retired' });

/** Takes a source out of use, and tells whether there was one. */
export async function retireSource(db: Db, name: string) {
  const { numUpdatedRows } = await retiring(db)
    .where('name', '=', name)
    .where('status', '=', 'live')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function abandonSources(db: Db, ids: string[]) {
  await retiring(db)
    .where('id', 'in', ids)
    .where('status', '=', 'loading')
    .execute();
}

/** Puts them all in use at once, and returns the names that were replaced. */
export const publishSources = (
  db: Db,
  loaded: { id: string; name: string }[]
) =>
  db.transaction().execute(async (trx) => {
    const replaced: string[] = [];
    for (const { id, name } of loaded) {
      if (await retireSource(trx, name)) replaced.push(name);
      await updateLoading(trx, id, { name, status: 'live' });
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

async function eraseSource(db: Db, id: string) {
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
      erased = await takingTurns(() => erase.executeTakeFirstOrThrow());
    } while (erased.numDeletedRows > 0);
  }
  await db.deleteFrom('addressSources').where('id', '=', id).execute();
}

/** Erases what was replaced or refused, and what a killed import left. */
export async function sweepSources(db: Db) {
  const cutOff = new Date(Date.now() - ABANDONED_AFTER_MS).toISOString();
  await retiring(db)
    .where('status', '=', 'loading')
    .where('touchedAt', '<', cutOff)
    .execute();
  const retired = await db
    .selectFrom('addressSources')
    .select('id')
    .where('status', '=', 'retired')
    .execute();
  for (const { id } of retired) await eraseSource(db, id);
}
