import { View } from 'react-native';

import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import { addressText } from '@psf/core';

import { useDirections } from '@/components/jobs/useDirections';
import { HazardBanner } from '@/components/sync/HazardBanner';
import { Button } from '@/components/ui/Button';
import { IconOnlyButton } from '@/components/ui/IconOnlyButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { hasSeveralDoors, legText, stopTitle } from '@/lib/plan/planText';
import {
  type Leg,
  type StopAhead,
  areAtOneDoor,
  hazardOf,
  isZipCenter,
} from '@/lib/plan/stops';
import type { Workload } from '@/lib/plan/workload';
import { addressKindText } from '@/lib/utils/addressText';

import { AttemptButton, StopJobRow } from './StopJobRow';
import { StopNumber } from './StopNumber';

interface StopCardProps {
  stop: StopAhead;
  number: number;
  leg: Leg | null;
  /** The footer then has its Directions and New Attempt. */
  isNext: boolean;
  workload: Workload;
  now: number;
  onSkip: () => void;
  onOptions: () => void;
}

function StopHeading({ stop, number, leg, isNext }: StopCardProps) {
  const { t } = useTranslation();
  const { city, state, postcode, addressKind } = stop.door.address;
  const address = stopTitle(stop);
  const town = [
    addressText({ city, state, postcode }),
    addressKind === 'work' && addressKindText(addressKind),
  ];
  return (
    <View className="flex-row gap-3">
      <View aria-hidden>
        <StopNumber {...{ number, isNext }} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text
          role="heading"
          aria-level={3}
          aria-label={t('plan.stop.spoken', { number, address })}
          variant={isNext ? 'title' : 'heading'}
          tone="strong"
        >
          {address}
        </Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {town.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="tag">{legText(leg, stop)}</Text>
        {isZipCenter(stop.door) && (
          <Tag
            isSlim
            label={t('plan.stop.zipCenter')}
            variant="warning"
          />
        )}
      </View>
    </View>
  );
}

export function StopCard(props: StopCardProps) {
  const { stop, isNext, workload, now, onSkip, onOptions } = props;
  const { t } = useTranslation();
  const directions = useDirections();
  const { waiting, finished } = stop;
  const address = stopTitle(stop);
  // At one door, the form offers the visit to the other jobs.
  const isOneVisit = areAtOneDoor(waiting);
  const small = { size: 'snug', variant: 'secondary' } as const;
  return (
    <View
      className={clsx(
        'gap-3 rounded-lg p-4',
        isNext ? 'border-2 border-accent' : 'border border-line'
      )}
    >
      <StopHeading {...props} />
      <HazardBanner hazard={hazardOf(stop)} />
      {[...waiting, ...finished].map((job) => (
        <View
          key={job.planned.jobId}
          className="gap-2 border-t border-line pt-3"
        >
          <StopJobRow
            {...{ job, workload, now }}
            showsUnit={hasSeveralDoors(stop)}
          />
          {!isOneVisit && !job.attempt && (
            <AttemptButton
              {...small}
              job={job}
              variant="outline"
            />
          )}
        </View>
      ))}
      {directions.failure}
      <View className="flex-row flex-wrap justify-end gap-2">
        {isNext ? (
          <Button
            {...small}
            label={t('plan.stop.skip')}
            spokenLabel={t('plan.stop.skipSpoken', { address })}
            className="grow"
            onPress={onSkip}
          />
        ) : (
          <Button
            {...small}
            label={t('jobs.detail.directions')}
            spokenLabel={t('plan.stop.directionsTo', { address })}
            className="grow"
            onPress={() => directions.open(stop.door.address)}
          />
        )}
        {!isNext && isOneVisit && (
          <AttemptButton
            {...small}
            job={waiting[0]}
            className="grow"
          />
        )}
        <IconOnlyButton
          label={t('plan.stop.options', { address })}
          icon="more"
          onPress={onOptions}
        />
      </View>
    </View>
  );
}
