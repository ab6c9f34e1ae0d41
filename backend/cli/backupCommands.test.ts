import { chmod, chown, mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { mediaPathIn } from '../backup/mediaFiles';
import { rot, startLiveOffice } from '../backup/testing/liveOffice';
import { sqliteFileIn } from '../config';
import { proofKey } from '../media';
import { startTestBackend } from '../testing';
import { attemptOn, makeJpeg, photoFor, setUpOffice } from '../testing/office';
import { bundleProgram } from '../testing/process';
import { addSignedProof } from '../testing/readyProof';
import { emptyStorage } from '../testing/startUp';
import { startStubBucket } from '../testing/stubBucket';

const psf = await bundleProgram();
afterAll(psf.remove);

it('psf restore lists the accounts to check, and fails for a damaged photo', async () => {
  const { env, folder, target, server, upload } = await startLiveOffice();
  const [{ key }] = [await upload(), await upload()];
  expect((await psf.run(['backup', folder], env)).code).toBe(0);
  await rot(mediaPathIn(folder, key));

  const { code, stdout, stderr } = await psf.run(['restore', folder], {
    DATA_DIR: target.dataDir,
  });
  expect(stdout).toContain('Restored the database and 1 photo,');
  expect(stdout).toContain(`${server.email}\tserver\tSam Server`);
  expect(stdout).toContain('A password changed since is the old one again');
  expect(stderr).toMatch(/2026-CV-01234, Dana Whitfield: .*Mar 1, 2025/);
  expect([code, stderr]).toEqual([1, expect.stringContaining(key)]);
});

it('psf backup counts signed proofs, and psf restore lists those signed since', async () => {
  const live = await startLiveOffice();
  await addSignedProof(live);
  const contents = 'the database, 1 photo and 1 signed proof';
  expect((await psf.run(['backup', live.folder], live.env)).stdout).toContain(
    `Backed up ${contents}`
  );
  const { proof } = await addSignedProof(live);
  await live.stop();

  const { code, stdout } = await psf.run(
    ['restore', '--replace', live.folder],
    live.env
  );
  expect([code, stdout]).toEqual([0, expect.stringContaining(contents)]);
  expect(stdout).toMatch(/no longer on record.*Kept 1 PDF /s);
  expect(stdout).toContain(`photos/${proofKey(proof)}`);
});

it('psf restore needs no root for a backup that was made read-only', async () => {
  const unprivileged = await bundleProgram(
    'backend/testing/unprivilegedMain.ts'
  );
  onTestFinished(unprivileged.remove);
  const env = await emptyStorage({ embedded: true });
  await chmod(env.DATA_DIR, 0o777);
  const folder = join(env.DATA_DIR, 'backup');
  await unprivileged.addCoordinator(env);
  await unprivileged.run(['backup', folder], env);
  await chmod(sqliteFileIn(folder), 0o400);

  expect(
    await unprivileged.run(['restore', '--replace', folder], env)
  ).toMatchObject({ code: 0, stderr: '' });
});

it('psf after-restore ends every session and keeps later files, on any store', async () => {
  const { url, db, storage, close } = await startTestBackend();
  onTestFinished(close);
  const people = await setUpOffice(url);
  const { office, server } = people;
  const { proof } = await addSignedProof(people);
  await db.deleteFrom('photos').execute();
  await db.deleteFrom('proofs').execute();

  const { code, stdout } = await psf.run(['after-restore'], storage.env);
  expect([code, stdout]).toEqual([0, expect.stringContaining('Kept 1 photo ')]);
  expect(stdout).toContain(proofKey(proof));
  for (const user of [office, server]) {
    expect(stdout).toContain(user.email);
    expect((await user.get('/auth/me')).body.code).toBe('sessionEnded');
  }
});

it('psf after-restore works with a key that may not list the bucket, but not a wrong one', async () => {
  const bucket = await startStubBucket();
  bucket.answer = () => 403;
  const env = { ...(await emptyStorage()), ...bucket.env };
  await psf.addCoordinator(env);
  expect(await psf.run(['after-restore'], env)).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/may not list.*Ask every server/s),
  });
  bucket.codeFor403 = 'SignatureDoesNotMatch';
  expect((await psf.run(['after-restore'], env)).code).toBe(1);
});

it("leaves every file in a folder to that folder's owner", async () => {
  const live = await startLiveOffice();
  await live.upload();
  await psf.run(['backup', live.folder], live.env);
  // Only root can give a folder away, and CI runs as root.
  const owner = process.getuid() || 54321;
  const home = live.pathOf('service');
  await mkdir(home);
  await chown(home, owner, -1);
  const DATA_DIR = join(home, 'psf', 'data');

  for (const { code } of [
    await psf.addCoordinator({ DATA_DIR }),
    await psf.run(['restore', '--replace', live.folder], { DATA_DIR }),
    await psf.run(['backup', join(home, 'backups', 'today')], { DATA_DIR }),
  ]) {
    expect(code).toBe(0);
  }
  await live.withRestored(
    { ...live.config, dataDir: DATA_DIR },
    async (server) => {
      const { form } = photoFor(attemptOn(live.job), await makeJpeg());
      expect((await server.post('/photos', form)).status).toBe(201);
      const names = await readdir(home, { recursive: true });
      expect(names).toContain(join('psf', 'data', 'psf.sqlite-wal'));
      for (const name of names) {
        expect([name, (await stat(join(home, name))).uid]).toEqual([
          name,
          owner,
        ]);
      }
    }
  );
});
