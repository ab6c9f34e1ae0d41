import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { FetchNotice } from '@/components/history/FetchNotice';
import { MissingJob } from '@/components/jobs/MissingJob';
import { MailingCard } from '@/components/mailings/MailingCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useToday';
import { useApi } from '@/lib/hooks/useApi';
import { useJobChanged } from '@/lib/hooks/useJobChanged';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useMailings } from '@/lib/hooks/useJobRecords';
import { useServiceToMail } from '@/lib/hooks/useServiceToMail';
import { mailingDueOf } from '@/lib/jobs/jobText';

function Mailings({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const api = useApi();
  const jobChanged = useJobChanged();
  const { id: jobId, mailingDueDate } = job;
  const { items = [], status, reload } = useMailings(jobId);
  const today = useToday(job.zoneOffsets);
  const due = mailingDueDate && mailingDueOf(mailingDueDate, today);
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
    <Screen
      title={t('mailings.title')}
      subtitle={job.recipientName}
      footer={
        job.status === 'served' && (
          <Button
            label={t('mailings.record')}
            variant={due ? 'primary' : 'outline'}
            onPress={() => navigation.navigate('RecordMailing', { jobId })}
          />
        )
      }
    >
      {due && (
        <Banner
          variant={due.variant}
          title={due.text}
        />
      )}
      <FetchNotice
        subject={t('mailings.list', { returnObjects: true })}
        status={status}
        isEmpty={items.length === 0}
        onRetry={reload}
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
    </Screen>
  );
}

export default function MailingsScreen({ route }: ScreenProps<'Mailings'>) {
  const { jobId } = route.params;
  const { job, remote } = useJobDetail(jobId);
  return job ? (
    <Mailings job={job} />
  ) : (
    <MissingJob
      jobId={jobId}
      remote={remote}
    />
  );
}
