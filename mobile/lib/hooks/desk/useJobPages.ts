import { useEffect, useMemo, useRef, useState } from 'react';

import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { JobFilter } from '@psf/core';

import {
  type JobPages,
  ROWS_IN_VIEW,
  type ReadPage,
  isFreshAt,
  nextCursorOf,
  readInView,
  readPage,
  withPages,
} from '@/lib/desk/jobPages';
import { keyOfList } from '@/lib/desk/listFilter';
import { officeKeys } from '@/lib/hooks/office/officeKeys';
import { REFRESH_MS } from '@/lib/hooks/office/useIncoming';
import { useApi } from '@/lib/hooks/useApi';

const SCROLL_PAUSE_MS = 300;

/** The office's list, loaded down to `startRow`, and polled while `isActive`. */
export function useJobPages(
  filter: JobFilter,
  startRow: number,
  isActive: boolean
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const key = keyOfList(filter);
  const queryKey = officeKeys.jobList(filter);
  const read: ReadPage = (cursor) => api.searchJobs({ ...filter, cursor });
  const cached = () => queryClient.getQueryData<JobPages>(queryKey);

  const top = useRef({ key, row: startRow });
  const query = useQuery({
    queryKey,
    async queryFn() {
      const row = top.current.key === key ? top.current.row : startRow;
      const fresh = await readInView(read, cached(), row);
      const list = cached();
      return list ? withPages(list, fresh) : fresh;
    },
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_MS,
    enabled: isActive,
  });
  const list = query.isPlaceholderData ? undefined : query.data;
  const pages = query.data?.pages;
  const jobs = useMemo(() => pages?.flatMap(({ items }) => items), [pages]);
  const loaded = jobs?.length ?? 0;

  const cursor = nextCursorOf(list);
  const atStart = { key, count: startRow && startRow + ROWS_IN_VIEW };
  const [wanted, setWanted] = useState(atStart);
  const isShort = cursor !== undefined && loaded < wanted.count;
  if (wanted.key !== key) setWanted(atStart);
  // Once met it is forgotten, so that a refresh which shortens the list reads no more.
  else if (list && !isShort && wanted.count > 0) setWanted({ key, count: 0 });

  const next = useQuery({
    queryKey: officeKeys.jobListPage(filter, cursor),
    async queryFn() {
      const page = await readPage(read, cursor);
      queryClient.setQueryData<JobPages>(
        queryKey,
        (now) => now && withPages(now, page)
      );
      return null;
    },
    refetchInterval: REFRESH_MS,
    gcTime: 0,
    enabled: isActive && isShort,
  });

  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), [key]);

  return {
    query,
    /** Undefined until this very list has loaded. */
    list,
    /** Meanwhile, those of the list before. */
    jobs,
    isLoadingMore: isShort,
    error: query.error ?? (isShort ? next.error : null),
    retry() {
      void query.refetch();
      if (isShort) void next.refetch();
    },
    loadMore() {
      if (cursor && !isShort) setWanted({ key, count: loaded + 1 });
    },
    onTopRow(row: number) {
      top.current = { key, row };
      clearTimeout(pause.current);
      pause.current = setTimeout(() => {
        const now = cached();
        if (now && !isFreshAt(now, row)) void query.refetch();
      }, SCROLL_PAUSE_MS);
    },
  };
}
