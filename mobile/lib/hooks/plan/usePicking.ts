import { useMemo, useState } from 'react';

import { findJobs } from '@/lib/jobs/listing';
import { MAX_STOPS } from '@/lib/plan/planChanges';
import { waitingJobsOf } from '@/lib/plan/stops';
import { isDue, pickOf, suggestJobs } from '@/lib/plan/suggestion';

import type { Planner } from './usePlan';

interface Choice {
  /** As it was when the user took over, so that no row moves under their thumb. */
  suggested: readonly string[];
  chosen: ReadonlySet<string>;
}

/** Choosing jobs for a new plan, which starts as the suggestion, or for today's. */
export function usePicking({ workload, view, now }: Planner, query: string) {
  const [own, setOwn] = useState<Choice | null>(null);
  const isAdding = view !== null;
  const suggested = useMemo(
    () => own?.suggested ?? (isAdding ? [] : suggestJobs(workload, now)),
    [own, isAdding, workload, now]
  );
  const chosen = useMemo(
    () => own?.chosen ?? new Set(suggested),
    [own, suggested]
  );
  const planned = useMemo(() => (view ? waitingJobsOf(view) : []), [view]);

  const jobs = useMemo(() => {
    const plannedIds = new Set(planned.map((it) => it.planned.jobId));
    const open = workload.openJobs().filter(({ id }) => !plannedIds.has(id));
    const places = new Map(suggested.map((id, at) => [id, at]));
    const placeOf = ({ id }: { id: string }) => places.get(id) ?? places.size;
    return open.sort((a, b) => placeOf(a) - placeOf(b));
  }, [workload, planned, suggested]);
  const listed = useMemo(() => findJobs(jobs, 'open', query), [jobs, query]);

  const picks = useMemo(
    () =>
      jobs
        .filter(({ id }) => chosen.has(id))
        .map((job) => pickOf(workload, job, now)),
    [jobs, chosen, workload, now]
  );
  const pressing = useMemo(
    () => jobs.filter((job) => job.isRush || isDue(job, now)),
    [jobs, now]
  );

  return {
    jobs,
    listed,
    suggested,
    chosen,
    picks,
    /** Rush and due jobs that are not chosen. */
    leftOutCount: pressing.filter(({ id }) => !chosen.has(id)).length,
    /** With those that the plan already has. */
    stopCount: new Set([...planned, ...picks].map(({ door }) => door.building))
      .size,
    canChooseAll: jobs.length <= MAX_STOPS,
    isSuggestion: own === null,
    choose: (ids: string[]) => setOwn({ suggested, chosen: new Set(ids) }),
    /** Also brings them to the head of the list. */
    chooseFirst: (ids: string[]) =>
      setOwn({
        suggested: [...new Set([...ids, ...suggested])],
        chosen: new Set(ids),
      }),
    chooseSuggestion: () => setOwn(null),
    toggle: (id: string) =>
      setOwn((old) => {
        const next = new Set(old?.chosen ?? suggested);
        if (!next.delete(id)) next.add(id);
        return { suggested, chosen: next };
      }),
  };
}

export type Picking = ReturnType<typeof usePicking>;
