import { useJobPhotos } from '@/lib/hooks/useJobPhotos';

import { FetchNotice } from './FetchNotice';
import { PhotoGallery } from './PhotoGallery';

interface StoredPhotosProps {
  jobId: string;
  /** Narrows the photos to one attempt's. */
  attemptId?: string;
}

/** The photos that the backend holds, fetched now and kept only in memory. */
export function StoredPhotos({ jobId, attemptId }: StoredPhotosProps) {
  const { photos: jobPhotos, status, reload } = useJobPhotos(jobId);
  const photos = jobPhotos.filter(
    (photo) => attemptId === undefined || photo.attemptId === attemptId
  );
  if (photos.length > 0) {
    return (
      <PhotoGallery
        photos={photos}
        isDated
      />
    );
  }
  return (
    <FetchNotice
      isEmpty
      subject="photos"
      status={status}
      onRetry={reload}
    />
  );
}
