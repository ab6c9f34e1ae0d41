import { memo } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useAttemptCount } from '@/lib/hooks/useAttemptCount';
import { useHasDraft, useUnsentCount } from '@/lib/hooks/useOutbox';
import { DUE_TONES, dueText, urgencyOf } from '@/lib/jobs/jobText';
import type { PhoneJob } from '@/lib/session/jobList';
import { addressText } from '@/lib/utils/addressText';

import { StatusTag } from './StatusTag';

interface JobCardProps {
  job: PhoneJob;
  onOpen: (jobId: string) => void;
}

export const JobCard = memo(function JobCard({ job, onOpen }: JobCardProps) {
  const { t } = useTranslation();
  const today = useToday(job.zoneOffsets);
  const unsentCount = useUnsentCount(job.id);
  const attemptCount = useAttemptCount(job);
  const hasDraft = useHasDraft(job.id);
  return (
    <Card onPress={() => onOpen(job.id)}>
      <View className="gap-1">
        <Text
          variant="heading"
          tone="strong"
        >
          {job.recipientName}
        </Text>
        <Text>{addressText(job)}</Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text
            variant="caption"
            tone="muted"
            className="shrink"
          >
            {job.caseNumber}
          </Text>
          <Text
            variant="tag"
            tone={DUE_TONES[urgencyOf(job, today)]}
            className="shrink"
          >
            {dueText(job, today)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <StatusTag status={job.status} />
        {unsentCount > 0 && (
          <Tag
            label={t('jobs.unsent', { count: unsentCount })}
            variant="warning"
          />
        )}
        {hasDraft && <Tag label={t('jobs.draft')} />}
        {job.isNoLongerAssigned && <Tag label={t('jobs.departed')} />}
        <Text
          variant="caption"
          tone="muted"
          className="ml-auto"
        >
          {t('jobs.attempts', { count: attemptCount })}
        </Text>
      </View>
    </Card>
  );
});
