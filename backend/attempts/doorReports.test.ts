import { describe, expect, it } from 'vitest';

import { LIMITS, basisOf } from '@psf/core';

import { faultsOf, startJobOffice, typedAddress } from '../testing/jobOffice';
import { DOOR, SERVED, WORKPLACE, attemptOn } from '../testing/office';

const {
  office,
  server,
  addJob,
  addJobUnder,
  list,
  readJob,
  edit,
  eventsOf,
  upload,
} = await startJobOffice();

const NO_GPS = {
  ...{ lat: null, lon: null, accuracyM: null },
  exceptions: [{ kind: 'noGps', statement: 'No signal' }],
};
const uploadAt = (job, address, changes = {}) =>
  upload(job, { basis: basisOf(job, [], address), ...changes });
const othersOf = async (job) => (await readJob(job)).otherAddresses;

describe('an address that was typed at the door', () => {
  it('joins the job under its id, pinned by the fix, and can be searched for', async () => {
    const [job, typed] = [
      await addJob(),
      typedAddress({ addressLine: '12 Quince St', county: 'harris' }),
    ];
    expect(await uploadAt(job, typed)).toMatchObject({
      basis: typed,
      distanceM: null,
      flags: [],
      job: { visits: [{ addressId: typed.addressId }] },
    });
    expect(await othersOf(job)).toMatchObject([
      {
        ...{
          id: typed.addressId,
          addressLine: '12 Quince St',
          county: 'Harris County',
        },
        ...{ ...DOOR, pinSource: 'visit', timeZone: 'America/Chicago' },
      },
    ]);
    expect(await list('/jobs?q=quince')).toMatchObject([{ id: job.id }]);
  });

  it.each([
    ['no GPS', {}, NO_GPS, 'zip'],
    ['a poor fix', {}, { accuracyM: 101 }, 'zip'],
    ['a mocked fix', {}, { flags: ['mockLocation'] }, 'zip'],
    [
      'a poor fix and no ZIP code',
      { postcode: '' },
      { accuracyM: 500 },
      'visit',
    ],
    ['half a ZIP code', { postcode: '770', county: 'Nowhere' }, {}, 'visit'],
  ])(
    'is pinned with %s, and survives a GET and a PUT',
    async (_how, typed, changes, pinSource) => {
      const { id } = await addJob();
      await uploadAt(await readJob({ id }), typedAddress(typed), changes);
      const job = await readJob({ id });
      expect(job.otherAddresses).toMatchObject([{ pinSource, county: '' }]);
      expect((await edit(job)).body).toEqual(job);
    }
  );

  it("keeps the server's pin when the office corrects its spelling", async () => {
    const job = await addJob();
    await uploadAt(job, typedAddress({ addressLine: '12 elm', postcode: '' }));
    const otherAddresses = [
      { ...(await othersOf(job))[0], addressLine: '12 Elm St' },
    ];
    expect((await edit(job, { otherAddresses })).body.otherAddresses).toEqual(
      otherAddresses
    );
  });

  const ten = Array.from({ length: 10 }, (_, n) => ({
    ...WORKPLACE,
    addressLine: `${n + 1} Oak St`,
  }));
  it.each([
    ['the job has no room', ten, {}, {}],
    ['its state is unknown', [], { state: 'Narnia' }, {}],
    ['nothing can pin it', [], { postcode: '' }, NO_GPS],
  ])(
    'stays with its attempt alone if %s',
    async (_why, otherAddresses, typed, changes) => {
      const job = await addJob({ otherAddresses });
      const address = typedAddress(typed);
      expect(
        await uploadAt(job, address, { ...SERVED, ...changes })
      ).toMatchObject({
        basis: address,
        job: { status: 'served' },
      });
      expect(await othersOf(job)).toEqual(job.otherAddresses);
    }
  );

  it('joins once, however many attempts bring it', async () => {
    const [job, typed] = [await addJob(), typedAddress()];
    await Promise.all([uploadAt(job, typed), uploadAt(job, typed)]);
    const retyped = typedAddress({ addressLine: '12 ELM ST.', postcode: '' });
    const { visits } = (await uploadAt(job, retyped)).job;
    expect(visits.map(({ addressId }) => addressId)).toEqual(
      Array(3).fill(typed.addressId)
    );
    expect(await othersOf(job)).toHaveLength(1);
  });

  it('takes a new id if another address has its own', async () => {
    const [job, typed] = [await addJob(), typedAddress()];
    await uploadAt(job, typed);
    await uploadAt(job, { ...typed, addressLine: '14 Elm St' });
    expect(new Set((await othersOf(job)).map(({ id }) => id)).size).toBe(2);
  });

  it("gives its own zone and rules, whatever the phone's guess", async () => {
    const job = await addJobUnder([{ county: 'El Paso', mailWithinDays: 0 }]);
    const typed = typedAddress({
      ...{ city: 'El Paso', postcode: '79901', county: 'El Paso' },
      zoneOffsets: [{ from: 0, minutes: -360, name: 'CST' }],
    });
    const receipt = await uploadAt(job, typed, {
      ...{ ...SERVED, lat: 31.7587, lon: -106.4869 },
      attemptedAt: '2025-03-02T00:30:00-06:00',
    });
    expect(receipt.job.mailingDueDate).toBe('2025-03-01');
  });
});

describe('a hazard that an attempt reports', () => {
  it("becomes a line of the job's, once, in the server's name", async () => {
    const job = await addJob({ hazard: 'Broken step' });
    expect((await upload(job, { hazard: ' Dog\nloose ' })).hazard).toBe(
      ' Dog\nloose '
    );
    await upload(job, { hazard: 'dog loose!' });
    await upload(job, { hazard: ' ' });
    const to = 'Broken step\nDog loose';
    expect((await readJob(job)).hazard).toBe(to);
    expect(
      (await eventsOf(job)).filter(({ kind }) => kind === 'edited')
    ).toMatchObject([
      {
        userId: server.id,
        changes: [{ field: 'hazard', from: 'Broken step', to }],
      },
    ]);
  });

  it('is not overwritten by an edit that began before it', async () => {
    const job = await addJob();
    await upload(job, { hazard: 'Dog loose' });
    expect(faultsOf(await office.put(`/jobs/${job.id}`, job))).toEqual([409]);
  });

  it('pushes out the oldest text of a full list', async () => {
    const job = await addJob({ hazard: '🐕'.repeat(LIMITS.notesLength / 2) });
    await upload(job, { hazard: 'Wasp' });
    const { status, body } = await edit(job);
    expect([status, body.hazard]).toEqual([200, `${'🐕'.repeat(4997)}\nWasp`]);
  });
});

it('does not bring back, in a replay, what the office has removed', async () => {
  const job = await addJob();
  const attempt = attemptOn(job, {
    hazard: 'Dog loose',
    basis: basisOf(job, [], typedAddress()),
  });
  await server.post('/attempts', attempt);
  const { body: cleared } = await edit(job, { hazard: '', otherAddresses: [] });
  expect((await server.post('/attempts', attempt)).status).toBe(200);
  expect(await readJob(job)).toEqual(cleared);
  expect(
    (await server.post('/attempts', { ...attempt, hazard: 'Wasps' })).status
  ).toBe(409);
});
