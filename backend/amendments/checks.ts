// Who may amend an attempt, and when.
import {
  type AmendedAttempt,
  type Amendment,
  type AmendmentInput,
  type Attempt,
  type Correction,
  NO_PAPERS,
  type User,
  addressOfAttempt,
  applyAmendments,
  completeCorrection,
  papersOfAttempt,
  sameAddress,
} from '@psf/core';

import type { Db } from '../db';
import { hasValues } from '../http/edits';
import { HttpError, idTaken } from '../http/errors';
import { wasEverAssigned } from '../jobs/queries';

/** Sending an attempt for review gives no access to the job that it is filed on. */
export const hasAuthorRights = async (
  db: Db,
  caller: User,
  { userId, filing, jobId }: AmendedAttempt
) =>
  caller.id === userId &&
  (!filing || (await wasEverAssigned(db, caller.id, jobId)));

export async function requireAmender(
  db: Db,
  caller: User,
  attempt: AmendedAttempt,
  { kind }: AmendmentInput
) {
  if (caller.role === 'coordinator') return;
  if (kind === 'move' || kind === 'review') {
    throw new HttpError('forbidden', 'Only a coordinator may do this.');
  }
  if (await hasAuthorRights(db, caller, attempt)) return;
  throw new HttpError(
    'forbidden',
    'Only its author or a coordinator may amend this attempt.'
  );
}

/** The stored correction stands in for the job, which may have been edited since. */
function isSameCorrection(
  before: AmendedAttempt,
  stored: Extract<Amendment, { kind: 'correct' }>,
  asked: Correction
) {
  const after = { ...before, ...stored.changes };
  const address = addressOfAttempt(after) ?? undefined;
  if (asked.address && !(address && sameAddress(asked.address, address))) {
    return false;
  }
  const { changes } = completeCorrection(
    { ...before, papers: stored.replaced.papers ?? before.papers },
    { ...asked, address: asked.address && address },
    papersOfAttempt(after, asked.papers ?? NO_PAPERS)
  );
  return hasValues(stored, { changes });
}

/** Whether the attempt already has this amendment. Throws if its id is another's. */
export function isRepeat(
  original: Attempt,
  caller: User,
  { id, kind, reason = '', changes = {}, jobId, addressId }: AmendmentInput
) {
  const { amendments = [] } = original;
  const index = amendments.findIndex((it) => it.id === id);
  const stored = amendments[index];
  if (!stored) return false;
  const before = applyAmendments({
    ...original,
    amendments: amendments.slice(0, index),
  });
  const asked = {
    userId: caller.id,
    kind,
    reason: reason.trim(),
    jobId,
    addressId,
  };
  const isSame =
    hasValues<object>(stored, asked) &&
    (stored.kind !== 'correct' || isSameCorrection(before, stored, changes));
  if (!isSame) throw idTaken('amendment');
  return true;
}

const DONE: Record<Amendment['kind'], string> = {
  correct: 'corrected',
  void: 'voided',
  reinstate: 'reinstated',
  photoArrived: 'added a photo to',
  move: 'moved',
  review: 'reviewed',
};

export function requireAmendable(
  { amendments = [], isVoid }: AmendedAttempt,
  { kind, amendmentCount = amendments.length }: AmendmentInput
) {
  const last = amendments.at(-1);
  if (amendmentCount !== amendments.length) {
    const news = last
      ? `${last.userName} has ${DONE[last.kind]} this attempt`
      : 'This attempt has changed';
    throw new HttpError('stale', `${news} since you opened it.`);
  }
  if (kind === 'reinstate' && !isVoid) {
    throw new HttpError('conflict', 'This attempt is not void.');
  }
  if (isVoid && kind === 'void') {
    throw new HttpError('conflict', 'This attempt is already void.');
  }
  if (isVoid && (kind === 'correct' || kind === 'move')) {
    throw new HttpError(
      'conflict',
      'This attempt is void. Reinstate it first.'
    );
  }
}
