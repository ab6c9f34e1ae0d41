import { View } from 'react-native';

import { clsx } from 'clsx';
import { t } from 'i18next';

import type { Visit } from '@psf/core';

import { Picture } from '@/components/ui/Picture';
import { Pressable } from '@/components/ui/Pressable';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { recommendedVisit, visitText } from '@/lib/attempts/visitWording';
import { useLocalPhotos } from '@/lib/hooks/useLocalPhotos';
import { recordedTime } from '@/lib/utils/timeText';

import { useAttemptContext, useAttemptState } from './AttemptContext';

const MAX_THUMBNAILS = 4;

function VisitPhotos({ ids }: { ids: string[] }) {
  const all = useAttemptState(({ draft }) => draft.photos);
  const photos = useLocalPhotos(
    all.filter(({ id }) => ids.includes(id)).slice(0, MAX_THUMBNAILS)
  );
  return photos.map(({ id, source }) => (
    <View
      key={id}
      className="size-10 overflow-hidden rounded-sm"
    >
      <Picture
        source={source}
        alt=""
        contentFit="cover"
      />
    </View>
  ));
}

interface VisitChoiceProps {
  visit: Visit;
  isRecommended: boolean;
}

function VisitChoice({ visit, isRecommended }: VisitChoiceProps) {
  const { controller } = useAttemptContext();
  const address = useAttemptState(() => controller.addressAt(visit));
  const hasSeveral = useAttemptState((state) => state.address.hasSeveral);
  const plan = useAttemptState((state) => state.plan);
  const { time, place, photos } = visitText(visit, address, plan);
  return (
    <Pressable
      role="button"
      onPress={() => void controller.chooseVisit(visit)}
      className={clsx(
        'items-start gap-1 rounded-md border-[1.5px] px-4 py-3 active:opacity-70',
        isRecommended ? 'border-accent bg-chosen' : 'border-edge'
      )}
    >
      {isRecommended && (
        <Tag
          label={t('attempts.whichVisit.atTheAddress')}
          variant="success"
        />
      )}
      <Text variant="strong">{time}</Text>
      {hasSeveral && <Text variant="value">{address.addressLine}</Text>}
      <Text>{place}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <VisitPhotos ids={visit.photoIds} />
        <Text tone="muted">{photos}</Text>
      </View>
    </Pressable>
  );
}

/** The answers to "Where and when did this attempt happen?", in time order. */
export function VisitChoices({ visits }: { visits: Visit[] }) {
  const { controller } = useAttemptContext();
  const basis = useAttemptState(({ draft }) => draft.basis);
  const hasPhotos = useAttemptState(({ draft }) => draft.photos.length > 0);
  const editedTime = useAttemptState(
    ({ draft }) => draft.isTimeEdited && draft.attemptedAt
  );
  const recommended = recommendedVisit(visits, controller.addressAt);
  const notes = [
    hasPhotos && t('attempts.whichVisit.otherPhotos'),
    editedTime &&
      t('attempts.whichVisit.editedTime', {
        time: recordedTime(editedTime, 'datetime', basis.zoneOffsets),
      }),
  ].filter(Boolean);

  return (
    <>
      {visits.map((visit, index) => (
        <VisitChoice
          key={index}
          visit={visit}
          isRecommended={visit === recommended}
        />
      ))}
      {notes.length > 0 && (
        <Text
          variant="caption"
          tone="muted"
        >
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}
