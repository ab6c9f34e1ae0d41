import { useState } from 'react';

import { useIsFocused } from '@react-navigation/native';

import { useApi } from './useApi';
import { useJobDetail } from './useJobDetail';
import { usePhotoRequests } from './useJobPhotos';
import { type FetchStatus, useOnDemandQuery } from './useOnDemandQuery';

/**
 * A job's list, fetched when its screen opens, on each return to it, and when
 * the job changes. The last answer stays in view meanwhile.
 */
function useFreshList<Item>(
  jobId: string,
  fetch: () => Promise<Item[]>
): { items?: Item[]; status: FetchStatus; reload: () => void } {
  const version = useJobDetail(jobId).job?.version;
  const isFocused = useIsFocused();
  const { data, status, reload } = useOnDemandQuery(
    `${jobId} ${version} ${isFocused}`,
    fetch,
    isFocused
  );
  const [items, setItems] = useState(data);
  if (data && data !== items) setItems(data);
  if (!items) {
    return { items, status: status === 'ready' ? 'loading' : status, reload };
  }
  return {
    items: status === 'refused' ? undefined : items,
    status: status === 'loading' ? 'ready' : status,
    reload,
  };
}

export function useTimeline(jobId: string) {
  const api = useApi();
  return useFreshList(jobId, () => api.listJobEvents(jobId));
}

export function useMailings(jobId: string) {
  const api = useApi();
  return useFreshList(jobId, () => api.listMailings(jobId));
}

export function useFreshAttempts(jobId: string) {
  const api = useApi();
  return useFreshList(jobId, () => api.listJobAttempts(jobId));
}

export function useFreshPhotos(jobId: string) {
  const api = useApi();
  const { items, ...state } = useFreshList(jobId, () =>
    api.listJobPhotos(jobId)
  );
  return { photos: usePhotoRequests(items), ...state };
}
