import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { photoKey, proofKey } from '../media';
import { sha256Of } from '../sha256';
import { addReadyProof, listProofKeys } from '../testing/readyProof';
import { storedBytes } from '../testing/storage';
import { deleteUnusedPhotos, recordRestore } from '../unusedPhotos/service';
import { startPhotoOffice } from '../unusedPhotos/testing/photoOffice';
import { deleteUnfinishedSignings } from '../unusedPhotos/unfinishedSignings';
import { withProofFile } from './files';

let office;
let backend;
let ready;

beforeEach(async () => {
  office = await startPhotoOffice();
  ({ backend } = office);
  ready = await addReadyProof(office.people);
});
afterEach(() => office.close());

const storedKeys = () => listProofKeys(backend.media);
const fail = () => Promise.reject(new Error('The connection was lost'));

async function cleanUpAfter(days: number) {
  await office.passDays(days);
  await deleteUnusedPhotos(backend);
  return deleteUnfinishedSignings(backend);
}

/** A PDF, and what stores it with its row as a signing does. */
function newFile(id = randomUUID()) {
  const bytes = Buffer.from(randomUUID());
  const proof = { id, sha256: sha256Of(bytes) };
  const insertRow = () =>
    backend.db
      .insertInto('proofs')
      .values({
        ...{ ...proof, jobId: ready.job.id, userId: office.server.id },
        ...{ kind: 'service', record: '{}', facts: '{}', document: '{}' },
      })
      .execute();
  return {
    key: proofKey(proof),
    insertRow,
    store: (insert = insertRow) => withProofFile(backend, proof, bytes, insert),
  };
}

it('keeps a signed proof and its photo for ever, whatever becomes of the attempt', async () => {
  const { body: proof } = await ready.sign();
  const amend = (body) =>
    office.people.office.post(`/attempts/${ready.service.id}/amendments`, {
      reason: 'A slip',
      ...body,
    });
  await amend({ kind: 'move', jobId: office.job.id });
  expect((await amend({ kind: 'void' })).status).toBe(201);

  expect(await cleanUpAfter(3650)).toEqual({ deleted: 0, keptInDoubt: 0 });
  for (const [key, { sha256 }] of [
    [proofKey(proof), proof],
    [photoKey(ready.photo), ready.photo],
  ]) {
    expect(sha256Of(await storedBytes(backend.media, key))).toBe(sha256);
  }
});

it('signs nothing while the store fails, and signs once afterwards', async () => {
  const { put } = backend.media;
  vi.spyOn(backend.media, 'put')
    .mockRejectedValueOnce(new Error('ENOSPC'))
    // A bucket can store a file and lose its reply.
    .mockImplementationOnce((key, bytes) => put(key, bytes).then(fail));
  const statuses = [];
  while (statuses.length < 4) statuses.push((await ready.sign()).status);
  expect(statuses).toEqual([503, 503, 201, 200]);

  await cleanUpAfter(1.1);
  expect(await storedKeys()).toEqual([proofKey((await ready.sign()).body)]);
});

it('stores one proof and one PDF for requests that come together', async () => {
  const replies = await Promise.all([1, 2, 3].map(() => ready.sign()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await storedKeys()).toEqual([proofKey(replies[0].body)]);
});

it('keeps the file for a request whose twin, with the same bytes, has failed', async () => {
  const file = newFile();
  await file.store(async () => {
    await expect(file.store(fail)).rejects.toThrow('lost');
    await file.insertRow();
  });
  await cleanUpAfter(2);
  expect(await storedKeys()).toEqual([file.key]);
});

it('keeps the file of a commit that seemed to fail, and landed later', async () => {
  const file = newFile();
  await expect(file.store(fail)).rejects.toThrow('lost');
  await file.insertRow();
  await cleanUpAfter(2);
  expect(await storedKeys()).toEqual([file.key]);
});

it('answers a repeat although its spare file cannot be deleted yet', async () => {
  const id = randomUUID();
  const [first, repeat] = [newFile(id), newFile(id)];
  await first.store();
  vi.spyOn(backend.media, 'delete').mockImplementationOnce(fail);
  expect(await repeat.store(async () => 'the first')).toBe('the first');
  expect(await storedKeys()).toHaveLength(2);
  await cleanUpAfter(2);
  expect(await storedKeys()).toEqual([first.key]);
});

it('stores no row for a file that was so slow that it may have been deleted', async () => {
  const { put } = backend.media;
  vi.spyOn(backend.media, 'put').mockImplementationOnce(async (key, bytes) => {
    await put(key, bytes);
    await cleanUpAfter(2);
  });
  const insertRow = vi.fn();
  await expect(newFile().store(insertRow)).rejects.toThrow('too long');
  expect(insertRow).not.toHaveBeenCalled();
});

describe('a PDF with no row', () => {
  let file;

  beforeEach(async () => {
    file = newFile();
    await expect(file.store(fail)).rejects.toThrow('lost');
  });

  it('is deleted a day after its signing failed', async () => {
    expect((await cleanUpAfter(0.9)).deleted).toBe(0);
    expect((await cleanUpAfter(0.2)).deleted).toBe(1);
    expect(await storedKeys()).toEqual([]);
    expect((await cleanUpAfter(1)).deleted).toBe(0);
  });

  it('is kept after a restore of a backup that was made during its signing', async () => {
    const { laterProofs } = await recordRestore(backend);
    expect(laterProofs).toMatchObject([{ key: file.key }]);
    await cleanUpAfter(3650);
    expect(await storedKeys()).toEqual([file.key]);
  });

  it('is kept if a later file shows that the database may be an old copy', async () => {
    await backend.media.put(newFile().key, Buffer.from('A later proof'));
    expect(await cleanUpAfter(2)).toEqual({ deleted: 0, keptInDoubt: 1 });
    expect(await storedKeys()).toHaveLength(2);
  });
});
