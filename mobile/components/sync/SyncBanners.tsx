import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { isInReview } from '@/lib/history/shownState';
import { useHasRulesWaiting } from '@/lib/hooks/useJobs';
import { useLastSyncText } from '@/lib/hooks/useLastSyncText';
import { useOutboxValue, useUnsentCount } from '@/lib/hooks/useOutbox';
import { useIsHistoryTooLarge, useSettings } from '@/lib/hooks/useSettings';
import { useSyncStatus } from '@/lib/hooks/useSyncProgress';

/** Shown while the jobs on this device may be out of date. */
export function NotSyncedBanner() {
  const { t } = useTranslation();
  const { offlineMode } = useSettings();
  const { failure, isRunning, syncNow } = useSyncStatus();
  const lastSync = t('sync.lastSync', { time: useLastSyncText() });
  if (!offlineMode && !failure) return null;
  return (
    <Banner
      title={t(offlineMode ? 'sync.notSynced' : 'sync.failed')}
      detail={
        failure ? `${t(`sync.failure.${failure}`)} ${lastSync}` : lastSync
      }
      actionLabel={t(isRunning ? 'sync.title' : 'sync.sync')}
      onPress={() => void syncNow()}
    />
  );
}

export function RulesWaitingBanner() {
  const { t } = useTranslation();
  const { failure, isRunning, syncNow } = useSyncStatus();
  if (!useHasRulesWaiting()) return null;
  const detail = t('sync.rulesWaitingDetail');
  return (
    <Banner
      title={t('sync.rulesWaiting')}
      detail={failure ? `${t(`sync.failure.${failure}`)} ${detail}` : detail}
      actionLabel={t(isRunning ? 'sync.title' : 'sync.sync')}
      onPress={() => void syncNow()}
    />
  );
}

export function HistoryTooLargeBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsHistoryTooLarge()) return null;
  return (
    <Banner
      title={t('sync.historyTooLarge')}
      detail={t('sync.historyTooLargeDetail')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

export function UnsentBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnsentCount();
  const failed = useOutboxValue(
    ({ attempts }) => attempts.filter((it) => it.syncState === 'failed').length
  );
  const edited = useOutboxValue(
    ({ attempts }) => attempts.filter((it) => it.unfinishedEdit).length
  );
  if (count === 0) return null;
  const needs = [
    failed > 0 && t('sync.unsent.failedCount', { count: failed }),
    edited > 0 && t('sync.unsent.editCount', { count: edited }),
  ].filter(Boolean);
  return (
    <Banner
      variant={needs.length > 0 ? 'danger' : 'warning'}
      title={t('sync.unsent.count', { count })}
      detail={needs.join('\n') || undefined}
      onPress={() => navigation.navigate('Unsent')}
    />
  );
}

export function SentForReviewBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOutboxValue(
    ({ attempts }) => attempts.filter(isInReview).length
  );
  if (count === 0) return null;
  return (
    <Banner
      variant="plain"
      title={t('sync.review.count', { count })}
      onPress={() => navigation.navigate('Unsent')}
    />
  );
}

export function UnreadableBanner() {
  const { t } = useTranslation();
  const count = useOutboxValue(({ unreadableCount }) => unreadableCount);
  if (count === 0) return null;
  return (
    <Banner
      variant="danger"
      title={t('sync.unsent.unreadable', { count })}
      detail={t('sync.unsent.unreadableDetail')}
    />
  );
}
