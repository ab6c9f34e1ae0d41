import {
  type AmendedAttempt,
  type AmendmentContent,
  CLOCK_TOLERANCE_MS,
  type Correction,
  LIMITS,
  completeCorrection,
  findReasonFault,
  isService,
} from '@psf/core';

import type { Db } from '../db';
import { HttpError, invalid } from '../http/errors';
import type { StoredJob } from '../jobs/rows';
import { ruleFlagsOf } from './ruleFlags';

function requirePossibleTime(
  { receivedAt }: AmendedAttempt,
  { attemptedAt = '' }: Correction
) {
  const earliest = Date.parse(attemptedAt) - CLOCK_TOLERANCE_MS;
  if (earliest > Date.now()) {
    throw invalid({ 'changes.attemptedAt': 'Is in the future' });
  }
  if (earliest > Date.parse(receivedAt)) {
    throw invalid({
      'changes.attemptedAt': 'Is after the office received this attempt',
    });
  }
}

function requireRoom({ amendments = [] }: AmendedAttempt) {
  const most = LIMITS.correctionsPerAttempt;
  if (amendments.filter(({ kind }) => kind === 'correct').length < most) return;
  throw new HttpError(
    'conflict',
    `An attempt can be corrected at most ${most} times.`
  );
}

/** A correction gains the flags that it newly deserves, and sheds none. */
export async function planCorrection(
  db: Db,
  attempt: AmendedAttempt,
  job: StoredJob,
  asked: Correction = {}
): Promise<AmendmentContent> {
  requireRoom(attempt);
  const { changes, replaced, isEmpty } = completeCorrection(attempt, asked);
  if (isEmpty) throw invalid({ changes: 'Nothing differs from the record' });
  requirePossibleTime(attempt, changes);
  const corrected = { ...attempt, ...changes };
  const reasonFault = findReasonFault(corrected);
  if (reasonFault) throw invalid({ 'changes.nonServiceReason': reasonFault });

  const before = await ruleFlagsOf(db, attempt, job);
  const after = await ruleFlagsOf(db, corrected, job);
  const flags = after.filter((flag) => !before.includes(flag));
  if (changes.attemptedAt) flags.push('timeEdited');
  const isNewService = isService(corrected) && !isService(attempt);
  if (isNewService && job.status !== 'open') flags.push('jobClosed');
  return { kind: 'correct', changes, replaced, flags };
}
