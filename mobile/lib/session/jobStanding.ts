// Where a job stands, with what this phone has done since it was downloaded.
import {
  type AttemptAddress,
  type Fix,
  type Job,
  type JobVisit,
  type Rule,
  type RuleProgress,
  applyAmendments,
  diligenceOfJob,
  earliestFirst,
  findAddress,
  isService,
  isVisitOf,
  mailingDueDateOf,
  rulesAt,
  sameAddress,
  snapshotOfAddress,
  toStandingAttempt,
  visitsOf,
  wasAddedAtTheDoor,
  withHazard,
} from '@psf/core';

import { sentVersionOf } from '@/lib/outbox/records';
import type { LocalAttempt } from '@/lib/outbox/types';
import type { OwnChange } from '@/lib/sync/downloads';
import { lastOtherChange } from '@/lib/sync/storedHistory';

import type { PhoneJob } from './jobList';

/** It has no pin, but the fix of the attempt that typed it shows where it is. */
export interface DoorAddress extends AttemptAddress {
  seenAt?: Fix;
}

export interface JobStanding {
  /** Oldest first. */
  visits: JobVisit[];
  /** No shortfall while `job.hasUnknownVisits`, or once an unsent attempt served it. */
  diligence: RuleProgress[];
  hazard: string;
  /** Typed at the door, and not yet among the job's own. */
  doorAddresses: readonly DoorAddress[];
  mailingDueDate: string | null;
}

const NO_ADDRESSES: readonly DoorAddress[] = [];

const isAmongVisits = (job: Job, attempt: LocalAttempt) =>
  job.visits.some((it) => isVisitOf(it, attempt));

/** `added` are from `JobList.addedTo`. A receipt brings the job's new count. */
export const attemptCountOf = (job: Job, added: readonly LocalAttempt[]) =>
  job.attemptCount +
  added.filter((it) => !it.receipt && !isAmongVisits(job, it)).length;

/**
 * Leaves out each sent attempt that may have been voided, moved or corrected
 * since, because the phone has only what it sent.
 */
export function withoutOutdated(
  job: Job,
  attempts: readonly LocalAttempt[],
  ownChanges: readonly OwnChange[] = []
) {
  const changedAt = lastOtherChange(job, [
    ...attempts.map(sentVersionOf),
    ...ownChanges.flatMap((it) => (it.jobId === job.id ? it.version : [])),
  ]);
  return attempts.filter((attempt) => {
    const { content, receipt } = attempt;
    if (attempt.syncState !== 'synced' || attempt.isForReview) return true;
    if (receipt?.amendments?.length) return false;
    // A receipt that this release cannot read leaves nothing to compare.
    if (content && !receipt) return true;
    return (
      (sentVersionOf(attempt) ?? -1) > changedAt ||
      job.visits.some(
        (it) => isVisitOf(it, attempt) && earliestFirst(it, attempt) === 0
      )
    );
  });
}

/** Those that the job's visits and mailing date do not take into account yet. */
function uncountedAttempts(
  job: Job,
  rules: readonly Rule[],
  added: readonly LocalAttempt[]
) {
  return added.flatMap((local) => {
    const { receipt, content } = local;
    if (!content || receipt?.job.visits || isAmongVisits(job, local)) return [];
    const amended = receipt && applyAmendments(receipt);
    if (amended?.isVoid) return [];
    const { basis } = content.form;
    const onJob = findAddress(job, basis);
    return toStandingAttempt(
      amended ?? content.body,
      // As at the backend, a rule that came after the form opened applies too.
      [...basis.rules, ...rulesAt(rules, job, onJob ?? basis)],
      (onJob ?? job).zoneOffsets
    );
  });
}

function doorAddressesOf(job: Job, added: readonly LocalAttempt[]) {
  const typed = added.flatMap(({ content }): DoorAddress[] => {
    if (!content) return [];
    const { basis, fix } = content.form;
    if (!wasAddedAtTheDoor(basis) || findAddress(job, basis)) return [];
    // An attempt that was written up later has the fix of wherever that was.
    const wasThere = fix && !content.body.flags?.includes('staleFix');
    return [{ ...snapshotOfAddress(basis), ...(wasThere && { seenAt: fix }) }];
  });
  if (typed.length === 0) return NO_ADDRESSES;
  return typed.filter(
    (it, at) => !typed.slice(0, at).some((old) => sameAddress(old, it))
  );
}

/** `added` are from `JobList.addedTo`, and `rules` are all of the office's. */
export function jobStandingOf(
  job: PhoneJob,
  rules: readonly Rule[],
  added: readonly LocalAttempt[]
): JobStanding {
  const uncounted = uncountedAttempts(job, rules, added);
  const visits =
    uncounted.length === 0
      ? job.visits
      : [...job.visits, ...visitsOf(job, uncounted)].sort(earliestFirst);
  const dueDates = [
    job.mailingDueDate,
    job.status === 'cancelled' ? null : mailingDueDateOf(uncounted, null),
  ];
  const mayFallShort = !job.hasUnknownVisits && !uncounted.some(isService);
  return {
    visits,
    diligence: diligenceOfJob(job, rules, visits).filter(
      ({ isMet }) => isMet || mayFallShort
    ),
    hazard: added.reduce(
      (known, { content }) => withHazard(known, content?.body.hazard),
      job.hazard
    ),
    doorAddresses: doorAddressesOf(job, added),
    mailingDueDate: dueDates.filter(Boolean).sort()[0] ?? null,
  };
}
