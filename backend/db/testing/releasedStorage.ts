import { Kysely, sql } from 'kysely';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sha256OfFile } from '../../backup/files';
import { restore } from '../../backup/restore';
import { readConfig } from '../../config';
import { openMediaStore } from '../../media';
import { startBackend } from '../../server';
import { createCaller, signInAt } from '../../testing/office';
import { makeStorage } from '../../testing/storage';
import { postgresDialect } from '../postgres';
import { sqliteDialect } from '../sqlite';

const DATABASE_FILE = 'psf.sqlite';
const KEYED_BY_JOB = ['jobSearch', 'jobList'];

export async function writeReleasedStorage(released, config) {
  const { schema, rows, backupManifest } = released;
  const { databaseUrl, dataDir } = config;
  const db = new Kysely({
    dialect: databaseUrl
      ? postgresDialect(databaseUrl)
      : sqliteDialect(join(dataDir, DATABASE_FILE)),
  });
  for (const statement of databaseUrl ? schema.postgres : schema.sqlite) {
    await sql.raw(statement).execute(db);
  }
  for (const [table, tableRows] of Object.entries(rows)) {
    // The database numbers the rows again, which also moves its counter on.
    for (const { seq, ...row } of tableRows) {
      await db
        .insertInto(table)
        .values(KEYED_BY_JOB.includes(table) ? { seq, ...row } : row)
        .execute();
    }
  }
  // Sessions and closed jobs last 30 days, so these times move on with the clock.
  const age = Date.now() - Date.parse(backupManifest.createdAt);
  await sql`update sessions set "usedAt" = "usedAt" + ${age}
    where "usedAt" > 0`.execute(db);
  await sql`update jobs set "listedUntil" = "listedUntil" + ${age}
    where status not in ('open', 'deleted')`.execute(db);
  await db.destroy();
  const media = await openMediaStore(config);
  for (const [key, base64] of Object.entries(released.photoFiles)) {
    await media.put(key, Buffer.from(base64, 'base64'));
  }
}

async function restoreReleasedBackup(released, config) {
  const backup = await makeStorage({ embedded: true });
  await writeReleasedStorage(released, readConfig(backup.env));
  // The file was rebuilt from text, so its bytes are not the original's.
  const databaseSha256 = await sha256OfFile(
    join(backup.dataDir, DATABASE_FILE)
  );
  await writeFile(
    join(backup.dataDir, 'backup.json'),
    JSON.stringify({ ...released.backupManifest, databaseSha256 })
  );
  await restore(config, backup.dataDir);
  await backup.remove();
}

/** Starts a backend on what a release stored, or on a restored backup of that. */
export async function startOnReleased(released, isRestored: boolean) {
  const storage = await makeStorage({ embedded: isRestored });
  const config = readConfig(storage.env);
  await (isRestored ? restoreReleasedBackup : writeReleasedStorage)(
    released,
    config
  );
  const backend = await startBackend(config);
  const callerFor = (email, token) =>
    isRestored
      ? signInAt(backend.url, email, released.password)
      : createCaller(backend.url, token);
  return {
    backend: { ...backend, config },
    office: await callerFor('olive@example.com', released.tokens.coordinator),
    server: await callerFor('sam@example.com', released.tokens.server),
    close: () => backend.close().then(storage.remove),
  };
}
