import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/lib/hooks/useSession';
import { useSyncProgress } from '@/lib/hooks/useSyncProgress';
import type { SyncStep } from '@/lib/sync/syncProgress';

const fractionOf = ({ status, count, total }: SyncStep) =>
  status === 'done' ? 1 : total ? count / total : 0;

function StepRow({ step }: { step: SyncStep }) {
  const { t } = useTranslation();
  const { name, status, count, total } = step;
  // A download has no count until it ends, and 0 would read as "none".
  const isCounted = status === 'done' || total !== null;
  return (
    <ListRow
      title={t(`sync.step.${name}`)}
      lines={[t(`sync.stepStatus.${status}`)]}
      trailing={
        <>
          {isCounted && (
            <Text variant="heading">
              {total ? t('sync.countOf', { done: count, total }) : count}
            </Text>
          )}
          <View className="w-6 items-center">
            {status === 'running' && <Spinner isInline />}
            {status === 'done' && (
              <Icon
                name="tick"
                color="success"
              />
            )}
            {status === 'failed' && (
              <Icon
                name="warning"
                color="danger"
              />
            )}
          </View>
        </>
      }
    />
  );
}

export default function SyncProgressScreen() {
  const { t } = useTranslation();
  const { leaveSyncRunning } = useSession();
  const { steps } = useSyncProgress();
  const finished = steps.reduce((sum, step) => sum + fractionOf(step), 0);

  return (
    <Screen
      isRoot
      footer={
        <Button
          label={t('sync.leave')}
          variant="outline"
          onPress={leaveSyncRunning}
        />
      }
    >
      <Text
        role="heading"
        variant="title"
        className="mt-4"
      >
        {t('sync.title')}
      </Text>
      <ProgressBar
        label={t('sync.title')}
        fraction={finished / Math.max(1, steps.length)}
      />
      <View aria-live="polite">
        {steps.map((step) => (
          <StepRow
            key={step.name}
            step={step}
          />
        ))}
      </View>
    </Screen>
  );
}
