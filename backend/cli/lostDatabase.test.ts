import { randomUUID } from 'node:crypto';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { readConfig, sqliteFileIn } from '../config';
import { openDatabase } from '../db';
import { openMediaStore, photoKey } from '../media';
import { startBackend } from '../server';
import { sha256Of } from '../sha256';
import { bundleProgram } from '../testing/process';
import { makeStorage } from '../testing/storage';

const psf = await bundleProgram();
afterAll(psf.remove);

async function photosWithoutDatabase(options?) {
  const { env, dataDir, remove } = await makeStorage(options);
  onTestFinished(remove);
  const config = readConfig(env);
  const key = photoKey({ id: randomUUID(), sha256: sha256Of('photo') });
  await (await openMediaStore(config)).put(key, Buffer.from('photo'));
  return { env, config, files: () => readdir(dataDir, { recursive: true }) };
}

it.each([
  'serve',
  'demo',
  'user add --email a@example.com --name A --role coordinator',
  'user list',
  'addresses import a.csv',
])('refuses to %s, says how to restore, and creates nothing', async (line) => {
  const { env, files } = await photosWithoutDatabase({ embedded: true });
  const before = await files();
  const { code, stderr } = await psf.run(line.split(' '), env);
  expect(stderr).toMatch(/holds photos, but .*psf\.sqlite .*"psf restore /);
  expect([code, await files()]).toEqual([1, before]);
});

it('refuses every start on any store, also where only the tables were made', async () => {
  const { config } = await photosWithoutDatabase();
  const remedy = config.databaseUrl ? 'pg_restore' : 'psf restore';
  await expect(startBackend(config)).rejects.toThrow(remedy);
  await expect(startBackend(config)).rejects.toThrow(remedy);
  await (await openDatabase(config)).destroy();
  await expect(startBackend(config)).rejects.toThrow(remedy);
});

it('refuses a database file of no bytes, and leaves its log alone', async () => {
  const { config } = await photosWithoutDatabase({ embedded: true });
  const file = sqliteFileIn(config.dataDir);
  await writeFile(file, '');
  await writeFile(`${file}-wal`, 'the last commits');
  await expect(startBackend(config)).rejects.toThrow('missing or empty');
  expect(await readFile(file, 'utf8')).toBe('');
  expect(await readFile(`${file}-wal`, 'utf8')).toBe('the last commits');
});
