import type { Db } from '../db';
import { type Slots, prepared } from '../db/prepared';
import type { SessionsTable } from '../db/tables';
import { toUser } from '../users/queries';

const selectSession = prepared(
  (db, { tokenHash }: Slots<{ tokenHash: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select(['id', 'email', 'name', 'role', 'active', 'lastCallAt'])
      .select(['usedAt', 'replaces'])
      .where('tokenHash', '=', tokenHash)
);

export async function findSession(db: Db, tokenHash: string) {
  const [row] = (await selectSession(db, { tokenHash })).rows;
  if (!row) return undefined;
  const { usedAt, replaces, lastCallAt } = row;
  return { user: toUser(row), usedAt, replaces, lastCallAt: lastCallAt ?? 0 };
}

export const insertSession = (db: Db, session: SessionsTable) =>
  db.insertInto('sessions').values(session).execute();

/** Leaves alone a session that was ended in the meantime. */
export const renewSession = (db: Db, tokenHash: string) =>
  db
    .updateTable('sessions')
    .set({ usedAt: Date.now() })
    .where('tokenHash', '=', tokenHash)
    .where('usedAt', '>', 0)
    .execute();

export const deleteSessions = (db: Db, tokenHashes: string[]) =>
  db.deleteFrom('sessions').where('tokenHash', 'in', tokenHashes).execute();

export const clearReplaces = (db: Db, tokenHash: string) =>
  db
    .updateTable('sessions')
    .set({ replaces: null })
    .where('tokenHash', '=', tokenHash)
    .execute();

export const deleteIdleSessions = (db: Db, userId: string, since: number) =>
  db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('usedAt', '<', since)
    .execute();

/** Passes over a user who is being changed, so that no call waits for this note. */
export function saveLastCall(db: Db, userId: string, at = Date.now()) {
  const unlocked = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('users')
    .set({ lastCallAt: at })
    .where('id', 'in', unlocked)
    .execute();
}

export const listLastCalls = (db: Db) =>
  db.selectFrom('users').select(['id', 'lastCallAt']).execute();
