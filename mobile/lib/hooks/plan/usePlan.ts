import { useMemo } from 'react';

import { useMinute } from '@/hooks/useToday';
import {
  type Order,
  addJobs,
  emptyPlan,
  reorder,
} from '@/lib/plan/planChanges';
import { viewOf } from '@/lib/plan/stops';
import type { JobPick } from '@/lib/plan/suggestion';
import { Workload } from '@/lib/plan/workload';
import type { OneReading } from '@/lib/services/location/types';
import { type Plan, isUnderWay } from '@/lib/session/planStore';

import { useJobs, useRules } from '../useJobs';
import { useObservable, useUserStore } from '../useObservable';
import { useLocalAttempts } from '../useOutbox';

function useWorkload() {
  const jobs = useJobs();
  const rules = useRules();
  const added = useObservable(useUserStore().jobs.added);
  const attempts = useLocalAttempts();
  return useMemo(
    () => new Workload({ jobs, rules, added, attempts }),
    [jobs, rules, added, attempts]
  );
}

/** The user's plan, as their jobs and attempts now stand. */
export function usePlan() {
  const store = useUserStore().plan;
  const stored = useObservable(store.stored);
  const workload = useWorkload();
  const now = useMinute();
  const view = useMemo(
    () => stored && viewOf(stored, workload),
    [stored, workload]
  );
  const isForToday = stored !== null && isUnderWay(stored, now);

  /** Starts from the stored plan, which a tap a moment ago may have changed. */
  function change(update: (plan: Plan, workload: Workload) => Plan) {
    const plan = store.stored.get();
    const todays = plan && isUnderWay(plan, now) ? plan : emptyPlan(now);
    void store.set(update(todays, workload));
  }

  function orderFrom(reading: OneReading, order: Order, picks: JobPick[] = []) {
    const { position } = reading;
    const attemptIds = workload.attempts.map(({ id }) => id);
    store.start.set({ ...reading, attemptIds });
    change((plan) =>
      reorder(addJobs(plan, workload, picks), workload, {
        order,
        position,
        now,
      })
    );
  }

  return {
    workload,
    now,
    /** Null until there is a plan for today. */
    view: isForToday ? view : null,
    /** The plan of another day, until today's replaces it. */
    earlier: stored && view && !isForToday ? { day: stored.day, view } : null,
    start: useObservable(store.start),
    hasWriteFailed: useObservable(store.hasWriteFailed),
    change,
    orderFrom,
    end: () => void store.set(null),
  };
}

export type Planner = ReturnType<typeof usePlan>;
