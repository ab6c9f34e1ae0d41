import { useState } from 'react';

import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { type Job, addressText } from '@psf/core';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Tile } from '@/components/ui/Tile';
import { type JobPlace, placesToTry } from '@/lib/jobs/jobPlaces';
import { addressKindText } from '@/lib/utils/addressText';

import { useDirections } from './useDirections';

interface JobTilesProps {
  job: Job;
  places: JobPlace[];
}

export function JobTiles({ job, places }: JobTilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directions = useDirections();
  const [isChoosing, setIsChoosing] = useState(false);
  const toTry = placesToTry(places);
  const only = toTry.length === 1 ? toTry[0] : undefined;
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
            only ? directions.open(only.address) : setIsChoosing(true)
          }
        />
      </View>
      {directions.failure}
      {isChoosing && (
        <Sheet
          title={t('jobs.detail.directions')}
          onClose={() => setIsChoosing(false)}
        >
          <View>
            {toTry.map(({ key, address, isRuledOut }) => (
              <ListRow
                key={key}
                title={addressText(address)}
                lines={[
                  isRuledOut
                    ? t('jobs.label.isRuledOut')
                    : addressKindText(address.addressKind ?? 'other'),
                ]}
                onPress={() => {
                  setIsChoosing(false);
                  directions.open(address);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
