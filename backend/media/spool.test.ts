import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';

import { makeStorage } from '../testing/storage';
import { Spool } from './spool';

it('gives back its bytes from memory, from a file, or from both', async () => {
  const { dataDir, remove } = await makeStorage({ embedded: true });
  onTestFinished(remove);
  const chunks = [randomBytes(700_000), randomBytes(700_000), randomBytes(1)];
  const whole = Buffer.concat(chunks);
  // Each stays open, so the later ones find the shared memory used up.
  for (let count = 0; count < 20; count++) {
    const spool = new Spool(dataDir);
    onTestFinished(() => spool.close());
    for (const chunk of chunks) await spool.append(chunk);
    expect(whole.equals(await spool.toBuffer())).toBe(true);
    expect(whole.equals(await buffer(spool.toStream()))).toBe(true);
  }
  expect(await readdir(dataDir)).toEqual([]);
});
