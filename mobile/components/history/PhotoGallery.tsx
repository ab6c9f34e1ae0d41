import { useState } from 'react';

import type { ImageSource } from 'expo-image';

import { useTranslation } from 'react-i18next';

import type { PhotoMeta } from '@psf/core';

import { Metrics } from '@/components/ui/Metrics';
import { PhotoGrid } from '@/components/ui/PhotoGrid';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { coordinatesText } from '@/lib/jobs/presentation';
import { recordedTime } from '@/lib/utils/timeText';

/** A file on this device, or a pair of images at the backend. */
type ShownPhoto = PhotoMeta &
  (
    | { source: ImageSource | null }
    | { thumbnail: ImageSource; full: ImageSource }
  );

interface PhotoGalleryProps {
  shots: readonly ShownPhoto[];
  /** Writes each photo's time under it. */
  isDated?: boolean;
  onRemove?: (shot: PhotoMeta, number: number) => void;
}

/** Thumbnails that open into a full view, with its time and coordinates. */
export function PhotoGallery({ shots, isDated, onRemove }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(-1);
  const open = shots[openIndex];
  return (
    <>
      <PhotoGrid
        photos={shots.map((shot, index) => ({
          id: shot.id,
          label: t('history.photos.numbered', { number: index + 1 }),
          source: 'source' in shot ? shot.source : shot.thumbnail,
          caption: isDated
            ? recordedTime(shot.takenAt, 'shortDatetime')
            : undefined,
          onPress: () => setOpenIndex(index),
          removal: onRemove && {
            label: t('history.photos.remove', { number: index + 1 }),
            onPress: () => onRemove(shot, index + 1),
          },
        }))}
      />
      {open && (
        <PhotoViewer
          title={t('history.photos.numbered', { number: openIndex + 1 })}
          source={'source' in open ? open.source : open.full}
          onClose={() => setOpenIndex(-1)}
        >
          <Metrics
            items={[
              {
                label: t('history.photos.taken'),
                value: recordedTime(open.takenAt),
              },
              {
                label: t('history.photos.position'),
                value:
                  open.lat === null || open.lon === null
                    ? t('history.photos.noPosition')
                    : coordinatesText({ lat: open.lat, lon: open.lon }),
              },
            ]}
          />
        </PhotoViewer>
      )}
    </>
  );
}
