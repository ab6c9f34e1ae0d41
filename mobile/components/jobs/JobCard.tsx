import { type ReactNode, memo } from 'react';

import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useAttemptCount } from '@/lib/hooks/useAttemptCount';
import { useAwaitedProofs } from '@/lib/hooks/useAwaitedProofs';
import { useJobStanding } from '@/lib/hooks/useJobStanding';
import { useRules } from '@/lib/hooks/useJobs';
import { useHasDraft, useUnsentCount } from '@/lib/hooks/useOutbox';
import { REASON_VARIANTS } from '@/lib/jobs/awaitedProofs';
import { headlineOf, placesOf } from '@/lib/jobs/jobPlaces';
import {
  DUE_TONES,
  caseNumberText,
  dueText,
  mailingDueOf,
  urgencyOf,
} from '@/lib/jobs/jobText';
import type { PhoneJob } from '@/lib/session/jobList';
import { diligenceText } from '@/lib/utils/diligenceText';

import { StatusTag } from './StatusTag';

interface JobCardProps {
  job: PhoneJob;
  onOpen: (jobId: string) => void;
}

/** Job Detail has the whole of a long one. */
function HazardLine({ hazard }: { hazard: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1.5">
      <Icon
        name="warning"
        color="danger"
        size={20}
      />
      <Text
        variant="tag"
        tone="danger"
        numberOfLines={2}
        className="flex-1"
      >
        {`${t('jobs.label.hazard')}: ${hazard.trim().replace(/\s*\n\s*/g, ' · ')}`}
      </Text>
    </View>
  );
}

interface JobCardContentProps {
  job: PhoneJob;
  /** More lines, above the tags. */
  children?: ReactNode;
}

export function JobCardContent({ job, children }: JobCardContentProps) {
  const { t } = useTranslation();
  const today = useToday(job.zoneOffsets);
  const unsentCount = useUnsentCount(job.id);
  const attemptCount = useAttemptCount(job);
  const hasDraft = useHasDraft(job.id);
  const [proof] = useAwaitedProofs(job.id);
  const standing = useJobStanding(job, useRules());
  const { hazard, mailingDueDate } = standing;
  const headline = headlineOf(placesOf(job, standing.doorAddresses));
  const diligence = job.status === 'open' && standing.diligence[0];
  const mailing = mailingDueDate && mailingDueOf(mailingDueDate, today);
  return (
    <>
      <View className="gap-1">
        <Text
          variant="heading"
          tone="strong"
        >
          {job.recipientName}
        </Text>
        <Text tone={headline.isRuledOut ? 'danger' : 'ink'}>
          {headline.text}
        </Text>
        {headline.more !== '' && (
          <Text
            variant="label"
            tone="muted"
          >
            {headline.more}
          </Text>
        )}
        {hazard !== '' && <HazardLine hazard={hazard} />}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text
            variant="caption"
            tone="muted"
            className="shrink"
          >
            {caseNumberText(job.caseNumber)}
          </Text>
          <Text
            variant="tag"
            tone={DUE_TONES[urgencyOf(job, today)]}
            className="shrink"
          >
            {dueText(job, today)}
          </Text>
        </View>
        {diligence && (
          <Text
            variant="label"
            tone={diligence.isMet ? 'success' : 'ink'}
          >
            {diligenceText(diligence)}
          </Text>
        )}
        {children}
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <StatusTag status={job.status} />
        {job.isRush && (
          <Tag
            label={t('jobs.label.isRush')}
            variant="danger"
          />
        )}
        {job.assignedUserId === null && (
          <Tag
            label={t('jobs.unassigned')}
            variant="warning"
          />
        )}
        {mailing && (
          <Tag
            label={mailing.text}
            variant={mailing.variant}
          />
        )}
        {proof && (
          <Tag
            label={t(`awaitedProofs.mark.${proof.reason}`)}
            variant={REASON_VARIANTS[proof.reason]}
          />
        )}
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
    </>
  );
}

export const JobCard = memo(function JobCard({ job, onOpen }: JobCardProps) {
  return (
    <Card onPress={() => onOpen(job.id)}>
      <JobCardContent job={job} />
    </Card>
  );
});
