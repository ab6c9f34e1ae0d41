import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { LIMITS } from '@psf/core';

import { idsOf, startDeskOffice } from '../desk/testing/deskOffice';
import { faultsOf } from '../testing/jobOffice';
import { SERVED, attemptOn } from '../testing/office';

const desk = await startDeskOffice();
const { office, server, addJob, addJobs, addSignedInUser, changeAll } = desk;
const { upload, edit, changeStatus, readJob, eventsOf, list, found } = desk;

const readAll = (jobs) => Promise.all(jobs.map(readJob));
const statusesOf = async (jobs) => (await readAll(jobs)).map((it) => it.status);
const storyOf = async (job) =>
  (await eventsOf(job)).map(({ id, at, ...event }) => event);

it('changes each job as its own edit would, once', async () => {
  const successor = await addSignedInUser();
  const [alone, ...jobs] = await addJobs([{}, {}, {}]);
  const fields = {
    assignedUserId: successor.id,
    dueDate: '2031-05-06',
    isRush: true,
  };
  await edit(alone, fields);
  await changeStatus(alone, 'nonserved', { reason: ' Recalled ' });

  const change = { ...fields, status: 'nonserved', reason: ' Recalled ' };
  const reply = await changeAll([...jobs, jobs[0]], change);
  expect(reply.body).toEqual({ changed: 2, unchanged: 0 });
  const after = await readAll(jobs);
  expect((await changeAll(jobs, change)).body).toEqual({
    changed: 0,
    unchanged: 2,
  });
  expect(await readAll(jobs)).toEqual(after);

  const { id, version, updatedAt, ...same } = await readJob(alone);
  for (const job of jobs) {
    expect(await readJob(job)).toMatchObject(same);
    expect(await storyOf(job)).toEqual(await storyOf(alone));
    expect((await office.put(`/jobs/${job.id}`, job)).body.code).toBe('stale');
  }
});

it('moves jobs between phones, and still takes the former server’s attempts', async () => {
  const [former, successor] = [
    await addSignedInUser(),
    await addSignedInUser(),
  ];
  const jobs = await addJobs([{ assignedUserId: former.id }]);
  await changeAll(jobs, { assignedUserId: successor.id });
  expect(await list('/jobs?assigned=me', former)).toEqual([]);
  expect(idsOf(await list('/jobs?assigned=me', successor))).toEqual(
    idsOf(jobs)
  );
  await changeAll(jobs, { assignedUserId: null });
  for (const user of [former, successor]) await upload(jobs[0], {}, user);
  expect(await readJob(jobs[0])).toMatchObject({
    assignedUserId: null,
    attemptCount: 2,
  });
});

it('gives no job to a deactivated user, who may keep those they have', async () => {
  const { id } = await addSignedInUser();
  const jobs = await addJobs([{ assignedUserId: id }, {}]);
  await office.put(`/users/${id}`, { active: false });
  for (const assignedUserId of [id, randomUUID()]) {
    expect(faultsOf(await changeAll(jobs, { assignedUserId }))).toEqual([
      422,
      'change.assignedUserId',
    ]);
  }
  const kept = await changeAll([jobs[0]], { assignedUserId: id, isRush: true });
  expect(kept.body.changed).toBe(1);
});

it('changes nothing if any job refuses, and names each that does', async () => {
  const [open, served, deleted] = await addJobs([
    {},
    { caseNumber: 'CV-2', recipientName: 'Bo' },
    { caseNumber: '', recipientName: 'Cy' },
  ]);
  await upload(served, SERVED);
  await office.delete(`/jobs/${deleted.id}`);
  const { status, body } = await changeAll(
    [open, served, deleted, { id: randomUUID() }],
    { status: 'cancelled', isRush: true }
  );
  expect([status, body]).toEqual([
    409,
    {
      code: 'conflict',
      message:
        'Nothing was changed, because 3 jobs cannot take this change: CV-2 (Bo); Cy; number 4 of those chosen.',
      fields: {
        'ids[1]':
          'This job has been served. Change its status on its own page.',
        'ids[2]': 'No such job.',
        'ids[3]': 'No such job.',
      },
    },
  ]);
  expect(await readJob(open)).toEqual(open);
});

it.each([
  { status: 'cancelled' },
  { status: 'nonserved' },
  { status: 'open' },
  { status: 'cancelled', from: 'open' },
  { status: 'open', from: 'nonserved' },
])('does not apply %j to a job that was served meanwhile', async (change) => {
  const jobs = await addJobs([{}, {}]);
  if (change.status === 'open') await changeAll(jobs, { status: 'nonserved' });
  const [before] = await statusesOf(jobs);
  await upload(jobs[1], SERVED);
  expect(faultsOf(await changeAll(jobs, change))).toEqual([409, 'ids[1]']);
  expect(await statusesOf(jobs)).toEqual([before, 'served']);
});

it('overrules a service only for a caller who says what they saw', async () => {
  const job = await addJob();
  await upload(job, SERVED);
  await changeAll([job], { status: 'cancelled', from: 'served' });
  expect(faultsOf(await changeAll([job], { status: 'open' }))).toEqual([
    409,
    'ids[0]',
  ]);
  for (const changed of [1, 0]) {
    const reply = await changeAll([job], { status: 'open', from: 'cancelled' });
    expect(reply.body.changed).toBe(changed);
  }
  expect(await statusesOf([job])).toEqual(['served']);
});

it('makes no job served that has no service', async () => {
  const { body } = await changeAll([await addJob()], { status: 'served' });
  expect(body.fields).toEqual({
    'ids[0]': 'Only a service makes a job served',
  });
});

it.each([
  [{ ids: [] }, 'ids'],
  [{ ids: ['7'] }, 'ids[0]'],
  [{ change: undefined }, 'change'],
  [{ change: { hazard: 'A dog', reason: 'Why' } }, 'change'],
  [{ change: { dueDate: '2027-02-30' } }, 'change.dueDate'],
  [{ change: { dueDate: null } }, 'change.dueDate'],
])('names the fault in %j', async (changes, field) => {
  const body = { ids: [randomUUID()], change: { isRush: true }, ...changes };
  expect(faultsOf(await office.post('/jobs/bulk', body))).toEqual([422, field]);
});

it('runs beside uploads, renamings and another bulk change', async () => {
  const successor = await addSignedInUser();
  const clientId = await desk.addClient();
  const jobs = await addJobs(Array(30).fill({ clientId }));
  const replies = await Promise.all([
    changeAll(jobs, { assignedUserId: successor.id }),
    office.put(`/users/${server.id}`, { name: 'Sam Renamed' }),
    changeAll(jobs.toReversed(), { dueDate: '2031-01-01' }),
    office.put(`/clients/${clientId}`, { name: randomUUID() }),
    ...jobs
      .toReversed()
      .flatMap((job) => [
        server.post('/attempts', attemptOn(job, SERVED)),
        office.get('/queues'),
      ]),
  ]);
  expect(replies.filter(({ status }) => status >= 300)).toEqual([]);
  const filter = { clientId, assignedUserId: successor.id, status: 'served' };
  expect(await found(filter)).toHaveLength(30);
  for (const job of await readAll(jobs)) {
    expect(job).toMatchObject({ dueDate: '2031-01-01', attemptCount: 1 });
  }
});

it('never closes a job whose service arrives first in a race', async () => {
  for (const job of await addJobs(Array(10).fill({}))) {
    const [service, closing] = await Promise.all([
      upload(job, SERVED),
      changeAll([job], { status: 'cancelled' }),
    ]);
    expect([
      closing.status,
      service.flags,
      ...(await statusesOf([job])),
    ]).toEqual(
      closing.status === 200
        ? [200, ['jobClosed'], 'cancelled']
        : [409, [], 'served']
    );
  }
});

it('takes as many jobs as its limit, and refuses one more', async () => {
  const [clientId, { id }] = [await desk.addClient(), await addSignedInUser()];
  const limit = LIMITS.jobsPerBulkChange;
  const jobs = await addJobs(Array(limit + 1).fill({ clientId }));
  const change = { assignedUserId: id, isRush: true, status: 'cancelled' };
  expect((await changeAll(jobs, change)).body.fields).toEqual({
    ids: 'Change at most 1000 jobs at once',
  });
  const { ids, total } = await desk.pageOf({ clientId }, '/jobs/ids');
  expect([ids.length, total]).toEqual([limit, limit + 1]);
  const { body } = await office.post('/jobs/bulk', { ids, change });
  expect(body.changed).toBe(limit);
  expect(await found({ clientId, status: 'open' })).toEqual([jobs[0].id]);
});
