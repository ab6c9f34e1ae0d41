// A list mounts many of these, so they take `t` without the cost of its hook.
import { type ReactNode, memo } from 'react';

import { View } from 'react-native';

import { t } from 'i18next';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { type Fill, Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { useAttemptCount } from '@/lib/hooks/useAttemptCount';
import { useAwaitedProofs } from '@/lib/hooks/useAwaitedProofs';
import { useJobStanding } from '@/lib/hooks/useJobStanding';
import { useRules } from '@/lib/hooks/useJobs';
import { useHasDraft, useUnsentCount } from '@/lib/hooks/useOutbox';
import { REASON_VARIANTS } from '@/lib/jobs/awaitedProofs';
import { type Headline, headlineOf, placesOf } from '@/lib/jobs/jobPlaces';
import {
  DUE_TONES,
  caseNumberText,
  dueText,
  mailingDueOf,
  urgencyOf,
} from '@/lib/jobs/jobText';
import type { PhoneJob } from '@/lib/session/jobList';
import { shortDiligenceText } from '@/lib/utils/diligenceText';

import { StatusTag } from './StatusTag';

interface JobCardProps {
  job: PhoneJob;
  onOpen: (jobId: string) => void;
}

/** Job Detail has the whole of a long one. */
function HazardLine({ hazard }: { hazard: string }) {
  return (
    <View className="flex-row gap-1">
      <Icon
        name="warning"
        color="danger"
        size={18}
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

/** The street and its unit are never cut. The town gets what room is left. */
function AddressLine({ street, town, more, isRuledOut }: Headline) {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Text
        variant="label"
        tone={isRuledOut ? 'danger' : 'ink'}
        className="shrink"
      >
        {`${street},`}
      </Text>
      <Text
        variant="caption"
        tone={isRuledOut ? 'danger' : 'ink'}
        numberOfLines={1}
        className="shrink grow basis-[5rem]"
      >
        {town}
      </Text>
      {more !== '' && (
        <Text
          variant="caption"
          tone="muted"
          className="shrink"
        >
          {more}
        </Text>
      )}
    </View>
  );
}

interface CardTag {
  text: string;
  variant?: Fill;
}

interface JobCardContentProps {
  job: PhoneJob;
  /** More lines, above the tags. */
  children?: ReactNode;
}

/** Most jobs take four lines, so that five are in view on a phone. */
export function JobCardContent({ job, children }: JobCardContentProps) {
  const today = useToday(job.zoneOffsets);
  const unsentCount = useUnsentCount(job.id);
  const attemptCount = useAttemptCount(job);
  const hasDraft = useHasDraft(job.id);
  const [proof] = useAwaitedProofs(job.id);
  const standing = useJobStanding(job, useRules());
  const { hazard, mailingDueDate } = standing;
  const headline = headlineOf(placesOf(job, standing.doorAddresses));
  const diligence = job.status === 'open' && standing.diligence[0];
  const mailing =
    mailingDueDate !== null && mailingDueOf(mailingDueDate, today);
  const tags: (CardTag | false | undefined)[] = [
    job.isRush && { text: t('jobs.label.isRush'), variant: 'danger' },
    job.assignedUserId === null && {
      text: t('jobs.unassigned'),
      variant: 'warning',
    },
    mailing,
    proof && {
      text: t(`awaitedProofs.mark.${proof.reason}`),
      variant: REASON_VARIANTS[proof.reason],
    },
    unsentCount > 0 && {
      text: t('jobs.unsent', { count: unsentCount }),
      variant: 'warning',
    },
    hasDraft && { text: t('jobs.draft') },
    job.isNoLongerAssigned && { text: t('jobs.departed') },
  ];
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text
          variant="strong"
          tone="strong"
          className="shrink"
        >
          {job.recipientName}
        </Text>
        <Text
          variant="tag"
          tone={DUE_TONES[urgencyOf(job, today)]}
          className="shrink"
        >
          {dueText(job, today)}
        </Text>
      </View>
      <AddressLine {...headline} />
      {hazard !== '' && <HazardLine hazard={hazard} />}
      {diligence && (
        <Text
          variant={diligence.isMet ? 'label' : 'caption'}
          tone={diligence.isMet ? 'success' : 'muted'}
        >
          {shortDiligenceText(diligence)}
        </Text>
      )}
      {children}
      <View className="mt-0.5 flex-row flex-wrap gap-x-1.5 gap-y-0.5">
        <StatusTag
          isSlim
          status={job.status}
        />
        {tags.map(
          (tag) =>
            tag && (
              <Tag
                key={tag.text}
                isSlim
                label={tag.text}
                variant={tag.variant}
              />
            )
        )}
        <Text
          variant="caption"
          tone="muted"
          className="shrink"
        >
          {caseNumberText(job.caseNumber)}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          className="ml-auto"
        >
          {t('jobs.attempts', { count: attemptCount })}
        </Text>
      </View>
    </View>
  );
}

/** A row of a ruled list. */
export const JobCard = memo(function JobCard({ job, onOpen }: JobCardProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(job.id)}
      className="border-b border-line pb-2 pt-1.5 active:opacity-70 web:hover:bg-soft"
    >
      <JobCardContent job={job} />
    </Pressable>
  );
});
