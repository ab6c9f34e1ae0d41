import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { MissingJob } from '@/components/jobs/MissingJob';
import { MailingList } from '@/components/mailings/MailingList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/hooks/useToday';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { mailingDueOf } from '@/lib/jobs/jobText';

function Mailings({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: jobId, mailingDueDate } = job;
  const today = useToday(job.zoneOffsets);
  const due = mailingDueDate && mailingDueOf(mailingDueDate, today);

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
      <MailingList job={job} />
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
