import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { failureText } from '@/components/sync/Failure';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { type SelectedJob, refusalsIn } from '@/lib/desk/selection';

const MAX_NAMES = 10;

function Refusers({ reason, jobs }: { reason: string; jobs: SelectedJob[] }) {
  const { t } = useTranslation();
  const names = jobs.flatMap(({ name }) => name ?? []).slice(0, MAX_NAMES);
  const count = jobs.length - names.length;
  const rest = t(`desk.bulk.refused.${names.length ? 'more' : 'jobs'}`, {
    count,
  });
  return (
    <View className="gap-1 rounded-sm bg-soft p-3">
      <Text variant="tag">{reason}</Text>
      <Text
        variant="caption"
        tone="strong"
      >
        {(count > 0 ? [...names, rest] : names).join('\n')}
      </Text>
    </View>
  );
}

interface RefusedDialogProps {
  error: unknown;
  sent: readonly SelectedJob[];
  onGoOn: (others: SelectedJob[]) => void;
  onClose: () => void;
}

/** Names the jobs that stopped a bulk change, and offers it for the others. */
export function RefusedDialog({
  error,
  sent,
  onGoOn,
  onClose,
}: RefusedDialogProps) {
  const { t } = useTranslation();
  const { byReason, others } = refusalsIn(error, sent);
  const refusers = byReason.flatMap(([, jobs]) => jobs);
  const goOn = {
    label: t('desk.bulk.refused.goOn', { count: others.length }),
    onPress: () => onGoOn(others),
  };
  return (
    <Dialog
      title={t('jobStatus.refused')}
      message={
        // The backend names those that this list has not loaded.
        refusers.every(({ name }) => name)
          ? t('desk.bulk.refused.count', { count: refusers.length })
          : failureText(error)
      }
      onDismiss={onClose}
      actions={[
        { label: t('common.close'), onPress: onClose },
        ...(others.length > 0 ? [goOn] : []),
      ]}
    >
      {byReason.map(([reason, jobs]) => (
        <Refusers
          key={reason}
          reason={reason}
          jobs={jobs}
        />
      ))}
    </Dialog>
  );
}
