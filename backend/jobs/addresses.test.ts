import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { basisOf, mainAddressOf } from '@psf/core';

import { faultsOf, startJobOffice } from '../testing/jobOffice';
import { DOOR, WORKPLACE } from '../testing/office';

const { office, addJob, jobInput, readJob, edit, upload } =
  await startJobOffice();

const IN_EL_PASO = {
  ...{ addressLine: '300 N Campbell St', city: 'El Paso', state: 'texas' },
  ...{ postcode: '79901', county: 'el paso' },
};
const houses = (count) =>
  Array.from({ length: count }, (_, n) => ({
    ...WORKPLACE,
    addressLine: `${n + 1} Elm St`,
  }));
const addWithWorkplace = (changes = {}) =>
  addJob({ otherAddresses: [WORKPLACE], ...changes });

describe("a job's other addresses", () => {
  it('each get an id, a kind, a county, a pin and a zone', async () => {
    const job = await addJob({
      otherAddresses: [IN_EL_PASO, { ...WORKPLACE, ...DOOR }],
    });
    expect((await readJob(job)).otherAddresses).toMatchObject([
      {
        ...{ id: expect.any(String), state: 'TX', county: 'El Paso County' },
        ...{ addressKind: 'other', isRuledOut: false, pinSource: 'zip' },
        timeZone: 'America/Denver',
        zoneOffsets: expect.arrayContaining([
          expect.objectContaining({ name: 'MST' }),
        ]),
      },
      {
        ...WORKPLACE,
        ...DOOR,
        pinSource: 'manual',
        timeZone: 'America/Chicago',
      },
    ]);
  });

  it('number ten at most', async () => {
    const job = await addJob({ otherAddresses: houses(10) });
    const { status, body } = await edit(job, { otherAddresses: houses(11) });
    expect([status, body.fields]).toEqual([
      422,
      { otherAddresses: 'A job can have at most 10 other addresses' },
    ]);
    expect(await readJob(job)).toEqual(job);
  });

  const id = randomUUID();
  it.each([
    [{ city: '' }, 'city'],
    [{ state: 'Narnia' }, 'state'],
    [{ county: 'Nowhere' }, 'county'],
    [{ county: '' }, 'county'],
    [{ postcode: '' }, 'postcode'],
    [{ postcode: '00000' }, 'postcode'],
    [{ lat: 31 }, 'lon'],
    [{ timeZone: 'MST' }, 'timeZone'],
    [{ id }, 'id'],
    [{ ...WORKPLACE, addressLine: '2700 TOWN CENTER BLVD. N' }, 'addressLine'],
    [jobInput(), 'addressLine'],
  ])('have each fault named by its path (%#)', async (changes, name) => {
    const job = await addJob();
    const otherAddresses = [
      { ...WORKPLACE, id },
      { ...IN_EL_PASO, ...changes },
    ];
    expect(faultsOf(await edit(job, { otherAddresses }))).toEqual([
      422,
      `otherAddresses[1].${name}`,
    ]);
    expect(await readJob(job)).toEqual(job);
  });

  it('keep what a PUT leaves out of one, even its id', async () => {
    const chosen = { ...DOOR, isRuledOut: true, timeZone: 'America/Denver' };
    const job = await addJob({ otherAddresses: [{ ...WORKPLACE, ...chosen }] });
    const otherAddresses = [{ ...WORKPLACE, addressKind: undefined }];
    expect((await edit(job, { otherAddresses })).body).toEqual(job);
  });

  it.each([[null], [[]]])('are removed by %j', async (otherAddresses) => {
    const { body } = await edit(await addWithWorkplace(), { otherAddresses });
    expect(body.otherAddresses).toEqual([]);
  });

  it('do not stop a create from being retried', async () => {
    const input = jobInput({ id: randomUUID(), otherAddresses: [WORKPLACE] });
    const create = (changes = {}) =>
      office.post('/jobs', { ...input, ...changes });
    const { body: job } = await create();
    expect(await create()).toMatchObject({ status: 200, body: job });
    for (const otherAddresses of [
      [],
      [IN_EL_PASO],
      [{ ...WORKPLACE, ...DOOR }],
    ]) {
      expect((await create({ otherAddresses })).status).toBe(409);
    }
  });

  it('can change places with the main one, and no pin becomes manual', async () => {
    const job = await addWithWorkplace({ lat: null, lon: null });
    const [{ id, ...workplace }] = job.otherAddresses;
    const home = { ...mainAddressOf(job), id: undefined };
    const { body } = await edit(job, { ...workplace, otherAddresses: [home] });
    expect(body).toMatchObject({
      ...workplace,
      otherAddresses: [{ ...home, id: expect.any(String) }],
    });
  });

  it('lose one that an older program makes the main address', async () => {
    const job = await addWithWorkplace();
    const input = jobInput({ ...WORKPLACE, lat: undefined, lon: undefined });
    const { body } = await office.put(`/jobs/${job.id}`, input);
    expect(body).toMatchObject({ ...WORKPLACE, otherAddresses: [] });
  });
});

describe('an attempt on a job with several addresses', () => {
  it('is measured from the one in its basis, and is a visit there', async () => {
    const job = await addWithWorkplace();
    const [workplace] = job.otherAddresses;
    const { lat, lon, id: addressId } = workplace;
    expect(
      await upload(job, { lat, lon, basis: basisOf(job, [], workplace) })
    ).toMatchObject({
      distanceM: 0,
      flags: [],
      job: { visits: [{ addressId, addressKind: 'work' }] },
    });
  });

  it('records the nearest if it has no basis', async () => {
    const job = await addWithWorkplace();
    const [{ lat, lon, id: addressId }] = job.otherAddresses;
    expect(await upload(job, { lat, lon, basis: null })).toMatchObject({
      distanceM: 0,
      address: { ...WORKPLACE, addressId },
    });
  });

  it('is flagged if the job has lost that address meanwhile', async () => {
    const job = await addWithWorkplace();
    await edit(job, { otherAddresses: [] });
    const basis = basisOf(job, [], job.otherAddresses[0]);
    expect((await upload(job, { basis })).flags).toEqual(['jobChanged']);
    expect((await readJob(job)).otherAddresses).toEqual([]);
  });

  it.each([true, false])(
    'keeps its address through an edit (basis: %s)',
    async (hasBasis) => {
      const job = await addJob();
      const { id } = await upload(job, hasBasis ? {} : { basis: null });
      const { body } = await edit(job, { addressLine: '1 Elm St' });
      const { address, basis } = (await office.get(`/attempts/${id}`)).body;
      expect((address ?? basis).addressLine).toBe('901 Bagby St');
      expect(body.visits).toEqual([]);
    }
  );
});
