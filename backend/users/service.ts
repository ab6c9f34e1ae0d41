import { randomUUID } from 'node:crypto';

import {
  type NewUser,
  type User,
  type UserChange,
  type UserWithProfile,
  canonicalEmail,
} from '@psf/core';

import { type Db, inTransaction } from '../db';
import { type Editor, recordEdit } from '../edits/service';
import { requireCoordinator } from '../http/access';
import { type Created, hasValues, requireUnchanged } from '../http/edits';
import { HttpError, idTaken, invalid, notFound } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import { hashPassword, passwordMatches } from './passwords';
import { changeProfile, readProfile } from './profiles';
import {
  endSessionsOf,
  findUser,
  insertAccount,
  listUsers,
  lockAccount,
  lockAllAccounts,
  saveAccount,
} from './queries';
import { renameInJobList } from './serverOrder';

export { listUsers };

const emailTaken = () => invalid({ email: 'Another user has this email' });

const isActiveCoordinator = (user: User) =>
  user.active && user.role === 'coordinator';

const userFields = (input: Omit<NewUser, 'password'>) => ({
  email: canonicalEmail(input.email),
  name: collapseSpaces(input.name),
  role: input.role,
});

export async function addUser(db: Db, input: NewUser) {
  const { id = randomUUID() } = input;
  const fields = userFields(input);
  const passwordHash = await hashPassword(input.password);
  return inTransaction(db, async (trx): Promise<Created<User>> => {
    const user = { id, ...fields, active: true };
    if (await insertAccount(trx, { user, passwordHash })) {
      return { record: user, isNew: true };
    }

    const stored = await lockAccount(trx, id);
    if (!stored) throw emailTaken();
    const isRetry =
      hasValues(stored.user, fields) &&
      (await passwordMatches(stored.passwordHash, input.password));
    if (!isRetry) throw idTaken('user');
    return { record: stored.user, isNew: false };
  });
}

export async function readUser(db: Db, id: string): Promise<UserWithProfile> {
  const user = await findUser(db, id);
  if (!user) throw notFound('user');
  return { ...user, profile: await readProfile(db, id) };
}

async function saveUser(
  db: Db,
  id: string,
  { profile, from, ...change }: UserChange,
  editor?: Editor
) {
  const newHash = change.password && (await hashPassword(change.password));
  return inTransaction(db, async (trx) => {
    // All are locked, or two coordinators could each remove the other.
    const accounts = await lockAllAccounts(trx);
    const stored = accounts.find(({ user }) => user.id === id);
    if (!stored) throw notFound('user');
    const merged = { ...stored.user, ...change };
    const user = { id, ...userFields(merged), active: merged.active };
    requireUnchanged('user', stored.user, user, from);

    const others = accounts
      .map((account) => account.user)
      .filter((other) => other.id !== id);
    if (others.some(({ email }) => email === user.email)) throw emailTaken();
    if (
      isActiveCoordinator(stored.user) &&
      ![user, ...others].some(isActiveCoordinator)
    ) {
      throw new HttpError(
        'conflict',
        'This is the last active coordinator. Add another first.'
      );
    }

    await saveAccount(trx, {
      user,
      passwordHash: newHash || stored.passwordHash,
    });
    await recordEdit(trx, { kind: 'user', id }, editor, {
      from: stored.user,
      to: user,
    });
    if (newHash || !user.active) await endSessionsOf(trx, id);
    if (!profile) return user;
    await changeProfile(trx, id, profile, editor);
    return readUser(trx, id);
  });
}

export async function changeUser(
  db: Db,
  id: string,
  change: UserChange,
  editor?: Editor
) {
  const user = await saveUser(db, id, change, editor);
  if (change.name !== undefined) await renameInJobList(db, id);
  return user;
}

/** A server may send their own account back as it is, beside their profile. */
export function onlyProfileOf(
  caller: User,
  { profile, ...account }: UserChange
): UserChange {
  if (!hasValues<object>(caller, account)) requireCoordinator(caller);
  return { profile };
}

/** Accounts are never deleted, so only a restore makes an id go missing. */
export async function findMissingUserIds(db: Db, ids: string[]) {
  const held = new Set((await listUsers(db)).map(({ id }) => id));
  return ids.filter((id) => !held.has(id));
}
