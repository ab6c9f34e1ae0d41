import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { PhotoGallery } from '@/components/history/PhotoGallery';
import { Dialog } from '@/components/ui/Dialog';
import { useLocalPhotos } from '@/lib/hooks/useLocalPhotos';

import { useAttemptState, useOpenAttempt } from './AttemptContext';

/** The photos taken so far, to view or remove. */
export function Thumbnails() {
  const { t } = useTranslation();
  const { store } = useOpenAttempt();
  const photos = useLocalPhotos(useAttemptState(({ draft }) => draft.photos));
  const [leaving, setLeaving] = useState<{ id: string; number: number }>();
  const close = () => setLeaving(undefined);

  return (
    <>
      <PhotoGallery
        photos={photos}
        onRemove={({ id }, number) => setLeaving({ id, number })}
      />
      {leaving && (
        <Dialog
          title={t('attempts.photos.removeTitle', { number: leaving.number })}
          message={t('attempts.photos.removeDetail')}
          actions={[
            { label: t('attempts.photos.keepAction'), onPress: close },
            {
              label: t('attempts.photos.removeAction'),
              variant: 'danger',
              onPress() {
                close();
                void store.removePhoto(leaving.id);
              },
            },
          ]}
          onDismiss={close}
        />
      )}
    </>
  );
}
