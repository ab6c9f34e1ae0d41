import { afterEach, beforeEach, expect, it } from 'vitest';

import { demoConfig, prepareDemo } from '.';
import { openDatabase } from '../db';
import { makeStorage } from '../testing/storage';

let storage;
let config;

beforeEach(async () => {
  storage = await makeStorage({ embedded: true });
  config = demoConfig(storage.env);
});

afterEach(() => storage.remove());

it('keeps its passwords over a restart, and shares them with no other demo', async () => {
  const first = await prepareDemo(config);
  expect(await prepareDemo(config)).toEqual(first);
  const other = await prepareDemo({
    ...config,
    dataDir: `${config.dataDir}/other`,
  });
  expect(
    new Set([...first, ...other].map(({ password }) => password)).size
  ).toBe(8);
});

it('stays out of real data', async () => {
  await (await openDatabase(config)).destroy();
  await expect(prepareDemo(config)).rejects.toThrow('holds real data');
  expect(
    demoConfig({ DATABASE_URL: 'postgres://127.0.0.1/real' })
  ).toMatchObject({
    databaseUrl: null,
    dataDir: expect.stringMatching(/demo-data$/),
  });
});
