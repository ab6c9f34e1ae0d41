// The proof that would be signed next.
import { type ProofKey, type User, copyReferenceOf } from '@psf/core';

import type { Db } from '../db';
import { requireSelfOrCoordinator } from '../http/access';
import { HttpError, notFound } from '../http/errors';
import { findStoredJob } from '../jobs/queries';
import { sha256Of } from '../sha256';
import { loadContent } from './content';
import type { JobRecord } from './facts';
import { loadJobRecord } from './jobRecords';
import { listMissing } from './missing';
import { type ProofStanding, exists, standingOfProof } from './standing';
import { listUnprintable } from './unprintable';
import { writeDocument } from './words/document';

/** Null if there is nothing to swear to. */
export async function loadDraft(
  db: Db,
  record: JobRecord,
  standing: ProofStanding,
  lostPhotoIds: string[]
) {
  const { facts } = standing;
  if (!facts) return null;
  const content = await loadContent(db, record, standing, facts, lostPhotoIds);
  const document = writeDocument(content);
  const { jobId, userId } = standing;
  return {
    content,
    document,
    contentHash: sha256Of(JSON.stringify([jobId, userId, document])),
    missing: [...listMissing(content), ...listUnprintable(content)],
  };
}
export type Draft = NonNullable<Awaited<ReturnType<typeof loadDraft>>>;

/** Whoever made an attempt may have its proof, also once the job is another's. */
export async function loadProof(
  db: Db,
  caller: User,
  key: ProofKey,
  lostPhotoIds: string[],
  ifNone = () => notFound('proof')
) {
  requireSelfOrCoordinator(caller, key.userId);
  const job = await findStoredJob(db, key.jobId);
  if (!job) throw notFound('job');
  const { record, signed } = await loadJobRecord(db, job);
  const standing = standingOfProof(record, signed, key);
  if (!exists(standing)) throw ifNone();
  const draft = await loadDraft(db, record, standing, lostPhotoIds);
  return { record, standing, draft };
}

export const copyForInk = ({ document, contentHash }: Draft) => ({
  ...document,
  signer: [...document.signer, copyReferenceOf(contentHash)],
});

export const proofChanged = () =>
  new HttpError(
    'stale',
    'This proof has changed since you read it. Read it again.'
  );

export function refuseIfAny(missing: Draft['missing']) {
  if (missing.length === 0) return;
  throw new HttpError(
    'invalid',
    `This proof is not ready. ${missing.map((it) => `${it.message}.`).join(' ')}`,
    Object.fromEntries(
      missing.map((it) => [`${it.source}.${it.field}`, it.message])
    )
  );
}
