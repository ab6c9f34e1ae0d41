import { useTranslation } from 'react-i18next';

import type { PhotoMeta, ZoneOffsets } from '@psf/core';

import { Metrics } from '@/components/ui/Metrics';
import { type AttemptFacts, attemptOfPhoto } from '@/lib/history/photoGroups';
import { coordinatesText } from '@/lib/jobs/jobText';
import { recordedTime } from '@/lib/utils/timeText';

import { PhotoAttemptHeading } from './PhotoAttemptHeading';

interface PhotoFactsProps {
  photo: PhotoMeta & AttemptFacts;
  zone: ZoneOffsets;
}

/** What the full view says under a photo. */
export function PhotoFacts({ photo, zone }: PhotoFactsProps) {
  const { t } = useTranslation();
  const { takenAt, lat, lon, isVoid } = photo;
  const attempt = attemptOfPhoto(photo);
  const items = [
    {
      label: t('history.photos.taken'),
      value: recordedTime(takenAt, 'datetime', zone),
    },
    {
      label: t('history.photos.position'),
      value:
        lat === null || lon === null
          ? t('history.photos.noPosition')
          : coordinatesText({ lat, lon }),
    },
  ];
  const voidMark = {
    label: t('history.photos.attempt'),
    value: t('amendments.mark.void'),
  };
  return (
    <>
      {attempt && <PhotoAttemptHeading attempt={attempt} />}
      <Metrics items={isVoid && !attempt ? [...items, voidMark] : items} />
    </>
  );
}
