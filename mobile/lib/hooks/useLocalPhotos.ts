import { useQueries } from '@tanstack/react-query';

import type { PhotoMeta } from '@psf/core';

import { useOutbox } from './useOutbox';

/** Photos that are still on this phone, each with a source to show it by. */
export function useLocalPhotos(photos: readonly PhotoMeta[]) {
  const outbox = useOutbox();
  const uris = useQueries({
    queries: photos.map(({ id }) => ({
      queryKey: ['localPhoto', id],
      queryFn: () => outbox.photoUri(id),
      staleTime: Infinity,
      gcTime: 0,
    })),
  });
  return photos.map((photo, index) => {
    const uri = uris[index]?.data;
    return { ...photo, source: uri ? { uri } : null };
  });
}
