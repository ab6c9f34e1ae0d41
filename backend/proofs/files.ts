// A signed proof's PDF in the media store.
import { randomUUID } from 'node:crypto';

import { proofKey } from '../media';
import type { Stores } from '../stores';
import { forgetSigning, insertSigning } from '../unusedPhotos/signingQueries';
import { SIGNING_TIMEOUT_MS } from '../unusedPhotos/unfinishedSignings';
import { findProof } from './queries';

interface ProofFile {
  id: string;
  sha256: string;
}

/**
 * With no row nothing is settled: a commit that seemed to fail may yet land, and
 * so may that of a request with the same bytes. A row, though, never changes.
 */
async function finishSigning(
  { db, media }: Stores,
  signingId: string,
  proof: ProofFile
) {
  const stored = (await findProof(db, proof.id))?.proof;
  if (!stored) return;
  if (stored.sha256 !== proof.sha256) await media.delete(proofKey(proof));
  await forgetSigning(db, signingId);
}

/**
 * Stores the file first, so that no row names a missing one. What a failure
 * leaves is for `deleteUnfinishedSignings`.
 */
export async function withProofFile<Result>(
  stores: Stores,
  proof: ProofFile,
  bytes: Buffer,
  insertRow: () => Promise<Result>
) {
  const { id: proofId, sha256 } = proof;
  const signing = { id: randomUUID(), proofId, sha256, startedAt: Date.now() };
  await insertSigning(stores.db, signing);
  try {
    await stores.media.put(proofKey(proof), bytes);
    if (Date.now() - signing.startedAt > SIGNING_TIMEOUT_MS) {
      throw new Error(`The PDF of proof ${proofId} took too long to store.`);
    }
    return await insertRow();
  } finally {
    // The daily clean-up does this too, so it must not fail a signing.
    await finishSigning(stores, signing.id, proof).catch(() => undefined);
  }
}
