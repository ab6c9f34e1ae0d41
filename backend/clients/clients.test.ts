import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, client } = await setUpOffice(backend.url);

it('takes a retried create once', async () => {
  const id = randomUUID();
  const add = async (name) =>
    (await office.post('/clients', { id, name })).status;
  expect([await add('Ames'), await add('Ames'), await add('Bell')]).toEqual([
    201, 200, 409,
  ]);
});

it("refuses a second spelling of a name, which would miss the first's rules", async () => {
  const { id } = (await office.post('/clients', { name: 'Peña Law' })).body;
  const name = ' PEÑA  law';
  expect((await office.post('/clients', { name })).status).toBe(422);
  expect((await office.put(`/clients/${client.id}`, { name })).status).toBe(
    422
  );
  expect((await office.put(`/clients/${id}`, { name })).body).toEqual({
    id,
    name: 'PEÑA law',
  });
});
