import type { ComponentType } from 'react';

import { View } from 'react-native';

import { useNavigation, useNavigationState } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { type Attempt, applyAmendments } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { AmendActions } from '@/components/amendments/AmendActions';
import { Amendments } from '@/components/history/Amendments';
import { AttemptLines } from '@/components/history/AttemptLines';
import { RecordHeading } from '@/components/history/RecordHeading';
import {
  MissingRecord,
  UncheckedCopy,
} from '@/components/history/RecordNotice';
import { RecordPhotos } from '@/components/history/RecordPhotos';
import { SyncStateTag } from '@/components/sync/SyncStateTag';
import { UnsentControls } from '@/components/sync/UnsentControls';
import { Button } from '@/components/ui/Button';
import { Metrics } from '@/components/ui/Metrics';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { attemptSections } from '@/lib/history/attemptSections';
import {
  type AttemptView,
  attemptHeading,
  toAttemptView,
} from '@/lib/history/attemptView';
import { shownStateOf } from '@/lib/history/shownState';
import { useAttemptRecord } from '@/lib/hooks/useAttemptRecord';
import { useIsCoordinator } from '@/lib/hooks/useIsCoordinator';

interface OfficeParts {
  /** Stands under the attempt's position. */
  PinOffer?: ComponentType<{ original: Attempt }>;
}

interface RecordProps extends ReturnType<typeof useAttemptRecord>, OfficeParts {
  /** As amended. */
  attempt: AttemptView;
}

function AttemptRecord({
  attempt,
  original,
  local,
  status,
  reload,
  PinOffer,
}: RecordProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place, exceptions, answers, trail } = attemptSections(attempt);
  return (
    <>
      <View className="gap-3">
        <RecordHeading
          attempt={attempt}
          tag={<SyncStateTag state={local ? shownStateOf(local) : 'synced'} />}
        />
        {local && local.syncState !== 'synced' && (
          <UnsentControls
            attempt={local}
            onDeleted={navigation.goBack}
          />
        )}
        {original && status !== 'refused' && (
          <AmendActions
            original={original}
            onReload={reload}
          />
        )}
        <UncheckedCopy
          status={status}
          onRetry={reload}
        />
      </View>
      <Metrics items={place} />
      {PinOffer && original && <PinOffer original={original} />}
      <AttemptLines lines={exceptions} />
      <AttemptLines lines={answers} />
      {original && <Amendments original={original} />}
      {attempt.photoIds.length > 0 && (
        <Section title={t('history.record.photos')}>
          <RecordPhotos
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
  PinOffer,
}: ScreenProps<'AttemptRecord'> & OfficeParts) {
  const { t } = useTranslation();
  const record = useAttemptRecord(params);
  const { original, local, status, reload } = record;
  const recorded = original ?? (local && toAttemptView(local));
  const attempt = recorded && applyAmendments<AttemptView>(recorded);
  const listed: AttemptView | undefined =
    'attempt' in params ? params.attempt : undefined;
  // A record that was opened from a job's page has its Back button for that.
  const isAboveItsJob = useNavigationState(({ routes }) =>
    routes.some(
      ({ name, params: it }) =>
        name === 'JobDetail' &&
        it &&
        'jobId' in it &&
        it.jobId === attempt?.jobId
    )
  );
  const leadsToJob = useIsCoordinator() && !isAboveItsJob;

  return (
    <Screen
      title={t('history.record.title')}
      subtitle={(attempt && attemptHeading(attempt, listed)) || undefined}
      action={
        attempt && leadsToJob ? (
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
          PinOffer={PinOffer}
          {...record}
        />
      ) : (
        <MissingRecord
          status={status}
          onRetry={reload}
        />
      )}
    </Screen>
  );
}
