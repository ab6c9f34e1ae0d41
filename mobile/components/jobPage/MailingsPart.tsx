import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job } from '@psf/core';

import { MailingList } from '@/components/mailings/MailingList';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';

import { PartNotice } from './PartNotice';

/** Draws nothing until the job has had a service. */
export function MailingsPart({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isServed = job.status === 'served';
  if (!isServed && !job.isServiceSetAside) return null;
  return (
    <Section title={t('mailings.title')}>
      <MailingList
        job={job}
        Shape={PartNotice}
      />
      {/* One that is due is the page's main action. */}
      {isServed && !job.mailingDueDate && (
        <Button
          label={t('mailings.record')}
          icon="mail"
          variant="outline"
          size="small"
          className="self-start"
          onPress={() =>
            navigation.navigate('RecordMailing', { jobId: job.id })
          }
        />
      )}
    </Section>
  );
}
