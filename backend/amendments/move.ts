import {
  type AmendedAttempt,
  type AmendmentContent,
  type AmendmentInput,
  type JobHeading,
  RECORDED_ADDRESS,
  addressOfAttempt,
  addressesOf,
  distanceIfKnown,
  likelyAddressOn,
  snapshotOfAddress,
} from '@psf/core';

import { isClosedTo } from '../attempts/jobEffects';
import { snapshotAt } from '../attempts/record';
import { ruleFlagsOf } from '../attempts/ruleFlags';
import type { Db } from '../db';
import { invalid } from '../http/errors';
import type { StoredJob } from '../jobs/rows';

const headingOf = ({
  id,
  caseNumber,
  recipientName,
}: StoredJob): JobHeading => ({
  id,
  caseNumber,
  recipientName,
});

function chooseAddress(
  attempt: AmendedAttempt,
  job: StoredJob,
  addressId: AmendmentInput['addressId']
) {
  const onJob =
    addressId === undefined
      ? likelyAddressOn(job, attempt)
      : addressesOf(job).find(({ id }) => id === addressId);
  if (onJob) return snapshotAt(onJob, attempt.attemptedAt);
  const recorded = addressOfAttempt(attempt);
  const keepsRecorded = (addressId ?? RECORDED_ADDRESS) === RECORDED_ADDRESS;
  if (recorded && keepsRecorded) return snapshotOfAddress(recorded);
  throw invalid({ addressId: 'Not an address of that job' });
}

export async function planMove(
  db: Db,
  attempt: AmendedAttempt,
  { from, to }: Record<'from' | 'to', StoredJob>,
  { addressId }: AmendmentInput
): Promise<AmendmentContent> {
  const address = chooseAddress(attempt, to, addressId);
  const move = {
    kind: 'move' as const,
    jobId: to.id,
    // As asked, so that a repeat is told from a change of mind.
    addressId,
    from: headingOf(from),
    to: headingOf(to),
    address,
    distanceM: distanceIfKnown(attempt, address),
  };
  // Without its basis it is held to the new job's rules and papers alone.
  const moved = { ...attempt, address, basis: null, papers: undefined };
  const flags = await ruleFlagsOf(db, moved, to);
  if (await isClosedTo(db, to, attempt)) flags.push('jobClosed');
  return { ...move, flags };
}
