import { useState } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';

import type { Job, Mailing } from '@psf/core';

import type { ScreenProps } from '@/app/routes';
import { MissingJob } from '@/components/jobs/MissingJob';
import { MailingFields } from '@/components/mailings/MailingFields';
import { EditorLayout } from '@/components/office/EditorLayout';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { showConfirmation } from '@/components/ui/toast';
import { useUnsavedForm } from '@/lib/hooks/office/useUnsavedForms';
import { useJobDetail } from '@/lib/hooks/useJobDetail';
import { useMailingForm } from '@/lib/hooks/useMailingForm';
import { useServiceToMail } from '@/lib/hooks/useServiceToMail';
import { isBeforeService } from '@/lib/mailings/serviceToMail';

function MailingForm({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<ScreenProps<'RecordMailing'>['navigation']>();
  const service = useServiceToMail(job);
  const [saved, setSaved] = useState<Mailing>();
  const editor = useMailingForm(job, service, setSaved);
  const [wasDue] = useState(job.mailingDueDate !== null);
  // A colleague may have recorded it, or the service may have been voided.
  const isNoLongerDue =
    wasDue && !job.mailingDueDate && !editor.isSaving && !saved;

  function exit() {
    showConfirmation(t('mailings.recorded'));
    // The list of mailings says why the job still waits.
    if (job.mailingDueDate && isBeforeService(saved?.date ?? '', service)) {
      navigation.popTo('Mailings', { jobId: job.id });
    } else navigation.goBack();
  }

  return (
    <EditorLayout
      title={t('mailings.record')}
      editor={editor}
      labels={t('mailings.label', { returnObjects: true })}
      exit={saved && exit}
    >
      <Text
        variant="heading"
        tone="strong"
      >
        {job.recipientName}
      </Text>
      {isNoLongerDue && <Banner title={t('mailings.noLongerDue')} />}
      <MailingFields
        control={editor.form.control}
        job={job}
        service={service}
      />
    </EditorLayout>
  );
}

export default function RecordMailingScreen({
  route,
}: ScreenProps<'RecordMailing'>) {
  const { jobId } = route.params;
  const { job, remote } = useJobDetail(jobId);
  // The form stays if its job leaves the phone, so that nothing typed is lost.
  const resumed = useUnsavedForm('mailing', jobId);
  const [lastSeen, setLastSeen] = useState(job ?? resumed?.record);
  if (job && job !== lastSeen) setLastSeen(job);
  const shown = job ?? lastSeen;
  return shown ? (
    <MailingForm job={shown} />
  ) : (
    <MissingJob
      jobId={jobId}
      remote={remote}
    />
  );
}
