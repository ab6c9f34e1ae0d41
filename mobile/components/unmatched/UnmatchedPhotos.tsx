import { FetchNotice } from '@/components/history/FetchNotice';
import { MissingPhotos } from '@/components/history/MissingPhotos';
import { PhotoGallery } from '@/components/history/PhotoGallery';
import { useUnmatchedPhotos } from '@/lib/hooks/useJobPhotos';

interface UnmatchedPhotosProps {
  id: string;
  /** How many photos the attempt names. */
  namedCount: number;
}

export function UnmatchedPhotos({ id, namedCount }: UnmatchedPhotosProps) {
  const { photos, status, reload } = useUnmatchedPhotos(id);
  if (status !== 'ready') {
    return (
      <FetchNotice
        isEmpty
        subject="photos"
        status={status}
        onRetry={reload}
      />
    );
  }
  return (
    <>
      <PhotoGallery
        photos={photos}
        isDated
      />
      <MissingPhotos count={namedCount - photos.length} />
    </>
  );
}
