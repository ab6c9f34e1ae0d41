import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { Metrics } from '@/components/ui/Metrics';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useAttemptCount } from '@/lib/hooks/useAttemptCount';
import { DUE_TONES, dayText, urgencyOf } from '@/lib/jobs/jobText';
import { addressText } from '@/lib/utils/addressText';

import { StatusTag } from './StatusTag';

/** The card at the head of Job Detail, with its status as a ribbon. */
export function JobSummary({ job }: { job: Job }) {
  const { t } = useTranslation();
  const urgency = urgencyOf(job, useToday(job.zoneOffsets));
  const attemptCount = useAttemptCount(job);
  return (
    <View className="gap-3 rounded-lg border border-line px-4 pb-4">
      <StatusTag
        status={job.status}
        isRibbon
      />
      <View className="gap-1">
        <Text
          selectable
          variant="title"
          tone="strong"
        >
          {job.recipientName}
        </Text>
        <Text
          selectable
          variant="large"
        >
          {addressText(job)}
        </Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {job.county}
        </Text>
      </View>
      <Metrics
        items={[
          {
            label: t(`jobs.detail.due.${urgency}`),
            value: dayText(job.dueDate),
            tone: DUE_TONES[urgency],
          },
          { label: t('jobs.detail.attemptCount'), value: `${attemptCount}` },
        ]}
      />
    </View>
  );
}
