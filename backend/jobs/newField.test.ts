import { afterAll, expect, it, vi } from 'vitest';

import { readConfig } from '../config';
import { openDatabase } from '../db';
import { startTestBackend } from '../testing';
import { setUpOffice } from '../testing/office';
import { makeStorage } from '../testing/storage';

// Adds an optional field as a later release would: to core's schemas and to the
// table, with no change to the backend's code.
vi.mock('@psf/core', async (importOriginal) => {
  const core = await importOriginal();
  const field = { gateCode: core.text() };
  return {
    ...core,
    jobInputSchema: core.jobInputSchema.shape(field),
    jobSchema: core.jobSchema.shape(field),
  };
});

const { env, remove } = await makeStorage();
const db = await openDatabase(readConfig(env));
await db.schema
  .alterTable('jobs')
  .addColumn('gateCode', 'text', (column) => column.notNull().defaultTo(''))
  .execute();
await db.destroy();
const backend = await startTestBackend({ env });
afterAll(() => backend.close().then(remove));
const { office, server, addJob, jobInput } = await setUpOffice(backend.url);

it('stores a new field, and lists it for both roles', async () => {
  const jobs = [await addJob({ gateCode: ' 12  34 ' }), await addJob()];
  expect(jobs.map(({ gateCode }) => gateCode)).toEqual(['12 34', '']);
  const listed = expect.arrayContaining(jobs);
  expect((await server.get('/jobs?assigned=me')).body.items).toEqual(listed);
  expect((await office.get('/jobs?q=dana')).body.items).toEqual(listed);
});

it('keeps it through a PUT that leaves it out, and clears it when asked', async () => {
  const { id } = await addJob({ gateCode: '1234' });
  const edit = async (changes) =>
    (await office.put(`/jobs/${id}`, jobInput(changes))).body;
  expect(await edit({ city: 'Katy' })).toMatchObject({
    city: 'Katy',
    gateCode: '1234',
  });
  expect(await edit({ gateCode: '' })).toMatchObject({ gateCode: '' });
});
