import { useMemo } from 'react';

import type { Photo } from '@psf/core';

import type { ImageRequest } from '@/lib/api/types';

import { useApi } from './useApi';
import { useOnDemandQuery } from './useOnDemandQuery';

export interface JobPhoto extends Photo {
  thumbnail: ImageRequest;
  full: ImageRequest;
}

/** Adds the requests for each photo's two images. */
export function usePhotoRequests(photos: Photo[] | undefined) {
  const api = useApi();
  return useMemo(
    () =>
      (photos ?? []).map((photo): JobPhoto => ({
        ...photo,
        thumbnail: api.imageRequest(photo.thumbnailUrl),
        full: api.imageRequest(photo.fullUrl),
      })),
    [api, photos]
  );
}

/** Fetched on each opening, and never stored. */
function usePhotos(list: 'listJobPhotos' | 'listUnmatchedPhotos', id: string) {
  const api = useApi();
  const { data, status, reload } = useOnDemandQuery(id, () => api[list](id));
  return { photos: usePhotoRequests(data), status, reload };
}

export const useJobPhotos = (jobId: string) =>
  usePhotos('listJobPhotos', jobId);

export const useUnmatchedPhotos = (id: string) =>
  usePhotos('listUnmatchedPhotos', id);
