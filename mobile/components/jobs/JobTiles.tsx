import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Tile } from '@/components/ui/Tile';

import { useDirections } from './useDirections';

interface JobTilesProps {
  job: Job;
  /** With several addresses, each has its own. */
  hasDirections: boolean;
}

export function JobTiles({ job, hasDirections }: JobTilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directions = useDirections(job);
  const jobId = job.id;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Tile
          label={t('jobs.detail.attemptHistory')}
          icon="history"
          onPress={() => navigation.navigate('AttemptHistory', { jobId })}
        />
        <Tile
          label={t('jobs.detail.photoHistory')}
          icon="photos"
          onPress={() => navigation.navigate('PhotoHistory', { jobId })}
        />
        {hasDirections && (
          <Tile
            label={t('jobs.detail.directions')}
            icon="directions"
            onPress={directions.open}
          />
        )}
      </View>
      {directions.failure}
    </>
  );
}
