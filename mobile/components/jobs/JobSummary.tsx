import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import type { LabeledValueProps } from '@/components/ui/LabeledValue';
import { Metrics } from '@/components/ui/Metrics';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useAttemptCount } from '@/lib/hooks/useAttemptCount';
import { type JobPlace, headlineOf } from '@/lib/jobs/jobPlaces';
import { DUE_TONES, dayText, urgencyOf } from '@/lib/jobs/jobText';

import { StatusTag } from './StatusTag';
import { ZoneNote } from './ZoneNote';

export function JobTags({ job }: { job: Job }) {
  const { t } = useTranslation();
  return (
    <>
      {job.isRush && (
        <Tag
          label={t('jobs.label.isRush')}
          variant="danger"
        />
      )}
      {job.recipientKind === 'business' && (
        <Tag label={t('jobs.recipientKind.business')} />
      )}
    </>
  );
}

/** Its due date and its number of attempts. */
export function useJobFigures(job: Job): LabeledValueProps[] {
  const { t } = useTranslation();
  const urgency = urgencyOf(job, useToday(job.zoneOffsets));
  const attemptCount = useAttemptCount(job);
  return [
    {
      label: t(`jobs.detail.due.${urgency}`),
      value: dayText(job.dueDate),
      tone: DUE_TONES[urgency],
    },
    { label: t('jobs.detail.attemptCount'), value: `${attemptCount}` },
  ];
}

/** By itself, since a saved attempt changes nothing else on the card. */
function JobFigures({ job }: { job: Job }) {
  return <Metrics items={useJobFigures(job)} />;
}

interface JobSummaryProps {
  job: Job;
  places: JobPlace[];
}

/** The card at the head of Job Detail, with its status as a ribbon. */
export function JobSummary({ job, places }: JobSummaryProps) {
  const headline = headlineOf(places);
  const caption = [headline.address.county, headline.more].filter(Boolean);
  return (
    <View className="gap-3 rounded-lg border border-line px-4 pb-4">
      <View className="flex-row flex-wrap items-start gap-1.5">
        <View className="mr-auto">
          <StatusTag
            status={job.status}
            isRibbon
          />
        </View>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <JobTags job={job} />
        </View>
      </View>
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
          tone={headline.isRuledOut ? 'danger' : 'ink'}
        >
          {headline.text}
        </Text>
        <Text
          variant="caption"
          tone="muted"
        >
          {caption.join(' · ')}
        </Text>
        {places.length === 1 && (
          <ZoneNote
            address={job}
            places={places}
          />
        )}
      </View>
      <JobFigures job={job} />
    </View>
  );
}
