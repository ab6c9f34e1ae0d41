// What a restore undoes of the accounts, which have no timeline.
import type Sqlite from 'better-sqlite3';

import type { UsersTable } from '../db/tables';

const readUsers = (database: Sqlite.Database) =>
  database.prepare<[], UsersTable>('select * from users order by email').all();

function changesTo(latest: UsersTable, restored?: UsersTable) {
  if (!restored) return [`was added as a ${latest.role}`];
  return [
    restored.active > latest.active &&
      `was deactivated, and can sign in again until you run: psf user deactivate ${restored.email}`,
    restored.active < latest.active && 'was reactivated',
    restored.role !== latest.role && `became a ${latest.role}`,
    restored.email !== latest.email &&
      `changed their email, which is ${restored.email} again`,
    restored.passwordHash !== latest.passwordHash && 'got a new password',
  ].filter(Boolean);
}

export function lostAccountChanges(
  replaced: Sqlite.Database,
  restored: Sqlite.Database
) {
  const kept = new Map(readUsers(restored).map((user) => [user.id, user]));
  return readUsers(replaced).flatMap((user) =>
    changesTo(user, kept.get(user.id)).map(
      (change) => `${user.name} (${user.email}) ${change}`
    )
  );
}
