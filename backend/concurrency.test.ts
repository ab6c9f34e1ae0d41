import { afterAll, expect, it } from 'vitest';

import { visitRefOf } from '@psf/core';

import {
  SERVED,
  attemptOn,
  createCaller,
  makeJpeg,
  photoFor,
  setUpOffice,
} from './testing/office';
import { bundleProgram } from './testing/process';
import { makeStorage } from './testing/storage';

// Each test sends two requests at once, to two processes on one database.

const ROUNDS = 20;

const psf = await bundleProgram();
const storage = await makeStorage();
await psf.addCoordinator(storage.env);
const first = await psf.serve(storage.env);
const second = await psf.serve(storage.env);
afterAll(async () => {
  await Promise.all([first.stop(), second.stop()]);
  await Promise.all([psf.remove(), storage.remove()]);
});

const { office, server, client, addSignedInUser, addJob, jobInput } =
  await setUpOffice(first.url);
const serverOnSecond = createCaller(second.url, server.token);

const inRounds = (round: () => Promise<void>) =>
  Promise.all(Array.from({ length: ROUNDS }, round));
const statusesOf = async (...requests) =>
  (await Promise.all(requests)).map(({ status }) => status);
const readJob = async ({ id }) => (await office.get(`/jobs/${id}`)).body;

it('stores one of two attempts that share an id on different jobs', () =>
  inRounds(async () => {
    const jobs = [await addJob(), await addJob()];
    const attempt = attemptOn(jobs[0]);
    const statuses = await statusesOf(
      server.post('/attempts', attempt),
      serverOnSecond.post('/attempts', { ...attempt, jobId: jobs[1].id })
    );
    expect(statuses.toSorted()).toEqual([201, 409]);
    for (const [index, job] of jobs.entries()) {
      const { attemptCount } = await readJob(job);
      expect(attemptCount).toBe(statuses[index] === 201 ? 1 : 0);
    }
  }));

it('accepts an attempt that races its photo only once the photo is stored', () =>
  inRounds(async () => {
    const job = await addJob();
    const bytes = await makeJpeg();
    const photo = photoFor(attemptOn(job), bytes);
    const attempt = attemptOn(job, {
      id: photo.attemptId,
      photoIds: [photo.id],
    });
    const photoUpload = server.post('/photos', photo.form);
    let reply = await serverOnSecond.post('/attempts', attempt);
    while (reply.body.code === 'photoNotHeld') {
      reply = await serverOnSecond.post('/attempts', attempt);
    }
    expect([reply.status, reply.body.job.attemptCount]).toEqual([201, 1]);
    expect((await serverOnSecond.get(`/photos/${photo.id}`)).body).toEqual(
      bytes
    );
    expect((await photoUpload).status).toBe(201);
  }));

it('keeps an attempt whose job is being deleted', () =>
  inRounds(async () => {
    const job = await addJob();
    const [deletion, upload] = await statusesOf(
      office.delete(`/jobs/${job.id}`),
      serverOnSecond.post('/attempts', attemptOn(job))
    );
    const { status, attemptCount } = await readJob(job);
    expect([upload, attemptCount]).toEqual([201, 1]);
    expect(['200 cancelled', '409 open']).toContain(`${deletion} ${status}`);
  }));

it('keeps a service whose job is being reassigned', async () => {
  const successor = await addSignedInUser();
  await inRounds(async () => {
    const job = await addJob();
    const [edit, upload] = await statusesOf(
      office.put(`/jobs/${job.id}`, jobInput({ assignedUserId: successor.id })),
      serverOnSecond.post('/attempts', attemptOn(job, SERVED))
    );
    expect([200, 409]).toContain(edit);
    expect(upload).toBe(201);
    expect(await readJob(job)).toMatchObject({
      status: 'served',
      attemptCount: 1,
      assignedUserId: edit === 200 ? successor.id : server.id,
    });
  });
});

it('stores services while their client is being renamed', async () => {
  for (const name of ['Ames & Co', 'Bell & Co', 'Cole & Co']) {
    const jobs = await Promise.all(
      Array.from({ length: ROUNDS }, () => addJob())
    );
    const uploads = jobs.map((job) =>
      serverOnSecond.post('/attempts', attemptOn(job, SERVED))
    );
    await Promise.race(uploads);
    const renaming = office.put(`/clients/${client.id}`, { name });
    expect(await statusesOf(renaming, ...uploads)).toEqual([
      200,
      ...jobs.map(() => 201),
    ]);
  }
});

const amend = (caller, { id }, amendment) =>
  caller.post(`/attempts/${id}/amendments`, { reason: 'A slip', ...amendment });
const officeOnSecond = createCaller(second.url, office.token);

async function addAttempt(changes = {}) {
  const job = await addJob();
  const attempt = attemptOn(job, changes);
  await server.post('/attempts', attempt);
  return { job, attempt };
}

it('keeps a service that arrives while another is being voided', () =>
  inRounds(async () => {
    const { job, attempt } = await addAttempt(SERVED);
    const statuses = await statusesOf(
      amend(office, attempt, { kind: 'void' }),
      serverOnSecond.post('/attempts', attemptOn(job, SERVED))
    );
    expect(statuses).toEqual([201, 201]);
    expect(await readJob(job)).toMatchObject({
      status: 'served',
      attemptCount: 1,
    });
  }));

it('leaves an attempt void that is being sent again', () =>
  inRounds(async () => {
    const { job, attempt } = await addAttempt(SERVED);
    const statuses = await statusesOf(
      amend(office, attempt, { kind: 'void' }),
      serverOnSecond.post('/attempts', attempt)
    );
    expect(statuses).toEqual([201, 200]);
    expect(await readJob(job)).toMatchObject({
      status: 'open',
      attemptCount: 0,
    });
  }));

it('moves two attempts in opposite directions', () =>
  inRounds(async () => {
    const [served, tried] = [await addAttempt(SERVED), await addAttempt()];
    const statuses = await statusesOf(
      amend(office, served.attempt, { kind: 'move', jobId: tried.job.id }),
      amend(officeOnSecond, tried.attempt, {
        kind: 'move',
        jobId: served.job.id,
      })
    );
    expect(statuses).toEqual([201, 201]);
    expect([await readJob(served.job), await readJob(tried.job)]).toMatchObject(
      [
        {
          status: 'open',
          attemptCount: 1,
          visits: [{ ref: visitRefOf(tried.attempt) }],
        },
        { status: 'served', attemptCount: 1, visits: [] },
      ]
    );
  }));

it('takes one of two moves of an attempt that were made from the same page', () =>
  inRounds(async () => {
    const { attempt } = await addAttempt();
    const jobs = [await addJob(), await addJob()];
    const statuses = await statusesOf(
      ...[office, officeOnSecond].map((caller, index) =>
        amend(caller, attempt, {
          kind: 'move',
          jobId: jobs[index].id,
          amendmentCount: 0,
        })
      )
    );
    expect(statuses.toSorted()).toEqual([201, 409]);
    for (const [index, job] of jobs.entries()) {
      const { attemptCount } = await readJob(job);
      expect(attemptCount).toBe(statuses[index] === 201 ? 1 : 0);
    }
  }));

it('never cancels a served job unseen', () =>
  inRounds(async () => {
    const job = await addJob();
    const [cancelling, upload] = await Promise.all([
      office.post(`/jobs/${job.id}/status`, {
        status: 'cancelled',
        from: 'open',
      }),
      serverOnSecond.post('/attempts', attemptOn(job, SERVED)),
    ]);
    const { status } = await readJob(job);
    expect(['200 cancelled jobClosed', '409 served ']).toContain(
      `${cancelling.status} ${status} ${upload.body.flags}`
    );
  }));
