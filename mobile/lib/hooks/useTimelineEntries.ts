import { useMemo } from 'react';

import type { ZoneOffsets } from '@psf/core';

import {
  isOlderThanTimeline,
  timelineEntries,
} from '@/lib/timeline/timelineEntries';

import { useTimeline } from './useJobRecords';
import { useActiveSession } from './useObservable';
import { useUnsentCount } from './useOutbox';

/** A job's timeline in words, newest first. */
export function useTimelineEntries(jobId: string, zone: ZoneOffsets) {
  const { items: events, status, reload } = useTimeline(jobId);
  const unsentCount = useUnsentCount(jobId);
  const { user } = useActiveSession();
  const entries = useMemo(
    () => timelineEntries(events ?? [], zone, user),
    [events, zone, user]
  );
  const isJobOlder = events !== undefined && isOlderThanTimeline(events);
  return { entries, isJobOlder, unsentCount, status, reload };
}

export type Timeline = ReturnType<typeof useTimelineEntries>;
