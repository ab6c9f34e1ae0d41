import { View } from 'react-native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import {
  FetchNotice,
  type FetchNoticeProps,
} from '@/components/history/FetchNotice';
import { useApi } from '@/lib/hooks/useApi';
import { useJobChanged } from '@/lib/hooks/useJobChanged';
import { useMailings } from '@/lib/hooks/useJobRecords';
import { useServiceToMail } from '@/lib/hooks/useServiceToMail';

import { MailingCard } from './MailingCard';

interface MailingListProps extends Pick<FetchNoticeProps, 'Shape'> {
  job: Job;
}

/** A job's mailings, newest first. */
export function MailingList({ job, Shape }: MailingListProps) {
  const { t } = useTranslation();
  const api = useApi();
  const jobChanged = useJobChanged();
  const { id: jobId, mailingDueDate } = job;
  const { items = [], status, reload } = useMailings(jobId);
  // Only a mailing that leaves the job waiting needs the service to explain it.
  const service = useServiceToMail(
    job,
    mailingDueDate !== null && items.some(({ voiding }) => !voiding)
  );

  // Also after a failure, since it may be only the reply that was lost.
  const voidMailing = (id: string, reason: string) =>
    api.voidMailing(jobId, id, reason).finally(() => {
      reload();
      void jobChanged(jobId);
    });

  return (
    <>
      <FetchNotice
        subject={t('mailings.list', { returnObjects: true })}
        status={status}
        isEmpty={items.length === 0}
        onRetry={reload}
        Shape={Shape}
      />
      <View className="gap-3">
        {[...items].reverse().map((mailing) => (
          <MailingCard
            key={mailing.id}
            mailing={mailing}
            job={job}
            service={service}
            onVoid={(reason) => voidMailing(mailing.id, reason)}
          />
        ))}
      </View>
    </>
  );
}
