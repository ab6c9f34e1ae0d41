import { addDays, format, parseISO } from 'date-fns';

import {
  addressesToTry,
  buildingKey,
  distanceBetween,
  stampInZone,
} from '@psf/core';

import type { PhoneJob } from '@/lib/session/jobList';

import { type VisitAdvice, adviceOn } from './visitAdvice';
import type { Door, KnownJob, Workload } from './workload';

/** About a day's work. */
export const SUGGESTED_STOPS = 20;
/** Only so many of the most pressing jobs are weighed, so that 2,000 open at once. */
const WEIGHED_JOBS = 150;
/** About an hour's drive. */
const OUT_OF_THE_WAY_M = 60_000;
/** Jobs of this rank or a later one can wait for another day. */
const CAN_WAIT = 3;

/** A job, and the one of its addresses to go to. */
export interface JobPick {
  known: KnownJob;
  door: Door;
}

export interface AdvisedPick extends JobPick {
  advice: VisitAdvice;
}

export const isDue = (job: PhoneJob, now: number) =>
  job.dueDate <= stampInZone(now, job.zoneOffsets).slice(0, 10);

const isDueTomorrow = (job: PhoneJob, now: number) =>
  job.dueDate ===
  format(
    addDays(parseISO(stampInZone(now, job.zoneOffsets).slice(0, 10)), 1),
    'yyyy-MM-dd'
  );

/** Of several addresses, the first that allows service, counts, and has a pin. */
export function pickOf(
  workload: Workload,
  job: PhoneJob,
  now: number
): AdvisedPick {
  const known = workload.read(job);
  const drawbacks = ({ door, advice }: AdvisedPick) =>
    4 * Number(advice.isNoServiceDay) +
    2 * Number(advice.verdict.kind === 'wouldNotCount') +
    Number(door.point === null);
  return known.doors
    .map((door) => ({
      known,
      door,
      advice: adviceOn(workload, known, door, now),
    }))
    .reduce((best, next) => (drawbacks(next) < drawbacks(best) ? next : best));
}

const canBeServed = ({ door, advice }: AdvisedPick) =>
  !door.isRuledOut && !advice.isNoServiceDay;

/** Lower is more pressing. Null for a job that is better left for another time. */
function rankOf(pick: AdvisedPick, now: number) {
  const { job } = pick.known;
  const { verdict, triedAt } = pick.advice;
  if (!canBeServed(pick)) return null;
  if (job.isRush) return 0;
  if (isDue(job, now)) return 1;
  if (isDueTomorrow(job, now)) return 2;
  // An evening or a weekend does not come round again soon.
  if (verdict.kind === 'counts' && verdict.window) return CAN_WAIT;
  return triedAt || verdict.kind === 'wouldNotCount' ? null : CAN_WAIT + 1;
}

interface RankedPick {
  pick: AdvisedPick;
  rank: number;
}

/** Leaves out a job that can wait and is far from every other, unless all are. */
function withoutDetours(ranked: RankedPick[]) {
  const isNearAnother = ({ point, building }: Door) =>
    ranked.some(
      ({ pick: { door } }) =>
        !point ||
        (door.building !== building &&
          door.point &&
          distanceBetween(point, door.point) <= OUT_OF_THE_WAY_M)
    );
  const kept = ranked.filter(
    ({ pick, rank }) => rank < CAN_WAIT || isNearAnother(pick.door)
  );
  return kept.length > 0 ? kept : ranked;
}

const buildingsByJob = new WeakMap<PhoneJob, string[]>();

function buildingsOf(job: PhoneJob) {
  const buildings =
    buildingsByJob.get(job) ?? addressesToTry(job).map(buildingKey);
  buildingsByJob.set(job, buildings);
  return buildings;
}

/** The ids of the jobs for a day, the most pressing first. */
export function suggestJobs(workload: Workload, now: number) {
  const jobs = workload.openJobs();
  const ranked = jobs
    .slice(0, WEIGHED_JOBS)
    .map((job) => pickOf(workload, job, now))
    .flatMap((pick) => {
      const rank = rankOf(pick, now);
      return rank === null ? [] : { pick, rank };
    })
    .sort((a, b) => a.rank - b.rank);

  const buildings = new Set<string>();
  const ids = new Set<string>();
  for (const { pick } of withoutDetours(ranked)) {
    if (buildings.size < SUGGESTED_STOPS) buildings.add(pick.door.building);
    if (buildings.has(pick.door.building)) ids.add(pick.known.job.id);
  }
  // Another job at one of these stops costs no driving.
  for (const job of jobs) {
    if (ids.has(job.id)) continue;
    if (!buildingsOf(job).some((it) => buildings.has(it))) continue;
    const pick = pickOf(workload, job, now);
    if (canBeServed(pick) && buildings.has(pick.door.building)) ids.add(job.id);
  }
  return [...ids];
}
