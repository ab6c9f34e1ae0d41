import { useState } from 'react';

import type { ImageSource } from 'expo-image';

import { useTranslation } from 'react-i18next';

import type { PhotoMeta, ZoneOffsets } from '@psf/core';

import { Metrics } from '@/components/ui/Metrics';
import { PhotoGrid } from '@/components/ui/PhotoGrid';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { coordinatesText } from '@/lib/jobs/jobText';
import { recordedTime } from '@/lib/utils/timeText';

/** A file on this device, or a pair of images at the backend. */
type GalleryPhoto = PhotoMeta & {
  zoneOffsets?: ZoneOffsets;
  isVoid?: boolean;
} & (
    | { source: ImageSource | null }
    | { thumbnail: ImageSource; full: ImageSource }
  );

interface PhotoGalleryProps {
  photos: readonly GalleryPhoto[];
  /** The zone of their one attempt. Without it, each photo brings its own. */
  zone?: ZoneOffsets;
  /** Writes each photo's time under it. */
  isDated?: boolean;
  onRemove?: (photo: PhotoMeta, number: number) => void;
}

/** Thumbnails that open into a full view, with its time and coordinates. */
export function PhotoGallery({
  photos,
  zone,
  isDated,
  onRemove,
}: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const openIndex = photos.findIndex(({ id }) => id === openId);
  const open = photos[openIndex];
  const captionOf = ({ takenAt, zoneOffsets, isVoid }: GalleryPhoto) => {
    const time = recordedTime(takenAt, 'shortDatetime', zone ?? zoneOffsets);
    return isVoid ? `${time}\n${t('history.photos.ofVoidAttempt')}` : time;
  };
  return (
    <>
      <PhotoGrid
        photos={photos.map((photo, index) => ({
          id: photo.id,
          label: t('history.photos.numbered', { number: index + 1 }),
          source: 'source' in photo ? photo.source : photo.thumbnail,
          caption: isDated ? captionOf(photo) : undefined,
          onPress: () => setOpenId(photo.id),
          removal: onRemove && {
            label: t('history.photos.remove', { number: index + 1 }),
            onPress: () => onRemove(photo, index + 1),
          },
        }))}
      />
      {open && (
        <PhotoViewer
          title={t('history.photos.numbered', { number: openIndex + 1 })}
          source={'source' in open ? open.source : open.full}
          failureDetail={
            'source' in open ? undefined : t('history.photos.failedDetail')
          }
          onClose={() => setOpenId(undefined)}
        >
          <Metrics
            items={[
              {
                label: t('history.photos.taken'),
                value: recordedTime(
                  open.takenAt,
                  'datetime',
                  zone ?? open.zoneOffsets
                ),
              },
              {
                label: t('history.photos.position'),
                value:
                  open.lat === null || open.lon === null
                    ? t('history.photos.noPosition')
                    : coordinatesText({ lat: open.lat, lon: open.lon }),
              },
              ...(open.isVoid
                ? [
                    {
                      label: t('history.photos.attempt'),
                      value: t('amendments.mark.void'),
                    },
                  ]
                : []),
            ]}
          />
        </PhotoViewer>
      )}
    </>
  );
}
