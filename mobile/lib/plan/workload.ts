// What planning needs to know of each job on the phone. A plan is worked out
// again at every Save, so the costly parts are kept for as long as they hold.
import {
  type Point,
  type Rule,
  applyAmendments,
  buildingKey,
  doorKey,
  isVisitOf,
  pointOf,
  snapshotOfAddress,
} from '@psf/core';

import {
  type JobClosure,
  closureOf,
  isStandingService,
} from '@/lib/jobs/jobClosure';
import { type JobPlace, placesOf, placesToTry } from '@/lib/jobs/jobPlaces';
import type { LocalAttempt } from '@/lib/outbox/types';
import type { PhoneJob } from '@/lib/session/jobList';
import { type JobStanding, jobStandingOf } from '@/lib/session/jobStanding';

export interface Door extends JobPlace {
  addressId: string | null;
  building: string;
  doorKey: string;
  /** Null for an address that was typed at the door with no fix. */
  point: Point | null;
}

export interface KnownJob {
  job: PhoneJob;
  standing: JobStanding;
  /** The addresses still to try or, if all are ruled out, every one. */
  doors: [Door, ...Door[]];
}

interface Sources {
  jobs: readonly PhoneJob[];
  rules: readonly Rule[];
  /** As `JobList.added`. */
  added: ReadonlyMap<string, readonly LocalAttempt[]>;
  attempts: readonly LocalAttempt[];
}

const NONE: readonly LocalAttempt[] = [];

const knownJobs = new WeakMap<
  PhoneJob,
  KnownJob & { rules: readonly Rule[]; added: readonly LocalAttempt[] }
>();

function doorsOf(job: PhoneJob, { doorAddresses }: JobStanding) {
  const doors = placesToTry(placesOf(job, doorAddresses)).map((place): Door => {
    const { address } = place;
    const seenAt = doorAddresses.find((it) => it === address)?.seenAt;
    return {
      ...place,
      addressId: snapshotOfAddress(address).addressId ?? null,
      building: buildingKey(address),
      doorKey: doorKey(address),
      point: pointOf(seenAt ?? address),
    };
  });
  // A job always has its main address.
  return doors as KnownJob['doors'];
}

/** Services and wrong addresses, which a job counts but does not list. */
export const nonVisitCount = (job: PhoneJob) =>
  job.attemptCount - job.visits.length;

/** False for a sent attempt that was voided or moved. The phone may have only its id. */
function stillStands(
  attempt: LocalAttempt,
  job: PhoneJob,
  earlierNonVisits: number
) {
  const { content, receipt, isForReview } = attempt;
  if (isForReview || (content && !receipt)) return true;
  if (receipt && applyAmendments(receipt).isVoid) return false;
  return (
    job.visits.some((visit) => isVisitOf(visit, attempt)) ||
    nonVisitCount(job) > earlierNonVisits
  );
}

/** The phone's jobs, rules and attempts at one moment. */
export class Workload {
  readonly rules: readonly Rule[];
  /** Oldest first. */
  readonly attempts: readonly LocalAttempt[];
  private readonly added: Sources['added'];
  private readonly jobs: ReadonlyMap<string, PhoneJob>;

  constructor({ jobs, rules, added, attempts }: Sources) {
    this.rules = rules;
    this.attempts = attempts;
    this.added = added;
    this.jobs = new Map(jobs.map((job) => [job.id, job]));
  }

  find(jobId: string) {
    return this.jobs.get(jobId);
  }

  /** Those that can be planned: rush jobs first, and then by due date. */
  openJobs() {
    return [...this.jobs.values()]
      .filter((job) => !this.closureOf(job))
      .sort(
        (a, b) =>
          Number(b.isRush) - Number(a.isRush) ||
          Number(a.dueDate > b.dueDate) - Number(a.dueDate < b.dueDate)
      );
  }

  /** Why the job needs no visit. A service that is not sent yet counts. */
  closureOf(job: PhoneJob): JobClosure | null {
    const isServed = this.added.get(job.id)?.some(isStandingService);
    return closureOf(job, false) ?? (isServed ? 'served' : null);
  }

  /** This phone's own, oldest first. */
  attemptsOn(job: PhoneJob, earlierNonVisits = 0) {
    return this.attempts.filter(
      (attempt) =>
        attempt.jobId === job.id && stillStands(attempt, job, earlierNonVisits)
    );
  }

  read(job: PhoneJob): KnownJob {
    const { rules } = this;
    const added = this.added.get(job.id) ?? NONE;
    const kept = knownJobs.get(job);
    if (kept?.rules === rules && kept.added === added) return kept;
    const standing = jobStandingOf(job, rules, added);
    const known = {
      job,
      standing,
      doors: doorsOf(job, standing),
      rules,
      added,
    };
    knownJobs.set(job, known);
    return known;
  }
}
