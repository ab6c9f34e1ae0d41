import { describe, expect, it, onTestFinished } from 'vitest';

import { attemptReceiptSchema, basisOf } from '@psf/core';

import { insertRule } from '../rules/queries';
import { startTestBackend } from '../testing';
// Written by release 1.1.0: the body that its app built, the row that its
// backend stored for that body, and the ETags that the backend then gave.
import { etags, queuedBody, storedRow } from '../testing/attempt-1.1.0.json';
import {
  PASSWORD,
  attemptOn,
  makeJpeg,
  photoFor,
  setUpOffice,
  signInAt,
} from '../testing/office';

/** A backend with the user, job and photo that the 1.1.0 attempt names. */
async function setUp() {
  const backend = await startTestBackend();
  onTestFinished(backend.close);
  const { office, addJob } = await setUpOffice(backend.url);
  const email = 'sam@example.com';
  await office.post('/users', {
    id: queuedBody.userId,
    email,
    name: 'Sam Server',
    role: 'server',
    password: PASSWORD,
  });
  const server = await signInAt(backend.url, email);
  const job = await addJob({ id: queuedBody.jobId, assignedUserId: server.id });
  const [id] = queuedBody.photoIds;
  const photo = photoFor(queuedBody, await makeJpeg(), { id });
  await server.post('/photos', photo.form);
  return {
    db: backend.db,
    office,
    server,
    job,
    upload: (body) => server.post('/attempts', body),
    storeOldRow: () =>
      backend.db.insertInto('attempts').values(storedRow).execute(),
    history: async () =>
      (await office.get(`/jobs/${job.id}/attempts`)).body.items,
  };
}

const withBasis = (changes, body = queuedBody) => ({
  ...body,
  basis: { ...body.basis, ...changes },
});

it('accepts a body that 1.1.0 queued, and then recognises its replay', async () => {
  const { upload, history } = await setUp();
  expect((await upload(queuedBody)).status).toBe(201);
  expect((await upload(queuedBody)).status).toBe(200);
  const stored = await history();
  expect(stored).toMatchObject([queuedBody]);
  expect(stored[0].basis).toEqual(queuedBody.basis);
});

describe('an attempt that a 1.1.0 backend stored', () => {
  const record = {
    ...JSON.parse(storedRow.record),
    exceptions: [],
    amendments: [],
  };

  it('is recognised in a replay, with or without the fields that 1.1.0 dropped', async () => {
    const { job, upload, storeOldRow, history } = await setUp();
    await storeOldRow();
    const { caseNumber, documents, county, clientName } = job;
    for (const replay of [
      queuedBody,
      withBasis({ caseNumber, documents, county, clientName }),
    ]) {
      const { status, body } = await upload(replay);
      expect(status).toBe(200);
      expect(
        attemptReceiptSchema.validateSync(body, { strict: true })
      ).toMatchObject(record);
    }
    expect(await history()).toEqual([record]);
  });

  it('conflicts with any different body under its id', async () => {
    const { upload, storeOldRow, history } = await setUp();
    await storeOldRow();
    const { details, basis } = queuedBody;
    for (const changes of [
      { notes: 'Other notes' },
      { notes: undefined },
      { personServed: null },
      { lat: 29.7605 },
      { attemptedAt: '2026-11-03T18:06:00.000-06:00' },
      { flags: [] },
      { flags: ['lowAccuracy', 'tooFar'] },
      { exceptions: [{ kind: 'noDoorAccess', statement: 'Locked gate' }] },
      { photoIds: [] },
      { details: details.toReversed() },
      { details: [...details, { field: 'livesHere', value: 'yes' }] },
      { basis: null },
      withBasis({ recipientName: 'Someone Else' }),
      withBasis({ rules: [] }),
      withBasis({ rules: [{ ...basis.rules[0], minPhotos: 2 }] }),
    ]) {
      const { status } = await upload({ ...queuedBody, ...changes });
      expect(status, JSON.stringify(changes)).toBe(409);
    }
    expect(await history()).toEqual([record]);
  });
});

it('keeps the case number and documents that were served when the job is edited', async () => {
  const { office, job, upload, history } = await setUp();
  const attempt = attemptOn(job, { basis: basisOf(job, []) });
  await upload(attempt);
  const before = await history();
  expect(before[0].basis).toMatchObject({
    caseNumber: '2026-CV-01234',
    documents: ['Citation', 'Petition'],
  });

  const edit = { caseNumber: '2026-CV-09999', documents: ['Amended Petition'] };
  const edited = await office.put(`/jobs/${job.id}`, { ...job, ...edit });
  expect(edited.body).toMatchObject(edit);
  expect((await upload(attempt)).status).toBe(200);
  expect((await upload(withBasis(edit, attempt))).status).toBe(409);
  expect(await history()).toEqual(before);
});

it('sends each list in full to a phone that holds its ETag from 1.1.0', async () => {
  const { db, server, storeOldRow } = await setUp();
  await storeOldRow();
  const [rule] = queuedBody.basis.rules;
  await insertRule(db, rule);
  for (const [path, etag] of Object.entries(etags)) {
    const { status, body } = await server.get(path, { 'if-none-match': etag });
    expect([status, body.items.length]).toEqual([200, 1]);
  }
});
