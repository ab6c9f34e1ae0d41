import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { PhotoGallery } from '@/components/history/PhotoGallery';
import { Dialog } from '@/components/ui/Dialog';
import { useLocalPhotos } from '@/lib/hooks/useLocalPhotos';

import { useAttemptContext, useAttemptState } from './AttemptContext';

/** The photos taken so far, to view or remove. */
export function Thumbnails() {
  const { t } = useTranslation();
  const { controller } = useAttemptContext();
  const photos = useLocalPhotos(useAttemptState(({ draft }) => draft.photos));
  const [photoToRemove, setPhotoToRemove] = useState<{
    id: string;
    number: number;
  }>();
  const close = () => setPhotoToRemove(undefined);

  return (
    <>
      <PhotoGallery
        photos={photos}
        onRemove={({ id }, number) => setPhotoToRemove({ id, number })}
      />
      {photoToRemove && (
        <Dialog
          title={t('attempts.photos.removeTitle', {
            number: photoToRemove.number,
          })}
          message={t('attempts.photos.removeDetail')}
          actions={[
            { label: t('attempts.photos.keepAction'), onPress: close },
            {
              label: t('attempts.photos.removeAction'),
              variant: 'danger',
              onPress() {
                close();
                void controller.removePhoto(photoToRemove.id);
              },
            },
          ]}
          onDismiss={close}
        />
      )}
    </>
  );
}
