import { useState } from 'react';

import { View } from 'react-native';

import type { ImageSource } from 'expo-image';

import { useTranslation } from 'react-i18next';

import type { PhotoMeta, ZoneOffsets } from '@psf/core';

import { PhotoGrid } from '@/components/ui/PhotoGrid';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { type AttemptFacts, groupPhotos } from '@/lib/history/photoGroups';
import { recordedTime } from '@/lib/utils/timeText';

import { PhotoAttemptHeading } from './PhotoAttemptHeading';
import { PhotoFacts } from './PhotoFacts';

/** A file on this device, or a pair of images at the backend. */
type GalleryPhoto = PhotoMeta &
  AttemptFacts &
  (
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

/** Thumbnails, under their attempts if they name them, that open into a full view. */
export function PhotoGallery({
  photos,
  zone,
  isDated,
  onRemove,
}: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const groups = groupPhotos(photos);
  const inOrder = groups.flatMap((group) => group.photos);
  const openIndex = inOrder.findIndex(({ id }) => id === openId);
  const open = inOrder[openIndex];

  function toGridPhoto(photo: GalleryPhoto, hasHeading: boolean) {
    const { id, takenAt, zoneOffsets, isVoid } = photo;
    const number = inOrder.indexOf(photo) + 1;
    const caption = isDated && [
      recordedTime(takenAt, 'shortDatetime', zone ?? zoneOffsets),
      isVoid && !hasHeading && t('history.photos.ofVoidAttempt'),
    ];
    return {
      id,
      label: t('history.photos.numbered', { number }),
      source: 'source' in photo ? photo.source : photo.thumbnail,
      caption: caption ? caption.filter(Boolean).join('\n') : undefined,
      onPress: () => setOpenId(id),
      removal: onRemove && {
        label: t('history.photos.remove', { number }),
        onPress: () => onRemove(photo, number),
      },
    };
  }

  return (
    <>
      {groups.map(({ attempt, photos: ofGroup }) => (
        <View
          key={attempt?.id ?? 'all'}
          className={attempt && 'gap-3 border-t border-line pt-3'}
        >
          {attempt && <PhotoAttemptHeading attempt={attempt} />}
          <PhotoGrid photos={ofGroup.map((it) => toGridPhoto(it, !!attempt))} />
        </View>
      ))}
      {open && (
        <PhotoViewer
          index={openIndex}
          count={inOrder.length}
          source={'source' in open ? open.source : open.full}
          failureDetail={
            'source' in open ? undefined : t('history.photos.failedDetail')
          }
          onShow={(index) => setOpenId(inOrder[index]?.id)}
          onClose={() => setOpenId(undefined)}
        >
          <PhotoFacts
            photo={open}
            zone={zone ?? open.zoneOffsets}
          />
        </PhotoViewer>
      )}
    </>
  );
}
