import {
  type AmendedAttempt,
  type AmendmentContent,
  CLOCK_TOLERANCE_MS,
  type Correction,
  LIMITS,
  type User,
  completeCorrection,
  findAddress,
  findExceptionsFault,
  findReasonFault,
  isService,
} from '@psf/core';

import { snapshotAt } from '../attempts/record';
import { ruleFlagsOf } from '../attempts/ruleFlags';
import { withoutAttempt } from '../attempts/standing';
import type { Db } from '../db';
import { HttpError, invalid } from '../http/errors';
import type { StoredJob } from '../jobs/rows';
import { mayReadJob } from '../jobs/saveJob';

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

/** Whoever may not read the job gets one answer, whatever addresses it has. */
function chooseAddress(
  caller: User,
  job: StoredJob,
  { address, attemptedAt }: Correction & { attemptedAt: string }
) {
  if (!address) return undefined;
  if (!mayReadJob(caller, job)) {
    throw new HttpError(
      'forbidden',
      'This job is no longer yours, so only a coordinator may correct the address.'
    );
  }
  const onJob = findAddress(job, address);
  if (onJob) return snapshotAt(onJob, attemptedAt);
  throw invalid({ 'changes.address': 'Not an address of the job' });
}

/** A correction gains the flags that it newly deserves, and sheds none. */
export async function planCorrection(
  db: Db,
  caller: User,
  attempt: AmendedAttempt,
  job: StoredJob,
  asked: Correction = {}
): Promise<AmendmentContent> {
  requireRoom(attempt);
  const exceptionsFault = findExceptionsFault(attempt, asked);
  if (exceptionsFault) throw invalid({ 'changes.exceptions': exceptionsFault });
  const { attemptedAt = attempt.attemptedAt } = asked;
  const address = chooseAddress(caller, job, { ...asked, attemptedAt });
  const { changes, replaced, isEmpty } = completeCorrection(
    attempt,
    { ...asked, address },
    job
  );
  if (isEmpty) throw invalid({ changes: 'Nothing differs from the record' });
  requirePossibleTime(attempt, changes);
  const corrected = { ...attempt, ...changes };
  const reasonFault = findReasonFault(corrected);
  if (reasonFault) throw invalid({ 'changes.nonServiceReason': reasonFault });

  const before = await ruleFlagsOf(db, attempt, job);
  const after = await ruleFlagsOf(
    db,
    corrected,
    changes.address ? withoutAttempt(job, attempt) : job
  );
  const flags = after.filter((flag) => !before.includes(flag));
  if (changes.attemptedAt) flags.push('timeEdited');
  const isNewService = isService(corrected) && !isService(attempt);
  if (isNewService && job.status !== 'open') flags.push('jobClosed');
  return { kind: 'correct', changes, replaced, flags };
}
