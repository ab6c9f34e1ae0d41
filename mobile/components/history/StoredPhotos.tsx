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
  const { photos, status, reload } = useJobPhotos(jobId);
  const shots = photos.filter(
    (photo) => attemptId === undefined || photo.attemptId === attemptId
  );
  if (shots.length > 0) {
    return (
      <PhotoGallery
        shots={shots}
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
