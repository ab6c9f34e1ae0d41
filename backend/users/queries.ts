import { type Profile, type User, canonicalEmail } from '@psf/core';

import { type Db, insertIfNew } from '../db';
import type { UsersTable } from '../db/tables';

/** The hash is kept beside the user, so that no reply can carry it by mistake. */
export interface Account {
  user: User;
  passwordHash: string;
}

export const toUser = (row: Omit<UsersTable, 'passwordHash'>): User => ({
  id: row.id,
  email: row.email,
  name: row.name,
  role: row.role,
  active: row.active === 1,
});

const toAccount = (row: UsersTable): Account => ({
  user: toUser(row),
  passwordHash: row.passwordHash,
});

const toRow = ({ user, passwordHash }: Account): UsersTable => ({
  ...user,
  active: user.active ? 1 : 0,
  passwordHash,
});

const selectUsers = (db: Db) => db.selectFrom('users').selectAll();

/** Sorted here, because the two databases order names differently. */
export async function listUsers(db: Db) {
  const rows = await selectUsers(db).execute();
  return rows.map(toUser).sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

export async function findUser(db: Db, id: string) {
  const row = await selectUsers(db).where('id', '=', id).executeTakeFirst();
  return row && toUser(row);
}

export async function findAccountByEmail(db: Db, email: string) {
  const row = await selectUsers(db)
    .where('email', '=', canonicalEmail(email))
    .executeTakeFirst();
  return row && toAccount(row);
}

export async function lockAccount(trx: Db, id: string) {
  const row = await selectUsers(trx)
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return row && toAccount(row);
}

/**
 * Locks in order of id, so that two transactions cannot deadlock. A stronger lock
 * would hold up every insert that names a user, such as an upload's.
 */
export async function lockAllAccounts(trx: Db) {
  const rows = await selectUsers(trx).orderBy('id').forNoKeyUpdate().execute();
  return rows.map(toAccount);
}

/** Returns false if the id or the email is taken. */
export const insertAccount = (db: Db, account: Account) =>
  insertIfNew(db, 'users', toRow(account));

export const saveAccount = (db: Db, account: Account) =>
  db
    .updateTable('users')
    .set(toRow(account))
    .where('id', '=', account.user.id)
    .execute();

/** The rows are kept, so that a deactivated user can be told why. */
export const endSessionsOf = (db: Db, userId: string) =>
  db
    .updateTable('sessions')
    .set({ usedAt: 0 })
    .where('userId', '=', userId)
    .execute();

export async function findProfile(db: Db, userId: string) {
  const row = await db
    .selectFrom('profiles')
    .select('record')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row && (JSON.parse(row.record) as Profile);
}

export function saveProfile(db: Db, userId: string, profile: Profile) {
  const record = JSON.stringify(profile);
  return db
    .insertInto('profiles')
    .values({ userId, record })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ record }))
    .execute();
}
