import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';

import { READY_MADE_WINDOWS, ruleSchema } from '@psf/core';

import { startTestBackend } from '../testing';
import { ruleInput, setUpOffice } from '../testing/office';
import { insertRule } from './queries';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, client, addJob } = await setUpOffice(backend.url);

const add = (changes = {}) => office.post('/rules', ruleInput(changes));

const NOTHING_FROM_1_4 = {
  diligence: null,
  mustBeYes: [],
  mailWithinDays: null,
  source: '',
};

it('spells a place as jobs do, and fills in what was left out', async () => {
  const { state, county } = await addJob();
  const { body } = await add({
    state: ' texas',
    county: 'harris county',
    requiredFields: ['age', ' Gate code? ', 'age', 'gate  code?'],
  });
  expect(ruleSchema.validateSync(body, { strict: true })).toMatchObject({
    state,
    county,
    requiredFields: ['age', 'Gate code?'],
    noServiceDays: [],
    minRecipientAge: null,
    exceptions: [],
    ...NOTHING_FROM_1_4,
  });
  expect((await add({ county: ' ' })).body.county).toBeNull();
  expect((await office.get('/counties?state=texas')).body.items).toContain(
    county
  );
});

it.each([
  [{ state: 'Atlantis' }, 'state'],
  [{ state: 'MD', county: 'Baltimore' }, 'county'],
  [{ clientId: randomUUID() }, 'clientId'],
])('refuses %j, which no job could match', async (changes, field) => {
  const { status, body } = await add(changes);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

it('lists each exception once, and refuses one that it does not know', async () => {
  const { body } = await add({ exceptions: ['unsafePhoto', 'noGps', 'noGps'] });
  expect(body.exceptions).toEqual(['noGps', 'unsafePhoto']);
  expect((await add({ exceptions: ['noNotes'] })).body.fields).toEqual({
    'exceptions[0]': 'Must be one of: noGps, unsafePhoto, noDoorAccess',
  });
});

it.each([
  ['1.1.0', ['exceptions', ...Object.keys(NOTHING_FROM_1_4)]],
  ['1.3.0', Object.keys(NOTHING_FROM_1_4)],
])('asks nothing more in a rule that %s stored', async (_, laterFields) => {
  const rule = { ...(await add()).body, id: randomUUID() };
  const stored = { ...rule };
  for (const field of laterFields) delete stored[field];
  await insertRule(backend.db, stored);

  expect((await server.get('/rules')).body.items).toContainEqual(rule);
  expect((await add({ id: rule.id })).status).toBe(200);
  const edited = await office.put(`/rules/${rule.id}`, stored);
  expect(edited.body).toMatchObject(NOTHING_FROM_1_4);
});

it('takes a retried create once', async () => {
  const id = randomUUID();
  const replies = [
    await add({ id }),
    await add({ id }),
    await add({ id, minPhotos: 3 }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([201, 200, 409]);
});

it('keeps the optional fields that a PUT leaves out, and clears those it empties', async () => {
  const optional = {
    county: 'Harris County',
    clientId: client.id,
    maxDistanceM: 150,
    noServiceDays: [0],
    minRecipientAge: 16,
    exceptions: ['noGps'],
    diligence: { visits: 3, windows: [READY_MADE_WINDOWS.weekend] },
    mustBeYes: ['livesHere'],
    mailWithinDays: 0,
    source: 'The client’s letter',
  };
  const { id } = (await add(optional)).body;
  const required = {
    state: 'TX',
    appliesTo: 'service',
    requiredFields: [],
    minPhotos: 3,
    maxAccuracyM: 30,
  };
  const put = async (body) => (await office.put(`/rules/${id}`, body)).body;
  expect(await put(required)).toMatchObject({ ...required, ...optional });

  const emptied = {
    county: null,
    clientId: null,
    maxDistanceM: null,
    noServiceDays: [],
    minRecipientAge: null,
    exceptions: [],
    ...NOTHING_FROM_1_4,
  };
  expect(await put({ ...required, ...emptied })).toMatchObject(emptied);
});

it('lets only one of two edits of the same version through', async () => {
  const rule = (await add()).body;
  const replies = await Promise.all(
    [3, 4].map((minPhotos) =>
      office.put(`/rules/${rule.id}`, { ...rule, minPhotos })
    )
  );
  expect(replies.map(({ body }) => body.code).sort()).toEqual([
    'stale',
    undefined,
  ]);
});

it('answers 304 until a rule is added, edited or deleted', async () => {
  let etag = '';
  async function expectNews() {
    const list = () => server.get('/rules', { 'if-none-match': etag });
    const fresh = await list();
    expect(fresh.status).toBe(200);
    etag = fresh.headers.get('etag');
    expect((await list()).status).toBe(304);
    return fresh.body.items;
  }
  await expectNews();
  const rule = (await add()).body;
  expect(await expectNews()).toContainEqual(rule);
  const edited = (
    await office.put(`/rules/${rule.id}`, ruleInput({ minPhotos: 0 }))
  ).body;
  expect(await expectNews()).toContainEqual(edited);
  expect((await office.delete(`/rules/${rule.id}`)).body).toEqual({ ok: true });
  expect(await expectNews()).not.toContainEqual(edited);
});
