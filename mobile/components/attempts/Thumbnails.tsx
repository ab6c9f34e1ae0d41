import { useState } from 'react';

import { t } from 'i18next';

import { chosenVisit, photosOutside } from '@psf/core';

import { PhotoGallery } from '@/components/history/PhotoGallery';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useLocalPhotos } from '@/lib/hooks/useLocalPhotos';

import { useAttemptContext, useAttemptState } from './AttemptContext';

/** The photos taken so far, to view or remove. */
export function Thumbnails() {
  const { controller } = useAttemptContext();
  const photos = useLocalPhotos(useAttemptState(({ draft }) => draft.photos));
  const zone = useAttemptState(({ draft }) => draft.basis.zoneOffsets);
  const elsewhere = useAttemptState(({ draft, visits }) => {
    const numbers = photosOutside(chosenVisit(visits), draft).map(
      (photo) => draft.photos.indexOf(photo) + 1
    );
    const list = { count: numbers.length, list: numbers.join(', ') };
    return numbers.length > 0 && t('attempts.photos.elsewhere', list);
  });
  const [photoToRemove, setPhotoToRemove] = useState<{
    id: string;
    number: number;
  }>();
  const close = () => setPhotoToRemove(undefined);

  return (
    <>
      <PhotoGallery
        photos={photos}
        zone={zone}
        onRemove={({ id }, number) => setPhotoToRemove({ id, number })}
      />
      {elsewhere && (
        <Text
          variant="label"
          tone="warning"
        >
          {elsewhere}
        </Text>
      )}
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
