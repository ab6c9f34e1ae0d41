import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { applyAmendments, basisOf } from '@psf/core';

import { faultsOf, typedAddress } from '../testing/jobOffice';
import { DOOR, SERVED, WORKPLACE } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';

const {
  office,
  server,
  addSignedInUser,
  addJob,
  addJobUnder,
  addServed,
  list,
  readJob,
  edit,
  amend,
  upload,
  sign,
  proofOf,
  textOf,
} = await startProofOffice();

const EL_PASO = {
  ...WORKPLACE,
  ...{ addressLine: '5 Mesa St', city: 'El Paso', postcode: '79901' },
  ...{ county: 'El Paso County', lat: 31.7587, lon: -106.4869 },
};

const correct = (attempt, address, more = {}, caller = server) =>
  amend(attempt, 'correct', { changes: { address }, ...more }, caller);

it('measures again from the same fix, and the visit follows into its zone', async () => {
  const job = await addJobUnder([{}], { otherAddresses: [EL_PASO] });
  const attempt = await upload(job);
  const { body } = await correct(attempt, EL_PASO);
  const addressId = job.otherAddresses[0].id;
  expect(body).toMatchObject({
    distanceM: 0,
    amendments: [
      {
        replaced: { address: { addressLine: '901 Bagby St' }, distanceM: 0 },
        changes: { address: { addressId, timeZone: 'America/Denver' } },
        flags: ['tooFar'],
      },
    ],
  });
  const amended = applyAmendments(body);
  expect(amended).toMatchObject({ ...DOOR, attemptedAt: attempt.attemptedAt });
  expect(amended.distanceM).toBeGreaterThan(1_000_000);

  const attemptedAt = '2025-03-01T20:30:00.000-07:00';
  const visits = [{ addressId, addressKind: 'work', attemptedAt }];
  expect(body.job.visits).toMatchObject(visits);
  await amend(attempt, 'void');
  await amend(attempt, 'reinstate');
  expect((await readJob(job)).visits).toMatchObject(visits);
});

it('counts a visit again once it leaves a mistyped address that was ruled out', async () => {
  const job = await addJob();
  const typed = typedAddress({ addressLine: '910 Bagby St' });
  const attempt = await upload(job, { basis: basisOf(job, [], typed) });
  const [added] = (await readJob(job)).otherAddresses;
  await edit(job, { otherAddresses: [{ ...added, isRuledOut: true }] });
  expect((await readJob(job)).visits).toEqual([]);
  expect((await correct(attempt, job)).body).toMatchObject({
    amendments: [{ changes: { distanceM: 0 }, replaced: { distanceM: null } }],
    job: { visits: [{ addressId: null, addressKind: 'home' }] },
  });
});

it("goes by another county's rules for the mailing, but by no later rule in its own", async () => {
  const next = { ...WORKPLACE, county: 'Harris County', ...DOOR };
  const job = await addJobUnder([{ county: 'Harris', mailWithinDays: 2 }], {
    otherAddresses: [next, EL_PASO],
  });
  const rules = (await list('/rules')).filter((it) => it.mailWithinDays === 2);
  const service = await upload(job, { ...SERVED, basis: basisOf(job, rules) });
  await office.put(`/rules/${rules[0].id}`, { ...rules[0], mailWithinDays: 1 });
  const dueAt = async (address) =>
    (await correct(service, address)).body.job.mailingDueDate;
  expect(await dueAt(next)).toBe('2025-03-03');
  expect(await dueAt(EL_PASO)).toBeNull();
});

it.each([
  [{ addressLine: '901 Bagby St Apt 4' }, '901 Bagby St Apt 4'],
  [{ county: 'Fort Bend' }, 'in Fort Bend County'],
])('outdates a proof that had the office’s slip: %o', async (fix, words) => {
  const { job, service } = await addServed();
  await sign(job);
  const { body: fixed } = await edit(job, fix);
  expect((await proofOf(job)).state).toBe('signed');
  expect((await correct(service, fixed)).status).toBe(201);
  expect((await proofOf(job)).state).toBe('outdated');
  expect(JSON.stringify(await textOf(await sign(job)))).toContain(words);
});

it("takes only one of the job's addresses that differs, and only once", async () => {
  const job = await addJob({ otherAddresses: [WORKPLACE] });
  const attempt = await upload(job);
  const faultsAt = async (address) => faultsOf(await correct(attempt, address));
  expect(await faultsAt(EL_PASO)).toEqual([422, 'changes.address']);
  expect(await faultsAt(null)).toEqual([422, 'changes.address']);
  expect(await faultsAt({ ...job, lat: 1 })).toEqual([422, 'changes']);

  const id = randomUUID();
  const statusAt = async (address) =>
    (await correct(attempt, address, { id })).status;
  expect(await statusAt(WORKPLACE)).toBe(201);
  await edit(job, { otherAddresses: [] });
  expect(await statusAt(WORKPLACE)).toBe(200);
  expect(await statusAt(job)).toBe(409);
});

it('tells an author who has lost the job nothing of its addresses', async () => {
  const job = await addJob();
  const attempt = await upload(job);
  const assignedUserId = (await addSignedInUser()).id;
  await edit(job, { assignedUserId, otherAddresses: [WORKPLACE] });
  const onJob = await correct(attempt, WORKPLACE);
  expect(onJob.status).toBe(403);
  expect((await correct(attempt, EL_PASO)).body).toEqual(onJob.body);
  expect((await correct(attempt, WORKPLACE, {}, office)).status).toBe(201);
});
