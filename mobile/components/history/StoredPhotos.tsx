import { useTranslation } from 'react-i18next';

import { offsetsOfRecord } from '@psf/core';

import { Text } from '@/components/ui/Text';
import type { AttemptView } from '@/lib/history/attemptView';
import { useJobPhotos } from '@/lib/hooks/useJobPhotos';

import { FetchNotice } from './FetchNotice';
import { MissingPhotos } from './MissingPhotos';
import { PhotoGallery } from './PhotoGallery';

interface StoredPhotosProps {
  jobId: string;
  /** Narrows the photos to one attempt's, in its own order. */
  attempt?: AttemptView;
}

function HeldPhotos({ jobId, attempt }: StoredPhotosProps) {
  const { t } = useTranslation();
  const { photos: jobPhotos, status, reload } = useJobPhotos(jobId);
  const photos =
    attempt?.photoIds.flatMap((photoId) =>
      jobPhotos
        .filter(({ id }) => id === photoId)
        // The record says these itself, and may be newer than the photos.
        .map((photo) => ({ ...photo, isVoid: false, outcome: undefined }))
    ) ?? jobPhotos;
  if (photos.length > 0) {
    return (
      <PhotoGallery
        photos={photos}
        zone={attempt && offsetsOfRecord(attempt)}
        isDated
      />
    );
  }
  // Its author can still read an attempt that was moved to a colleague's job.
  if (attempt && status === 'refused') {
    return <Text tone="muted">{t('history.photos.onAnotherJob')}</Text>;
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

/** The photos that the backend holds, fetched now and kept only in memory. */
export function StoredPhotos(props: StoredPhotosProps) {
  const { attempt } = props;
  const missingCount = attempt?.missingPhotos?.length ?? 0;
  return (
    <>
      <MissingPhotos count={missingCount} />
      {missingCount !== attempt?.photoIds.length && <HeldPhotos {...props} />}
    </>
  );
}
