import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { mergeRules, rulesInScope } from '@psf/core';

import { demoConfig, prepareDemo } from '.';
import { openDatabase } from '../db';
import { startBackend } from '../server';
import { signInAt } from '../testing/office';
import { makeStorage } from '../testing/storage';

let storage;
let config;
let backend;

beforeEach(async () => {
  storage = await makeStorage({ embedded: true });
  config = demoConfig(storage.env);
});

afterEach(async () => {
  vi.useRealTimers();
  await backend?.close();
  backend = undefined;
  await storage.remove();
});

async function signInAsEveryone() {
  const signIns = await prepareDemo(config);
  backend = await startBackend(config);
  return Promise.all(
    signIns.map(({ email, password }) => signInAt(backend.url, email, password))
  );
}

const itemsOf = async (user, path: string) => (await user.get(path)).body.items;

it('serves a company that shows each kind of job', async () => {
  const people = await signInAsEveryone();
  const [office, server, , newHire] = people;
  expect(people.map(({ role }) => role).join()).toBe(
    'coordinator,server,server,server'
  );
  expect(await itemsOf(newHire, '/jobs?assigned=me')).toEqual([]);

  const jobs = await itemsOf(server, '/jobs?assigned=me');
  const rules = await itemsOf(office, '/rules');
  expect(new Set(jobs.map(({ status }) => status)).size).toBe(4);
  expect(jobs.filter(({ pinSource }) => pinSource === 'zip')).toHaveLength(1);
  expect(
    jobs.filter((job) => rulesInScope(rules, job).length === 0)
  ).toMatchObject([{ county: 'Calcasieu Parish' }]);

  const served = jobs.find(
    ({ recipientName }) => recipientName === 'Harriet Okonkwo'
  );
  const photos = await itemsOf(server, `/jobs/${served.id}/photos`);
  expect(photos).toHaveLength(3);
  expect((await server.get(photos[0].thumbnailUrl)).status).toBe(200);
});

it('shows each thing that a job can have', async () => {
  const [office, server] = await signInAsEveryone();
  const jobs = await itemsOf(server, '/jobs?assigned=me');
  for (const fields of [
    {
      hazard: 'Dog loose in the side yard',
      isDiligent: false,
      attemptCount: 2,
    },
    { isRush: true, court: expect.stringContaining('Court') },
    { recipientKind: 'business' },
    {
      isRuledOut: true,
      otherAddresses: [expect.anything(), expect.anything()],
    },
    { caseNumber: '' },
    { mailingDueDate: expect.any(String), isDiligent: true },
    { hasAttempts: true, attemptCount: 0 },
  ]) {
    expect(jobs).toContainEqual(expect.objectContaining(fields));
  }
  expect(await itemsOf(office, '/jobs?q=lindgren')).toMatchObject([
    { assignedUserId: null },
  ]);
});

it.each([
  ['a Monday in winter', '2027-01-04T18:00:00Z', '-06:00'],
  ['a Tuesday in summer', '2027-07-07T02:00:00Z', '-05:00'],
])('has attempts that meet their rules, on %s', async (_day, now, offset) => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(now) });
  const [office] = await signInAsEveryone();
  const attempts = await itemsOf(office, '/attempts');
  expect(attempts.flatMap(({ flags }) => flags)).toEqual(['tooFar']);
  for (const attempt of attempts) {
    expect(attempt.attemptedAt.slice(-6)).toBe(offset);
    expect(Date.parse(attempt.receivedAt)).toBeLessThan(Date.now());
    for (const { value } of mergeRules(attempt.basis.rules, attempt.outcome)
      .fields) {
      expect(
        attempt[value] ?? attempt.details.find(({ field }) => field === value)
      ).toBeTruthy();
    }
  }
});

it.each([
  '2027-01-04T06:30:00Z',
  '2027-01-05T18:00:00Z',
  '2027-03-15T05:30:00Z',
])('has timelines that run forward, and end before %s', async (now) => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(now) });
  const [office] = await signInAsEveryone();
  const kinds = {};
  for (const { id, recipientName } of await itemsOf(office, '/jobs')) {
    const events = await itemsOf(office, `/jobs/${id}/events`);
    const times = [...events.map(({ at }) => at), now];
    expect(times).toEqual(times.toSorted());
    kinds[recipientName] = events.map(({ kind }) => kind).join(' ');
    expect(kinds[recipientName]).toMatch(/^created/);
  }
  expect(kinds).toMatchObject({
    'Dana Whitlock': 'created assigned attempted edited attempted amended',
    'Anjali Raghunathan': 'created assigned attempted edited attempted',
    'Lucas Brandvold': 'created assigned attempted attempted closed',
    'Owen Delacroix': `created assigned ${'attempted '.repeat(4)}closed mailed`,
  });
});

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
