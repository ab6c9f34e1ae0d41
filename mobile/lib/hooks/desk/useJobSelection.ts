import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import { type Job, type JobFilter, LIMITS } from '@psf/core';

import type { JobPages } from '@/lib/desk/jobPages';
import { keyOfJobs, statusOfList } from '@/lib/desk/listFilter';
import { type SelectedJob, asSelected } from '@/lib/desk/selection';
import { useApi } from '@/lib/hooks/useApi';

export type SelectionNotice =
  | { kind: 'tooMany' }
  | { kind: 'left' | 'unseen'; count: number }
  | { kind: 'failed'; error: unknown };

interface State {
  key: string;
  jobs: readonly SelectedJob[];
  notice?: SelectionNotice;
  isLoading?: boolean;
}

const NONE: readonly SelectedJob[] = [];
const TOO_MANY = { notice: { kind: 'tooMany' }, isLoading: false } as const;

const isPastLimit = (list: Omit<JobPages, 'pages'>) =>
  list.total > LIMITS.jobsPerBulkChange || !list.isTotalExact;

/** Holds only jobs of the list: another filter empties it, and a job that leaves is dropped. */
export function useJobSelection(
  filter: JobFilter,
  rows: readonly Job[],
  list: JobPages | undefined,
  refreshedAt: number
) {
  const api = useApi();
  const key = keyOfJobs(filter);
  const [state, setState] = useState<State>({ key, jobs: NONE });
  if (state.key !== key) setState({ key, jobs: NONE });
  const { jobs, notice, isLoading = false } = state;
  const ids = useMemo(() => new Set(jobs.map(({ id }) => id)), [jobs]);
  const update = (change: (now: State) => Partial<State>) =>
    setState((now) => (now.key === key ? { ...now, ...change(now) } : now));

  // A late answer must not undo what was clicked meanwhile.
  const turn = useRef(0);
  useEffect(() => {
    turn.current += 1;
  }, [key]);
  function select(next: readonly SelectedJob[]) {
    turn.current += 1;
    if (next.length > LIMITS.jobsPerBulkChange) update(() => TOO_MANY);
    else update(() => ({ jobs: next, notice: undefined, isLoading: false }));
  }

  async function readAll() {
    const status = statusOfList(filter);
    const [all, open] = await Promise.all([
      api.listJobIds(filter),
      status ? null : api.listJobIds({ ...filter, status: 'open' }),
    ]);
    if (isPastLimit(all)) return null;
    const openIds = new Set(open?.ids);
    const shown = new Map(rows.map((job) => [job.id, asSelected(job)]));
    return all.ids.map(
      (id): SelectedJob =>
        shown.get(id) ?? { id, status: openIds.has(id) ? 'open' : status }
    );
  }

  async function selectAll() {
    if (list && isPastLimit(list)) return update(() => TOO_MANY);
    if (list && rows.length === list.total) return select(rows.map(asSelected));
    turn.current += 1;
    const asked = turn.current;
    update(() => ({ isLoading: true, notice: undefined }));
    try {
      const all = await readAll();
      if (turn.current !== asked) return;
      if (all) select(all);
      else update(() => TOO_MANY);
    } catch (error) {
      if (turn.current !== asked) return;
      update(() => ({ isLoading: false, notice: { kind: 'failed', error } }));
    }
  }

  const dropLeavers = useEffectEvent(async () => {
    if (!list || jobs.length === 0) return;
    const idsIn = (pages: JobPages['pages']) =>
      pages.flatMap(({ items }) => items.map(({ id }) => id));
    const fresh = new Set(idsIn(list.pages.filter((page) => page.isFresh)));
    const unsure = [...ids].filter((id) => !fresh.has(id));
    if (unsure.length === 0) return;
    // The next refresh asks again.
    const all = await api.listJobIds(filter).catch(() => null);
    if (!all) return;
    const listed = new Set([
      ...all.ids,
      ...(isPastLimit(all) ? idsIn(list.pages) : []),
    ]);
    const left = new Set(unsure.filter((id) => !listed.has(id)));
    // Of a longer list only the start is known, so they may still be in it.
    const kind = isPastLimit(all) ? 'unseen' : 'left';
    update((now) => {
      const kept = now.jobs.filter(({ id }) => !left.has(id));
      const count = now.jobs.length - kept.length;
      return count > 0 ? { jobs: kept, notice: { kind, count } } : {};
    });
  });
  useEffect(() => void dropLeavers(), [refreshedAt]);

  return {
    jobs,
    ids,
    notice,
    isLoading,
    onChange: (next: ReadonlySet<string>) =>
      select([
        ...jobs.filter(({ id }) => next.has(id)),
        ...rows
          .filter(({ id }) => next.has(id) && !ids.has(id))
          .map(asSelected),
      ]),
    selectAll: () => void selectAll(),
    dismissNotice: () => update(() => ({ notice: undefined })),
    clear: () => select(NONE),
  };
}
