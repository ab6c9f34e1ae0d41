import { describe, expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { startJobOffice, typedAddress } from '../testing/jobOffice';
import { DOOR, SERVED, WORKPLACE } from '../testing/office';

const { addJob, addJobUnder, readJob, edit, amend, upload } =
  await startJobOffice();

const visitsAfter = async (job, changes) =>
  (await edit(job, changes)).body.visits;

describe('a visit', () => {
  it.each([
    { addressLine: '901 Bagby Street' },
    { city: 'Huston' },
    { postcode: '77003' },
  ])('stays with an address that is put right as %j', async (changes) => {
    const job = await addJob();
    await upload(job);
    expect(await visitsAfter(job, changes)).toMatchObject([
      { addressId: null },
    ]);
    expect(await visitsAfter(job, { isRuledOut: true })).toEqual([]);
  });

  it.each([
    { addressLine: '901 Bagby St Apt 2' },
    { addressLine: '901 Main St' },
    { city: 'Sugar Land', postcode: '77479' },
  ])('does not count at another door, such as %j', async (changes) => {
    const job = await addJob();
    await upload(job);
    expect(await visitsAfter(job, changes)).toEqual([]);
  });

  it('follows a mended typo', async () => {
    const job = await addJob({ addressLine: '901 Bgaby St' });
    await upload(job);
    expect(
      await visitsAfter(job, { addressLine: '901 Bagby St' })
    ).toMatchObject([{ addressId: null }]);
    expect(await visitsAfter(job, { isRuledOut: true })).toEqual([]);
  });

  it('counts where its fix shows that the server found the right house', async () => {
    const job = await addJob({ addressLine: '9001 Bagby St', lat: 29.8 });
    await upload(job, DOOR);
    expect(
      await visitsAfter(job, { addressLine: '901 Bagby St', ...DOOR })
    ).toHaveLength(1);
  });

  it('does not spare a substitute at the new house its flag, even if it arrives late', async () => {
    const job = await addJobUnder([{ diligence: { visits: 2 } }]);
    const earlier = { attemptedAt: '2025-02-20T09:00:00-06:00' };
    await upload(job, earlier);
    const house = { addressLine: '12 Elm St', lat: 29.8 };
    await edit(job, house);
    await upload(job, earlier);
    expect(await readJob(job)).toMatchObject({ visits: [], isDiligent: false });
    const substitute = { ...SERVED, outcome: 'substitute', lat: 29.8 };
    const { flags } = await upload(job, { ...substitute, basis: null });
    expect(flags).toEqual(['diligenceShort']);
  });

  it('counts again when its address is put back, or it is corrected to the new one', async () => {
    const job = await addJob();
    const visit = await upload(job);
    await edit(job, { addressLine: '12 Elm St' });
    const { addressLine, city, state, postcode } = job;
    expect(await visitsAfter(job, { addressLine })).toHaveLength(1);
    await edit(job, { addressLine: '12 Elm St' });
    const address = { addressLine: '12 Elm St', city, state, postcode };
    const { body } = await amend(visit, 'correct', { changes: { address } });
    expect(body.job.visits).toHaveLength(1);
  });

  it('stays with a typed address that is respelled under its pin', async () => {
    const [job, typed] = [await addJob(), typedAddress({ addressLine: 'elm' })];
    await upload(job, { basis: basisOf(job, [], typed) });
    const [joined] = (await readJob(job)).otherAddresses;
    const otherAddresses = [{ ...joined, addressLine: '12 Elm St' }];
    expect(await visitsAfter(job, { otherAddresses })).toMatchObject([
      { addressId: typed.addressId },
    ]);
  });

  it('at an address that was ruled out does not count once it is replaced', async () => {
    const job = await addJob();
    const [, voided] = [await upload(job), await upload(job)];
    await amend(voided, 'void');
    await edit(job, { isRuledOut: true });
    await edit(job, { addressLine: '1 Elm St', isRuledOut: false });
    expect((await amend(voided, 'reinstate')).body.job.visits).toEqual([]);
  });
});

describe('a service at an address that was typed at the door', () => {
  const inElPaso = typedAddress({
    ...{ city: 'El Paso', state: 'Texas', postcode: ' 79901' },
    county: 'el paso',
    zoneOffsets: [{ from: 0, minutes: -360, name: 'CST' }],
  });
  async function serveInElPaso() {
    const job = await addJobUnder([{ county: 'El Paso', mailWithinDays: 0 }]);
    const service = await upload(job, {
      ...{ ...SERVED, lat: 31.7587, lon: -106.4869 },
      attemptedAt: '2025-03-02T00:30:00-06:00',
      basis: basisOf(job, [], inElPaso),
    });
    return { job, service };
  }

  it('takes its rules and zone, however it was spelled', async () => {
    const { service } = await serveInElPaso();
    expect(service.job.mailingDueDate).toBe('2025-03-01');
  });

  it('keeps its day through a review, after the address is removed', async () => {
    const { job, service } = await serveInElPaso();
    await edit(job, { otherAddresses: [] });
    const { body } = await amend(service, 'review');
    expect(body.job.mailingDueDate).toBe('2025-03-01');
  });
});

it('does not add a typed address again for its half-typed ZIP code', async () => {
  const job = await addJob({ otherAddresses: [WORKPLACE] });
  const typed = typedAddress({ ...WORKPLACE, postcode: '774' });
  await upload(job, { basis: basisOf(job, [], typed) });
  expect(await readJob(job)).toMatchObject({
    otherAddresses: job.otherAddresses,
    visits: [{ addressId: job.otherAddresses[0].id }],
  });
});

it("never gives a main address a visit's pin, which apps up to 1.3.0 refuse", async () => {
  const job = await addJob();
  const typed = typedAddress({ county: 'Harris' });
  await upload(job, { lat: 29.8, basis: basisOf(job, [], typed) });
  const [{ id, ...joined }] = (await readJob(job)).otherAddresses;
  const promoted = { ...joined, addressLine: '12 Elm Ave', otherAddresses: [] };
  expect((await edit(job, promoted)).body).toMatchObject({
    ...{ lat: 29.8, pinSource: 'manual' },
    visits: [{ addressId: null }],
  });
});

it.each([
  ['901 Bagby Street', true],
  ['1 Elm St', false],
])(
  'leaves %s ruled out after a PUT that does not say: %s',
  async (addressLine, expected) => {
    const job = await addJob({ isRuledOut: true });
    const { body } = await edit(job, { addressLine, isRuledOut: undefined });
    expect(body.isRuledOut).toBe(expected);
  }
);
