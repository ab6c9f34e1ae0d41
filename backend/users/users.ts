import { randomUUID } from 'node:crypto';

import {
  type NewUser,
  type User,
  type UserChange,
  canonicalEmail,
} from '@psf/core';

import { hashPassword, passwordMatches } from '../auth/passwords';
import { endSessionsOf } from '../auth/sessions';
import { type Db, inTransaction } from '../db';
import { type Created, hasValues } from '../http/edits';
import { HttpError, idTaken, invalid, notFound } from '../http/errors';
import { collapseSpaces } from '../http/validation';
import { USER_COLUMNS, toUser } from './userRow';

const emailTaken = () => invalid({ email: 'Another user has this email' });
const coordinates = (user: User) => user.active && user.role === 'coordinator';

export async function listUsers(db: Db): Promise<User[]> {
  const rows = await db.selectFrom('users').select(USER_COLUMNS).execute();
  return rows.map(toUser).sort((a, b) => a.name.localeCompare(b.name, 'en'));
}

export async function addUser(db: Db, input: NewUser): Promise<Created<User>> {
  const profile = {
    id: input.id ?? randomUUID(),
    email: canonicalEmail(input.email),
    name: collapseSpaces(input.name),
    role: input.role,
  };
  const passwordHash = await hashPassword(input.password);
  const added = await db
    .insertInto('users')
    .values({ ...profile, active: 1, passwordHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning(USER_COLUMNS)
    .execute();
  if (added[0]) return { record: toUser(added[0]), isNew: true };

  const earlier = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', profile.id)
    .executeTakeFirst();
  if (!earlier) throw emailTaken();
  const isRetry =
    hasValues(earlier, profile) &&
    (await passwordMatches(earlier.passwordHash, input.password));
  if (!isRetry) throw idTaken('user');
  return { record: toUser(earlier), isNew: false };
}

export async function changeUser(db: Db, id: string, change: UserChange) {
  const passwordHash = change.password && (await hashPassword(change.password));
  return inTransaction(db, async (trx): Promise<User> => {
    // All are locked, or two coordinators could each remove the other.
    const rows = await trx
      .selectFrom('users')
      .select(USER_COLUMNS)
      .orderBy('id')
      .forUpdate()
      .execute();
    const before = rows.map(toUser).find((user) => user.id === id);
    if (!before) throw notFound('user');
    const others = rows.map(toUser).filter((user) => user.id !== id);
    const user = {
      id,
      email: canonicalEmail(change.email ?? before.email),
      name: collapseSpaces(change.name ?? before.name),
      role: change.role ?? before.role,
      active: change.active ?? before.active,
    };
    if (others.some(({ email }) => email === user.email)) throw emailTaken();
    if (coordinates(before) && ![user, ...others].some(coordinates)) {
      throw new HttpError(
        'conflict',
        'This is the last active coordinator. Add another first.'
      );
    }
    await trx
      .updateTable('users')
      .set({ ...user, active: user.active ? 1 : 0, passwordHash })
      .where('id', '=', id)
      .execute();
    if (passwordHash || !user.active) await endSessionsOf(trx, id);
    return user;
  });
}
