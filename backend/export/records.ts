// Reads what a report says of each job, with its attempts as amended.
import {
  type AmendedAttempt,
  type NonServiceReason,
  type Outcome,
  type StandingAttempt,
  addressText,
  applyAmendments,
  closesJob,
  earliestFirst,
  isService,
  papersOfAttempt,
  toZone,
  zoneNameOf,
} from '@psf/core';

import { listAttemptsByIds } from '../attempts/queries';
import { doorOffsetsOf } from '../attempts/standing';
import type { Db } from '../db';
import { collapseSpaces } from '../http/validation';
import type { Names } from '../jobs/changes';
import { readInOrder } from '../jobs/list';
import { listStoredJobs } from '../jobs/queries';
import { type LiveJob, isLive } from '../jobs/service';
import { recipientKindOf } from '../proofs/facts';

export interface ReportedAttempt {
  outcome: Outcome;
  reason: NonServiceReason | null;
  isSetAside: boolean;
  /** As the clocks read at the door. */
  time: string;
  zone: string;
  address: string;
  personServed: string;
}

export interface ReportedJob extends LiveJob {
  clientName: string;
  serverName?: string;
  last?: ReportedAttempt;
  /** The first that closes the job. A visit may have followed it. */
  service?: ReportedAttempt;
}

function pickAttempts({ standingAttempts }: LiveJob) {
  const attempts = standingAttempts.toSorted(earliestFirst);
  return [attempts.at(-1), attempts.find(closesJob)];
}

/** As a proof has it: a person who is served personally need not be named again. */
function personServedIn(attempt: AmendedAttempt, job: LiveJob) {
  const isRecipient =
    attempt.outcome === 'personal' &&
    recipientKindOf(attempt, job) === 'person';
  return (
    collapseSpaces(attempt.personServed ?? '') ||
    (isRecipient ? papersOfAttempt(attempt, job).recipientName : '')
  );
}

/** Leaves out a job that was deleted since it was listed. */
export async function readReportedJobs(
  db: Db,
  listed: { seq: number }[],
  names: Names
) {
  const stored = await readInOrder(listed, (seqs) => listStoredJobs(db, seqs));
  const jobs = stored.filter(isLive);
  const ids = jobs.flatMap(pickAttempts).flatMap((it) => it?.id ?? []);
  const originals = await listAttemptsByIds(db, ids);
  const attempts = new Map(originals.map((it) => [it.id, applyAmendments(it)]));

  function report(job: LiveJob, standing?: StandingAttempt) {
    const attempt = standing && attempts.get(standing.id);
    if (!attempt) return undefined;
    const offsets = doorOffsetsOf(attempt, job);
    const stamp = toZone(attempt.attemptedAt, offsets);
    return {
      outcome: attempt.outcome,
      reason: attempt.nonServiceReason,
      isSetAside: isService(attempt) && Boolean(standing.isSetAside),
      time: stamp.slice(0, 16).replace('T', ' '),
      zone: zoneNameOf(stamp, offsets),
      address: addressText(standing.address ?? job),
      personServed: personServedIn(attempt, job),
    };
  }

  const reported: ReportedJob[] = [];
  for (const job of jobs) {
    const [last, service] = pickAttempts(job).map((it) => report(job, it));
    const clientName = await names.ofClient(job.clientId);
    const serverName = (await names.ofAssignee(job.assignedUserId))?.name;
    reported.push(
      Object.assign(job, { clientName, serverName, last, service })
    );
  }
  return reported;
}
