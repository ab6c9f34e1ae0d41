import { type RefObject, useEffect, useRef } from 'react';

import { type ScrollView, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { LocalAttemptCard } from '@/components/sync/LocalAttemptCard';
import { Banner } from '@/components/ui/Banner';
import { useCurrentAttempts } from '@/lib/hooks/useCurrentAttempts';
import { useOutboxValue } from '@/lib/hooks/useOutbox';
import { recordedTime } from '@/lib/utils/timeText';

const MAX_SYNCED = 2;

interface LocalAttemptsProps {
  job: Job;
  scroll: RefObject<ScrollView | null>;
}

/** A job's draft and the attempts saved on this device, newest first. */
export function LocalAttempts({ job, scroll }: LocalAttemptsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: jobId, zoneOffsets } = job;
  const draftStart = useOutboxValue(
    ({ drafts }) => drafts.find((draft) => draft.jobId === jobId)?.createdAt
  );
  // On return from the form, scroll up to show its draft or saved attempt.
  const hadDraft = useRef(false);
  useEffect(() => {
    if (draftStart) hadDraft.current = true;
    return navigation.addListener('focus', () => {
      if (hadDraft.current) scroll.current?.scrollTo({ y: 0, animated: false });
      hadDraft.current = Boolean(draftStart);
    });
  }, [draftStart, navigation, scroll]);

  // Older synced attempts are for Attempt History.
  const attempts = [...useCurrentAttempts(job)]
    .reverse()
    .filter(({ syncState }, at) => syncState !== 'synced' || at < MAX_SYNCED);
  if (!draftStart && attempts.length === 0) return null;

  return (
    <View className="gap-3">
      {draftStart && (
        <Banner
          title={t('jobs.detail.draftWaiting')}
          detail={t('jobs.detail.draftStarted', {
            time: recordedTime(draftStart, 'shortDatetime', zoneOffsets),
          })}
          onPress={() => navigation.navigate('NewAttempt', { jobId })}
        />
      )}
      {attempts.map((attempt) => (
        <LocalAttemptCard
          key={attempt.id}
          attempt={attempt}
          jobZone={zoneOffsets}
        />
      ))}
    </View>
  );
}
