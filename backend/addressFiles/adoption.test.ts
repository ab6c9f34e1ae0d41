import { expect, it } from 'vitest';

import { basisOf } from '@psf/core';

import { DOOR, SERVED, WORKPLACE } from '../testing/office';
import { startProofOffice } from '../testing/proofOffice';

const { office, addJob, readJob, upload, edit, amend, eventsOf, ...more } =
  await startProofOffice();

const ZIP_CENTRE = { lat: null, lon: null };

const adopt = (job, attempt, { lat, lon } = job) =>
  office.post(`/jobs/${job.id}/pin`, {
    attemptId: attempt.id,
    from: { lat, lon },
  });

it('moves the pin once, changes no record or proof, and can be undone', async () => {
  const job = await more.addCase(ZIP_CENTRE);
  const service = await upload(job, { ...SERVED, flags: ['approximatePin'] });
  await more.sign(job);
  const history = await more.historyOf(job);

  const { body } = await adopt(job, service);
  expect(body).toMatchObject({ ...DOOR, pinSource: 'manual' });
  expect((await adopt(job, service)).body).toEqual(body);
  expect(await more.historyOf(job)).toEqual(history);
  expect((await more.proofOf(job)).state).toBe('signed');
  expect(
    (await eventsOf(job)).filter(({ kind }) => kind === 'edited')
  ).toMatchObject([{ changes: [{ from: { pinSource: 'zip' }, to: DOOR }] }]);

  const undone = (await edit(job, ZIP_CENTRE)).body;
  expect(undone).toMatchObject({ lat: job.lat, pinSource: 'zip' });
});

it('moves the pin of the address that was visited, though respelled since', async () => {
  const job = await addJob({ otherAddresses: [WORKPLACE] });
  const [work] = job.otherAddresses;
  const fix = { lat: 29.598, lon: -95.622 };
  const visit = await upload(job, { ...fix, basis: basisOf(job, [], work) });
  const addressLine = '2700 Town Center Boulevard North';
  await edit(job, { otherAddresses: [{ ...work, addressLine }] });
  expect((await adopt(job, visit, work)).body).toMatchObject({
    ...DOOR,
    otherAddresses: [{ ...fix, addressLine, pinSource: 'visit' }],
  });
});

const statement = 'The gate was locked';
it.each([
  { accuracyM: 101 },
  { nonServiceReason: 'wrongAddress' },
  ...['mockLocation', 'staleFix', 'lowAccuracy', 'photoElsewhere'].map(
    (flag) => ({ flags: [flag] })
  ),
  { exceptions: [{ kind: 'noDoorAccess', statement }] },
  { exceptions: [{ kind: 'unsafePhoto', statement }] },
  {
    exceptions: [{ kind: 'noGps', statement }],
    ...ZIP_CENTRE,
    accuracyM: null,
  },
])('refuses a visit with %j', async (changes) => {
  const job = await addJob(ZIP_CENTRE);
  expect((await adopt(job, await upload(job, changes))).body.code).toBe(
    'conflict'
  );
  expect((await readJob(job)).pinSource).toBe('zip');
});

it('waits for the review of a visit that may have been written up later', async () => {
  const job = await addJob(ZIP_CENTRE);
  const visit = await upload(job, { flags: ['timeEdited'] });
  expect((await adopt(job, visit)).body.code).toBe('conflict');
  await amend(visit, 'review');
  expect((await adopt(job, visit)).body).toMatchObject(DOOR);
});

it("refuses a void visit, and another job's", async () => {
  const [job, other] = [await addJob(ZIP_CENTRE), await addJob(ZIP_CENTRE)];
  const visit = await upload(job);
  expect((await adopt(other, visit)).body.code).toBe('conflict');
  await amend(visit, 'void');
  expect((await adopt(job, visit)).body.code).toBe('conflict');
});

it.each([
  { addressLine: '12 Elm St', ...ZIP_CENTRE },
  { lat: 29.75, lon: -95.37 },
  { isRuledOut: true },
])('refuses once a colleague has saved %j', async (changes) => {
  const job = await addJob(ZIP_CENTRE);
  const visit = await upload(job);
  await edit(job, changes);
  expect((await adopt(job, visit)).body.code).toBe('stale');
});

it('moves an exact pin only for a reviewed visit that is well away from it', async () => {
  const job = await addJob();
  const near = await upload(job, { lat: DOOR.lat + 0.0003 });
  const far = await upload(job, { lat: 29.7654, flags: ['tooFar'] });
  expect((await adopt(job, near)).status).toBe(409);
  expect((await adopt(job, far)).status).toBe(409);
  await amend(far, 'review');
  expect((await adopt(job, far)).body.lat).toBe(29.7654);
});
