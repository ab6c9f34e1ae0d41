import { useTranslation } from 'react-i18next';

import { FetchNotice } from '@/components/history/FetchNotice';
import { PhotoGallery } from '@/components/history/PhotoGallery';
import { Banner } from '@/components/ui/Banner';
import { useUnmatchedPhotos } from '@/lib/hooks/useJobPhotos';

interface UnmatchedPhotosProps {
  id: string;
  /** How many photos the attempt names. */
  namedCount: number;
}

export function UnmatchedPhotos({ id, namedCount }: UnmatchedPhotosProps) {
  const { t } = useTranslation();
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
  const count = namedCount - photos.length;
  return (
    <>
      <PhotoGallery
        photos={photos}
        isDated
      />
      {count > 0 && <Banner title={t('unmatched.photosMissing', { count })} />}
    </>
  );
}
