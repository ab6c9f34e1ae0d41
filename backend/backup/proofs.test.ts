import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { proofKey } from '../media';
import { sha256Of } from '../sha256';
import { addSignedProof } from '../testing/readyProof';
import { deleteUnusedPhotos } from '../unusedPhotos/service';
import { deleteUnfinishedSignings } from '../unusedPhotos/unfinishedSignings';
import { backUp } from './backup';
import { mediaPathIn } from './mediaFiles';
import { restore } from './restore';
import { rot, startLiveOffice } from './testing/liveOffice';

const NAME =
  /^2026-CV-01234, Dana Whitfield: the Return of Service of \w+ \d+, \d+, .*M by Sam Server$/;

let live;
let folder: string;
let target;

beforeEach(async () => {
  live = await startLiveOffice();
  ({ folder, target } = live);
});

const sign = async () => (await addSignedProof(live)).proof;

it('carries a signed proof, byte for byte, and shares it with the next backup', async () => {
  const proof = await sign();
  const counts = { photoCount: 1, proofCount: 1, lostFiles: [] };
  expect(await backUp(live.config, folder)).toMatchObject(counts);
  const next = live.pathOf('backups', 'tuesday');
  expect(await backUp(live.config, next)).toMatchObject({ linkedCount: 2 });
  await rm(folder, { recursive: true });

  expect(await restore(target, next)).toMatchObject(counts);
  await live.withRestored(target, async (caller) => {
    expect(sha256Of((await caller.get(proof.pdfUrl)).body)).toBe(proof.sha256);
    const { items } = (await caller.get(`/jobs/${proof.jobId}/proofs`)).body;
    expect(items).toMatchObject([{ state: 'signed', versions: [proof] }]);
  });
});

it('has a format that older releases refuse only once it has a proof', async () => {
  expect((await backUp(live.config, folder)).version).toBe(1);
  await sign();
  expect((await backUp(live.config, `${folder}2`)).version).toBe(2);
});

it.each([
  ['altered', rot],
  ['missing', rm],
])('names a proof that is %s, and saves the rest', async (_how, damage) => {
  const key = proofKey(await sign());
  await damage(mediaPathIn(live.config.dataDir, key));
  const report = {
    ...{ photoCount: 1, proofCount: 0 },
    lostFiles: [{ key, name: expect.stringMatching(NAME) }],
  };
  expect(await backUp(live.config, folder)).toMatchObject({
    ...report,
    ...{ version: 2, damagedPhotos: [], damagedProofs: [key] },
  });
  expect(await restore(target, folder)).toMatchObject(report);
});

it('takes the good copy of each proof, from the backup or the replaced data', async () => {
  const proofs = [await sign(), await sign()];
  const keys = proofs.map(proofKey);
  await backUp(live.config, folder);
  await live.stop();
  await rot(mediaPathIn(folder, keys[0]));
  await rot(mediaPathIn(live.config.dataDir, keys[1]));

  expect(await restore(live.config, folder, { replace: true })).toMatchObject({
    proofCount: 2,
    lostFiles: [],
    recoveredFiles: [{ key: keys[0] }],
  });
  await live.withRestored(live.config, async (caller) => {
    for (const { pdfUrl, sha256 } of proofs) {
      expect(sha256Of((await caller.get(pdfUrl)).body)).toBe(sha256);
    }
  });
});

it('keeps for ever, and lists, a PDF that was signed after the backup', async () => {
  await sign();
  await backUp(live.config, folder);
  const later = await sign();
  const key = proofKey(later);
  await live.stop();

  const restored = await restore(live.config, folder, { replace: true });
  expect(restored).toMatchObject({ proofCount: 1, laterProofs: [{ key }] });
  expect(existsSync(mediaPathIn(restored.setAsideIn, key))).toBe(true);
  await live.withRestored(live.config, async (_caller, stores) => {
    const clock = vi.spyOn(Date, 'now').mockReturnValue(Date.UTC(2999, 0));
    onTestFinished(() => clock.mockRestore());
    await stores.db
      .updateTable('attempts')
      .set({ attemptedAt: Date.now() })
      .execute();
    // The later photo, whose attempt was never sent again.
    expect((await deleteUnusedPhotos(stores)).deleted).toBe(1);
    await deleteUnfinishedSignings(stores);
  });
  const bytes = await readFile(mediaPathIn(live.config.dataDir, key));
  expect(sha256Of(bytes)).toBe(later.sha256);
});

it('carries such a PDF in later backups, to another disk', async () => {
  await backUp(live.config, folder);
  const later = await sign();
  const key = proofKey(later);
  await live.stop();
  await restore(live.config, folder, { replace: true });
  await backUp(live.config, `${folder}2`);

  expect(await restore(target, `${folder}2`)).toMatchObject({
    laterProofs: [{ key }],
  });
  const bytes = await readFile(mediaPathIn(target.dataDir, key));
  expect(sha256Of(bytes)).toBe(later.sha256);
});
