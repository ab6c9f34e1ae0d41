import { useEffect, useEffectEvent } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { readLocationOnce } from '@/lib/services/location/readOnce';
import type { OneReading } from '@/lib/services/location/types';

interface LocationWaitProps {
  onRead: (reading: OneReading) => void;
}

/** A footer that reads the location for as long as it is rendered. */
export function LocationWait({ onRead }: LocationWaitProps) {
  const { t } = useTranslation();
  const report = useEffectEvent(onRead);
  useEffect(() => readLocationOnce((reading) => report(reading)), []);
  return (
    <>
      <View className="flex-row items-center justify-center gap-2">
        <Spinner isInline />
        <Text
          role="status"
          variant="label"
          className="shrink"
        >
          {t('plan.locating')}
        </Text>
      </View>
      <Button
        label={t('plan.withoutLocation')}
        variant="outline"
        onPress={() => onRead({ position: null, problem: 'noFix' })}
      />
    </>
  );
}
