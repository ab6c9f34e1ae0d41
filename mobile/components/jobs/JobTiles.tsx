import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import { Tile } from '@/components/ui/Tile';
import { destinationOf } from '@/lib/jobs/jobText';
import { openDirections } from '@/lib/services/linking/directions';

export function JobTiles({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hasNoMapApp, setHasNoMapApp] = useState(false);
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
        <Tile
          label={t('jobs.detail.directions')}
          icon="directions"
          onPress={() =>
            openDirections(destinationOf(job)).catch(() => setHasNoMapApp(true))
          }
        />
      </View>
      {hasNoMapApp && (
        <Banner
          variant="danger"
          title={t('jobs.detail.directionsFailed')}
        />
      )}
    </>
  );
}
