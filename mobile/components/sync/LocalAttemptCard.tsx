import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { t } from 'i18next';

import { type ZoneOffsets, sameAddress } from '@psf/core';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import { isInReview, shownStateOf } from '@/lib/history/shownState';
import { useJob } from '@/lib/hooks/useJobs';
import { zoneIfItAgrees } from '@/lib/jobs/jobText';
import type { LocalAttempt } from '@/lib/outbox/types';
import { recordedTime } from '@/lib/utils/timeText';

import { ReviewNote } from './ReviewNote';
import { SyncStateTag } from './SyncStateTag';
import { UnsentControls } from './UnsentControls';

interface LocalAttemptCardProps {
  attempt: LocalAttempt;
  /** For a list that spans jobs. */
  showsJob?: boolean;
  jobZone?: ZoneOffsets;
}

export function LocalAttemptCard({
  attempt,
  showsJob,
  jobZone,
}: LocalAttemptCardProps) {
  const navigation = useNavigation();
  const { id, jobId, content, syncState } = attempt;
  const job = useJob(jobId) ?? attempt.job;
  const basis = content?.form.basis;
  const zone = basis
    ? basis.zoneOffsets
    : zoneIfItAgrees(attempt.attemptedAt, jobZone);
  const time = recordedTime(attempt.attemptedAt, 'shortDatetime', zone);
  const caseNumber = basis?.caseNumber ?? job?.caseNumber;
  const isAmendable = syncState === 'synced' && !isInReview(attempt);
  const isAtOnlyAddress =
    basis && job?.otherAddresses.length === 0 && sameAddress(job, basis);
  const lines = [
    showsJob && caseNumber,
    !isAtOnlyAddress && basis?.addressLine,
    time,
    isAmendable && t('amendments.cardHint'),
  ];
  const open = () =>
    content || isAmendable
      ? navigation.navigate('AttemptRecord', { attemptId: id })
      : navigation.navigate('AttemptHistory', { jobId });

  return (
    <Card>
      <Pressable
        role="button"
        onPress={open}
        className="min-h-12 flex-row items-center gap-2 active:opacity-70"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-2">
          <View className="shrink grow basis-[9rem]">
            <Text variant="strong">
              {outcomeText(content?.body ?? attempt)}
            </Text>
            {showsJob && <Text tone="strong">{basis?.recipientName}</Text>}
            <Text
              variant="caption"
              tone="muted"
            >
              {lines.filter(Boolean).join('\n')}
            </Text>
          </View>
          <View aria-live="polite">
            <SyncStateTag state={shownStateOf(attempt)} />
          </View>
        </View>
        <Icon
          name="forward"
          color="muted"
          size={20}
        />
      </Pressable>
      {syncState !== 'synced' && <UnsentControls attempt={attempt} />}
      {isInReview(attempt) && <ReviewNote attemptId={id} />}
    </Card>
  );
}
