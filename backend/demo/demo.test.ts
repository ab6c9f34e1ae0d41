import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { doorKey, mergeRules, rulesInScope } from '@psf/core';

import { demoConfig, prepareDemo } from '.';
import { startBackend } from '../server';
import { signInAt } from '../testing/office';
import { PLACE, STROKES } from '../testing/proofInputs';
import { readPdf } from '../testing/readPdf';
import { makeStorage } from '../testing/storage';

const itemsOf = async (user, path: string) => (await user.get(path)).body.items;

async function proofsOf(office) {
  const proofs = [];
  for (const { id } of await itemsOf(office, '/jobs')) {
    proofs.push(...(await itemsOf(office, `/jobs/${id}/proofs`)));
  }
  return proofs;
}

describe.each([
  ['early on the Monday after New Year', '2027-01-04T06:30:00Z'],
  ['on a Tuesday in summer', '2027-07-07T02:00:00Z'],
  ['just after the clocks went forward', '2027-03-15T05:30:00Z'],
  ['late on the day that they went back', '2027-11-08T05:30:00Z'],
])('a demo that is started %s', (_when, now) => {
  let storage;
  let backend;
  let people;
  let usersAtStart;

  beforeAll(async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(now) });
    storage = await makeStorage({ embedded: true });
    const config = demoConfig(storage.env);
    const signIns = await prepareDemo(config);
    backend = await startBackend(config);
    const signIn = ({ email, password }) =>
      signInAt(backend.url, email, password);
    const office = await signIn(signIns[0]);
    usersAtStart = await itemsOf(office, '/users');
    people = [office, ...(await Promise.all(signIns.slice(1).map(signIn)))];
  });

  afterAll(async () => {
    vi.useRealTimers();
    await backend?.close();
    await storage.remove();
  });

  it('serves a company that shows each kind of job', async () => {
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

  it('has heard from its servers today, but for the new hire', () => {
    const daysSilent = usersAtStart
      .filter(({ role }) => role === 'server')
      .map(({ name, lastCallAt }) => [
        name,
        Math.floor((Date.now() - Date.parse(lastCallAt)) / 86_400_000),
      ]);
    expect(Object.fromEntries(daysSilent)).toEqual({
      'Marcus Delgado': 0,
      'Priya Lindqvist': 0,
      'Theo Nakamura': 4,
    });
  });

  it('shows each thing that a job can have', async () => {
    const [office, server] = people;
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
    expect(await itemsOf(office, '/unmatched-attempts')).toMatchObject([
      { cause: 'noSuchJob', userName: 'Priya Lindqvist' },
    ]);
    expect(jobs.length - new Set(jobs.map(doorKey)).size).toBe(2);
  });

  it('has proofs in each state and wording', async () => {
    const [office] = people;
    const proofs = (await proofsOf(office)).filter(
      ({ isAwaited, versions }) => isAwaited || versions.length > 0
    );
    expect(
      proofs.map((it) => `${it.recipientName}: ${it.state} ${it.title}`).sort()
    ).toEqual([
      'Garrett Mabry: ready Declaration of Diligence',
      'Garrett Mabry: signed Return of Service',
      'Harriet Okonkwo: ready Return of Service',
      'Lucas Brandvold: signed Declaration of Non-Service',
      'Min-jun Seo (서민준): signed Declaration of Service',
      'Nadia Haddad: outdated Amended Affirmation of Service',
      'Nguyễn Thị Hạnh: signed Proof of Service',
      'Odile Guillory: ready Proof of Service',
      'Owen Delacroix: incomplete Return of Service',
      'Rosalind Teague: ready Return of Service',
      'Saltgrass Cold Freight, Inc.: signed Verified Return of Service',
      'Wojciech Łęcki: signed Amended Proof of Service',
    ]);

    const wordings = new Set();
    for (const { jobId, userId, kind } of proofs) {
      const { body } = await office.get(
        `/jobs/${jobId}/proofs/${userId}/${kind}`
      );
      wordings.add(body.draft.wording);
    }
    expect([...wordings].sort().join()).toBe('CA,FL,IL,LA,NY,TX,federal');

    const { versions } = proofs.find((it) => it.versions.length > 1);
    const [first, amended] = await Promise.all(
      versions.map(async ({ pdfUrl }) =>
        readPdf((await office.get(pdfUrl)).body)
      )
    );
    expect(first).toContain('approximate age, 24');
    expect(amended).toContain('approximate age, 42');
  });

  it('has attempts that meet their rules', async () => {
    const [office] = people;
    const attempts = await itemsOf(office, '/attempts');
    expect(attempts.flatMap(({ flags }) => flags)).toEqual([
      'tooFar',
      'noDoorAccess',
    ]);
    for (const attempt of attempts) {
      expect(attempt.attemptedAt.slice(0, 19).replace('T', ' ')).toBe(
        new Date(attempt.attemptedAt).toLocaleString('sv-SE', {
          timeZone: 'America/Chicago',
        })
      );
      expect(Date.parse(attempt.receivedAt)).toBeLessThan(Date.now());
      for (const { value } of mergeRules(attempt.basis.rules, attempt.outcome)
        .fields) {
        expect(
          attempt[value] ?? attempt.details.find(({ field }) => field === value)
        ).toBeTruthy();
      }
    }
  });

  it('has timelines that run forward, and end before now', async () => {
    const [office] = people;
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
      'Lucas Brandvold':
        'created assigned attempted attempted closed proofSigned',
      'Owen Delacroix': `created assigned ${'attempted '.repeat(4)}closed mailed`,
    });
  });

  // Last, since it signs one.
  it('leads the first server straight to a proof that can be signed', async () => {
    const [, server] = people;
    const { awaitedProofs, items } = (await server.get('/jobs?assigned=me'))
      .body;
    const [first, ...others] = awaitedProofs;
    expect(first.recipientName).toBe('Harriet Okonkwo');
    expect(others).toHaveLength(3);
    expect(
      others.filter(({ jobId }) => items.every(({ id }) => id !== jobId))
    ).toMatchObject([{ recipientName: 'Garrett Mabry', kind: 'diligence' }]);

    const path = `/jobs/${first.jobId}/proofs`;
    const [{ kind, contentHash }] = await itemsOf(server, path);
    const signing = { kind, contentHash, strokes: STROKES, place: PLACE };
    expect((await server.post(path, signing)).status).toBe(201);
  });
});
