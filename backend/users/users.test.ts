import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { PASSWORD, setUpOffice, signInAt } from '../testing/office';
import { changeUser, listUsers } from './service';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addSignedInUser } = await setUpOffice(backend.url);

it('takes a retried create once, and refuses other content under its id', async () => {
  const user = {
    id: randomUUID(),
    email: 'a@example.com',
    name: 'A',
    role: 'server',
    password: PASSWORD,
  };
  const add = async (changes = {}) =>
    (await office.post('/users', { ...user, ...changes })).status;
  expect([
    await add(),
    await add(),
    await add({ password: 'something else' }),
  ]).toEqual([201, 200, 409]);
});

it('refuses a taken email, however it is typed', async () => {
  const email = ` ${server.email.toUpperCase()}`;
  for (const { status, body } of [
    await office.post('/users', {
      email,
      name: 'B',
      role: 'server',
      password: PASSWORD,
    }),
    await office.put(`/users/${office.id}`, { email }),
  ]) {
    expect([status, Object.keys(body.fields)]).toEqual([422, ['email']]);
  }
});

it('changes only the fields given, and shows no hash', async () => {
  const { body } = await office.put(`/users/${server.id}`, {
    name: ' Sam  Senior ',
    passwordHash: 'x',
  });
  expect(body).toEqual({
    id: server.id,
    email: server.email,
    name: 'Sam Senior',
    role: 'server',
    active: true,
  });
  expect((await server.get('/auth/me')).body).toEqual(body);
  expect((await office.get('/users')).body.items).toContainEqual(
    expect.objectContaining(body)
  );
});

it('keeps the password and a deactivation through a PUT that names neither', async () => {
  const { id, email } = await addSignedInUser();
  const put = async (body) => (await office.put(`/users/${id}`, body)).body;
  await put({ active: false });
  expect(await put({ name: 'Renamed' })).toMatchObject({ active: false });
  await put({ active: true });
  expect(await signInAt(backend.url, email)).toMatchObject({ name: 'Renamed' });
});

it('always keeps one active coordinator', async () => {
  for (const change of [{ active: false }, { role: 'server' }]) {
    expect((await office.put(`/users/${office.id}`, change)).status).toBe(409);
  }
  const second = await addSignedInUser('coordinator');
  await Promise.allSettled(
    [office, second].map(({ id }) =>
      changeUser(backend.db, id, { active: false })
    )
  );
  const users = await listUsers(backend.db);
  expect(
    users.filter((u) => u.role === 'coordinator' && u.active)
  ).toHaveLength(1);
});
