import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { applyAmendments, basisOf } from '@psf/core';

import { faultsOf, startJobOffice, typedAddress } from '../testing/jobOffice';
import {
  DOOR,
  SERVED,
  WORKPLACE,
  attemptOn,
  makeJpeg,
  photoFor,
} from '../testing/office';
import { addToTray, lostAttempt } from '../unmatched/testing/tray';

const {
  office,
  server,
  addSignedInUser,
  addJob,
  addJobUnder,
  list,
  readJob,
  historyOf,
  changeStatus,
  amend,
  upload,
} = await startJobOffice();
const colleague = await addSignedInUser();

const move = (attempt, { id }, more = {}) =>
  amend(attempt, 'move', { jobId: id, ...more });
const ELSEWHERE = { addressLine: '1 Elm St', lat: 29.8, lon: -95.4 };

describe('moving an attempt', () => {
  it('reopens the wrong job, and serves the right one', async () => {
    const [wrong, right] = [
      await addJob(),
      await addJob({ caseNumber: '', recipientName: 'Lee Park' }),
    ];
    const service = await upload(wrong, SERVED);
    expect((await move(service, right)).body).toMatchObject({
      jobId: wrong.id,
      amendments: [
        {
          jobId: right.id,
          from: {
            id: wrong.id,
            caseNumber: wrong.caseNumber,
            recipientName: 'Dana Whitfield',
          },
          to: { id: right.id, caseNumber: '', recipientName: 'Lee Park' },
        },
      ],
      job: { status: 'served', attemptCount: 1, hasAttempts: true },
    });
    expect(await readJob(wrong)).toMatchObject({
      status: 'open',
      attemptCount: 0,
    });
    expect(await historyOf(wrong)).toEqual([]);
    expect(await historyOf(right)).toMatchObject([{ id: service.id }]);
    expect((await list('/attempts'))[0]).toMatchObject({
      id: service.id,
      recipientName: 'Lee Park',
    });

    expect((await move(service, wrong)).body.job.status).toBe('served');
    expect((await readJob(right)).status).toBe('open');
  });

  it("takes its photos to the other job's server, and a replay leaves it there", async () => {
    const [wrong, right] = [
      await addJob(),
      await addJob({ assignedUserId: colleague.id }),
    ];
    const bytes = await makeJpeg();
    const photo = photoFor(attemptOn(wrong), bytes);
    const attempt = attemptOn(wrong, {
      id: photo.attemptId,
      photoIds: [photo.id],
    });
    await server.post('/photos', photo.form);
    await server.post('/attempts', attempt);
    await move(attempt, right);

    expect((await server.post('/photos', photo.form)).status).toBe(200);
    expect(await server.post('/attempts', attempt)).toMatchObject({
      status: 200,
      body: { jobId: wrong.id, job: { attemptCount: 0 } },
    });
    expect(await list(`/jobs/${wrong.id}/photos`)).toEqual([]);
    expect(await list(`/jobs/${right.id}/photos`, colleague)).toMatchObject([
      { id: photo.id },
    ]);
    expect((await colleague.get(`/photos/${photo.id}`)).body).toEqual(bytes);
    expect((await server.get(`/photos/${photo.id}`)).status).toBe(403);
    expect(await list('/attempts?assigned=me', colleague)).toMatchObject([
      { id: attempt.id },
    ]);
  });

  it("holds it to the new job's rules and status", async () => {
    const right = await addJobUnder([
      { noServiceDays: [6], mailWithinDays: 2 },
    ]);
    const { body } = await move(await upload(await addJob(), SERVED), right);
    expect([body.amendments[0].flags, body.job.mailingDueDate]).toEqual([
      ['noServiceDay'],
      '2025-03-03',
    ]);

    const cancelled = await addJob();
    await changeStatus(cancelled, 'cancelled');
    expect((await move(body, cancelled)).body).toMatchObject({
      amendments: [{}, { flags: ['jobClosed'] }],
      job: { status: 'cancelled' },
    });
    expect((await readJob(right)).mailingDueDate).toBeNull();
  });

  it("flags a fix that is too far from the new job's address", async () => {
    const right = await addJobUnder([{ maxDistanceM: 200 }], ELSEWHERE);
    const attempt = await upload(await addJob());
    const { body } = await move(attempt, right, { addressId: null });
    expect(applyAmendments(body).flags).toEqual(['tooFar']);
  });

  it('brings the hazard and the address that it reported', async () => {
    const [wrong, right] = [await addJob(), await addJob(ELSEWHERE)];
    const basis = basisOf(wrong, [], typedAddress());
    await move(await upload(wrong, { basis, hazard: 'Dog loose' }), right);
    expect(await readJob(right)).toMatchObject({
      hazard: 'Dog loose',
      otherAddresses: [{ addressLine: '12 Elm St', pinSource: 'visit' }],
    });
  });

  it('is refused to the same job, a deleted one, or an address that it lacks', async () => {
    const [job, deleted, other] = [
      await addJob(),
      await addJob(),
      await addJob(),
    ];
    const { job: _, ...attempt } = await upload(job);
    await office.delete(`/jobs/${deleted.id}`);
    expect((await move(attempt, job)).body.fields).toEqual({
      jobId: 'The attempt is already on this job',
    });
    expect(faultsOf(await move(attempt, deleted))).toEqual([422, 'jobId']);
    expect(
      faultsOf(await move(attempt, other, { addressId: randomUUID() }))
    ).toEqual([422, 'addressId']);
    expect(await historyOf(job)).toEqual([attempt]);
    expect(await readJob(other)).toEqual(other);
  });
});

describe("a moved attempt's address", () => {
  const workplace = { ...WORKPLACE, id: randomUUID() };
  const placeAfter = async (from, to, addressId?) => {
    const attempt = await upload(await addJob(from));
    const { address, distanceM } = applyAmendments(
      (await move(attempt, await addJob(to), { addressId })).body
    );
    return [address.addressLine, distanceM === 0];
  };

  it("is the new job's if its fix is nearer to that, and else its own", async () => {
    const atTheFix = { addressLine: '2 Oak St', ...DOOR };
    expect(await placeAfter(ELSEWHERE, atTheFix)).toEqual(['2 Oak St', true]);
    expect(await placeAfter(atTheFix, ELSEWHERE)).toEqual(['2 Oak St', true]);
  });

  it.each([
    [null, '901 Bagby St', true],
    [workplace.id, WORKPLACE.addressLine, false],
    ['recorded', '1 Elm St', false],
  ])('can be chosen (%#)', async (addressId, ...place) => {
    expect(
      await placeAfter(ELSEWHERE, { otherAddresses: [workplace] }, addressId)
    ).toEqual(place);
  });
});

describe('an attempt that was filed after review', () => {
  async function addFiled(sender, job) {
    const attempt = lostAttempt();
    const unmatched = await addToTray(office, sender, attempt);
    await unmatched.file(job);
    return { attempt, unmatched };
  }

  it('stays out of the tray when it is moved or voided', async () => {
    const { attempt, unmatched } = await addFiled(server, await addJob());
    const right = await addJob();
    await move(attempt, right);
    await amend(attempt, 'void');
    expect(await unmatched.read()).toMatchObject({
      status: 'onJob',
      jobId: right.id,
    });
    expect(await list('/unmatched-attempts')).toEqual([]);
    expect((await unmatched.file(right)).status).toBe(200);
    expect(await server.post('/attempts', attempt)).toMatchObject({
      status: 200,
      body: { id: attempt.id },
    });
    expect((await readJob(right)).attemptCount).toBe(0);
  });

  it('is closed to its sender, unless they have had that job', async () => {
    const answersFor = async (job) => {
      const { attempt } = await addFiled(server, job);
      const read = await server.get(`/attempts/${attempt.id}`);
      return [read.status, (await amend(attempt, 'void', {}, server)).status];
    };
    expect(await answersFor(await addJob({ assignedUserId: null }))).toEqual([
      403, 403,
    ]);
    expect(await answersFor(await addJob())).toEqual([200, 201]);
  });
});

it("says of each of a job's photos whether its attempt is void", async () => {
  const job = await addJob();
  const photo = photoFor(attemptOn(job), await makeJpeg());
  await server.post('/photos', photo.form);
  const attempt = await upload(job, {
    id: photo.attemptId,
    photoIds: [photo.id],
  });
  for (const kind of ['void', 'reinstate']) {
    await amend(attempt, kind);
    expect(await list(`/jobs/${job.id}/photos`)).toMatchObject([
      { isVoid: kind === 'void' },
    ]);
  }
});

it('tells an author nothing of the visits on a job that is not theirs', async () => {
  const attempt = await upload(await addJob());
  await move(attempt, await addJob({ assignedUserId: null }));
  const { body } = await amend(attempt, 'void', {}, server);
  expect(body.job).toEqual({ status: 'open', attemptCount: 0, version: 3 });
});
