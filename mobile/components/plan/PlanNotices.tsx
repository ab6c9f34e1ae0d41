import { useTranslation } from 'react-i18next';

import { addressText } from '@psf/core';

import { Banner } from '@/components/ui/Banner';
import type { Planner } from '@/lib/hooks/plan/usePlan';
import { acceptNews, putRushFirst } from '@/lib/plan/planChanges';
import { type PlanView, hasRush } from '@/lib/plan/stops';

interface NoticeProps {
  planner: Planner;
  view: PlanView;
}

/** What the office has changed. It stays, also over a restart, until OK. */
function NewsBanner({ planner, view }: NoticeProps) {
  const { t } = useTranslation();
  const { departures, moved } = view;
  const count = departures.length + moved.length;
  if (count === 0) return null;
  const lines = [
    ...departures.map(({ label, reason }) =>
      t(`plan.news.${reason}`, { label })
    ),
    ...moved.map(({ known, door }) =>
      t('plan.news.newAddress', {
        name: known.job.recipientName,
        address: addressText(door.address),
      })
    ),
  ];
  const kind = moved.length === 0 ? 'left' : 'moved';
  const isMixed = departures.length > 0 && moved.length > 0;
  return (
    <Banner
      variant="danger"
      title={isMixed ? t('plan.news.both') : t(`plan.news.${kind}`, { count })}
      detail={lines.join('\n')}
      actionLabel={t('plan.news.accept')}
      onPress={() => planner.change(acceptNews)}
    />
  );
}

/** The shortest order knows nothing of rush, so this says when one waits. */
function RushBanner({ planner, view }: NoticeProps) {
  const { t } = useTranslation();
  const { ahead, done } = view;
  const count = ahead.filter(hasRush).length;
  const last = ahead.findLastIndex(hasRush);
  if (last < count) return null;
  return (
    <Banner
      icon="history"
      title={t('plan.rush.late', { count, number: done.length + last + 1 })}
      actionLabel={t('plan.rush.putFirst')}
      onPress={() => planner.change(putRushFirst)}
    />
  );
}

export function PlanNotices({ planner, view }: NoticeProps) {
  const { t } = useTranslation();
  const { start, hasWriteFailed, workload } = planner;
  const isAtStart = workload.attempts.every(({ id }) =>
    start?.attemptIds.includes(id)
  );
  return (
    <>
      {hasWriteFailed && (
        <Banner
          variant="danger"
          title={t('plan.notStored')}
          detail={t('plan.notStoredDetail')}
        />
      )}
      <NewsBanner {...{ planner, view }} />
      {start?.problem && isAtStart && (
        <Banner
          variant="plain"
          title={t(`plan.noPosition.${start.problem}`)}
          detail={t('plan.noPosition.detail')}
        />
      )}
      <RushBanner {...{ planner, view }} />
    </>
  );
}
