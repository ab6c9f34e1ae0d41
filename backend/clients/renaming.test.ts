import { afterAll, expect, it } from 'vitest';

import { inTransaction } from '../db';
import { startTestBackend } from '../testing';
import { setUpOffice } from '../testing/office';
import { saveClient } from './queries';
import { finishClientRenames, startRename } from './renaming';

const JOB_COUNT = 210;

const { db, url, close } = await startTestBackend();
afterAll(close);
const { office, client, addJob } = await setUpOffice(url);
await Promise.all(Array.from({ length: JOB_COUNT }, () => addJob()));

const rename = (name) => office.put(`/clients/${client.id}`, { name });
const countFound = async (q) => (await office.get(`/jobs?q=${q}`)).body.total;

it('finds every job by the new name alone as soon as it answers', async () => {
  await rename('Quimby Law');
  await rename('Zorn Law');
  expect([await countFound('quimby'), await countFound('zorn')]).toEqual([
    0,
    JOB_COUNT,
  ]);
});

it('ends with the last of several renames at once', async () => {
  const names = ['Abbott', 'Crowe', 'Kuiper'];
  const replies = await Promise.all(names.map(rename));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  const [{ name: last }] = (await office.get('/clients')).body.items;
  expect(await Promise.all(names.map(countFound))).toEqual(
    names.map((name) => (name === last ? JOB_COUNT : 0))
  );
});

it('finishes a rename that was cut short', async () => {
  const renamed = { id: client.id, name: 'Yarrow Law' };
  await inTransaction(db, async (trx) => {
    await saveClient(trx, renamed);
    await startRename(trx, renamed);
  });
  expect(await countFound('whitfield')).toBe(JOB_COUNT);
  await finishClientRenames(db);
  expect(await countFound('yarrow')).toBe(JOB_COUNT);
});
