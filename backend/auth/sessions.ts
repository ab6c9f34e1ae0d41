import { randomBytes } from 'node:crypto';

import {
  type Credentials,
  type SignInResult,
  type User,
  canonicalEmail,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import { isOneOf } from '../db/portable';
import { prepared } from '../db/prepared';
import { HttpError } from '../http/errors';
import { sha256Of } from '../sha256';
import { USER_COLUMNS, toUser } from '../users/userRow';
import { hashPassword, passwordMatches } from './passwords';

const HOUR_MS = 60 * 60 * 1000;
const IDLE_LIMIT_MS = 30 * 24 * HOUR_MS;

const wrongCredentials = () =>
  new HttpError('wrongCredentials', 'Wrong email or password.');
const deactivated = () =>
  new HttpError('deactivated', 'The office has deactivated this account.');
export const sessionEnded = () =>
  new HttpError('sessionEnded', 'Sign in to go on.');

/** The user's row, if the password is theirs. */
export async function checkPassword(db: Db, { email, password }: Credentials) {
  const row = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', canonicalEmail(email))
    .executeTakeFirst();
  if (row) {
    return (await passwordMatches(row.passwordHash, password)) ? row : null;
  }
  // As slow as a real check, so that timing does not tell who has an account.
  await hashPassword(password);
  return null;
}

export async function signIn(
  db: Db,
  credentials: Credentials
): Promise<SignInResult> {
  const checked = await checkPassword(db, credentials);
  if (!checked) throw wrongCredentials();
  const token = randomBytes(32).toString('base64url');
  return inTransaction(db, async (trx) => {
    // Read again under a lock: the account may have changed during the check.
    const row = await trx
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where((eb) => eb.and(checked))
      .forUpdate()
      .executeTakeFirst();
    if (!row) throw wrongCredentials();
    if (!row.active) throw deactivated();
    const now = Date.now();
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', row.id)
      .where('usedAt', '<', now - IDLE_LIMIT_MS)
      .execute();
    await trx
      .insertInto('sessions')
      .values({ tokenHash: sha256Of(token), userId: row.id, usedAt: now })
      .execute();
    return { token, user: toUser(row) };
  });
}

const findSessions = prepared<{ hashes: string[] }>()((db, slot) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select([...USER_COLUMNS, 'tokenHash', 'usedAt'])
    .where(isOneOf(db, 'tokenHash', slot('hashes')))
);

/** Never cached, so that ending a session holds at once in every process. */
export async function findCallers(
  db: Db,
  tokens: string[]
): Promise<(User | HttpError)[]> {
  const hashes = tokens.map(sha256Of);
  const rows = await findSessions(db, { hashes: [...new Set(hashes)] });

  const now = Date.now();
  const callers = new Map<string, User | HttpError>();
  for (const row of rows) {
    const idleMs = now - row.usedAt;
    if (!row.active) callers.set(row.tokenHash, deactivated());
    else if (idleMs <= IDLE_LIMIT_MS) {
      callers.set(row.tokenHash, toUser(row));
      if (idleMs > HOUR_MS) await renew(db, row.tokenHash, now);
    }
  }
  return hashes.map((hash) => callers.get(hash) ?? sessionEnded());
}

const renew = (db: Db, tokenHash: string, now: number) =>
  db
    .updateTable('sessions')
    .set({ usedAt: now })
    .where('tokenHash', '=', tokenHash)
    .where('usedAt', '>', 0)
    .execute()
    // With a full disk, reads still work; the next request renews it.
    .catch(() => undefined);

export const signOut = (db: Db, token: string) =>
  db.deleteFrom('sessions').where('tokenHash', '=', sha256Of(token)).execute();

export const endSessionsOf = (db: Db, userId: string) =>
  db
    .updateTable('sessions')
    .set({ usedAt: 0 })
    .where('userId', '=', userId)
    .execute();
