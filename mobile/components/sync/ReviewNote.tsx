import { View } from 'react-native';

import { useMutation } from '@tanstack/react-query';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { useOwnsOutbox } from '@/lib/hooks/useOwnsOutbox';

import { FailureBanner } from './Failure';

/** Tells a server that their attempt reached the office, but not its job. */
export function ReviewNote({ attemptId }: { attemptId: string }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const ownsOutbox = useOwnsOutbox();
  const dismissal = useMutation({
    mutationFn: () => outbox.dismiss(attemptId),
  });
  return (
    <View className="gap-3">
      <Text
        variant="caption"
        tone="muted"
      >
        {t('sync.review.received')}
      </Text>
      <FailureBanner error={dismissal.error} />
      {ownsOutbox && (
        <View className="flex-row">
          <Button
            label={t('sync.review.dismiss')}
            variant="secondary"
            size="small"
            onPress={() => dismissal.mutate()}
          />
        </View>
      )}
    </View>
  );
}
