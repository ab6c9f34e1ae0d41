import { Kysely, sql } from 'kysely';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { sha256OfFile } from '../backup/files';
import { restore } from '../backup/restore';
import { readConfig } from '../config';
import { openMediaStore } from '../media';
import { startBackend } from '../server';
import { sha256Of } from '../sha256';
import { attemptOn, createCaller, signInAt } from '../testing/office';
import { makeStorage } from '../testing/storage';
// Written by release 1.1.0: a backup's schema, rows and photos, the attempts that
// it was sent, and the lists that it replied with. It must never be edited.
import released from '../testing/storage-1.1.0.json';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';

const { schema, rows, replies, tokens, backupManifest } = released;
const DATABASE_FILE = 'psf.sqlite';
const jobWith = (wanted) => rows.jobs.find(({ status }) => status === wanted);

async function writeReleasedStorage(config) {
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
      await db.insertInto(table).values(row).execute();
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

async function restoreReleasedBackup(config) {
  const backup = await makeStorage({ embedded: true });
  await writeReleasedStorage(readConfig(backup.env));
  // The file was rebuilt from text, so its bytes are not the original's.
  const databaseSha256 = await sha256OfFile(
    join(backup.dataDir, DATABASE_FILE)
  );
  await writeFile(
    join(backup.dataDir, 'backup.json'),
    JSON.stringify({ ...backupManifest, databaseSha256 })
  );
  await restore(config, backup.dataDir);
  await backup.remove();
}

describe.each([
  ['storage', writeReleasedStorage, false],
  ['backup', restoreReleasedBackup, true],
])('the %s of 1.1.0', (_name, write, isRestored) => {
  let backend;
  let office;
  let server;
  const list = async (caller, path) => (await caller.get(path)).body.items;

  beforeAll(async () => {
    const storage = await makeStorage({ embedded: isRestored });
    const config = readConfig(storage.env);
    await write(config);
    backend = await startBackend(config);
    const callerFor = (email, token) =>
      isRestored
        ? signInAt(backend.url, email, released.password)
        : createCaller(backend.url, token);
    office = await callerFor('olive@example.com', tokens.coordinator);
    server = await callerFor('sam@example.com', tokens.server);
    return async () => {
      await backend.close();
      await storage.remove();
    };
  });

  it('keeps its passwords, and its tokens unless it was restored', async () => {
    const old = await createCaller(backend.url, tokens.server).get('/auth/me');
    expect(old.status).toBe(isRestored ? 401 : 200);
    const { body: user } = await server.get('/auth/me');
    const again = await signInAt(
      backend.url,
      'sam@example.com',
      released.password
    );
    expect(again).toMatchObject(user);
    const former = await createCaller(backend.url, tokens.deactivated).get(
      '/auth/me'
    );
    expect(former.body.code).toBe('deactivated');
  });

  it.each(Object.keys(replies))('lists %s as before', async (path) => {
    expect(await list(office, path)).toMatchObject(replies[path]);
  });

  it("lists a server's jobs, with versions above their attempt counts", async () => {
    expect(await list(server, '/jobs?assigned=me')).toMatchObject([
      { status: 'open', attemptCount: 1, version: 3 },
      { status: 'served', attemptCount: 1, version: 3 },
      { status: 'nonserved', attemptCount: 0, version: 2 },
    ]);
    expect(await list(server, '/attempts?assigned=me')).toMatchObject(
      released.uploads.toReversed()
    );
  });

  it('gives each job the time zone of its pin', async () => {
    expect(await list(office, '/jobs')).toMatchObject(
      replies['/jobs'].map(() => ({
        timeZone: 'America/Chicago',
        timeZoneSource: 'pin',
      }))
    );
  });

  it.each(rows.photos)('serves photo %# unchanged', async ({ id, sha256 }) => {
    expect(sha256Of((await server.get(`/photos/${id}`)).body)).toBe(sha256);
    expect((await server.get(`/photos/${id}/thumbnail`)).status).toBe(200);
  });

  it.each([
    ['do huong 917', 'open'],
    ['2:26-cv-455-ABC', 'served'],
    ['delarosa bjorn ostergaard', 'nonserved'],
    ['伟强', 'cancelled'],
  ])('finds %j, which is %s', async (q, status) => {
    for (const filter of [{ q }, { q, status }]) {
      expect(
        await list(office, `/jobs?${new URLSearchParams(filter)}`)
      ).toMatchObject([{ id: jobWith(status).id }]);
    }
  });

  it('still matches its imported addresses', async () => {
    const job = jobWith('nonserved');
    expect((await office.post('/pins', job)).body).toEqual({
      lat: job.lat,
      lon: job.lon,
      pinSource: 'point',
    });
  });

  it.each(released.uploads)(
    'recognises a replay of attempt %#',
    async (body) => {
      const replay = await server.post('/attempts', body);
      expect([replay.status, replay.body.job.attemptCount]).toEqual([200, 1]);
      const altered = await server.post('/attempts', {
        ...body,
        notes: 'Other',
      });
      expect(altered.status).toBe(409);
    }
  );

  it('takes new jobs, and attempts on a reassigned or deleted one', async () => {
    const [{ id, ...fields }] = replies['/jobs'];
    expect((await office.post('/jobs', fields)).status).toBe(201);
    expect(await list(office, '/jobs?q=leted')).toEqual([]);
    for (const job of [jobWith('cancelled'), jobWith('deleted')]) {
      expect((await server.post('/attempts', attemptOn(job))).status).toBe(201);
    }
    expect(await list(office, '/jobs?q=leted')).toMatchObject([
      { status: 'cancelled' },
    ]);
  });
});
