import { cp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, it } from 'vitest';

import { sqliteFileIn } from '../config';
import { photoKey } from '../media';
import { attemptOn, createCaller, makeJpeg, photoFor } from '../testing/office';
import { backUp } from './backup';
import { mediaPathIn } from './mediaFiles';
import { restore } from './restore';
import { withStagingFolder } from './staging';
import { expectPhotos, rot, startLiveOffice } from './testing/liveOffice';

let live;
let upload;
let folder: string;
let target;

beforeEach(async () => {
  live = await startLiveOffice();
  ({ upload, folder, target } = live);
});

async function everyRow(db) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
}

it('restores every row and every byte, with its sessions ended', async () => {
  const sent = [await upload(), await upload()];
  expect(await backUp(live.config, folder)).toMatchObject({
    photoCount: 2,
    damagedPhotos: [],
  });
  await restore(target, folder);

  const { sessions, ...rows } = await everyRow(live.db);
  await live.withRestored(target, async (caller, { db }) => {
    expect(await everyRow(db)).toEqual({
      ...rows,
      sessions: expect.anything(),
      // Signing in to the restored backend is a call.
      users: rows.users.map((user) => ({
        ...user,
        lastCallAt: expect.any(Number),
      })),
      restores: [{ restoredAt: expect.any(Number) }],
    });
    const tokens = sessions.map(({ tokenHash }) => tokenHash);
    const revived = db
      .selectFrom('sessions')
      .selectAll()
      .where('tokenHash', 'in', tokens)
      .where('usedAt', '>', 0);
    expect(await revived.execute()).toEqual([]);
    await expectPhotos(caller, sent);
  });
});

it('refuses the token of a user deactivated since, and lists their account', async () => {
  const { office, server } = live;
  const deactivate = async ({ id }) =>
    expect((await office.put(`/users/${id}`, { active: false })).status).toBe(
      200
    );
  await deactivate(await live.addSignedInUser());
  await backUp(live.config, folder);
  await deactivate(server);

  const { activeUsers } = await restore(target, folder);
  expect(activeUsers.map(({ id }) => id).sort()).toEqual(
    [office.id, server.id].sort()
  );
  await live.withRestored(target, async (_caller, { url }) => {
    for (const { token } of [office, server]) {
      expect((await createCaller(url, token).get('/auth/me')).status).toBe(401);
    }
  });
});

it.each([
  ['altered', rot],
  ['missing', rm],
])(
  'restores all the rest, and names a photo that is %s',
  async (_how, damage) => {
    const [{ key }, whole] = [await upload(), await upload()];
    await backUp(live.config, folder);
    await damage(mediaPathIn(folder, key));

    expect(await restore(target, folder)).toMatchObject({
      photoCount: 1,
      lostFiles: [
        {
          key,
          name: '2026-CV-01234, Dana Whitfield: the attempt of Mar 1, 2025, 9:30 PM CST by Sam Server',
        },
      ],
    });
    await live.withRestored(target, async (caller, { db }) => {
      expect((await everyRow(db)).attempts).toHaveLength(2);
      await expectPhotos(caller, [whole]);
    });
  }
);

it('names a damaged photo whose attempt may have come after the backup', async () => {
  const photo = photoFor(attemptOn(live.job), await makeJpeg());
  await live.server.post('/photos', photo.form);
  await backUp(live.config, folder);
  const key = photoKey(photo);
  await rot(mediaPathIn(folder, key));
  expect((await restore(target, folder)).lostFiles).toMatchObject([{ key }]);
});

it('takes the good copy of each photo, from the backup or the replaced data', async () => {
  const sent = [await upload(), await upload()];
  await backUp(live.config, folder);
  await live.stop();
  await rot(mediaPathIn(folder, sent[0].key));
  await rot(mediaPathIn(live.config.dataDir, sent[1].key));

  expect(await restore(live.config, folder, { replace: true })).toMatchObject({
    photoCount: 2,
    lostFiles: [],
    recoveredFiles: [{ key: sent[0].key }],
  });
  await live.withRestored(live.config, (caller) => expectPhotos(caller, sent));
});

it.each([
  ['is replaced', () => undefined, { replace: true }],
  ['is gone', rm, {}],
  ['has no bytes', (file) => writeFile(file, ''), {}],
])(
  'keeps later photos for their attempts when the database %s',
  async (_how, lose, options) => {
    const earlier = await upload();
    await backUp(live.config, folder);
    const later = await upload();
    await live.stop();
    await lose(sqliteFileIn(live.config.dataDir));

    expect((await restore(live.config, folder, options)).laterPhotoCount).toBe(
      1
    );
    await live.withRestored(live.config, async (caller) => {
      const { status, body } = await caller.post('/attempts/resent', {
        attempt: later.attempt,
        photos: [later.photo],
      });
      expect([status, body.flags]).toEqual([201, []]);
      await expectPhotos(caller, [earlier, later]);
    });
  }
);

it.each([
  ['database is altered', rot, 'psf.sqlite', 'its database has changed'],
  ['database is missing', rm, 'psf.sqlite', 'its database is missing'],
  ['manifest is altered', rot, 'backup.json', 'is not a finished backup'],
])('restores nothing if its %s', async (_fault, damage, file, cause) => {
  await upload();
  await backUp(live.config, folder);
  await damage(join(folder, file));
  await expect(restore(target, folder)).rejects.toThrow(cause);
  expect(await readdir(target.dataDir).catch(() => [])).toEqual([]);
});

it('replaces data only when told to, even ruined data, and keeps it', async () => {
  const { key, bytes } = await upload();
  await backUp(live.config, folder);
  await restore(target, folder);
  await writeFile(sqliteFileIn(target.dataDir), 'not a database any more');

  await expect(restore(target, folder)).rejects.toThrow('already holds data');
  const { setAsideIn } = await restore(target, folder, { replace: true });
  expect(await readFile(sqliteFileIn(setAsideIn), 'utf8')).toBe(
    'not a database any more'
  );
  expect(await readFile(mediaPathIn(setAsideIn, key))).toEqual(bytes);
  await live.withRestored(target, async (_caller, { db }) => {
    expect((await everyRow(db)).attempts).toHaveLength(1);
  });
});

it('will not restore beside a running backend', async () => {
  await backUp(live.config, folder);
  await expect(restore(live.config, folder, { replace: true })).rejects.toThrow(
    'Stop it first'
  );
  await upload();
});

it('will not restore a backup over itself', async () => {
  await backUp(live.config, folder);
  await expect(
    restore({ ...target, dataDir: folder }, folder, { replace: true })
  ).rejects.toThrow('the backup itself');
  expect((await restore(target, folder)).activeUsers).toHaveLength(2);
});

it('will not restore beside another restore, and clears up after a killed one', async () => {
  await backUp(live.config, folder);
  await withStagingFolder(target.dataDir, async (staged) => {
    await expect(restore(target, folder)).rejects.toThrow('Stop it first');
    await cp(staged, `${staged}-killed`, { recursive: true });
  });
  await restore(target, folder);
  expect((await readdir(target.dataDir)).sort()).toEqual([
    'photos',
    'psf.sqlite',
  ]);
});
