import { useState } from 'react';

import { useTranslation } from 'react-i18next';

import { formatWallClock } from '@psf/core';

import { Dialog } from '@/components/ui/Dialog';
import { Metrics } from '@/components/ui/Metrics';
import { PhotoGrid } from '@/components/ui/PhotoGrid';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { useLocalPhotos } from '@/lib/hooks/useLocalPhotos';
import { coordinatesText } from '@/lib/jobs/presentation';

import { useAttemptState, useOpenAttempt } from './AttemptContext';

/** The photos taken so far, to view or remove. */
export function Thumbnails() {
  const { t } = useTranslation();
  const { store } = useOpenAttempt();
  const photos = useLocalPhotos(useAttemptState(({ draft }) => draft.photos));
  const [picked, setPicked] = useState<{
    index: number;
    to: 'view' | 'remove';
  } | null>(null);
  const photo = picked && photos[picked.index];
  const number = (picked?.index ?? 0) + 1;
  const close = () => setPicked(null);

  return (
    <>
      <PhotoGrid
        photos={photos.map(({ id, source }, index) => ({
          id,
          source,
          label: t('attempts.photos.name', { number: index + 1 }),
          onPress: () => setPicked({ index, to: 'view' }),
          removal: {
            label: t('attempts.photos.remove', { number: index + 1 }),
            onPress: () => setPicked({ index, to: 'remove' }),
          },
        }))}
      />
      {photo && picked.to === 'view' && (
        <PhotoViewer
          title={t('attempts.photos.name', { number })}
          source={photo.source}
          onClose={close}
        >
          <Metrics
            items={[
              {
                label: t('attempts.photos.takenAt'),
                value: formatWallClock(
                  photo.takenAt,
                  t('common.patterns.shortDatetime')
                ),
              },
              {
                label: t('attempts.photos.position'),
                value:
                  photo.lat === null || photo.lon === null
                    ? t('attempts.photos.noPosition')
                    : coordinatesText({ lat: photo.lat, lon: photo.lon }),
              },
            ]}
          />
        </PhotoViewer>
      )}
      {photo && picked.to === 'remove' && (
        <Dialog
          title={t('attempts.photos.removeTitle', { number })}
          message={t('attempts.photos.removeDetail')}
          actions={[
            { label: t('attempts.photos.keepAction'), onPress: close },
            {
              label: t('attempts.photos.removeAction'),
              variant: 'danger',
              onPress() {
                close();
                void store.removePhoto(photo.id);
              },
            },
          ]}
          onDismiss={close}
        />
      )}
    </>
  );
}
