import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { sha256Of } from '../sha256';
import { SERVED, attemptOn, mailingInput } from '../testing/office';
import { PROFILE } from '../testing/proofInputs';
import { startProofOffice } from '../testing/proofOffice';
import { downloadEvidence } from './testing/unzip';

const proofOffice = await startProofOffice();
const { office, server, addCase, amend, edit, sign, list } = proofOffice;
const { addServed, upload, uploadWithPhotos, proofOf } = proofOffice;

const download = (job) => downloadEvidence(office, job);
const on = (day: number) => ({ attemptedAt: `2025-03-0${day}T10:00:00-06:00` });

describe('a challenged service', async () => {
  const [job, other] = [await addCase(), await addCase()];
  const voided = await uploadWithPhotos(job, on(1));
  const moved = await uploadWithPhotos(job, on(2));
  const service = await uploadWithPhotos(
    job,
    { ...SERVED, ...on(3), notes: 'Blue door' },
    [{}, { lat: undefined, lon: undefined, takenAt: '2025-03-03T16:01:00Z' }]
  );
  await amend(voided, 'void');
  await amend(moved, 'move', { jobId: other.id });
  const first = await sign(job);
  await amend(service, 'correct', { changes: { notes: 'Green door' } });
  await server.post(`/jobs/${job.id}/mailings`, mailingInput());
  const amended = await sign(job);
  const zip = await download(job);

  it('has every file, uncompressed, and a checksum that passes for each', () => {
    expect(zip.paths.filter((path) => !path.startsWith('records/'))).toEqual([
      'README.txt',
      'SHA256SUMS',
      'proofs/001-outdated-return-of-service-sam-server.pdf',
      'proofs/002-current-amended-return-of-service-sam-server.pdf',
      'photos/001-2025-03-01-2130-void.jpg',
      'photos/002-2025-03-01-2130-moved.jpg',
      'photos/003-2025-03-01-2130.jpg',
      'photos/004-2025-03-03-1001.jpg',
    ]);
    expect(zip.listed).toEqual(zip.paths.filter((it) => it !== 'SHA256SUMS'));
    expect([zip.failed, [...zip.methods]]).toEqual([[], [0]]);
    expect(Object.fromEntries(zip.headers)).toMatchObject({
      'content-type': 'application/zip',
      'content-length': String(zip.size),
      'content-disposition':
        'attachment; filename="2026-cv-01234-dana-whitfield-evidence.zip"',
    });
  });

  it('has each proof and photo as it is stored', async () => {
    const proofs = zip.recordOf('proofs');
    expect(proofs).toMatchObject([
      { id: first.id, state: 'outdated', signedAt: first.signedAt },
      { id: amended.id, state: 'current', outdatedBecause: [] },
    ]);
    expect(proofs.map(({ file }) => sha256Of(zip.bytesOf(file)))).toEqual([
      first.sha256,
      amended.sha256,
    ]);
    const photos = zip.recordOf('photos');
    expect(photos).toMatchObject([
      { attemptId: voided.id, isVoid: true, lat: 29.7604 },
      { attemptId: moved.id, isMovedAway: true },
      { attemptId: service.id, isVoid: false, isMovedAway: false },
      { attemptId: service.id, takenAt: '2025-03-03T16:01:00Z', lat: null },
    ]);
    for (const { id, file } of photos) {
      const { body } = await office.get(`/photos/${id}`);
      expect(zip.bytesOf(file)).toEqual(body);
    }
  });

  it('has each attempt as it arrived and as it stands, and the history', async () => {
    const arrived = [];
    for (const { id } of [voided, moved, service]) {
      arrived.push((await office.get(`/attempts/${id}`)).body);
    }
    const received = zip.recordOf('attempts-as-received');
    expect(arrived).toMatchObject(received);
    expect(received[2]).toMatchObject({
      notes: 'Blue door',
      amendments: [{ kind: 'correct', userName: 'Olive Office' }],
    });
    expect(zip.recordOf('attempts-as-amended')).toMatchObject([
      { isVoid: true },
      { isMovedAway: true, jobId: other.id },
      { notes: 'Green door', isCorrected: true },
    ]);
    for (const name of ['mailings', 'events']) {
      expect(zip.recordOf(name)).toEqual(await list(`/jobs/${job.id}/${name}`));
    }
    expect(zip.recordOf('job')).toMatchObject({
      court: job.court,
      status: 'served',
      addresses: [{ addressLine: '901 Bagby St' }],
    });
  });

  it('explains every record and proof', () => {
    const readme = zip.textOf('README.txt');
    for (const path of zip.paths.filter((it) => /^(records|proofs)/.test(it))) {
      expect(readme).toContain(path);
    }
    expect(readme).toMatch(/Outdated\. A later version.*Current\..*other job/s);
    expect(readme).not.toContain('INCOMPLETE');
  });
});

it('says why the last proof is outdated, and that one on paper has no signature', async () => {
  const { job } = await addServed();
  const { kind, contentHash } = await proofOf(job);
  await server.post(`/jobs/${job.id}/proofs/on-paper`, { kind, contentHash });
  await edit(job, { caseNumber: '2026-CV-9' });
  const zip = await download(job);
  expect(zip.recordOf('proofs')).toMatchObject([
    { file: expect.stringMatching(/001-outdated-.*-unsigned-copy\.pdf$/) },
  ]);
  expect(zip.textOf('README.txt')).toMatch(/in ink.*Outdated\. The court, /s);
});

it('withholds instructions, hazards and profiles, and shows that it does', async () => {
  const job = await addCase({ instructions: 'SECRET 1', hazard: 'SECRET 2' });
  await edit(job, { instructions: 'SECRET 3', hazard: '', court: 'Another' });
  await upload(job, { hazard: 'SECRET 4' });
  const zip = await download(job);

  const everything = zip.paths.map(zip.textOf).join();
  for (const text of ['SECRET', PROFILE.dateOfBirth, PROFILE.address]) {
    expect(everything).not.toContain(text);
  }
  expect(zip.recordOf('job').instructions).toBe('[withheld]');
  expect(zip.recordOf('attempts-as-received')[0].hazard).toBe('[withheld]');
  expect(zip.recordOf('events').flatMap((it) => it.changes ?? [])).toEqual(
    expect.arrayContaining([
      { field: 'hazard', from: '[withheld]', to: '' },
      { field: 'court', from: job.court, to: 'Another' },
    ])
  );
});

it('has safe names, whatever was typed', async () => {
  const signer = await proofOffice.addServer();
  await office.put(`/users/${signer.id}`, { name: '../../张伟 "C:\\"' });
  const { job } = await addServed({}, {}, signer);
  await sign(job, 'service', signer);
  await edit(job, { caseNumber: '', recipientName: '李明\nCase number: 1' });
  const zip = await download(job);
  expect(zip.paths.at(-1)).toBe('proofs/001-outdated-return-of-service-c.pdf');
  expect(zip.headers.get('content-disposition')).toMatch(/="[a-z\d-]+\.zip"$/);
  expect(zip.textOf('README.txt').match(/^Case number.*/gm)).toEqual([
    'Case number: none recorded',
  ]);
});

it('tells of a photo that never reached the office, and is whole without it', async () => {
  const job = await addCase();
  const id = randomUUID();
  const attempt = attemptOn(job, { photoIds: [id] });
  await server.post('/attempts/resent', { attempt, photos: [] });
  const zip = await download(job);
  expect(zip.recordOf('photos')).toMatchObject([{ id, file: null }]);
  expect(zip.textOf('README.txt')).toMatch(/No proof .*did not receive: 1\./s);
  expect(zip.failed).toEqual([]);
});

it('is one reading of a job that is being changed', async () => {
  const { job, service } = await addServed();
  let isReading = true;
  const changes = (async () => {
    while (isReading) {
      for (const kind of ['void', 'reinstate']) await amend(service, kind);
    }
  })();
  try {
    for (let count = 0; count < 15; count++) {
      const { recordOf } = await download(job);
      const [{ isVoid, amendments }] = recordOf('attempts-as-amended');
      expect(recordOf('job').status).toBe(isVoid ? 'open' : 'served');
      expect(
        recordOf('events').filter(({ kind }) => kind === 'amended')
      ).toHaveLength(amendments.length);
    }
  } finally {
    isReading = false;
    await changes;
  }
});

it('answers 404 for a job that is unknown or deleted', async () => {
  const job = await addCase();
  await office.delete(`/jobs/${job.id}`);
  for (const id of [job.id, randomUUID()]) {
    expect((await office.get(`/jobs/${id}/evidence`)).status).toBe(404);
  }
});
