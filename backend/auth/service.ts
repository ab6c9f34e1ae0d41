import { randomBytes } from 'node:crypto';

import type {
  Credentials,
  PasswordChange,
  SignInResult,
  User,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import { HttpError, invalid } from '../http/errors';
import { sha256Of } from '../sha256';
import { hashPassword, passwordMatches } from '../users/passwords';
import {
  type Account,
  endSessionsOf,
  findAccountByEmail,
  lockAccount,
  saveAccount,
} from '../users/queries';
import {
  deleteIdleSessions,
  deleteSession,
  findSession,
  insertSession,
  renewSession,
} from './queries';

const HOUR_MS = 60 * 60 * 1000;
const IDLE_LIMIT_MS = 30 * 24 * HOUR_MS;

const wrongCredentials = () =>
  new HttpError('wrongCredentials', 'Wrong email or password.');
const deactivated = () =>
  new HttpError('deactivated', 'The office has deactivated this account.');
export const sessionEnded = () =>
  new HttpError('sessionEnded', 'Sign in to go on.');

/** Returns the account, or null if the email or the password is wrong. */
async function checkPassword(db: Db, email: string, password: string) {
  const account = await findAccountByEmail(db, email);
  if (!account) {
    // Takes as long as a real check, so that timing reveals no one's email.
    await hashPassword(password);
    return null;
  }
  const isRight = await passwordMatches(account.passwordHash, password);
  return isRight ? account : null;
}

/** A password is checked outside the transaction, so its account may have changed. */
async function lockCheckedUser(trx: Db, checked: Account) {
  const account = await lockAccount(trx, checked.user.id);
  if (account?.passwordHash !== checked.passwordHash) throw wrongCredentials();
  if (!account.user.active) throw deactivated();
  return account.user;
}

async function startSession(trx: Db, user: User): Promise<SignInResult> {
  const token = randomBytes(32).toString('base64url');
  const usedAt = Date.now();
  await deleteIdleSessions(trx, user.id, usedAt - IDLE_LIMIT_MS);
  await insertSession(trx, {
    tokenHash: sha256Of(token),
    userId: user.id,
    usedAt,
  });
  return { token, user };
}

export async function signIn(db: Db, { email, password }: Credentials) {
  const checked = await checkPassword(db, email, password);
  if (!checked) throw wrongCredentials();
  return inTransaction(db, async (trx) =>
    startSession(trx, await lockCheckedUser(trx, checked))
  );
}

/** Ends all of the caller's sessions, and starts a new one. */
export async function changePassword(
  db: Db,
  caller: User,
  { currentPassword, newPassword }: PasswordChange
) {
  const checked = await checkPassword(db, caller.email, currentPassword);
  // A 401 would send the app back to Sign-in.
  if (!checked) throw invalid({ currentPassword: 'Not your current password' });
  const passwordHash = await hashPassword(newPassword);
  return inTransaction(db, async (trx) => {
    const user = await lockCheckedUser(trx, checked);
    await saveAccount(trx, { user, passwordHash });
    await endSessionsOf(trx, user.id);
    return startSession(trx, user);
  });
}

/** Nothing is cached, so that an ended session ends at once in every process. */
export async function authenticate(db: Db, token: string): Promise<User> {
  const tokenHash = sha256Of(token);
  const session = await findSession(db, tokenHash);
  if (!session) throw sessionEnded();
  if (!session.user.active) throw deactivated();

  const idleMs = Date.now() - session.usedAt;
  if (idleMs > IDLE_LIMIT_MS) throw sessionEnded();
  if (idleMs > HOUR_MS) {
    // Reads should still work on a full disk. The next request tries again.
    await renewSession(db, tokenHash).catch(() => undefined);
  }
  return session.user;
}

export const signOut = (db: Db, token: string) =>
  deleteSession(db, sha256Of(token));
