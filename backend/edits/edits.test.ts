import { afterAll, expect, it } from 'vitest';

import { startTestBackend } from '../testing';
import { PASSWORD, ruleInput, setUpOffice, signInAt } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server } = await setUpOffice(backend.url);
const account = { name: 'Kim Lee', email: 'kim@example.com' };
await office.post('/users', {
  ...account,
  role: 'coordinator',
  password: PASSWORD,
});
const kim = await signInAt(backend.url, account.email);

async function editorsOf(path: string, caller = office) {
  const { items } = (await caller.get(`/edits/${path}`)).body;
  return Object.fromEntries(items.map((it) => [it.field, it.userId]));
}

it('says who last changed each field of a rule, but not to a server', async () => {
  const rule = (await office.post('/rules', ruleInput())).body;
  const path = `/rules/${rule.id}`;
  const first = await kim.put(path, { ...rule, minPhotos: 7, source: 'A' });
  await office.put(path, { ...first.body, source: 'B' });
  expect(await editorsOf(`rule/${rule.id}`)).toEqual({
    minPhotos: kim.id,
    source: office.id,
  });
  const { items } = (await server.get('/rules')).body;
  expect(Object.keys(items[0])).toEqual(Object.keys(rule));
  expect((await server.get(`/edits/rule/${rule.id}`)).status).toBe(403);

  await office.send('DELETE', path);
  expect(await editorsOf(`rule/${rule.id}`)).toEqual({});
});

it('says who changed the company, a wording and a profile', async () => {
  await kim.put('/company', { phone: '555' });
  await kim.put('/wordings/AK', { closing: 'Sworn.' });
  await kim.put(`/users/${server.id}`, { profile: { address: '1 Elm St' } });
  expect((await office.get('/edits/company/company')).body.items).toEqual([
    {
      ...{ field: 'phone', userId: kim.id, userName: 'Kim Lee' },
      at: expect.any(String),
    },
  ]);
  expect(await editorsOf('wording/AK')).toEqual({ closing: kim.id });
  expect(await editorsOf(`profile/${server.id}`, server)).toEqual({
    address: kim.id,
  });
  expect((await server.get(`/edits/profile/${kim.id}`)).status).toBe(403);
  expect((await office.get('/edits/job/company')).status).toBe(422);
});

it.each([
  ['client', async () => (await office.post('/clients', { name: 'A' })).body],
  ['user', async () => (await office.get(`/users/${server.id}`)).body],
])('renames a %s only from the name that it has', async (kind, prepare) => {
  const { id, name } = await prepare();
  const rename = (caller, to) =>
    caller.put(`/${kind}s/${id}`, { name: to, from: { name } });
  const replies = await Promise.all([rename(kim, 'K'), rename(office, 'O')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const [winner, won] = replies[0].status === 200 ? [kim, 'K'] : [office, 'O'];
  expect(await editorsOf(`${kind}/${id}`)).toEqual({ name: winner.id });

  expect((await rename(office, 'Late')).body.code).toBe('stale');
  expect((await rename(winner, won)).status).toBe(200);
  const unchecked = await office.put(`/${kind}s/${id}`, { name: 'Any' });
  expect(unchecked.body).toMatchObject({ name: 'Any' });
});
