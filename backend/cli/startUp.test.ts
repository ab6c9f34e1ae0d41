import { sql } from 'kysely';
import { once } from 'node:events';
import {
  chmodSync,
  mkdirSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { photoFolderIn, readConfig, sqliteFileIn } from '../config';
import { openDatabase } from '../db';
import { listen } from '../http/listening';
import { startBackend } from '../server';
import { makeCertificate } from '../testing/certificate';
import { bundleProgram } from '../testing/process';
import { emptyStorage, startUpFault } from '../testing/startUp';
import { startStubBucket } from '../testing/stubBucket';

const psf = await bundleProgram();
afterAll(psf.remove);
const unprivileged = await bundleProgram('backend/testing/unprivilegedMain.ts');
afterAll(unprivileged.remove);

/** Holds a port, and hangs up on whoever connects to it. */
async function takePort() {
  const server = createServer((socket) =>
    socket.once('data', () => socket.resetAndDestroy())
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return String(server.address().port);
}

// Root, and any user on some systems, may use a low port.
const DENIED = Object.assign(new Error('permission denied'), {
  code: 'EACCES',
});

describe('listening', () => {
  it('prints one line for a port in use', async () => {
    const PORT = await takePort();
    const env = { ...(await emptyStorage()), PORT };
    expect(await psf.run(['serve'], env)).toEqual({
      code: 1,
      stdout: '',
      stderr: `psf: Cannot listen on 127.0.0.1, port ${PORT} (EADDRINUSE). The port is in use, perhaps by another psf. Stop that program, or set another PORT.\n`,
    });
  });

  it('explains a privileged port', async () => {
    const app = { ready() {}, listen: () => Promise.reject(DENIED) };
    await expect(listen(app, { host: '127.0.0.1', port: 443 })).rejects.toThrow(
      /port 443 .* below 1024\. Set a higher PORT/
    );
  });

  it.each([
    [
      { HOST: '203.0.113.1', TRUST_PROXY: 'true' },
      /not an address of this machine\. Set HOST/,
    ],
    [{ TRUST_PROXY: 'caddy' }, /^TRUST_PROXY must be/],
    [
      { DATABASE_URL: 'postgres://psf:hunter2#@127.0.0.1/psf' },
      /percent-encode/,
    ],
    [{ S3_ENDPOINT: 'http://id:hunter2@127.0.0.1' }, /must hold no key/],
  ])('explains %j', async (settings, message) => {
    const env = { ...(await emptyStorage()), ...settings };
    expect(await startUpFault(env)).toMatch(message);
  });

  it('explains missing, swapped and mismatched TLS files', async () => {
    const env = await emptyStorage();
    const pair = makeCertificate(env.DATA_DIR);
    const other = makeCertificate(env.DATA_DIR, 'ed25519');
    for (const [settings, message] of [
      [{ TLS_CERT: join(env.DATA_DIR, 'none') }, /TLS_CERT .* no such file/],
      [{ TLS_KEY: '-----BEGIN hunter2' }, /TLS_KEY .* full path/],
      [{ TLS_CERT: pair.TLS_KEY }, /read TLS_CERT .* something else/],
      [{ TLS_KEY: pair.TLS_CERT }, /read TLS_KEY .* something else/],
      [{ TLS_KEY: other.TLS_KEY }, /not the key of TLS_CERT\. Give the pair/],
    ]) {
      expect(await startUpFault({ ...env, ...pair, ...settings })).toMatch(
        message
      );
    }
  });
});

describe('the data folder', () => {
  it('explains one that is a file', async () => {
    const env = await emptyStorage({ embedded: true });
    const DATA_DIR = join(env.DATA_DIR, 'file');
    writeFileSync(DATA_DIR, '');
    const { stderr } = await psf.run(['serve'], { ...env, DATA_DIR });
    expect(stderr).toContain(DATA_DIR);
    expect(stderr).toMatch(/must be a folder\. Move the file/);
  });

  it.each([
    ['a folder that this user may not read', 0o000, 'photos'],
    ['a database that this user may not write', 0o777, 'psf.sqlite'],
  ])('explains %s', async (_fault, folderMode, name) => {
    const env = await emptyStorage({ embedded: true });
    await (await openDatabase(readConfig(env))).destroy();
    chmodSync(sqliteFileIn(env.DATA_DIR), 0o444);
    chmodSync(env.DATA_DIR, folderMode);
    const { stderr } = await unprivileged.run(['serve'], env);
    chmodSync(env.DATA_DIR, 0o700);
    expect(stderr).toContain(`${join(env.DATA_DIR, name)} (EACCES)`);
    expect(stderr).toMatch(/lacks permission\..*chown/);
  });

  it('may hold a few photo folders that this user may not write, but not most', async () => {
    const env = await emptyStorage({ embedded: true });
    chmodSync(env.DATA_DIR, 0o777);
    const photos = photoFolderIn(env.DATA_DIR);
    async function faultWithReadOnlyFolders(count: number) {
      for (let n = 0; n < count; n += 1) {
        const folder = join(photos, n.toString(16).padStart(2, '0'));
        mkdirSync(folder, { recursive: true });
        chmodSync(folder, 0o555);
      }
      chmodSync(photos, 0o777);
      // The port is checked last, so it ends a start that passed the other checks.
      const PORT = await takePort();
      return (await unprivileged.run(['serve'], { ...env, PORT })).stderr;
    }
    expect(await faultWithReadOnlyFolders(3)).toContain('EADDRINUSE');
    expect(await faultWithReadOnlyFolders(256)).toMatch(
      /Cannot store photos .* lacks permission/
    );
  });
});

describe('the database', () => {
  it.each([
    ['overwritten', (file) => writeFileSync(file, 'not a database'.repeat(99))],
    ['cut short', (file) => truncateSync(file, statSync(file).size / 2)],
  ])('is left as it is when %s', async (_how, damage) => {
    const env = await emptyStorage({ embedded: true });
    await (await startBackend(readConfig(env))).close();
    const file = sqliteFileIn(env.DATA_DIR);
    damage(file);
    const damaged = readFileSync(file);
    expect(await startUpFault(env)).toMatch(
      /psf\.sqlite .* damaged\..*psf restore/
    );
    expect(readFileSync(file).equals(damaged)).toBe(true);
  });

  it('may be from a later release', async () => {
    const env = await emptyStorage();
    const { db, close } = await startBackend(readConfig(env));
    await sql`insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00.000Z')`.execute(
      db
    );
    await close();
    expect(await startUpFault(env)).toMatch(/later release .* Install that/);
  });

  it('may not answer', async () => {
    const DATABASE_URL = `postgres://psf:hunter2@127.0.0.1:${await takePort()}/psf`;
    const env = { ...(await emptyStorage()), DATABASE_URL };
    expect(await startUpFault(env)).toMatch(
      /PostgreSQL does not answer\. Check/
    );
  });
});

describe('the bucket', () => {
  it.each([
    [403, /key was refused\. Check S3_ACCESS_KEY_ID/],
    [404, /no such bucket\. Create it/],
    [301, /another region\. Check S3_REGION/],
  ])('stops the start by answering %i', async (status, message) => {
    const bucket = await startStubBucket();
    bucket.answer = () => status;
    const env = { ...(await emptyStorage()), ...bucket.env };
    expect(await startUpFault(env)).toMatch(message);
  });

  it('needs its CA to be given', async () => {
    const storage = await emptyStorage();
    const { TLS_CERT, TLS_KEY } = makeCertificate(storage.DATA_DIR);
    const bucket = await startStubBucket({
      cert: readFileSync(TLS_CERT),
      key: readFileSync(TLS_KEY),
    });
    const env = { ...storage, ...bucket.env };
    expect(await startUpFault(env)).toMatch(
      /not trusted\. Set NODE_EXTRA_CA_CERTS/
    );

    const { stop } = await psf.serve({ ...env, NODE_EXTRA_CA_CERTS: TLS_CERT });
    expect(bucket.sizes).toContain(1);
    await stop();
  });

  it('does not stop the start by an outage, which is logged', async () => {
    const { url, stop } = await psf.serve({
      ...(await emptyStorage()),
      ...(await startStubBucket()).env,
      S3_ENDPOINT: `http://127.0.0.1:${await takePort()}`,
      LOG_LEVEL: 'error',
    });
    const { code } = await (await fetch(`${url}/api/health`)).json();
    expect(code).toBe('photoStoreDown');
    expect((await stop()).stderr).toMatch(/not answer\. Check S3_ENDPOINT/);
  });
});
