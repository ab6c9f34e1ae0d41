import { beforeAll, describe, expect, it } from 'vitest';

import { sha256Of } from '../sha256';
import { attemptOn, createCaller, signInAt } from '../testing/office';
// Written by release 1.1.0: a backup's schema, rows and photos, the attempts that
// it was sent, and the lists that it replied with. It must never be edited.
import released from '../testing/storage-1.1.0.json';
import { startOnReleased } from './testing/releasedStorage';

const { rows, replies, tokens } = released;
const jobWith = (wanted) => rows.jobs.find(({ status }) => status === wanted);

describe.each([
  ['storage', false],
  ['backup', true],
])('the %s of 1.1.0', (_name, isRestored) => {
  let backend;
  let office;
  let server;
  const list = async (caller, path) => (await caller.get(path)).body.items;

  beforeAll(async () => {
    const started = await startOnReleased(released, isRestored);
    ({ backend, office, server } = started);
    return started.close;
  });

  it('keeps its passwords, and its tokens unless it was restored', async () => {
    const old = await createCaller(backend.url, tokens.server).get('/auth/me');
    expect(old.status).toBe(isRestored ? 401 : 200);
    const { body: user } = await server.get('/auth/me');
    const again = await signInAt(
      backend.url,
      'sam@example.com',
      released.password
    );
    expect(again).toMatchObject(user);
    const former = await createCaller(backend.url, tokens.deactivated).get(
      '/auth/me'
    );
    expect(former.body.code).toBe('deactivated');
  });

  it.each(Object.keys(replies))('lists %s as before', async (path) => {
    expect(await list(office, path)).toMatchObject(replies[path]);
  });

  it("lists a server's jobs, with versions above their attempt counts", async () => {
    expect(await list(server, '/jobs?assigned=me')).toMatchObject([
      { status: 'open', attemptCount: 1, version: 4 },
      { status: 'served', attemptCount: 1, version: 4 },
      { status: 'nonserved', attemptCount: 0, version: 2 },
    ]);
    expect(await list(server, '/attempts?assigned=me')).toMatchObject(
      released.uploads.toReversed()
    );
  });

  it('gives each job the time zone of its pin', async () => {
    expect(await list(office, '/jobs')).toMatchObject(
      replies['/jobs'].map(() => ({
        timeZone: 'America/Chicago',
        timeZoneSource: 'pin',
      }))
    );
  });

  it.each(rows.photos)('serves photo %# unchanged', async ({ id, sha256 }) => {
    expect(sha256Of((await server.get(`/photos/${id}`)).body)).toBe(sha256);
    expect((await server.get(`/photos/${id}/thumbnail`)).status).toBe(200);
  });

  it.each([
    ['do huong 917', 'open'],
    ['2:26-cv-455-ABC', 'served'],
    ['delarosa bjorn ostergaard', 'nonserved'],
    ['伟强', 'cancelled'],
  ])('finds %j, which is %s', async (q, status) => {
    for (const filter of [{ q }, { q, status }]) {
      expect(
        await list(office, `/jobs?${new URLSearchParams(filter)}`)
      ).toMatchObject([{ id: jobWith(status).id }]);
    }
  });

  it('still matches its imported addresses', async () => {
    const job = jobWith('nonserved');
    expect((await office.post('/pins', job)).body).toEqual({
      lat: job.lat,
      lon: job.lon,
      pinSource: 'point',
    });
  });

  it.each(released.uploads)(
    'recognises a replay of attempt %#',
    async (body) => {
      const replay = await server.post('/attempts', body);
      expect([replay.status, replay.body.job.attemptCount]).toEqual([200, 1]);
      const altered = await server.post('/attempts', {
        ...body,
        notes: 'Other',
      });
      expect(altered.status).toBe(409);
    }
  );

  it('takes new jobs, and attempts on a reassigned or deleted one', async () => {
    const [{ id, ...fields }] = replies['/jobs'];
    expect((await office.post('/jobs', fields)).status).toBe(201);
    expect(await list(office, '/jobs?q=leted')).toEqual([]);
    for (const job of [jobWith('cancelled'), jobWith('deleted')]) {
      expect((await server.post('/attempts', attemptOn(job))).status).toBe(201);
    }
    expect(await list(office, '/jobs?q=leted')).toMatchObject([
      { status: 'cancelled' },
    ]);
  });
});
