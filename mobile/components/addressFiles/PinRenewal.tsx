import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { FailureBanner, failureText } from '@/components/sync/Failure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { usePinRenewal } from '@/lib/hooks/office/usePinRenewal';
import { counted } from '@/lib/office/pinSourceText';

import { ProgressCard } from './ProgressCard';

/** Offers to look up again the open jobs' pins that are only a ZIP center. */
export function PinRenewal({ sourceIds }: { sourceIds: string }) {
  const { t } = useTranslation();
  const { preview, renewal, fraction } = usePinRenewal(sourceIds);

  if (renewal.isPending) {
    return (
      <ProgressCard
        title={t('addressFiles.renewal.running')}
        fraction={fraction}
      />
    );
  }
  if (!preview.data) {
    return preview.error ? (
      <Banner
        title={t('addressFiles.renewal.checkFailed')}
        detail={failureText(preview.error)}
        actionLabel={t('common.retry')}
        onPress={() => void preview.refetch()}
      />
    ) : (
      <View className="flex-row items-center gap-3">
        <Spinner isInline />
        <Text tone="muted">{t('addressFiles.renewal.checking')}</Text>
      </View>
    );
  }

  const { checked, improved } = preview.data;
  return (
    <>
      {renewal.data && (
        <Banner
          variant="plain"
          icon="tick"
          title={t('addressFiles.renewal.done', counted(renewal.data.improved))}
        />
      )}
      {checked > 0 && (
        <Card>
          <View className="flex-row flex-wrap items-center gap-3">
            <View className="min-w-56 flex-1 gap-1">
              <Text variant="strong">
                {improved > 0
                  ? t('addressFiles.renewal.offer', counted(improved))
                  : t('addressFiles.renewal.left', counted(checked))}
              </Text>
              <Text
                variant="caption"
                tone="muted"
              >
                {improved > 0
                  ? t('addressFiles.renewal.offerDetail', counted(checked))
                  : t('addressFiles.renewal.leftDetail')}
              </Text>
            </View>
            {improved > 0 && (
              <Button
                label={t('addressFiles.renewal.action', counted(improved))}
                size="small"
                onPress={() => renewal.mutate()}
              />
            )}
          </View>
          {improved > 0 && (
            <FailureBanner
              error={renewal.error}
              title={t('addressFiles.renewal.failed')}
            />
          )}
        </Card>
      )}
    </>
  );
}
