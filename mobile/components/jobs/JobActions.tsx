import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function NewAttemptButton({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isServed = job.status === 'served';

  return (
    <View className="gap-2">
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
