// Each change takes a plan, and gives the plan to store in its place.
import { startOfDay } from 'date-fns';

import {
  type Point,
  distanceIfKnown,
  orderStops,
  stampWithOffset,
} from '@psf/core';

import type { Plan, PlannedJob } from '@/lib/session/planStore';

import { type Stop, hasRush, lastVisitOf, viewOf } from './stops';
import { type JobPick, isDue } from './suggestion';
import { type Workload, nonVisitCount } from './workload';

/** The most that are waiting or skipped at once. */
export const MAX_STOPS = 60;

export const emptyPlan = (now: number): Plan => ({
  day: stampWithOffset(now).slice(0, 10),
  startsAt: startOfDay(now).getTime(),
  jobs: [],
});

const atDoor = ({ known, door }: JobPick) => ({
  addressId: door.addressId,
  doorKey: door.doorKey,
  label: `${known.job.recipientName}, ${door.address.addressLine}`,
});

const changeJobs = (
  plan: Plan,
  changes: ReadonlyMap<string, Partial<PlannedJob>>
): Plan => ({
  ...plan,
  jobs: plan.jobs.map((it) => ({ ...it, ...changes.get(it.jobId) })),
});

/** Skipped and finished jobs keep their places, in case they come back. */
function withOrder(plan: Plan, ahead: readonly Stop[]): Plan {
  const ordered = ahead.flatMap(({ waiting }) =>
    waiting.map(({ planned }) => ({ ...planned, isSkipped: false }))
  );
  const ids = new Set(ordered.map(({ jobId }) => jobId));
  const jobs = plan.jobs.map(
    (it) => (ids.has(it.jobId) && ordered.shift()) || it
  );
  return { ...plan, jobs };
}

/** A short path through each group in turn. Stops with no pin end their group. */
function shortPath(groups: readonly Stop[][], start: Point | null) {
  const path: Stop[] = [];
  let from = start;
  for (const group of groups) {
    const pinned = group.filter(({ door }) => door.point);
    const points = group.flatMap(({ door }) => door.point ?? []);
    const origin = from ?? points[0];
    const order = origin ? orderStops(origin, points) : [];
    path.push(
      ...order.flatMap((at) => pinned[at] ?? []),
      ...group.filter(({ door }) => !door.point)
    );
    from = path.findLast(({ door }) => door.point)?.door.point ?? from;
  }
  return path;
}

function byUrgency(stops: readonly Stop[], now: number) {
  const hasDue = ({ waiting }: Stop) =>
    waiting.some(({ known }) => isDue(known.job, now));
  const others = stops.filter((stop) => !hasRush(stop));
  return [
    stops.filter(hasRush),
    others.filter(hasDue),
    others.filter((stop) => !hasDue(stop)),
  ];
}

export type Order = 'shortest' | 'urgentFirst';

/** With no position it starts at the last stop visited, or else at the first. */
export function reorder(
  plan: Plan,
  workload: Workload,
  how: { order: Order; position: Point | null; now: number }
) {
  const view = viewOf(plan, workload);
  const { ahead } = view;
  const groups = how.order === 'shortest' ? [ahead] : byUrgency(ahead, how.now);
  const start = how.position ?? lastVisitOf(view, workload)?.stop.door.point;
  return withOrder(plan, shortPath(groups, start ?? null));
}

/** The rush stops keep their order, so this needs no position. */
export function putRushFirst(plan: Plan, workload: Workload) {
  const { ahead } = viewOf(plan, workload);
  const rush = ahead.filter(hasRush);
  const others = ahead.filter((stop) => !hasRush(stop));
  const end = rush.at(-1)?.door.point ?? null;
  return withOrder(plan, [...rush, ...shortPath([others], end)]);
}

/** After the next stop, which the server may be driving to, where it adds least. */
function insertStop(path: Stop[], stop: Stop) {
  const between = (a?: Stop, b?: Stop) =>
    distanceIfKnown(a?.door.point ?? {}, b?.door.point ?? {}) ?? 0;
  const detours = path.map((before, at) =>
    before.door.point && stop.door.point
      ? between(before, stop) +
        between(stop, path[at + 1]) -
        between(before, path[at + 1])
      : Infinity
  );
  const at = detours.lastIndexOf(Math.min(...detours)) + 1;
  return [...path.slice(0, at), stop, ...path.slice(at)];
}

/** The other stops keep their order. A job that is done can be added again. */
export function addJobs(
  plan: Plan,
  workload: Workload,
  picks: readonly JobPick[]
) {
  const added = picks.map(({ known, door }): PlannedJob => ({
    jobId: known.job.id,
    ...atDoor({ known, door }),
    earlierAttemptIds: workload.attempts
      .filter(({ jobId }) => jobId === known.job.id)
      .map(({ id }) => id),
    earlierNonVisits: nonVisitCount(known.job),
    isSkipped: false,
  }));
  const ids = new Set(added.map(({ jobId }) => jobId));
  const kept = plan.jobs.filter(({ jobId }) => !ids.has(jobId));
  const grown = { ...plan, jobs: [...kept, ...added] };

  const oldIds = new Set(viewOf(plan, workload).ahead.map(({ id }) => id));
  const { ahead } = viewOf(grown, workload);
  const oldStops = ahead.filter(({ id }) => oldIds.has(id));
  const newStops = ahead.filter(({ id }) => !oldIds.has(id));
  return withOrder(grown, newStops.reduce(insertStop, oldStops));
}

/** The job keeps its place in the order. */
export const chooseDoor = (plan: Plan, pick: JobPick) =>
  changeJobs(plan, new Map([[pick.known.job.id, atDoor(pick)]]));

export const setSkipped = (plan: Plan, stop: Stop, isSkipped: boolean) =>
  changeJobs(
    plan,
    new Map(stop.waiting.map(({ planned }) => [planned.jobId, { isSkipped }]))
  );

/** `to` is its new index among the stops ahead. */
export function moveStop(
  plan: Plan,
  workload: Workload,
  id: string,
  to: number
) {
  const { ahead } = viewOf(plan, workload);
  const others = ahead.filter((stop) => stop.id !== id);
  others.splice(to, 0, ...ahead.filter((stop) => stop.id === id));
  return withOrder(plan, others);
}

/** The server has read which jobs left, and which have a new address. */
export function acceptNews(plan: Plan, workload: Workload) {
  const { departures, moved } = viewOf(plan, workload);
  const goneIds = new Set(departures.map(({ jobId }) => jobId));
  return changeJobs(
    { ...plan, jobs: plan.jobs.filter(({ jobId }) => !goneIds.has(jobId)) },
    new Map(moved.map((it) => [it.planned.jobId, atDoor(it)]))
  );
}
