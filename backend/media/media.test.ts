import { randomUUID } from 'node:crypto';
import { rmdir } from 'node:fs/promises';
import { expect, it, onTestFinished, vi } from 'vitest';

import { readConfig } from '../config';
import { sha256Of } from '../sha256';
import { emptyStorage } from '../testing/startUp';
import { makeStorage, storedBytes } from '../testing/storage';
import { startStubBucket } from '../testing/stubBucket';
import { openMediaStore, photoKey, proofKey } from './index';
import { listBucket } from './listing';

const newKey = () => photoKey({ id: randomUUID(), sha256: sha256Of('') });
const newProofKey = () => proofKey({ id: randomUUID(), sha256: sha256Of('') });

async function filesOf(pages) {
  const files = [];
  for await (const page of pages) files.push(...page);
  return files;
}

it('lists only photos and proofs, and deletes one as often as it is asked', async () => {
  const { env, remove } = await makeStorage();
  onTestFinished(remove);
  const media = await openMediaStore(readConfig(env));
  const [kept, deleted, proof] = [newKey(), newKey(), newProofKey()];
  for (const key of [kept, deleted, proof, 'ab/notes.txt']) {
    await media.put(key, Buffer.from('bytes'));
  }
  await media.delete(deleted);
  await media.delete(deleted);

  expect(await storedBytes(media, deleted)).toBeNull();
  const files = await filesOf(media.list());
  expect(files.sort((a, b) => a.kind.localeCompare(b.kind))).toMatchObject([
    { kind: 'photo', key: kept },
    { kind: 'proof', key: proof },
  ]);
  expect(files[0].storedAt).toBeGreaterThan(0);
});

it('makes its temporary folder again if that was removed', async () => {
  const env = await emptyStorage({ embedded: true });
  const media = await openMediaStore(readConfig(env));
  await rmdir(media.temporaryFolder);
  await media.checkWrite(1);
  const [key, bytes] = [newKey(), Buffer.from('bytes')];
  await media.put(key, bytes);
  expect(await storedBytes(media, key)).toEqual(bytes);
});

it("follows a bucket's listing to its last page", async () => {
  const keys = [newKey(), newKey()];
  const entry = (key) => `<Contents><Key>photos/${key}</Key></Contents>`;
  const pages = listBucket(async (query) =>
    query.get('continuation-token') === '1u+G/x='
      ? entry(keys[1])
      : `<NextContinuationToken>1u+G/x=</NextContinuationToken>${entry(keys[0])}`
  );
  expect((await filesOf(pages)).map(({ key }) => key)).toEqual(keys);
});

it("takes a bucket's 403 for a lost file only if it can read another", async () => {
  const bucket = await startStubBucket();
  const media = await openMediaStore(readConfig(bucket.env));
  const statuses = [403, 200, 403, 200, 403, 403];
  bucket.answer = () => statuses.shift();
  expect(await media.read(newKey())).toBeNull();
  expect(await media.read(newProofKey())).toBeNull();
  await expect(media.read(newKey())).rejects.toThrow('403');
});

it('does not take a file that the bucket has archived for a lost one', async () => {
  const bucket = await startStubBucket();
  const media = await openMediaStore(readConfig(bucket.env));
  const statuses = [403, 200];
  bucket.answer = () => statuses.shift();
  bucket.codeFor403 = 'InvalidObjectState';
  await expect(media.read(newKey())).rejects.toThrow('InvalidObjectState');
});

it('tells a bucket the type of each file', async () => {
  const bucket = await startStubBucket();
  const media = await openMediaStore(readConfig(bucket.env));
  const sent = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => sent.mockRestore());
  for (const key of [newKey(), newProofKey()]) {
    await media.put(key, Buffer.from('bytes'));
  }
  expect(
    sent.mock.calls.map(([request]) => request.headers.get('content-type'))
  ).toEqual(['image/jpeg', 'application/pdf']);
});
