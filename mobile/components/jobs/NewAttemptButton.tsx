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
 * It lies under the form's Save, so for a moment after a return it takes no
 * touch: a double tap would open a blank form, as if the attempt were lost.
 */
export function NewAttemptButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSettled = useDelayedFlag(isFocused, DOUBLE_TAP_MS);
  const [wasCovered, setWasCovered] = useState(false);
  if (!isFocused && !wasCovered) setWasCovered(true);
  const isServed = job.status === 'served';

  return (
    <View
      className="gap-2"
      style={{ pointerEvents: wasCovered && !isSettled ? 'none' : 'auto' }}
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
