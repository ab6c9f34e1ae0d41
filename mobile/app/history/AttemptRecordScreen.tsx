import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { type Draft, offsetsOfRecord } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { AttemptLines } from '@/components/history/AttemptLines';
import { FlagTags } from '@/components/history/FlagTags';
import { PhotoGallery } from '@/components/history/PhotoGallery';
import { StoredPhotos } from '@/components/history/StoredPhotos';
import { SyncStateTag } from '@/components/sync/SyncStateTag';
import { UnsentControls } from '@/components/sync/UnsentControls';
import { Button } from '@/components/ui/Button';
import { Metrics } from '@/components/ui/Metrics';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { outcomeText } from '@/lib/attempts/wording';
import { attemptSections } from '@/lib/history/attemptSections';
import {
  type AttemptView,
  attemptHeading,
  attemptTimeText,
  toAttemptView,
} from '@/lib/history/attemptView';
import { isInReview, shownStateOf } from '@/lib/history/shownState';
import { useLocalPhotos } from '@/lib/hooks/useLocalPhotos';
import { useOutboxValue } from '@/lib/hooks/useOutbox';
import { useReceipts } from '@/lib/hooks/useReceipts';
import type { LocalAttempt } from '@/lib/outbox/types';

function LocalPhotos({ form }: { form: Draft }) {
  return (
    <PhotoGallery
      photos={useLocalPhotos(form.photos)}
      zone={offsetsOfRecord(form)}
      isDated
    />
  );
}

interface RecordProps {
  attempt: AttemptView;
  /** Set if it was saved on this device. */
  local?: LocalAttempt;
}

function Photos({ attempt, local }: RecordProps) {
  const { t } = useTranslation();
  const unsent = local?.syncState === 'synced' ? undefined : local;
  if (unsent?.isResend || (local && isInReview(local))) {
    return <Text tone="muted">{t('history.record.photosSent')}</Text>;
  }
  return unsent?.content ? (
    <LocalPhotos form={unsent.content.form} />
  ) : (
    <StoredPhotos
      jobId={attempt.jobId}
      attempt={attempt}
    />
  );
}

function AttemptRecord({ attempt, local }: RecordProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place, exceptions, answers, trail } = attemptSections(attempt);
  return (
    <>
      <View className="gap-2">
        <Text
          variant="title"
          tone="strong"
        >
          {outcomeText(attempt)}
        </Text>
        <Text variant="large">{attemptTimeText(attempt)}</Text>
        <View className="flex-row flex-wrap gap-1">
          <SyncStateTag state={local ? shownStateOf(local) : 'synced'} />
          <FlagTags {...attempt} />
        </View>
        {local && local.syncState !== 'synced' ? (
          <UnsentControls
            attempt={local}
            onDeleted={navigation.goBack}
          />
        ) : (
          <Text
            variant="caption"
            tone="muted"
          >
            {t('history.record.readOnly')}
          </Text>
        )}
      </View>
      <Metrics items={place} />
      <AttemptLines lines={exceptions} />
      <AttemptLines lines={answers} />
      {attempt.photoIds.length > 0 && (
        <Section title={t('history.record.photos')}>
          <Photos
            attempt={attempt}
            local={local}
          />
        </Section>
      )}
      <Section title={t('history.record.trail')}>
        <AttemptLines lines={trail} />
      </Section>
    </>
  );
}

export default function AttemptRecordScreen({
  route: { params },
  navigation,
}: ScreenProps<'AttemptRecord'>) {
  const { t } = useTranslation();
  const local = useOutboxValue(({ attempts }) =>
    attempts.find(({ id }) => 'attemptId' in params && id === params.attemptId)
  );
  const [receipt] = useReceipts(local ? [local] : []);
  const attempt: AttemptView | null | undefined =
    'attempt' in params
      ? params.attempt
      : (receipt ?? (local && toAttemptView(local)));
  // Only Incoming adds the job's case number. Other records open from their job.
  const isFromIncoming = attempt?.caseNumber !== undefined;

  return (
    <Screen
      title={t('history.record.title')}
      subtitle={(attempt && attemptHeading(attempt)) || undefined}
      action={
        isFromIncoming ? (
          <Button
            label={t('jobs.detail.title')}
            spokenLabel={t('history.record.openJob')}
            variant="secondary"
            size="small"
            onPress={() =>
              navigation.navigate('JobDetail', { jobId: attempt.jobId })
            }
          />
        ) : null
      }
    >
      {attempt ? (
        <AttemptRecord
          attempt={attempt}
          local={local}
        />
      ) : (
        <Notice
          message={t('history.record.gone')}
          detail={t('history.record.goneDetail')}
        />
      )}
    </Screen>
  );
}
