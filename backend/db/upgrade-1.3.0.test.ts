import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

import { jobSchema } from '@psf/core';

import { startBackend } from '../server';
import { sha256Of } from '../sha256';
// Written by release 1.3.0: a backup's schema, rows and photos, the attempts that
// it was sent or that its app queued, and its replies. It must never be edited.
import released from '../testing/storage-1.3.0.json';
import { isPostgres } from './portable';
import { startOnReleased } from './testing/releasedStorage';

const { rows, replies, uploads, sentForReview, queued } = released;
const jobOf = (name) =>
  rows.jobs.find(({ recipientName }) => recipientName === name);

describe.each([
  ['storage', false],
  ['backup', true],
])('the %s of 1.3.0', (_name, isRestored) => {
  let backend;
  let office;
  let server;
  const list = async (path, caller = office) =>
    (await caller.get(path)).body.items;
  const readJob = async (name) =>
    (await office.get(`/jobs/${jobOf(name).id}`)).body;
  const changeStatus = async (name, status) =>
    (await office.post(`/jobs/${jobOf(name).id}/status`, { status })).body
      .status;

  beforeAll(async () => {
    const started = await startOnReleased(released, isRestored);
    ({ backend, office, server } = started);
    return started.close;
  });

  it.each(Object.keys(replies))('lists %s as before', async (path) => {
    // A job's offsets move on at New Year, and its version rises with its visits.
    const lasting = ({ version, zoneOffsets, ...job }) => job;
    expect(await list(path)).toMatchObject(
      path === '/jobs' ? replies[path].map(lasting) : replies[path]
    );
  });

  it('gives its jobs their visits, and invents nothing else', async () => {
    const jobs = await list('/jobs?assigned=me', server);
    expect(
      jobs.map((job) => [
        job.recipientName,
        job.status,
        job.visits.length,
        job.isServiceSetAside,
      ])
    ).toEqual([
      ['Tried Twice', 'open', 2, false],
      ['Served', 'served', 1, false],
      ['Cancelled After Service', 'cancelled', 0, false],
      ['Reopened After Service', 'open', 0, true],
      ['Served Again', 'served', 0, false],
      ['Not Served', 'nonserved', 0, false],
      ['Filed On', 'open', 1, false],
    ]);
    for (const job of jobs) {
      expect(jobSchema.validateSync(job, { strict: true })).toMatchObject({
        ...{ receivedAt: null, mailingDueDate: null, hasAttempts: true },
        version: jobOf(job.recipientName).version + 1,
      });
    }
    // The second has no basis, and was sent in UTC.
    expect(jobs[0].visits).toMatchObject([
      { attemptedAt: '2026-12-07T10:00:00.000-06:00', addressId: null },
      { attemptedAt: '2026-12-08T19:30:00.000-06:00', addressId: null },
    ]);
  });

  it('is upgraded once, and keeps each status through an edit', async () => {
    const jobs = await list('/jobs');
    await (await startBackend(backend.config)).close();
    expect(await list('/jobs')).toEqual(jobs);
    for (const job of jobs) {
      const { body } = await office.put(`/jobs/${job.id}`, {
        ...job,
        isRush: true,
      });
      expect(body).toEqual({
        ...job,
        isRush: true,
        version: job.version + 1,
        updatedAt: body.updatedAt,
      });
    }
  });

  it('has a timeline of its attempts, and its photo', async () => {
    const events = await list(`/jobs/${jobOf('Served').id}/events`);
    expect(events.slice(0, 2)).toMatchObject([
      { kind: 'attempted', attempt: { outcome: 'nonservice' } },
      { kind: 'attempted', attempt: { outcome: 'personal' } },
    ]);
    const [{ id, sha256 }] = rows.photos;
    expect(sha256Of((await server.get(`/photos/${id}`)).body)).toBe(sha256);
  });

  it('recognises every replay', async () => {
    const jobs = await list('/jobs');
    for (const body of [...uploads, sentForReview.filed]) {
      expect((await server.post('/attempts', body)).status).toBe(200);
    }
    for (const attempt of Object.values(sentForReview)) {
      const { status } = await server.post('/unmatched-attempts', {
        attempt,
        photos: [],
      });
      expect(status).toBe(200);
    }
    expect(
      (await server.post('/attempts', { ...uploads[0], notes: 'Other' })).status
    ).toBe(409);
    expect(await list('/jobs')).toEqual(jobs);
  });

  it('takes the attempt that a phone had queued, and files the one that waited', async () => {
    const { status, body } = await server.post('/attempts', queued);
    expect([status, body.job.visits.length]).toEqual([201, 3]);
    expect(body).toMatchObject(queued);
    expect((await server.post('/attempts', queued)).status).toBe(200);

    const [{ id }] = await list('/unmatched-attempts');
    await office.post(`/unmatched-attempts/${id}/file`, {
      jobId: jobOf('Filed On').id,
    });
    expect((await readJob('Filed On')).visits).toHaveLength(2);
  });

  it('knows which of its services stand', async () => {
    expect(await changeStatus('Cancelled After Service', 'open')).toBe(
      'served'
    );
    expect(await changeStatus('Reopened After Service', 'served')).toBe(
      'served'
    );
    for (const name of ['Served', 'Served Again']) {
      const last = uploads.findLast(({ jobId }) => jobId === jobOf(name).id);
      await server.post(`/attempts/${last.id}/amendments`, {
        kind: 'void',
        reason: 'A slip',
      });
      expect(await readJob(name)).toMatchObject({
        status: 'open',
        attemptCount: 1,
      });
    }
  });

  it('brings a deleted job back as cancelled for a late attempt', async () => {
    expect((await readJob('Deleted')).code).toBe('notFound');
    await server.post('/attempts', {
      ...queued,
      id: randomUUID(),
      jobId: jobOf('Deleted').id,
    });
    expect(await readJob('Deleted')).toMatchObject({
      status: 'cancelled',
      attemptCount: 1,
    });
  });

  it('lets a job be unassigned, and keeps its foreign keys and index', async () => {
    const { db } = backend;
    const update = (values) =>
      db
        .updateTable('jobs')
        .set(values)
        .where('id', '=', jobOf('Served').id)
        .execute();
    await update({ assignedUserId: null });
    for (const column of ['assignedUserId', 'clientId', 'id']) {
      await expect(update({ [column]: randomUUID() })).rejects.toThrow(
        /foreign key/i
      );
    }
    const { rows: indexes } = await (
      isPostgres(db)
        ? sql`select indexdef as sql from pg_indexes where indexname = 'jobsByAssignee'`
        : sql`select sql from sqlite_schema where name = 'jobsByAssignee'`
    ).execute(db);
    expect(indexes).toEqual([
      { sql: expect.stringContaining('("assignedUserId", "listedUntil")') },
    ]);
  });
});
