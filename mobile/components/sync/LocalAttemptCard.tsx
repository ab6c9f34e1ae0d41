import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import {
  type ZoneOffsets,
  applyAmendments,
  offsetsOfRecord,
  toZone,
  zoneOf,
} from '@psf/core';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import { isInReview, shownStateOf } from '@/lib/history/shownState';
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
  /** A service that the office has, on a job that is no longer served. */
  isOverruled?: boolean;
}

/** Once its snapshot is dropped, the job's zone names its time, if they agree. */
function zoneFor({ content, attemptedAt }: LocalAttempt, jobZone: ZoneOffsets) {
  if (content) return content.form.basis.zoneOffsets;
  const agrees = zoneOf(toZone(attemptedAt, jobZone)) === zoneOf(attemptedAt);
  return agrees ? jobZone : undefined;
}

export function LocalAttemptCard({
  attempt,
  showsJob,
  jobZone,
  isOverruled = false,
}: LocalAttemptCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, jobId, job, content, receipt, syncState } = attempt;
  const amended = receipt && applyAmendments(receipt);
  const shown = amended ?? content?.body ?? attempt;
  const zone = amended?.lastMove
    ? offsetsOfRecord(amended)
    : zoneFor(attempt, jobZone);
  const time = recordedTime(shown.attemptedAt, 'shortDatetime', zone);
  const caseNumber = content?.form.basis.caseNumber ?? job?.caseNumber;
  const isAmendable = syncState === 'synced' && !isInReview(attempt);
  const marks: string[] = [
    amended?.isVoid && t('amendments.mark.void'),
    amended?.isCorrected && t('amendments.mark.corrected'),
    amended?.lastMove && t('amendments.mark.moved'),
  ].flatMap((mark) => mark || []);
  if (isOverruled && marks.length === 0)
    marks.push(t('sync.attempt.overruled'));
  const lines = [
    showsJob && caseNumber,
    time,
    isAmendable && !amended?.isVoid && t('amendments.cardHint'),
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
            <Text
              variant="strong"
              isStruckOut={amended?.isVoid}
            >
              {outcomeText(shown)}
            </Text>
            {showsJob && (
              <Text tone="strong">{content?.form.basis.recipientName}</Text>
            )}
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
          {marks.length > 0 && (
            <View className="w-full flex-row flex-wrap gap-1">
              {marks.map((mark) => (
                <Tag
                  key={mark}
                  label={mark}
                />
              ))}
            </View>
          )}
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
