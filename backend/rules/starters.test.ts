import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { STARTER_STATES, ruleSchema, startersFor } from '@psf/core';

import { startTestBackend } from '../testing';
import { ruleInput, setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, addSignedInUser } = await setUpOffice(backend.url);

const addStarters = (state, caller = office) =>
  caller.post('/rules/starters', { state });
const allRules = async () => (await office.get('/rules')).body.items;

beforeEach(async () => {
  for (const { id } of await allRules()) await office.delete(`/rules/${id}`);
});

it.each(STARTER_STATES)('adds the set for %s, and no other', async (state) => {
  const { status, body } = await addStarters(state);
  expect(status).toBe(201);
  expect(body.items).toMatchObject(startersFor(state).rules);
  for (const rule of body.items)
    ruleSchema.validateSync(rule, { strict: true });
  expect(new Set(await allRules())).toEqual(new Set(body.items));
});

it('adds them once when two coordinators ask at once', async () => {
  const colleague = await addSignedInUser('coordinator');
  const replies = await Promise.all([
    addStarters('new york'),
    addStarters('NY', colleague),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(replies[0].body).toEqual(replies[1].body);
  expect(await allRules()).toHaveLength(4);
});

it('keeps an edit when asked again, and adds back only what was deleted', async () => {
  const [first, second, third] = (await addStarters('TX')).body.items;
  const edit = { ...first, minPhotos: 3, source: 'Ours now' };
  const edited = (await office.put(`/rules/${first.id}`, edit)).body;
  expect(await addStarters('TX')).toMatchObject({
    status: 200,
    body: { items: [edited, second, third] },
  });

  await office.delete(`/rules/${second.id}`);
  expect(await addStarters('TX')).toMatchObject({
    status: 201,
    body: { items: [edited, { id: second.id }, third] },
  });
});

it.each([
  [
    'ohio',
    'There are no starter rules for Ohio. These states have them: California, Florida, Illinois, New York, Texas.',
  ],
  ['constructor', expect.stringContaining('is not a US state')],
  [undefined, 'Required'],
  [['TX'], 'Must be of type string'],
])('refuses the state %j', async (state, fault) => {
  const { status, body } = await addStarters(state);
  expect([status, body.fields]).toEqual([422, { state: fault }]);
  expect(await allRules()).toEqual([]);
});

it('adds none if the last would not fit in an attempt', async () => {
  const addQuestions = (count) => {
    const requiredFields = Array.from({ length: count }, () =>
      randomUUID().padEnd(100, '?')
    );
    return office.post('/rules', ruleInput({ requiredFields }));
  };
  for (const count of [50, 1]) {
    while ((await addQuestions(count)).status === 201);
  }
  const spare = (await allRules()).find((it) => it.requiredFields.length === 1);
  await office.delete(`/rules/${spare.id}`);
  const before = await allRules();

  expect((await addStarters('TX')).status).toBe(413);
  expect(await allRules()).toEqual(before);
});
