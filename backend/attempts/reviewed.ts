// A phone that missed a reply can upload an attempt that it has already sent
// for review. What the office has decided about it stands.
import type { ReviewReceipt } from '@psf/core';

import type { Db } from '../db';
import { HttpError } from '../http/errors';
import { listReviewedAttempts, lockSentForReview } from './queries';
import { type AttemptUpload, isReplayOf } from './record';

export async function requireNotVoided(trx: Db, upload: AttemptUpload) {
  const rows = await lockSentForReview(trx, upload.user.id, upload.input.id);
  if (rows.some(({ voiding }) => voiding)) {
    throw new HttpError('conflict', 'The office has voided this attempt.');
  }
}

/** Filing may have given it another job or id, which its sender is not told. */
export async function receiptIfFiled(
  db: Db,
  upload: AttemptUpload
): Promise<ReviewReceipt | undefined> {
  const { user, input } = upload;
  const reviewed = await listReviewedAttempts(db, user.id, input.id);
  const filed = reviewed.find((stored) => {
    const asFiled = { ...input, id: stored.id, jobId: stored.jobId };
    return stored.filing && isReplayOf({ ...upload, input: asFiled }, stored);
  });
  return filed && { id: input.id, receivedAt: filed.receivedAt };
}
