import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';

import { jobSchema } from '@psf/core';

import { startTestBackend } from '../testing';
import { DOOR, SERVED, attemptOn, setUpOffice } from '../testing/office';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, client, addSignedInUser, addJob, jobInput } =
  await setUpOffice(backend.url);

const NO_PIN = { lat: undefined, lon: undefined };
const edit = (job, changes = {}) =>
  office.put(`/jobs/${job.id}`, { ...job, ...changes });
const changeStatus = (job, status) =>
  office.post(`/jobs/${job.id}/status`, { status });

describe('saving a job', () => {
  it('tidies what was typed, and ignores what the backend owns', async () => {
    const job = await addJob({
      recipientName: ' Dana   Whitfield ',
      state: 'texas',
      county: 'HARRIS CO.',
      postcode: ' 77002 1234',
      status: 'served',
      attemptCount: 9,
    });
    expect(jobSchema.validateSync(job, { strict: true })).toEqual({
      ...jobInput(),
      id: expect.any(String),
      county: (await addJob()).county,
      postcode: '77002-1234',
      clientName: client.name,
      instructions: '',
      pinSource: 'manual',
      timeZone: 'America/Chicago',
      timeZoneSource: 'pin',
      zoneOffsets: expect.any(Array),
      status: 'open',
      attemptCount: 0,
      version: 1,
      ...{ court: '', plaintiff: '', defendant: '', clientReference: '' },
      ...{ jurisdiction: 'TX', receivedAt: null, recipientKind: 'person' },
      jurisdictionSource: 'address',
      ...{ isRush: false, hazard: '', otherAddresses: [] },
      ...{ addressKind: 'home', isRuledOut: false },
      ...{ visits: [], isDiligent: null, mailingDueDate: null },
      ...{ hasAttempts: false, isServiceSetAside: false },
      updatedAt: expect.any(String),
    });
  });

  it.each([
    [{ clientId: randomUUID() }, 'clientId'],
    [{ assignedUserId: randomUUID() }, 'assignedUserId'],
    [{ county: 'Nowhere' }, 'county'],
    [{ lon: undefined }, 'lon'],
    [{ lat: 0, lon: 0 }, 'lat'],
    [{ ...NO_PIN, postcode: '00000' }, 'postcode'],
  ])('refuses %j', async (changes, field) => {
    const { status, body } = await office.post('/jobs', jobInput(changes));
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  it('leaves a job with a deactivated server, but gives them no other', async () => {
    const assignedUserId = (await addSignedInUser()).id;
    const job = await addJob({ assignedUserId });
    await office.put(`/users/${assignedUserId}`, { active: false });
    expect((await edit(job)).status).toBe(200);
    expect((await edit(await addJob(), { assignedUserId })).status).toBe(422);
  });

  it('keeps instructions that an edit leaves out, and clears them when asked', async () => {
    const job = await addJob({ instructions: 'Ring.\nWait.' });
    const { body } = await edit(job, { instructions: undefined });
    expect(body.instructions).toBe('Ring.\nWait.');
    expect((await edit(body, { instructions: '' })).body.instructions).toBe('');
  });

  it('takes a retried create once', async () => {
    const id = randomUUID();
    const add = async (changes = {}) =>
      (await office.post('/jobs', jobInput({ id, ...changes }))).status;
    expect((await Promise.all([add(), add()])).sort()).toEqual([200, 201]);
    expect([await add({ city: 'Katy' }), await add({ lat: 30 })]).toEqual([
      409, 409,
    ]);
  });

  it('lets only one of two edits of the same version through', async () => {
    const job = await addJob();
    const replies = await Promise.all([
      edit(job, { city: 'A' }),
      edit(job, { city: 'B' }),
    ]);
    expect(replies.map(({ body }) => body.code).sort()).toEqual([
      'stale',
      undefined,
    ]);
  });

  it('keeps an attempt that arrived during the edit', async () => {
    const job = await addJob();
    await server.post('/attempts', attemptOn(job));
    const { body } = await edit(job);
    expect(body.attemptCount).toBe(1);
    await server.post('/attempts', attemptOn(job, SERVED));
    expect((await edit(body)).body.code).toBe('stale');
  });
});

describe("a job's pin", () => {
  it('is geocoded as previewed, and again only for a new address', async () => {
    const job = await addJob(NO_PIN);
    const { body: pin } = await office.post('/pins', job);
    expect(job).toMatchObject({ ...pin, pinSource: 'zip' });
    const same = (await edit(job, { addressLine: '901 BAGBY ST.' })).body;
    expect(same).toMatchObject(pin);
    const moved = (await edit(same, { postcode: '77084' })).body;
    expect(moved.pinSource).toBe('zip');
    expect(moved.lon).not.toBe(pin.lon);
  });

  it('stays manual until the address changes or nulls ask for geocoding', async () => {
    const after = async (changes) => (await edit(await addJob(), changes)).body;
    const manual = { ...DOOR, pinSource: 'manual' };
    expect(await after(NO_PIN)).toMatchObject(manual);
    expect(await after({ addressLine: '903 Bagby St' })).toMatchObject(manual);
    expect(
      (await after({ ...NO_PIN, addressLine: '1 Elm St' })).pinSource
    ).toBe('zip');
    expect((await after({ lat: null, lon: null })).pinSource).toBe('zip');
  });
});

describe('closing and deleting', () => {
  it('does not close a served job as non-served unless it is reopened', async () => {
    const job = await addJob();
    await server.post('/attempts', attemptOn(job, SERVED));
    expect((await changeStatus(job, 'nonserved')).status).toBe(409);
    expect((await changeStatus(job, 'open')).body.status).toBe('open');
    expect((await changeStatus(job, 'nonserved')).body.status).toBe(
      'nonserved'
    );
  });

  it('deletes only a job with no attempts', async () => {
    const [idle, tried] = [await addJob(), await addJob()];
    await server.post('/attempts', attemptOn(tried));
    expect((await office.delete(`/jobs/${tried.id}`)).status).toBe(409);
    expect((await office.delete(`/jobs/${idle.id}`)).body).toEqual({
      ok: true,
    });
    for (const reply of [
      await office.get(`/jobs/${idle.id}`),
      await edit(idle),
      await changeStatus(idle, 'open'),
    ]) {
      expect(reply.status).toBe(404);
    }
  });
});

it("raises a job's version with every change that a phone can see", async () => {
  const clientId = (await office.post('/clients', { name: 'Before' })).body.id;
  const job = await addJob({ clientId });
  const readVersion = async () =>
    (await office.get(`/jobs/${job.id}`)).body.version;
  for (const change of [
    () => edit(job, { city: 'Katy' }),
    () => server.post('/attempts', attemptOn(job)),
    () => changeStatus(job, 'cancelled'),
    () => office.put(`/clients/${clientId}`, { name: 'After' }),
    () => changeStatus(job, 'open'),
  ]) {
    const before = await readVersion();
    await change();
    expect(await readVersion()).toBeGreaterThan(before);
  }

  const service = attemptOn(job, SERVED);
  const { version } = (await server.post('/attempts', service)).body.job;
  await server.post('/attempts', service);
  expect(await readVersion()).toBe(version);
});
