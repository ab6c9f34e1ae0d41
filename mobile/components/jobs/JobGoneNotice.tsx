import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useUserStore } from '@/lib/hooks/useObservable';

/** Says why a job is not on this phone. */
export function JobGoneNotice({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const job = useUserStore().jobs.seenSinceLaunch.get(jobId);
  // A closed job also leaves by itself, after 30 days.
  return job?.status === 'open' ? (
    <Notice
      message={t('jobs.closure.departed')}
      detail={t('jobs.detail.takenAway', { name: job.recipientName })}
    />
  ) : (
    <Notice
      message={t('jobs.detail.gone')}
      detail={t('jobs.detail.goneDetail')}
    />
  );
}
