import { useEffect, useMemo, useState } from 'react';

import type { JobFilter } from '@psf/core';

import type { ListParams } from '@/lib/desk/listFilter';
import { useUserStore } from '@/lib/hooks/useObservable';

const TYPING_PAUSE_MS = 250;

/** In memory, for as long as the session: Back may bring a closed list again. */
const searches = new WeakMap<object, Map<string, string>>();

function searchesOf(session: object) {
  const kept = searches.get(session) ?? new Map<string, string>();
  searches.set(session, kept);
  return kept;
}

/** The route's filters, and the search that was typed in this queue. */
export function useListFilter(routeKey: string, params: ListParams = {}) {
  const { queue, status, clientId, assignedUserId, sort } = params;
  const kept = searchesOf(useUserStore());
  const key = `${routeKey}/${queue}`;
  const restored = () => {
    const typed = kept.get(key) ?? '';
    return { key, typed, q: typed.trim() };
  };
  const [state, setState] = useState(restored);
  const search = state.key === key ? state : restored();
  if (search !== state) setState(search);

  const { typed, q } = search;
  useEffect(() => {
    if (typed.trim() === q) return;
    const timer = setTimeout(
      () => setState({ key, typed, q: typed.trim() }),
      TYPING_PAUSE_MS
    );
    return () => clearTimeout(timer);
  }, [key, typed, q]);

  const filter = useMemo<JobFilter>(
    () => ({
      queue,
      status,
      clientId,
      assignedUserId,
      sort,
      q: q || undefined,
    }),
    [queue, status, clientId, assignedUserId, sort, q]
  );
  return {
    filter,
    typed,
    onType(text: string) {
      kept.set(key, text);
      setState({ key, typed: text, q: text === '' ? '' : q });
    },
  };
}
