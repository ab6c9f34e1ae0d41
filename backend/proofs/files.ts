// A signed proof's PDF in the media store.
import { buffer } from 'node:stream/consumers';

import { HttpError } from '../http/errors';
import { type MediaStore, proofKey } from '../media';
import { sha256Of } from '../sha256';
import type { Stores } from '../stores';
import { findProof } from './queries';

interface ProofFile {
  id: string;
  sha256: string;
}

/** It is checked whole before any of it is used. */
export async function readProofFile(media: MediaStore, proof: ProofFile) {
  const chunks = await media.read(proofKey(proof));
  const bytes = chunks && (await buffer(chunks));
  if (bytes && sha256Of(bytes) === proof.sha256) return bytes;
  throw new HttpError(
    'proofDamaged',
    `The file of proof ${proof.id} is ${bytes ? 'altered' : 'missing'}. Restore it from a backup.`
  );
}

/** Stores the file first, so that no row names a missing one. */
export async function withProofFile<Result>(
  { db, media }: Stores,
  proof: ProofFile,
  bytes: Buffer,
  insertRow: () => Promise<Result>
) {
  await media.put(proofKey(proof), bytes);
  try {
    return await insertRow();
  } finally {
    const stored = await findProof(db, proof.id);
    if (stored?.proof.sha256 !== proof.sha256)
      await media.delete(proofKey(proof));
  }
}
