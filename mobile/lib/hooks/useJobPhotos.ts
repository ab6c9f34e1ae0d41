import { useMemo } from 'react';

import type { Photo } from '@psf/core';

import type { ImageRequest } from '@/lib/api/types';

import { useApi } from './useApi';
import { useOnDemandQuery } from './useOnDemandQuery';

export interface JobPhoto extends Photo {
  thumbnail: ImageRequest;
  full: ImageRequest;
}

/** Fetched on each opening, and never stored. */
export function useJobPhotos(jobId: string) {
  const api = useApi();
  const { data, status, reload } = useOnDemandQuery(jobId, () =>
    api.listJobPhotos(jobId)
  );
  const photos = useMemo(
    () =>
      (data ?? []).map((photo): JobPhoto => ({
        ...photo,
        thumbnail: api.imageRequest(photo.thumbnailUrl),
        full: api.imageRequest(photo.fullUrl),
      })),
    [api, data]
  );
  return { photos, status, reload };
}
