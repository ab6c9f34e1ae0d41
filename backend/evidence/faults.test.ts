import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { photoKey, proofKey } from '../media';
import { Spool } from '../media/spool';
import { startTestBackend } from '../testing';
import { attemptOn, makeJpeg, photoFor, setUpOffice } from '../testing/office';
import { addSignedProof } from '../testing/readyProof';
import { downloadEvidence } from './testing/unzip';

const backend = await startTestBackend();
afterAll(backend.close);
afterEach(() => vi.restoreAllMocks());
const { media } = backend;
const people = await setUpOffice(backend.url);
const { office, server } = people;

async function addJobWithPhotos(count: number, padding = 0) {
  const job = await people.addJob();
  const attempt = attemptOn(job);
  const bytes = Buffer.concat([await makeJpeg(), randomBytes(padding)]);
  while (attempt.photoIds.length < count) {
    const { id, form } = photoFor(attempt, bytes);
    await server.post('/photos', form);
    attempt.photoIds.push(id);
  }
  expect((await server.post('/attempts', attempt)).status).toBe(201);
  return { job, path: `/jobs/${job.id}/evidence` };
}

it('shows a missing or altered file in its name, its notes and its checksums', async () => {
  const { job, proof, photo } = await addSignedProof(people);
  await media.delete(proofKey(proof));
  await media.put(photoKey(photo), await makeJpeg());
  const zip = await downloadEvidence(office, job);

  const lacking = ['proofs', 'photos'].map((it) => zip.recordOf(it)[0].file);
  expect(zip.failed).toEqual(lacking);
  expect(zip.paths.filter((path) => lacking.includes(path))).toEqual([]);
  expect(zip.headers.get('content-disposition')).toMatch(/incomplete\.zip"$/);
  for (const note of ['INCOMPLETE.txt', 'README.txt']) {
    expect(zip.textOf(note)).toMatch(
      /^THIS FILE IS INCOMPLETE.*\.pdf: missing.*\.jpg: the stored file has changed/s
    );
  }
});

it('refuses, rather than call a file lost, while the store cannot say', async () => {
  const { path } = await addJobWithPhotos(1);
  vi.spyOn(media, 'read').mockRejectedValueOnce(new Error('No answer'));
  expect((await office.get(path)).body.code).toBe('unavailable');
  expect((await office.get(path)).status).toBe(200);
});

it.each([
  ['goes', async () => null],
  ['changes', async () => [Buffer.from('Other bytes')]],
  ['cannot be read', () => Promise.reject(new Error('No answer'))],
])('breaks off if a file %s after it was checked', async (_what, readAgain) => {
  const { path } = await addJobWithPhotos(1);
  const { read } = media;
  vi.spyOn(media, 'read')
    .mockImplementationOnce(read)
    .mockImplementationOnce(readAgain);
  await expect(office.get(path)).rejects.toThrow(/terminated|fetch failed/);
});

it('reads no further than its reader, and frees all when they leave', async () => {
  const count = 6;
  const { job, path } = await addJobWithPhotos(count, 12 * 2 ** 20);
  const appends = vi.spyOn(Spool.prototype, 'append');
  const closes = vi.spyOn(Spool.prototype, 'close');
  const spools = () => new Set(appends.mock.contexts).size;
  const closed = () =>
    closes.mock.settledResults.filter(({ type }) => type === 'fulfilled');

  const outgoing = request(`${backend.url}/api${path}`, {
    headers: { authorization: `Bearer ${office.token}` },
  }).end();
  await once(outgoing, 'response');
  await expect.poll(spools, { timeout: 60_000 }).toBeGreaterThan(0);
  // Another reader gets it all meanwhile.
  expect((await downloadEvidence(office, job)).failed).toEqual([]);
  expect(spools()).toBeLessThan(count * 2);

  outgoing.destroy();
  expect((await office.send('HEAD', path)).status).toBe(200);
  await expect
    .poll(() => closed().length - spools(), { timeout: 60_000 })
    .toBe(0);
});
