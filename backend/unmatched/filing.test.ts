import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';

import { sha256Of } from '../sha256';
import { startTestBackend } from '../testing';
import { SERVED, attemptOn, setUpOffice } from '../testing/office';
import { addPhoto, addToTray, lostAttempt } from './testing/tray';

const backend = await startTestBackend();
afterAll(backend.close);
const { office, server, addJob, addSignedInUser } = await setUpOffice(
  backend.url
);
const sender = await addSignedInUser();
const colleague = await addSignedInUser('coordinator');

const itemsAt = async (path, caller = office) =>
  (await caller.get(path)).body.items;
const historyOf = (job) => itemsAt(`/jobs/${job.id}/attempts`);
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

describe('filing', () => {
  it("makes an ordinary attempt of its sender's, marked as filed", async () => {
    const [attempt, job] = [lostAttempt(SERVED), await addJob()];
    const photo = await addPhoto(sender, attempt);
    const item = await addToTray(office, sender, attempt);
    const { receivedAt } = await item.read();
    const filing = {
      userId: office.id,
      userName: office.name,
      at: expect.any(String),
    };
    expect((await item.file(job)).body).toMatchObject({
      status: 'onJob',
      jobId: job.id,
      filing,
    });

    const record = {
      ...attempt,
      jobId: job.id,
      userId: sender.id,
      receivedAt,
      filing,
      flags: [],
    };
    expect(await historyOf(job)).toMatchObject([record]);
    expect((await itemsAt('/attempts'))[0]).toMatchObject(record);
    expect((await office.get(`/jobs/${job.id}`)).body).toMatchObject({
      status: 'served',
      attemptCount: 1,
    });
    const [{ fullUrl }] = await itemsAt(`/jobs/${job.id}/photos`, server);
    expect(sha256Of((await server.get(fullUrl)).body)).toBe(photo.sha256);
  });

  it('raises the usual flags, by the clock that the phone had on sending', async () => {
    const job = await addJob({ recipientName: 'Someone Else' });
    await office.post(`/jobs/${job.id}/status`, { status: 'cancelled' });
    const attempt = lostAttempt({ attemptedAt: new Date().toISOString() });
    const headers = { 'x-sent-at': '2020-01-01T00:00:00Z' };
    await (await addToTray(office, sender, attempt, [], headers)).file(job);
    const [{ flags }] = await historyOf(job);
    expect(flags.sort()).toEqual(['clockSkew', 'jobChanged', 'jobClosed']);
  });

  it('rejoins a photo whose row a restore took, and flags one that is gone', async () => {
    const [attempt, job] = [lostAttempt(), await addJob()];
    const kept = await addPhoto(sender, attempt);
    await backend.db.deleteFrom('photos').where('id', '=', kept.id).execute();
    const gone = { ...kept, id: randomUUID() };
    attempt.photoIds.push(gone.id);
    await (await addToTray(office, sender, attempt, [kept, gone])).file(job);
    expect(await historyOf(job)).toMatchObject([
      { photoIds: attempt.photoIds, flags: ['photoMissing'] },
    ]);
    expect(await itemsAt(`/jobs/${job.id}/photos`)).toMatchObject([
      { id: kept.id },
    ]);
  });

  it("is the sender's, whoever the body names", async () => {
    const job = await addJob();
    await (
      await addToTray(office, sender, lostAttempt({ userId: server.id }))
    ).file(job);
    expect(await historyOf(job)).toMatchObject([{ userId: sender.id }]);
  });

  it.each(['before', 'after'])(
    'takes a new id if a different attempt took its own %s it arrived',
    async (when) => {
      const [attempt, job, otherJob] = [
        lostAttempt(),
        await addJob(),
        await addJob(),
      ];
      const photo = await addPhoto(sender, attempt);
      const takeId = () =>
        server.post('/attempts', attemptOn(otherJob, { id: attempt.id }));
      if (when === 'before') await takeId();
      const item = await addToTray(office, sender, attempt);
      if (when === 'after') await takeId();
      const otherHistory = await historyOf(otherJob);

      expect((await item.file(job)).body.status).toBe('onJob');
      const [{ id }] = await historyOf(job);
      expect(id).not.toBe(attempt.id);
      expect(await itemsAt(`/jobs/${job.id}/photos`)).toMatchObject([
        { id: photo.id, attemptId: id },
      ]);
      expect((await server.get(`/photos/${photo.id}`)).status).toBe(200);
      expect(await historyOf(otherJob)).toEqual(otherHistory);
    }
  );

  it('names what is wrong with an invalid attempt, and changes nothing', async () => {
    const job = await addJob();
    const item = await addToTray(office, sender, lostAttempt({ lat: 91 }));
    expect(await item.file(job)).toMatchObject({
      status: 422,
      body: { fields: { 'attempt.lat': 'Must be at most 90' } },
    });
    expect((await office.get(`/jobs/${job.id}`)).body).toEqual(job);
  });

  it('refuses a job that is unknown or deleted', async () => {
    const [item, deleted] = [
      await addToTray(office, sender, lostAttempt()),
      await addJob(),
    ];
    await office.delete(`/jobs/${deleted.id}`);
    for (const job of [deleted, { id: randomUUID() }]) {
      expect((await item.file(job)).body.message).toBe('No such job.');
    }
    expect((await item.read()).status).toBe('waiting');
  });
});

describe('voiding', () => {
  it('needs a reason, keeps the attempt, and can be undone', async () => {
    const [item, job] = [
      await addToTray(office, sender, lostAttempt()),
      await addJob(),
    ];
    const isListed = async (status) =>
      (await itemsAt(`/unmatched-attempts?status=${status}`)).some(
        ({ id }) => id === item.id
      );
    expect((await item.void('  ')).body.fields).toEqual({ reason: 'Required' });

    expect((await item.void('Training')).body).toMatchObject({
      status: 'void',
      voiding: { userName: office.name, reason: 'Training' },
    });
    expect([await isListed('waiting'), await isListed('void')]).toEqual([
      false,
      true,
    ]);
    expect((await item.file(job)).body.message).toBe(
      'Olive Office has already voided this attempt.'
    );

    expect(statusesOf([await item.undoVoid(), await item.undoVoid()])).toEqual([
      200, 200,
    ]);
    expect([await isListed('waiting'), await isListed('void')]).toEqual([
      true,
      false,
    ]);
    expect((await item.file(job)).status).toBe(200);
    expect(statusesOf([await item.void(), await item.undoVoid()])).toEqual([
      409, 409,
    ]);
  });
});

it("lets only a void's own author send it again with another reason", async () => {
  const item = await addToTray(office, sender, lostAttempt());
  await item.void('Trainig');
  expect((await item.void('Mine', colleague)).status).toBe(409);
  expect((await item.void('Training')).body.voiding.reason).toBe('Training');
});

describe('two decisions at once', () => {
  it('give one result for a double tap', async () => {
    const [filed, job] = [
      await addToTray(office, sender, lostAttempt()),
      await addJob(),
    ];
    const voided = await addToTray(office, sender, lostAttempt());
    for (const decide of [() => filed.file(job), () => voided.void()]) {
      const [first, second] = await Promise.all([decide(), decide()]);
      expect(statusesOf([first, second])).toEqual([200, 200]);
      expect(second.body).toEqual(first.body);
    }
    expect((await office.get(`/jobs/${job.id}`)).body.attemptCount).toBe(1);
  });

  it('give one result for two coordinators, and tell the others what it is', async () => {
    const jobs = [
      await addJob({ caseNumber: 'A-1' }),
      await addJob({ caseNumber: 'B-2' }),
    ];
    const item = await addToTray(office, sender, lostAttempt());
    const replies = await Promise.all([
      item.file(jobs[0]),
      item.file(jobs[1], colleague),
      item.void('Mine', colleague),
    ]);
    expect(statusesOf(replies)).toEqual([200, 409, 409]);

    const winner = replies.findIndex(({ status }) => status === 200);
    const news = [
      'Olive Office has already filed this attempt on A-1 (Dana Whitfield).',
      'Sam Server has already filed this attempt on B-2 (Dana Whitfield).',
      'Sam Server has already voided this attempt.',
    ][winner];
    expect(replies.flatMap(({ body }) => body.message ?? [])).toEqual([
      news,
      news,
    ]);
    for (const [index, job] of jobs.entries()) {
      expect(await historyOf(job)).toHaveLength(Number(index === winner));
    }
  });
});
