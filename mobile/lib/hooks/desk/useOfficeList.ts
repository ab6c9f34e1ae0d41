import { useCallback, useMemo, useRef } from 'react';

import {
  useFocusEffect,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';

import type { Job } from '@psf/core';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import {
  type ListParams,
  NO_FILTERS,
  keyOfList,
  ownJobsIn,
  statusOfList,
} from '@/lib/desk/listFilter';
import { keepPlace, readPlace } from '@/lib/desk/listPlaces';
import { useIsDesk } from '@/lib/hooks/useIsDesk';
import { useJobs } from '@/lib/hooks/useJobs';
import { useSession } from '@/lib/hooks/useSession';
import { withNewerCopies } from '@/lib/jobs/listing';

import { useCountInStep } from './useCountInStep';
import { useHeldRows, useHold } from './useHeldRows';
import { useJobExport } from './useJobExport';
import { useJobPages } from './useJobPages';
import { useJobSelection } from './useJobSelection';
import { useListFilter } from './useListFilter';

const NO_JOBS: readonly Job[] = [];

interface ListRoute {
  key: string;
  params?: ListParams;
}

export type OfficeList = ReturnType<typeof useOfficeList>;

/** All that the coordinator's job list knows and does, at the desk or on a phone. */
export function useOfficeList(route: ListRoute) {
  const navigation = useNavigation();
  const userId = useSession().user?.id ?? '';
  const visit = useMemo(
    () => ({ userId, routeKey: route.key }),
    [userId, route.key]
  );
  const { filter, typed, onType } = useListFilter(route.key, route.params);
  const key = keyOfList(filter);
  const startRow = useMemo(() => readPlace(visit, filter), [visit, filter]);
  const pages = useJobPages(filter, startRow, useIsFocused());
  const { query, list, jobs: loaded = NO_JOBS } = pages;

  // A query without data forgets its error whenever it tries again.
  const isOwnOnly = !list && query.errorUpdateCount > 0;
  const ownJobs = useJobs();
  const latest = useMemo(
    () =>
      isOwnOnly
        ? ownJobsIn(ownJobs, filter)
        : // A job whose status has just changed leaves the list before the refetch.
          withNewerCopies(loaded, ownJobs).filter(
            ({ status }) => !list || status === (statusOfList(filter) ?? status)
          ),
    [isOwnOnly, ownJobs, filter, loaded, list]
  );
  const { isHeld, hold } = useHold();
  const shownKey = [key, !list, query.isFetchedAfterMount].join();
  const jobs = useHeldRows(latest, isHeld, shownKey);
  // Until this list has come, the rows are those of the filter before.
  const listed = list ? latest : NO_JOBS;
  const selection = useJobSelection(filter, listed, list, query.dataUpdatedAt);
  const exporting = useJobExport(filter, list?.total);
  useCountInStep(filter, list?.total);
  const isLoading = !list && !isOwnOnly;
  const isSlow = useDebouncedValue(isLoading) && isLoading;

  const { refetch } = query;
  const refresh = useCallback(async () => {
    await refetch({ cancelRefetch: false });
    hold(false);
  }, [refetch, hold]);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  const isAtStart = list !== undefined && !pages.isLoadingMore;
  // A resized window brings another list, which must find the place too.
  const viewKey = [key, useIsDesk()].join();
  const placed = useRef<string>(undefined);

  function setFilter(change: ListParams) {
    keepPlace(visit, { ...filter, ...change }, 0);
    navigation.setParams(change);
  }

  return {
    filter,
    setFilter,
    typed,
    onType,
    clearFilters() {
      onType('');
      setFilter(NO_FILTERS);
    },
    jobs,
    /** Differs from `jobs` while the pointer holds them in place. */
    latest,
    hold,
    total: list,
    isLoading,
    /** The rows of the filter before have stood long enough to be taken for this one's. */
    isSlow,
    isLoadingMore: pages.isLoadingMore,
    /** The backend has not answered, so these are the jobs on this device. */
    isOwnOnly,
    error: pages.error,
    retry: pages.retry,
    refresh,
    loadMore: pages.loadMore,
    selection,
    exporting,
    /** The row to scroll to. It is given once for each list, when it has loaded. */
    takeStartRow() {
      if (placed.current === viewKey) return undefined;
      placed.current = undefined;
      if (!isAtStart) return undefined;
      placed.current = viewKey;
      const row = readPlace(visit, filter);
      keepPlace(visit, filter, row);
      return row;
    },
    onTopRow(row: number) {
      hold(false);
      pages.onTopRow(row);
      if (placed.current === viewKey) keepPlace(visit, filter, row);
    },
  };
}
