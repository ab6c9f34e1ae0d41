import { randomBytes } from 'node:crypto';

import {
  type Credentials,
  type PasswordChange,
  type SignInRequest,
  type SignInResult,
  type User,
  canonicalEmail,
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
  clearReplaces,
  deleteIdleSessions,
  deleteSessions,
  findSession,
  insertSession,
  renewSession,
  saveLastCall,
} from './queries';
import type { LimitGuess } from './rateLimit';

export { deleteSessions as revokeTokens } from './queries';

const HOUR_MS = 60 * 60 * 1000;
const IDLE_LIMIT_MS = 30 * 24 * HOUR_MS;
/** A user's calls are noted this often at most, since each note is a write. */
const LAST_CALL_STEP_MS = 5 * 60 * 1000;

const wrongCredentials = () =>
  new HttpError('wrongCredentials', 'Wrong email or password.');
const deactivated = () =>
  new HttpError('deactivated', 'The office has deactivated this account.');
export const sessionEnded = () =>
  new HttpError('sessionEnded', 'Sign in to go on.');

const isLive = ({ usedAt }: { usedAt: number }) =>
  Date.now() - usedAt <= IDLE_LIMIT_MS;

/** Returns the account, or nothing if the email or the password is wrong. */
async function checkPassword(
  db: Db,
  { email, password }: Credentials,
  signedInAs: User | null,
  limitGuess: LimitGuess
) {
  const account = await findAccountByEmail(db, email);
  const guess = {
    // A new password starts a new count, whichever process has set it.
    target: account?.passwordHash ?? canonicalEmail(email),
    hasAccount: account !== undefined,
    hasSession: signedInAs !== null && signedInAs.id === account?.user.id,
  };
  const isRight = await limitGuess(guess, async () => {
    if (account) return passwordMatches(account.passwordHash, password);
    // Takes as long as a real check, so that timing reveals no one's email.
    await hashPassword(password);
    return false;
  });
  return isRight ? account : undefined;
}

/** A password is checked outside the transaction, so its account may have changed. */
async function lockCheckedUser(trx: Db, checked: Account) {
  const account = await lockAccount(trx, checked.user.id);
  if (account?.passwordHash !== checked.passwordHash) throw wrongCredentials();
  if (!account.user.active) throw deactivated();
  return account.user;
}

async function startSession(
  trx: Db,
  user: User,
  replaces: string | null = null
): Promise<SignInResult> {
  const token = randomBytes(32).toString('base64url');
  const usedAt = Date.now();
  await deleteIdleSessions(trx, user.id, usedAt - IDLE_LIMIT_MS);
  await insertSession(trx, {
    tokenHash: sha256Of(token),
    userId: user.id,
    usedAt,
    replaces,
  });
  await saveLastCall(trx, user.id);
  return { token, user };
}

export async function signIn(
  db: Db,
  { replaces, ...credentials }: SignInRequest,
  limitGuess: LimitGuess
) {
  const held = replaces && (await findSession(db, replaces));
  const signedInAs = held && isLive(held) ? held.user : null;
  const checked = await checkPassword(db, credentials, signedInAs, limitGuess);
  if (!checked) throw wrongCredentials();
  return inTransaction(db, async (trx) =>
    startSession(trx, await lockCheckedUser(trx, checked), replaces)
  );
}

/** Ends all of the caller's sessions, and starts a new one. */
export async function changePassword(
  db: Db,
  caller: User,
  { currentPassword, newPassword }: PasswordChange,
  limitGuess: LimitGuess
) {
  const credentials = { email: caller.email, password: currentPassword };
  const checked = await checkPassword(db, credentials, caller, limitGuess);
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

/**
 * Waits for the new token's first use, because a phone that never got the reply
 * to its sign-in goes on working with the old one.
 */
async function endReplacedSession(db: Db, tokenHash: string, replaces: string) {
  await deleteSessions(db, [replaces]);
  await clearReplaces(db, tokenHash);
}

/** Nothing is cached, so that an ended session ends at once in every process. */
export async function authenticate(db: Db, token: string): Promise<User> {
  const tokenHash = sha256Of(token);
  const session = await findSession(db, tokenHash);
  if (!session) throw sessionEnded();
  if (!session.user.active) throw deactivated();
  if (!isLive(session)) throw sessionEnded();

  try {
    const { replaces, usedAt, lastCallAt, user } = session;
    if (replaces) await endReplacedSession(db, tokenHash, replaces);
    if (Date.now() - usedAt > HOUR_MS) await renewSession(db, tokenHash);
    // A time in the future was noted by a clock that has since been put right.
    if (Math.abs(Date.now() - lastCallAt) > LAST_CALL_STEP_MS) {
      await saveLastCall(db, user.id);
    }
  } catch {
    // Reads should still work on a full disk. The next request tries again.
  }
  return session.user;
}

export const signOut = (db: Db, token: string) =>
  deleteSessions(db, [sha256Of(token)]);
