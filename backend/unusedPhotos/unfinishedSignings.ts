// A PDF with no record is either from a signing that failed, and must go, or from
// one that a restore lost, and must stay. So each signing is noted before its PDF
// is stored, and only a noted PDF is ever deleted.
import { proofKey } from '../media';
import type { Stores } from '../stores';
import { withoutDoubtfulFiles } from './scans';
import { forgetSigning, listSignings } from './signingQueries';

/** A signing that takes longer stores no record, so its PDF is safe to delete. */
export const SIGNING_TIMEOUT_MS = 15 * 60 * 1000;
/** Far longer, in case the clocks of two backends differ. */
const KEPT_MS = 24 * 60 * 60 * 1000;

/** Deletes the PDFs of signings that failed or were killed, and keeps any in doubt. */
export async function deleteUnfinishedSignings(stores: Stores) {
  const { db, media } = stores;
  await media.deletePartialFiles();
  const cutoff = Date.now() - KEPT_MS;
  const signings = (await listSignings(db)).map((signing) => ({
    ...signing,
    key: proofKey({ id: signing.proofId, sha256: signing.sha256 }),
  }));
  // Two requests can make the same file.
  const recentKeys = new Set(
    signings.filter(({ startedAt }) => startedAt > cutoff).map((it) => it.key)
  );
  const failed = [];
  for (const signing of signings) {
    const isSigned = signing.sha256 === signing.storedSha256;
    if (isSigned) await forgetSigning(db, signing.id);
    else if (!recentKeys.has(signing.key)) failed.push(signing);
  }
  const certain = await withoutDoubtfulFiles(stores, failed, [
    'photo',
    'proof',
  ]);
  for (const { id, key } of certain) {
    await media.delete(key);
    await forgetSigning(db, id);
  }
  return {
    deleted: certain.length,
    keptInDoubt: failed.length - certain.length,
  };
}
