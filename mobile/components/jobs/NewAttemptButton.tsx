import { useState } from 'react';

import { View } from 'react-native';

import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';

const DOUBLE_TAP_MS = 500;

/**
 * This button is where the form's Save was, so it ignores touches for a moment
 * after the form closes. A double tap on Save would otherwise open a blank form.
 */
export function NewAttemptButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isReady = useDelayedFlag(isFocused, DOUBLE_TAP_MS);
  const [wasCovered, setWasCovered] = useState(false);
  if (!isFocused && !wasCovered) setWasCovered(true);
  const isServed = job.status === 'served';

  return (
    <View
      className="gap-2"
      style={{ pointerEvents: wasCovered && !isReady ? 'none' : 'auto' }}
    >
      {isServed && (
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {t('jobs.detail.done')}
        </Text>
      )}
      <Button
        label={t('jobs.detail.newAttempt')}
        variant={isServed ? 'outline' : 'primary'}
        onPress={() => navigation.navigate('NewAttempt', { jobId: job.id })}
      />
    </View>
  );
}
