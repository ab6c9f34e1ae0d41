// A stored plan names only jobs. Its stops, and what is done, are worked out from
// the jobs and attempts as they are now.
import {
  type Point,
  addressesOf,
  buildingKey,
  distanceBetween,
  doorKey,
  isService,
  isVisitOf,
  withHazard,
} from '@psf/core';

import type { JobClosure } from '@/lib/jobs/jobClosure';
import type { LocalAttempt } from '@/lib/outbox/types';
import type { PhoneJob } from '@/lib/session/jobList';
import type { Plan, PlanStart, PlannedJob } from '@/lib/session/planStore';

import type { JobPick } from './suggestion';
import type { Door, KnownJob, Workload } from './workload';

export interface StopJob extends JobPick {
  planned: PlannedJob;
  /** The last one since the job was planned. */
  attempt: LocalAttempt | undefined;
}

/** The jobs at one street address. */
export interface Stop {
  id: string;
  /** The best pin among them. */
  door: Door;
  waiting: StopJob[];
  finished: StopJob[];
}

export interface StopAhead extends Stop {
  waiting: [StopJob, ...StopJob[]];
}

export interface Departure {
  jobId: string;
  label: string;
  reason: JobClosure;
}

export interface PlanView {
  /** In driving order. The first is the next stop. */
  ahead: StopAhead[];
  skipped: StopAhead[];
  done: Stop[];
  /** Jobs that need no visit after all. */
  departures: Departure[];
  /** Waiting jobs that are no longer at the address that was planned. */
  moved: StopJob[];
}

const doorOf = ({ doors }: KnownJob, planned: PlannedJob) =>
  doors.find((door) => door.doorKey === planned.doorKey) ??
  doors.find(({ addressId }) => addressId === planned.addressId) ??
  doors[0];

/** Undefined for a wrong address, once the phone has only the attempt's id. */
function addressOf(attempt: LocalAttempt, job: PhoneJob) {
  if (attempt.content) return attempt.content.form.basis;
  const visit = job.visits.find((it) => isVisitOf(it, attempt));
  return visit && addressesOf(job).find(({ id }) => id === visit.addressId);
}

/** No answer at the workplace leaves the home still to try. */
function finishes(attempt: LocalAttempt, job: Omit<StopJob, 'attempt'>) {
  const { planned, known, door } = job;
  if (planned.earlierAttemptIds.includes(attempt.id)) return false;
  const address = addressOf(attempt, known.job);
  return (
    isService(attempt) ||
    !address ||
    buildingKey(address) === door.building ||
    doorKey(address) === planned.doorKey
  );
}

function stopJobOf(
  plan: Plan,
  workload: Workload,
  planned: PlannedJob,
  job: PhoneJob
): StopJob {
  const known = workload.read(job);
  const found = { planned, known, door: doorOf(known, planned) };
  const attempt = workload
    .attemptsOn(job, planned.earlierNonVisits)
    // Yesterday's visit may have been written up today.
    .filter(({ attemptedAt }) => Date.parse(attemptedAt) >= plan.startsAt)
    .findLast((it) => finishes(it, found));
  return { ...found, attempt };
}

export const isZipCenter = ({ address }: Door) => address.pinSource === 'zip';

const roughnessOf = (door: Door) =>
  door.point === null ? 2 : Number(isZipCenter(door));

/** A stop stands where its first waiting job does. */
function groupByBuilding(jobs: StopJob[]) {
  const stops = new Map<string, Stop>();
  const waitingFirst = [...jobs].sort(
    (a, b) => Number(!!a.attempt) - Number(!!b.attempt)
  );
  for (const job of waitingFirst) {
    const { door } = job;
    const id = door.building;
    const stop = stops.get(id) ?? { id, door, waiting: [], finished: [] };
    if (roughnessOf(door) < roughnessOf(stop.door)) stop.door = door;
    (job.attempt ? stop.finished : stop.waiting).push(job);
    stops.set(id, stop);
  }
  return [...stops.values()];
}

const isUnfinished = (stop: Stop): stop is StopAhead => stop.waiting.length > 0;
const isSkipped = ({ waiting }: Stop) =>
  waiting.every(({ planned }) => planned.isSkipped);

export function viewOf(plan: Plan, workload: Workload): PlanView {
  const departures: Departure[] = [];
  const jobs: StopJob[] = [];
  for (const planned of plan.jobs) {
    const { jobId, label } = planned;
    const job = workload.find(jobId);
    const stopJob = job && stopJobOf(plan, workload, planned, job);
    const reason = job && workload.closureOf(job);
    if (stopJob && (stopJob.attempt || !reason)) jobs.push(stopJob);
    else departures.push({ jobId, label, reason: reason ?? 'departed' });
  }

  const stops = groupByBuilding(jobs);
  const unfinished = stops.filter(isUnfinished);
  return {
    ahead: unfinished.filter((stop) => !isSkipped(stop)),
    skipped: unfinished.filter(isSkipped),
    done: stops.filter((stop) => !isUnfinished(stop)),
    departures,
    moved: jobs.filter(
      ({ planned, door, attempt }) =>
        !attempt && door.doorKey !== planned.doorKey
    ),
  };
}

export const areAtOneDoor = (jobs: readonly StopJob[]) =>
  new Set(jobs.map(({ door }) => door.doorKey)).size === 1;

export const hasRush = ({ waiting }: Stop) =>
  waiting.some(({ known }) => known.job.isRush);

/** A dog that one job warns of is there for them all. */
export const hazardOf = ({ waiting, finished }: Stop) =>
  [...waiting, ...finished]
    .flatMap(({ known }) => known.standing.hazard.split('\n'))
    .reduce(withHazard, '');

export const waitingJobsOf = ({ ahead, skipped }: PlanView) =>
  [...ahead, ...skipped].flatMap(({ waiting }) => waiting);

/** The last attempt at any stop but the next, where the server may be already. */
export function lastVisitOf(view: PlanView, workload: Workload) {
  const visits = [
    ...view.done,
    ...view.skipped,
    ...view.ahead.slice(1),
  ].flatMap((stop) =>
    stop.finished.flatMap(({ attempt }) => (attempt ? { stop, attempt } : []))
  );
  const savedAs = ({ attempt }: (typeof visits)[number]) =>
    workload.attempts.indexOf(attempt);
  return visits.sort((a, b) => savedAs(a) - savedAs(b)).at(-1);
}

/** The straight line to a stop. */
export interface Leg {
  from: 'start' | 'lastStop' | 'stopBefore';
  metres: number;
  /** One of its ends is only a ZIP center. */
  isRough: boolean;
}

interface Origin {
  from: Leg['from'];
  point: Point | null;
  isRough: boolean;
}

const originAt = ({ door }: Stop, from: Leg['from']): Origin => ({
  from,
  point: door.point,
  isRough: isZipCenter(door),
});

function firstOrigin(
  view: PlanView,
  workload: Workload,
  start: PlanStart | null
) {
  const last = lastVisitOf(view, workload);
  const isStillThere = !last || start?.attemptIds.includes(last.attempt.id);
  if (start?.position && isStillThere) {
    return { from: 'start', point: start.position, isRough: false } as const;
  }
  return last && originAt(last.stop, 'lastStop');
}

/** One for each stop ahead. Null where either end is not known. */
export function legsOf(
  view: PlanView,
  workload: Workload,
  start: PlanStart | null
) {
  return view.ahead.map(({ door }, at): Leg | null => {
    const before = view.ahead[at - 1];
    const origin = before
      ? originAt(before, 'stopBefore')
      : firstOrigin(view, workload, start);
    if (!origin?.point || !door.point) return null;
    return {
      from: origin.from,
      metres: distanceBetween(origin.point, door.point),
      isRough: origin.isRough || isZipCenter(door),
    };
  });
}
